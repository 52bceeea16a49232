"""The editors' view of posts, replies and photos, and their two decisions."""

import uuid
from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    CompoundSelect,
    Select,
    func,
    literal,
    null,
    select,
    union,
    union_all,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.community.cursors import PAGE_SIZE, build_cursor_condition, encode_cursor
from tideflats.community.models import ContentType, PostRecord, ReplyRecord, ReportRecord
from tideflats.community.reports import CONTENT_TABLES, MODERATION_TAG, ContentTable, load_content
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
from tideflats.vessels.photos.service import PHOTOS_TAG, create_photo_url, delete_photo

_IS_OPEN = ReportRecord.reviewed_at.is_(None)


def _select_queued_ids(table: ContentTable) -> CompoundSelect[uuid.UUID | None]:
    """Hidden content stays in the queue even if its reporters have deleted their accounts."""
    return union(
        select(table.report_column).where(table.report_column.is_not(None), _IS_OPEN),
        select(table.model.id).where(table.model.is_hidden),
    )


def _select_page(
    content_type: ContentType, *, is_reported: bool, cursor: str | None
) -> Select[*tuple[Any, ...]]:
    """Select the newest rows of one content type, with the same columns for every type."""
    table = CONTENT_TABLES[content_type]
    model = table.model
    reasons = select(func.array_agg(ReportRecord.reason)).where(
        table.report_column == model.id, _IS_OPEN
    )
    statement = (
        select(model.id, model.created_at, model.is_hidden, User.display_name)
        .add_columns(reasons.scalar_subquery().label("reasons"))
        .join_from(model, User, User.id == model.user_id)
        .where(build_cursor_condition(cursor, model.created_at, model.id))
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if is_reported:
        statement = statement.where(model.id.in_(_select_queued_ids(table)))

    no_image = null().label("image_key")
    match content_type:
        case ContentType.POST:
            return statement.add_columns(
                PostRecord.title, PostRecord.body, PostRecord.audience, no_image
            )
        case ContentType.REPLY:
            return statement.join(PostRecord, PostRecord.id == ReplyRecord.post_id).add_columns(
                PostRecord.title, ReplyRecord.body, PostRecord.audience, no_image
            )
        case ContentType.PHOTO:
            return statement.join(
                VesselRecord, VesselRecord.id == ShipPhotoRecord.vessel_id
            ).add_columns(
                VesselRecord.name.label("title"),
                literal("").label("body"),
                null().label("audience"),
                ShipPhotoRecord.image_key,
            )


async def count_reported_items(db: AsyncSession) -> int:
    queued_ids = union_all(*(_select_queued_ids(table) for table in CONTENT_TABLES.values()))
    return await db.scalar(select(func.count()).select_from(queued_ids.subquery())) or 0


async def list_items(
    context: AppContext,
    db: AsyncSession,
    *,
    is_reported: bool,
    content_types: Iterable[ContentType],
    cursor: str | None,
) -> ModerationPage:
    """Merge one page of each content type, so that each query can stop early on its index."""
    items = []
    for content_type in content_types:
        rows = await db.execute(_select_page(content_type, is_reported=is_reported, cursor=cursor))
        items += [
            ModerationItem(
                content_type=content_type,
                content_id=row.id,
                author_name=row.display_name or DEFAULT_AUTHOR_NAME,
                title=row.title,
                body=row.body,
                photo_url=row.image_key
                and create_photo_url(context.media, row.image_key, is_hidden=row.is_hidden),
                audience=row.audience,
                created_at=row.created_at,
                is_hidden=row.is_hidden,
                report_count=len(row.reasons or []),
                reasons=sorted(set(row.reasons or [])),
            )
            for row in rows
        ]
    items.sort(key=lambda item: (item.created_at, item.content_id), reverse=True)
    page = items[:PAGE_SIZE]
    has_more = len(items) > PAGE_SIZE
    next_cursor = encode_cursor(page[-1].created_at, page[-1].content_id) if has_more else None
    return ModerationPage(items=page, next_cursor=next_cursor)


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
