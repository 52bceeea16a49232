"""Stores single-use WebAuthn challenges, and the one-time codes of the passkey page."""

import datetime as dt
import hashlib
import secrets
import uuid
from fnmatch import fnmatchcase

from pydantic import JsonValue
from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import bytes_to_base64url

from tideflats.core.errors import InvalidInputError
from tideflats.core.port_time import get_current_time
from tideflats.core.settings import Settings
from tideflats.core.signing import is_same_signature
from tideflats.passkeys.models import CeremonyKind, CeremonyRecord
from tideflats.passkeys.schemas import PasskeyCodeExchange, PasskeyPageLink, PasskeyPageRequest

CEREMONY_LIFETIME = dt.timedelta(minutes=5)


class CeremonyExpiredError(InvalidInputError):
    code = "passkey_ceremony_expired"

    def __init__(self) -> None:
        super().__init__("That took too long or was already used. Start again.")


async def create_ceremony(
    db: AsyncSession,
    kind: CeremonyKind,
    options: dict[str, JsonValue],
    user_id: uuid.UUID | None = None,
) -> CeremonyRecord:
    now = get_current_time()
    await db.execute(delete(CeremonyRecord).where(CeremonyRecord.expires_at <= now))
    ceremony = CeremonyRecord(
        kind=kind, user_id=user_id, options=options, expires_at=now + CEREMONY_LIFETIME
    )
    db.add(ceremony)
    await db.flush()
    return ceremony


def create_page_link(
    settings: Settings, ceremony: CeremonyRecord, request: PasskeyPageRequest
) -> PasskeyPageLink:
    """Bind `ceremony` to the caller's redirect URI and PKCE challenge."""
    if not any(fnmatchcase(request.redirect_uri, uri) for uri in settings.passkey_redirect_uris):
        raise InvalidInputError(
            "Passkeys aren’t set up for this copy of the app.", code="redirect_uri_not_allowed"
        )
    ceremony.redirect_uri = request.redirect_uri
    ceremony.code_challenge = request.code_challenge
    return PasskeyPageLink(page_url=f"{settings.public_url}/passkeys/page#ceremony={ceremony.id}")


async def load_page_ceremony(db: AsyncSession, ceremony_id: uuid.UUID) -> CeremonyRecord:
    """Load and lock a ceremony that still waits for the passkey page."""
    ceremony = await db.get(CeremonyRecord, ceremony_id, with_for_update=True)
    if (
        ceremony is None
        or ceremony.redirect_uri is None
        or ceremony.code_hash is not None
        or ceremony.expires_at <= get_current_time()
    ):
        raise CeremonyExpiredError
    return ceremony


def issue_code(ceremony: CeremonyRecord, credential: dict[str, JsonValue]) -> str:
    """Keep `credential`, unverified, until the app presents the returned code."""
    code = secrets.token_urlsafe()
    ceremony.credential = credential
    ceremony.code_hash = _compute_sha256(code)
    return code


async def consume_direct_ceremony(db: AsyncSession, ceremony_id: uuid.UUID) -> CeremonyRecord:
    return await _consume_ceremony(
        db, CeremonyRecord.id == ceremony_id, CeremonyRecord.redirect_uri.is_(None)
    )


async def consume_code(
    db: AsyncSession, exchange: PasskeyCodeExchange, user_id: uuid.UUID | None = None
) -> CeremonyRecord:
    """`user_id` is the registering user, or None for an authentication."""
    ceremony = await _consume_ceremony(
        db,
        CeremonyRecord.code_hash == _compute_sha256(exchange.code),
        CeremonyRecord.user_id == user_id,
    )
    actual_challenge = _compute_sha256(exchange.code_verifier)
    if not is_same_signature(actual_challenge, ceremony.code_challenge or ""):
        raise CeremonyExpiredError
    return ceremony


async def _consume_ceremony(db: AsyncSession, *conditions: ColumnElement[bool]) -> CeremonyRecord:
    ceremony = await db.scalar(delete(CeremonyRecord).where(*conditions).returning(CeremonyRecord))
    await db.commit()  # A failed verification must not roll the deletion back.
    if ceremony is None or ceremony.expires_at <= get_current_time():
        raise CeremonyExpiredError
    return ceremony


def _compute_sha256(text: str) -> str:
    return bytes_to_base64url(hashlib.sha256(text.encode()).digest())
