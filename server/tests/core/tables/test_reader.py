import csv
import datetime as dt
import io
import zipfile

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support import build_workbook
from tideflats.core.errors import InvalidInputError
from tideflats.core.tables.reader import Column, parse_table

COLUMNS = (Column("name", ("ship",), is_required=True), Column("count", ("qty",)))
CLEAN_TEXT = "name,count\nSeñora’s Pride,4\n"
CLEAN_CELLS = [{"name": "Señora’s Pride", "count": "4"}]


def read_cells(data):
    table = parse_table(data.encode() if isinstance(data, str) else data, COLUMNS)
    return [row.cells for row in table.rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_result(encoding):
    assert read_cells(CLEAN_TEXT.encode(encoding)) == CLEAN_CELLS


@pytest.mark.parametrize(
    "text",
    [
        "name;count\r\nSeñora’s Pride;4\r\n",
        "name\tcount\rSeñora’s Pride\t4",
        "sep=|\nname|count\nSeñora’s Pride|4\n",
        "Ships, week of 1/9\n\n,\nname,count\n\nSeñora’s Pride,4\n,\n",
        "QTY,Agent, Ship: \n4,x,  Señora’s   Pride\n",
        'name, count\n"Señora’s\nPride", "4",,\n',
        "name,count\nSeñora’s Pride,4\nname,count\n",
        "name,count\nSeñora’s Pride,4\nTotal,4\n",
    ],
)
def test_layout_does_not_change_the_result(text):
    assert read_cells(text) == CLEAN_CELLS


def test_missing_cell_is_blank():
    assert read_cells("name,count\nHeron\n") == [{"name": "Heron", "count": ""}]


def test_line_numbers_count_titles_blank_lines_and_multi_line_cells():
    table = parse_table(b'Title\nname,count\n"A\nB",1\n\nC,2\n', COLUMNS)

    assert [row.line for row in table.rows] == [3, 6]


def test_title_lines_are_kept():
    table = parse_table(b"Week of 1/9/2027,,\n\nname,count\nA,1\n", COLUMNS)

    assert table.sheets[0].title_lines == ["Week of 1/9/2027"]


@pytest.mark.parametrize(
    ("data", "expected_message"),
    [
        (b"count\n4\n", "header row with these columns: name"),
        (b"name,count\n", "header but no rows"),
        (b"name,count,Name\nA,1,B\n", "Line 1 names the column “name” twice"),
        (b"name,count\nA,1\nHeron, The,4\n", "Line 3 has more cells than the header"),
        (b'name,count\nA,1\n"B,2\nC,3\n', "Line 3 has a quotation mark"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "old or password-protected Excel file"),
        pytest.param(b"name," * 20_000, "Line 1 has more than 16,384 cells", id="wide"),
        (b"PK\x03\x04damaged", "workbook can’t be read"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "isn’t text"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(data, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        parse_table(data, COLUMNS)


def test_fifty_thousand_rows_are_read():
    assert len(read_cells("name\n" + "A\n" * 50_000)) == 50_000


def test_one_more_row_is_refused():
    with pytest.raises(InvalidInputError, match="more than 50,000 rows"):
        read_cells("name\n" + "A\n" * 50_001)


def test_every_sheet_with_a_header_is_read():
    sheets = {"A": [["name"], ["One"]], "Notes": [["Read me"]], "B": [[], ["ship"], ["Two"]]}

    table = parse_table(build_workbook(sheets), COLUMNS)

    assert [(row.sheet_name, row.line) for row in table.rows] == [("A", 2), ("B", 3)]
    assert table.skipped_sheet_names == ["Notes"]


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (20.0, "General", "20"),
        (8.1 + 0.2, "General", "8.3"),
        (412, "0000", "0412"),
        (dt.time(7, 0), "h:mm AM/PM", "07:00"),
        (dt.timedelta(hours=8, minutes=30), "[h]:mm", "8:30"),
        (dt.date(2027, 1, 9), "m/d/yy", "2027-01-09"),
        (46396.25, "m/d/yy h:mm", "2027-01-09 06:00:00"),
    ],
)
def test_workbook_cell_becomes_text(value, number_format, expected_text):
    workbook = openpyxl.Workbook()
    workbook.active.append(["name"])
    workbook.active.cell(2, 1, value).number_format = number_format
    buffer = io.BytesIO()
    workbook.save(buffer)

    assert read_cells(buffer.getvalue())[0]["name"] == expected_text


def test_workbook_that_expands_past_the_limit_is_refused():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", b" " * 65 * 1024 * 1024)

    with pytest.raises(InvalidInputError, match="workbook is too large"):
        read_cells(buffer.getvalue())


def build_sheet_archive(row_xml, row_count):
    """Only the sheet: openpyxl cannot open it, so a test sees whether parsing was reached."""
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", row_xml * row_count)
    return buffer.getvalue()


@pytest.mark.parametrize("cell_xml", ["<c><v>1</v></c>", "<c><is><t>a</t></is></c>"])
def test_workbook_with_too_many_rows_is_refused_before_parsing(cell_xml):
    with pytest.raises(InvalidInputError, match="too many rows: at least 60,000"):
        read_cells(build_sheet_archive(f"<row>{cell_xml}</row>", 60_000))


@pytest.mark.parametrize("cell_xml", ['<c s="1"/>', "<c><f>A1</f><v></v></c>"])
def test_rows_without_values_do_not_count_as_too_many(cell_xml):
    with pytest.raises(InvalidInputError, match="workbook can’t be read"):
        read_cells(build_sheet_archive(f"<row>{cell_xml}</row>", 60_000))


@given(
    names=st.lists(st.text('ab,;|"é’', min_size=1), min_size=1),
    delimiter=st.sampled_from(",;\t|"),
)
def test_any_text_that_a_spreadsheet_writes_is_read_back(names, delimiter):
    buffer = io.StringIO()
    rows = [["name", "count"], *([name, "1"] for name in names)]
    csv.writer(buffer, delimiter=delimiter).writerows(rows)

    assert [cells["name"] for cells in read_cells(buffer.getvalue())] == names
