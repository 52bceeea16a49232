"""No worker can read or change another's records, through any route."""

import re
import uuid
from types import SimpleNamespace

import pytest
from sqlalchemy import Text, cast, select

from tests.community.support import (
    block_author,
    build_post,
    build_reply,
    create_photo,
    create_post,
    create_reply,
)
from tests.passkeys.support import PAGE_REQUEST, Authenticator, register_passkey, run_page
from tests.read_routes import list_read_paths
from tests.timebook.support import (
    OTHER_KEY_ID,
    build_key,
    build_record,
    encode_base64,
    turn_on_backup,
)
from tideflats.core.enums import WorkerClass
from tideflats.models import metadata

# In all private text of the owner.
MARKER = "Zebulon"
WORK_NUMBER = "9876543"
CIPHERTEXT = encode_base64(b"private" * 24)
# These take no reference to a record: they search the editors' lists, or add a photo to a ship.
ROUTES_WITHOUT_OWNED_INPUT = {"search_lift_list", "search_clerk_earnings", "upload_ship_photo"}


@pytest.fixture
async def owner(create_worker, db):
    """An A worker with a record of every kind, and the ids of those records."""
    client = await create_worker(worker_class=WorkerClass.A, work_number=WORK_NUMBER)
    post_id = await create_post(client, audience="A", title=MARKER, body=MARKER)
    await create_post(client)
    await block_author(client, "post", await create_post(await create_worker()))
    await client.post("/watch-list", json={"workNumber": WORK_NUMBER, "label": MARKER})
    await client.post("/billing/trial")
    await client.put("/push-registration", json={"platform": "android", "token": MARKER * 4})
    phone = await turn_on_backup(client)
    record = build_record(ciphertext=CIPHERTEXT)
    await phone.push_records(record)
    photo = await create_photo(client, db)
    return SimpleNamespace(
        user=client.user,
        post_id=post_id,
        reply_id=await create_reply(client, post_id, body=MARKER),
        block_id=(await client.get("/blocks")).json()[0]["id"],
        session_id=(await client.get("/auth/sessions")).json()[0]["id"],
        watch_item_id=(await client.get("/watch-list")).json()[0]["id"],
        passkey_id=(await register_passkey(client, Authenticator())).json()["id"],
        passkey_exchange=await run_page(
            client, "/passkeys/registrations", Authenticator().create_credential
        ),
        photo_id=photo["id"],
        vessel_id=photo["vesselId"],
        record_id=record["id"],
        backup_reference=phone.reference,
    )


def build_write_requests(owner):
    """Return (method, path, body) by operation id, naming the owner's records where possible."""
    post = {"contentType": "post", "contentId": owner.post_id}
    tombstone = build_record(id=owner.record_id, deleted=True)
    backup = owner.backup_reference
    return {
        "update_profile": ("PATCH", "/profile", {"id": str(owner.user.id), "workerClass": "C"}),
        "start_trial": ("POST", "/billing/trial", None),
        "register_push_device": (
            "PUT",
            "/push-registration",
            {"platform": "android", "token": "a" * 16},
        ),
        "create_post": ("POST", "/posts", build_post(id=owner.post_id)),
        "create_reply": ("POST", f"/posts/{owner.post_id}/replies", build_reply()),
        "delete_post": ("DELETE", f"/posts/{owner.post_id}", None),
        "delete_reply": ("DELETE", f"/replies/{owner.reply_id}", None),
        "report_content": ("POST", "/reports", post | {"reason": "spam"}),
        "block_author": ("POST", "/blocks", post),
        "unblock_author": ("DELETE", f"/blocks/{owner.block_id}", None),
        "delete_ship_photo": ("DELETE", f"/ship-photos/{owner.photo_id}", None),
        "start_passkey_registration": ("POST", "/passkeys/registrations", PAGE_REQUEST),
        "finish_passkey_registration": ("POST", "/passkeys", owner.passkey_exchange),
        "delete_passkey": ("DELETE", f"/passkeys/{owner.passkey_id}", None),
        "add_watch_item": (
            "POST",
            "/watch-list",
            {"workNumber": WORK_NUMBER, "label": "Mine", "index": 0},
        ),
        "reorder_watch_list": (
            "PUT",
            "/watch-list/order",
            {"ids": [str(uuid.uuid4()), owner.watch_item_id]},
        ),
        "rename_watch_item": ("PATCH", f"/watch-list/{owner.watch_item_id}", {"label": "Mine"}),
        "delete_watch_item": ("DELETE", f"/watch-list/{owner.watch_item_id}", None),
        "create_backup": (
            "POST",
            "/timebook/backup",
            {"userId": str(owner.user.id), "key": build_key(keyId=OTHER_KEY_ID)},
        ),
        "push_records": ("POST", "/timebook/records", backup | {"records": [tombstone]}),
        "replace_backup_key": (
            "PUT",
            "/timebook/backup/key",
            backup | {"key": build_key(revision=2)},
        ),
        "reset_backup": (
            "POST",
            "/timebook/backup/reset",
            backup | {"key": build_key(keyId=OTHER_KEY_ID)},
        ),
        "sign_out_device": ("DELETE", f"/auth/sessions/{owner.session_id}", None),
        "sign_out": ("DELETE", "/auth/sessions/current", None),
        "delete_account": ("DELETE", "/account", None),
    }


async def load_owner_rows(db, owner):
    """Return the text of every row that names the owner or their session."""
    rows = set()
    for table in metadata.sorted_tables:
        row_text = cast(table.table_valued(), Text)
        is_owned = row_text.regexp_match(f"{owner.user.id}|{owner.session_id}")
        rows.update(await db.scalars(select(row_text).select_from(table).where(is_owned)))
    return rows


async def list_leaking_paths(client, paths, private_values):
    pattern = "|".join(re.escape(str(value)) for value in private_values)
    return [path for path in paths if re.search(pattern, (await client.get(path)).text)]


async def test_every_write_route_of_workers_has_a_request(app, owner):
    """If a new route fails this, add a request on the owner's records to build_write_requests."""
    operation_ids = {
        operation["operationId"]
        for path_item in app.openapi()["paths"].values()
        for method, operation in path_item.items()
        if method != "get" and operation.get("security") == [{"session": []}]
    }

    assert operation_ids == set(build_write_requests(owner)) | ROUTES_WITHOUT_OWNED_INPUT


async def test_no_route_changes_records_of_another_worker(owner, create_worker, db):
    expected_rows = await load_owner_rows(db, owner)

    for operation_id, (method, path, body) in build_write_requests(owner).items():
        other_worker = await create_worker()
        await turn_on_backup(other_worker)
        response = await other_worker.request(method, path, json=body)
        # A request that failed validation would prove nothing.
        assert "invalid_input" not in response.text, operation_id

    assert await load_owner_rows(db, owner) == expected_rows


async def test_same_record_id_in_another_backup_is_a_separate_record(owner, worker, db):
    expected_rows = await load_owner_rows(db, owner)
    phone = await turn_on_backup(worker)

    response = await phone.push_records(build_record(id=owner.record_id, deleted=True))

    assert (response.json()["winners"], await load_owner_rows(db, owner)) == ([], expected_rows)


async def test_no_route_shows_private_records_of_another_worker(app, owner, worker):
    references = [(await turn_on_backup(worker)).reference, owner.backup_reference]
    paths = [
        *list_read_paths(app.openapi()).values(),
        f"/posts/{owner.post_id}",
        "/posts?audience=A",
        f"/vessels/{owner.vessel_id}/photos",
        *("/timebook/records?cursor=0&keyId={keyId}&epoch={epoch}".format(**r) for r in references),
    ]
    private_values = [
        *(MARKER, WORK_NUMBER, CIPHERTEXT, owner.user.id, owner.user.email),
        *(owner.session_id, owner.block_id, owner.passkey_id, owner.backup_reference["epoch"]),
    ]

    assert await list_leaking_paths(worker, paths, private_values) == []


async def test_no_route_identifies_a_worker_to_an_editor(app, owner, editor):
    paths = list_read_paths(app.openapi()).values()
    private_values = [WORK_NUMBER, CIPHERTEXT, owner.user.id, owner.user.email]

    assert await list_leaking_paths(editor, paths, private_values) == []
