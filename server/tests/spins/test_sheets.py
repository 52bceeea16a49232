import datetime as dt

import pytest

from tests.support import build_workbook
from tideflats.spins.sheets import list_spin_coverage

TAB_HEADER = ["Reg #", "Sat", "Sun", "Mon", "Tue", "Wed", "Thu", "Fri"]


async def list_sheets(editor):
    sheets = (await editor.get("/spin-sheets")).json()
    return [(sheet["weekStart"], sheet["spinList"], sheet["workerCount"]) for sheet in sheets]


async def test_second_upload_replaces_only_that_list_and_week(editor, upload_spins):
    await upload_spins("101,A,1,,,,,,", "201,B,1,,,,,,", "202,B,2,,,,,,")
    await upload_spins("201,B,1,,,,,,", "202,B,2,,,,,,", title="Week of 1/16/2027")

    await upload_spins("203,B,1,,,,,,")

    assert await list_sheets(editor) == [
        ("2027-01-16", "B", 2),
        ("2027-01-09", "A", 1),
        ("2027-01-09", "B", 1),
    ]


async def test_replaced_sheet_drops_its_old_rows(upload_spins, get_spin_days):
    await upload_spins("201,B,,,,5,,,")
    await upload_spins("203,B,,,,5,,,")

    assert (await get_spin_days("201"))["2027-01-12"]["status"] == "notOnSheet"


async def test_dry_run_previews_what_it_would_replace(upload_spins):
    await upload_spins("201,B,1,,,,,,", "202,B,2,,,,,,")

    response = await upload_spins("0203,B,7,-,,,,,9", dryRun=True)

    assert response.json()["sheets"] == [
        {
            "weekStart": "2027-01-09",
            "spinList": "B",
            "workerCount": 1,
            "replacedWorkerCount": 2,
            "firstRows": [{"workNumber": "0203", "name": None, "positions": [7, *[None] * 5, 9]}],
        }
    ]


async def test_dry_run_writes_nothing(editor, upload_spins):
    await upload_spins("201,B,1,,,,,,", dryRun=True)

    assert await list_sheets(editor) == []


async def test_errors_name_line_and_column(upload_spins):
    response = await upload_spins("12,B,1,,,,,,", "201,X,1,,,,,,", "202,B,,,x,,,,", dryRun=True)

    errors = response.json()["report"]["errors"]
    assert [(error["line"], error["column"]) for error in errors] == [
        (3, "work_number"),
        (4, "class"),
        (5, "mon"),
    ]


async def test_upload_with_an_error_keeps_the_old_sheet(editor, upload_spins):
    await upload_spins("201,B,1,,,,,,", "202,B,2,,,,,,")

    response = await upload_spins("203,B,1,,,,,,", "204,B,x,,,,,,")

    assert (response.status_code, await list_sheets(editor)) == (422, [("2027-01-09", "B", 2)])


async def test_identical_repeat_counts_once(editor, upload_spins):
    await upload_spins("201,B,1,,,,,,", "201,B,1,,,,,,")

    assert await list_sheets(editor) == [("2027-01-09", "B", 1)]


async def test_conflicting_repeat_is_an_error(upload_spins):
    response = await upload_spins("201,B,1,,,,,,", "201,B,2,,,,,,")

    assert list(response.json()["fields"]) == ["Line 4, work_number"]


async def test_workbook_tabs_name_the_lists_and_share_one_title(editor):
    workbook = build_workbook(
        {
            "A list": [["Week of", dt.date(2027, 1, 9)], TAB_HEADER, [101, 1, 2, 3, 4, 5, 6, 7]],
            "B": [TAB_HEADER, [201, 1], [202, 2]],
            "Casuals": [TAB_HEADER, [301, 1]],
        }
    )

    await editor.post("/spin-sheets", content=workbook)

    assert await list_sheets(editor) == [
        ("2027-01-09", "A", 1),
        ("2027-01-09", "B", 2),
        ("2027-01-09", "C", 1),
    ]


@pytest.mark.parametrize(
    ("title", "params"),
    [
        ("Spins", {"weekStart": "2027-01-09"}),
        ("Spins January 9 2027", {}),
        ("Printed 1/7/2027 for 1/9/27 to 1/15/27", {}),
    ],
)
async def test_week_comes_from_parameter_or_title(editor, upload_spins, title, params):
    await upload_spins("201,B,1,,,,,,", title=title, **params)

    assert await list_sheets(editor) == [("2027-01-09", "B", 1)]


@pytest.mark.parametrize(
    ("title", "params"),
    [
        ("Spins", {}),
        ("Spins", {"weekStart": "2027-01-11"}),
        ("Week of 1/9/2027", {"weekStart": "2027-01-16"}),
        ("Printed 1/2/2027 for 1/9/2027", {}),
    ],
)
async def test_uncertain_week_is_refused(upload_spins, title, params):
    response = await upload_spins("201,B,1,,,,,,", title=title, **params)

    assert list(response.json()["fields"]) == ["weekStart"]


async def test_past_week_gets_a_warning(upload_spins):
    response = await upload_spins("201,B,1,,,,,,", title="Week of 1/2/2027")

    [warning] = response.json()["report"]["warnings"]
    assert warning["message"] == "The week of 01/02/2027 is already over."


async def test_dropped_leading_zero_gets_a_warning(upload_spins):
    await upload_spins("0412,A,1,,,,,,")

    response = await upload_spins("412,A,1,,,,,,", title="Week of 1/16/2027")

    [warning] = response.json()["report"]["warnings"]
    assert warning["message"].startswith("412 was 0412 on an earlier sheet.")


async def test_deleted_sheet_is_not_posted(editor, upload_spins, get_spin_days):
    await upload_spins("201,B,1,2,3,4,5,6,7")

    await editor.delete("/spin-sheets/2027-01-09/B")

    assert (await get_spin_days("201"))["2027-01-12"]["status"] == "notPosted"


async def test_upload_makes_clients_refetch(upload_spins, worker, connect_socket):
    socket = await connect_socket(worker)

    await upload_spins("201,B,1,,,,,,")

    assert [await socket.receive_event(), await socket.receive_event()] == [
        ("resource:changed", {"tag": "Spins"}),
        ("resource:changed", {"tag": "WatchList"}),
    ]


async def test_coverage_is_the_last_friday_of_each_list(db, upload_spins):
    await upload_spins("101,A,1,,,,,,", "201,B,1,,,,,,")
    await upload_spins("101,A,1,,,,,,", title="Week of 1/16/2027")

    coverage = await list_spin_coverage(db)

    assert [item.last_date for item in coverage] == [
        dt.date(2027, 1, 22),
        dt.date(2027, 1, 15),
        None,
    ]
