import pytest

from tideflats.reference_data.built_in import build_built_in_tables
from tideflats.reference_data.service import TerminalLookup, install_built_in_tables

TABLES = build_built_in_tables()
HOLIDAYS = {str(holiday.date): holiday for holiday in TABLES.holidays}


async def test_new_database_serves_the_tables_that_the_app_bundles(worker):
    assert (await worker.get("/reference-data")).json() == TABLES.model_dump(mode="json")


async def test_later_migration_keeps_editors_changes(editor, db):
    await editor.delete("/holidays/2026-11-11")

    await install_built_in_tables(db)
    await db.commit()

    holidays = (await editor.get("/reference-data")).json()["holidays"]
    assert "2026-11-11" not in [holiday["date"] for holiday in holidays]


def test_paid_holidays_of_2026():
    dates = [
        date[5:] for date, day in HOLIDAYS.items() if day.date.year == 2026 and day.pay_minutes
    ]

    assert dates == [
        *("01-01", "01-19", "02-16", "03-31", "05-25", "06-19", "07-06"),
        *("07-28", "09-07", "11-11", "11-26", "12-24", "12-25", "12-31"),
    ]


def test_later_holiday_moves_on_when_two_share_a_monday():
    assert (HOLIDAYS["2022-12-26"].name, HOLIDAYS["2022-12-27"].name) == (
        "Christmas Eve",
        "Christmas",
    )


def test_bloody_thursday_has_no_holiday_pay():
    assert HOLIDAYS["2028-07-05"].pay_minutes == 0


def test_paid_holiday_stands_over_bloody_thursday():
    assert HOLIDAYS["2027-07-05"].name == "Independence Day"


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("p-4", "husky"),
        ("Husky Terminal", "husky"),
        ("EB#1", "east-blair-one"),
        ("Terminal 7", "terminal-7"),
        ("SSAT", "west-sitcum"),
        ("CG", "temco"),
    ],
)
def test_terminal_is_found_by_name_or_alias(name, expected_id):
    assert TerminalLookup(TABLES.terminals).find_terminal(name).id == expected_id
