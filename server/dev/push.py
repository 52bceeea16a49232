"""The route from which the app's fake Push receives what a gateway would have delivered."""

from fastapi import APIRouter
from sqlalchemy import select

from tideflats.core.context import DatabaseSession
from tideflats.core.schemas import ApiModel
from tideflats.push.models import DeliveryStatus, PushDelivery, PushEvent, PushRegistration

router = APIRouter()


class SentPush(ApiModel):
    title: str
    body: str
    data: dict[str, str]


@router.get("/pushes")
async def list_sent_pushes(db: DatabaseSession, token: str) -> list[SentPush]:
    """Oldest first. Read from the outbox, because the worker's sender is in another process."""
    events = await db.scalars(
        select(PushEvent)
        .join(PushDelivery, PushDelivery.event_id == PushEvent.id)
        .join(PushRegistration, PushRegistration.id == PushDelivery.registration_id)
        .where(PushRegistration.token == token, PushDelivery.status == DeliveryStatus.SENT)
        .order_by(PushDelivery.finished_at)
    )
    return [SentPush.model_validate(event) for event in events]
