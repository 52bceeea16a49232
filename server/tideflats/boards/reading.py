"""The read path of the dispatch rush: one query per request, then bytes cached by board id."""

import uuid

from sqlalchemy import bindparam, select

from tideflats.auth.sessions import AuthenticatedIdQuery
from tideflats.boards.comparison import build_board
from tideflats.boards.models import BoardRecord
from tideflats.boards.service import LATEST_BOARD_QUERY, load_board_record
from tideflats.core.context import AppContext
from tideflats.core.errors import NotFoundError
from tideflats.core.http_cache import VersionCache

MAX_CACHED_BOARD_COUNT = 128

_LATEST_ID = LATEST_BOARD_QUERY.with_only_columns(BoardRecord.id)

LATEST_BOARD_ID = AuthenticatedIdQuery(_LATEST_ID)
BOARD_ID_BY_DATE = AuthenticatedIdQuery(_LATEST_ID.where(BoardRecord.date == bindparam("date")))
PUBLISHED_BOARD_ID = AuthenticatedIdQuery(
    select(BoardRecord.id).where(
        BoardRecord.id == bindparam("board_id"), BoardRecord.withdrawn_at.is_(None)
    )
)


def create_board_cache(context: AppContext) -> VersionCache:
    async def serialize_board(board_id: uuid.UUID) -> bytes:
        async with context.database.create_session() as db:
            record = await load_board_record(db, board_id)
            if record is None:
                raise NotFoundError("There is no such board.")
            early_record = await load_board_record(db, record.early_board_id)
        return build_board(record, early_record).model_dump_json().encode()

    return VersionCache(serialize_board, MAX_CACHED_BOARD_COUNT)
