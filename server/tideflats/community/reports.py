"""Reports by workers. Enough of them hide the content until an editor reviews it."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tideflats.accounts.models import User
from tideflats.community.models import ContentType, PostRecord, ReplyRecord, ReportRecord
from tideflats.community.reading import list_audiences
from tideflats.community.schemas import ContentReference, ReportInput
from tideflats.community.writing import POSTS_TAG
from tideflats.core.context import AppContext
from tideflats.core.errors import InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit
from tideflats.vessels.models import ShipPhotoRecord
from tideflats.vessels.photos.service import PHOTOS_TAG

MODERATION_TAG = "Moderation"
REPORT_COUNT_TO_HIDE = 3
REPORT_LIMIT = RateLimit("report", 20, dt.timedelta(hours=1), "You’ve sent a lot of reports.")

ContentRecord = PostRecord | ReplyRecord | ShipPhotoRecord


@dataclass(frozen=True)
class ContentTable:
    model: type[ContentRecord]
    report_column: InstrumentedAttribute[uuid.UUID | None]
    # The OpenAPI tag of the queries that show this content.
    tag: str


CONTENT_TABLES = {
    ContentType.POST: ContentTable(PostRecord, ReportRecord.post_id, POSTS_TAG),
    ContentType.REPLY: ContentTable(ReplyRecord, ReportRecord.reply_id, POSTS_TAG),
    ContentType.PHOTO: ContentTable(ShipPhotoRecord, ReportRecord.photo_id, PHOTOS_TAG),
}


class ContentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("That was already removed.")


async def load_content(db: AsyncSession, reference: ContentReference) -> ContentRecord:
    """Load and lock the row, so that concurrent reports and reviews run one at a time."""
    model = CONTENT_TABLES[reference.content_type].model
    content = await db.get(model, reference.content_id, with_for_update=True)
    if not isinstance(content, ContentRecord) or content.user_id is None:
        raise ContentNotFoundError
    return content


async def load_content_for_reader(
    db: AsyncSession, reader: User, reference: ContentReference
) -> ContentRecord:
    """Like load_content, but content of another class's thread counts as missing."""
    content = await load_content(db, reference)
    post = (
        await db.get(PostRecord, content.post_id) if isinstance(content, ReplyRecord) else content
    )
    if isinstance(post, PostRecord) and post.audience not in list_audiences(reader):
        raise ContentNotFoundError
    return content


async def create_report(
    context: AppContext, db: AsyncSession, reporter: User, report: ReportInput
) -> None:
    await enforce_rate_limit(context, REPORT_LIMIT, reporter.id)
    content = await load_content_for_reader(db, reporter, report)
    if content.user_id == reporter.id:
        raise InvalidInputError("This is yours, so you can delete it instead.")
    table = CONTENT_TABLES[report.content_type]
    await db.execute(
        insert(ReportRecord)
        .values(user_id=reporter.id, reason=report.reason, **{table.report_column.key: content.id})
        .on_conflict_do_nothing()
    )
    # A closed account does not count: its address can at once sign in and report again.
    open_report_count = await db.scalar(
        select(func.count())
        .join_from(ReportRecord, User)
        .where(table.report_column == content.id, ReportRecord.reviewed_at.is_(None))
        .where(User.deleted_at.is_(None))
    )
    if (open_report_count or 0) >= REPORT_COUNT_TO_HIDE and not content.is_hidden:
        content.is_hidden = True
        await emit_resource_changed(db, table.tag)
    await emit_resource_changed(db, MODERATION_TAG)


async def emit_content_changed(db: AsyncSession, user_id: uuid.UUID) -> None:
    """Make the clients of `user_id` refetch posts, replies and photos."""
    for tag in (POSTS_TAG, PHOTOS_TAG):
        await emit_resource_changed(db, tag, user_id=user_id)
