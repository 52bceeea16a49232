import datetime as dt

from tideflats.core.context import AppContext
from tideflats.core.jobs import Job, PeriodicJob


async def delete_unused_media_files(context: AppContext) -> None:
    await context.media.delete_unused_files()


def create_jobs() -> list[Job]:
    return [PeriodicJob(delete_unused_media_files, dt.timedelta(minutes=10))]
