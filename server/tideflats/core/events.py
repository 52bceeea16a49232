"""Realtime events, sent with NOTIFY: delivered on commit to every API process, or not at all."""

import uuid
from typing import Literal

from pydantic import BaseModel, JsonValue
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.enums import DispatchSession

EVENT_CHANNEL = "tideflats_events"
RESOURCE_CHANGED = "resource:changed"
SIGNED_IN_ROOM = "signed-in"


class RoomEvent(BaseModel):
    action: Literal["emit", "disconnect"]
    room: str
    name: str = ""
    payload: dict[str, JsonValue] = {}


def get_board_room(session: DispatchSession) -> str:
    return f"board:{session.lower()}"


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: uuid.UUID) -> str:
    return f"session:{session_id}"


async def emit_event(db: AsyncSession, room: str, name: str, payload: dict[str, JsonValue]) -> None:
    await _notify(db, RoomEvent(action="emit", room=room, name=name, payload=payload))


async def emit_resource_changed(
    db: AsyncSession, tag: str, *, user_id: uuid.UUID | None = None
) -> None:
    """Make every client, or those of `user_id`, refetch the queries of the OpenAPI tag `tag`."""
    room = get_user_room(user_id) if user_id else SIGNED_IN_ROOM
    await emit_event(db, room, RESOURCE_CHANGED, {"tag": tag})


async def disconnect_room(db: AsyncSession, room: str) -> None:
    await _notify(db, RoomEvent(action="disconnect", room=room))


async def _notify(db: AsyncSession, event: RoomEvent) -> None:
    await db.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
