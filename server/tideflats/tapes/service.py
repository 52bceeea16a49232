import asyncio
import datetime as dt
import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from tideflats.boards.schemas import BoardIdentity
from tideflats.boards.service import MAX_DAYS_AHEAD
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.media import MediaStorage, UnusedMediaFile
from tideflats.core.port_time import get_current_time, get_port_date
from tideflats.core.tables.report import UploadReport
from tideflats.tapes.audio import Recording
from tideflats.tapes.models import TapeRecord
from tideflats.tapes.schemas import Cue, Tape, TapePage, TapeSummary, TapeUpload
from tideflats.tapes.transcripts import parse_transcript

TAPES_TAG = "Tapes"
DATES_PER_PAGE = 10
AUDIO_URL_SECONDS = 60 * 60


async def list_tapes(db: AsyncSession, cursor: dt.date | None) -> TapePage:
    """A page holds whole dates, from `cursor` backwards."""
    dates = (
        await db.scalars(
            select(TapeRecord.date)
            .where(TapeRecord.date <= (cursor or dt.date.max))
            .distinct()
            .order_by(TapeRecord.date.desc())
            .limit(DATES_PER_PAGE + 1)
        )
    ).all()
    records = await db.scalars(
        select(TapeRecord)
        .options(defer(TapeRecord.cues, raiseload=True))
        .where(TapeRecord.date.in_(dates[:DATES_PER_PAGE]))
        .order_by(TapeRecord.date.desc(), TapeRecord.session.desc(), TapeRecord.kind.desc())
    )
    return TapePage(
        items=[TapeSummary.model_validate(record) for record in records],
        next_cursor=dates[-1] if len(dates) > DATES_PER_PAGE else None,
    )


async def load_record(db: AsyncSession, tape_id: uuid.UUID) -> TapeRecord:
    record = await db.get(TapeRecord, tape_id)
    if record is None:
        raise NotFoundError("This tape was removed.")
    return record


def build_tape(record: TapeRecord, media: MediaStorage) -> Tape:
    return Tape(
        **dict(TapeSummary.model_validate(record)),
        audio_url=media.create_signed_url(record.audio_key, period_seconds=AUDIO_URL_SECONDS),
        cues=[Cue.model_validate(cue) for cue in record.cues],
    )


async def publish_tape(
    db: AsyncSession,
    media: MediaStorage,
    identity: BoardIdentity,
    recording: Recording | None,
    transcript: bytes,
    *,
    is_dry_run: bool,
) -> tuple[TapeUpload, str | None]:
    """Return the result, and the key of a replaced file to delete after the commit.

    Without `recording`, only the transcript of the existing tape is replaced.
    """
    if (identity.date - get_port_date()).days > MAX_DAYS_AHEAD:
        message = f"A tape can be published at most {MAX_DAYS_AHEAD} days ahead."
        raise InvalidInputError(message, fields={"date": message})
    await acquire_transaction_lock(db, "tapes")
    columns = identity.model_dump(by_alias=False)
    existing = await db.scalar(select(TapeRecord).filter_by(**columns))
    if recording:
        duration_ms = recording.duration_ms
    elif existing and transcript:
        duration_ms = existing.duration_ms
    else:
        raise InvalidInputError("Choose the recording.", fields={"audio": "Choose the recording."})

    report = UploadReport(is_dry_run=is_dry_run)
    cues = await asyncio.to_thread(parse_transcript, transcript, duration_ms, report)
    result = TapeUpload(
        report=report,
        tape_id=None,
        duration_ms=duration_ms,
        cues=cues,
        replaces_tape=existing is not None,
    )
    if not report.confirm_write():
        return result, None

    replaced_key = existing.audio_key if existing and recording else None
    if replaced_key:
        db.add(UnusedMediaFile(key=replaced_key))
    record = existing or TapeRecord(id=uuid.uuid4(), **columns)
    record.cues = [cue.model_dump(by_alias=False) for cue in cues]
    if recording:
        record.audio_key = await media.save_file(db, "tapes", recording.extension, recording.data)
        record.duration_ms = duration_ms
        record.published_at = get_current_time()
    db.add(record)
    await emit_resource_changed(db, TAPES_TAG)
    result.tape_id = record.id
    return result, replaced_key


async def delete_tape(db: AsyncSession, tape_id: uuid.UUID) -> TapeRecord:
    await acquire_transaction_lock(db, "tapes")
    record = await load_record(db, tape_id)
    await db.delete(record)
    db.add(UnusedMediaFile(key=record.audio_key))
    await emit_resource_changed(db, TAPES_TAG)
    return record
