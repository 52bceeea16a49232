from fastapi import APIRouter

from tideflats.auth.dependencies import CurrentUser
from tideflats.billing import service
from tideflats.billing.schemas import Entitlement
from tideflats.core.context import DatabaseSession

router = APIRouter(prefix="/billing", tags=[service.BILLING_TAG])


@router.get("/entitlement")
async def get_entitlement(user: CurrentUser, db: DatabaseSession) -> Entitlement:
    return await service.load_entitlement(db, user.id)


@router.post("/trial")
async def start_trial(user: CurrentUser, db: DatabaseSession) -> Entitlement:
    return await service.start_trial(db, user.id)
