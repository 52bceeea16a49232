"""Reads and lookups. Changes by editors are in editing.py."""

import uuid
from collections.abc import Iterable

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tideflats.auth.sessions import AuthenticatedIdQuery
from tideflats.core.context import AppContext
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.http_cache import VersionCache
from tideflats.core.tables.cells import quote_cell
from tideflats.core.text import normalize_name
from tideflats.reference_data.built_in import build_built_in_tables
from tideflats.reference_data.models import (
    DispatchTimeRecord,
    HolidayRecord,
    JobCodeRecord,
    JobRateRecord,
    PayPeriodRecord,
    PremiumRecord,
    ReferenceDataVersion,
    TerminalRecord,
)
from tideflats.reference_data.schemas import JobCode, ReferenceData, Terminal

VERSION_ID = AuthenticatedIdQuery(select(ReferenceDataVersion.id))


def get_terminal_keys(terminal: Terminal) -> set[str]:
    """Return every normalised spelling that identifies `terminal`."""
    names = (terminal.id, terminal.name, terminal.short_name, *terminal.aliases)
    return {normalize_name(name) for name in names}


class TerminalLookup:
    """Finds a terminal by id, name, short name or alias, ignoring case and punctuation."""

    def __init__(self, terminals: Iterable[Terminal]) -> None:
        self._terminals = {
            key: terminal for terminal in terminals for key in get_terminal_keys(terminal)
        }

    def find_terminal(self, name: str) -> Terminal | None:
        key = normalize_name(name)
        return self._terminals.get(key) or self._terminals.get(key.removesuffix("terminal"))

    def parse_terminal_id(self, name: str) -> str:
        """A cell parser: raises ValueError for an unknown name."""
        if terminal := self.find_terminal(name):
            return terminal.id
        raise ValueError(
            f"{quote_cell(name)} isn’t a known terminal. Fix it, or add it to a terminal’s aliases."
        )


class JobCodeLookup:
    """Finds a job code by code or title, ignoring case and punctuation."""

    def __init__(self, job_codes: Iterable[JobCodeRecord]) -> None:
        self._job_codes = {
            normalize_name(name): job_code
            for job_code in job_codes
            for name in (job_code.code, job_code.title)
        }

    def find_job_code(self, name: str) -> JobCodeRecord | None:
        return self._job_codes.get(normalize_name(name))


async def list_terminals(db: AsyncSession) -> list[Terminal]:
    records = await db.scalars(select(TerminalRecord).order_by(TerminalRecord.position))
    return [Terminal.model_validate(record) for record in records]


async def load_terminal_lookup(db: AsyncSession) -> TerminalLookup:
    return TerminalLookup(await list_terminals(db))


async def load_job_code_lookup(db: AsyncSession) -> JobCodeLookup:
    return JobCodeLookup(await db.scalars(select(JobCodeRecord)))


async def has_dispatch_schedule(db: AsyncSession) -> bool:
    return await db.scalar(select(DispatchTimeRecord).limit(1)) is not None


async def get_reference_data(db: AsyncSession) -> ReferenceData:
    statements = {
        "terminals": select(TerminalRecord).order_by(TerminalRecord.position),
        "job_codes": select(JobCodeRecord)
        .options(selectinload(JobCodeRecord.rates))
        .order_by(JobCodeRecord.code),
        "premiums": select(PremiumRecord).order_by(
            PremiumRecord.shift_type, PremiumRecord.day_type
        ),
        "holidays": select(HolidayRecord).order_by(HolidayRecord.date),
        "pay_periods": select(PayPeriodRecord).order_by(PayPeriodRecord.start),
        "dispatch_schedule": select(DispatchTimeRecord).order_by(
            DispatchTimeRecord.weekday, DispatchTimeRecord.session
        ),
    }
    return ReferenceData.model_validate(
        {name: (await db.scalars(statement)).all() for name, statement in statements.items()}
    )


def create_reference_data_cache(context: AppContext) -> VersionCache:
    async def serialize_tables(_version_id: uuid.UUID) -> bytes:
        """If a change commits meanwhile, its own version replaces this body on the next read."""
        async with context.database.create_session() as db:
            return (await get_reference_data(db)).model_dump_json().encode()

    return VersionCache(serialize_tables, max_count=1)


async def start_new_version(db: AsyncSession) -> None:
    """Call before any change. It also serialises changes, so that uniqueness checks hold."""
    await acquire_transaction_lock(db, "reference-data")
    await db.execute(delete(ReferenceDataVersion))
    db.add(ReferenceDataVersion())


def create_job_code_record(job_code: JobCode) -> JobCodeRecord:
    rates = [JobRateRecord(**rate.model_dump(by_alias=False)) for rate in job_code.rates]
    return JobCodeRecord(**job_code.model_dump(by_alias=False, exclude={"rates"}), rates=rates)


async def install_built_in_tables(db: AsyncSession) -> None:
    """Fill a new database. Once it has terminals, the tables belong to the editors."""
    # Runs after every migration, which may have changed the tables or their serialised form.
    await start_new_version(db)
    if await db.scalar(select(TerminalRecord.id).limit(1)):
        return
    tables = build_built_in_tables()
    db.add_all(TerminalRecord(**row.model_dump(by_alias=False)) for row in tables.terminals)
    db.add_all(create_job_code_record(job_code) for job_code in tables.job_codes)
    db.add_all(PremiumRecord(**row.model_dump(by_alias=False)) for row in tables.premiums)
    db.add_all(HolidayRecord(**row.model_dump(by_alias=False)) for row in tables.holidays)
