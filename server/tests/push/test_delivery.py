import asyncio
import dataclasses
import datetime as dt
from contextlib import suppress

import pytest

from tests.push.support import deliver_pushes, register_device
from tests.support import wait_until
from tideflats.push.delivery import deliver_batch, expire_deliveries
from tideflats.push.messages import PushPlatform, SendOutcome, SendResult
from tideflats.push.sender import PlatformPushSender
from tideflats.push.service import get_push_health

UNAVAILABLE = SendResult(SendOutcome.RETRY, "APNs 503")


class ScriptedSender:
    """Gives `results` in order, then accepts. An exception is raised; an event is awaited."""

    def __init__(self):
        self.messages = []
        self.results = []

    async def send_message(self, message):
        self.messages.append(message)
        result = self.results.pop(0) if self.results else SendResult(SendOutcome.SENT)
        if isinstance(result, Exception):
            raise result
        if isinstance(result, asyncio.Event):
            await result.wait()
        return result


@pytest.fixture
def sender():
    return ScriptedSender()


@pytest.fixture
def services(services, sender):
    return dataclasses.replace(services, push_sender=sender)


@pytest.fixture(autouse=True)
async def queue_one_push(worker, publish_board, time_machine):
    time_machine.move_to(dt.datetime(2077, 1, 12, 14, tzinfo=dt.UTC))
    await register_device(worker)
    await publish_board(date="2077-01-12")


async def test_temporary_failure_is_not_retried_at_once(context, sender):
    sender.results = [UNAVAILABLE]

    assert len(await deliver_pushes(context)) == 1


async def test_temporary_failure_is_retried_until_it_is_sent(context, sender, time_machine):
    sender.results = [UNAVAILABLE, UNAVAILABLE]

    for _ in range(5):
        await deliver_pushes(context)
        time_machine.shift(dt.timedelta(minutes=1))

    assert len(sender.messages) == 3


async def test_retry_waits_as_long_as_the_gateway_asks(context, sender, time_machine):
    sender.results = [SendResult(SendOutcome.RETRY, "FCM 429", dt.timedelta(hours=1))]
    await deliver_pushes(context)

    time_machine.shift(dt.timedelta(minutes=30))

    assert len(await deliver_pushes(context)) == 1


async def test_newer_board_cancels_the_retry_of_the_older_one(
    context, sender, publish_board, time_machine
):
    sender.results = [UNAVAILABLE]
    await deliver_pushes(context)

    board_id = await publish_board(headcount=99, date="2077-01-12")
    time_machine.shift(dt.timedelta(minutes=1))

    assert [message.data for message in (await deliver_pushes(context))[1:]] == [
        {"boardId": board_id}
    ]


async def test_expired_push_is_not_sent(context, time_machine):
    time_machine.shift(dt.timedelta(hours=7))

    assert await deliver_pushes(context) == []


async def test_expired_push_counts_as_a_failure(context, db, time_machine):
    time_machine.shift(dt.timedelta(hours=7))

    await expire_deliveries(context)

    health = await get_push_health(db)
    assert (health.failed_count, health.last_error) == (1, "Expired before it was sent")


async def test_dead_token_is_unregistered(context, db, sender):
    sender.results = [SendResult(SendOutcome.DEAD_TOKEN, "APNs 410 Unregistered")]

    await deliver_pushes(context)

    assert (await get_push_health(db)).device_count == 0


async def test_rejection_is_reported_and_keeps_the_device(context, db, sender):
    sender.results = [SendResult(SendOutcome.REJECTED, "APNs 400 BadDeviceToken")]

    await deliver_pushes(context)

    health = await get_push_health(db)
    assert (health.failed_count, health.device_count, health.last_error) == (
        1,
        1,
        "APNs 400 BadDeviceToken",
    )


async def test_platform_without_credentials_is_skipped(context, db, sender):
    sender.send_message = PlatformPushSender({}).send_message

    await deliver_pushes(context)

    assert (await get_push_health(db)).skipped_count == 1


async def test_sender_exception_does_not_lose_the_rest_of_the_batch(
    context, db, sender, publish_board
):
    await publish_board(session="Night")
    sender.results = [RuntimeError()]

    await deliver_pushes(context)

    health = await get_push_health(db)
    assert (health.sent_count, health.pending_count) == (1, 1)


async def test_overlapping_workers_send_a_push_once(context, sender):
    await asyncio.gather(*(deliver_batch(context, PushPlatform.IOS) for _ in range(3)))

    assert len(sender.messages) == 1


async def test_batch_of_a_killed_worker_is_sent_again_under_the_same_collapse_id(
    context, sender, time_machine
):
    sender.results = [asyncio.Event()]
    batch = asyncio.create_task(deliver_batch(context, PushPlatform.IOS))
    await wait_until(lambda: sender.messages)
    batch.cancel()
    with suppress(asyncio.CancelledError):
        await batch

    time_machine.shift(dt.timedelta(seconds=61))

    messages = await deliver_pushes(context)
    assert [message.collapse_id for message in messages] == ["board:2077-01-12:Day"] * 2


async def test_result_for_a_device_that_signed_out_during_the_send_is_dropped(
    context, db, sender, worker
):
    async def sign_out_and_accept(_message):
        await worker.delete("/auth/sessions/current")
        return SendResult(SendOutcome.SENT)

    sender.send_message = sign_out_and_accept

    await deliver_pushes(context)

    assert (await get_push_health(db)).sent_count == 0
