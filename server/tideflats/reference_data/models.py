import datetime as dt

from sqlalchemy import ARRAY, ForeignKey, Identity, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tideflats.core.database import Base, UuidPrimaryKey
from tideflats.core.enums import DispatchSession, ShiftType
from tideflats.reference_data.schemas import DayType


class ReferenceDataVersion(Base):
    """One row. Every change to the tables below gives it a new id."""

    __tablename__ = "reference_data_version"

    id: Mapped[UuidPrimaryKey]


class TerminalRecord(Base):
    __tablename__ = "terminals"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(Identity())
    name: Mapped[str]
    short_name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    color: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class JobRateRecord(Base):
    __tablename__ = "job_rates"

    code: Mapped[str] = mapped_column(ForeignKey("job_codes.code"), primary_key=True)
    effective_from: Mapped[dt.date] = mapped_column(primary_key=True)
    base_rate_cents: Mapped[int]
    skill_differential_cents: Mapped[int]
    has_shift_premiums: Mapped[bool]
    ot_multiplier_millionths: Mapped[int]


class JobCodeRecord(Base):
    __tablename__ = "job_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    standard_minutes: Mapped[int]
    standard_ot_minutes: Mapped[int]
    is_retired: Mapped[bool]
    rates: Mapped[list[JobRateRecord]] = relationship(
        lazy="raise", order_by=JobRateRecord.effective_from, cascade="all, delete-orphan"
    )


class PremiumRecord(Base):
    __tablename__ = "premiums"

    shift_type: Mapped[ShiftType] = mapped_column(primary_key=True)
    day_type: Mapped[DayType] = mapped_column(primary_key=True)
    rate_factor_millionths: Mapped[int]
    ot_multiplier_millionths: Mapped[int]


class HolidayRecord(Base):
    __tablename__ = "holidays"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    name: Mapped[str]
    pay_minutes: Mapped[int]


class PayPeriodRecord(Base):
    """Overrides the computed Saturday-to-Friday pay week."""

    __tablename__ = "pay_periods"

    start: Mapped[dt.date] = mapped_column(primary_key=True)
    end: Mapped[dt.date]
    payday: Mapped[dt.date]


class DispatchTimeRecord(Base):
    __tablename__ = "dispatch_times"

    session: Mapped[DispatchSession] = mapped_column(primary_key=True)
    weekday: Mapped[int] = mapped_column(primary_key=True)
    time: Mapped[str]
