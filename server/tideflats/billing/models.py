import datetime as dt
import enum

from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UserForeignKey


class EntitlementSource(enum.StrEnum):
    TRIAL = "trial"
    GRANT = "grant"


class EntitlementRecord(Base):
    """An account's latest plan. An account that never had one has no row."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    source: Mapped[EntitlementSource]
    expires_at: Mapped[dt.datetime]
    has_used_trial: Mapped[bool]
