"""Builds WebAuthn options and verifies the responses to them."""

import uuid
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from fnmatch import fnmatchcase
from urllib.parse import urlsplit

import webauthn
from pydantic import JsonValue
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from tideflats.accounts.models import User
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import ConflictError, InvalidInputError
from tideflats.core.port_time import get_current_time
from tideflats.core.settings import Settings
from tideflats.passkeys.ceremonies import create_ceremony
from tideflats.passkeys.models import CeremonyKind, CeremonyRecord, PasskeyRecord

MAX_PASSKEY_COUNT = 10


async def list_passkeys(db: AsyncSession, user_id: uuid.UUID) -> Sequence[PasskeyRecord]:
    statement = select(PasskeyRecord).where(PasskeyRecord.user_id == user_id)
    return (await db.scalars(statement.order_by(PasskeyRecord.created_at))).all()


async def delete_passkey(db: AsyncSession, user_id: uuid.UUID, passkey_id: uuid.UUID) -> None:
    await db.execute(delete(PasskeyRecord).filter_by(id=passkey_id, user_id=user_id))


def _check_passkey_limit(passkeys: Sequence[PasskeyRecord]) -> None:
    if len(passkeys) >= MAX_PASSKEY_COUNT:
        raise ConflictError(
            f"You have {MAX_PASSKEY_COUNT} passkeys. Remove one first.", code="passkey_limit"
        )


async def start_registration(db: AsyncSession, settings: Settings, user: User) -> CeremonyRecord:
    passkeys = await list_passkeys(db, user.id)
    _check_passkey_limit(passkeys)
    options = webauthn.generate_registration_options(
        rp_id=_get_relying_party_id(settings),
        rp_name="Tideflats",
        user_id=user.id.bytes,
        user_name=user.email,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys
        ],
    )
    return await create_ceremony(
        db, CeremonyKind.REGISTRATION, options_to_json_dict(options), user.id
    )


async def finish_registration(
    db: AsyncSession, settings: Settings, user_id: uuid.UUID, ceremony: CeremonyRecord, name: str
) -> PasskeyRecord:
    with _refuse_invalid_response():
        credential = parse_registration_credential_json(ceremony.credential or {})
        verified = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=_get_challenge(ceremony),
            expected_rp_id=_get_relying_party_id(settings),
            expected_origin=settings.public_url,
            require_user_verification=True,
        )
    # Checked again, because several ceremonies can be open at once.
    await acquire_transaction_lock(db, f"passkeys:{user_id}")
    _check_passkey_limit(await list_passkeys(db, user_id))
    passkey = await db.scalar(
        insert(PasskeyRecord)
        .values(
            user_id=user_id,
            name=name,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
        )
        .on_conflict_do_nothing()
        .returning(PasskeyRecord)
    )
    if passkey is None:
        raise ConflictError("That passkey is already saved.", code="passkey_exists")
    return passkey


async def start_authentication(db: AsyncSession, settings: Settings) -> CeremonyRecord:
    options = webauthn.generate_authentication_options(
        rp_id=_get_relying_party_id(settings),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return await create_ceremony(db, CeremonyKind.AUTHENTICATION, options_to_json_dict(options))


async def finish_authentication(
    db: AsyncSession,
    settings: Settings,
    ceremony: CeremonyRecord,
    credential_json: dict[str, JsonValue],
) -> User:
    with _refuse_invalid_response():
        credential = parse_authentication_credential_json(credential_json)
    passkey, user = await _load_passkey_and_user(db, credential.raw_id)
    with _refuse_invalid_response():
        origin = parse_client_data_json(credential.response.client_data_json).origin
        is_listed = any(fnmatchcase(origin, pattern) for pattern in settings.passkey_origins)
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=_get_challenge(ceremony),
            expected_rp_id=_get_relying_party_id(settings),
            expected_origin=origin if is_listed else settings.public_url,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_current_time()
    return user


async def _load_passkey_and_user(
    db: AsyncSession, credential_id: bytes
) -> tuple[PasskeyRecord, User]:
    statement = (
        select(PasskeyRecord, User)
        .join(User)
        .where(PasskeyRecord.credential_id == credential_id, User.deleted_at.is_(None))
        .with_for_update(of=PasskeyRecord)
    )
    row = (await db.execute(statement)).first()
    if row is None:
        raise InvalidInputError(
            "That passkey is no longer on an account. Sign in with an e-mail code.",
            code="passkey_unknown",
        )
    return row.PasskeyRecord, row.User


@contextmanager
def _refuse_invalid_response() -> Iterator[None]:
    try:
        yield
    # The library lets decoding errors through for malformed base64, JSON and COSE keys.
    except (WebAuthnException, ValueError, TypeError, LookupError) as error:
        raise InvalidInputError(
            "That passkey couldn’t be checked. Try again.", code="passkey_invalid"
        ) from error


def _get_challenge(ceremony: CeremonyRecord) -> bytes:
    return webauthn.base64url_to_bytes(str(ceremony.options["challenge"]))


def _get_relying_party_id(settings: Settings) -> str:
    return str(urlsplit(settings.public_url).hostname)
