import datetime as dt

from tideflats.core.context import AppContext
from tideflats.core.jobs import Job, PeriodicJob
from tideflats.notices.tides import announce_low_tides


async def publish_low_tide_notices(context: AppContext) -> None:
    async with context.database.begin() as db:
        await announce_low_tides(db)


def create_jobs() -> list[Job]:
    return [PeriodicJob(publish_low_tide_notices, dt.timedelta(minutes=1))]
