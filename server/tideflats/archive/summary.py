"""Totals of one dispatch."""

import datetime as dt
from collections import Counter

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tideflats.archive.models import PickTimesRecord
from tideflats.archive.schemas import (
    BoardTotals,
    DispatchSummary,
    PickTimes,
    ShipTotal,
    TerminalTotal,
)
from tideflats.boards.models import BoardRecord, JobRecord
from tideflats.core.enums import DispatchSession
from tideflats.vessels.names import normalize_vessel_name


async def load_summary(
    db: AsyncSession, date: dt.date, session: DispatchSession
) -> DispatchSummary:
    board = await db.scalar(
        select(BoardRecord)
        .filter_by(date=date, session=session)
        .where(BoardRecord.is_current)
        .order_by(BoardRecord.kind.desc())
        .limit(1)
        .options(selectinload(BoardRecord.jobs))
    )
    pick_times = await db.get(PickTimesRecord, (date, session))
    return DispatchSummary(
        date=date,
        session=session,
        board=await _build_totals(db, board) if board else None,
        pick_times=PickTimes.model_validate(pick_times) if pick_times else PickTimes(),
    )


async def _build_totals(db: AsyncSession, board: BoardRecord) -> BoardTotals:
    early_board = await db.get(BoardRecord, board.early_board_id) if board.early_board_id else None
    terminal_headcounts: Counter[str] = Counter()
    for job in board.jobs:
        terminal_headcounts[job.terminal_id] += job.headcount
    return BoardTotals(
        id=board.id,
        kind=board.kind,
        published_at=board.published_at,
        headcount=board.headcount,
        early_headcount=early_board.headcount if early_board else None,
        terminals=[
            TerminalTotal(terminal_id=terminal_id, headcount=headcount)
            for terminal_id, headcount in terminal_headcounts.most_common()
        ],
        ships=_sum_by_ship(board.jobs),
    )


def _sum_by_ship(jobs: list[JobRecord]) -> list[ShipTotal]:
    ships: dict[str, ShipTotal] = {}
    for job in jobs:
        if job.vessel_name:
            ship = ships.setdefault(
                normalize_vessel_name(job.vessel_name),
                ShipTotal(name=job.vessel_name, terminal_ids=[], headcount=0),
            )
            ship.headcount += job.headcount
            if job.terminal_id not in ship.terminal_ids:
                ship.terminal_ids.append(job.terminal_id)
    return sorted(ships.values(), key=lambda ship: -ship.headcount)
