"""Issues and verifies e-mail passcodes."""

import datetime as dt
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.auth.models import Passcode
from tideflats.core.context import AppContext
from tideflats.core.errors import InvalidInputError, UnavailableError
from tideflats.core.port_time import get_current_time
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from tideflats.core.signing import compute_signature, is_same_signature

PASSCODE_LIFETIME = dt.timedelta(minutes=10)
MAX_FAILURES_PER_PASSCODE = 5

SEND_LIMIT_PER_EMAIL = RateLimit(
    "passcode-send-email", 5, dt.timedelta(minutes=15), "Too many codes were requested."
)
# These survive a resend. A successful sign-in resets them.
FAILURE_LIMITS_PER_EMAIL = (
    RateLimit("passcode-failure-hour", 10, dt.timedelta(hours=1), "Too many wrong codes."),
    RateLimit("passcode-failure-day", 30, dt.timedelta(days=1), "Too many wrong codes."),
)
# The whole hall, about 1,500 people, can sign in from one Wi-Fi address.
SEND_LIMIT_PER_ADDRESS = RateLimit("passcode-send-address", 2_000, dt.timedelta(hours=1))
VERIFY_LIMIT_PER_ADDRESS = RateLimit("passcode-verify-address", 4_000, dt.timedelta(hours=1))


async def send_passcode(
    context: AppContext, db: AsyncSession, email: str, client_address: str
) -> None:
    await enforce_rate_limit(context, SEND_LIMIT_PER_ADDRESS, client_address)
    await enforce_rate_limit(context, SEND_LIMIT_PER_EMAIL, email)
    passcode = f"{secrets.randbelow(1_000_000):06}"
    # Sending first holds no connection during SMTP, and a failure keeps the previous code valid.
    try:
        await context.services.mailer.send_passcode(email, passcode)
    except UnavailableError:
        # Retries during a mail outage must not lock the user out once it ends.
        await reset_rate_limit(context, SEND_LIMIT_PER_EMAIL, email)
        raise
    values = {
        "code_hash": _hash_passcode(context, email, passcode),
        "failure_count": 0,
        "expires_at": get_current_time() + PASSCODE_LIFETIME,
    }
    await db.execute(
        insert(Passcode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[Passcode.email], set_=values)
    )


async def consume_passcode(
    context: AppContext, db: AsyncSession, email: str, passcode: str, client_address: str
) -> None:
    """Delete the address's passcode if `passcode` matches it; otherwise raise."""
    await enforce_rate_limit(context, VERIFY_LIMIT_PER_ADDRESS, client_address)
    # The row lock serialises attempts, so a code is used once and failures are all counted.
    stored = await db.get(Passcode, email, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.failure_count >= MAX_FAILURES_PER_PASSCODE
    ):
        raise _create_passcode_error(
            "That code no longer works. Ask for a new one.", "passcode_expired"
        )
    for limit in FAILURE_LIMITS_PER_EMAIL:
        await enforce_rate_limit(context, limit, email)

    if not is_same_signature(_hash_passcode(context, email, passcode), stored.code_hash):
        stored.failure_count += 1
        await db.commit()  # The error below would roll the count back.
        raise _create_passcode_error(
            "That code isn’t right. Check the newest e-mail.", "passcode_incorrect"
        )
    await db.delete(stored)
    for limit in (*FAILURE_LIMITS_PER_EMAIL, SEND_LIMIT_PER_EMAIL):
        await reset_rate_limit(context, limit, email)


def _hash_passcode(context: AppContext, email: str, passcode: str) -> str:
    return compute_signature(context.settings.secret_key, "passcode", f"{email}\n{passcode}")


def _create_passcode_error(message: str, code: str) -> InvalidInputError:
    return InvalidInputError(message, code=code, fields={"passcode": message})
