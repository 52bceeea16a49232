import datetime as dt

import pytest
import time_machine

from tests.passkeys.support import (
    PAGE_REQUEST,
    Authenticator,
    build_assertion,
    register_passkey,
    run_page,
    sign_in_directly,
    start_ceremony,
)


@pytest.fixture
async def authenticator(worker):
    authenticator = Authenticator()
    await register_passkey(worker, authenticator)
    return authenticator


@pytest.fixture
async def exchange(client, authenticator):
    return await run_page(client, "/passkeys/sign-in", authenticator.create_assertion)


async def test_code_signs_in_passkey_owner(client, create_client, worker, exchange):
    token = (await client.post("/passkeys/sessions", json=exchange)).json()["token"]

    response = await (await create_client(token)).get("/profile")

    assert response.json()["email"] == worker.user.email


async def test_code_works_once(client, exchange):
    await client.post("/passkeys/sessions", json=exchange)

    assert (await client.post("/passkeys/sessions", json=exchange)).status_code == 422


async def test_code_requires_its_verifier(client, exchange):
    response = await client.post("/passkeys/sessions", json=exchange | {"codeVerifier": "x" * 43})

    assert response.status_code == 422


async def test_code_expires_after_five_minutes(client, exchange):
    with time_machine.travel(dt.datetime.now(dt.UTC) + dt.timedelta(minutes=5)):
        response = await client.post("/passkeys/sessions", json=exchange)

    assert response.json()["code"] == "passkey_ceremony_expired"


async def test_page_submits_one_credential(client):
    path = f"{await start_ceremony(client, '/passkeys/sign-in')}/credential"
    await client.post(path, json={"credential": {}})

    assert (await client.post(path, json={"credential": {}})).status_code == 422


async def test_unlisted_redirect_uri_is_refused(client):
    body = PAGE_REQUEST | {"redirectUri": "otherapp://passkey"}

    response = await client.post("/passkeys/sign-in", json=body)

    assert response.json()["code"] == "redirect_uri_not_allowed"


async def test_page_ceremony_cannot_skip_the_code(client, authenticator):
    path = await start_ceremony(client, "/passkeys/sign-in")
    credential = authenticator.create_assertion((await client.get(path)).json()["options"])
    body = {"ceremonyId": path.rpartition("/")[2], "credential": credential}

    assert (await client.post("/passkeys/sign-in/assertions", json=body)).status_code == 422


async def test_website_ceremony_is_not_offered_on_the_page(client):
    ceremony_id = (await client.post("/passkeys/sign-in/challenges")).json()["ceremonyId"]

    assert (await client.get(f"/passkeys/ceremonies/{ceremony_id}")).status_code == 422


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost:5173", 201), ("http://other.localhost", 422)]
)
async def test_only_listed_origins_sign_in(client, authenticator, origin, expected_status):
    authenticator.origin = origin

    assert (await sign_in_directly(client, authenticator)).status_code == expected_status


async def test_challenge_works_once(client, authenticator):
    assertion = await build_assertion(client, authenticator)
    await client.post("/passkeys/sign-in/assertions", json=assertion)

    assert (await client.post("/passkeys/sign-in/assertions", json=assertion)).status_code == 422


async def test_failed_attempt_consumes_challenge(client, authenticator):
    assertion = await build_assertion(client, authenticator)
    await client.post("/passkeys/sign-in/assertions", json=assertion | {"credential": {}})

    assert (await client.post("/passkeys/sign-in/assertions", json=assertion)).status_code == 422


async def test_assertion_of_another_challenge_is_refused(client, authenticator):
    first = await build_assertion(client, authenticator)
    second = await build_assertion(client, authenticator)

    response = await client.post(
        "/passkeys/sign-in/assertions", json=second | {"credential": first["credential"]}
    )

    assert response.json()["code"] == "passkey_invalid"


async def test_signature_of_another_key_is_refused(client, authenticator):
    authenticator.private_key = Authenticator().private_key

    assert (await sign_in_directly(client, authenticator)).json()["code"] == "passkey_invalid"


async def test_removed_passkey_does_not_sign_in(client, worker, authenticator):
    [passkey] = (await worker.get("/passkeys")).json()

    await worker.delete(f"/passkeys/{passkey['id']}")

    assert (await sign_in_directly(client, authenticator)).json()["code"] == "passkey_unknown"


async def test_passkey_of_deleted_account_does_not_sign_in(client, worker, authenticator):
    await worker.delete("/account")

    assert (await sign_in_directly(client, authenticator)).json()["code"] == "passkey_unknown"


async def test_page_allows_only_its_own_script(client):
    response = await client.get("/passkeys/page")

    assert response.headers["Content-Security-Policy"].startswith(
        "default-src 'none'; script-src 'self';"
    )
