import asyncio
import datetime as dt

import pytest
import time_machine
from sqlalchemy import select

from tideflats.auth.models import Passcode

EMAIL = "pat@example.com"


@pytest.fixture
def request_passcode(client, services):
    async def request(email=EMAIL):
        response = await client.post("/auth/passcodes", json={"email": email})
        assert response.status_code == 204
        return services.mailer.passcodes[email]

    return request


@pytest.fixture
def sign_in(client):
    return lambda passcode, email=EMAIL: client.post(
        "/auth/sessions", json={"email": email, "passcode": passcode, "deviceName": "Pixel"}
    )


def get_wrong_passcode(passcode):
    return f"{(int(passcode) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_an_account_that_is_not_onboarded(request_passcode, sign_in):
    response = await sign_in(await request_passcode())

    profile = response.json()["profile"]
    assert (profile["email"], profile["workerClass"], profile["isEditor"]) == (EMAIL, None, False)


async def test_token_authenticates_requests(request_passcode, sign_in, create_client):
    token = (await sign_in(await request_passcode())).json()["token"]

    response = await (await create_client(token)).get("/profile")

    assert response.json()["email"] == EMAIL


async def test_address_matches_its_account_in_any_case(request_passcode, sign_in, create_worker):
    worker = await create_worker(email=EMAIL)

    response = await sign_in(await request_passcode(), email=" Pat@Example.COM ")

    assert response.json()["profile"]["id"] == str(worker.user.id)


async def test_passcode_may_be_typed_with_a_space(request_passcode, sign_in):
    passcode = await request_passcode()

    assert (await sign_in(f"{passcode[:3]} {passcode[3:]}")).status_code == 201


async def test_reply_does_not_show_whether_the_account_exists(client, worker):
    known = await client.post("/auth/passcodes", json={"email": worker.user.email})
    unknown = await client.post("/auth/passcodes", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_passcode_is_not_stored_in_clear(request_passcode, db):
    passcode = await request_passcode()

    code_hash = await db.scalar(select(Passcode.code_hash))

    assert code_hash != passcode
    assert len(code_hash) == 64


async def test_wrong_passcode_is_a_field_error(request_passcode, sign_in):
    response = await sign_in(get_wrong_passcode(await request_passcode()))

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "passcode": "That code isn’t right. Check the newest e-mail."
    }


async def test_passcode_of_another_address_is_refused(request_passcode, sign_in):
    response = await sign_in(await request_passcode(), email="other@example.com")

    assert response.status_code == 422


async def test_concurrent_sign_ins_use_a_passcode_once(request_passcode, sign_in):
    passcode = await request_passcode()

    responses = await asyncio.gather(*(sign_in(passcode) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [201] + [422] * 5


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 201), (11, 422)])
async def test_passcode_lasts_ten_minutes(request_passcode, sign_in, minutes, expected_status):
    passcode = await request_passcode()

    with time_machine.travel(dt.timedelta(minutes=minutes)):
        assert (await sign_in(passcode)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
async def test_passcode_allows_five_attempts(
    request_passcode, sign_in, failure_count, expected_status
):
    passcode = await request_passcode()
    await asyncio.gather(*(sign_in(get_wrong_passcode(passcode)) for _ in range(failure_count)))

    assert (await sign_in(passcode)).status_code == expected_status


async def test_failure_count_survives_a_resend(request_passcode, sign_in):
    for _ in range(2):
        passcode = await request_passcode()
        for _ in range(5):
            await sign_in(get_wrong_passcode(passcode))

    response = await sign_in(await request_passcode())

    assert response.status_code == 429
    assert response.json()["message"].startswith("Too many wrong codes. Try again in")


async def test_sixth_request_for_one_address_is_refused(request_passcode, client):
    for _ in range(5):
        await request_passcode()

    response = await client.post("/auth/passcodes", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_request_limit_ends_with_its_window(request_passcode, client):
    for _ in range(5):
        await request_passcode()

    with time_machine.travel(dt.timedelta(minutes=16)):
        response = await client.post("/auth/passcodes", json={"email": EMAIL})

    assert response.status_code == 204


async def test_many_workers_can_share_one_ip_address(client):
    responses = [
        await client.post("/auth/passcodes", json={"email": f"person{index}@example.com"})
        for index in range(100)
    ]

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("email", ["", "pat", "pat@", "pat@example.com\r\nBcc: x@example.com"])
async def test_invalid_address_is_a_field_error(client, email):
    response = await client.post("/auth/passcodes", json={"email": email})

    assert response.json()["fields"] == {"email": "Enter a valid e-mail address."}


async def test_deleted_account_frees_its_address(request_passcode, sign_in, create_worker):
    deleted = await create_worker(email=EMAIL, deleted_at=dt.datetime.now(dt.UTC))

    response = await sign_in(await request_passcode())

    assert response.json()["profile"]["id"] != str(deleted.user.id)
