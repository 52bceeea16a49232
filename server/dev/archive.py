"""Pick times for each sample dispatch that has taken place."""

import datetime as dt
import random

from dev.boards import DISPATCH_TIMES, HISTORY_DAYS
from tideflats.archive.pick_times import save_all
from tideflats.archive.schemas import DispatchPickTimes
from tideflats.core.context import AppContext
from tideflats.core.enums import DispatchSession
from tideflats.core.port_time import (
    PORT_TIME_ZONE,
    combine_port_time,
    get_current_time,
    get_port_date,
)


def generate_pick_times(date: dt.date, session: DispatchSession) -> DispatchPickTimes | None:
    generator = random.Random(f"{date} {session} picks")
    a_time = combine_port_time(date, dt.time.fromisoformat(DISPATCH_TIMES[session]))
    b_time = a_time + dt.timedelta(minutes=generator.randint(12, 24))
    c_time = b_time + dt.timedelta(minutes=generator.randint(8, 18))
    if c_time > get_current_time():
        return None
    a_list, b_list, c_list = (
        f"{time.astimezone(PORT_TIME_ZONE):%H:%M}" for time in (a_time, b_time, c_time)
    )
    reaches_casuals = generator.random() < 0.7
    return DispatchPickTimes(
        date=date,
        session=session,
        a_list=a_list,
        b_list=b_list,
        c_list=c_list if reaches_casuals else None,
    )


async def seed_sample_data(context: AppContext) -> None:
    dispatches = [
        pick_times
        for day_offset in range(HISTORY_DAYS + 1)
        for session in DispatchSession
        if (pick_times := generate_pick_times(get_port_date() - dt.timedelta(day_offset), session))
    ]
    async with context.database.begin() as db:
        await save_all(db, dispatches)
