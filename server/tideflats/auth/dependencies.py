"""A route declares its access by taking CurrentUser, or with SIGNED_IN_ONLY or EDITOR_ONLY.

Each appears in OpenAPI as a security scheme. A route with none is public, and the access test
fails unless its reviewed list allows that.
"""

import uuid
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.audit.service import record_request
from tideflats.auth.sessions import ACTIVE_SESSION_QUERY, decode_session_id, record_activity
from tideflats.core.context import AppContext, Context, DatabaseSession, get_context
from tideflats.core.errors import ForbiddenError, UnauthorizedError

_USER_QUERY = ACTIVE_SESSION_QUERY.add_columns(User)

_session_scheme = HTTPBearer(scheme_name="session", auto_error=False)
_editor_scheme = HTTPBearer(
    scheme_name="editorSession", description="The session of an editor.", auto_error=False
)


async def get_session_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_session_scheme)],
) -> uuid.UUID:
    if credentials is None:
        raise UnauthorizedError
    context = await get_context(request)
    return decode_session_id(context.settings, credentials.credentials)


# Proves only that we signed the token. The session may be revoked: check it with
# AuthenticatedIdQuery, or take CurrentUser too.
TokenSessionId = Annotated[uuid.UUID, Depends(get_session_id)]


async def _load_user(context: AppContext, db: AsyncSession, session_id: uuid.UUID) -> User:
    row = (await db.execute(_USER_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise UnauthorizedError
    await record_activity(context, session_id, row.last_seen_at)
    user: User = row.User
    return user


async def get_current_user(
    context: Context, db: DatabaseSession, session_id: TokenSessionId
) -> User:
    return await _load_user(context, db, session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_optional_user(request: Request, context: Context, db: DatabaseSession) -> User | None:
    """For public routes. An invalid token counts as a guest, who must never be asked to sign in."""
    _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    try:
        return await _load_user(context, db, decode_session_id(context.settings, token))
    except UnauthorizedError:
        return None


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def authorize_editor(
    request: Request,
    context: Context,
    db: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_editor_scheme)],
) -> AsyncIterator[None]:
    """Require an editor, and add the request to the audit log if the route succeeds."""
    user = await _load_user(context, db, await get_session_id(request, credentials))
    if not user.is_editor:
        raise ForbiddenError("Only editors can do this.")
    editor_id = user.id
    yield
    await record_request(db, request, editor_id)


SIGNED_IN_ONLY = Depends(get_current_user)
EDITOR_ONLY = Depends(authorize_editor, scope="function")
