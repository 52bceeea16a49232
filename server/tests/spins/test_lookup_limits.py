import datetime as dt

import pytest

from tideflats.spins.lookups import count_lookup


async def search_by_name(client):
    return await client.post("/lift-list/search", json={"query": "Heron"})


@pytest.fixture
async def use_daily_limit(context, worker):
    await count_lookup(context, worker.user, person_count=250)


async def test_name_searches_show_at_most_250_people_a_day(editor, worker):
    lines = [f"{1000 + index},Heron,B,Active" for index in range(20)]
    await editor.post("/lift-list", content="\n".join(["Reg,Last,Class,Status", *lines]))

    statuses = [(await search_by_name(worker)).status_code for _ in range(13)]

    assert statuses == [200] * 12 + [429]


@pytest.mark.usefixtures("use_daily_limit")
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/lift-list/search", {"query": "101"}),
        ("POST", "/clerk-earnings/search", {"workNumber": "101"}),
        ("POST", "/watch-list", {"workNumber": "101", "label": "Partner"}),
        ("PATCH", "/profile", {"workNumber": "101"}),
    ],
)
async def test_every_kind_of_lookup_shares_the_daily_limit(worker, method, path, body):
    response = await worker.request(method, path, json=body)

    assert response.json()["message"] == (
        "You’ve looked up a lot of people today. Try again in 24 hours."
    )


@pytest.mark.usefixtures("use_daily_limit")
async def test_daily_limit_outlasts_a_new_account_with_the_same_address(worker, create_worker):
    await worker.delete("/account")

    new_worker = await create_worker(email=worker.user.email)

    assert (await search_by_name(new_worker)).status_code == 429


@pytest.mark.usefixtures("use_daily_limit")
async def test_daily_limit_ends_after_a_day(worker, time_machine):
    time_machine.move_to(dt.datetime.now(dt.UTC) + dt.timedelta(hours=25))

    assert (await search_by_name(worker)).status_code == 200
