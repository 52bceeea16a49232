import uuid

from fastapi import APIRouter, Request

from tideflats.accounts.service import get_or_create_user
from tideflats.auth import passcodes, sessions
from tideflats.auth.dependencies import CurrentUser, TokenSessionId
from tideflats.auth.schemas import PasscodeRequest, SignedInDevice, SignInRequest, SignInResult
from tideflats.core.context import Context, DatabaseSession
from tideflats.core.rate_limits import get_client_address

router = APIRouter(prefix="/auth", tags=["Auth"])


@router.post("/passcodes", status_code=204)
async def request_passcode(
    request: Request, context: Context, db: DatabaseSession, body: PasscodeRequest
) -> None:
    """E-mail a passcode. The response is the same whether or not the account exists."""
    await passcodes.send_passcode(context, db, body.email, get_client_address(request))


@router.post("/sessions", status_code=201)
async def sign_in(
    request: Request, context: Context, db: DatabaseSession, body: SignInRequest
) -> SignInResult:
    """Exchange a passcode for a session token. The first sign-in creates the account."""
    client_address = get_client_address(request)
    await passcodes.consume_passcode(context, db, body.email, body.passcode, client_address)
    user = await get_or_create_user(db, body.email)
    return await sessions.create_session(db, context.settings, user, body.device_name)


@router.get("/sessions")
async def list_signed_in_devices(
    user: CurrentUser, current_session_id: TokenSessionId, db: DatabaseSession
) -> list[SignedInDevice]:
    return [
        SignedInDevice(
            id=session.id,
            device_name=session.device_name,
            created_at=session.created_at,
            last_seen_at=session.last_seen_at,
            is_current=session.id == current_session_id,
        )
        for session in await sessions.list_sessions(db, user.id)
    ]


@router.delete("/sessions/current", status_code=204)
async def sign_out(user: CurrentUser, session_id: TokenSessionId, db: DatabaseSession) -> None:
    await sessions.revoke_session(db, user.id, session_id)


@router.delete("/sessions/{session_id}", status_code=204)
async def sign_out_device(user: CurrentUser, db: DatabaseSession, session_id: uuid.UUID) -> None:
    await sessions.revoke_session(db, user.id, session_id)
