import asyncio
import uuid

import pytest

from tests.support import record_queries
from tests.timebook.support import (
    OTHER_KEY_ID,
    build_record,
    encode_base64,
    get_cloud_copy,
    turn_on_backup,
)
from tideflats.timebook import records


def build_records(count):
    return [build_record() for _ in range(count)]


async def test_pushed_record_is_pulled_unchanged(phone):
    record = build_record(updatedAt=2**53 - 1)

    await phone.push_records(record)

    assert await phone.pull_records() == [record]


@pytest.mark.parametrize(
    ("stored", "pushed", "expected_winner"),
    [
        ({"updatedAt": 1}, {"updatedAt": 2}, "pushed"),
        ({"updatedAt": 2}, {"updatedAt": 1}, "stored"),
        ({"updatedAt": 1}, {"updatedAt": 1}, "stored"),
        ({"updatedAt": 2}, {"updatedAt": 1, "deleted": True}, "pushed"),
        ({"updatedAt": 1, "deleted": True}, {"updatedAt": 2}, "stored"),
    ],
)
async def test_conflict_rule(phone, stored, pushed, expected_winner):
    record_id = str(uuid.uuid4())
    versions = {
        "stored": build_record(id=record_id, ciphertext=encode_base64(b"stored"), **stored),
        "pushed": build_record(id=record_id, ciphertext=encode_base64(b"pushed"), **pushed),
    }

    await phone.push_records(versions["stored"])
    await phone.push_records(versions["pushed"])

    assert await phone.pull_records() == [versions[expected_winner]]


async def test_losing_push_returns_the_winner(phone):
    winner = build_record(updatedAt=2)
    await phone.push_records(winner)

    response = await phone.push_records(winner | {"updatedAt": 1})

    assert response.json()["winners"] == [winner]


async def test_repeated_push_assigns_no_sequence_number(phone):
    batch = build_records(3)
    await phone.push_records(*batch)

    result = (await phone.push_records(*batch)).json()

    assert (result["previousSequence"], result["sequence"]) == (3, 3)


async def test_edited_record_is_pulled_again(phone):
    first, second = build_records(2)
    await phone.push_records(first, second)

    await phone.push_records(first | {"updatedAt": 2000})

    assert await phone.pull_records(cursor=2) == [first | {"updatedAt": 2000}]


async def test_concurrent_pushes_fill_pages_without_gaps(phone):
    await asyncio.gather(*(phone.push_records(*build_records(50)) for _ in range(5)))

    first_page = (await phone.pull_page()).json()
    last_page = (await phone.pull_page(first_page["cursor"])).json()

    assert [
        (len(page["records"]), page["cursor"], page["hasMore"]) for page in (first_page, last_page)
    ] == [(200, 200, True), (50, 250, False)]


@pytest.mark.parametrize("mismatch", [{"keyId": OTHER_KEY_ID}, {"epoch": str(uuid.UUID(int=1))}])
async def test_mismatched_key_id_or_epoch_gets_409(phone, mismatch):
    phone.reference |= mismatch

    responses = [await phone.pull_page(), await phone.push_records(build_record())]

    assert [response.json()["code"] for response in responses] == ["backup_changed"] * 2


async def test_accounts_do_not_share_record_ids(phone, create_worker):
    other_phone = await turn_on_backup(await create_worker())
    record = build_record()
    await phone.push_records(record)

    await other_phone.push_records(record | {"deleted": True})

    assert await phone.pull_records() == [record]


async def test_largest_batch_is_accepted(phone):
    batch = [build_record(ciphertext=encode_base64(b"x" * 4096)) for _ in range(100)]

    assert (await phone.push_records(*batch)).status_code == 200


@pytest.mark.parametrize(
    "invalid_records",
    [
        build_records(100),
        [build_record(ciphertext=encode_base64(b"x" * 4097))],
        [build_record(ciphertext="***")],
        [build_record(updatedAt=2**53)],
        [build_record(recordType="other")],
        [build_record()] * 2,
    ],
)
async def test_invalid_batch_writes_nothing(phone, invalid_records):
    response = await phone.push_records(build_record(), *invalid_records)

    assert response.status_code == 422
    assert await phone.pull_records() == []


async def test_batch_past_the_live_record_limit_writes_nothing(phone, monkeypatch):
    monkeypatch.setattr(records, "MAX_LIVE_RECORD_COUNT", 2)

    response = await phone.push_records(*build_records(3))

    assert response.json()["code"] == "record_limit"
    assert (await get_cloud_copy(phone.client))["sequence"] == 0


async def test_deletion_makes_room_in_a_full_cloud_copy(phone, monkeypatch):
    monkeypatch.setattr(records, "MAX_LIVE_RECORD_COUNT", 1)
    record = build_record()
    await phone.push_records(record)

    response = await phone.push_records(build_record(), record | {"deleted": True})

    assert response.status_code == 200


async def test_tombstones_count_toward_the_total_record_limit(phone, monkeypatch):
    monkeypatch.setattr(records, "MAX_TOTAL_RECORD_COUNT", 1)
    await phone.push_records(build_record() | {"deleted": True})

    response = await phone.push_records(build_record() | {"deleted": True})

    assert response.json()["code"] == "record_limit"


async def test_edit_is_accepted_at_the_total_record_limit(phone, monkeypatch):
    monkeypatch.setattr(records, "MAX_TOTAL_RECORD_COUNT", 1)
    record = build_record()
    await phone.push_records(record)

    response = await phone.push_records(record | {"updatedAt": 2000})

    assert response.json()["sequence"] == 2


async def test_query_count_does_not_grow_with_the_batch(phone, context):
    async def count_push_queries(record_count):
        batch = build_records(record_count)
        with record_queries(context) as statements:
            await phone.push_records(*batch)
            await phone.push_records(*(record | {"updatedAt": 2000} for record in batch))
        return len(statements)

    assert await count_push_queries(100) == await count_push_queries(2)


async def test_push_notifies_the_sockets_of_the_account(phone, connect_socket):
    socket = await connect_socket(phone.client)

    await phone.push_records(build_record())

    assert await socket.receive_event() == ("resource:changed", {"tag": "Timebook"})
