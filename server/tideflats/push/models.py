import datetime as dt
import uuid
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UuidPrimaryKey
from tideflats.core.enums import PushTopic
from tideflats.push.messages import PushPlatform


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    # Rejected by the gateway, or still unsent when the event expired.
    FAILED = "failed"
    # The worker has no credentials for the device's platform.
    SKIPPED = "skipped"
    CANCELLED = "cancelled"


class PushRegistration(Base):
    """A device token. It belongs to one session and is deleted with it."""

    __tablename__ = "push_registrations"

    id: Mapped[UuidPrimaryKey]
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)


class PushEvent(Base):
    """The content of a push, shared by all its deliveries."""

    __tablename__ = "push_events"

    # The id of the board or notice.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    topic: Mapped[PushTopic]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    collapse_id: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[dt.datetime]


class PushDelivery(Base):
    """An outbox row: one event for one device."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        Index(None, "event_id", "registration_id", unique=True),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("push_events.id", ondelete="CASCADE"))
    registration_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("push_registrations.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[dt.datetime]
    finished_at: Mapped[dt.datetime | None]
    last_error: Mapped[str | None]
