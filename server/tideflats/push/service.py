"""Writes the outbox, in the transaction that publishes the board or notice."""

import datetime as dt
import uuid

from sqlalchemy import ColumnElement, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.auth.models import UserSession
from tideflats.core.enums import BoardKind, DispatchSession, PushTopic
from tideflats.core.port_time import combine_port_time, get_current_time
from tideflats.push.models import DeliveryStatus, PushDelivery, PushEvent, PushRegistration
from tideflats.push.schemas import PushHealth

# Keeps the payload under the gateways' 4 KB, even in four-byte characters.
MAX_BODY_LENGTH = 180
MIN_BOARD_PUSH_LIFETIME = dt.timedelta(hours=1)
HEALTH_WINDOW = dt.timedelta(hours=24)

BOARD_TOPICS = {
    DispatchSession.DAY: PushTopic.DAY_BOARD,
    DispatchSession.NIGHT: PushTopic.NIGHT_BOARD,
}
# On the board's date, in port time: the session's jobs have started by then.
BOARD_EXPIRY_TIMES = {DispatchSession.DAY: dt.time(12), DispatchSession.NIGHT: dt.time(23, 59)}


async def enqueue_push(
    db: AsyncSession,
    *,
    event_id: uuid.UUID,
    topic: PushTopic,
    title: str,
    body: str,
    data: dict[str, str],
    collapse_id: str,
    expires_at: dt.datetime,
) -> None:
    """Queue a push to each device that has not muted `topic`. A repeated `event_id` is ignored."""
    is_new_event = await db.scalar(
        insert(PushEvent)
        .values(
            id=event_id,
            topic=topic,
            title=title,
            body=_shorten_body(body),
            data=data,
            collapse_id=collapse_id,
            expires_at=expires_at,
        )
        .on_conflict_do_nothing()
        .returning(PushEvent.id)
    )
    if not is_new_event:
        return
    recipients = (
        select(literal(event_id), PushRegistration.id, literal(get_current_time()))
        .join(UserSession, UserSession.id == PushRegistration.session_id)
        .join(User, User.id == UserSession.user_id)
        .where(
            User.deleted_at.is_(None),
            func.array_position(User.muted_push_topics, topic.value).is_(None),
        )
        # The row locks keep a concurrent sign-out from breaking the foreign key.
        .with_for_update(read=True, key_share=True, of=PushRegistration)
    )
    await db.execute(
        insert(PushDelivery).from_select(
            ["event_id", "registration_id", "next_attempt_at"], recipients
        )
    )
    # A late retry of an older event would replace this one on the phone. This comes last
    # because a sign-out also locks a registration before its deliveries.
    await _cancel_deliveries(
        db,
        PushDelivery.event_id.in_(select(PushEvent.id).filter_by(collapse_id=collapse_id)),
        PushDelivery.attempt_count > 0,
    )


def _shorten_body(body: str) -> str:
    text = " ".join(body.split())
    return text if len(text) <= MAX_BODY_LENGTH else f"{text[: MAX_BODY_LENGTH - 1].rstrip()}…"


async def cancel_push(db: AsyncSession, event_id: uuid.UUID) -> None:
    await _cancel_deliveries(db, PushDelivery.event_id == event_id)


async def _cancel_deliveries(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await db.execute(
        update(PushDelivery)
        .where(PushDelivery.status == DeliveryStatus.PENDING, *conditions)
        .values(status=DeliveryStatus.CANCELLED, finished_at=get_current_time())
    )


async def enqueue_board_push(
    db: AsyncSession,
    *,
    board_id: uuid.UUID,
    date: dt.date,
    session: DispatchSession,
    kind: BoardKind,
    headcount: int,
) -> None:
    job_count = "1 job" if headcount == 1 else f"{headcount:,} jobs"
    await enqueue_push(
        db,
        event_id=board_id,
        topic=BOARD_TOPICS[session],
        title=f"{kind.capitalize()} {session} board is up",
        body=f"{job_count} for {date:%A, %b} {date.day}",
        data={"boardId": str(board_id)},
        collapse_id=f"board:{date}:{session}",
        expires_at=max(
            combine_port_time(date, BOARD_EXPIRY_TIMES[session]),
            get_current_time() + MIN_BOARD_PUSH_LIFETIME,
        ),
    )


async def get_push_health(db: AsyncSession) -> PushHealth:
    is_pending = PushDelivery.status == DeliveryStatus.PENDING
    is_recent = is_pending | (PushDelivery.finished_at > get_current_time() - HEALTH_WINDOW)
    rows = await db.execute(
        select(PushDelivery.status, func.count()).where(is_recent).group_by(PushDelivery.status)
    )
    counts = dict(rows.all())
    last_error_query = (
        select(PushDelivery.last_error)
        .where(is_recent, PushDelivery.last_error.is_not(None))
        .where(is_pending | (PushDelivery.status == DeliveryStatus.FAILED))
        .order_by(PushDelivery.id.desc())
        .limit(1)
    )
    return PushHealth(
        device_count=await db.scalar(select(func.count(PushRegistration.id))) or 0,
        pending_count=counts.get(DeliveryStatus.PENDING, 0),
        sent_count=counts.get(DeliveryStatus.SENT, 0),
        failed_count=counts.get(DeliveryStatus.FAILED, 0),
        skipped_count=counts.get(DeliveryStatus.SKIPPED, 0),
        oldest_due_at=await db.scalar(
            select(func.min(PushDelivery.next_attempt_at)).where(is_pending)
        ),
        last_error=await db.scalar(last_error_query),
    )
