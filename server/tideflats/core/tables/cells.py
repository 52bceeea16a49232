"""Parsers for cell text. Each raises ValueError with a message written for the editor."""

import datetime as dt
import re
from decimal import ROUND_HALF_UP, Decimal

from tideflats.core.port_time import PORT_TIME_ZONE
from tideflats.core.schemas import WORK_NUMBER_PATTERN, check_year_range

MAX_QUOTED_LENGTH = 40

_PLAIN_INTEGER = re.compile("[0-9]{1,12}")
# The point of "1.234" is a decimal mark in one locale and groups thousands in another.
_AMBIGUOUS_NUMBER = re.compile(r"[1-9][0-9]{0,2}\.[0-9]{3}")
_DATE_FORMATS = (
    *("%Y-%m-%d", "%Y/%m/%d", "%m/%d/%y", "%m/%d/%Y", "%m-%d-%y", "%m-%d-%Y"),
    *("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d-%b-%y", "%d-%b-%Y"),
)
_WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? ", re.IGNORECASE)
_TIME = re.compile(
    r"(?P<hour>[0-9]{1,2}?)(?:[:.]?(?P<minute>[0-5][0-9])(?::[0-5][0-9](?:\.0+)?)?)?"
    r" ?(?:(?P<half>[ap])\.?(?:m\.?)?)?",
    re.IGNORECASE,
)
_DATE_AND_TIME = re.compile(
    r"(?P<date>.+?)(?:,? |T)(?P<time>[0-9]{1,2}(?::[0-9:.]+)? ?[ap]\.?m\.?|[0-9]{1,2}:[0-9:.]+)"
    r" ?(?P<offset>Z|[+-][0-9]{2}:?[0-9]{2})?",
    re.IGNORECASE,
)


def quote_cell(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}{'…' if len(text) > MAX_QUOTED_LENGTH else ''}”"


def parse_text(text: str, *, max_length: int) -> str:
    if len(text) > max_length:
        raise ValueError(f"{quote_cell(text)} is longer than {max_length} characters.")
    return text


def parse_decimal(text: str) -> Decimal:
    """Accept 1234.5, 1,234.50, 8,5 and 1.234,50. A comma before three digits groups thousands."""
    compact = text.replace(" ", "").replace("−", "-")
    if re.fullmatch(r"[+-]?([0-9]{1,12}|[1-9][0-9]{0,2}(,[0-9]{3}){1,3})?(\.[0-9]+)?", compact):
        compact = compact.replace(",", "")
    elif re.fullmatch(r"[+-]?([0-9]{1,12}|[0-9]{1,3}(\.[0-9]{3}){1,3}),[0-9]{1,2}", compact):
        compact = compact.replace(".", "").replace(",", ".")
    else:
        compact = ""
    if not compact.strip("+-"):
        raise ValueError(f"{quote_cell(text)} isn’t a number.")
    return Decimal(compact)


def parse_integer(text: str, *, minimum: int = 0, maximum: int = 1_000_000) -> int:
    # A spin sheet has seven such cells a row, and nearly all are plain digits.
    if _PLAIN_INTEGER.fullmatch(text) and minimum <= int(text) <= maximum:
        return int(text)
    value = parse_decimal(text)
    if _AMBIGUOUS_NUMBER.fullmatch(text):
        raise ValueError(f"{quote_cell(text)} can be read two ways. Write it without the point.")
    if value != value.to_integral_value() or not minimum <= value <= maximum:
        raise ValueError(f"{quote_cell(text)} isn’t a whole number from {minimum} to {maximum:,}.")
    return int(value)


def parse_hours_as_minutes(text: str, *, max_hours: int = 24) -> int:
    """Accept 8, 8.5, 8,5 and 8:30, with an optional unit."""
    number = re.sub(r" ?(h|hrs?|hours?)$", "", text, flags=re.IGNORECASE)
    if match := re.fullmatch(r"([0-9]{1,4}):([0-5][0-9])(:00)?", number):
        minutes = int(match[1]) * 60 + int(match[2])
    else:
        minutes = _round_half_up(parse_decimal(number) * 60)
    if not 0 <= minutes <= max_hours * 60:
        raise ValueError(f"{quote_cell(text)} isn’t from 0 to {max_hours} hours.")
    return minutes


def parse_money_as_cents(text: str, *, max_dollars: int = 10_000_000) -> int:
    number = text.replace("$", "").removesuffix("USD").strip()
    if _AMBIGUOUS_NUMBER.fullmatch(number):
        raise ValueError(f"{quote_cell(text)} can be read two ways. Write it like 1234.00.")
    dollars = parse_decimal(number)
    if not 0 <= dollars <= max_dollars:
        raise ValueError(f"{quote_cell(text)} isn’t an amount from $0 to ${max_dollars:,}.")
    return _round_half_up(dollars * 100)


def parse_work_number(text: str) -> str:
    if not WORK_NUMBER_PATTERN.fullmatch(text):
        raise ValueError(f"{quote_cell(text)} isn’t a work number of 3 to 7 digits.")
    return text


def parse_time(text: str) -> dt.time:
    """Accept 8 AM, 8:00 pm, 0700, 700 and 18:00. Without AM or PM the clock has 24 hours."""
    # "0.25" is a spreadsheet's fraction of a day (6 AM), never 00:25.
    if (match := _TIME.fullmatch(text)) and not text.startswith("0."):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["half"] and 1 <= hour <= 12:
            return dt.time(hour % 12 + (12 if match["half"].lower() == "p" else 0), minute)
        if not match["half"] and hour <= 23:
            return dt.time(hour, minute)
    raise ValueError(f"{quote_cell(text)} isn’t a time. Write it like 8:00 AM or 18:00.")


def parse_date(text: str) -> dt.date:
    """Accept ISO dates, month names, and numeric dates with the month first."""
    cleaned = _WEEKDAY_PREFIX.sub("", text).replace(",", "")
    cleaned = re.sub(r"[ T]0?0:00(:00)?$", "", cleaned)
    for date_format in _DATE_FORMATS:
        try:
            date = dt.datetime.strptime(cleaned, date_format).date()  # noqa: DTZ007
        except ValueError:
            continue
        return check_year_range(date)
    raise ValueError(f"{quote_cell(text)} isn’t a date. Write it like 1/31/2027 or 2027-01-31.")


def parse_datetime(text: str, *, time_zone: dt.tzinfo = PORT_TIME_ZONE) -> dt.datetime:
    """Return a UTC instant. `time_zone` applies without an offset; a bare date is midnight."""
    match = _DATE_AND_TIME.fullmatch(text)
    date = parse_date(match["date"] if match else text)
    time = parse_time(match["time"]) if match else dt.time()
    if match and match["offset"]:
        time_zone = dt.datetime.strptime(match["offset"].upper(), "%z").tzinfo or time_zone
    return dt.datetime.combine(date, time, time_zone).astimezone(dt.UTC)


def _round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
