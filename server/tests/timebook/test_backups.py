import asyncio

import pytest

from tests.timebook.support import (
    OTHER_KEY_ID,
    build_key,
    build_record,
    get_cloud_copy,
    post_key,
    turn_on_backup,
)
from tideflats.timebook.backups import rotate_all_epochs


async def test_guest_is_refused(client):
    assert (await client.get("/timebook/backup")).status_code == 401


async def test_new_account_has_no_cloud_copy(worker):
    assert await get_cloud_copy(worker) is None


async def test_stored_key_is_returned_unchanged(phone):
    assert (await get_cloud_copy(phone.client))["key"] == build_key()


async def test_only_one_of_two_concurrent_first_keys_is_accepted(worker):
    responses = await asyncio.gather(
        post_key(worker, build_key()), post_key(worker, build_key(keyId=OTHER_KEY_ID))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_key_wrapped_for_another_account_is_refused(worker, create_worker):
    other_user = (await create_worker()).user

    response = await worker.post(
        "/timebook/backup", json={"userId": str(other_user.id), "key": build_key()}
    )

    assert response.status_code == 409


@pytest.mark.parametrize(
    "overrides",
    [
        {"memoryKib": 19455},
        {"memoryKib": 155649},
        {"passCount": 1},
        {"passCount": 17},
        {"salt": "c2FsdA=="},
        {"wrappedKey": "not base64!"},
        {"wrappedKey": "é"},
        {"wrappedKey": 5},
        {"keyId": "short"},
    ],
)
async def test_invalid_key_is_refused(worker, overrides):
    assert (await post_key(worker, build_key(**overrides))).status_code == 422


async def test_shift_count_excludes_tombstones_and_pay_stubs(phone):
    await phone.push_records(
        build_record(), build_record(deleted=True), build_record(recordType="payStub")
    )

    assert (await get_cloud_copy(phone.client))["shiftCount"] == 1


async def test_passphrase_change_keeps_records(phone):
    record = build_record()
    await phone.push_records(record)

    await phone.replace_key(build_key(revision=2))

    assert (await get_cloud_copy(phone.client))["key"]["revision"] == 2
    assert await phone.pull_records() == [record]


async def test_passphrase_change_needs_a_higher_revision(phone):
    assert (await phone.replace_key(build_key(revision=1))).status_code == 409


async def test_passphrase_change_cannot_change_the_key_id(phone):
    assert (await phone.replace_key(build_key(revision=2, keyId=OTHER_KEY_ID))).status_code == 409


async def test_reset_empties_the_cloud_copy_under_a_new_epoch(phone):
    await phone.push_records(build_record())

    await phone.reset_backup(build_key(keyId=OTHER_KEY_ID))

    cloud_copy = await get_cloud_copy(phone.client)
    assert (cloud_copy["shiftCount"], cloud_copy["sequence"]) == (0, 0)
    assert cloud_copy["epoch"] != phone.reference["epoch"]


async def test_repeated_reset_is_refused(phone):
    await phone.reset_backup(build_key(keyId=OTHER_KEY_ID))

    assert (await phone.reset_backup(build_key(keyId="c" * 32))).status_code == 409


async def test_reset_needs_a_new_key_id(phone):
    assert (await phone.reset_backup(build_key())).status_code == 422


async def test_reset_leaves_other_accounts_alone(phone, create_worker):
    other_phone = await turn_on_backup(await create_worker())
    record = build_record()
    await other_phone.push_records(record)

    await phone.reset_backup(build_key(keyId=OTHER_KEY_ID))

    assert await other_phone.pull_records() == [record]


async def test_epoch_rotation_refuses_requests_of_the_earlier_epoch(phone, db):
    await rotate_all_epochs(db)
    await db.commit()

    assert (await phone.pull_page()).status_code == 409
