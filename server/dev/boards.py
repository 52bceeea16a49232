"""Two weeks of boards, the dispatch schedule, and a route that publishes a changed board."""

import datetime as dt
import random

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_boards import generate_early_jobs, revise_jobs
from tideflats.boards.importing import create_job_importer
from tideflats.boards.models import BoardRecord
from tideflats.boards.schemas import Board, BoardIdentity, JobInput
from tideflats.boards.service import find_latest_version, publish_board
from tideflats.core.context import AppContext, DatabaseSession
from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.port_time import combine_port_time, get_current_time, get_port_date
from tideflats.core.schemas import ApiModel
from tideflats.core.tables.report import UploadReport
from tideflats.reference_data.editing import replace_dispatch_schedule
from tideflats.reference_data.schemas import DispatchSchedule, DispatchTime
from tideflats.reference_data.service import has_dispatch_schedule

HISTORY_DAYS = 14
# Unconfirmed, so they are sample data and not built in.
DISPATCH_TIMES = {DispatchSession.DAY: "06:45", DispatchSession.NIGHT: "16:30"}
# Days before the board's date, and port time. Early comes before final.
PUBLICATION_TIMES = {
    (DispatchSession.DAY, BoardKind.EARLY): (1, dt.time(14, 5)),
    (DispatchSession.DAY, BoardKind.FINAL): (0, dt.time(6, 12)),
    (DispatchSession.NIGHT, BoardKind.EARLY): (0, dt.time(10, 40)),
    (DispatchSession.NIGHT, BoardKind.FINAL): (0, dt.time(15, 52)),
}


async def publish_sample_board(
    db: AsyncSession,
    identity: BoardIdentity,
    inputs: list[JobInput],
    published_at: dt.datetime | None = None,
) -> Board | None:
    """A board with `published_at` is history and sends no push."""
    report = UploadReport(is_dry_run=False)
    jobs = (await create_job_importer(db, report)).import_inputs(inputs)
    publication = await publish_board(
        db, identity, jobs, report, send_push=published_at is None, published_at=published_at
    )
    return publication.board


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        await _seed_dispatch_schedule(db)
        rows = await db.execute(select(BoardRecord.date, BoardRecord.session, BoardRecord.kind))
        existing_boards = {tuple(row) for row in rows}
        for day_offset in range(-HISTORY_DAYS, 2):
            date = get_port_date() + dt.timedelta(days=day_offset)
            for (session, kind), (days_before, time) in PUBLICATION_TIMES.items():
                published_at = combine_port_time(date - dt.timedelta(days=days_before), time)
                if published_at > get_current_time() or (date, session, kind) in existing_boards:
                    continue
                inputs = generate_early_jobs(date, session)
                if kind is BoardKind.FINAL:
                    inputs = revise_jobs(inputs, random.Random(f"{date} {session} final"))
                identity = BoardIdentity(date=date, session=session, kind=kind)
                await publish_sample_board(db, identity, inputs, published_at)


async def _seed_dispatch_schedule(db: AsyncSession) -> None:
    if await has_dispatch_schedule(db):
        return
    times = [
        DispatchTime(session=session, weekday=weekday, time=time)
        for session, time in DISPATCH_TIMES.items()
        for weekday in range(7)
    ]
    await replace_dispatch_schedule(db, DispatchSchedule(times=times))


class DevBoardRequest(ApiModel):
    session: DispatchSession
    kind: BoardKind = BoardKind.FINAL


router = APIRouter()


@router.post("/boards")
async def publish_dev_board(db: DatabaseSession, body: DevBoardRequest) -> Board | None:
    """Publish a changed board, dated today or later, that becomes the session's latest."""
    latest = await find_latest_version(db, body.session)
    date = get_port_date()
    if latest and latest.date >= date:
        is_hidden_by_final = body.kind is BoardKind.EARLY and latest.kind is BoardKind.FINAL
        date = latest.date + dt.timedelta(days=1 if is_hidden_by_final else 0)
    inputs = revise_jobs(generate_early_jobs(date, body.session), random.Random())
    identity = BoardIdentity(date=date, session=body.session, kind=body.kind)
    return await publish_sample_board(db, identity, inputs)
