import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, CreatedAt, UserForeignKey, UuidPrimaryKey


class Passcode(Base):
    """The one valid passcode of an address. A resend replaces it."""

    __tablename__ = "passcodes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[dt.datetime]


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    device_name: Mapped[str]
    created_at: Mapped[CreatedAt]
    last_seen_at: Mapped[dt.datetime]
