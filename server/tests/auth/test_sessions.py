import datetime as dt

import jwt
import pytest
from sqlalchemy import func, select, update

from tideflats.accounts.models import User
from tideflats.auth.jobs import delete_expired_credentials
from tideflats.auth.models import UserSession
from tideflats.auth.sessions import create_session

AUTHENTICATED_PATHS = ["/profile", "/reference-data", "/boards/latest?session=Day"]


@pytest.fixture
async def tablet(worker, db, settings, create_client):
    """A second device of `worker`."""
    result = await create_session(db, settings, worker.user, "Tablet")
    await db.commit()
    return await create_client(result.token)


async def set_idle_days(db, days):
    await db.execute(update(UserSession).values(last_seen_at=func.now() - dt.timedelta(days=days)))
    await db.commit()


async def get_session_id(client):
    devices = (await client.get("/auth/sessions")).json()
    return next(device["id"] for device in devices if device["isCurrent"])


@pytest.mark.parametrize("path", AUTHENTICATED_PATHS)
async def test_sign_out_revokes_the_token_at_once(worker, path):
    await worker.get(path)

    await worker.delete("/auth/sessions/current")

    assert (await worker.get(path)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(worker, tablet):
    await worker.delete("/auth/sessions/current")

    assert (await tablet.get("/profile")).status_code == 200


async def test_device_list_has_only_own_devices(worker, tablet, create_worker):
    await create_worker()

    devices = (await tablet.get("/auth/sessions")).json()

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("Tablet", True),
        ("Test phone", False),
    ]


async def test_worker_signs_out_another_of_their_devices(worker, tablet):
    await worker.delete(f"/auth/sessions/{await get_session_id(tablet)}")

    assert (await tablet.get("/profile")).status_code == 401


async def test_worker_cannot_sign_out_another_user(worker, create_worker):
    other = await create_worker()

    response = await worker.delete(f"/auth/sessions/{await get_session_id(other)}")

    assert (response.status_code, (await other.get("/profile")).status_code) == (404, 200)


@pytest.mark.parametrize("path", AUTHENTICATED_PATHS)
async def test_deleted_account_has_no_access(worker, db, path):
    await db.execute(update(User).values(deleted_at=func.now()))
    await db.commit()

    assert (await worker.get(path)).status_code == 401


@pytest.mark.parametrize("path", AUTHENTICATED_PATHS)
async def test_use_extends_the_session(worker, db, path):
    await set_idle_days(db, 179)

    await worker.get(path)

    assert await db.scalar(select(func.now() - UserSession.last_seen_at)) < dt.timedelta(days=1)


async def test_session_ends_after_180_idle_days(worker, db):
    await set_idle_days(db, 181)

    assert (await worker.get("/profile")).status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_count"), [(179, 1), (181, 0)])
async def test_clean_up_deletes_only_ended_sessions(worker, db, context, idle_days, expected_count):
    await set_idle_days(db, idle_days)

    await delete_expired_credentials(context)

    assert await db.scalar(select(func.count(UserSession.id))) == expected_count


async def test_token_signed_with_another_key_is_refused(worker, create_client):
    key = jwt.Key.load("another-key-of-thirty-two-characters", "HS256")
    token = jwt.encode({"sid": await get_session_id(worker)}, key, "HS256")

    assert (await (await create_client(token)).get("/profile")).status_code == 401
