import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from tideflats.auth.dependencies import EDITOR_ONLY, CurrentUser
from tideflats.community import blocks, moderation, reading, reports, writing
from tideflats.community.models import Audience, ContentType, PostRecord, ReplyRecord
from tideflats.community.schemas import (
    Block,
    ContentReference,
    ModerationPage,
    PostInput,
    PostPage,
    ReplyInput,
    ReportInput,
    Thread,
)
from tideflats.core.context import Context, DatabaseSession

Cursor = Annotated[
    str | None, Query(max_length=100, description="The previous page's `nextCursor`.")
]

# Reports and blocks share the tag of posts, because they change which posts a reader gets.
posts_router = APIRouter(tags=[writing.POSTS_TAG])
moderation_router = APIRouter(
    prefix="/moderation/items", tags=[reports.MODERATION_TAG], dependencies=[EDITOR_ONLY]
)


@posts_router.get("/posts")
async def list_posts(
    user: CurrentUser, db: DatabaseSession, audience: Audience | None = None, cursor: Cursor = None
) -> PostPage:
    """By latest activity. Without `audience`, the threads of All and of the worker's class."""
    return await reading.list_posts(db, user, audience, cursor)


@posts_router.post("/posts", status_code=201)
async def create_post(
    user: CurrentUser, context: Context, db: DatabaseSession, body: PostInput
) -> Thread:
    await writing.create_post(context, db, user, body)
    return await reading.load_thread(db, user, body.id)


@posts_router.get("/posts/{post_id}")
async def get_thread(user: CurrentUser, db: DatabaseSession, post_id: uuid.UUID) -> Thread:
    return await reading.load_thread(db, user, post_id)


@posts_router.delete("/posts/{post_id}", status_code=204)
async def delete_post(user: CurrentUser, db: DatabaseSession, post_id: uuid.UUID) -> None:
    """Delete the caller's own post, if it exists. Its replies stay."""
    await writing.delete_posts(db, PostRecord.id == post_id, PostRecord.user_id == user.id)


@posts_router.post("/posts/{post_id}/replies", status_code=201)
async def create_reply(
    user: CurrentUser, context: Context, db: DatabaseSession, post_id: uuid.UUID, body: ReplyInput
) -> Thread:
    await writing.create_reply(context, db, user, post_id, body)
    return await reading.load_thread(db, user, post_id)


@posts_router.delete("/replies/{reply_id}", status_code=204)
async def delete_reply(user: CurrentUser, db: DatabaseSession, reply_id: uuid.UUID) -> None:
    """Delete the caller's own reply, if it exists."""
    await writing.delete_replies(db, ReplyRecord.id == reply_id, ReplyRecord.user_id == user.id)


@posts_router.post("/reports", status_code=204)
async def report_content(
    user: CurrentUser, context: Context, db: DatabaseSession, body: ReportInput
) -> None:
    """A user's second report of the same content changes nothing."""
    await reports.create_report(context, db, user, body)


@posts_router.get("/blocks")
async def list_blocks(user: CurrentUser, db: DatabaseSession) -> list[Block]:
    return await blocks.list_blocks(db, user.id)


@posts_router.post("/blocks", status_code=204)
async def block_author(user: CurrentUser, db: DatabaseSession, body: ContentReference) -> None:
    """Takes the content, not its author, because responses carry no user ids."""
    content = await reports.load_content_for_reader(db, user, body)
    await blocks.create_block(db, user.id, content.user_id)
    await reports.emit_content_changed(db, user.id)


@posts_router.delete("/blocks/{block_id}", status_code=204)
async def unblock_author(user: CurrentUser, db: DatabaseSession, block_id: uuid.UUID) -> None:
    await blocks.delete_block(db, user.id, block_id)
    await reports.emit_content_changed(db, user.id)


@moderation_router.get("")
async def list_moderation_items(
    context: Context,
    db: DatabaseSession,
    is_reported: Annotated[
        bool, Query(alias="isReported", description="Only what waits in the Report queue.")
    ] = False,
    content_type: Annotated[ContentType | None, Query(alias="contentType")] = None,
    cursor: Cursor = None,
) -> ModerationPage:
    """Posts, replies and photos of every class, newest first."""
    content_types = [content_type] if content_type else list(ContentType)
    return await moderation.list_items(
        context, db, is_reported=is_reported, content_types=content_types, cursor=cursor
    )


@moderation_router.post("/{content_type}/{content_id}/restore", status_code=204)
async def restore_content(
    db: DatabaseSession, content_type: ContentType, content_id: uuid.UUID
) -> None:
    """Keep the content: show it if it was hidden, and close its reports."""
    reference = ContentReference(content_type=content_type, content_id=content_id)
    await moderation.restore_content(db, reference)


@moderation_router.delete("/{content_type}/{content_id}", status_code=204)
async def remove_content(
    context: Context, db: DatabaseSession, content_type: ContentType, content_id: uuid.UUID
) -> None:
    """Delete the content for good, whether or not it was reported."""
    reference = ContentReference(content_type=content_type, content_id=content_id)
    await moderation.remove_content(context, db, reference)


router = APIRouter()
router.include_router(posts_router)
router.include_router(moderation_router)
