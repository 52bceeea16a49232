"""Sample alerts, announcements and tides, and a route that publishes an alert."""

import datetime as dt
import math
import random
from decimal import Decimal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.context import AppContext, DatabaseSession
from tideflats.core.port_time import combine_port_time, get_current_time, get_port_date
from tideflats.notices import service, tides
from tideflats.notices.models import LowTideRecord, NoticeKind, NoticeRecord
from tideflats.notices.schemas import Notice, NoticeInput

SAMPLE_TIDE_DAY_COUNT = 60
LUNAR_DAY = dt.timedelta(hours=24, minutes=50)
SPRING_TIDE_PERIOD_DAYS = 14.8


def _get_port_time(day_offset: int, hour: int) -> dt.datetime:
    return combine_port_time(get_port_date() + dt.timedelta(days=day_offset), dt.time(hour))


def _list_sample_notices() -> list[tuple[dt.timedelta, NoticeInput]]:
    """Return each notice with its age."""
    return [
        (
            dt.timedelta(minutes=25),
            NoticeInput(
                kind=NoticeKind.HOOT,
                title="Hoot at Washington United",
                body="Two gangs start at 3 AM to finish the ship. Jobs are on the Night board.",
                terminal_id="washington-united",
                valid_from=_get_port_time(1, 3),
                valid_to=_get_port_time(1, 8),
            ),
        ),
        (
            dt.timedelta(hours=3),
            NoticeInput(
                kind=NoticeKind.GATE,
                title="Use the north gate at Husky",
                body="The main gate’s card reader is down. Allow ten more minutes to get in.",
                terminal_id="husky",
            ),
        ),
        (
            dt.timedelta(days=1, hours=2),
            NoticeInput(
                kind=NoticeKind.CLOSURE,
                title="Pierce County closed for paving",
                body="No Day gate or yard work. Night work goes ahead as posted.",
                terminal_id="pierce-county",
                valid_from=_get_port_time(2, 7),
                valid_to=_get_port_time(2, 17),
            ),
        ),
        (
            dt.timedelta(days=4),
            NoticeInput(
                kind=NoticeKind.CLOSURE,
                title="Cranes down for high wind",
                body="Ship work at West Sitcum stops until the gusts drop.",
                terminal_id="west-sitcum",
                valid_to=_get_port_time(-3, 18),
            ),
        ),
        (
            dt.timedelta(hours=7),
            NoticeInput(
                kind=NoticeKind.ANNOUNCEMENT,
                title="Sample: membership meeting at the hall",
                body=(
                    "Doors open at 5:30 PM and the meeting starts at 6. Bring your card.\n\n"
                    "On the agenda: the safety committee’s report, nominations for trustee, "
                    "and the summer picnic budget."
                ),
                valid_from=_get_port_time(4, 18),
                valid_to=_get_port_time(4, 21),
            ),
        ),
        (
            dt.timedelta(days=3),
            NoticeInput(
                kind=NoticeKind.ANNOUNCEMENT,
                title="Sample: strad training sign-up is open",
                body="Twelve seats, filled by seniority. The sheet is at the dispatch window.",
            ),
        ),
        (
            dt.timedelta(days=12),
            NoticeInput(
                kind=NoticeKind.ANNOUNCEMENT,
                title="Sample: blood drive",
                body="The bus will be in the hall’s parking lot. Walk-ins are welcome.",
                valid_from=_get_port_time(-6, 9),
                valid_to=_get_port_time(-6, 15),
            ),
        ),
    ]


async def _seed_notices(db: AsyncSession) -> None:
    """Rewrites the sample notices' times, so that they stay relative to today."""
    existing_ids = dict((await db.execute(select(NoticeRecord.title, NoticeRecord.id))).all())
    for age, values in _list_sample_notices():
        await db.merge(
            NoticeRecord(
                id=existing_ids.get(values.title),
                published_at=get_current_time() - age,
                **values.model_dump(by_alias=False),
            )
        )


async def _seed_tides(db: AsyncSession) -> None:
    """Made-up lows on a spring and neap cycle, of which the first is under the threshold."""
    now = get_current_time()
    if await db.scalar(select(LowTideRecord).where(LowTideRecord.occurs_at > now).limit(1)):
        return
    first_low_at = (now + dt.timedelta(hours=6)).replace(minute=42, second=0, microsecond=0)
    lows = {
        first_low_at + day_index * LUNAR_DAY: Decimal(
            f"{-2.8 * math.cos(2 * math.pi * day_index / SPRING_TIDE_PERIOD_DAYS):.3f}"
        )
        for day_index in range(SAMPLE_TIDE_DAY_COUNT)
    }
    await tides.replace_lows(db, lows)
    await tides.announce_low_tides(db)


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        await _seed_notices(db)
        await _seed_tides(db)


router = APIRouter()


@router.post("/notices")
async def publish_dev_alert(db: DatabaseSession) -> Notice:
    values = NoticeInput(
        kind=NoticeKind.GATE,
        title=f"Lane {random.randint(1, 12)} closed at TOTE",
        body="Follow the flaggers to the next open lane.",
        terminal_id="tote",
        valid_to=get_current_time() + dt.timedelta(hours=2),
    )
    return Notice.model_validate(await service.publish_notice(db, values, send_push=True))
