"""Each scenario asserts that nothing acknowledged is lost, and returns a summary of what it saw."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2
from aiosmtpd.handlers import Sink
from sqlalchemy import func, select

from dev.processes import LOOPBACK_HOST, ApiProcess
from tests.boards.builders import build_board_input, build_job
from tests.fault_drill.deployment import Deployment
from tests.fault_drill.sync_load import SyncingPhone
from tests.support import wait_until
from tideflats.push.models import PushDelivery

PHONE_COUNT = 6
DEVICE_COUNT = 150
OUTAGE_SECONDS = 3
# Longer than the outbox's claim on a batch and the AIS reader's longest reconnection delay.
RECOVERY_TIMEOUT_SECONDS = 120


@asynccontextmanager
async def run_sync_load(
    deployment: Deployment, api: ApiProcess, fallback_api: ApiProcess
) -> AsyncIterator[list[SyncingPhone]]:
    """Sync before, during and after the block, then compare the server with what it confirmed."""
    phones = []
    for _ in range(PHONE_COUNT):
        client = await deployment.create_client(api, await deployment.create_token())
        phones.append(SyncingPhone(client, fallback_api.url))
        await phones[-1].turn_on_backup()

    async def wait_for_progress() -> None:
        counts = [(phone, len(phone.acknowledged_ids)) for phone in phones]
        await wait_until(lambda: all(len(p.acknowledged_ids) > count + 100 for p, count in counts))

    async with asyncio.TaskGroup() as tasks:
        for phone in phones:
            tasks.create_task(phone.push_until_stopped())
        await wait_for_progress()
        yield phones
        await wait_for_progress()
        for phone in phones:
            phone.should_stop = True
    for phone in phones:
        assert sorted(await phone.pull_record_ids()) == sorted(phone.acknowledged_ids)


def summarize_sync(phones: list[SyncingPhone]) -> str:
    record_count = sum(len(phone.acknowledged_ids) for phone in phones)
    failure_count = sum(len(phone.error_codes) for phone in phones)
    return f"{record_count} acknowledged records all stored once; {failure_count} requests retried"


async def register_devices(deployment: Deployment, api: ApiProcess, count: int) -> set[str]:
    client = await deployment.create_client(api)
    push_tokens = {secrets.token_hex(32) for _ in range(count)}
    for push_token in push_tokens:
        response = await client.put(
            "/push-registration",
            json={"platform": "ios", "token": push_token},
            headers={"Authorization": f"Bearer {await deployment.create_token()}"},
        )
        response.raise_for_status()
    return push_tokens


async def create_editor(deployment: Deployment, api: ApiProcess) -> httpx2.AsyncClient:
    return await deployment.create_client(api, await deployment.create_token(is_editor=True))


def read_pushes(deployment: Deployment) -> list[list[str]]:
    """Return the device token and collapse id of each push sent so far."""
    return [line.split() for line in deployment.push_log_path.read_text().splitlines()]


async def kill_api_during_sync(deployment: Deployment) -> str:
    api, other_api = await asyncio.gather(deployment.start_api(), deployment.start_api())
    async with run_sync_load(deployment, api, other_api) as phones:
        api.process.kill()
    assert all(phone.error_codes for phone in phones)
    return summarize_sync(phones)


async def kill_api_during_publish(deployment: Deployment) -> str:
    api, other_api = await asyncio.gather(deployment.start_api(), deployment.start_api())
    await register_devices(deployment, api, 3)
    socket = await deployment.connect_socket(other_api)
    editor = await create_editor(deployment, api)
    other_editor = await create_editor(deployment, other_api)
    board = build_board_input()

    # The audit record is the transaction's last write, so this holds it just before the commit.
    async with deployment.block_writes("audit_records"):
        request = asyncio.create_task(editor.post("/boards", json=board))
        await deployment.wait_for_blocked_writes()
        api.process.kill()
        await asyncio.wait([request])
    assert isinstance(request.exception(), httpx2.TransportError)
    assert (await other_editor.get("/boards")).json() == []

    board_id = (await other_editor.post("/boards", json=board)).json()["board"]["id"]
    assert (await socket.receive_event())[1]["boardId"] == board_id
    async with deployment.context.database.begin() as db:
        assert await db.scalar(select(func.count(PushDelivery.id))) == 3
    return "the broken publish left nothing; the retry made one board, event and push per device"


async def kill_worker_during_push_delivery(deployment: Deployment) -> str:
    api, worker = await asyncio.gather(deployment.start_api(), deployment.start_worker())
    push_tokens = await register_devices(deployment, api, DEVICE_COUNT)
    await (await create_editor(deployment, api)).post("/boards", json=build_board_input())
    await wait_until(lambda: len(read_pushes(deployment)) >= 20)

    worker.kill()
    await worker.wait()
    sent_before_kill = len(read_pushes(deployment))
    await deployment.start_worker()

    await wait_until(
        lambda: {token for token, _ in read_pushes(deployment)} == push_tokens,
        RECOVERY_TIMEOUT_SECONDS,
    )
    assert sent_before_kill < DEVICE_COUNT
    assert len({collapse_id for _, collapse_id in read_pushes(deployment)}) == 1
    return f"killed after {sent_before_kill} of {DEVICE_COUNT}; all arrived under one collapse id"


async def crash_postgresql_under_load(deployment: Deployment) -> str:
    api, _ = await asyncio.gather(deployment.start_api(), deployment.start_worker())
    await register_devices(deployment, api, 1)
    socket = await deployment.connect_socket(api)
    editor = await create_editor(deployment, api)

    async with run_sync_load(deployment, api, api) as phones:
        await deployment.cluster.crash()
        await asyncio.sleep(OUTAGE_SECONDS)
        for path in ("/boards/latest?session=Day", "/health/ready"):
            assert (await editor.get(path)).json()["code"] == "unavailable"
        await deployment.cluster.start()
    assert {code for phone in phones for code in phone.error_codes} == {"unavailable"}

    assert (await socket.receive_event())[0] == "resource:changed"
    await editor.post("/boards", json=build_board_input(build_job(headcount=7)))
    while (await socket.receive_event())[0] != "board:published":
        pass
    assert (await editor.get("/boards/latest?session=Day")).json()["jobs"][0]["headcount"] == 7
    await wait_until(lambda: read_pushes(deployment))
    return f"{summarize_sync(phones)}; sockets and the worker resumed"


async def stop_smtp_server(deployment: Deployment) -> str:
    client = await deployment.create_client(await deployment.start_api())
    loop = asyncio.get_running_loop()

    async def request_passcode() -> httpx2.Response:
        return await client.post("/auth/passcodes", json={"email": "pat@example.com"})

    refused = await request_passcode()
    async with await loop.create_server(asyncio.Protocol, LOOPBACK_HOST, deployment.smtp_port):
        unanswered = await request_passcode()
    async with deployment.serve_smtp(Sink()):
        assert (await request_passcode()).is_success
    assert refused.json()["code"] == unanswered.json()["code"] == "mail_unavailable"
    return f"stopped and silent servers both gave “{refused.json()['message']}”; then mail resumed"


async def stop_ais_feed(deployment: Deployment) -> str:
    api, _ = await asyncio.gather(deployment.start_api(), deployment.start_worker())
    client = await deployment.create_client(api)

    async def get_last_message_time() -> str | None:
        time: str | None = (await client.get("/vessels")).json()["lastFeedMessageAt"]
        return time

    async def serve_feed_until_newer(previous_time: str | None) -> None:
        async def has_newer_message() -> bool:
            return await get_last_message_time() != previous_time

        async with deployment.serve_ais_feed():
            await wait_until(has_newer_message, RECOVERY_TIMEOUT_SECONDS)

    await serve_feed_until_newer(None)
    await asyncio.sleep(4 * OUTAGE_SECONDS)  # Outlasts the reader's buffer and the list's cache.
    time_at_outage = await get_last_message_time()
    await asyncio.sleep(2 * OUTAGE_SECONDS)
    assert time_at_outage == await get_last_message_time() is not None
    await serve_feed_until_newer(time_at_outage)
    return "the ship list kept answering with the last message's time; the reader reconnected"


SCENARIOS = (
    kill_api_during_sync,
    kill_api_during_publish,
    kill_worker_during_push_delivery,
    crash_postgresql_under_load,
    stop_smtp_server,
    stop_ais_feed,
)
