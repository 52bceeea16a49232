import asyncio
import datetime as dt

from tideflats.core.context import AppContext
from tideflats.core.jobs import ContinuousJob, Job, PeriodicJob
from tideflats.push.delivery import BATCH_SIZE, deliver_batch, expire_deliveries
from tideflats.push.messages import PushPlatform

POLL_INTERVAL_SECONDS = 1


async def _deliver_continuously(context: AppContext, platform: PushPlatform) -> None:
    while True:
        batch = asyncio.create_task(deliver_batch(context, platform))
        try:
            claimed_count = await asyncio.shield(batch)
        except asyncio.CancelledError:
            # A stopping worker records its batch, or the next worker would send it again.
            await asyncio.gather(batch, return_exceptions=True)
            raise
        if claimed_count < BATCH_SIZE:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


# One job per platform, so that an outage of one gateway does not delay the other's pushes.
async def deliver_ios_pushes(context: AppContext) -> None:
    await _deliver_continuously(context, PushPlatform.IOS)


async def deliver_android_pushes(context: AppContext) -> None:
    await _deliver_continuously(context, PushPlatform.ANDROID)


def create_jobs() -> list[Job]:
    return [
        ContinuousJob(deliver_ios_pushes),
        ContinuousJob(deliver_android_pushes),
        PeriodicJob(expire_deliveries, dt.timedelta(minutes=1)),
    ]
