"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import datetime as dt
import math
from dataclasses import dataclass

from fastapi import Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.context import AppContext
from tideflats.core.database import Base
from tideflats.core.errors import RateLimitedError
from tideflats.core.port_time import get_current_time
from tideflats.core.signing import compute_signature


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so the table holds no e-mail or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[dt.datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: dt.timedelta
    # Shown to the user, followed by "Try again in N minutes."
    message: str = "Too many requests."


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def enforce_rate_limit(
    context: AppContext, limit: RateLimit, subject: object, *, hit_count: int = 1
) -> None:
    """Count `hit_count` hits by `subject` and raise RateLimitedError past the limit.

    The count commits at once, so it survives a rollback of the request's transaction.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key=_get_key(context, limit, subject),
            hit_count=hit_count,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, 0), else_=RateLimitCounter.hit_count) + hit_count,
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    async with context.database.autocommit_engine.connect() as connection:
        total_count, expires_at = (await connection.execute(statement)).one()
    if total_count > limit.max_count:
        delay_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"{limit.message} Try again in {_format_delay(delay_seconds)}.",
            headers={"Retry-After": str(delay_seconds)},
        )


async def reset_rate_limit(context: AppContext, limit: RateLimit, subject: object) -> None:
    key = _get_key(context, limit, subject)
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def delete_expired_counters(context: AppContext) -> None:
    async with context.database.begin() as db:
        await db.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )


def _get_key(context: AppContext, limit: RateLimit, subject: object) -> str:
    return compute_signature(context.settings.secret_key, "rate-limit", f"{limit.name}\n{subject}")


def _format_delay(seconds: int) -> str:
    minutes = math.ceil(seconds / 60)
    if minutes > 90:
        return f"{math.ceil(minutes / 60)} hours"
    return "1 minute" if minutes == 1 else f"{minutes} minutes"
