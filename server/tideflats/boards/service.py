"""Publishing and withdrawal."""

import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tideflats.boards.comparison import build_board, list_changes
from tideflats.boards.models import BoardRecord, JobRecord
from tideflats.boards.schemas import BoardIdentity, BoardPublication, BoardVersion, JobContent
from tideflats.core.database import acquire_transaction_lock, insert_in_batches
from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.errors import InvalidInputError, NotFoundError
from tideflats.core.events import emit_event, emit_resource_changed, get_board_room
from tideflats.core.port_time import get_current_time, get_port_date
from tideflats.core.tables.report import UploadReport
from tideflats.push.service import cancel_push, enqueue_board_push

BOARDS_TAG = "Boards"
# A board with a mistyped future date would hide every real board from "latest".
MAX_DAYS_AHEAD = 7
RECENT_VERSION_COUNT = 100

# The board that workers see for the bound `session`. "final" sorts after "early".
LATEST_BOARD_QUERY = (
    select(BoardRecord)
    .where(BoardRecord.is_current, BoardRecord.session == bindparam("session"))
    .order_by(BoardRecord.date.desc(), BoardRecord.kind.desc())
    .limit(1)
)


async def publish_board(
    db: AsyncSession,
    identity: BoardIdentity,
    jobs: list[JobContent],
    report: UploadReport,
    *,
    send_push: bool,
    published_at: dt.datetime | None = None,
) -> BoardPublication:
    """Publish `jobs` as a new version, or only preview that if `report` is of a dry run."""
    _check_board(identity, jobs, report)
    should_write = report.confirm_write()
    if report.errors:
        return BoardPublication(report=report, board=None)

    await _lock_boards(db, identity.date, identity.session)
    current_boards = await _load_current_boards(db, identity)
    superseded = current_boards.get(identity.kind)
    early = current_boards.get(BoardKind.EARLY) if identity.kind is BoardKind.FINAL else None
    previous = superseded or early
    previous_jobs = [JobContent.model_validate(job) for job in previous.jobs] if previous else []
    if superseded and jobs == previous_jobs:
        board = build_board(superseded, await load_board_record(db, superseded.early_board_id))
        return BoardPublication(report=report, board=board, is_unchanged=True)

    is_hidden_by_final = identity.kind is BoardKind.EARLY and BoardKind.FINAL in current_boards
    if is_hidden_by_final:
        report.add_warning(None, "The final board is already out, so workers won’t see this one.")
    sends_push = send_push and not is_hidden_by_final and identity.date >= get_port_date()
    record = _create_record(identity, jobs, early, published_at or get_current_time())
    if should_write:
        await _save_board(db, record, superseded, sends_push=sends_push)
    return BoardPublication(
        report=report,
        board=build_board(record, early),
        sends_push=sends_push,
        compared_with=previous.kind if previous else None,
        changes=list_changes(jobs, previous_jobs) if previous else [],
    )


def _check_board(identity: BoardIdentity, jobs: list[JobContent], report: UploadReport) -> None:
    days_ahead = (identity.date - get_port_date()).days
    if days_ahead > MAX_DAYS_AHEAD:
        message = f"A board can be published at most {MAX_DAYS_AHEAD} days ahead."
        raise InvalidInputError(message, fields={"date": message})
    if days_ahead < 0:
        report.add_warning(None, "This date has passed, so no push is sent.")
    if not jobs and not report.errors:
        report.add_warning(None, "This board has no jobs.")
    if identity.session is DispatchSession.NIGHT:
        count = sum("06:00" <= job.start_time < "12:00" for job in jobs)
        period = "between 6 AM and noon"
    else:
        count = sum(job.start_time >= "17:00" for job in jobs)
        period = "at 5 PM or later"
    if count:
        subject = "1 line starts" if count == 1 else f"{count} lines start"
        report.add_warning(None, f"{subject} {period}, on a {identity.session} board.")


def _create_record(
    identity: BoardIdentity,
    jobs: list[JobContent],
    early: BoardRecord | None,
    published_at: dt.datetime,
) -> BoardRecord:
    return BoardRecord(
        id=uuid.uuid4(),
        date=identity.date,
        session=identity.session,
        kind=identity.kind,
        published_at=published_at,
        is_current=True,
        headcount=sum(job.headcount for job in jobs),
        early_board_id=early.id if early else None,
        jobs=[
            JobRecord(id=uuid.uuid4(), position=position, **job.model_dump(by_alias=False))
            for position, job in enumerate(jobs)
        ],
    )


async def _insert_jobs(db: AsyncSession, record: BoardRecord) -> None:
    column_names = JobRecord.__table__.columns.keys()
    rows = (
        {name: getattr(job, name) for name in column_names} | {"board_id": record.id}
        for job in record.jobs
    )
    # The archive's trigger rewrites the board's search vector once per statement, so one
    # statement per row would take quadratic time.
    await insert_in_batches(db, insert(JobRecord), rows)


async def _save_board(
    db: AsyncSession, record: BoardRecord, superseded: BoardRecord | None, *, sends_push: bool
) -> None:
    if superseded:
        superseded.is_current = False
        await db.flush()
    db.add(record)
    await db.flush()
    await _insert_jobs(db, record)
    if sends_push:
        await enqueue_board_push(
            db,
            board_id=record.id,
            date=record.date,
            session=record.session,
            kind=record.kind,
            headcount=record.headcount,
        )
    await emit_event(
        db,
        get_board_room(record.session),
        "board:published",
        {"boardId": str(record.id), "session": record.session.value, "date": str(record.date)},
    )


async def withdraw_board(db: AsyncSession, board_id: uuid.UUID) -> BoardRecord:
    """Undo a publication: the version that it superseded, if any, becomes current again."""
    record = await db.get(BoardRecord, board_id)
    if record is None:
        raise NotFoundError("There is no such board.")
    await _lock_boards(db, record.date, record.session)
    await db.refresh(record)
    if record.withdrawn_at:
        return record
    record.withdrawn_at = get_current_time()
    record.is_current = False
    newest_remaining = await db.scalar(
        select(BoardRecord)
        .filter_by(date=record.date, session=record.session, kind=record.kind, withdrawn_at=None)
        .order_by(BoardRecord.published_at.desc())
        .limit(1)
    )
    if newest_remaining:
        newest_remaining.is_current = True
    await cancel_push(db, record.id)
    await emit_resource_changed(db, BOARDS_TAG)
    return record


async def find_latest_version(db: AsyncSession, session: DispatchSession) -> BoardVersion | None:
    record = await db.scalar(LATEST_BOARD_QUERY, {"session": session})
    return BoardVersion.model_validate(record) if record else None


async def list_recent_versions(db: AsyncSession) -> Sequence[BoardRecord]:
    """Ordered by publication, so that a board with a mistyped date can be found and withdrawn."""
    statement = select(BoardRecord).order_by(BoardRecord.published_at.desc())
    return (await db.scalars(statement.limit(RECENT_VERSION_COUNT))).all()


async def load_board_record(db: AsyncSession, board_id: uuid.UUID | None) -> BoardRecord | None:
    """Load a board with its jobs."""
    if board_id is None:
        return None
    return await db.scalar(
        select(BoardRecord).filter_by(id=board_id).options(selectinload(BoardRecord.jobs))
    )


async def _load_current_boards(
    db: AsyncSession, identity: BoardIdentity
) -> dict[BoardKind, BoardRecord]:
    records = await db.scalars(
        select(BoardRecord)
        .filter_by(date=identity.date, session=identity.session)
        .where(BoardRecord.is_current)
        .options(selectinload(BoardRecord.jobs))
    )
    return {record.kind: record for record in records}


async def _lock_boards(db: AsyncSession, date: dt.date, session: DispatchSession) -> None:
    await acquire_transaction_lock(db, f"boards:{date}:{session}")
