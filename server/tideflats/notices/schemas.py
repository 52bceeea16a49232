import datetime as dt
import uuid
from enum import StrEnum

from pydantic import Field, ValidationInfo, field_validator

from tideflats.core.schemas import ApiModel, BoundedInstant
from tideflats.core.tables.report import UploadReport
from tideflats.notices.models import NoticeKind

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 4_000
END_BEFORE_START_MESSAGE = "The end must be after the start."


class NoticeInput(ApiModel):
    kind: NoticeKind
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    body: str = Field(default="", max_length=MAX_BODY_LENGTH, description="Plain text.")
    terminal_id: str | None = Field(default=None, max_length=100)
    valid_from: BoundedInstant | None = Field(
        default=None,
        description="When it takes effect; null is at once. Workers see it from publication.",
    )
    valid_to: BoundedInstant | None = Field(
        default=None, description="When it expires; null is until further notice."
    )

    @field_validator("valid_to")
    @classmethod
    def check_time_order(
        cls, valid_to: dt.datetime | None, info: ValidationInfo
    ) -> dt.datetime | None:
        valid_from = info.data.get("valid_from")
        if valid_from and valid_to and valid_to <= valid_from:
            raise ValueError(END_BEFORE_START_MESSAGE)
        return valid_to


class Notice(ApiModel):
    id: uuid.UUID
    kind: NoticeKind
    title: str
    body: str
    terminal_id: str | None
    valid_from: dt.datetime | None
    valid_to: dt.datetime | None
    published_at: dt.datetime
    edited_at: dt.datetime | None


class NoticeUpload(ApiModel):
    report: UploadReport
    notices: list[Notice] = Field(description="Empty if the report has errors.")


class TideTimeZone(StrEnum):
    """NOAA calls these lst_ldt, lst and gmt."""

    PORT = "port"
    PACIFIC_STANDARD = "pacificStandard"
    UTC = "utc"


class TideUnit(StrEnum):
    FEET = "feet"
    METERS = "meters"


class LowTide(ApiModel):
    occurs_at: dt.datetime
    height_feet: float


class TideTable(ApiModel):
    threshold_feet: float
    low_count: int
    first_low_at: dt.datetime | None
    last_low_at: dt.datetime | None
    notice_lows: list[LowTide] = Field(description="The lows at or under the threshold.")


class TideUpload(ApiModel):
    report: UploadReport
    table: TideTable = Field(description="What the file holds.")
