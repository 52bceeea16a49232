"""Reads NOAA high/low predictions: the API's JSON or CSV, or the annual text table."""

import asyncio
import datetime as dt
from decimal import Decimal
from functools import partial
from itertools import pairwise

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from tideflats.core.errors import InvalidInputError
from tideflats.core.port_time import PORT_TIME_ZONE, get_port_date
from tideflats.core.tables import cells
from tideflats.core.tables.reader import (
    LEGACY_WORKBOOK_SIGNATURE,
    MAX_ROW_COUNT,
    ZIP_SIGNATURE,
    Column,
    Row,
    Sheet,
    Table,
    parse_table,
)
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import decode_text, normalize_name
from tideflats.notices.schemas import TideTimeZone, TideUnit

METERS_PER_FOOT = Decimal("0.3048")
HEIGHT_PRECISION_FEET = Decimal("0.001")
MIN_HEIGHT_FEET = -10
MAX_HEIGHT_FEET = 20
# Tacoma's highs are 7 to 14 ft, which is 2 to 4.3 m.
MIN_PLAUSIBLE_HIGH_FEET = 5
MAX_EXPECTED_GAP = dt.timedelta(days=2)
MAX_NOAA_ERROR_LENGTH = 300

TIME_ZONES: dict[TideTimeZone, dt.tzinfo] = {
    TideTimeZone.PORT: PORT_TIME_ZONE,
    TideTimeZone.PACIFIC_STANDARD: dt.timezone(dt.timedelta(hours=-8)),
    TideTimeZone.UTC: dt.UTC,
}
TIDE_COLUMNS = (
    Column("date_time", ("t", "date"), is_required=True),
    Column("time"),
    Column("prediction", ("v", "pred", "pred ft", "height", "height ft"), is_required=True),
    Column("type", ("high/low", "h/l"), is_required=True),
)

HeightsByTime = dict[dt.datetime, Decimal]


class _NoaaPrediction(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)

    t: str = ""
    v: str = ""
    type: str = ""


class _NoaaError(BaseModel):
    message: str


class _NoaaResponse(BaseModel):
    predictions: list[_NoaaPrediction] = Field(default=[], max_length=MAX_ROW_COUNT)
    error: _NoaaError | None = None


async def read_lows(
    data: bytes, time_zone: TideTimeZone, unit: TideUnit, *, is_dry_run: bool
) -> tuple[HeightsByTime, UploadReport]:
    """Return the lows' heights in feet. For JSON, an issue's line is the 1-based entry number."""

    def parse_lows() -> tuple[HeightsByTime, UploadReport]:
        table = _parse_tide_table(data)
        report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
        return _parse_rows(table.rows, report, time_zone, unit), report

    return await asyncio.to_thread(parse_lows)


def _parse_tide_table(data: bytes) -> Table:
    is_workbook = data.startswith((ZIP_SIGNATURE, LEGACY_WORKBOOK_SIGNATURE))
    text = "" if is_workbook else decode_text(data).lstrip()
    is_json = text.startswith(("{", "[")) or '"predictions":' in text.replace(" ", "")
    return _parse_noaa_json(text) if is_json else parse_table(data, TIDE_COLUMNS)


def _parse_noaa_json(text: str) -> Table:
    try:
        response = _NoaaResponse.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, detail["loc"]))
        cause = f"{location}: {detail['msg']}" if location else detail["msg"]
        raise InvalidInputError(f"This isn’t NOAA’s predictions JSON. {cause}.") from error
    if response.error:
        message = response.error.message.strip()[:MAX_NOAA_ERROR_LENGTH]
        raise InvalidInputError(f"This file is an error from NOAA: {message}")
    if not response.predictions:
        raise InvalidInputError("This file has no “predictions”.")
    if not any(entry.type for entry in response.predictions):
        raise InvalidInputError("This file marks no highs and lows. Ask NOAA for interval=hilo.")
    rows = [
        Row(
            None,
            line,
            {"date_time": entry.t, "time": "", "prediction": entry.v, "type": entry.type},
        )
        for line, entry in enumerate(response.predictions, start=1)
    ]
    return Table([Sheet(None, [], set(rows[0].cells), rows)], [])


def _parse_rows(
    rows: list[Row], report: UploadReport, time_zone: TideTimeZone, unit: TideUnit
) -> HeightsByTime:
    lows: HeightsByTime = {}
    highs: list[Decimal] = []
    for row in rows:
        parse_time = partial(
            _parse_tide_time, clock_text=row.cells["time"], time_zone=TIME_ZONES[time_zone]
        )
        occurs_at = report.parse_required(row, "date_time", parse_time)
        height_feet = report.parse_required(row, "prediction", partial(_parse_height, unit=unit))
        is_low = report.parse_required(row, "type", _parse_is_low)
        if occurs_at is None or height_feet is None or is_low is None:
            continue
        if not is_low:
            highs.append(height_feet)
        elif lows.setdefault(occurs_at, height_feet) != height_feet:
            report.add_error(row, "An earlier row gives another height for this time.")
    if not lows and not report.errors:
        report.add_error(None, "This file has no low tides.")
    if unit is TideUnit.FEET and highs and max(highs) < MIN_PLAUSIBLE_HIGH_FEET:
        report.add_error(None, "These heights look like meters. Choose meters as the unit.")
    if not report.errors:
        _warn_of_gaps(lows, report)
    return lows


def _warn_of_gaps(lows: HeightsByTime, report: UploadReport) -> None:
    """Day-first dates that were read month first show up as gaps of a month."""
    for earlier, later in pairwise(sorted(lows)):
        if later - earlier > MAX_EXPECTED_GAP:
            dates = f"{get_port_date(earlier):%b %d} and {get_port_date(later):%b %d}"
            report.add_warning(None, f"There are no lows between {dates}. Check the dates.")


def _parse_tide_time(date_text: str, *, clock_text: str, time_zone: dt.tzinfo) -> dt.datetime:
    if clock_text:
        date, time = cells.parse_date(date_text), cells.parse_time(clock_text)
        return dt.datetime.combine(date, time, time_zone).astimezone(dt.UTC)
    occurs_at = cells.parse_datetime(date_text, time_zone=time_zone)
    if ":" not in date_text:
        raise ValueError(f"{cells.quote_cell(date_text)} has no time of day.")
    return occurs_at


def _parse_height(text: str, *, unit: TideUnit) -> Decimal:
    try:
        # No tide reaches 1,000, so a comma is always the decimal mark.
        height = Decimal(text.replace(",", ".").replace("−", "-"))
        height_feet = height / METERS_PER_FOOT if unit is TideUnit.METERS else height
        is_in_range = MIN_HEIGHT_FEET <= height_feet <= MAX_HEIGHT_FEET  # Raises for NaN.
    except ArithmeticError:
        raise ValueError(f"{cells.quote_cell(text)} isn’t a number.") from None
    if not is_in_range:
        raise ValueError(f"{cells.quote_cell(text)} {unit} isn’t a tide here. Check the unit.")
    return height_feet.quantize(HEIGHT_PRECISION_FEET)


def _parse_is_low(text: str) -> bool:
    name = normalize_name(text)
    if name not in ("l", "ll", "low", "h", "hh", "high"):
        raise ValueError(f"{cells.quote_cell(text)} isn’t H or L.")
    return name.startswith("l")
