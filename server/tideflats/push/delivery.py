"""Sends the outbox. A batch is claimed, then each row is sent and recorded on its own."""

import asyncio
import datetime as dt
import random

import structlog
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from tideflats.core.context import AppContext
from tideflats.core.port_time import get_current_time
from tideflats.push.messages import PushMessage, PushPlatform, SendOutcome, SendResult
from tideflats.push.models import DeliveryStatus, PushDelivery, PushEvent, PushRegistration
from tideflats.push.sender import PushSender

BATCH_SIZE = 100
SEND_TIMEOUT_SECONDS = 20
# If the worker dies during a batch, its rows are due again after this. The collapse id makes a
# phone that did get the first copy replace it.
CLAIM_DURATION = dt.timedelta(seconds=60)
FIRST_RETRY_DELAY = dt.timedelta(seconds=10)
MAX_RETRY_DELAY = dt.timedelta(minutes=15)
MAX_BACKOFF_EXPONENT = 10
EVENT_RETENTION = dt.timedelta(days=7)

FINAL_STATUSES = {
    SendOutcome.SENT: DeliveryStatus.SENT,
    SendOutcome.REJECTED: DeliveryStatus.FAILED,
    SendOutcome.NOT_CONFIGURED: DeliveryStatus.SKIPPED,
}

logger = structlog.get_logger()

_IS_PENDING = PushDelivery.status == DeliveryStatus.PENDING


async def deliver_batch(context: AppContext, platform: PushPlatform) -> int:
    """Attempt up to BATCH_SIZE due deliveries, and return how many were claimed."""
    async with context.database.begin() as db:
        claims = await _claim_deliveries(db, platform)
    results = await asyncio.gather(*(_attempt_delivery(context, *claim) for claim in claims))
    if errors := [result.error for result in results if result.error]:
        logger.warning("push_attempts_failed", count=len(errors), errors=sorted(set(errors)))
    return len(claims)


async def _claim_deliveries(
    db: AsyncSession, platform: PushPlatform
) -> list[tuple[PushDelivery, PushMessage]]:
    now = get_current_time()
    rows = await db.execute(
        select(PushDelivery, PushEvent, PushRegistration.token)
        .join(PushEvent, PushEvent.id == PushDelivery.event_id)
        .join(PushRegistration, PushRegistration.id == PushDelivery.registration_id)
        .where(_IS_PENDING, PushDelivery.next_attempt_at <= now)
        .where(PushRegistration.platform == platform, PushEvent.expires_at > now)
        .order_by(PushDelivery.id)
        .limit(BATCH_SIZE)
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    claims = []
    for delivery, event, token in rows:
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + CLAIM_DURATION
        message = PushMessage(
            platform=platform,
            token=token,
            topic=event.topic,
            title=event.title,
            body=event.body,
            data=event.data,
            collapse_id=event.collapse_id,
            expires_at=event.expires_at,
        )
        claims.append((delivery, message))
    return claims


async def _attempt_delivery(
    context: AppContext, delivery: PushDelivery, message: PushMessage
) -> SendResult:
    result = await _send_message(context.services.push_sender, message)
    # One transaction for the whole batch could deadlock with a publication that cancels rows.
    async with context.database.autocommit_engine.connect() as connection:
        await _record_result(connection, delivery, message, result)
    return result


async def _send_message(sender: PushSender, message: PushMessage) -> SendResult:
    """Never raises, so that an unexpected failure is recorded and retried with backoff."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return await sender.send_message(message)
    except Exception as error:
        logger.exception("push_sender_raised")
        return SendResult(SendOutcome.RETRY, type(error).__name__)


def _calculate_retry_delay(attempt_count: int) -> dt.timedelta:
    delay: dt.timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, MAX_BACKOFF_EXPONENT)
    return min(delay * random.uniform(1, 1.5), MAX_RETRY_DELAY)


async def _record_result(
    connection: AsyncConnection, delivery: PushDelivery, message: PushMessage, result: SendResult
) -> None:
    now = get_current_time()
    statement = update(PushDelivery).filter_by(id=delivery.id).values(last_error=result.error)
    if result.outcome is SendOutcome.DEAD_TOKEN:
        await connection.execute(
            delete(PushRegistration).filter_by(id=delivery.registration_id, token=message.token)
        )
    elif result.outcome is SendOutcome.RETRY:
        delay = max(result.retry_after, _calculate_retry_delay(delivery.attempt_count))
        await connection.execute(statement.values(next_attempt_at=now + delay))
    else:
        await connection.execute(
            statement.values(status=FINAL_STATUSES[result.outcome], finished_at=now)
        )


async def expire_deliveries(context: AppContext) -> None:
    """Fail the deliveries whose event has expired, and delete old events."""
    now = get_current_time()
    async with context.database.begin() as db:
        await db.execute(
            update(PushDelivery)
            .where(_IS_PENDING, PushEvent.id == PushDelivery.event_id, PushEvent.expires_at <= now)
            .values(
                status=DeliveryStatus.FAILED,
                finished_at=now,
                last_error=func.coalesce(PushDelivery.last_error, "Expired before it was sent"),
            )
        )
        await db.execute(delete(PushEvent).where(PushEvent.expires_at < now - EVENT_RETENTION))
