import datetime as dt

import pytest
import time_machine

SPIN_HEADER = "Reg #,Class,Sat,Sun,Mon,Tue,Wed,Thu,Fri"


@pytest.fixture(autouse=True)
def travel_to_tuesday():
    """Tuesday 2027-01-12, 5 AM at the port, in the spin week of 2027-01-09."""
    with time_machine.travel(dt.datetime(2027, 1, 12, 13, tzinfo=dt.UTC)):
        yield


@pytest.fixture
def upload_spins(editor):
    async def upload(*lines, title="Spins for the week of 1/9/2027", **params):
        content = "\n".join([title, SPIN_HEADER, *lines])
        return await editor.post("/spin-sheets", content=content, params=params)

    return upload


@pytest.fixture
def get_spin_days(create_worker):
    """Returns the days that the holder of a work number sees, by date."""

    async def get_days(work_number, **columns):
        worker = await create_worker(work_number=work_number, **columns)
        response = await worker.get("/spins/mine")
        return {day["date"]: day for day in response.json()["days"]}

    return get_days
