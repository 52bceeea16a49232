import datetime as dt
import uuid

from fastapi import APIRouter, Depends, Request

from tideflats.auth.dependencies import CurrentUser
from tideflats.auth.schemas import SignInResult
from tideflats.auth.sessions import create_session
from tideflats.core.context import Context, DatabaseSession
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from tideflats.passkeys import ceremonies, page, service
from tideflats.passkeys.schemas import (
    Passkey,
    PasskeyAssertion,
    PasskeyCeremony,
    PasskeyChallenge,
    PasskeyCode,
    PasskeyCodeExchange,
    PasskeyCredential,
    PasskeyPageLink,
    PasskeyPageRequest,
)

# The whole hall can sign in from one Wi-Fi address.
CEREMONY_LIMIT_PER_ADDRESS = RateLimit("passkey-ceremony", 2_000, dt.timedelta(hours=1))

router = APIRouter(prefix="/passkeys", tags=["Passkeys"])
router.include_router(page.router)


async def limit_ceremony_rate(request: Request, context: Context) -> None:
    await enforce_rate_limit(context, CEREMONY_LIMIT_PER_ADDRESS, get_client_address(request))


RATE_LIMITED = Depends(limit_ceremony_rate)


@router.get("")
async def list_passkeys(user: CurrentUser, db: DatabaseSession) -> list[Passkey]:
    return [Passkey.model_validate(row) for row in await service.list_passkeys(db, user.id)]


@router.delete("/{passkey_id}", status_code=204)
async def delete_passkey(user: CurrentUser, db: DatabaseSession, passkey_id: uuid.UUID) -> None:
    await service.delete_passkey(db, user.id, passkey_id)


@router.post("/registrations", status_code=201, dependencies=[RATE_LIMITED])
async def start_passkey_registration(
    user: CurrentUser, context: Context, db: DatabaseSession, body: PasskeyPageRequest
) -> PasskeyPageLink:
    """The page at `pageUrl` redirects to `redirectUri` with `code` or `error`."""
    ceremony = await service.start_registration(db, context.settings, user)
    return ceremonies.create_page_link(context.settings, ceremony, body)


@router.post("", status_code=201)
async def finish_passkey_registration(
    user: CurrentUser, context: Context, db: DatabaseSession, body: PasskeyCodeExchange
) -> Passkey:
    """Save the passkey that the page created, under the name `deviceName`."""
    ceremony = await ceremonies.consume_code(db, body, user.id)
    passkey = await service.finish_registration(
        db, context.settings, user.id, ceremony, body.device_name
    )
    return Passkey.model_validate(passkey)


@router.post("/sign-in", status_code=201, dependencies=[RATE_LIMITED])
async def start_passkey_sign_in(
    context: Context, db: DatabaseSession, body: PasskeyPageRequest
) -> PasskeyPageLink:
    """The page at `pageUrl` redirects to `redirectUri` with `code` or `error`."""
    ceremony = await service.start_authentication(db, context.settings)
    return ceremonies.create_page_link(context.settings, ceremony, body)


@router.post("/sessions", status_code=201)
async def finish_passkey_sign_in(
    context: Context, db: DatabaseSession, body: PasskeyCodeExchange
) -> SignInResult:
    ceremony = await ceremonies.consume_code(db, body)
    credential = ceremony.credential or {}
    user = await service.finish_authentication(db, context.settings, ceremony, credential)
    return await create_session(db, context.settings, user, body.device_name)


@router.post("/sign-in/challenges", status_code=201, dependencies=[RATE_LIMITED])
async def create_passkey_challenge(context: Context, db: DatabaseSession) -> PasskeyChallenge:
    """For the website, which calls WebAuthn itself and needs no passkey page."""
    ceremony = await service.start_authentication(db, context.settings)
    return PasskeyChallenge(ceremony_id=ceremony.id, options=ceremony.options)


@router.post("/sign-in/assertions", status_code=201)
async def sign_in_with_passkey_assertion(
    context: Context, db: DatabaseSession, body: PasskeyAssertion
) -> SignInResult:
    ceremony = await ceremonies.consume_direct_ceremony(db, body.ceremony_id)
    user = await service.finish_authentication(db, context.settings, ceremony, body.credential)
    return await create_session(db, context.settings, user, body.device_name)


@router.get("/ceremonies/{ceremony_id}")
async def get_passkey_ceremony(db: DatabaseSession, ceremony_id: uuid.UUID) -> PasskeyCeremony:
    """Called by the passkey page."""
    return PasskeyCeremony.model_validate(await ceremonies.load_page_ceremony(db, ceremony_id))


@router.post("/ceremonies/{ceremony_id}/credential", status_code=201)
async def submit_passkey_credential(
    db: DatabaseSession, ceremony_id: uuid.UUID, body: PasskeyCredential
) -> PasskeyCode:
    """Called by the passkey page. The code is useless without the app's code verifier."""
    ceremony = await ceremonies.load_page_ceremony(db, ceremony_id)
    return PasskeyCode(code=ceremonies.issue_code(ceremony, body.credential))
