"""Publishes, lists and removes spin sheets."""

import asyncio
import datetime as dt

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock, insert_in_batches
from tideflats.core.errors import NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time, get_port_date
from tideflats.core.tables.reader import Table
from tideflats.core.tables.report import UploadReport
from tideflats.spins.models import SpinList, SpinRowRecord, SpinSheetRecord
from tideflats.spins.schemas import SpinCoverage, SpinRow, SpinSheet, SpinSheetPreview, SpinUpload
from tideflats.spins.sheet_parsing import ParsedSheets, parse_spin_table
from tideflats.spins.table_rows import PREVIEW_ROW_COUNT

SPINS_TAG = "Spins"
WATCH_LIST_TAG = "WatchList"
RECENT_SHEET_COUNT = 60
WEEK_END_OFFSET = dt.timedelta(days=6)
MAX_USUAL_LEAD_TIME = dt.timedelta(weeks=4)


async def publish_sheets(
    db: AsyncSession, table: Table, week_start: dt.date | None, *, is_dry_run: bool
) -> SpinUpload:
    """Replace each week and list that `table` has rows for, and no other."""
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    sheets = await asyncio.to_thread(parse_spin_table, table, report, week_start)
    _check_weeks(sheets, report)
    await _check_leading_zeros(db, sheets, report)
    should_write = report.confirm_write()

    await acquire_transaction_lock(db, "spin-sheets")
    previews = []
    for (sheet_week_start, spin_list), rows_by_number in sheets.items():
        rows = list(rows_by_number.values())
        existing = await db.get(SpinSheetRecord, (sheet_week_start, spin_list))
        previews.append(
            SpinSheetPreview(
                week_start=sheet_week_start,
                spin_list=spin_list,
                worker_count=len(rows),
                replaced_worker_count=existing.worker_count if existing else 0,
                first_rows=rows[:PREVIEW_ROW_COUNT],
            )
        )
        if should_write:
            await replace_sheet(db, sheet_week_start, spin_list, rows)
    if should_write:
        await _emit_spins_changed(db)
    return SpinUpload(report=report, sheets=previews)


def _check_weeks(sheets: ParsedSheets, report: UploadReport) -> None:
    today = get_port_date()
    for week_start in sorted({week_start for week_start, _ in sheets}):
        if week_start + WEEK_END_OFFSET < today:
            report.add_warning(None, f"The week of {week_start:%m/%d/%Y} is already over.")
        elif week_start > today + MAX_USUAL_LEAD_TIME:
            report.add_warning(None, f"The week of {week_start:%m/%d/%Y} is over 4 weeks away.")


async def _check_leading_zeros(
    db: AsyncSession, sheets: ParsedSheets, report: UploadReport
) -> None:
    """Spreadsheets turn 0412 into 412, which would leave that worker off the sheet."""
    uploaded_numbers = {number for rows in sheets.values() for number in rows}
    padded_numbers = await db.scalars(
        select(SpinRowRecord.work_number)
        # The numbers that start with 0, as a range: LIKE would not use the index.
        .where(SpinRowRecord.work_number < "1")
        .distinct()
    )
    for number in sorted(padded_numbers):
        if number not in uploaded_numbers and number.lstrip("0") in uploaded_numbers:
            report.add_warning(
                None,
                f"{number.lstrip('0')} was {number} on an earlier sheet. "
                "If its zero was dropped, format the column as text.",
            )


async def replace_sheet(
    db: AsyncSession, week_start: dt.date, spin_list: SpinList, rows: list[SpinRow]
) -> None:
    key = {"week_start": week_start, "spin_list": spin_list}
    await db.execute(delete(SpinSheetRecord).filter_by(**key))
    await db.execute(
        insert(SpinSheetRecord).values(
            **key, worker_count=len(rows), uploaded_at=get_current_time()
        )
    )
    await insert_in_batches(
        db, insert(SpinRowRecord), (key | row.model_dump(by_alias=False) for row in rows)
    )


async def delete_sheet(db: AsyncSession, week_start: dt.date, spin_list: SpinList) -> None:
    await acquire_transaction_lock(db, "spin-sheets")
    record = await db.get(SpinSheetRecord, (week_start, spin_list))
    if record is None:
        raise NotFoundError("There is no such spin sheet.")
    await db.delete(record)
    await _emit_spins_changed(db)


async def list_recent_sheets(db: AsyncSession) -> list[SpinSheet]:
    records = await db.scalars(
        select(SpinSheetRecord)
        .order_by(SpinSheetRecord.week_start.desc(), SpinSheetRecord.spin_list)
        .limit(RECENT_SHEET_COUNT)
    )
    return [SpinSheet.model_validate(record) for record in records]


async def list_spin_coverage(db: AsyncSession) -> list[SpinCoverage]:
    """Return, for each list, the last date of its latest sheet."""
    rows = await db.execute(
        select(SpinSheetRecord.spin_list, func.max(SpinSheetRecord.week_start)).group_by(
            SpinSheetRecord.spin_list
        )
    )
    last_dates = {spin_list: week_start + WEEK_END_OFFSET for spin_list, week_start in rows}
    return [SpinCoverage(spin_list=name, last_date=last_dates.get(name)) for name in SpinList]


async def _emit_spins_changed(db: AsyncSession) -> None:
    await emit_resource_changed(db, SPINS_TAG)
    await emit_resource_changed(db, WATCH_LIST_TAG)
