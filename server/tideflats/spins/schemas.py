import datetime as dt
import uuid
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from tideflats.core.enums import WorkerClass
from tideflats.core.schemas import ApiModel, WorkNumber
from tideflats.core.tables.report import UploadReport
from tideflats.spins.models import SpinList

MAX_WATCH_ITEM_COUNT = 20
MAX_NAME_LENGTH = 100

WatchLabel = Annotated[str, Field(min_length=1, max_length=40)]


class SpinStatus(StrEnum):
    RANKED = "ranked"
    BLANK = "blank"
    NOT_ON_SHEET = "notOnSheet"
    NOT_POSTED = "notPosted"


class Spin(ApiModel):
    spin_list: SpinList
    position: int


class SpinDay(ApiModel):
    date: dt.date
    status: SpinStatus = Field(description="`blank`: on the sheet, with an empty cell that day.")
    spins: list[Spin] = Field(description="Empty unless the status is `ranked`.")
    posted_lists: list[SpinList]


class WorkerSpins(ApiModel):
    work_number: str
    name: str | None = Field(description="From the sheet, if it has names.")
    days: list[SpinDay] = Field(description="Today, in port time, and the next 13 days.")


class SpinSheet(ApiModel):
    week_start: dt.date
    spin_list: SpinList
    worker_count: int
    uploaded_at: dt.datetime


class SpinCoverage(ApiModel):
    spin_list: SpinList
    last_date: dt.date | None


class SpinRow(ApiModel):
    work_number: str
    name: str | None
    positions: list[int | None] = Field(description="Saturday to Friday.")


class SpinSheetPreview(ApiModel):
    week_start: dt.date
    spin_list: SpinList
    worker_count: int
    replaced_worker_count: int
    first_rows: list[SpinRow]


class SpinUpload(ApiModel):
    report: UploadReport
    sheets: list[SpinSheetPreview]


class LiftEntry(ApiModel):
    work_number: str
    last_name: str
    worker_class: WorkerClass
    status: str


class LiftListSearch(ApiModel):
    query: str = Field(max_length=MAX_NAME_LENGTH, description="A work number or a last name.")


class LiftListMatches(ApiModel):
    entries: list[LiftEntry]
    has_more: bool
    updated_at: dt.datetime | None = Field(description="Null if no lift list is posted.")


class LiftListStatus(ApiModel):
    entry_count: int
    updated_at: dt.datetime | None


class LiftListUpload(ApiModel):
    report: UploadReport
    entry_count: int
    replaced_entry_count: int
    first_rows: list[LiftEntry]


class ClerkEarning(ApiModel):
    work_number: str
    period_start: dt.date
    minutes: int
    earnings_cents: int


class ClerkSearch(ApiModel):
    work_number: WorkNumber


class ClerkEarnings(ApiModel):
    work_number: str
    periods: list[ClerkEarning] = Field(description="Newest first.")
    is_posted: bool = Field(description="False if no clerk has earnings posted.")


class ClerkPeriod(ApiModel):
    period_start: dt.date
    clerk_count: int


class ClerkEarningsUpload(ApiModel):
    report: UploadReport
    periods: list[ClerkPeriod]
    replaced_row_count: int
    first_rows: list[ClerkEarning]


class WatchItem(WorkerSpins):
    id: uuid.UUID
    label: str


class WatchItemInput(ApiModel):
    work_number: WorkNumber
    label: WatchLabel
    index: int = Field(
        MAX_WATCH_ITEM_COUNT, ge=0, le=MAX_WATCH_ITEM_COUNT, description="By default, last."
    )


class WatchItemUpdate(ApiModel):
    label: WatchLabel


class WatchListOrder(ApiModel):
    ids: list[uuid.UUID] = Field(max_length=MAX_WATCH_ITEM_COUNT)
