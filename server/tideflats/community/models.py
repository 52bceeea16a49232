import datetime as dt
import uuid
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, CreatedAt, UserForeignKey, UuidPrimaryKey


class Audience(StrEnum):
    """Who may read a thread: every class, or the one with this WorkerClass value."""

    ALL = "All"
    A = "A"
    B = "B"
    C = "C"
    CASUAL = "Casual"


class ContentType(StrEnum):
    POST = "post"
    REPLY = "reply"
    PHOTO = "photo"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    PRIVACY = "privacy"
    OTHER = "other"


class PostRecord(Base):
    """A deleted post stays as a tombstone, with no author and no text, to hold its replies."""

    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "last_activity_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "is_hidden", postgresql_where=text("is_hidden")),
    )

    # Chosen by the client, so a retried request creates no second row.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # No cascade: deleting a user must not delete the replies of others.
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    audience: Mapped[Audience]
    title: Mapped[str]
    body: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    last_activity_at: Mapped[CreatedAt]


class ReplyRecord(Base):
    __tablename__ = "replies"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "is_hidden", postgresql_where=text("is_hidden")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id"), index=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    body: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class ReportRecord(Base):
    """A reviewed report is kept, so the same user cannot report the same content again."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(post_id, reply_id, photo_id) = 1", "one_target"),
        UniqueConstraint("post_id", "user_id"),
        UniqueConstraint("reply_id", "user_id"),
        UniqueConstraint("photo_id", "user_id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    post_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    reply_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("replies.id", ondelete="CASCADE"))
    photo_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("ship_photos.id", ondelete="CASCADE")
    )
    reason: Mapped[ReportReason]
    created_at: Mapped[CreatedAt]
    reviewed_at: Mapped[dt.datetime | None]


class BlockRecord(Base):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("user_id", "blocked_user_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    blocked_user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
