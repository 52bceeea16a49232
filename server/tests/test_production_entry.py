"""Runs the `tideflats` command as an operator does."""

import asyncio
import json
import subprocess

import httpx2
import pytest

from dev.processes import TIDEFLATS_COMMAND, stop_process
from tests.support import wait_until


@pytest.fixture
def run_command(production_environment):
    return lambda *arguments, **variables: subprocess.run(
        [*TIDEFLATS_COMMAND, *arguments],
        env=production_environment | variables,
        capture_output=True,
        text=True,
        timeout=120,
    )


@pytest.mark.parametrize("secret_key", ["", "change-me-0123456789-change-me-0123456789"])
def test_api_refuses_a_missing_or_placeholder_secret(run_command, secret_key):
    result = run_command("api", "--port", "0", SECRET_KEY=secret_key)

    assert result.returncode == 1
    assert result.stderr.startswith("Invalid setting SECRET_KEY: ")


def test_api_refuses_to_start_without_an_operator(run_command):
    result = run_command("api", "--port", "0", OPERATOR_NAME="", OPERATOR_EMAIL="")

    assert result.stderr.splitlines() == [
        "Invalid setting OPERATOR_NAME: Field required",
        "Invalid setting OPERATOR_EMAIL: Field required",
    ]


async def test_grant_editor_makes_the_first_editor(run_command, worker):
    run_command("grant-editor", worker.user.email.upper())

    assert (await worker.get("/profile")).json()["isEditor"] is True


async def test_production_has_no_dev_routes(start_api_process):
    api = await start_api_process()

    async with httpx2.AsyncClient(base_url=api.url, trust_env=False) as client:
        response = await client.post("/dev/sessions", json={"email": "pat@example.com"})

    assert response.status_code in (404, 405)


async def test_log_is_json_and_omits_personal_data(start_api_process, worker):
    api = await start_api_process()
    headers = {"Authorization": f"Bearer {worker.token}"}
    async with httpx2.AsyncClient(base_url=api.url, headers=headers, trust_env=False) as client:
        await client.patch("/profile?name=Kowalski", json={"workNumber": "7654321"})
        await client.post("/auth/passcodes", json={"email": worker.user.email})
    await stop_process(api.process)

    log = api.log_path.read_text()

    assert "update_profile" in [json.loads(line).get("operation") for line in log.splitlines()]
    personal_values = ("Kowalski", "7654321", worker.user.email, worker.token, "127.0.0.1")
    assert [value for value in personal_values if value in log] == []


async def test_shutdown_finishes_the_request_in_flight(start_api_process, editor):
    api = await start_api_process()

    async with httpx2.AsyncClient(base_url=api.url, trust_env=False, timeout=60) as client:

        async def is_refusing_connections():
            try:
                await client.get("/health")
            except httpx2.TransportError:
                return True

        async def stream_table_across_shutdown():
            yield b"terminal,job,headcount,start\n"
            await client.get("/health")  # The upload's headers have been read by now.
            api.process.terminate()
            await wait_until(is_refusing_connections)
            yield b"P4,LASH,20,8 AM\n"

        response = await client.post(
            "/boards/table?date=2026-01-05&session=Day&kind=final",
            content=stream_table_across_shutdown(),
            headers={"Authorization": f"Bearer {editor.token}"},
        )
    await asyncio.wait_for(api.process.wait(), 60)

    assert response.status_code == 200
