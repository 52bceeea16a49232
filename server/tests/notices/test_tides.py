import datetime as dt
import json

import pytest

from tests.push.support import deliver_pushes, register_device
from tests.support import build_workbook
from tideflats.core.port_time import combine_port_time
from tideflats.notices.jobs import publish_low_tide_notices

CSV = (
    "Date Time, Prediction, Type\n"
    "2077-01-12 06:10,12.9,H\n"
    "2077-01-12 11:50,6.4,L\n"
    "2077-01-12 23:42,-2.846,L\n"
)
JSON = json.dumps(
    {
        "predictions": [
            {"t": "2077-01-12 06:10", "v": "12.9", "type": "H"},
            {"t": "2077-01-12 11:50", "v": "6.4", "type": "L"},
            {"t": "2077-01-12 23:42", "v": "-2.846", "type": "L"},
        ]
    }
)
ANNUAL_TEXT = (
    "NOAA/NOS/CO-OPS\nStationName: Tacoma\n\n"
    "Date\tDay\tTime\tPred(Ft)\tPred(cm)\tHigh/Low\n"
    "2077/01/12\tTue\t06:10 AM\t12.9\t393\tH\n"
    "2077/01/12\tTue\t11:42 PM\t-2.846\t-87\tL\n"
)
WORKBOOK = build_workbook(
    {
        "Tides": [
            ["Date Time", "Prediction", "Type"],
            [dt.datetime(2077, 1, 12, 23, 42), -2.846, "L"],  # noqa: DTZ001
        ]
    }
)
EXPECTED_LOWS = [{"occursAt": "2077-01-13T07:42:00Z", "heightFeet": -2.846}]


@pytest.fixture
def upload(editor):
    return lambda content=CSV, **params: editor.post("/tides", content=content, params=params)


@pytest.fixture
def run_job_at(context, editor, time_machine):
    """Runs the worker's job at a port time in January 2077, and returns the alerts."""

    async def run_job(day, hour):
        time_machine.move_to(combine_port_time(dt.date(2077, 1, day), dt.time(hour)))
        await publish_low_tide_notices(context)
        return (await editor.get("/notices/alerts")).json()

    return run_job


@pytest.mark.parametrize(
    "content",
    [
        CSV,
        JSON,
        JSON.encode("utf-16"),
        ANNUAL_TEXT,
        WORKBOOK,
        CSV.replace(",", ";").replace(".", ","),
    ],
    ids=["csv", "json", "utf-16 json", "annual text", "workbook", "decimal comma"],
)
async def test_each_format_gives_the_same_low(upload, content):
    assert (await upload(content)).json()["table"]["noticeLows"] == EXPECTED_LOWS


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [
        ("port", "2077-07-01T19:00:00Z"),
        ("pacificStandard", "2077-07-01T20:00:00Z"),
        ("utc", "2077-07-01T12:00:00Z"),
    ],
)
async def test_times_are_read_in_the_chosen_zone(upload, time_zone, expected_time):
    response = await upload("t,v,type\n2077-07-01 12:00,-3,L", timeZone=time_zone)

    assert response.json()["table"]["firstLowAt"] == expected_time


async def test_meters_are_converted_to_feet(upload):
    response = await upload("t,v,type\n2077-07-01 12:00,-0.762,L", unit="meters")

    assert response.json()["table"]["noticeLows"][0]["heightFeet"] == -2.5


async def test_threshold_is_inclusive(upload):
    response = await upload("t,v,type\n2077-07-01 12:00,-2.0,L\n2077-07-02 12:50,-1.999,L")

    assert [low["heightFeet"] for low in response.json()["table"]["noticeLows"]] == [-2]


async def test_threshold_is_a_setting(upload, monkeypatch):
    monkeypatch.setenv("LOW_TIDE_THRESHOLD_FEET", "-3")

    assert (await upload()).json()["table"]["noticeLows"] == []


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        ('{"error": {"message": "No Predictions data was found."}}', "No Predictions data was"),
        ('{"predictions": [{"t": "2077-01-12 06:10", "v": "1"}]}', "interval=hilo"),
        ('{"predictions": []}', "no “predictions”"),
        (f"```json\n{JSON}\n```", "isn’t NOAA’s predictions JSON. Invalid JSON"),
        (f"// Tacoma\n{JSON}", "at line 1 column 1"),
        (JSON[:60], "isn’t NOAA’s predictions JSON"),
        ("t,v,type\n2077-01-12 06:10,3.9,H\n2077-01-12 23:42,-0.87,L", "look like meters"),
        ("t,v,type\n2077-01-12 23:42,-87,L", "Check the unit"),
        ("t,v,type\n2077-01-12 23:42,NaN,L", "isn’t a number"),
        ("t,v,type\n2077-01-12,-3,L", "has no time of day"),
        ("t,v,type\n2077-01-12 06:10,12,H", "no low tides"),
        (CSV + "2077-01-12 23:42,-1,L", "Line 5: An earlier row gives another height"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(upload, content, expected_text):
    assert expected_text in (await upload(content)).json()["message"]


async def test_dry_run_lists_errors_by_line(upload):
    response = await upload(CSV.replace("6.4", "six"), dryRun=True)

    assert response.json()["report"]["errors"] == [
        {"sheet": None, "line": 3, "column": "prediction", "message": "“six” isn’t a number."}
    ]


async def test_dry_run_stores_nothing(upload, editor):
    await upload(dryRun=True)

    assert (await editor.get("/tides")).json()["lowCount"] == 0


async def test_upload_keeps_the_neighbouring_period(upload, editor):
    await upload()

    await upload("t,v,type\n2077-01-13 12:40,6.1,L")

    assert (await editor.get("/tides")).json()["lowCount"] == 3


async def test_upload_with_a_gap_keeps_the_lows_inside_it(upload, editor):
    await upload()

    await upload("t,v,type\n2077-01-01 12:40,6.1,L\n2077-02-01 12:40,6.1,L")

    assert (await editor.get("/tides")).json()["lowCount"] == 4


async def test_gap_in_the_dates_gets_a_warning(upload):
    response = await upload("t,v,type\n01/12/2077 12:40,6.1,L\n02/12/2077 13:30,6.1,L")

    assert [warning["message"] for warning in response.json()["report"]["warnings"]] == [
        "There are no lows between Jan 12 and Feb 12. Check the dates."
    ]


async def test_no_notice_before_noon_on_the_day_before(upload, run_job_at):
    await upload()

    assert await run_job_at(day=11, hour=11) == []


async def test_notice_appears_at_noon_on_the_day_before(upload, run_job_at):
    await upload()

    [notice] = await run_job_at(day=11, hour=12)

    assert (notice["kind"], notice["title"], notice["body"]) == (
        "low_tide",
        "Low tide −2.8 ft at 11:42 PM",
        "Predicted for Tuesday, Jan 12.",
    )


async def test_past_low_gets_no_notice(upload, run_job_at):
    await upload()

    assert await run_job_at(day=13, hour=1) == []


async def test_repeated_upload_and_job_send_one_push(upload, run_job_at, worker, context):
    await register_device(worker)

    for hour in (12, 13):
        await upload()
        await run_job_at(day=11, hour=hour)
        await deliver_pushes(context)

    assert len(context.services.push_sender.messages) == 1


async def test_upload_in_the_right_zone_replaces_the_wrong_notice(upload, run_job_at):
    await upload(timeZone="utc")
    await run_job_at(day=11, hour=12)

    await upload(timeZone="port")

    notices = await run_job_at(day=11, hour=13)
    assert [notice["title"] for notice in notices] == ["Low tide −2.8 ft at 11:42 PM"]


async def test_deleted_notice_does_not_return(upload, run_job_at, editor):
    await upload()
    [notice] = await run_job_at(day=11, hour=12)

    await editor.delete(f"/notices/{notice['id']}")

    assert await run_job_at(day=11, hour=13) == []
