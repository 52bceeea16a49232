import asyncio
import datetime as dt

import pytest
from sqlalchemy import text

from tests.support import wait_until
from tideflats import worker as worker_module
from tideflats.core.jobs import ContinuousJob, PeriodicJob
from tideflats.worker import run_worker


@pytest.fixture
async def start_worker(context, monkeypatch):
    monkeypatch.setattr(worker_module, "LOCK_CHECK_SECONDS", 0.02)
    monkeypatch.setattr(worker_module, "RESTART_DELAY_SECONDS", 0.02)
    tasks = []

    def start(job):
        tasks.append(asyncio.create_task(run_worker(context, [job])))
        return tasks[-1]

    yield start
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


def create_recording_job(name, log):
    async def run(_context):
        log.append(f"{name} started")
        try:
            await asyncio.Event().wait()
        finally:
            log.append(f"{name} stopped")

    return ContinuousJob(run)


@pytest.mark.parametrize(
    "create_job", [ContinuousJob, lambda run: PeriodicJob(run, dt.timedelta(milliseconds=20))]
)
async def test_failed_job_runs_again(start_worker, create_job):
    runs = []

    async def fail(_context):
        runs.append(True)
        raise RuntimeError

    start_worker(create_job(fail))

    assert await wait_until(lambda: len(runs) >= 2)


async def test_second_worker_starts_only_after_the_first_stops(start_worker, context):
    log = []
    first = start_worker(create_recording_job("first", log))
    await wait_until(lambda: log)
    start_worker(create_recording_job("second", log))

    async def is_second_worker_waiting():
        async with context.database.autocommit_engine.connect() as connection:
            return await connection.scalar(
                text(
                    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
                    "AND state = 'idle' AND query LIKE 'SELECT pg_try_advisory_lock%' "
                    "AND pid NOT IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory')"
                )
            )

    await wait_until(is_second_worker_waiting)
    first.cancel()
    await wait_until(lambda: len(log) == 3)

    assert log == ["first started", "first stopped", "second started"]


async def test_jobs_stop_when_the_lock_is_lost_and_resume_with_it(start_worker, db):
    log = []
    start_worker(create_recording_job("job", log))
    await wait_until(lambda: log)

    await db.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_locks WHERE locktype = 'advisory' "
            "AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
        )
    )
    await wait_until(lambda: len(log) == 3)

    assert log == ["job started", "job stopped", "job started"]
