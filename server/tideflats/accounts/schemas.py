import re
import uuid
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from tideflats.core.enums import PushTopic, ShiftType, WorkerClass
from tideflats.core.schemas import ApiModel, WorkNumber


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid e-mail address.") from error
    return address.normalized.lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


def _check_display_name(name: str) -> str:
    """Other workers see the name, so it must not carry an identifier."""
    if "@" in name or re.search("[0-9]{3}", name):
        raise ValueError("Use a name without an e-mail address or a work number.")
    return name


DisplayName = Annotated[
    str, Field(min_length=1, max_length=40), AfterValidator(_check_display_name)
]


class Profile(ApiModel):
    id: uuid.UUID
    email: str
    worker_class: WorkerClass | None = Field(description="Null until onboarding is complete.")
    work_number: str | None
    default_shift: ShiftType
    is_holiday_pay_enabled: bool
    display_name: str | None
    muted_push_topics: list[PushTopic]
    is_editor: bool


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. Null clears `workNumber` or `displayName`."""

    worker_class: WorkerClass = WorkerClass.CASUAL
    work_number: WorkNumber | None = None
    default_shift: ShiftType = ShiftType.DAY
    is_holiday_pay_enabled: bool = True
    display_name: DisplayName | None = None
    muted_push_topics: list[PushTopic] = Field(default=[], max_length=len(PushTopic))


class EditorGrant(ApiModel):
    email: EmailAddress


class Editor(ApiModel):
    id: uuid.UUID
    email: str
    display_name: str | None
