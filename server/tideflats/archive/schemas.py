import datetime as dt
import uuid
from enum import StrEnum

from pydantic import ConfigDict, Field

from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.schemas import ApiModel, BoundedDate, ClockTime
from tideflats.core.tables.report import UploadReport


class ArchiveItemType(StrEnum):
    BOARD = "board"
    TAPE = "tape"


class TextSegment(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=False)

    text: str
    is_match: bool


class ExcerptFieldType(StrEnum):
    JOB_TITLE = "jobTitle"
    JOB_CODE = "jobCode"
    SHIP = "ship"
    NOTE = "note"
    SPEECH = "speech"


class ExcerptField(ApiModel):
    type: ExcerptFieldType
    segments: list[TextSegment]


class Excerpt(ApiModel):
    """A line of a board or of a transcript. A job's code and note are given only if they match."""

    fields: list[ExcerptField]
    headcount: int | None = None
    start_ms: int | None = None


class ArchiveItem(ApiModel):
    type: ArchiveItemType
    id: uuid.UUID = Field(description="Of the board or the tape.")
    date: dt.date
    session: DispatchSession
    kind: BoardKind
    headcount: int | None = None
    duration_ms: int | None = None
    excerpts: list[Excerpt] = Field(
        default=[], description="The best matches; without a search, the ships or the first lines."
    )


class ArchivePage(ApiModel):
    items: list[ArchiveItem]
    next_cursor: str | None


class PickTimes(ApiModel):
    """When each list was picked, in port time. Null if it was not reached or not recorded."""

    a_list: ClockTime | None = None
    b_list: ClockTime | None = None
    c_list: ClockTime | None = None


class DispatchPickTimes(PickTimes):
    date: BoundedDate
    session: DispatchSession


class PickTimesUpload(ApiModel):
    report: UploadReport
    dispatch_count: int
    first_rows: list[DispatchPickTimes]


class TerminalTotal(ApiModel):
    terminal_id: str
    headcount: int


class ShipTotal(ApiModel):
    name: str
    terminal_ids: list[str]
    headcount: int


class BoardTotals(ApiModel):
    id: uuid.UUID
    kind: BoardKind
    published_at: dt.datetime
    headcount: int
    early_headcount: int | None
    terminals: list[TerminalTotal] = Field(description="Largest first.")
    ships: list[ShipTotal] = Field(description="Largest first.")


class DispatchSummary(ApiModel):
    date: dt.date
    session: DispatchSession
    board: BoardTotals | None = Field(description="Of the final board, or else the early one.")
    pick_times: PickTimes
