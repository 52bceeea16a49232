"""Spin sheets, a lift list, clerk earnings and a watch list, all of fictional workers."""

import datetime as dt
import random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import WORKER, get_or_create_dev_user
from tideflats.core.context import AppContext
from tideflats.core.enums import WorkerClass
from tideflats.core.port_time import get_port_date, get_week_start
from tideflats.spins import clerk_earnings, lift_list, sheets, watch_list
from tideflats.spins.models import SpinSheetRecord
from tideflats.spins.schemas import ClerkEarning, LiftEntry, SpinRow, WatchItemInput
from tideflats.spins.sheet_parsing import get_spin_list

# Each class starts with the number that a test login has, or that a casual can try.
WORK_NUMBERS = {
    WorkerClass.A: [str(number) for number in (9000003, *range(9001001, 9001930))],
    WorkerClass.B: [str(number) for number in (9000001, *range(9002001, 9002300))],
    WorkerClass.CASUAL: [str(number) for number in (9000002, *range(9003001, 9003270))],
}
CLERK_NUMBERS = ("9000001", "9000003", "9001001")
CLERK_RATE_CENTS = 6125
NAME_PREFIXES = ("Sample", "Example", "Démo", "Mock", "Test", "Proto", "Dummy", "Model")
NAME_SUFFIXES = ("", "son", "ton", "berg", "ez", "ski", "field", "wood", "ić", "man")
LIFT_STATUSES = ("Active", "Active", "Active", "In training", "On leave")
WATCH_LABELS = {"9000003": "Sam", "9002014": "Carpool Jo", "9001207": "Dad", "9000002": "Casey"}


async def seed_sample_data(context: AppContext) -> None:
    week_start = get_week_start(get_port_date())
    async with context.database.begin() as db:
        await _seed_sheets(db, week_start)
        # Next week's sheets come out on Tuesday, so some days also show "Not posted yet".
        if get_port_date() >= week_start + dt.timedelta(days=3):
            await _seed_sheets(db, week_start + dt.timedelta(weeks=1))
        if (await lift_list.load_status(db)).entry_count == 0:
            await lift_list.replace_entries(db, _generate_lift_entries())
            await _seed_watch_list(db)
        await clerk_earnings.replace_periods(db, _generate_earnings(week_start))


async def _seed_sheets(db: AsyncSession, week_start: dt.date) -> None:
    for worker_class, numbers in WORK_NUMBERS.items():
        spin_list = get_spin_list(worker_class)
        if await db.get(SpinSheetRecord, (week_start, spin_list)):
            continue
        generator = random.Random(f"{week_start} {spin_list}")
        days = [generator.sample(range(1, len(numbers) + 20), len(numbers)) for _ in range(7)]
        rows = [
            SpinRow(work_number=number, name=None, positions=list(positions))
            for number, *positions in zip(numbers, *days, strict=True)
        ]
        await sheets.replace_sheet(db, week_start, spin_list, rows)


def _generate_lift_entries() -> list[LiftEntry]:
    generator = random.Random("lift list")
    return [
        LiftEntry(
            work_number=number,
            last_name=generator.choice(NAME_PREFIXES) + generator.choice(NAME_SUFFIXES),
            worker_class=worker_class,
            status=generator.choice(LIFT_STATUSES),
        )
        for worker_class, numbers in WORK_NUMBERS.items()
        for number in numbers[:50]
    ]


def _generate_earnings(week_start: dt.date) -> list[ClerkEarning]:
    earnings = []
    for number in CLERK_NUMBERS:
        for week_offset in range(1, 9):
            period_start = week_start - dt.timedelta(weeks=week_offset)
            hours = random.Random(f"{number} {period_start}").randint(24, 52)
            earnings.append(
                ClerkEarning(
                    work_number=number,
                    period_start=period_start,
                    minutes=hours * 60,
                    earnings_cents=hours * CLERK_RATE_CENTS,
                )
            )
    return earnings


async def _seed_watch_list(db: AsyncSession) -> None:
    user = await get_or_create_dev_user(db, WORKER.email)
    for number, label in WATCH_LABELS.items():
        await watch_list.add_item(db, user.id, WatchItemInput(work_number=number, label=label))
