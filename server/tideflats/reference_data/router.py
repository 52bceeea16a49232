import datetime as dt

from fastapi import APIRouter, Request, Response

from tideflats.auth.dependencies import EDITOR_ONLY, TokenSessionId
from tideflats.core.context import Context, DatabaseSession
from tideflats.core.enums import ShiftType
from tideflats.core.http_cache import VersionCache
from tideflats.reference_data import editing, service
from tideflats.reference_data.schemas import (
    DayType,
    DispatchSchedule,
    Holiday,
    JobCode,
    JobCodeUpdate,
    PayPeriod,
    Premium,
    PremiumUpdate,
    RateIncrease,
    RateIncreaseResult,
    ReferenceData,
    Terminal,
    TerminalInput,
)

router = APIRouter(tags=[editing.REFERENCE_DATA_TAG])
editor_router = APIRouter(dependencies=[EDITOR_ONLY])


@router.get("/reference-data", response_model=ReferenceData)
async def get_reference_data(
    request: Request, context: Context, session_id: TokenSessionId
) -> Response:
    """Supports If-None-Match."""
    cache: VersionCache = request.app.state.reference_data_cache
    version_id = await service.VERSION_ID.fetch_id(context, session_id)
    return await cache.create_response(request, version_id)


@router.get("/terminals")
async def list_terminals(db: DatabaseSession) -> list[Terminal]:
    return await service.list_terminals(db)


@editor_router.post("/terminals", status_code=201)
async def create_terminal(db: DatabaseSession, body: TerminalInput) -> Terminal:
    return await editing.create_terminal(db, body)


@editor_router.put("/terminals/{terminal_id}")
async def update_terminal(db: DatabaseSession, terminal_id: str, body: TerminalInput) -> Terminal:
    return await editing.update_terminal(db, terminal_id, body)


@editor_router.post("/job-codes", status_code=201)
async def create_job_code(db: DatabaseSession, body: JobCode) -> JobCode:
    await editing.create_job_code(db, body)
    return body


@editor_router.put("/job-codes/{code}")
async def update_job_code(db: DatabaseSession, code: str, body: JobCodeUpdate) -> JobCode:
    """Replace the code's fields and all its rates. `isRetired` retires or reinstates it."""
    return await editing.update_job_code(db, code, body)


@editor_router.post("/rate-increases")
async def apply_rate_increase(db: DatabaseSession, body: RateIncrease) -> RateIncreaseResult:
    """The yearly raise, for all codes that are not retired."""
    return RateIncreaseResult(job_code_count=await editing.apply_rate_increase(db, body))


@editor_router.put("/premiums/{shift_type}/{day_type}")
async def update_premium(
    db: DatabaseSession, shift_type: ShiftType, day_type: DayType, body: PremiumUpdate
) -> Premium:
    """A premium has no effective date, so the change also applies to past shifts."""
    premium = Premium(shift_type=shift_type, day_type=day_type, **dict(body))
    await editing.update_premium(db, premium)
    return premium


@editor_router.post("/holidays", status_code=201)
async def create_holiday(db: DatabaseSession, body: Holiday) -> Holiday:
    await editing.create_holiday(db, body)
    return body


@editor_router.put("/holidays/{date}")
async def update_holiday(db: DatabaseSession, date: dt.date, body: Holiday) -> Holiday:
    await editing.delete_holiday(db, date)
    await editing.create_holiday(db, body)
    return body


@editor_router.delete("/holidays/{date}", status_code=204)
async def delete_holiday(db: DatabaseSession, date: dt.date) -> None:
    await editing.delete_holiday(db, date)


@editor_router.post("/pay-periods", status_code=201)
async def create_pay_period(db: DatabaseSession, body: PayPeriod) -> PayPeriod:
    await editing.create_pay_period(db, body)
    return body


@editor_router.put("/pay-periods/{start}")
async def update_pay_period(db: DatabaseSession, start: dt.date, body: PayPeriod) -> PayPeriod:
    await editing.delete_pay_period(db, start)
    await editing.create_pay_period(db, body)
    return body


@editor_router.delete("/pay-periods/{start}", status_code=204)
async def delete_pay_period(db: DatabaseSession, start: dt.date) -> None:
    await editing.delete_pay_period(db, start)


@editor_router.put("/dispatch-schedule", status_code=204)
async def replace_dispatch_schedule(db: DatabaseSession, body: DispatchSchedule) -> None:
    await editing.replace_dispatch_schedule(db, body)


router.include_router(editor_router)
