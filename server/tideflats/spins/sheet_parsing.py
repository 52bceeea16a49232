"""Turns an uploaded table into spin rows, grouped by week and list."""

import datetime as dt
import re
from collections import defaultdict
from contextlib import suppress
from functools import partial

from tideflats.core.enums import WorkerClass
from tideflats.core.errors import InvalidInputError
from tideflats.core.port_time import SATURDAY
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Row, Sheet, Table
from tideflats.core.tables.report import UploadReport
from tideflats.spins.models import SpinList
from tideflats.spins.schemas import MAX_NAME_LENGTH, SpinRow
from tideflats.spins.table_rows import (
    CLASS_COLUMN,
    WORK_NUMBER_COLUMN,
    add_unique_value,
    read_worker_class,
)

MAX_POSITION = 99_999

DAY_COLUMNS = (
    Column("sat", ("saturday",), is_required=True),
    Column("sun", ("sunday",), is_required=True),
    Column("mon", ("monday",), is_required=True),
    Column("tue", ("tues", "tuesday"), is_required=True),
    Column("wed", ("weds", "wednesday"), is_required=True),
    Column("thu", ("thur", "thurs", "thursday"), is_required=True),
    Column("fri", ("friday",), is_required=True),
)
SPIN_COLUMNS = (WORK_NUMBER_COLUMN, CLASS_COLUMN, Column("name", ("last name",)), *DAY_COLUMNS)

_TITLE_DATE = re.compile(
    r"\b([0-9]{1,4}[/-][0-9]{1,2}[/-][0-9]{1,4}|[A-Za-z]{3,9} [0-9]{1,2},? [0-9]{4})\b"
)
_BLANK_MARKS = {"-", "–", "—"}

# Week start and list.
SheetKey = tuple[dt.date, SpinList]
# Each sheet's rows, by work number.
ParsedSheets = dict[SheetKey, dict[str, SpinRow]]


def get_spin_list(worker_class: WorkerClass) -> SpinList:
    return SpinList.C if worker_class is WorkerClass.CASUAL else SpinList(worker_class)


def parse_spin_table(
    table: Table, report: UploadReport, week_start: dt.date | None
) -> ParsedSheets:
    if week_start and week_start.weekday() != SATURDAY:
        raise _create_week_error("A spin week starts on a Saturday.")
    sheets: ParsedSheets = defaultdict(dict)
    for sheet in (sheet for sheet in table.sheets if sheet.rows):
        sheet_week_start = _resolve_week_start(sheet, table, week_start)
        for row in sheet.rows:
            worker_class = read_worker_class(report, row)
            spin_row = _parse_row(report, row)
            if worker_class and spin_row:
                rows = sheets[sheet_week_start, get_spin_list(worker_class)]
                add_unique_value(rows, spin_row.work_number, spin_row, report, row)
    return dict(sorted(sheets.items()))


def _parse_row(report: UploadReport, row: Row) -> SpinRow | None:
    work_number = report.parse_required(row, "work_number", cells.parse_work_number)
    name = report.parse_optional(row, "name", partial(cells.parse_text, max_length=MAX_NAME_LENGTH))
    positions = [report.parse_optional(row, day.name, _parse_position) for day in DAY_COLUMNS]
    return SpinRow(work_number=work_number, name=name, positions=positions) if work_number else None


def _parse_position(text: str) -> int | None:
    return None if text in _BLANK_MARKS else cells.parse_integer(text, maximum=MAX_POSITION)


def _resolve_week_start(sheet: Sheet, table: Table, chosen_date: dt.date | None) -> dt.date:
    """A tab without a week in its title takes the week that the other tabs name."""
    title_dates = _find_title_saturdays([sheet]) or _find_title_saturdays(table.sheets)
    if chosen_date:
        if title_dates and chosen_date not in title_dates:
            raise _create_week_error(
                f"The title says the week of {min(title_dates):%m/%d/%Y}, "
                f"but you chose {chosen_date:%m/%d/%Y}. Change one of them."
            )
        return chosen_date
    if len(title_dates) != 1:
        raise _create_week_error(
            "Choose the week, or put its Saturday above the header, like “Week of 1/9/2027”."
        )
    return title_dates.pop()


def _find_title_saturdays(sheets: list[Sheet]) -> set[dt.date]:
    dates = set()
    for text in _TITLE_DATE.findall(" ".join(" ".join(sheet.title_lines) for sheet in sheets)):
        with suppress(ValueError):
            dates.add(cells.parse_date(text))
    return {date for date in dates if date.weekday() == SATURDAY}


def _create_week_error(message: str) -> InvalidInputError:
    return InvalidInputError(message, fields={"weekStart": message})
