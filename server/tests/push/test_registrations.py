import asyncio

import pytest
from sqlalchemy import func, select

from tests.push.support import deliver_pushes, register_device
from tideflats.auth.sessions import revoke_all_sessions
from tideflats.push.models import PushRegistration

TOKEN = "ab12" * 16


async def test_repeated_registration_gets_one_push(worker, context, publish_board):
    await register_device(worker, token=TOKEN)
    await register_device(worker, token=TOKEN.upper())

    await publish_board()

    assert len(await deliver_pushes(context)) == 1


async def test_new_token_replaces_the_sessions_old_one(worker, context, publish_board):
    await register_device(worker)
    await register_device(worker, token=TOKEN)

    await publish_board()

    assert [message.token for message in await deliver_pushes(context)] == [TOKEN]


async def test_token_follows_the_account_that_registered_it_last(
    worker, create_worker, context, publish_board
):
    await register_device(worker, token=TOKEN)
    await register_device(await create_worker(muted_push_topics=["dayBoard"]), token=TOKEN)

    await publish_board()

    assert await deliver_pushes(context) == []


async def test_concurrent_registrations_of_a_token_leave_one(create_worker, db):
    workers = [await create_worker() for _ in range(3)]

    await asyncio.gather(*(register_device(worker, token=TOKEN) for worker in workers))

    assert await db.scalar(select(func.count(PushRegistration.id))) == 1


async def test_sign_out_drops_a_queued_push(worker, context, publish_board):
    await register_device(worker)
    await publish_board()

    await worker.delete("/auth/sessions/current")

    assert await deliver_pushes(context) == []


async def test_revoked_session_gets_no_push(worker, db, context, publish_board):
    await register_device(worker)
    await revoke_all_sessions(db, worker.user.id)
    await db.commit()

    await publish_board()

    assert await deliver_pushes(context) == []


@pytest.mark.parametrize(
    "device",
    [
        {"platform": "ios", "token": "../../3/device/other"},
        {"platform": "ios", "token": "not-hexadecimal-at-all"},
        {"platform": "android", "token": "a" * 1025},
        {"platform": "pager", "token": TOKEN},
    ],
)
async def test_malformed_device_is_refused(worker, device):
    assert (await worker.put("/push-registration", json=device)).status_code == 422
