import pytest

TERMINAL = {
    "name": "Log Dock",
    "shortName": "Logs",
    "aliases": ["LD"],
    "color": "#336699",
    "lat": 47.26,
    "lon": -122.36,
}
RATE = {
    "effectiveFrom": "2026-01-01",
    "baseRateCents": 5000,
    "skillDifferentialCents": 0,
    "hasShiftPremiums": False,
    "otMultiplierMillionths": 1_500_000,
}
JOB_CODE = {
    "code": "X",
    "title": "Example job",
    "standardMinutes": 480,
    "standardOtMinutes": 0,
    "isRetired": False,
    "rates": [RATE],
}
PAY_PERIOD = {"start": "2026-12-19", "end": "2026-12-25", "payday": "2026-12-31"}
PREMIUM = {"rateFactorMillionths": 1_350_000, "otMultiplierMillionths": 1_200_000}
INCREASE = {"effectiveFrom": "2028-07-01", "increaseCents": 200}


@pytest.fixture
def get_table(editor):
    async def get_rows(name):
        return (await editor.get("/reference-data")).json()[name]

    return get_rows


@pytest.fixture
def get_job_code(get_table):
    async def find_job_code(code):
        return next(row for row in await get_table("jobCodes") if row["code"] == code)

    return find_job_code


async def test_change_makes_clients_refetch(editor, worker, connect_socket):
    socket = await connect_socket(worker)

    await editor.post("/rate-increases", json=INCREASE)

    assert await socket.receive_event() == ("resource:changed", {"tag": "ReferenceData"})


async def test_tables_answer_304_until_they_change(editor):
    headers = {"If-None-Match": (await editor.get("/reference-data")).headers["ETag"]}

    before = await editor.get("/reference-data", headers=headers)
    await editor.post("/rate-increases", json=INCREASE)
    after = await editor.get("/reference-data", headers=headers)

    assert (before.status_code, after.status_code) == (304, 200)


async def test_new_terminal_is_listed_last_for_guests(editor, client):
    await editor.post("/terminals", json=TERMINAL)

    assert (await client.get("/terminals")).json()[-1] == TERMINAL | {"id": "log-dock"}


async def test_renamed_terminal_keeps_its_id_and_position(editor, get_table):
    await editor.put("/terminals/husky", json=TERMINAL)

    assert (await get_table("terminals"))[0] == TERMINAL | {"id": "husky"}


async def test_alias_of_another_terminal_is_refused(editor):
    response = await editor.post("/terminals", json=TERMINAL | {"aliases": ["p-4"]})

    assert response.json()["message"] == "“P4” already means Husky."


async def test_job_code_is_created_in_upper_case(editor, get_job_code):
    await editor.post("/job-codes", json=JOB_CODE | {"code": "x"})

    assert await get_job_code("X") == JOB_CODE


async def test_existing_code_is_refused(editor):
    response = await editor.post("/job-codes", json=JOB_CODE | {"code": "lash"})

    assert (response.status_code, list(response.json()["fields"])) == (409, ["code"])


async def test_update_replaces_the_rates_in_date_order(editor, get_job_code):
    corrected = RATE | {"effectiveFrom": "2026-07-04"}

    await editor.put("/job-codes/LASH", json=JOB_CODE | {"rates": [corrected, RATE]})

    assert (await get_job_code("LASH"))["rates"] == [RATE, corrected]


async def test_two_rates_on_one_date_are_refused(editor):
    response = await editor.put("/job-codes/LASH", json=JOB_CODE | {"rates": [RATE, RATE]})

    assert response.json()["fields"] == {"rates": "Two rates start on the same date."}


async def test_retired_code_keeps_its_rates(editor, get_job_code):
    retired = await get_job_code("BUS") | {"isRetired": True}

    await editor.put("/job-codes/BUS", json=retired)

    assert await get_job_code("BUS") == retired


async def test_job_code_cannot_be_deleted(editor):
    assert (await editor.delete("/job-codes/BUS")).status_code == 405


async def test_increase_raises_the_base_rate_and_keeps_the_skill(editor, get_job_code):
    await editor.post("/rate-increases", json=INCREASE)

    rate = (await get_job_code("STRAD"))["rates"][-1]

    assert (rate["effectiveFrom"], rate["baseRateCents"], rate["skillDifferentialCents"]) == (
        "2028-07-01",
        6285,
        580,
    )


async def test_repeated_increase_is_applied_once(editor, get_job_code):
    await editor.post("/rate-increases", json=INCREASE)
    await editor.post("/rate-increases", json=INCREASE)

    assert (await get_job_code("LASH"))["rates"][-1]["baseRateCents"] == 6285


async def test_increase_skips_retired_codes(editor, get_job_code):
    await editor.put("/job-codes/BUS", json=await get_job_code("BUS") | {"isRetired": True})

    response = await editor.post("/rate-increases", json=INCREASE)

    assert response.json() == {"jobCodeCount": 21}


async def test_premium_is_edited(editor, get_table):
    original_rows = await get_table("premiums")

    await editor.put("/premiums/Night/weekday", json=PREMIUM)

    changed_rows = [row for row in await get_table("premiums") if row not in original_rows]
    assert changed_rows == [PREMIUM | {"shiftType": "Night", "dayType": "weekday"}]


@pytest.mark.parametrize("factor", [999_999, 5_000_001])
async def test_premium_out_of_range_is_refused(editor, factor):
    body = PREMIUM | {"rateFactorMillionths": factor}

    assert (await editor.put("/premiums/Night/weekday", json=body)).status_code == 422


async def test_holiday_moves_to_another_date(editor, get_table):
    holiday = {"date": "2026-11-12", "name": "Veterans Day", "payMinutes": 480}

    await editor.put("/holidays/2026-11-11", json=holiday)

    rows = await get_table("holidays")
    assert [row for row in rows if row["date"] in ("2026-11-11", "2026-11-12")] == [holiday]


async def test_move_onto_another_holiday_loses_neither(editor, get_table):
    original_rows = await get_table("holidays")
    holiday = {"date": "2026-11-26", "name": "Veterans Day", "payMinutes": 480}

    response = await editor.put("/holidays/2026-11-11", json=holiday)

    assert (response.status_code, await get_table("holidays")) == (409, original_rows)


async def test_pay_period_is_edited(editor, get_table):
    await editor.post("/pay-periods", json=PAY_PERIOD)

    await editor.put("/pay-periods/2026-12-19", json=PAY_PERIOD | {"payday": "2026-12-30"})

    assert await get_table("payPeriods") == [PAY_PERIOD | {"payday": "2026-12-30"}]


async def test_overlapping_pay_period_is_refused(editor):
    await editor.post("/pay-periods", json=PAY_PERIOD)

    response = await editor.post("/pay-periods", json=PAY_PERIOD | {"start": "2026-12-25"})

    assert response.status_code == 409


async def test_dispatch_schedule_is_replaced(editor, get_table):
    monday = {"session": "Day", "weekday": 1, "time": "06:45"}
    await editor.put("/dispatch-schedule", json={"times": [monday | {"weekday": 0}]})

    await editor.put("/dispatch-schedule", json={"times": [monday]})

    assert await get_table("dispatchSchedule") == [monday]
