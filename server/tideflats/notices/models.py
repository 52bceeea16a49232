import datetime as dt
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UuidPrimaryKey


class NoticeKind(StrEnum):
    """Every kind but ANNOUNCEMENT is an alert."""

    GATE = "gate"
    CLOSURE = "closure"
    HOOT = "hoot"
    LOW_TIDE = "low_tide"
    ANNOUNCEMENT = "announcement"


class NoticeRecord(Base):
    __tablename__ = "notices"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[NoticeKind]
    title: Mapped[str]
    body: Mapped[str]
    terminal_id: Mapped[str | None] = mapped_column(ForeignKey("terminals.id"))
    valid_from: Mapped[dt.datetime | None]
    valid_to: Mapped[dt.datetime | None]
    published_at: Mapped[dt.datetime] = mapped_column(index=True)
    edited_at: Mapped[dt.datetime | None]
    # The prediction that the worker made this notice from.
    low_tide_at: Mapped[dt.datetime | None] = mapped_column(
        ForeignKey("low_tides.occurs_at", ondelete="SET NULL"), unique=True
    )


class LowTideRecord(Base):
    __tablename__ = "low_tides"

    occurs_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    height_feet: Mapped[Decimal] = mapped_column(Numeric(5, 3))
    # Stays true after an editor deletes the notice, so that the worker does not publish it again.
    is_announced: Mapped[bool] = mapped_column(default=False)
