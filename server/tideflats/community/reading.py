"""What one reader may see of the discussion."""

import uuid

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.community.blocks import select_blocked_user_ids
from tideflats.community.cursors import PAGE_SIZE, build_cursor_condition, encode_cursor
from tideflats.community.models import Audience, PostRecord, ReplyRecord
from tideflats.community.schemas import DEFAULT_AUTHOR_NAME, Message, Post, PostPage, Thread
from tideflats.core.errors import ForbiddenError, NotFoundError


class ThreadNotFoundError(NotFoundError):
    """Also raised for a thread of another class, so that the response does not reveal it."""

    def __init__(self) -> None:
        super().__init__("This thread isn’t available.")


def list_audiences(reader: User) -> list[Audience]:
    return [Audience.ALL, Audience(reader.worker_class)] if reader.worker_class else [Audience.ALL]


def check_audience(reader: User, audience: Audience) -> None:
    if audience not in list_audiences(reader):
        raise ForbiddenError("That board is for another class.", code="other_class")


def _is_shown_to(reader: User, model: type[PostRecord | ReplyRecord]) -> ColumnElement[bool]:
    is_blocked = model.user_id.in_(select_blocked_user_ids(reader.id))
    return (model.user_id == reader.id) | (~model.is_hidden & ~is_blocked)


def _select_posts(reader: User) -> Select[PostRecord, str | None, int]:
    reply_count = (
        select(func.count())
        .where(ReplyRecord.post_id == PostRecord.id, _is_shown_to(reader, ReplyRecord))
        .scalar_subquery()
    )
    is_deleted = PostRecord.user_id.is_(None)
    return (
        select(PostRecord, User.display_name, reply_count)
        .outerjoin(User)
        .where(
            PostRecord.audience.in_(list_audiences(reader)),
            (~is_deleted & _is_shown_to(reader, PostRecord)) | (is_deleted & (reply_count > 0)),
        )
    )


async def list_posts(
    db: AsyncSession, reader: User, audience: Audience | None, cursor: str | None
) -> PostPage:
    statement = (
        _select_posts(reader)
        .where(build_cursor_condition(cursor, PostRecord.last_activity_at, PostRecord.id))
        .order_by(PostRecord.last_activity_at.desc(), PostRecord.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if audience:
        check_audience(reader, audience)
        statement = statement.where(PostRecord.audience == audience)
    rows = (await db.execute(statement)).all()
    items = [_build_post(reader, *row) for row in rows[:PAGE_SIZE]]
    has_more = len(rows) > PAGE_SIZE
    next_cursor = encode_cursor(items[-1].last_activity_at, items[-1].id) if has_more else None
    return PostPage(items=items, next_cursor=next_cursor)


async def load_post(db: AsyncSession, reader: User, post_id: uuid.UUID) -> Post:
    row = (await db.execute(_select_posts(reader).where(PostRecord.id == post_id))).first()
    if row is None:
        raise ThreadNotFoundError
    return _build_post(reader, *row)


async def load_thread(db: AsyncSession, reader: User, post_id: uuid.UUID) -> Thread:
    post = await load_post(db, reader, post_id)
    rows = await db.execute(
        select(ReplyRecord, User.display_name)
        .join(User)
        .where(ReplyRecord.post_id == post_id, _is_shown_to(reader, ReplyRecord))
        .order_by(ReplyRecord.created_at, ReplyRecord.id)
    )
    return Thread(post=post, replies=[_build_message(reader, *row) for row in rows])


def _build_message(reader: User, record: PostRecord | ReplyRecord, name: str | None) -> Message:
    return Message(
        id=record.id,
        author_name=(name or DEFAULT_AUTHOR_NAME) if record.user_id else "",
        body=record.body,
        created_at=record.created_at,
        is_own=record.user_id == reader.id,
        is_under_review=record.is_hidden,
    )


def _build_post(reader: User, record: PostRecord, name: str | None, reply_count: int) -> Post:
    return Post(
        **dict(_build_message(reader, record, name)),
        audience=record.audience,
        title=record.title,
        last_activity_at=record.last_activity_at,
        reply_count=reply_count,
        is_deleted=record.user_id is None,
    )
