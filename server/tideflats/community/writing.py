"""Creates and deletes posts and replies."""

import datetime as dt
import uuid
from collections.abc import Mapping

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.accounts.schemas import ProfileUpdate
from tideflats.accounts.service import update_profile
from tideflats.community.models import PostRecord, ReplyRecord, ReportRecord
from tideflats.community.reading import check_audience, load_post
from tideflats.community.schemas import PostInput, ReplyInput
from tideflats.core.context import AppContext
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import ConflictError, InvalidInputError
from tideflats.core.events import emit_resource_changed
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit

POSTS_TAG = "Posts"
# A thread is sent whole, so this bounds the response.
MAX_REPLY_COUNT = 500
POST_LIMIT = RateLimit("post", 10, dt.timedelta(hours=1), "You’ve posted a lot this hour.")
REPLY_LIMIT = RateLimit("reply", 60, dt.timedelta(hours=1), "You’ve replied a lot this hour.")


async def create_post(context: AppContext, db: AsyncSession, author: User, post: PostInput) -> None:
    columns = {"user_id": author.id} | post.model_dump(
        by_alias=False, include={"audience", "title", "body"}
    )
    if await _is_retry(db, PostRecord, post.id, columns):
        return
    check_audience(author, post.audience)
    await _require_display_name(db, author, post.display_name)
    await enforce_rate_limit(context, POST_LIMIT, author.id)
    db.add(PostRecord(id=post.id, **columns))
    await emit_resource_changed(db, POSTS_TAG)


async def create_reply(
    context: AppContext, db: AsyncSession, author: User, post_id: uuid.UUID, reply: ReplyInput
) -> None:
    columns = {"user_id": author.id, "post_id": post_id, "body": reply.body}
    if await _is_retry(db, ReplyRecord, reply.id, columns):
        return
    # The update also locks the post, which makes the count below exact. An error rolls it back.
    await db.execute(update(PostRecord).filter_by(id=post_id).values(last_activity_at=func.now()))
    post = await load_post(db, author, post_id)
    if post.is_deleted or post.is_under_review:
        raise ConflictError("This thread is closed to replies.", code="thread_closed")
    reply_count = await db.scalar(select(func.count()).where(ReplyRecord.post_id == post_id))
    if (reply_count or 0) >= MAX_REPLY_COUNT:
        raise ConflictError("This thread is full. Start a new one.", code="thread_full")
    await _require_display_name(db, author, reply.display_name)
    await enforce_rate_limit(context, REPLY_LIMIT, author.id)
    db.add(ReplyRecord(id=reply.id, **columns))
    await emit_resource_changed(db, POSTS_TAG)


async def delete_posts(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Turn the matching posts into tombstones. Their replies stay."""
    post_ids = await db.scalars(
        update(PostRecord)
        .where(*conditions)
        .values(user_id=None, title="", body="", is_hidden=False)
        .returning(PostRecord.id)
    )
    if deleted_ids := post_ids.all():
        await db.execute(delete(ReportRecord).where(ReportRecord.post_id.in_(deleted_ids)))
        await emit_resource_changed(db, POSTS_TAG)


async def delete_replies(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    if await db.scalar(delete(ReplyRecord).where(*conditions).returning(ReplyRecord.id)):
        await emit_resource_changed(db, POSTS_TAG)


async def _is_retry(
    db: AsyncSession,
    model: type[PostRecord | ReplyRecord],
    record_id: uuid.UUID,
    columns: Mapping[str, object],
) -> bool:
    """Return whether this exact row exists. Raise if `record_id` holds different content."""
    await acquire_transaction_lock(db, f"message:{record_id}")
    record = await db.get(model, record_id)
    if record and any(getattr(record, name) != value for name, value in columns.items()):
        raise ConflictError(
            "Your earlier try did go through, without these changes. "
            "Send again to post this version too.",
            code="already_posted",
        )
    return record is not None


async def _require_display_name(db: AsyncSession, author: User, display_name: str | None) -> None:
    if author.display_name:
        return
    if display_name is None:
        message = "Choose the name that others will see."
        raise InvalidInputError(message, fields={"displayName": message})
    await update_profile(db, author, ProfileUpdate(display_name=display_name))
