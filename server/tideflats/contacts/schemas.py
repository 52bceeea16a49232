import re
import uuid
from typing import Self

from pydantic import EmailStr, Field, field_validator, model_validator

from tideflats.core.schemas import ApiModel

_PHONE = re.compile(r"(?P<number>\+?[0-9 ().–-]+?),? ?((x|ext\.?) ?[0-9]{1,6})?", re.IGNORECASE)
PHONE_DIGIT_COUNTS = range(10, 16)


class ContactInput(ApiModel):
    committee: str = Field(min_length=1, max_length=80)
    role: str = Field(min_length=1, max_length=80)
    name: str | None = Field(default=None, max_length=80, description="Null for an office.")
    phone: str | None = Field(default=None, max_length=40, examples=["(253) 555-0100 ext. 2"])
    email: EmailStr | None = None
    sort_order: int = Field(
        default=0,
        ge=0,
        le=9_999,
        description="Lower comes first. A committee is sorted by its lowest.",
    )

    @field_validator("name", "phone", "email", mode="before")
    @classmethod
    def convert_blank_to_null(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value

    @field_validator("phone")
    @classmethod
    def check_phone(cls, phone: str | None) -> str | None:
        if phone is None:
            return None
        match = _PHONE.fullmatch(phone)
        if not match or len(re.findall("[0-9]", match["number"])) not in PHONE_DIGIT_COUNTS:
            raise ValueError("Write the number with its area code, like (253) 555-0100 ext. 2.")
        return phone

    @model_validator(mode="after")
    def require_phone_or_email(self) -> Self:
        if not self.phone and not self.email:
            raise ValueError("Give a phone number or an e-mail address.")
        return self


class Contact(ApiModel):
    id: uuid.UUID
    committee: str
    role: str
    name: str | None
    phone: str | None
    email: str | None
    sort_order: int
