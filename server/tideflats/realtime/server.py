"""Relays the events of core.events from PostgreSQL to this process's own sockets."""

import asyncio
import uuid

import psycopg
import socketio
import structlog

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
        # Long polling would need sticky sessions. Any origin is safe: the credential is a token,
        # not a cookie.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._server.on("connect", self._accept_socket)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def relay_events(self, first_attempt_finished: asyncio.Event) -> None:
        """Listen until cancelled, reconnecting whenever PostgreSQL goes away."""
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    self._context.settings.database_url, autocommit=True, **CONNECTION_PARAMETERS
                ) as connection:
                    await connection.execute(f"LISTEN {events.EVENT_CHANNEL}")
                    await self._recover_from_outage()
                    self.is_listening = True
                    first_attempt_finished.set()
                    async for notification in connection.notifies():
                        await self._dispatch_event(notification.payload)
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected")
            except Exception:
                logger.exception("event_listener_failed")
            self.is_listening = False
            first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _recover_from_outage(self) -> None:
        """Drop connections that the outage broke, and sockets that may have missed events.

        A closed transport makes a client reconnect, authenticate again and refetch.
        """
        await self._context.database.close_connections()
        if self._server.eio.sockets:
            await self._server.eio.disconnect()

    async def _dispatch_event(self, payload: str) -> None:
        event = events.RoomEvent.model_validate_json(payload)
        if event.action == "emit":
            await self._server.emit(event.name, event.payload, to=event.room)
            return
        for socket_id, _ in list(self._server.manager.get_participants("/", event.room)):
            await self._server.disconnect(socket_id)

    async def _accept_socket(self, socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session_id = decode_session_id(self._context.settings, str(token))
            # Joined before the query, so a revocation that commits meanwhile still reaches it.
            await self._server.enter_room(socket_id, events.get_session_room(session_id))
            user_id = await self._get_user_id(session_id)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
        except DATABASE_UNAVAILABLE_ERRORS as error:
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        board_rooms = map(events.get_board_room, DispatchSession)
        for room in (events.SIGNED_IN_ROOM, events.get_user_room(user_id), *board_rooms):
            await self._server.enter_room(socket_id, room)

    async def _get_user_id(self, session_id: uuid.UUID) -> uuid.UUID:
        async with self._context.database.autocommit_engine.connect() as connection:
            user_id = await connection.scalar(_USER_ID_QUERY, {"session_id": session_id})
        if user_id is None:
            raise UnauthorizedError
        return user_id
