import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.enums import PushTopic
from tideflats.core.errors import InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time
from tideflats.notices.models import NoticeKind, NoticeRecord
from tideflats.notices.schemas import NoticeInput
from tideflats.push.service import cancel_push, enqueue_push
from tideflats.reference_data.models import TerminalRecord

NOTICES_TAG = "Notices"
WORKER_LIST_LIMIT = 100
EDITOR_LIST_LIMIT = 1_000
EXPIRED_ALERT_VISIBILITY = dt.timedelta(days=14)
DUPLICATE_WINDOW = dt.timedelta(minutes=10)
MAX_PUSH_LIFETIME = dt.timedelta(hours=24)

PUSH_TOPICS = {
    NoticeKind.GATE: PushTopic.GATE,
    NoticeKind.CLOSURE: PushTopic.CLOSURE,
    NoticeKind.HOOT: PushTopic.HOOT,
    NoticeKind.LOW_TIDE: PushTopic.LOW_TIDE,
    NoticeKind.ANNOUNCEMENT: PushTopic.ANNOUNCEMENT,
}


async def _list_newest(
    db: AsyncSession, limit: int, *conditions: ColumnElement[bool]
) -> Sequence[NoticeRecord]:
    statement = select(NoticeRecord).where(*conditions).order_by(NoticeRecord.published_at.desc())
    return (await db.scalars(statement.limit(limit))).all()


async def list_alerts(db: AsyncSession) -> Sequence[NoticeRecord]:
    cutoff = get_current_time() - EXPIRED_ALERT_VISIBILITY
    return await _list_newest(
        db,
        WORKER_LIST_LIMIT,
        NoticeRecord.kind != NoticeKind.ANNOUNCEMENT,
        NoticeRecord.valid_to.is_(None) | (NoticeRecord.valid_to > cutoff),
    )


async def list_announcements(db: AsyncSession) -> Sequence[NoticeRecord]:
    return await _list_newest(db, WORKER_LIST_LIMIT, NoticeRecord.kind == NoticeKind.ANNOUNCEMENT)


async def list_notices(db: AsyncSession) -> Sequence[NoticeRecord]:
    return await _list_newest(db, EDITOR_LIST_LIMIT)


async def get_notice(db: AsyncSession, notice_id: uuid.UUID) -> NoticeRecord:
    record = await db.get(NoticeRecord, notice_id)
    if record is None:
        raise NotFoundError("This notice was removed.")
    return record


async def lock_notices(db: AsyncSession) -> None:
    """Serialise all changes to notices and tides until the transaction ends."""
    await acquire_transaction_lock(db, "notices")


async def find_duplicate(db: AsyncSession, values: NoticeInput) -> NoticeRecord | None:
    """Without an end time, the same words can be news again on another day."""
    statement = select(NoticeRecord).filter_by(**values.model_dump(by_alias=False))
    if values.valid_to is None:
        cutoff = get_current_time() - DUPLICATE_WINDOW
        statement = statement.where(NoticeRecord.published_at > cutoff)
    return await db.scalar(statement.limit(1))


async def publish_notice(
    db: AsyncSession, values: NoticeInput, *, send_push: bool, is_dry_run: bool = False
) -> NoticeRecord:
    """Publish `values`, or return the notice that already has them."""
    await lock_notices(db)
    await _check_terminal(db, values.terminal_id)
    if duplicate := await find_duplicate(db, values):
        return duplicate
    record = NoticeRecord(
        id=uuid.uuid4(), published_at=get_current_time(), **values.model_dump(by_alias=False)
    )
    if is_dry_run:
        return record
    db.add(record)
    if send_push:
        await _enqueue_notice_push(db, record)
    await emit_resource_changed(db, NOTICES_TAG)
    return record


async def _enqueue_notice_push(db: AsyncSession, record: NoticeRecord) -> None:
    expires_at = record.published_at + MAX_PUSH_LIFETIME
    expires_at = min(expires_at, record.valid_to or expires_at)
    if expires_at <= record.published_at:
        return
    terminal = await db.get(TerminalRecord, record.terminal_id) if record.terminal_id else None
    await enqueue_push(
        db,
        event_id=record.id,
        topic=PUSH_TOPICS[record.kind],
        title=record.title,
        body=" · ".join(filter(None, [terminal.name if terminal else None, record.body])),
        data={"noticeId": str(record.id)},
        collapse_id=f"notice:{record.id}",
        expires_at=expires_at,
    )


async def update_notice(
    db: AsyncSession, notice_id: uuid.UUID, values: NoticeInput
) -> NoticeRecord:
    await lock_notices(db)
    record = await get_notice(db, notice_id)
    await _check_terminal(db, values.terminal_id)
    for name, value in values.model_dump(by_alias=False).items():
        setattr(record, name, value)
    if db.is_modified(record):
        record.edited_at = get_current_time()
        await emit_resource_changed(db, NOTICES_TAG)
    return record


async def delete_notice(db: AsyncSession, notice_id: uuid.UUID) -> NoticeRecord:
    await lock_notices(db)
    record = await get_notice(db, notice_id)
    await db.delete(record)
    await cancel_push(db, record.id)
    await emit_resource_changed(db, NOTICES_TAG)
    return record


async def _check_terminal(db: AsyncSession, terminal_id: str | None) -> None:
    if terminal_id is not None and await db.get(TerminalRecord, terminal_id) is None:
        message = "There is no such terminal."
        raise InvalidInputError(message, fields={"terminalId": message})
