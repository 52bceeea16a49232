from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, field_validator, model_validator

from tideflats.core.enums import DispatchSession, ShiftType
from tideflats.core.schemas import ApiModel, BoundedDate, ClockTime, Latitude, Longitude
from tideflats.core.text import normalize_name

MAX_RATE_CENTS = 100_000
MAX_PAY_PERIOD_DAYS = 31
MAX_SHIFT_MINUTES = 12 * 60
MAX_OVERTIME_MINUTES = 8 * 60


def _require_letter_or_digit(name: str) -> str:
    if not normalize_name(name):
        raise ValueError("Use at least one letter or digit.")
    return name


Name = Annotated[str, Field(min_length=1, max_length=60), AfterValidator(_require_letter_or_digit)]
ShiftMinutes = Annotated[int, Field(ge=0, le=MAX_SHIFT_MINUTES)]
OvertimeMinutes = Annotated[int, Field(ge=0, le=MAX_OVERTIME_MINUTES)]
RateCents = Annotated[int, Field(ge=0, le=MAX_RATE_CENTS)]
FactorMillionths = Annotated[int, Field(ge=1_000_000, le=5_000_000)]


class DayType(StrEnum):
    WEEKDAY = "weekday"
    WEEKEND_OR_HOLIDAY = "weekendOrHoliday"


class TerminalInput(ApiModel):
    name: Name
    short_name: Name
    aliases: list[Name] = Field(max_length=30)
    color: str = Field(pattern="^#[0-9A-Fa-f]{6}$")
    lat: Latitude
    lon: Longitude


class Terminal(TerminalInput):
    id: str


class JobRate(ApiModel):
    effective_from: BoundedDate
    base_rate_cents: RateCents
    skill_differential_cents: RateCents
    has_shift_premiums: bool
    ot_multiplier_millionths: FactorMillionths = Field(
        description="Applies only without shift premiums."
    )


class JobCodeUpdate(ApiModel):
    title: Name
    standard_minutes: ShiftMinutes
    standard_ot_minutes: OvertimeMinutes
    is_retired: bool
    rates: list[JobRate] = Field(min_length=1, max_length=100, description="Ascending by date.")

    @field_validator("rates")
    @classmethod
    def sort_rates(cls, rates: list[JobRate]) -> list[JobRate]:
        if len({rate.effective_from for rate in rates}) < len(rates):
            raise ValueError("Two rates start on the same date.")
        return sorted(rates, key=lambda rate: rate.effective_from)


class JobCode(JobCodeUpdate):
    code: Annotated[
        str, Field(pattern="^[A-Za-z0-9][A-Za-z0-9-]{0,11}$"), AfterValidator(str.upper)
    ]


class RateIncrease(ApiModel):
    effective_from: BoundedDate
    increase_cents: int = Field(
        ge=1, le=5_000, description="Added to the base rate in effect on the day before."
    )


class RateIncreaseResult(ApiModel):
    job_code_count: int


class PremiumUpdate(ApiModel):
    rate_factor_millionths: FactorMillionths
    ot_multiplier_millionths: FactorMillionths


class Premium(PremiumUpdate):
    shift_type: ShiftType
    day_type: DayType


class Holiday(ApiModel):
    date: BoundedDate
    name: Name
    pay_minutes: ShiftMinutes


class PayPeriod(ApiModel):
    start: BoundedDate
    end: BoundedDate
    payday: BoundedDate

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if not 0 <= (self.end - self.start).days < MAX_PAY_PERIOD_DAYS:
            raise ValueError(f"A pay period lasts 1 to {MAX_PAY_PERIOD_DAYS} days.")
        if self.payday < self.start:
            raise ValueError("The payday can’t be before the period starts.")
        return self


class DispatchTime(ApiModel):
    session: DispatchSession
    weekday: int = Field(ge=0, le=6, description="0 is Sunday.")
    time: ClockTime


class DispatchSchedule(ApiModel):
    times: list[DispatchTime] = Field(max_length=14)

    @field_validator("times")
    @classmethod
    def reject_duplicates(cls, times: list[DispatchTime]) -> list[DispatchTime]:
        if len({(time.session, time.weekday) for time in times}) < len(times):
            raise ValueError("A session can have only one dispatch time a day.")
        return times


class ReferenceData(ApiModel):
    terminals: list[Terminal]
    job_codes: list[JobCode]
    premiums: list[Premium]
    holidays: list[Holiday]
    pay_periods: list[PayPeriod]
    dispatch_schedule: list[DispatchTime]
