"""The one source of the built-in tables: a new database and the app bundle are both made from it.

Marks: confirmed in a public source, derived from confirmed figures, or unconfirmed.
"""

import calendar
import datetime as dt

from tideflats.core.enums import ShiftType
from tideflats.reference_data.schemas import (
    DayType,
    Holiday,
    JobCode,
    JobRate,
    Premium,
    ReferenceData,
    Terminal,
)

# id, name, short name, aliases, colour, latitude, longitude. East Blair's position is unconfirmed.
TERMINALS: tuple[tuple[str, str, str, list[str], str, float, float], ...] = (
    ("husky", "Husky", "Husky", ["P3", "P-3", "P4", "P-4"], "#3B82F6", 47.2725, -122.4058),
    ("washington-united", "Washington United", "WUT", ["WUT"], "#E8730C", 47.2625, -122.3897),
    ("pierce-county", "Pierce County", "PCT", ["PCT"], "#1F9D55", 47.2539, -122.3783),
    ("west-sitcum", "West Sitcum", "WST", ["WST", "SSAT"], "#9B6BF2", 47.2675, -122.4161),
    ("terminal-7", "Terminal 7", "T7", ["T7", "P-7"], "#E0529C", 47.2678, -122.4139),
    ("tote", "TOTE", "TOTE", [], "#0E9F9F", 47.2744, -122.4050),
    ("blair", "Blair", "Blair", [], "#B8890A", 47.2597, -122.3844),
    ("east-blair-one", "East Blair One", "EB1", ["EB1", "EB#1"], "#E5484D", 47.261, -122.381),
    ("temco", "TEMCO grain", "TEMCO", ["CG"], "#7C9A1E", 47.2664, -122.4431),
    ("pier-66", "Seattle Pier 66", "Pier 66", ["P66"], "#6B7FD7", 47.6111, -122.3500),
    ("pier-91", "Seattle Pier 91", "Pier 91", ["P91", "T91"], "#A8765A", 47.6264, -122.3828),
)

BASE_RATES_CENTS = {
    dt.date(2022, 7, 2): 5085,  # derived
    dt.date(2023, 7, 1): 5285,  # confirmed, PMA annual report 2023
    dt.date(2024, 6, 29): 5485,  # derived
    dt.date(2025, 6, 28): 5685,  # confirmed, a worker's published pay figures
    dt.date(2026, 7, 4): 5885,  # confirmed, the same
    dt.date(2027, 7, 3): 6085,  # derived
}

# Confirmed, PMA annual reports.
SKILL_I_CENTS = 240
SKILL_II_CENTS = 467
SKILL_III_CENTS = 580

STANDARD_MINUTES = 480

# code, title, skill differential, standard overtime minutes. The codes are the app's own.
JOB_CODES = (
    # Confirmed skill level.
    ("LASH", "Lasher", 0, 0),
    ("DOCK", "Dock work", 0, 0),
    ("CLERK", "Clerk", 0, 0),
    ("SUPV", "Supervisor", SKILL_I_CENTS, 120),
    ("TOWER", "Tower clerk", SKILL_II_CENTS, 0),
    ("STRAD", "Strad driver", SKILL_III_CENTS, 120),
    ("TOP", "Top pick", SKILL_III_CENTS, 120),
    ("SIDE", "Side pick", SKILL_III_CENTS, 0),
    ("REACH", "Reach stacker", SKILL_III_CENTS, 0),
    ("SCARGO", "Supercargo", SKILL_III_CENTS, 0),
    # Unconfirmed skill level.
    ("HOLD", "Holdman", 0, 0),
    ("AUTO", "Auto driver", 0, 0),
    ("XMAN", "Extraman", 0, 0),
    ("SWEEP", "Sweeper", 0, 0),
    ("BUS", "Bus driver", 0, 0),
    ("LINES", "Lines", 0, 0),
    ("OTHER", "Other", 0, 0),
    ("HUST", "Hustler driver", SKILL_I_CENTS, 0),
    ("UT", "Yard truck", SKILL_I_CENTS, 0),
    ("FORK", "Forklift", SKILL_I_CENTS, 0),
    ("CRANE", "Crane operator", SKILL_III_CENTS, 0),
    ("TRANS", "Transtainer", SKILL_III_CENTS, 0),
)

# shift type, day type, rate factor and overtime multiplier in millionths.
PREMIUMS = (
    (ShiftType.DAY, DayType.WEEKDAY, 1_000_000, 1_500_000),
    (ShiftType.NIGHT, DayType.WEEKDAY, 1_333_333, 1_125_000),  # derived
    (ShiftType.HOOT, DayType.WEEKDAY, 1_600_000, 1_125_000),
    (ShiftType.DAY, DayType.WEEKEND_OR_HOLIDAY, 1_500_000, 1_000_000),
    (ShiftType.NIGHT, DayType.WEEKEND_OR_HOLIDAY, 1_500_000, 1_000_000),
    (ShiftType.HOOT, DayType.WEEKEND_OR_HOLIDAY, 1_800_000, 1_000_000),
)

HOLIDAY_YEARS = range(2022, 2029)


def build_built_in_tables() -> ReferenceData:
    """Pay periods and dispatch times are empty: only editors enter those."""
    return ReferenceData(
        terminals=[
            Terminal(
                id=slug, name=name, short_name=short, aliases=aliases, color=color, lat=lat, lon=lon
            )
            for slug, name, short, aliases, color, lat, lon in TERMINALS
        ],
        job_codes=[_build_job_code(*row) for row in sorted(JOB_CODES)],
        premiums=[
            Premium(
                shift_type=shift_type,
                day_type=day_type,
                rate_factor_millionths=rate_factor,
                ot_multiplier_millionths=ot_multiplier,
            )
            for shift_type, day_type, rate_factor, ot_multiplier in sorted(PREMIUMS)
        ],
        holidays=_build_holidays(),
        pay_periods=[],
        dispatch_schedule=[],
    )


def _build_job_code(code: str, title: str, skill_cents: int, ot_minutes: int) -> JobCode:
    return JobCode(
        code=code,
        title=title,
        standard_minutes=STANDARD_MINUTES,
        standard_ot_minutes=ot_minutes,
        is_retired=False,
        rates=[
            JobRate(
                effective_from=effective_from,
                base_rate_cents=base_rate_cents,
                skill_differential_cents=skill_cents,
                has_shift_premiums=True,
                ot_multiplier_millionths=1_500_000,
            )
            for effective_from, base_rate_cents in BASE_RATES_CENTS.items()
        ],
    )


def _build_holidays() -> list[Holiday]:
    holidays: dict[dt.date, Holiday] = {}
    for year in HOLIDAY_YEARS:
        for date, name in _list_paid_holidays(year):
            # A weekend holiday is observed on Monday (confirmed). If that date is taken, the
            # later holiday moves to the next weekday (unconfirmed).
            while date.weekday() >= calendar.SATURDAY or date in holidays:
                date += dt.timedelta(days=1)
            holidays[date] = Holiday(date=date, name=name, pay_minutes=STANDARD_MINUTES)
        # These take the holiday rate but add no holiday pay.
        for date, name in (
            (dt.date(year, 2, 12), "Lincoln’s Birthday"),
            (dt.date(year, 7, 5), "Bloody Thursday"),
        ):
            holidays.setdefault(date, Holiday(date=date, name=name, pay_minutes=0))
    return [holidays[date] for date in sorted(holidays)]


def _list_paid_holidays(year: int) -> list[tuple[dt.date, str]]:
    """Confirmed, the 2026 ILWU-PMA holiday calendar."""

    def list_weekdays(month: int, weekday: int) -> list[dt.date]:
        dates = calendar.Calendar().itermonthdates(year, month)
        return [date for date in dates if date.month == month and date.weekday() == weekday]

    return [
        (dt.date(year, 1, 1), "New Year’s Day"),
        (list_weekdays(1, calendar.MONDAY)[2], "Martin Luther King Day"),
        (list_weekdays(2, calendar.MONDAY)[2], "Washington’s Birthday"),
        (dt.date(year, 3, 31), "Cesar Chavez Day"),
        (list_weekdays(5, calendar.MONDAY)[-1], "Memorial Day"),
        (dt.date(year, 6, 19), "Juneteenth"),
        (dt.date(year, 7, 4), "Independence Day"),
        (dt.date(year, 7, 28), "Harry Bridges Day"),
        (list_weekdays(9, calendar.MONDAY)[0], "Labor Day"),
        (dt.date(year, 11, 11), "Veterans Day"),
        (list_weekdays(11, calendar.THURSDAY)[3], "Thanksgiving"),
        (dt.date(year, 12, 24), "Christmas Eve"),
        (dt.date(year, 12, 25), "Christmas"),
        (dt.date(year, 12, 31), "New Year’s Eve"),
    ]
