"""Reads CSV, TSV, pasted text or an .xlsx workbook into rows of named text cells."""

import asyncio
import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from tideflats.core.errors import InvalidInputError
from tideflats.core.tables.workbook import MAX_SHEET_LINE, Record, read_worksheets
from tideflats.core.text import decode_text, normalize_name
from tideflats.core.uploads import MEGABYTE

MAX_TABLE_BYTES = 10 * MEGABYTE
MAX_ROW_COUNT = 50_000
TOO_MANY_ROWS_MESSAGE = f"This table has more than {MAX_ROW_COUNT:,} rows. Split it up."
# The header is searched for among this many non-empty rows at the top of each sheet.
HEADER_SEARCH_ROW_COUNT = 30
# Leaves room for the titles and headers of all sheets.
MAX_RECORD_COUNT = MAX_ROW_COUNT + 1_000

# The delimiter is chosen from this much text, which holds the header of any real file.
DELIMITER_SAMPLE_LENGTH = 256 * 1024
# As wide as a spreadsheet can be.
MAX_CELLS_PER_ROW = 16_384

DELIMITERS = ",\t;|"
_TOTAL_ROW = re.compile(r"(grand |sub)?totals?:?\s[\s0-9.,:$]+", re.IGNORECASE)
ZIP_SIGNATURE = b"PK\x03\x04"
LEGACY_WORKBOOK_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Column:
    """Headers match `name` or an alias, ignoring case, spaces and punctuation."""

    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


@dataclass(frozen=True, slots=True)
class Row:
    sheet_name: str | None
    line: int
    # Has every declared column; a missing or blank cell is "".
    cells: dict[str, str]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    # The text of the rows above the header.
    title_lines: list[str]
    # The declared columns that the header has.
    column_names: set[str]
    rows: list[Row]


@dataclass(frozen=True)
class Table:
    sheets: list[Sheet]
    # Sheets of a workbook that have content but no header with the required columns.
    skipped_sheet_names: list[str]

    @property
    def rows(self) -> list[Row]:
        return [row for sheet in self.sheets for row in sheet.rows]


async def read_table(data: bytes, columns: Sequence[Column]) -> Table:
    """Parse `data` off the event loop. Raises InvalidInputError if it is unusable as a whole."""
    return await asyncio.to_thread(parse_table, data, columns)


def parse_table(data: bytes, columns: Sequence[Column]) -> Table:
    if data.startswith(LEGACY_WORKBOOK_SIGNATURE):
        raise InvalidInputError(
            "This is an old or password-protected Excel file. Save it as .xlsx or CSV."
        )
    grids: dict[str | None, list[Record]] = {}
    if data.startswith(ZIP_SIGNATURE):
        grids.update(read_worksheets(data, MAX_RECORD_COUNT).items())
    else:
        grids[None] = _read_delimited_text(decode_text(data), columns)

    sheets = []
    skipped_sheet_names = []
    for name, records in grids.items():
        if sheet := _build_sheet(name, records, columns):
            sheets.append(sheet)
        elif name:
            skipped_sheet_names.append(name)
    if not sheets:
        raise _create_header_error(next(iter(grids.values()), []), columns)

    row_count = sum(len(sheet.rows) for sheet in sheets)
    if row_count > MAX_ROW_COUNT or sum(map(len, grids.values())) >= MAX_RECORD_COUNT:
        raise InvalidInputError(TOO_MANY_ROWS_MESSAGE)
    if row_count == 0:
        raise InvalidInputError("This table has a header but no rows.")
    return Table(sheets, skipped_sheet_names)


def _read_delimited_text(text: str, columns: Sequence[Column]) -> list[Record]:
    if max(text.count("\n"), text.count("\r")) > MAX_SHEET_LINE:
        raise InvalidInputError(TOO_MANY_ROWS_MESSAGE)

    def count_header_matches(delimiter: str) -> int:
        records = _iterate_records(text[:DELIMITER_SAMPLE_LENGTH], delimiter, is_strict=False)
        return len(_find_header(islice(records, HEADER_SEARCH_ROW_COUNT), columns)[1])

    delimiter = max(DELIMITERS, key=count_header_matches)
    return list(islice(_iterate_records(text, delimiter, is_strict=True), MAX_RECORD_COUNT))


def _iterate_records(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Record]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    line = 1
    try:
        for cells in reader:
            if len(cells) > MAX_CELLS_PER_ROW:
                raise InvalidInputError(f"Line {line} has more than {MAX_CELLS_PER_ROW:,} cells.")
            if "".join(cells).strip():
                yield line, cells
            line = reader.line_num + 1
    except csv.Error as error:
        if is_strict:
            raise InvalidInputError(
                f"Line {line} has a quotation mark out of place, or a cell that is far too long."
            ) from error


def _find_header(
    records: Iterable[Record], columns: Sequence[Column]
) -> tuple[int, dict[str, list[int]]]:
    """Return the index of the record that names the most columns, and their cell indexes."""
    # A column's own name outranks its aliases, and an earlier alias outranks a later one.
    labels = {
        column.name: [normalize_name(label) for label in (column.name, *column.aliases)]
        for column in columns
    }
    best_index = 0
    best_matches: dict[str, list[int]] = {}
    for record_index, (_, cells) in enumerate(records):
        cell_indexes: dict[str, list[int]] = {}
        for cell_index, cell in enumerate(cells):
            cell_indexes.setdefault(normalize_name(cell), []).append(cell_index)
        matches = {}
        for name, column_labels in labels.items():
            if label := next((label for label in column_labels if label in cell_indexes), None):
                matches[name] = cell_indexes[label]
        if len(matches) > len(best_matches):
            best_index, best_matches = record_index, matches
    return best_index, best_matches


def _build_sheet(
    name: str | None, records: list[Record], columns: Sequence[Column]
) -> Sheet | None:
    header_index, matches = _find_header(records[:HEADER_SEARCH_ROW_COUNT], columns)
    if not matches or any(column.is_required and column.name not in matches for column in columns):
        return None
    header_line, header_cells = records[header_index]
    for column_name, cell_indexes in matches.items():
        if len(cell_indexes) > 1:
            raise InvalidInputError(
                f"Line {header_line} names the column “{column_name}” twice. Remove one."
            )

    rows = []
    for line, cells in records[header_index + 1 :]:
        # Printed reports repeat the header on each page, and end with a total.
        if cells == header_cells or _TOTAL_ROW.fullmatch(" ".join(cells).strip()):
            continue
        if name is None and any(cell.strip() for cell in cells[len(header_cells) :]):
            raise InvalidInputError(
                f"Line {line} has more cells than the header. "
                "Put quotation marks around text that has a comma."
            )
        values = {column.name: "" for column in columns}
        for column_name, (cell_index,) in matches.items():
            if cell_index < len(cells):
                values[column_name] = " ".join(cells[cell_index].split())
        if any(values.values()):
            rows.append(Row(name, line, values))
    title_lines = [" ".join(" ".join(cells).split()) for _, cells in records[:header_index]]
    return Sheet(name, title_lines, set(matches), rows)


def _create_header_error(records: list[Record], columns: Sequence[Column]) -> InvalidInputError:
    _, matches = _find_header(records[:HEADER_SEARCH_ROW_COUNT], columns)
    missing_names = [
        column.name for column in columns if column.is_required and column.name not in matches
    ]
    expected_names = ", ".join(missing_names or [column.name for column in columns])
    return InvalidInputError(
        f"The table needs a header row with these columns: {expected_names}.",
        code="missing_columns",
    )
