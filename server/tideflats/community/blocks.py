"""A block hides one author's posts, replies and photos from one reader."""

import uuid

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.community.models import BlockRecord
from tideflats.community.schemas import DEFAULT_AUTHOR_NAME, Block
from tideflats.core.errors import InvalidInputError


def select_blocked_user_ids(user_id: uuid.UUID) -> Select[uuid.UUID]:
    return select(BlockRecord.blocked_user_id).where(BlockRecord.user_id == user_id)


async def list_blocks(db: AsyncSession, user_id: uuid.UUID) -> list[Block]:
    rows = await db.execute(
        select(BlockRecord, User.display_name)
        .join(User, User.id == BlockRecord.blocked_user_id)
        .where(BlockRecord.user_id == user_id, User.deleted_at.is_(None))
        .order_by(BlockRecord.created_at.desc())
    )
    return [
        Block(id=block.id, author_name=name or DEFAULT_AUTHOR_NAME, created_at=block.created_at)
        for block, name in rows
    ]


async def create_block(db: AsyncSession, user_id: uuid.UUID, author_id: uuid.UUID | None) -> None:
    if author_id == user_id:
        raise InvalidInputError("You can’t block yourself.")
    await db.execute(
        insert(BlockRecord)
        .values(user_id=user_id, blocked_user_id=author_id)
        .on_conflict_do_nothing()
    )


async def delete_block(db: AsyncSession, user_id: uuid.UUID, block_id: uuid.UUID) -> None:
    await db.execute(delete(BlockRecord).filter_by(id=block_id, user_id=user_id))
