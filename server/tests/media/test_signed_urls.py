import datetime as dt

import pytest
import time_machine


@pytest.fixture
async def key(context, db):
    return await context.media.save_file(db, "tapes", "mp3", b"0123456789")


@pytest.fixture
def url(context, key):
    return context.media.create_signed_url(key)


async def test_signed_url_serves_a_byte_range_without_a_session(client, url):
    response = await client.get(url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


async def test_signature_is_valid_for_one_file_only(client, context, db, key, url):
    other_key = await context.media.save_file(db, "tapes", "mp3", b"other")

    assert (await client.get(url.replace(key, other_key))).status_code == 403


async def test_url_expires_within_two_days(client, url):
    with time_machine.travel(dt.timedelta(days=2)):
        assert (await client.get(url)).json()["code"] == "link_expired"


async def test_deleted_file_is_not_found(client, context, key, url):
    await context.media.delete_file(key)

    assert (await client.get(url)).status_code == 404
