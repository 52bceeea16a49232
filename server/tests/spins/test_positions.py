import datetime as dt

import time_machine

from tideflats.core.enums import WorkerClass


async def test_worker_without_work_number_gets_null(worker):
    assert (await worker.get("/spins/mine")).json() is None


async def test_each_date_takes_its_weekday_column(upload_spins, get_spin_days):
    await upload_spins("9000001,B,1,2,3,4,5,6,7")

    days = await get_spin_days("9000001")

    assert [day["spins"] for day in days.values()][:4] == [
        [{"spinList": "B", "position": position}] for position in (4, 5, 6, 7)
    ]


async def test_days_start_on_the_port_date_late_in_the_evening(get_spin_days):
    with time_machine.travel(dt.datetime(2027, 1, 13, 7, 30, tzinfo=dt.UTC)):
        days = await get_spin_days("9000001")

    assert (min(days), max(days)) == ("2027-01-12", "2027-01-25")


async def test_worker_on_two_lists_gets_both_positions(upload_spins, get_spin_days):
    await upload_spins("9000001,B,,,,96,,,", "9000001,A,,,,300,,,")

    assert (await get_spin_days("9000001"))["2027-01-12"]["spins"] == [
        {"spinList": "A", "position": 300},
        {"spinList": "B", "position": 96},
    ]


async def test_empty_cell_is_blank(upload_spins, get_spin_days):
    await upload_spins("9000001,B,1,2,3,,5,6,7")

    assert (await get_spin_days("9000001"))["2027-01-12"]["status"] == "blank"


async def test_week_without_sheet_is_not_posted(upload_spins, get_spin_days):
    await upload_spins("9000001,B,1,2,3,4,5,6,7")

    assert (await get_spin_days("9000001"))["2027-01-16"]["status"] == "notPosted"


async def test_number_missing_from_posted_sheet_is_not_on_sheet(upload_spins, get_spin_days):
    await upload_spins("9000001,B,1,2,3,4,5,6,7")

    assert (await get_spin_days("9000002"))["2027-01-12"]["status"] == "notOnSheet"


async def test_sheet_of_another_class_leaves_the_day_not_posted(upload_spins, get_spin_days):
    await upload_spins("0412,A,1,2,3,4,5,6,7")

    days = await get_spin_days("9000002", worker_class=WorkerClass.CASUAL)

    assert days["2027-01-12"]["status"] == "notPosted"


async def test_earlier_sheet_outranks_the_class_in_the_profile(upload_spins, get_spin_days):
    await upload_spins("9000001,B,1,2,3,4,5,6,7")
    await upload_spins("0412,A,1,2,3,4,5,6,7", title="Week of 1/16/2027")

    days = await get_spin_days("9000001", worker_class=WorkerClass.A)

    assert days["2027-01-16"]["status"] == "notPosted"


async def test_leading_zero_is_part_of_the_number(upload_spins, get_spin_days):
    await upload_spins("0412,B,,,,73,,,", "412,B,,,,9,,,")

    assert (await get_spin_days("0412"))["2027-01-12"]["spins"][0]["position"] == 73


async def test_changing_the_work_number_counts_as_a_lookup(worker):
    statuses = [
        (await worker.patch("/profile", json={"workNumber": str(number)})).status_code
        for number in range(100, 201)
    ]

    assert statuses[-2:] == [200, 429]


async def test_own_spins_stay_readable_past_the_lookup_limit(create_worker):
    worker = await create_worker(work_number="9000001")
    for _ in range(101):
        await worker.post("/lift-list/search", json={"query": "101"})

    assert (await worker.get("/spins/mine")).status_code == 200
