"""The editors' view of posts, replies and photos, and their two decisions."""

from typing import Any

from sqlalchemy import Select, Subquery, Text, func, literal, null, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.community.cursors import PAGE_SIZE, build_cursor_condition, encode_cursor
from tideflats.community.models import ContentType, PostRecord, ReplyRecord, ReportRecord
from tideflats.community.reports import CONTENT_TABLES, MODERATION_TAG, load_content
from tideflats.community.schemas import (
    DEFAULT_AUTHOR_NAME,
    ContentReference,
    ModerationItem,
    ModerationPage,
)
from tideflats.community.writing import delete_posts, delete_replies
from tideflats.core.context import AppContext
from tideflats.core.events import emit_resource_changed
from tideflats.vessels.models import ShipPhotoRecord, VesselRecord
from tideflats.vessels.photos.service import PHOTOS_TAG, delete_photo

_IS_OPEN = ReportRecord.reviewed_at.is_(None)


def _select_content(content_type: ContentType, *, is_reported: bool) -> Select[*tuple[Any, ...]]:
    """Select the columns that the three content types share."""
    table = CONTENT_TABLES[content_type]
    model = table.model
    reasons = select(func.array_agg(ReportRecord.reason)).where(
        table.report_column == model.id, _IS_OPEN
    )
    statement = select(
        literal(content_type.value).label("content_type"),
        model.id.label("content_id"),
        model.created_at,
        model.is_hidden,
        func.coalesce(User.display_name, DEFAULT_AUTHOR_NAME).label("author_name"),
        reasons.scalar_subquery().label("reasons"),
    ).join_from(model, User, User.id == model.user_id)
    if not is_reported:
        return statement
    # Hidden content stays in the queue even if its reporters have deleted their accounts.
    return statement.where(
        model.is_hidden | model.id.in_(select(table.report_column).where(_IS_OPEN))
    )


def _select_items(*, is_reported: bool) -> Subquery:
    posts = _select_content(ContentType.POST, is_reported=is_reported).add_columns(
        PostRecord.title, PostRecord.body, PostRecord.audience, null().label("media_key")
    )
    replies = (
        _select_content(ContentType.REPLY, is_reported=is_reported)
        .add_columns(PostRecord.title, ReplyRecord.body, PostRecord.audience, literal(None, Text))
        .join(PostRecord, PostRecord.id == ReplyRecord.post_id)
    )
    photos = (
        _select_content(ContentType.PHOTO, is_reported=is_reported)
        .add_columns(VesselRecord.name, literal(""), null(), ShipPhotoRecord.image_key)
        .join(VesselRecord, VesselRecord.id == ShipPhotoRecord.vessel_id)
    )
    return union_all(posts, replies, photos).subquery()


async def count_reported_items(db: AsyncSession) -> int:
    return await db.scalar(select(func.count()).select_from(_select_items(is_reported=True))) or 0


async def list_items(
    context: AppContext,
    db: AsyncSession,
    *,
    is_reported: bool,
    content_type: ContentType | None,
    cursor: str | None,
) -> ModerationPage:
    columns = _select_items(is_reported=is_reported).c
    statement = (
        select(*columns)
        .where(build_cursor_condition(cursor, columns.created_at, columns.content_id))
        .order_by(columns.created_at.desc(), columns.content_id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if content_type:
        statement = statement.where(columns.content_type == content_type.value)
    rows = (await db.execute(statement)).all()
    items = [
        ModerationItem(
            content_type=row.content_type,
            content_id=row.content_id,
            author_name=row.author_name,
            title=row.title,
            body=row.body,
            photo_url=row.media_key and context.media.create_signed_url(row.media_key),
            audience=row.audience,
            created_at=row.created_at,
            is_hidden=row.is_hidden,
            report_count=len(row.reasons or []),
            reasons=sorted(set(row.reasons or [])),
        )
        for row in rows[:PAGE_SIZE]
    ]
    has_more = len(rows) > PAGE_SIZE
    next_cursor = encode_cursor(items[-1].created_at, items[-1].content_id) if has_more else None
    return ModerationPage(items=items, next_cursor=next_cursor)


async def restore_content(db: AsyncSession, reference: ContentReference) -> None:
    """Show the content again and close its reports, which then no longer count."""
    content = await load_content(db, reference)
    table = CONTENT_TABLES[reference.content_type]
    content.is_hidden = False
    await db.execute(
        update(ReportRecord)
        .where(table.report_column == content.id, _IS_OPEN)
        .values(reviewed_at=func.now())
    )
    await emit_resource_changed(db, table.tag)
    await emit_resource_changed(db, MODERATION_TAG)


async def remove_content(
    context: AppContext, db: AsyncSession, reference: ContentReference
) -> None:
    content = await load_content(db, reference)
    match content:
        case PostRecord():
            await delete_posts(db, PostRecord.id == content.id)
        case ReplyRecord():
            await delete_replies(db, ReplyRecord.id == content.id)
        case ShipPhotoRecord():
            await delete_photo(db, context.media, content)
            await emit_resource_changed(db, PHOTOS_TAG)
    await emit_resource_changed(db, MODERATION_TAG)
