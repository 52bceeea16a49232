"""The background worker. Any number may run; an advisory lock makes exactly one active."""

import asyncio
import datetime as dt
import signal
from collections.abc import Coroutine, Sequence
from contextlib import suppress

import psycopg
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tideflats.account_deletion import jobs as account_deletion_jobs
from tideflats.auth import jobs as auth_jobs
from tideflats.core.context import AppContext
from tideflats.core.database import CONNECTION_PARAMETERS
from tideflats.core.jobs import Job, PeriodicJob
from tideflats.core.port_time import get_current_time
from tideflats.media import jobs as media_jobs
from tideflats.notices import jobs as notices_jobs
from tideflats.push import jobs as push_jobs
from tideflats.vessels import jobs as vessels_jobs

ACQUIRE_LOCK_SQL = "SELECT pg_try_advisory_lock(hashtextextended('worker', 0))"
LOCK_CHECK_SECONDS = 1
RESTART_DELAY_SECONDS = 2

logger = structlog.get_logger()


def create_jobs() -> list[Job]:
    modules = (account_deletion_jobs, auth_jobs, media_jobs, notices_jobs, push_jobs, vessels_jobs)
    return [job for module in modules for job in module.create_jobs()]


async def run_worker(context: AppContext, jobs: Sequence[Job]) -> None:
    """Run `jobs` whenever this process holds the lock, until cancelled."""
    try:
        while True:
            try:
                await _run_with_lock(context, jobs)
            except* psycopg.OperationalError:
                logger.warning("worker_database_unavailable")
                await context.database.close_connections()
            await asyncio.sleep(RESTART_DELAY_SECONDS)
    finally:
        await context.database.close_connections()


async def run_until_signal(coroutine: Coroutine[object, object, None]) -> None:
    """Run `coroutine`, and cancel it on SIGINT or SIGTERM."""
    task = asyncio.create_task(coroutine)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
    with suppress(asyncio.CancelledError):
        await task


async def _run_with_lock(context: AppContext, jobs: Sequence[Job]) -> None:
    """The lock belongs to one connection, so the jobs stop as soon as that connection fails."""
    async with await psycopg.AsyncConnection.connect(
        context.settings.database_url, autocommit=True, **CONNECTION_PARAMETERS
    ) as connection:
        while await (await connection.execute(ACQUIRE_LOCK_SQL)).fetchone() != (True,):  # noqa: ASYNC110
            await asyncio.sleep(LOCK_CHECK_SECONDS)
        logger.info("worker_active")

        scheduler = AsyncIOScheduler(timezone=dt.UTC)
        scheduler.start()
        try:
            async with asyncio.TaskGroup() as tasks:
                for job in jobs:
                    if isinstance(job, PeriodicJob):
                        _schedule_job(scheduler, context, job)
                    else:
                        tasks.create_task(_run_continuously(context, job))
                while True:
                    await asyncio.sleep(LOCK_CHECK_SECONDS)
                    await connection.execute("SELECT 1")
        finally:
            scheduler.shutdown()


def _schedule_job(scheduler: AsyncIOScheduler, context: AppContext, job: PeriodicJob) -> None:
    scheduler.add_job(
        _run_job,
        "interval",
        args=(context, job),
        name=_get_job_name(job),
        seconds=job.interval.total_seconds(),
        next_run_time=get_current_time(),
        misfire_grace_time=None,
        coalesce=True,
    )


async def _run_continuously(context: AppContext, job: Job) -> None:
    while True:
        await _run_job(context, job)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def _run_job(context: AppContext, job: Job) -> None:
    try:
        await job.run(context)
    except Exception:
        logger.exception("job_failed", job=_get_job_name(job))


def _get_job_name(job: Job) -> str:
    return getattr(job.run, "__name__", type(job.run).__name__)
