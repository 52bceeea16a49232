import datetime as dt
import uuid

from pydantic import Field

from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.schemas import ApiModel
from tideflats.core.tables.report import UploadReport


class Cue(ApiModel):
    """A transcript line. It stays current until the next one starts."""

    start_ms: int
    text: str


class TapeSummary(ApiModel):
    id: uuid.UUID
    date: dt.date
    session: DispatchSession
    kind: BoardKind
    published_at: dt.datetime
    duration_ms: int


class Tape(TapeSummary):
    audio_url: str = Field(description="Relative to the API. Signed, and valid for an hour.")
    cues: list[Cue] = Field(description="Empty if the tape has no transcript.")


class TapePage(ApiModel):
    items: list[TapeSummary]
    next_cursor: dt.date | None


class TapeUpload(ApiModel):
    report: UploadReport
    tape_id: uuid.UUID | None = Field(description="Null for a dry run.")
    duration_ms: int
    cues: list[Cue]
    replaces_tape: bool
