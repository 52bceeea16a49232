from sqlalchemy import delete

from tideflats.accounts.models import User
from tideflats.audit.models import AuditRecord

HOLIDAY = {"date": "2030-05-01", "name": "May Day", "payMinutes": 480}
BOARD = {"date": "2026-01-05", "session": "Day", "kind": "final", "jobs": []}


async def list_entries(editor):
    return (await editor.get("/audit-log")).json()["items"]


async def test_change_is_recorded_with_its_editor_and_values(editor):
    await editor.post("/holidays", json=HOLIDAY)

    (entry,) = await list_entries(editor)

    assert (entry["editorEmail"], entry["action"], entry["details"]) == (
        editor.user.email,
        "Create holiday",
        {"date": "2030-05-01", "name": "May Day", "payMinutes": "480"},
    )


async def test_unstorable_text_in_an_ignored_field_is_blanked(editor):
    await editor.post("/holidays", json=HOLIDAY | {"comment": "a\x00b"})

    assert (await list_entries(editor))[0]["details"]["comment"] == "a b"


async def test_read_is_not_recorded(editor):
    await editor.get("/editors")

    assert await list_entries(editor) == []


async def test_refused_change_is_not_recorded(editor):
    await editor.delete("/holidays/2030-05-01")

    assert await list_entries(editor) == []


async def test_invalid_request_is_not_recorded(editor):
    await editor.post("/holidays", json={"name": "No date"})

    assert await list_entries(editor) == []


async def test_dry_run_is_not_recorded(editor):
    await editor.post("/boards?dryRun=true", json=BOARD)

    assert await list_entries(editor) == []


async def test_dry_run_flag_does_not_hide_a_route_that_has_no_dry_run(editor):
    await editor.post("/holidays?dryRun=true", json=HOLIDAY)

    assert len(await list_entries(editor)) == 1


async def test_editor_changes_name_the_account(editor, worker):
    await editor.post("/editors", json={"email": worker.user.email})
    await editor.delete(f"/editors/{worker.user.id}")

    entries = await list_entries(editor)

    assert [entry["details"] for entry in entries] == [{"account": worker.user.email}] * 2


async def test_deleted_accounts_address_leaves_the_log(editor, worker):
    await editor.post("/editors", json={"email": worker.user.email})

    await worker.delete("/account")

    assert (await list_entries(editor))[0]["details"] == {}


async def test_record_outlives_its_editor_without_naming_them(editor, create_editor, db):
    former = await create_editor()
    await former.post("/holidays", json=HOLIDAY)
    await db.execute(delete(User).where(User.id == former.user.id))
    await db.commit()

    assert [entry["editorEmail"] for entry in await list_entries(editor)] == [None]


async def test_pages_run_from_newest_to_oldest(editor, db):
    db.add_all(AuditRecord(operation="x", path=f"/{index}", details={}) for index in range(52))
    await db.commit()
    cursor = (await editor.get("/audit-log")).json()["nextCursor"]

    page = (await editor.get("/audit-log", params={"cursor": cursor})).json()

    assert ([entry["path"] for entry in page["items"]], page["nextCursor"]) == (["/1", "/0"], None)
