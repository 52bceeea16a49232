"""Replaces and looks up clerk earnings."""

import asyncio
import datetime as dt
from collections import Counter
from functools import partial

from sqlalchemy import delete, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock, insert_in_batches
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Table
from tideflats.core.tables.report import UploadReport
from tideflats.spins.models import ClerkEarningRecord
from tideflats.spins.schemas import ClerkEarning, ClerkEarnings, ClerkEarningsUpload, ClerkPeriod
from tideflats.spins.table_rows import PREVIEW_ROW_COUNT, WORK_NUMBER_COLUMN, add_unique_value

# More than a year of weekly periods.
RECENT_PERIOD_COUNT = 60
MAX_PERIOD_HOURS = 5_000

CLERK_COLUMNS = (
    WORK_NUMBER_COLUMN,
    Column("period_start", ("period", "week start", "week of", "week", "date"), is_required=True),
    Column("hours", ("hrs", "total hours"), is_required=True),
    Column("earnings", ("gross", "gross pay", "pay", "amount"), is_required=True),
)


async def load_earnings(db: AsyncSession, work_number: str) -> ClerkEarnings:
    records = await db.scalars(
        select(ClerkEarningRecord)
        .filter_by(work_number=work_number)
        .order_by(ClerkEarningRecord.period_start.desc())
        .limit(RECENT_PERIOD_COUNT)
    )
    return ClerkEarnings(
        work_number=work_number,
        periods=[ClerkEarning.model_validate(record) for record in records],
        is_posted=bool(await db.scalar(select(exists(ClerkEarningRecord.work_number)))),
    )


async def list_recent_periods(db: AsyncSession) -> list[ClerkPeriod]:
    rows = await db.execute(
        select(ClerkEarningRecord.period_start, func.count().label("clerk_count"))
        .group_by(ClerkEarningRecord.period_start)
        .order_by(ClerkEarningRecord.period_start.desc())
        .limit(RECENT_PERIOD_COUNT)
    )
    return [ClerkPeriod.model_validate(row) for row in rows]


async def publish_table(db: AsyncSession, table: Table, *, is_dry_run: bool) -> ClerkEarningsUpload:
    """Replace each period that `table` has rows for, and no other."""
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    earnings = await asyncio.to_thread(_parse_table, table, report)
    clerk_counts = Counter(earning.period_start for earning in earnings)
    replaced_row_count = await db.scalar(
        select(func.count()).where(ClerkEarningRecord.period_start.in_(clerk_counts))
    )
    if report.confirm_write():
        await replace_periods(db, earnings)
    return ClerkEarningsUpload(
        report=report,
        periods=[
            ClerkPeriod(period_start=period_start, clerk_count=clerk_count)
            for period_start, clerk_count in sorted(clerk_counts.items())
        ],
        replaced_row_count=replaced_row_count or 0,
        first_rows=earnings[:PREVIEW_ROW_COUNT],
    )


def _parse_table(table: Table, report: UploadReport) -> list[ClerkEarning]:
    parse_minutes = partial(cells.parse_hours_as_minutes, max_hours=MAX_PERIOD_HOURS)
    earnings: dict[tuple[str, dt.date], ClerkEarning] = {}
    for row in table.rows:
        work_number = report.parse_required(row, "work_number", cells.parse_work_number)
        period_start = report.parse_required(row, "period_start", cells.parse_date)
        minutes = report.parse_required(row, "hours", parse_minutes)
        cents = report.parse_required(row, "earnings", cells.parse_money_as_cents)
        if work_number and period_start and minutes is not None and cents is not None:
            earning = ClerkEarning(
                work_number=work_number,
                period_start=period_start,
                minutes=minutes,
                earnings_cents=cents,
            )
            add_unique_value(earnings, (work_number, period_start), earning, report, row)
    return list(earnings.values())


async def replace_periods(db: AsyncSession, earnings: list[ClerkEarning]) -> None:
    await delete_periods(db, {earning.period_start for earning in earnings})
    await insert_in_batches(
        db, insert(ClerkEarningRecord), (earning.model_dump(by_alias=False) for earning in earnings)
    )


async def delete_periods(db: AsyncSession, period_starts: set[dt.date]) -> None:
    await acquire_transaction_lock(db, "clerk-earnings")
    await db.execute(
        delete(ClerkEarningRecord).where(ClerkEarningRecord.period_start.in_(period_starts))
    )
