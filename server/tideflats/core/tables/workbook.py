"""Reads the cells of an .xlsx workbook as text."""

import datetime as dt
import io
import re
import zipfile
from collections.abc import Iterator

import openpyxl

from tideflats.core.errors import InvalidInputError
from tideflats.core.uploads import MEGABYTE

MAX_UNCOMPRESSED_BYTES = 64 * MEGABYTE
MAX_COLUMN_COUNT = 64
MAX_SHEET_LINE = 1_048_576

# The 1-based line number of a row, and its cells.
Record = tuple[int, list[str]]


def read_worksheets(data: bytes, max_record_count: int) -> dict[str, list[Record]]:
    """Return the non-empty rows of each visible sheet. Stops after `max_record_count` rows."""
    worksheets: dict[str, list[Record]] = {}
    try:
        with zipfile.ZipFile(io.BytesIO(data)) as archive:
            _check_size(archive, max_record_count)
        for count, (sheet_name, record) in enumerate(_iterate_records(data), start=1):
            worksheets.setdefault(sheet_name, []).append(record)
            if count >= max_record_count:
                break
    except InvalidInputError:
        raise
    except Exception as error:  # openpyxl has no common exception type for a damaged file.
        raise InvalidInputError(
            "This workbook can’t be read. Save it again as .xlsx or CSV."
        ) from error
    return worksheets


def _check_size(archive: zipfile.ZipFile, max_record_count: int) -> None:
    """Refuse an oversized workbook before openpyxl spends seconds on its cells."""
    if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise InvalidInputError("This workbook is too large. Split it, or save it as CSV.")
    # A lower bound: the rows whose last cell has a number, a shared string or an inline string.
    row_count = 0
    for member in archive.infolist():
        if member.filename.startswith("xl/worksheets/"):
            xml = archive.read(member)
            row_count += xml.count(b"</v></c></row>") - xml.count(b"<v></v></c></row>")
            row_count += xml.count(b"</is></c></row>")
    if row_count >= max_record_count:
        raise InvalidInputError(
            f"This workbook has too many rows: at least {row_count:,}, with any hidden sheets. "
            "Split it up."
        )


def _iterate_records(data: bytes) -> Iterator[tuple[str, Record]]:
    workbook = openpyxl.load_workbook(io.BytesIO(data), read_only=True, data_only=True)
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Explicit bounds override the sheet's declared dimensions, which exporters get wrong.
        rows = worksheet.iter_rows(max_row=MAX_SHEET_LINE, max_col=MAX_COLUMN_COUNT)
        for line, row in enumerate(rows, start=1):
            cells = [
                "" if cell.value is None else _format_cell(cell.value, cell.number_format)
                for cell in row
            ]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                yield worksheet.title, (line, cells)


def _format_cell(value: object, number_format: str) -> str:
    match value:
        case dt.datetime():
            # Spreadsheets store times as binary fractions, so 08:00 can arrive as 07:59:59.999.
            rounded = value + dt.timedelta(seconds=0.5)
            return rounded.strftime("%Y-%m-%d %H:%M:%S").removesuffix(" 00:00:00")
        case dt.time():
            return value.strftime("%H:%M")
        case dt.timedelta():
            hours, minutes = divmod(round(value.total_seconds() / 60), 60)
            return f"{hours}:{minutes:02}"
        case int() | float():
            # A format such as 0000 shows the leading zeros of a work number or a time.
            width = len(number_format) if re.fullmatch("0+", number_format) else 0
            return f"{value:.15g}".zfill(width)
        case _:
            return str(value)
