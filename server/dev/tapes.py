"""A sample tape for each sample board."""

import datetime as dt
from pathlib import Path

from sqlalchemy import select, update

from tideflats.boards.models import BoardRecord
from tideflats.boards.schemas import BoardIdentity
from tideflats.core.context import AppContext
from tideflats.core.port_time import get_current_time
from tideflats.tapes.audio import read_recording
from tideflats.tapes.models import TapeRecord
from tideflats.tapes.service import publish_tape

SAMPLE_DIRECTORY = Path(__file__).with_name("sample_tapes")
DELAY_AFTER_BOARD = dt.timedelta(minutes=4)


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        has_tape = (
            select(TapeRecord)
            .filter_by(date=BoardRecord.date, session=BoardRecord.session, kind=BoardRecord.kind)
            .exists()
        )
        for board in await db.scalars(select(BoardRecord).where(BoardRecord.is_current, ~has_tape)):
            path = SAMPLE_DIRECTORY / f"{board.session}-{board.kind}".lower()
            upload, _ = await publish_tape(
                db,
                context.media,
                BoardIdentity.model_validate(board),
                read_recording(path.with_suffix(".mp3").read_bytes()),
                path.with_suffix(".vtt").read_bytes(),
                is_dry_run=False,
            )
            published_at = min(board.published_at + DELAY_AFTER_BOARD, get_current_time())
            await db.execute(
                update(TapeRecord).filter_by(id=upload.tape_id).values(published_at=published_at)
            )
