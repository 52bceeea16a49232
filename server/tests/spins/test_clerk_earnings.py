import pytest


@pytest.fixture
def upload_earnings(editor):
    async def upload(*lines, **params):
        content = "\n".join(["Reg #,Period start,Hours,Earnings", *lines])
        return await editor.post("/clerk-earnings", content=content, params=params)

    return upload


async def search_earnings(worker, work_number):
    return (await worker.post("/clerk-earnings/search", json={"workNumber": work_number})).json()


async def list_cents(worker, work_number):
    earnings = await search_earnings(worker, work_number)
    return [period["earningsCents"] for period in earnings["periods"]]


async def test_hours_and_dollars_are_stored_as_minutes_and_cents(upload_earnings, worker):
    await upload_earnings('0412,1/2/2027,42.5,"$2,501.13"')

    assert (await search_earnings(worker, "0412"))["periods"] == [
        {
            "workNumber": "0412",
            "periodStart": "2027-01-02",
            "minutes": 2550,
            "earningsCents": 250113,
        }
    ]


async def test_period_without_work_is_kept(upload_earnings, worker):
    await upload_earnings("101,1/2/2027,0,0")

    assert await list_cents(worker, "101") == [0]


async def test_upload_replaces_only_its_periods(upload_earnings, worker):
    await upload_earnings("101,12/26/2026,8,1", "101,1/2/2027,8,2")
    await upload_earnings("101,1/2/2027,8,3")

    assert await list_cents(worker, "101") == [300, 100]


async def test_dry_run_writes_nothing(upload_earnings, worker):
    await upload_earnings("101,1/2/2027,8,1", dryRun=True)

    assert (await search_earnings(worker, "101"))["isPosted"] is False


async def test_unknown_number_differs_from_nothing_posted(upload_earnings, worker):
    await upload_earnings("101,1/2/2027,8,1")

    assert await search_earnings(worker, "102") == {
        "workNumber": "102",
        "periods": [],
        "isPosted": True,
    }


async def test_errors_name_line_and_column(upload_earnings):
    response = await upload_earnings("101,soon,8,1", "102,1/2/2027,8,")

    assert list(response.json()["fields"]) == ["Line 2, period_start", "Line 3, earnings"]


async def test_deleting_a_period_keeps_the_others(upload_earnings, editor):
    await upload_earnings("101,12/26/2026,8,1", "101,1/2/2027,8,2")

    await editor.delete("/clerk-earnings/periods/2027-01-02")

    assert (await editor.get("/clerk-earnings/periods")).json() == [
        {"periodStart": "2026-12-26", "clerkCount": 1}
    ]
