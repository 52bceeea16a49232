import datetime as dt

import pytest
import time_machine
from sqlalchemy import MetaData, Text, cast, exists, func, select, update

from tests.community.support import (
    block_author,
    create_photo,
    create_post,
    create_reply,
    list_photo_ids,
    list_reply_bodies,
    list_titles,
    send_report,
)
from tests.passkeys.support import Authenticator, register_passkey, sign_in_directly, start_ceremony
from tests.timebook.support import build_record, turn_on_backup
from tideflats.account_deletion.service import purge_closed_accounts
from tideflats.accounts.models import User
from tideflats.accounts.service import get_or_create_user
from tideflats.vessels.models import ShipPhotoRecord

# Unique text in everything that the account writes.
MARKER = "Zebulon"


@pytest.fixture
async def tables(context):
    """Every table of the migrated database, parents first."""
    metadata = MetaData()
    async with context.database.engine.connect() as connection:
        await connection.run_sync(metadata.reflect)
    return metadata.sorted_tables


@pytest.fixture
async def account(create_editor, worker, db):
    """An editor who has used every feature that stores rows. `worker` replied to their post."""
    account = await create_editor(email=f"{MARKER.lower()}@example.com", display_name=MARKER)
    await create_reply(worker, await create_post(account, title=MARKER, body=MARKER))
    other_post_id = await create_post(worker)
    await create_reply(account, other_post_id, body=MARKER)
    await send_report(account, "post", other_post_id)
    await block_author(account, "post", other_post_id)
    await create_photo(account, db)
    await register_passkey(account, Authenticator())
    await start_ceremony(account, "/passkeys/registrations")
    await (await turn_on_backup(account)).push_records(build_record())
    await account.post("/billing/trial")
    await account.post("/watch-list", json={"workNumber": "9000001", "label": MARKER})
    await account.put("/push-registration", json={"platform": "android", "token": MARKER * 4})
    await account.post(
        "/notices", json={"kind": "announcement", "title": "Meeting", "body": "At 7"}
    )
    await account.post("/auth/passcodes", json={"email": account.user.email})
    return account


async def list_tables_with_rows_of(db, tables, user):
    """Find the id, the address or MARKER in any column, whether or not it is a foreign key."""
    pattern = f"{user.id}|{user.email}|{MARKER}"
    return [
        table.name
        for table in tables
        if await db.scalar(
            select(exists().where(cast(table.table_valued(), Text).regexp_match(pattern)))
        )
    ]


def list_user_tables(tables):
    """The tables that refer to `users`, directly or through other tables."""
    user_tables = []
    for table in tables:
        parents = [key.column.table for key in table.foreign_keys]
        if table.name == "users" or any(parent in user_tables for parent in parents):
            user_tables.append(table)
    return user_tables


async def count_rows(db, tables):
    return {
        table.name: await db.scalar(select(func.count()).select_from(table)) for table in tables
    }


async def purge_after_one_hour(context):
    with time_machine.travel(dt.datetime.now(dt.UTC) + dt.timedelta(hours=1)):
        await purge_closed_accounts(context)


async def test_account_fixture_fills_every_user_table(account, db, tables):
    """If a new table fails this, write a row to it in the `account` fixture."""
    row_counts = await count_rows(db, list_user_tables(tables))

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_only_rows_of_others_remain_in_user_tables(account, db, tables, context):
    await account.delete("/account")
    await purge_after_one_hour(context)

    row_counts = await count_rows(db, list_user_tables(tables))

    assert {name: row_count for name, row_count in row_counts.items() if row_count} == {
        "users": 1,
        "user_sessions": 1,
        "posts": 2,  # One is the tombstone that holds the other worker's reply.
        "replies": 1,
        "audit_records": 1,
    }


async def test_no_table_mentions_purged_account(account, db, tables, context):
    assert "passcodes" in await list_tables_with_rows_of(db, tables, account.user)

    await account.delete("/account")
    await purge_after_one_hour(context)

    assert await list_tables_with_rows_of(db, tables, account.user) == []


async def test_media_directory_keeps_only_files_of_others(account, worker, db, settings):
    own_files = set(settings.media_directory.rglob("*.*"))
    await create_photo(worker, db)
    other_files = set(settings.media_directory.rglob("*.*")) - own_files

    await account.delete("/account")

    assert len(own_files) == 2
    assert set(settings.media_directory.rglob("*.*")) == other_files


async def test_every_session_ends_at_once(worker, client, create_client):
    await register_passkey(worker, authenticator := Authenticator())
    second_phone = await create_client(
        (await sign_in_directly(client, authenticator)).json()["token"]
    )

    await worker.delete("/account")

    statuses = [(await phone.get("/profile")).status_code for phone in (worker, second_phone)]
    assert statuses == [401, 401]


async def test_posts_disappear_at_once(worker, create_worker):
    await create_post(worker)

    await worker.delete("/account")

    assert await list_titles(await create_worker()) == []


async def test_photos_disappear_at_once(worker, client, db):
    photo = await create_photo(worker, db)

    await worker.delete("/account")

    assert await list_photo_ids(client, photo) == []


async def test_only_replies_of_others_survive(worker, create_worker, context):
    other_worker = await create_worker()
    post_id = await create_post(worker)
    await create_reply(worker, post_id, body="Mine")
    await create_reply(other_worker, post_id, body="Theirs")

    await worker.delete("/account")
    await purge_after_one_hour(context)

    assert await list_reply_bodies(other_worker, post_id) == ["Theirs"]


async def test_purge_spares_new_account_with_same_address(worker, db, context):
    await worker.delete("/account")
    new_user_id = (await get_or_create_user(db, worker.user.email)).id
    await db.commit()

    await purge_after_one_hour(context)

    assert list(await db.scalars(select(User.id))) == [new_user_id]


async def test_failed_purge_does_not_block_other_accounts(create_worker, db, context):
    blocked_worker, other_worker = await create_worker(), await create_worker()
    await create_photo(blocked_worker, db)
    await db.execute(update(User).values(deleted_at=dt.datetime.now(dt.UTC)))
    await db.commit()
    # A directory in place of the file makes its deletion fail.
    photo_path = context.media.get_path(await db.scalar(select(ShipPhotoRecord.image_key)))
    photo_path.unlink()
    photo_path.mkdir()

    await purge_after_one_hour(context)

    assert await db.get(User, other_worker.user.id) is None


async def test_audit_log_does_not_mention_purged_former_editor(
    editor, create_editor, db, tables, context
):
    former_editor = await create_editor()
    (await editor.delete(f"/editors/{former_editor.user.id}")).raise_for_status()

    await former_editor.delete("/account")
    await purge_after_one_hour(context)

    assert await list_tables_with_rows_of(db, tables, former_editor.user) == []
