import datetime as dt
import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.enums import BoardKind, DispatchSession


async def enqueue_board_push(
    db: AsyncSession,
    *,
    board_id: uuid.UUID,
    date: dt.date,
    session: DispatchSession,
    kind: BoardKind,
    headcount: int,
) -> None:
    """Called once per board id, in the publishing transaction."""


async def cancel_board_push(db: AsyncSession, *, board_id: uuid.UUID) -> None:
    """Called in the transaction that withdraws the board."""
