"""Looks up the daily positions of work numbers."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.port_time import get_port_date, get_week_start
from tideflats.spins.models import SpinList, SpinRowRecord, SpinSheetRecord
from tideflats.spins.schemas import Spin, SpinDay, SpinStatus, WorkerSpins

# Twice what the app shows, so that a cached answer stays complete for a week offline.
DAY_COUNT = 14
# How far back a sheet is used to tell which list a worker belongs to.
HISTORY_DURATION = dt.timedelta(weeks=4)


async def load_worker_spins(
    db: AsyncSession, work_numbers: Sequence[str], *, default_list: SpinList | None = None
) -> list[WorkerSpins]:
    """Return one result per number, in order, from two queries.

    `default_list` is the list that a number is expected on if no recent sheet has it.
    """
    today = get_port_date()
    dates = [today + dt.timedelta(days=offset) for offset in range(DAY_COUNT)]
    week_range = (get_week_start(today) - HISTORY_DURATION, dates[-1])

    posted_lists: defaultdict[dt.date, list[SpinList]] = defaultdict(list)
    for sheet in await db.scalars(
        select(SpinSheetRecord)
        .where(SpinSheetRecord.week_start.between(*week_range))
        .order_by(SpinSheetRecord.spin_list)
    ):
        posted_lists[sheet.week_start].append(sheet.spin_list)

    rows_by_number: defaultdict[str, list[SpinRowRecord]] = defaultdict(list)
    for row in await db.scalars(
        select(SpinRowRecord)
        .where(SpinRowRecord.work_number.in_(work_numbers))
        .where(SpinRowRecord.week_start.between(*week_range))
        .order_by(SpinRowRecord.week_start.desc(), SpinRowRecord.spin_list)
    ):
        rows_by_number[row.work_number].append(row)

    results = []
    for work_number in work_numbers:
        rows = rows_by_number[work_number]
        expected_list = rows[0].spin_list if rows else default_list
        days = [
            _build_day(date, rows, posted_lists[get_week_start(date)], expected_list)
            for date in dates
        ]
        name = rows[0].name if rows else None
        results.append(WorkerSpins(work_number=work_number, name=name, days=days))
    return results


def _build_day(
    date: dt.date,
    rows: list[SpinRowRecord],
    posted_lists: list[SpinList],
    expected_list: SpinList | None,
) -> SpinDay:
    week_start = get_week_start(date)
    week_rows = [row for row in rows if row.week_start == week_start]
    spins = [
        Spin(spin_list=row.spin_list, position=position)
        for row in week_rows
        if (position := row.positions[(date - week_start).days]) is not None
    ]
    if spins:
        status = SpinStatus.RANKED
    elif week_rows:
        status = SpinStatus.BLANK
    elif not posted_lists or (expected_list and expected_list not in posted_lists):
        status = SpinStatus.NOT_POSTED
    else:
        status = SpinStatus.NOT_ON_SHEET
    return SpinDay(date=date, status=status, spins=spins, posted_lists=posted_lists)
