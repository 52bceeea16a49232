"""Stores predicted low tides and turns the lowest into notices."""

import datetime as dt
from bisect import bisect_left
from decimal import ROUND_HALF_UP, Decimal

from pydantic import Field
from sqlalchemy import ARRAY, DateTime, any_, delete, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.port_time import PORT_TIME_ZONE, get_current_time
from tideflats.core.settings import EnvironmentSettings
from tideflats.notices import service
from tideflats.notices.models import LowTideRecord, NoticeKind, NoticeRecord
from tideflats.notices.schemas import LowTide, NoticeInput, TideTable
from tideflats.notices.tide_importing import HeightsByTime

TIDES_TAG = "Tides"
# Consecutive lows are over 10 hours apart, so a stored low this close to an uploaded one is the
# same tide, even if it was uploaded in the wrong time zone.
SAME_TIDE_MARGIN = dt.timedelta(hours=8)
# A notice is in effect this long before and after its low.
NOTICE_MARGIN = dt.timedelta(hours=1)
# Winter's lowest tides come at night. Exactly 24 hours ahead, their pushes would wake people.
ANNOUNCEMENT_TIME = dt.time(12)


class TideSettings(EnvironmentSettings):
    low_tide_threshold_feet: Decimal = Field(default=Decimal(-2), ge=-10, le=20)


def summarize_lows(lows: HeightsByTime) -> TideTable:
    threshold_feet = TideSettings().low_tide_threshold_feet
    return TideTable(
        threshold_feet=float(threshold_feet),
        low_count=len(lows),
        first_low_at=min(lows, default=None),
        last_low_at=max(lows, default=None),
        notice_lows=[
            LowTide(occurs_at=occurs_at, height_feet=float(height_feet))
            for occurs_at, height_feet in sorted(lows.items())
            if height_feet <= threshold_feet
        ],
    )


async def load_lows(db: AsyncSession, start: dt.datetime, end: dt.datetime) -> HeightsByTime:
    rows = await db.execute(
        select(LowTideRecord.occurs_at, LowTideRecord.height_feet).where(
            LowTideRecord.occurs_at.between(start, end)
        )
    )
    return dict(rows.all())


def _has_same_tide(sorted_times: list[dt.datetime], occurs_at: dt.datetime) -> bool:
    index = bisect_left(sorted_times, occurs_at - SAME_TIDE_MARGIN)
    return index < len(sorted_times) and sorted_times[index] <= occurs_at + SAME_TIDE_MARGIN


async def replace_lows(db: AsyncSession, lows: HeightsByTime) -> None:
    """Store `lows` in place of earlier predictions of them. An unchanged low keeps its notice."""
    await service.lock_notices(db)
    times = sorted(lows)
    stored = await load_lows(db, times[0] - SAME_TIDE_MARGIN, times[-1] + SAME_TIDE_MARGIN)
    changed_times = [occurs_at for occurs_at, _ in stored.items() - lows.items()]
    await _delete_lows(db, [time for time in changed_times if _has_same_tide(times, time)])
    if added := lows.items() - stored.items():
        await db.execute(
            insert(LowTideRecord),
            [{"occurs_at": occurs_at, "height_feet": height} for occurs_at, height in added],
        )


async def _delete_lows(db: AsyncSession, times: list[dt.datetime]) -> None:
    # One array parameter: IN would pass PostgreSQL's limit of 65,535 parameters.
    any_time = any_(literal(times, ARRAY(DateTime(timezone=True))))
    is_outdated = NoticeRecord.low_tide_at == any_time
    for notice_id in (await db.scalars(select(NoticeRecord.id).where(is_outdated))).all():
        await service.delete_notice(db, notice_id)
    await db.execute(delete(LowTideRecord).where(LowTideRecord.occurs_at == any_time))


def _get_announcement_horizon(now: dt.datetime) -> dt.datetime:
    """Return the end of today in port time, or from ANNOUNCEMENT_TIME on, the end of tomorrow."""
    port_now = now.astimezone(PORT_TIME_ZONE)
    day_count = 2 if port_now.time() >= ANNOUNCEMENT_TIME else 1
    date = port_now.date() + dt.timedelta(days=day_count)
    return dt.datetime.combine(date, dt.time(), PORT_TIME_ZONE)


async def announce_low_tides(db: AsyncSession) -> None:
    await service.lock_notices(db)
    now = get_current_time()
    lows = await db.scalars(
        select(LowTideRecord)
        .where(
            ~LowTideRecord.is_announced,
            LowTideRecord.height_feet <= TideSettings().low_tide_threshold_feet,
            LowTideRecord.occurs_at > now,
            LowTideRecord.occurs_at < _get_announcement_horizon(now),
        )
        .order_by(LowTideRecord.occurs_at)
    )
    for low in lows.all():
        notice = await service.publish_notice(db, _create_notice_input(low), send_push=True)
        notice.low_tide_at = low.occurs_at
        low.is_announced = True


def _create_notice_input(low: LowTideRecord) -> NoticeInput:
    port_time = low.occurs_at.astimezone(PORT_TIME_ZONE)
    height = str(low.height_feet.quantize(Decimal("0.1"), ROUND_HALF_UP)).replace("-", "−")
    clock_time = f"{port_time:%I:%M %p}".removeprefix("0")
    return NoticeInput(
        kind=NoticeKind.LOW_TIDE,
        title=f"Low tide {height} ft at {clock_time}",
        body=f"Predicted for {port_time:%A, %b} {port_time.day}.",
        valid_from=low.occurs_at - NOTICE_MARGIN,
        valid_to=low.occurs_at + NOTICE_MARGIN,
    )
