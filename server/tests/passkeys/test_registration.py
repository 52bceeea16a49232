import asyncio

import pytest

from tests.passkeys.support import (
    PAGE_REQUEST,
    USER_PRESENT,
    Authenticator,
    register_passkey,
    run_page,
)


async def list_passkey_names(client):
    return [passkey["name"] for passkey in (await client.get("/passkeys")).json()]


async def test_registered_passkey_is_listed(worker):
    await register_passkey(worker, Authenticator())

    assert await list_passkey_names(worker) == ["Pixel"]


async def test_code_is_useless_to_another_account(worker, create_worker):
    exchange = await run_page(worker, "/passkeys/registrations", Authenticator().create_credential)
    other_worker = await create_worker()

    assert (await other_worker.post("/passkeys", json=exchange)).status_code == 422


async def test_registration_code_does_not_sign_in(worker, client):
    exchange = await run_page(worker, "/passkeys/registrations", Authenticator().create_credential)

    response = await client.post("/passkeys/sessions", json=exchange)

    assert response.json()["code"] == "passkey_ceremony_expired"


async def test_registration_requires_user_verification(worker):
    authenticator = Authenticator()
    authenticator.flags = USER_PRESENT

    assert (await register_passkey(worker, authenticator)).json()["code"] == "passkey_invalid"


async def test_passkey_belongs_to_one_account(worker, create_worker):
    authenticator = Authenticator()
    await register_passkey(worker, authenticator)

    assert (await register_passkey(await create_worker(), authenticator)).status_code == 409


async def test_eleventh_passkey_is_refused(worker):
    for _ in range(10):
        await register_passkey(worker, Authenticator())

    response = await worker.post("/passkeys/registrations", json=PAGE_REQUEST)

    assert response.json()["code"] == "passkey_limit"


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", [None, "", "A", "e30", "oA"])
async def test_malformed_credential_is_refused(worker, field_name, value):
    def create_malformed_credential(options):
        credential = Authenticator().create_credential(options)
        credential["response"][field_name] = value
        return credential

    exchange = await run_page(worker, "/passkeys/registrations", create_malformed_credential)

    assert (await worker.post("/passkeys", json=exchange)).status_code == 422


async def test_worker_cannot_remove_passkey_of_another(worker, create_worker):
    passkey = (await register_passkey(worker, Authenticator())).json()

    await (await create_worker()).delete(f"/passkeys/{passkey['id']}")

    assert await list_passkey_names(worker) == ["Pixel"]


async def test_ceremonies_started_together_stop_at_ten_passkeys(worker):
    exchanges = [
        await run_page(worker, "/passkeys/registrations", Authenticator().create_credential)
        for _ in range(12)
    ]

    await asyncio.gather(*(worker.post("/passkeys", json=exchange) for exchange in exchanges))

    assert len(await list_passkey_names(worker)) == 10
