import datetime as dt

import pytest

from tests.boards.builders import get_date
from tests.support import build_workbook

HEADER = "terminal,ship,job_code,headcount,start_time,hours,ot_hours,note\n"


@pytest.fixture
def upload(editor):
    async def upload_table(content, **params):
        identity = {"date": get_date(), "session": "Day", "kind": "final"}
        return (
            await editor.post("/boards/table", params=identity | params, content=content)
        ).json()

    return upload_table


async def test_row_becomes_a_job(upload, get_latest):
    await upload(HEADER + "P4,SALISH STAR,Hustler driver,14,8:00 AM,8,1:30,Three cranes\n")

    (job,) = (await get_latest())["jobs"]

    assert job == {
        "id": job["id"],
        "terminalId": "husky",
        "vesselName": "SALISH STAR",
        "jobCode": "HUST",
        "title": "Hustler driver",
        "headcount": 14,
        "startTime": "08:00",
        "minutes": 480,
        "otMinutes": 90,
        "payLines": None,
        "note": "Three cranes",
        "headcountChange": None,
        "isNew": False,
    }


async def test_blank_hours_mean_the_standard_shift(upload):
    (job,) = (await upload(HEADER + "PCT,,STRAD,7,0700,,,\n"))["board"]["jobs"]

    assert (job["minutes"], job["otMinutes"]) == (None, None)


@pytest.mark.parametrize(
    ("text", "expected_time"), [("7/8 AM", "07:00"), ("5/6 pm", "17:00"), ("0700/0800", "07:00")]
)
async def test_split_start_takes_the_first_time_and_keeps_the_text(upload, text, expected_time):
    (job,) = (await upload(f"{HEADER}PCT,,STRAD,7,{text},,,Rail\n"))["board"]["jobs"]

    assert (job["startTime"], job["note"]) == (expected_time, f"Starts {text} · Rail")


async def test_bare_hour_on_a_night_board_is_refused_as_ambiguous(upload):
    error = await upload(HEADER + "PCT,,STRAD,7,6:00,,,\n", session="Night")

    assert error["fields"] == {"Line 2, start_time": "“6:00” needs AM or PM on a Night board."}


async def test_workbook_with_time_cells_is_read(upload):
    rows = [["Pier", "Job", "Workers", "Start"], ["WUT", "CRANE", 6, dt.time(7, 30)]]

    (job,) = (await upload(build_workbook({"Day": rows})))["board"]["jobs"]

    assert (job["headcount"], job["startTime"]) == (6, "07:30")


async def test_dry_run_names_every_bad_cell_by_line(upload):
    rows = "P4,,LASH,20,8 AM,,,\n\nAtlantis,,LASH,many,8 AM,,,\nP4,,,4,25:00,13,,\n"

    report = (await upload(HEADER + rows, dryRun=True))["report"]

    assert [(error["line"], error["column"]) for error in report["errors"]] == [
        (4, "headcount"),
        (4, "terminal"),
        (5, "job_code"),
        (5, "start_time"),
        (5, "hours"),
    ]


async def test_dry_run_returns_bad_rows_as_typed(upload):
    publication = await upload(HEADER + "Atlantis,,LASH,many,8 AM,,,\n", dryRun=True)

    assert (publication["board"], publication["rows"][0]["headcount"]) == (None, "many")


async def test_bad_row_publishes_nothing(upload, get_latest):
    error = await upload(HEADER + "P4,,LASH,20,8 AM,,,\nP4,,LASH,2.5,8 AM,,,\n")

    assert error["message"] == (
        "Nothing was saved. Line 3, headcount: “2.5” isn’t a whole number from 0 to 999."
    )
    assert await get_latest() is None


async def test_board_of_a_thousand_lines_is_published(upload):
    publication = await upload(HEADER + "P4,,LASH,1,8 AM,,,\n" * 1000)

    assert len(publication["board"]["jobs"]) == 1000


async def test_board_of_more_lines_is_refused(upload):
    error = await upload(HEADER + "P4,,LASH,1,8 AM,,,\n" * 1001)

    assert error["message"] == "A board holds at most 1,000 job lines."
