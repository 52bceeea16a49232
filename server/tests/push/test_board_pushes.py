import asyncio
import datetime as dt

import httpx2
import pytest

from tests.boards.builders import build_board_input, build_job
from tests.push.support import deliver_pushes, register_device
from tests.support import record_queries, wait_until
from tideflats.push.jobs import create_jobs
from tideflats.worker import run_worker


@pytest.fixture
async def start_worker(context):
    """Starts a worker with the push jobs. Cancelling its task stops it as SIGTERM does."""
    tasks = []

    def start():
        task = asyncio.create_task(run_worker(context, create_jobs()))
        tasks.append(task)
        return task

    yield start
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def test_new_board_sends_one_push_that_names_it(worker, context, publish_board, time_machine):
    time_machine.move_to(dt.datetime(2077, 1, 12, 14, tzinfo=dt.UTC))
    token = await register_device(worker)

    board_id = await publish_board(212, date="2077-01-12", session="Day", kind="final")

    [message] = await deliver_pushes(context)
    assert (message.token, message.title, message.body, message.data) == (
        token,
        "Final Day board is up",
        "212 jobs for Tuesday, Jan 12",
        {"boardId": board_id},
    )


async def test_each_device_gets_the_push(create_worker, context, publish_board):
    tokens = [
        await register_device(await create_worker(), platform)
        for platform in ("ios", "ios", "android")
    ]

    await publish_board()

    assert sorted(message.token for message in await deliver_pushes(context)) == sorted(tokens)


async def test_repeated_publish_sends_no_second_push(worker, context, publish_board):
    await register_device(worker)
    await publish_board()
    await deliver_pushes(context)

    await publish_board()

    assert len(await deliver_pushes(context)) == 1


async def test_two_api_processes_publishing_one_board_send_one_push_per_device(
    create_worker, editor, context, start_api_process
):
    tokens = [await register_device(await create_worker()) for _ in range(3)]
    apis = await asyncio.gather(start_api_process(), start_api_process())
    body = build_board_input(build_job())

    async with httpx2.AsyncClient(headers=editor.headers, timeout=30) as client:
        responses = await asyncio.gather(
            *(client.post(f"{api.url}/boards", json=body) for api in apis * 3)
        )

    assert [response.status_code for response in responses] == [200] * 6
    assert sorted(message.token for message in await deliver_pushes(context)) == sorted(tokens)


async def test_worker_stopped_during_a_batch_does_not_repeat_it(
    worker, context, services, publish_board, start_worker, monkeypatch, time_machine
):
    sender = services.push_sender
    record_message = sender.send_message
    gateway_answered = asyncio.Event()

    async def send_slowly(message):
        result = await record_message(message)
        await gateway_answered.wait()
        return result

    monkeypatch.setattr(sender, "send_message", send_slowly)
    await register_device(worker)
    first_board_id = await publish_board(session="Day")
    first_worker = start_worker()
    await wait_until(lambda: sender.messages)

    first_worker.cancel()
    asyncio.get_running_loop().call_later(0.2, gateway_answered.set)
    await asyncio.wait([first_worker])
    time_machine.move_to(dt.datetime.now(dt.UTC) + dt.timedelta(minutes=5))
    second_board_id = await publish_board(session="Night")
    start_worker()
    await wait_until(lambda: sender.messages[-1].data["boardId"] == second_board_id)

    board_ids = [message.data["boardId"] for message in sender.messages]
    assert board_ids == [first_board_id, second_board_id]


async def test_muted_session_sends_none_and_the_other_still_does(worker, context, publish_board):
    await register_device(worker)
    await worker.patch("/profile", json={"mutedPushTopics": ["dayBoard"]})

    await publish_board(session="Day")
    await publish_board(session="Night")

    assert [message.topic for message in await deliver_pushes(context)] == ["nightBoard"]


@pytest.mark.parametrize("params", [{"sendPush": False}, {"dryRun": True}])
async def test_correction_and_dry_run_send_none(worker, context, publish_board, params):
    await register_device(worker)

    await publish_board(params=params)

    assert await deliver_pushes(context) == []


async def test_withdrawal_cancels_an_unsent_push(worker, editor, context, publish_board):
    await register_device(worker)
    board_id = await publish_board()

    await editor.delete(f"/boards/{board_id}")

    assert await deliver_pushes(context) == []


async def test_final_board_replaces_the_early_one_in_the_tray(worker, context, publish_board):
    await register_device(worker)

    await publish_board(kind="early")
    await publish_board(kind="final")

    early, final = await deliver_pushes(context)
    assert early.collapse_id == final.collapse_id


async def test_publishing_query_count_does_not_grow_with_devices(
    create_worker, context, publish_board
):
    with record_queries(context) as queries_without_devices:
        await publish_board(session="Day")
    for _ in range(5):
        await register_device(await create_worker())

    with record_queries(context) as queries_with_devices:
        await publish_board(session="Night")

    assert len(queries_with_devices) == len(queries_without_devices)
