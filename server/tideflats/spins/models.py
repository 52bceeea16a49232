import datetime as dt
from enum import StrEnum

from sqlalchemy import ARRAY, ForeignKeyConstraint, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UserForeignKey, UuidPrimaryKey
from tideflats.core.enums import WorkerClass


class SpinList(StrEnum):
    A = "A"
    B = "B"
    C = "C"


class SpinSheetRecord(Base):
    """One list's Saturday-to-Friday week. A week without a row is not posted yet."""

    __tablename__ = "spin_sheets"

    week_start: Mapped[dt.date] = mapped_column(primary_key=True)
    spin_list: Mapped[SpinList] = mapped_column(primary_key=True)
    worker_count: Mapped[int]
    uploaded_at: Mapped[dt.datetime]


class SpinRowRecord(Base):
    __tablename__ = "spin_rows"
    __table_args__ = (
        ForeignKeyConstraint(
            ["week_start", "spin_list"],
            ["spin_sheets.week_start", "spin_sheets.spin_list"],
            ondelete="CASCADE",
        ),
    )

    week_start: Mapped[dt.date] = mapped_column(primary_key=True)
    spin_list: Mapped[SpinList] = mapped_column(primary_key=True)
    work_number: Mapped[str] = mapped_column(primary_key=True, index=True)
    name: Mapped[str | None]
    # Saturday to Friday. A blank cell is NULL.
    positions: Mapped[list[int | None]] = mapped_column(ARRAY(Integer))


class LiftEntryRecord(Base):
    __tablename__ = "lift_entries"

    work_number: Mapped[str] = mapped_column(primary_key=True)
    last_name: Mapped[str]
    # See lift_list.create_search_keys.
    search_keys: Mapped[str]
    worker_class: Mapped[WorkerClass]
    status: Mapped[str]
    updated_at: Mapped[dt.datetime]


class ClerkEarningRecord(Base):
    __tablename__ = "clerk_earnings"

    work_number: Mapped[str] = mapped_column(primary_key=True)
    period_start: Mapped[dt.date] = mapped_column(primary_key=True, index=True)
    minutes: Mapped[int]
    earnings_cents: Mapped[int]


class WatchItemRecord(Base):
    __tablename__ = "watch_items"
    __table_args__ = (UniqueConstraint("user_id", "work_number"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    work_number: Mapped[str]
    label: Mapped[str]
    sort_index: Mapped[int]
