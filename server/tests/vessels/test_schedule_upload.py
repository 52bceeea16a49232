import asyncio
import datetime as dt

import pytest
import time_machine

from tests.support import build_workbook

HEADER = "Harbor,Terminal,Vessel Name,Voyage,Vessel Type,ETA,ETD,Status"
STAR = "Tacoma,WST,EXAMPLE STAR,,Container,1/12/2027 5:30,1/13/2027 22:00,In transit"
LILY = "Tacoma,Blair,EXAMPLE LILY,114,Car Carrier,1/15/2027 1:30,1/16/2027 20:00,"
CRUISE = "Seattle,T91,EXAMPLE DREAM,,Cruise,1/17/2027 6:00,1/17/2027 16:00,"


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(dt.datetime(2027, 1, 11, 16, tzinfo=dt.UTC)) as traveller:
        yield traveller


@pytest.fixture
def upload_rows(editor):
    async def upload(*rows, **params):
        content = "\n".join([HEADER, *rows])
        return await editor.post("/vessel-calls/table", content=content, params=params)

    return upload


@pytest.fixture
def list_calls(client):
    async def get_list(*fields):
        response = await client.get("/vessel-calls?firstDate=2026-12-01&lastDate=2027-03-31")
        return [tuple(call[field] for field in fields) for call in response.json()]

    return get_list


async def test_times_are_port_time(upload_rows, list_calls):
    await upload_rows(STAR)

    assert await list_calls("vesselName", "terminalId", "arrive", "depart") == [
        ("EXAMPLE STAR", "west-sitcum", "2027-01-12T13:30:00Z", "2027-01-14T06:00:00Z")
    ]


async def test_workbook_gives_the_same_call(editor, list_calls):
    arrive = dt.datetime.fromisoformat("2027-01-12T05:30")
    rows = [
        ["Vessel schedule"],
        ["Terminal", "Vessel Name", "ETA"],
        ["WST", "EXAMPLE STAR", arrive],
    ]

    await editor.post("/vessel-calls/table", content=build_workbook({"Schedule": rows}))

    assert await list_calls("terminalId", "arrive") == [("west-sitcum", "2027-01-12T13:30:00Z")]


async def test_dry_run_lists_changes_and_writes_nothing(upload_rows, list_calls):
    await upload_rows(STAR, LILY)

    response = await upload_rows(STAR.replace("5:30", "9:00"), dryRun=True)

    changes = [(change["action"], change["vesselName"]) for change in response.json()["changes"]]
    assert changes == [("moved", "EXAMPLE STAR"), ("cancelled", "EXAMPLE LILY")]
    assert await list_calls("arrive") == [("2027-01-12T13:30:00Z",), ("2027-01-15T09:30:00Z",)]


async def test_repeated_and_overlapping_rows_are_one_call(upload_rows, list_calls):
    await upload_rows(STAR, STAR, STAR.replace("5:30", "7:00").replace("22:00", "23:00"))

    assert await list_calls("arrive", "depart") == [
        ("2027-01-12T13:30:00Z", "2027-01-14T07:00:00Z")
    ]


async def test_seattle_cargo_is_skipped_and_its_cruise_call_kept(upload_rows, list_calls):
    await upload_rows("Seattle,T18,EXAMPLE BRIDGE,,Container,1/14/2027 4:00,,", CRUISE)

    assert await list_calls("vesselType", "terminalId") == [("cruise", "pier-91")]


async def test_unspecified_terminal_is_a_call_without_one(upload_rows, list_calls):
    response = await upload_rows(STAR.replace("WST", "Unspecified"))

    assert response.json()["report"]["warnings"] == []
    assert await list_calls("terminalId") == [(None,)]


async def test_unknown_terminal_is_a_warning(upload_rows):
    response = await upload_rows(STAR.replace("WST", "Pier 99"))

    (warning,) = response.json()["report"]["warnings"]
    assert (warning["line"], warning["column"]) == (2, "terminal")


async def test_same_file_again_changes_nothing(upload_rows):
    await upload_rows(STAR, LILY)

    result = (await upload_rows(STAR, LILY)).json()

    assert (result["unchangedCount"], result["changes"]) == (2, [])


async def test_concurrent_uploads_do_not_double_calls(upload_rows, list_calls):
    await asyncio.gather(upload_rows(STAR), upload_rows(STAR))

    assert await list_calls("vesselName") == [("EXAMPLE STAR",)]


async def test_slipped_eta_moves_the_call(upload_rows, list_calls):
    await upload_rows(STAR)
    ((call_id,),) = await list_calls("id")

    await upload_rows(STAR.replace("1/12/", "1/17/").replace("1/13/", "1/18/"))

    assert await list_calls("id", "arrive") == [(call_id, "2027-01-17T13:30:00Z")]


async def test_call_that_slips_past_its_old_etd_is_moved(upload_rows, list_calls, clock):
    await upload_rows(STAR)
    clock.shift(dt.timedelta(days=3))

    await upload_rows(STAR.replace("1/12/", "1/15/").replace("1/13/", "1/16/"))

    assert await list_calls("arrive") == [("2027-01-15T13:30:00Z",)]


async def test_weekly_ships_next_call_keeps_its_past_one(upload_rows, list_calls, clock):
    await upload_rows(STAR)
    clock.shift(dt.timedelta(days=4))

    await upload_rows(STAR.replace("1/12/", "1/19/").replace("1/13/", "1/20/"))

    assert await list_calls("arrive") == [("2027-01-12T13:30:00Z",), ("2027-01-19T13:30:00Z",)]


async def test_missing_call_is_cancelled(upload_rows, list_calls):
    await upload_rows(STAR, LILY)

    await upload_rows(STAR)

    assert await list_calls("vesselName") == [("EXAMPLE STAR",)]


async def test_row_marked_cancelled_cancels_its_call(upload_rows, list_calls):
    await upload_rows(STAR, LILY)

    await upload_rows(STAR, f"{LILY}Cancelled")

    assert await list_calls("vesselName") == [("EXAMPLE STAR",)]


async def test_upload_keeps_a_call_that_an_editor_added(upload_rows, list_calls, create_call):
    await create_call("EXAMPLE EXTRA")

    await upload_rows(STAR)

    assert await list_calls("vesselName") == [("EXAMPLE EXTRA",), ("EXAMPLE STAR",)]


async def test_cruise_file_keeps_cargo_calls(upload_rows, list_calls):
    await upload_rows(STAR)

    await upload_rows(CRUISE)

    assert await list_calls("vesselName") == [("EXAMPLE STAR",), ("EXAMPLE DREAM",)]


@pytest.mark.parametrize("month", ["12/{}/2026", "3/{}/2027"], ids=["past", "future"])
async def test_file_of_another_month_keeps_this_months_calls(upload_rows, list_calls, month):
    await upload_rows(STAR)

    await upload_rows(
        f"Tacoma,Blair,EXAMPLE LILY,,Car Carrier,{month.format(3)},{month.format(4)},"
    )

    assert sorted(await list_calls("vesselName")) == [("EXAMPLE LILY",), ("EXAMPLE STAR",)]


async def test_unspecified_terminal_keeps_the_known_one(upload_rows, list_calls):
    await upload_rows(STAR)

    await upload_rows(STAR.replace("WST", "Unspecified").replace("5:30", "9:00"))

    assert await list_calls("terminalId") == [("west-sitcum",)]


async def test_bad_row_refuses_the_file_and_cancels_nothing(upload_rows, list_calls):
    await upload_rows(STAR, LILY)

    response = await upload_rows(STAR, LILY.replace("1/16/2027", "1/14/2027"))

    assert response.json()["message"] == (
        "Nothing was saved. Line 3, etd: The ship can’t sail before it arrives."
    )
    assert len(await list_calls("id")) == 2


async def test_file_without_port_calls_is_refused(upload_rows):
    response = await upload_rows("Seattle,T18,EXAMPLE BRIDGE,,Container,1/14/2027 4:00,,")

    assert response.json()["message"] == (
        "Nothing was saved. File: This file has no Tacoma calls and no cruise calls."
    )


async def test_row_with_an_undecided_eta_is_skipped(upload_rows, list_calls):
    await upload_rows(STAR, "Tacoma,Blair,EXAMPLE LILY,,Car Carrier,TBD,TBD,")

    assert await list_calls("vesselName") == [("EXAMPLE STAR",)]


async def test_schedule_past_the_call_limit_is_refused(upload_rows):
    response = await upload_rows(*[STAR] * 5001)

    assert response.json()["message"] == (
        "A schedule holds at most 5,000 calls. Leave out the calls that are furthest ahead."
    )
