"""Sessions. A token is a JWT that names a session row, so deleting the row revokes it at once."""

import datetime as dt
import uuid
from collections.abc import Sequence
from functools import cache

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, Select, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.accounts.schemas import Profile
from tideflats.auth.models import UserSession
from tideflats.auth.schemas import SignInResult
from tideflats.core.context import AppContext
from tideflats.core.errors import NotFoundError, UnauthorizedError
from tideflats.core.events import disconnect_room, get_session_room
from tideflats.core.port_time import get_current_time
from tideflats.core.settings import Settings

JWT_ALGORITHM = "HS256"
# A session ends only after this long without use, so an active worker stays signed in.
SESSION_IDLE_TIMEOUT = dt.timedelta(days=180)
LAST_SEEN_PRECISION = dt.timedelta(hours=6)

# Selects `last_seen_at` of the valid session bound as `session_id`. Callers add their own columns,
# so that authentication and a hot read take one query.
ACTIVE_SESSION_QUERY: Select[dt.datetime] = (
    select(UserSession.last_seen_at)
    .join(User, User.id == UserSession.user_id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.last_seen_at > func.now() - SESSION_IDLE_TIMEOUT,
        User.deleted_at.is_(None),
    )
)


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_session(
    db: AsyncSession, settings: Settings, user: User, device_name: str
) -> SignInResult:
    session = UserSession(user_id=user.id, device_name=device_name, last_seen_at=get_current_time())
    db.add(session)
    await db.flush()
    claims = {"sub": str(user.id), "sid": str(session.id)}
    token = jwt.encode(claims, _load_key(settings.secret_key), JWT_ALGORITHM)
    return SignInResult(token=token, profile=Profile.model_validate(user))


def decode_session_id(settings: Settings, token: str) -> uuid.UUID:
    try:
        claims = jwt.decode(
            token,
            _load_key(settings.secret_key),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError from error
    return uuid.UUID(claims["sid"])


async def record_activity(
    context: AppContext, session_id: uuid.UUID, last_seen_at: dt.datetime
) -> None:
    """Extend the session. Writes at most once per LAST_SEEN_PRECISION, so reads stay reads."""
    now = get_current_time()
    if now - last_seen_at < LAST_SEEN_PRECISION:
        return
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_seen_at=now)
        )


class AuthenticatedIdQuery:
    """Checks the session and selects one id in a single round trip, for the hottest reads."""

    def __init__(self, id_query: Select[uuid.UUID]) -> None:
        self._statement = ACTIVE_SESSION_QUERY.add_columns(id_query.scalar_subquery())

    async def fetch_id(
        self, context: AppContext, session_id: uuid.UUID, **parameters: object
    ) -> uuid.UUID | None:
        """Raises UnauthorizedError unless `session_id` is an active session."""
        async with context.database.autocommit_engine.connect() as connection:
            result = await connection.execute(
                self._statement, {"session_id": session_id, **parameters}
            )
        row = result.first()
        if row is None:
            raise UnauthorizedError
        await record_activity(context, session_id, row.last_seen_at)
        selected_id: uuid.UUID | None = row[1]
        return selected_id


async def list_sessions(db: AsyncSession, user_id: uuid.UUID) -> Sequence[UserSession]:
    statement = (
        select(UserSession)
        .where(UserSession.user_id == user_id)
        .order_by(UserSession.last_seen_at.desc())
    )
    return (await db.scalars(statement)).all()


async def revoke_session(db: AsyncSession, user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    if not await _revoke_sessions(db, UserSession.user_id == user_id, UserSession.id == session_id):
        raise NotFoundError("That device is already signed out.")


async def revoke_all_sessions(db: AsyncSession, user_id: uuid.UUID) -> None:
    await _revoke_sessions(db, UserSession.user_id == user_id)


async def revoke_idle_sessions(db: AsyncSession) -> None:
    await _revoke_sessions(db, UserSession.last_seen_at <= func.now() - SESSION_IDLE_TIMEOUT)


async def _revoke_sessions(db: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Delete the matching sessions, disconnect their sockets and return their count."""
    statement = delete(UserSession).where(*conditions).returning(UserSession.id)
    session_ids = (await db.scalars(statement)).all()
    for session_id in session_ids:
        await disconnect_room(db, get_session_room(session_id))
    return len(session_ids)
