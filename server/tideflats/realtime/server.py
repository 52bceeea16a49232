"""Relays the events of core.events from PostgreSQL to this process's own sockets."""

import asyncio
import uuid
from collections.abc import Iterable

import psycopg
import socketio
import structlog
from sqlalchemy import select

from tideflats.auth.models import UserSession
from tideflats.auth.sessions import ACTIVE_SESSION_QUERY, decode_session_id
from tideflats.core import events
from tideflats.core.context import AppContext
from tideflats.core.database import CONNECTION_PARAMETERS
from tideflats.core.enums import DispatchSession
from tideflats.core.errors import DATABASE_UNAVAILABLE_ERRORS, UnauthorizedError

RECONNECT_DELAY_SECONDS = 1
# Clients send nothing but their token.
MAX_MESSAGE_BYTES = 4_096

_USER_ID_QUERY = ACTIVE_SESSION_QUERY.with_only_columns(UserSession.user_id)

logger = structlog.get_logger()


class RealtimeServer:
    def __init__(self, context: AppContext) -> None:
        self.is_listening = False
        self._context = context
        self._session_ids: dict[str, uuid.UUID] = {}  # By socket id.
        # Long polling would need sticky sessions. Any origin is safe: the credential is a token,
        # not a cookie.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._server.on("connect", self._accept_socket)
        self._server.on("disconnect", self._forget_socket)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def relay_events(
        self, tags: Iterable[str], first_attempt_finished: asyncio.Event
    ) -> None:
        """Listen until cancelled. After a reconnection, clients refetch the OpenAPI `tags`."""
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    self._context.settings.database_url, autocommit=True, **CONNECTION_PARAMETERS
                ) as connection:
                    await connection.execute(f"LISTEN {events.EVENT_CHANNEL}")
                    await self._recover_from_outage(tags)
                    self.is_listening = True
                    first_attempt_finished.set()
                    async for notification in connection.notifies():
                        await self._dispatch_event(notification.payload)
            except DATABASE_UNAVAILABLE_ERRORS:
                logger.warning("event_listener_disconnected")
            except Exception:
                logger.exception("event_listener_failed")
            self.is_listening = False
            first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _recover_from_outage(self, tags: Iterable[str]) -> None:
        """Replace the events that were missed: revocations, then a refetch of everything."""
        await self._context.database.close_connections()
        session_ids = dict(self._session_ids)
        if not session_ids:
            return
        async with self._context.database.autocommit_engine.connect() as connection:
            active_ids = set(
                await connection.scalars(
                    select(UserSession.id).where(UserSession.id.in_(session_ids.values()))
                )
            )
        for socket_id, session_id in session_ids.items():
            if session_id not in active_ids:
                await self._disconnect_socket(socket_id)
        for tag in tags:
            await self._server.emit(events.RESOURCE_CHANGED, {"tag": tag}, to=events.SIGNED_IN_ROOM)

    async def _dispatch_event(self, payload: str) -> None:
        event = events.RoomEvent.model_validate_json(payload)
        if event.action == "emit":
            await self._server.emit(event.name, event.payload, to=event.room)
            return
        for socket_id, _ in list(self._server.manager.get_participants("/", event.room)):
            await self._disconnect_socket(socket_id)

    async def _disconnect_socket(self, socket_id: str) -> None:
        self._forget_socket(socket_id)
        await self._server.disconnect(socket_id)

    def _forget_socket(self, socket_id: str, _reason: object = None) -> None:
        self._session_ids.pop(socket_id, None)

    async def _accept_socket(self, socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session_id = decode_session_id(self._context.settings, str(token))
            # Registered before the query, so a revocation that commits meanwhile is noticed.
            self._session_ids[socket_id] = session_id
            await self._server.enter_room(socket_id, events.get_session_room(session_id))
            user_id = await self._get_user_id(session_id)
            if socket_id not in self._session_ids:
                raise UnauthorizedError
        except (UnauthorizedError, *DATABASE_UNAVAILABLE_ERRORS) as error:
            self._forget_socket(socket_id)
            reason = "unauthorized" if isinstance(error, UnauthorizedError) else "unavailable"
            raise socketio.exceptions.ConnectionRefusedError(reason) from error
        board_rooms = map(events.get_board_room, DispatchSession)
        for room in (events.SIGNED_IN_ROOM, events.get_user_room(user_id), *board_rooms):
            await self._server.enter_room(socket_id, room)

    async def _get_user_id(self, session_id: uuid.UUID) -> uuid.UUID:
        async with self._context.database.autocommit_engine.connect() as connection:
            user_id = await connection.scalar(_USER_ID_QUERY, {"session_id": session_id})
        if user_id is None:
            raise UnauthorizedError
        return user_id
