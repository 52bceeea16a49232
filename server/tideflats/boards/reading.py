"""The read path of the dispatch rush: one query per request, then bytes cached by board id."""

import asyncio
import datetime as dt
import uuid
from collections import OrderedDict

from sqlalchemy import Select, bindparam, select

from tideflats.auth.sessions import ACTIVE_SESSION_QUERY, record_activity
from tideflats.boards.comparison import build_board
from tideflats.boards.models import BoardRecord
from tideflats.boards.service import LATEST_BOARD_QUERY, load_board_record
from tideflats.core.context import AppContext
from tideflats.core.enums import DispatchSession
from tideflats.core.errors import NotFoundError, UnauthorizedError

MAX_CACHED_BOARD_COUNT = 128

BoardIdQuery = Select[dt.datetime, uuid.UUID]


def _authenticate(board_id_query: Select[uuid.UUID]) -> BoardIdQuery:
    query: BoardIdQuery = ACTIVE_SESSION_QUERY.add_columns(board_id_query.scalar_subquery())
    return query


_CURRENT_BOARD_ID = LATEST_BOARD_QUERY.with_only_columns(BoardRecord.id)
_LATEST_QUERY = _authenticate(_CURRENT_BOARD_ID)
_BY_DATE_QUERY = _authenticate(_CURRENT_BOARD_ID.where(BoardRecord.date == bindparam("date")))
_BY_ID_QUERY = _authenticate(
    select(BoardRecord.id).where(
        BoardRecord.id == bindparam("board_id"), BoardRecord.withdrawn_at.is_(None)
    )
)


class BoardReader:
    """Each `find_` method raises UnauthorizedError unless `session_id` is an active session."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        # A published board is immutable, so an entry is never stale.
        self._serialized_boards: OrderedDict[uuid.UUID, bytes] = OrderedDict()
        self._load_lock = asyncio.Lock()

    async def find_latest(
        self, session_id: uuid.UUID, session: DispatchSession
    ) -> uuid.UUID | None:
        return await self._find_board_id(_LATEST_QUERY, session_id, session=session)

    async def find_by_date(
        self, session_id: uuid.UUID, session: DispatchSession, date: dt.date
    ) -> uuid.UUID | None:
        return await self._find_board_id(_BY_DATE_QUERY, session_id, session=session, date=date)

    async def find_by_id(self, session_id: uuid.UUID, board_id: uuid.UUID) -> uuid.UUID | None:
        return await self._find_board_id(_BY_ID_QUERY, session_id, board_id=board_id)

    async def get_serialized_board(self, board_id: uuid.UUID) -> bytes:
        if board_id not in self._serialized_boards:
            # Every client asks for a new board at once; only the first request loads it.
            async with self._load_lock:
                if board_id not in self._serialized_boards:
                    self._serialized_boards[board_id] = await self._serialize_board(board_id)
                    if len(self._serialized_boards) > MAX_CACHED_BOARD_COUNT:
                        self._serialized_boards.popitem(last=False)
        self._serialized_boards.move_to_end(board_id)
        return self._serialized_boards[board_id]

    async def _find_board_id(
        self, query: BoardIdQuery, session_id: uuid.UUID, **parameters: object
    ) -> uuid.UUID | None:
        async with self._context.database.autocommit_engine.connect() as connection:
            result = await connection.execute(query, {"session_id": session_id, **parameters})
        row = result.first()
        if row is None:
            raise UnauthorizedError
        last_seen_at, board_id = row
        await record_activity(self._context, session_id, last_seen_at)
        return board_id

    async def _serialize_board(self, board_id: uuid.UUID) -> bytes:
        async with self._context.database.create_session() as db:
            record = await load_board_record(db, board_id)
            if record is None:
                raise NotFoundError("There is no such board.")
            early_record = await load_board_record(db, record.early_board_id)
        return build_board(record, early_record).model_dump_json().encode()
