import datetime as dt
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tideflats.core.tables import cells


@pytest.mark.parametrize(
    ("text", "expected"), [("20", 20), ("20.0", 20), ("20,0", 20), ("1,234", 1234), ("007", 7)]
)
def test_integer(text, expected):
    assert cells.parse_integer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("8", 480), ("8.5", 510), ("8,5", 510), ("8:30", 510), ("8 hrs", 480)]
)
def test_hours(text, expected):
    assert cells.parse_hours_as_minutes(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("$1,234.50", 123450), ("1.234,50", 123450), ("1 234,5", 123450), ("0.005", 1), ("58", 5800)],
)
def test_money(text, expected):
    assert cells.parse_money_as_cents(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("8 AM", "08:00"),
        ("6:30p.m.", "18:30"),
        ("12 AM", "00:00"),
        ("12 PM", "12:00"),
        ("0700", "07:00"),
        ("700", "07:00"),
        ("18", "18:00"),
        ("18:00:00", "18:00"),
    ],
)
def test_time(text, expected):
    assert cells.parse_time(text) == dt.time.fromisoformat(expected)


@pytest.mark.parametrize(
    "text", ["2027-01-09", "1/9/2027", "01/09/27", "Jan 9, 2027", "Sat, 9 January 2027", "9-Jan-27"]
)
def test_date(text):
    assert cells.parse_date(text) == dt.date(2027, 1, 9)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1/12/2027 5:30", "2027-01-12T13:30Z"),
        ("7/12/2027 5:30 PM", "2027-07-13T00:30Z"),
        ("2027-01-12T05:30:00Z", "2027-01-12T05:30Z"),
        ("2027-01-12 05:30-05:00", "2027-01-12T10:30Z"),
        ("2027-01-12", "2027-01-12T08:00Z"),
    ],
)
def test_datetime_is_port_time_unless_it_has_an_offset(text, expected):
    assert cells.parse_datetime(text) == dt.datetime.fromisoformat(expected)


@pytest.mark.parametrize(
    ("parse", "text"),
    [
        (cells.parse_integer, "1.234"),
        (cells.parse_integer, "2.5"),
        (cells.parse_integer, "-1"),
        (cells.parse_integer, "1e3"),
        (cells.parse_money_as_cents, "1.234"),
        (cells.parse_hours_as_minutes, "8:75"),
        (cells.parse_time, "13 PM"),
        (cells.parse_time, "24:30"),
        (cells.parse_time, "0.25"),
        (cells.parse_date, "2/30/2027"),
        (cells.parse_date, "31/1/2027"),
    ],
)
def test_invalid_or_ambiguous_text_is_quoted_in_the_error(parse, text):
    with pytest.raises(ValueError, match=f"“{text}”"):
        parse(text)


@pytest.mark.parametrize(
    ("parse", "result_type"),
    [
        (cells.parse_integer, int),
        (cells.parse_hours_as_minutes, int),
        (cells.parse_money_as_cents, int),
        (cells.parse_time, dt.time),
        (cells.parse_datetime, dt.datetime),
    ],
)
@given(text=st.text("0123456789.,:/-+ $apmTZ", max_size=30))
def test_parser_returns_a_value_or_raises_value_error(parse, result_type, text):
    with suppress(ValueError):
        assert isinstance(parse(text), result_type)
