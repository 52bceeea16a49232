import datetime as dt
import uuid
from enum import StrEnum
from typing import Annotated

from pydantic import ConfigDict, Field

from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.schemas import ApiModel, BoundedDate, ClockTime
from tideflats.core.tables.report import UploadReport
from tideflats.reference_data.schemas import OvertimeMinutes, RateCents, ShiftMinutes

MAX_JOB_COUNT = 1_000
MAX_HEADCOUNT = 999
MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 500


class PayLine(ApiModel):
    label: str = Field(min_length=1, max_length=60)
    minutes: int = Field(ge=0, le=24 * 60)
    rate_cents: RateCents
    amount_cents: int = Field(ge=0, le=10_000_000)


class JobContent(ApiModel):
    """What the publisher stated about a job, with its terminal and job code resolved."""

    terminal_id: str
    vessel_name: str | None
    job_code: str | None = Field(description="Null if the job matched no code.")
    title: str
    headcount: int
    start_time: ClockTime
    minutes: int | None = Field(description="Null for the code's standard shift.")
    ot_minutes: int | None = Field(
        description="Null for the code's standard overtime, or for none if `minutes` is given."
    )
    pay_lines: list[PayLine] | None
    note: str | None


class Job(JobContent):
    id: uuid.UUID
    headcount_change: int | None = Field(
        default=None, description="Against the early board. Null without one, or for a new job."
    )
    is_new: bool = False


class Board(ApiModel):
    id: uuid.UUID
    date: dt.date
    session: DispatchSession
    kind: BoardKind
    published_at: dt.datetime
    jobs: list[Job]
    early_headcount: int | None
    removed_jobs: list[Job] = Field(description="On the early board, but not on this final one.")


class JobInput(ApiModel):
    # A misspelt field in a publishing script must not silently change a job's hours.
    model_config = ConfigDict(extra="forbid")

    terminal: str = Field(max_length=MAX_NAME_LENGTH, description="An id, name or alias.")
    vessel_name: Annotated[str, Field(max_length=MAX_NAME_LENGTH)] | None = None
    job_code: str = Field(min_length=1, max_length=MAX_NAME_LENGTH, description="A code or title.")
    headcount: int = Field(ge=0, le=MAX_HEADCOUNT)
    start_time: ClockTime
    minutes: ShiftMinutes | None = None
    ot_minutes: OvertimeMinutes | None = None
    pay_lines: Annotated[list[PayLine], Field(max_length=10)] | None = None
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH)] | None = None


class BoardIdentity(ApiModel):
    date: BoundedDate
    session: DispatchSession
    kind: BoardKind


class BoardInput(BoardIdentity):
    jobs: list[JobInput] = Field(max_length=MAX_JOB_COUNT)


class JobChangeType(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"


class JobChange(ApiModel):
    type: JobChangeType
    job: JobContent
    previous_headcount: int | None


class BoardPublication(ApiModel):
    report: UploadReport
    board: Board | None = Field(description="What workers see. Null if the report has errors.")
    is_unchanged: bool = Field(
        default=False, description="The same content is already published, so nothing is written."
    )
    sends_push: bool = False
    compared_with: BoardKind | None = Field(
        default=None, description="The kind of the published board that `changes` are against."
    )
    changes: list[JobChange] = []


class BoardTableRow(ApiModel):
    """A row's cells as typed, for correction in a grid."""

    sheet: str | None
    line: int
    terminal: str
    ship: str
    job_code: str
    headcount: str
    start_time: str
    hours: str
    ot_hours: str
    note: str


class BoardTablePublication(BoardPublication):
    rows: list[BoardTableRow]


class BoardVersion(ApiModel):
    id: uuid.UUID
    date: dt.date
    session: DispatchSession
    kind: BoardKind
    published_at: dt.datetime
    headcount: int
    is_current: bool = Field(description="False once superseded or withdrawn.")
    withdrawn_at: dt.datetime | None
