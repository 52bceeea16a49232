"""Changes by editors. Terminals and job codes are never deleted: timebooks refer to them."""

import datetime as dt
import re
import uuid

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tideflats.core.errors import ConflictError, InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.reference_data.models import (
    DispatchTimeRecord,
    HolidayRecord,
    JobCodeRecord,
    JobRateRecord,
    PayPeriodRecord,
    PremiumRecord,
    TerminalRecord,
)
from tideflats.reference_data.schemas import (
    MAX_RATE_CENTS,
    DispatchSchedule,
    Holiday,
    JobCode,
    JobCodeUpdate,
    JobRate,
    PayPeriod,
    Premium,
    RateIncrease,
    Terminal,
    TerminalInput,
)
from tideflats.reference_data.service import (
    create_job_code_record,
    get_terminal_keys,
    list_terminals,
    load_job_code_lookup,
    start_new_version,
)

REFERENCE_DATA_TAG = "ReferenceData"


async def _begin_change(db: AsyncSession) -> None:
    await start_new_version(db)
    await emit_resource_changed(db, REFERENCE_DATA_TAG)


def _create_conflict(field_name: str, message: str) -> ConflictError:
    return ConflictError(message, fields={field_name: message})


async def create_terminal(db: AsyncSession, values: TerminalInput) -> Terminal:
    await _begin_change(db)
    slug = re.sub("[^a-z0-9]+", "-", values.name.lower()).strip("-") or uuid.uuid4().hex
    terminal = Terminal(id=slug, **values.model_dump())
    _check_terminal_names(terminal, await list_terminals(db))
    db.add(TerminalRecord(**terminal.model_dump(by_alias=False)))
    return terminal


async def update_terminal(db: AsyncSession, terminal_id: str, values: TerminalInput) -> Terminal:
    await _begin_change(db)
    terminals = await list_terminals(db)
    others = [other for other in terminals if other.id != terminal_id]
    if len(others) == len(terminals):
        raise NotFoundError("There is no such terminal.")
    terminal = Terminal(id=terminal_id, **values.model_dump())
    _check_terminal_names(terminal, others)
    await db.merge(TerminalRecord(**terminal.model_dump(by_alias=False)))
    return terminal


def _check_terminal_names(terminal: Terminal, others: list[Terminal]) -> None:
    keys = get_terminal_keys(terminal)
    for other in others:
        if shared_keys := keys & get_terminal_keys(other):
            raise ConflictError(f"“{min(shared_keys).upper()}” already means {other.name}.")


async def create_job_code(db: AsyncSession, job_code: JobCode) -> None:
    await _begin_change(db)
    lookup = await load_job_code_lookup(db)
    for field_name, name in (("code", job_code.code), ("title", job_code.title)):
        if other := lookup.find_job_code(name):
            raise _create_conflict(field_name, f"“{name}” is already used by {other.code}.")
    db.add(create_job_code_record(job_code))


async def update_job_code(db: AsyncSession, code: str, values: JobCodeUpdate) -> JobCode:
    await _begin_change(db)
    if await db.get(JobCodeRecord, code) is None:
        raise NotFoundError("There is no such job code.")
    other = (await load_job_code_lookup(db)).find_job_code(values.title)
    if other and other.code != code:
        raise _create_conflict("title", f"“{values.title}” is already used by {other.code}.")
    job_code = JobCode(code=code, **values.model_dump())
    await db.execute(delete(JobRateRecord).where(JobRateRecord.code == code))
    await db.merge(create_job_code_record(job_code), options=[selectinload(JobCodeRecord.rates)])
    return job_code


async def apply_rate_increase(db: AsyncSession, increase: RateIncrease) -> int:
    """Raise every active code and return their count. Repeating it does not raise them twice."""
    await _begin_change(db)
    previous_rates = await db.scalars(
        select(JobRateRecord)
        .join(JobCodeRecord)
        .where(~JobCodeRecord.is_retired, JobRateRecord.effective_from < increase.effective_from)
        .order_by(JobRateRecord.effective_from)
    )
    latest_rates = {rate.code: JobRate.model_validate(rate) for rate in previous_rates}
    if not latest_rates:
        message = "No job code has a rate before that date."
        raise InvalidInputError(message, fields={"effectiveFrom": message})
    for code, rate in latest_rates.items():
        rate.effective_from = increase.effective_from
        rate.base_rate_cents += increase.increase_cents
        if rate.base_rate_cents > MAX_RATE_CENTS:
            raise InvalidInputError(f"That takes {code} over ${MAX_RATE_CENTS // 100:,} an hour.")
        await db.merge(JobRateRecord(code=code, **rate.model_dump(by_alias=False)))
    return len(latest_rates)


async def update_premium(db: AsyncSession, premium: Premium) -> None:
    await _begin_change(db)
    await db.merge(PremiumRecord(**premium.model_dump(by_alias=False)))


async def create_holiday(db: AsyncSession, holiday: Holiday) -> None:
    await _begin_change(db)
    if other := await db.get(HolidayRecord, holiday.date):
        raise _create_conflict("date", f"{other.name} is already on that date.")
    db.add(HolidayRecord(**holiday.model_dump(by_alias=False)))


async def delete_holiday(db: AsyncSession, date: dt.date) -> None:
    await _begin_change(db)
    statement = delete(HolidayRecord).where(HolidayRecord.date == date)
    if await db.scalar(statement.returning(HolidayRecord.date)) is None:
        raise NotFoundError("There is no holiday on that date.")


async def create_pay_period(db: AsyncSession, period: PayPeriod) -> None:
    await _begin_change(db)
    other = await db.scalar(
        select(PayPeriodRecord).where(
            PayPeriodRecord.start <= period.end, PayPeriodRecord.end >= period.start
        )
    )
    if other:
        raise _create_conflict("start", f"This overlaps the period {other.start} to {other.end}.")
    db.add(PayPeriodRecord(**period.model_dump(by_alias=False)))


async def delete_pay_period(db: AsyncSession, start: dt.date) -> None:
    await _begin_change(db)
    statement = delete(PayPeriodRecord).where(PayPeriodRecord.start == start)
    if await db.scalar(statement.returning(PayPeriodRecord.start)) is None:
        raise NotFoundError("No pay period starts on that date.")


async def replace_dispatch_schedule(db: AsyncSession, schedule: DispatchSchedule) -> None:
    await _begin_change(db)
    await db.execute(delete(DispatchTimeRecord))
    db.add_all(DispatchTimeRecord(**time.model_dump(by_alias=False)) for time in schedule.times)
