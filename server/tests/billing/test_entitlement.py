import asyncio
import datetime as dt

import pytest
import time_machine
from typer.testing import CliRunner

from tideflats.billing import service
from tideflats.cli import commands

NOW = dt.datetime(2026, 10, 14, 12, tzinfo=dt.UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def grant_plan(context, worker):
    async def grant(day_count):
        async with context.database.begin() as db:
            await service.grant_plan(db, worker.user.id, dt.timedelta(days=day_count))

    return grant


@pytest.fixture
def run_command(settings):
    async def run(*arguments):
        environment = {"DATABASE_URL": settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, commands, arguments, env=environment)

    return run


async def get_entitlement(client):
    return (await client.get("/billing/entitlement")).json()


async def test_guest_cannot_start_trial(client):
    assert (await client.post("/billing/trial")).status_code == 401


async def test_new_account_has_no_plan(worker):
    assert await get_entitlement(worker) == {
        "status": "none",
        "expiresAt": None,
        "source": None,
        "isTrialAvailable": True,
    }


async def test_trial_lasts_seven_days(worker):
    response = await worker.post("/billing/trial")

    assert response.json() == {
        "status": "trial",
        "expiresAt": "2026-10-21T12:00:00Z",
        "source": "trial",
        "isTrialAvailable": False,
    }


async def test_trial_expires(worker, clock):
    await worker.post("/billing/trial")
    clock.shift(dt.timedelta(days=7))

    assert (await get_entitlement(worker))["status"] == "expired"


async def test_repeated_request_does_not_extend_trial(worker, clock):
    await worker.post("/billing/trial")
    clock.shift(dt.timedelta(days=3))

    response = await worker.post("/billing/trial")

    assert response.json()["expiresAt"] == "2026-10-21T12:00:00Z"


async def test_concurrent_requests_all_get_the_trial(worker):
    responses = await asyncio.gather(*(worker.post("/billing/trial") for _ in range(3)))

    assert [response.json()["status"] for response in responses] == ["trial"] * 3


async def test_second_trial_is_refused(worker, clock):
    await worker.post("/billing/trial")
    clock.shift(dt.timedelta(days=8))

    response = await worker.post("/billing/trial")

    assert (response.status_code, response.json()["code"]) == (409, "trial_used")


async def test_plan_does_not_restore_used_trial(worker, grant_plan, clock):
    await worker.post("/billing/trial")
    await grant_plan(1)
    clock.shift(dt.timedelta(days=9))

    assert (await get_entitlement(worker))["isTrialAvailable"] is False


async def test_trial_does_not_shorten_active_plan(worker, grant_plan):
    await grant_plan(365)

    await worker.post("/billing/trial")

    assert (await get_entitlement(worker))["expiresAt"] == "2027-10-14T12:00:00Z"


async def test_plan_starts_after_remaining_trial(worker, grant_plan):
    await worker.post("/billing/trial")

    await grant_plan(10)

    assert (await get_entitlement(worker))["expiresAt"] == "2026-10-31T12:00:00Z"


async def test_trial_belongs_to_one_account(worker, create_worker):
    await worker.post("/billing/trial")

    assert (await get_entitlement(await create_worker()))["status"] == "none"


async def test_production_routes_only_read_and_start_trial(app):
    operations = {
        (method, path)
        for path, methods in app.openapi()["paths"].items()
        for method, operation in methods.items()
        if operation["tags"] == ["Billing"] or "entitlement" in path
    }

    assert operations == {("get", "/billing/entitlement"), ("post", "/billing/trial")}


async def test_command_grants_plan(worker, run_command):
    await run_command("grant-plan", worker.user.email)

    assert (await get_entitlement(worker))["status"] == "active"


async def test_command_refuses_unknown_address(run_command):
    result = await run_command("grant-plan", "nobody@example.com")

    assert (result.exit_code, result.stderr) == (
        1,
        "No account has the address nobody@example.com.\n",
    )
