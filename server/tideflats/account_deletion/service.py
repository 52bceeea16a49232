"""Deletion has two steps: what others can see goes at once, and the worker purges the rest."""

import datetime as dt
import uuid

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.auth.models import Passcode
from tideflats.auth.sessions import revoke_all_sessions
from tideflats.community.models import PostRecord, ReplyRecord
from tideflats.community.writing import delete_posts, delete_replies
from tideflats.core.context import AppContext
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time
from tideflats.vessels.photos.service import PHOTOS_TAG, delete_user_photos

# Lets requests that were authenticated before the deletion finish first.
PURGE_DELAY = dt.timedelta(minutes=10)

logger = structlog.get_logger()


async def close_account(context: AppContext, db: AsyncSession, user: User) -> None:
    user.deleted_at = get_current_time()
    await revoke_all_sessions(db, user.id)
    await db.execute(delete(Passcode).where(Passcode.email == user.email))
    await _delete_published_content(context, db, user.id)
    await emit_resource_changed(db, PHOTOS_TAG)


async def purge_closed_accounts(context: AppContext) -> None:
    """Delete each closed account's user row. Foreign keys cascade to the other tables."""
    async with context.database.begin() as db:
        statement = select(User.id).where(User.deleted_at <= get_current_time() - PURGE_DELAY)
        user_ids = (await db.scalars(statement)).all()
    for user_id in user_ids:
        try:
            async with context.database.begin() as db:
                # Again, for a post or an upload that was in flight when the account closed.
                await _delete_published_content(context, db, user_id)
                await db.execute(delete(User).where(User.id == user_id))
        except OSError:
            # The next run retries. One undeletable file must not keep the other accounts.
            logger.exception("account_purge_failed")


async def _delete_published_content(
    context: AppContext, db: AsyncSession, user_id: uuid.UUID
) -> None:
    await delete_posts(db, PostRecord.user_id == user_id)
    await delete_replies(db, ReplyRecord.user_id == user_id)
    await delete_user_photos(db, context.media, user_id)
