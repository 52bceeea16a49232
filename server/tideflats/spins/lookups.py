"""The limits that keep an account from copying a list one look-up at a time."""

import datetime as dt

from tideflats.accounts.models import User
from tideflats.core.context import AppContext
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit

HOURLY_LOOKUP_LIMIT = RateLimit(
    "work-number-lookup", 100, dt.timedelta(hours=1), "Too many look-ups."
)
# Counts people and not requests, because one search by name shows up to 20.
DAILY_PERSON_LIMIT = RateLimit(
    "work-number-person", 250, dt.timedelta(days=1), "You’ve looked up a lot of people today."
)


async def count_lookup(context: AppContext, user: User, *, person_count: int = 1) -> None:
    """A look-up that finds nobody counts as one person."""
    # By address, so that deleting the account and signing in again does not reset the counts.
    await enforce_rate_limit(context, HOURLY_LOOKUP_LIMIT, user.email)
    await enforce_rate_limit(
        context, DAILY_PERSON_LIMIT, user.email, hit_count=max(person_count, 1)
    )
