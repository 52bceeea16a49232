"""The subscriber's sample plan, and the route that the app's fake Billing calls."""

import datetime as dt

from fastapi import APIRouter
from sqlalchemy import delete

from dev.accounts import SUBSCRIBER, get_or_create_dev_user
from tideflats.auth.dependencies import CurrentUser
from tideflats.billing import service
from tideflats.billing.models import EntitlementRecord
from tideflats.billing.schemas import Entitlement, EntitlementStatus
from tideflats.core.context import AppContext, DatabaseSession
from tideflats.core.events import emit_resource_changed
from tideflats.core.schemas import ApiModel

PLAN_DURATION = dt.timedelta(days=service.PLAN_DAYS)

router = APIRouter()


class DevEntitlementUpdate(ApiModel):
    status: EntitlementStatus


@router.put("/entitlement")
async def set_dev_entitlement(
    user: CurrentUser, db: DatabaseSession, body: DevEntitlementUpdate
) -> Entitlement:
    await db.execute(delete(EntitlementRecord).where(EntitlementRecord.user_id == user.id))
    if body.status is EntitlementStatus.NONE:
        await emit_resource_changed(db, service.BILLING_TAG, user_id=user.id)
    else:
        await service.start_trial(db, user.id)
    if body.status is EntitlementStatus.ACTIVE:
        await service.grant_plan(db, user.id, PLAN_DURATION - service.TRIAL_DURATION)
    if body.status is EntitlementStatus.EXPIRED:
        record = await db.get_one(EntitlementRecord, user.id)
        record.expires_at -= service.TRIAL_DURATION + dt.timedelta(days=1)
        await db.flush()
    return await service.load_entitlement(db, user.id)


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        user = await get_or_create_dev_user(db, SUBSCRIBER.email)
        if await db.get(EntitlementRecord, user.id) is None:
            await service.grant_plan(db, user.id, PLAN_DURATION)
