import datetime as dt
import uuid
from typing import Annotated

from pydantic import Field

from tideflats.accounts.schemas import DisplayName
from tideflats.community.models import Audience, ContentType, ReportReason
from tideflats.core.schemas import ApiModel

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 2_000
# Shown for an author who has no display name, such as one who only added a photo.
DEFAULT_AUTHOR_NAME = "A worker"


class ReplyInput(ApiModel):
    id: uuid.UUID = Field(description="Chosen by the client. A retry with the same id posts once.")
    body: Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH)]
    display_name: DisplayName | None = Field(
        default=None, description="Required if the profile has none; then saved to the profile."
    )


class PostInput(ReplyInput):
    audience: Audience
    title: Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]


class Message(ApiModel):
    id: uuid.UUID
    author_name: str
    body: str
    created_at: dt.datetime
    is_own: bool
    is_under_review: bool = Field(description="If true, only the author receives the message.")


class Post(Message):
    audience: Audience
    title: str
    last_activity_at: dt.datetime
    reply_count: int
    is_deleted: bool = Field(description="If true, the author's name, title and body are empty.")


class PostPage(ApiModel):
    items: list[Post]
    next_cursor: str | None


class Thread(ApiModel):
    post: Post
    replies: list[Message]


class ContentReference(ApiModel):
    content_type: ContentType
    content_id: uuid.UUID


class ReportInput(ContentReference):
    reason: ReportReason


class Block(ApiModel):
    id: uuid.UUID
    author_name: str
    created_at: dt.datetime


class ModerationItem(ContentReference):
    author_name: str
    title: str = Field(description="The title of the post or its thread, or the ship's name.")
    body: str
    photo_url: str | None
    audience: Audience | None
    created_at: dt.datetime
    is_hidden: bool
    report_count: int = Field(description="Reports that no editor has reviewed.")
    reasons: list[ReportReason]


class ModerationPage(ApiModel):
    items: list[ModerationItem]
    next_cursor: str | None
