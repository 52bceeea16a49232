import datetime as dt
import uuid

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.billing.models import EntitlementRecord, EntitlementSource
from tideflats.billing.schemas import Entitlement, EntitlementStatus
from tideflats.core.errors import ConflictError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time

BILLING_TAG = "Billing"
TRIAL_DURATION = dt.timedelta(days=7)
PLAN_DAYS = 365


async def load_entitlement(db: AsyncSession, user_id: uuid.UUID) -> Entitlement:
    record = await db.get(EntitlementRecord, user_id, populate_existing=True)
    if record is None:
        return Entitlement(
            status=EntitlementStatus.NONE, expires_at=None, source=None, is_trial_available=True
        )
    if record.expires_at <= get_current_time():
        status = EntitlementStatus.EXPIRED
    elif record.source is EntitlementSource.TRIAL:
        status = EntitlementStatus.TRIAL
    else:
        status = EntitlementStatus.ACTIVE
    return Entitlement(
        status=status,
        expires_at=record.expires_at,
        source=record.source,
        is_trial_available=status is EntitlementStatus.EXPIRED and not record.has_used_trial,
    )


async def start_trial(db: AsyncSession, user_id: uuid.UUID) -> Entitlement:
    """A repeat during the trial changes nothing, so a client can retry after a lost response."""
    now = get_current_time()
    trial = {
        "source": EntitlementSource.TRIAL,
        "expires_at": now + TRIAL_DURATION,
        "has_used_trial": True,
    }
    # One conditional statement, so that concurrent requests cannot each start a trial.
    await db.execute(
        insert(EntitlementRecord)
        .values(user_id=user_id, **trial)
        .on_conflict_do_update(
            index_elements=[EntitlementRecord.user_id],
            set_=trial,
            where=~EntitlementRecord.has_used_trial & (EntitlementRecord.expires_at <= now),
        )
    )
    entitlement = await load_entitlement(db, user_id)
    if entitlement.status is EntitlementStatus.ACTIVE:
        raise ConflictError("You already have a plan.", code="plan_active")
    if entitlement.status is not EntitlementStatus.TRIAL:
        raise ConflictError("This account has already used its free trial.", code="trial_used")
    await emit_resource_changed(db, BILLING_TAG, user_id=user_id)
    return entitlement


async def grant_plan(db: AsyncSession, user_id: uuid.UUID, duration: dt.timedelta) -> dt.datetime:
    """Add `duration` after any time left of a trial or plan, and return the new expiry."""
    now = get_current_time()
    result = await db.scalars(
        insert(EntitlementRecord)
        .values(
            user_id=user_id,
            source=EntitlementSource.GRANT,
            expires_at=now + duration,
            has_used_trial=False,
        )
        .on_conflict_do_update(
            index_elements=[EntitlementRecord.user_id],
            set_={
                "source": EntitlementSource.GRANT,
                "expires_at": func.greatest(EntitlementRecord.expires_at, now) + duration,
            },
        )
        .returning(EntitlementRecord.expires_at)
    )
    expires_at = result.one()
    await emit_resource_changed(db, BILLING_TAG, user_id=user_id)
    return expires_at


async def grant_plan_by_email(db: AsyncSession, email: str, duration: dt.timedelta) -> dt.datetime:
    user_id = await db.scalar(select(User.id).where(User.email == email, User.deleted_at.is_(None)))
    if user_id is None:
        raise NotFoundError(f"No account has the address {email}.")
    return await grant_plan(db, user_id, duration)
