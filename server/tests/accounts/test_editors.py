import asyncio


async def test_granted_editor_has_access_at_once(editor, worker):
    await editor.post("/editors", json={"email": worker.user.email})

    assert (await worker.get("/editors")).status_code == 200


async def test_removed_editor_loses_access_at_once(editor, create_editor):
    other = await create_editor()

    await editor.delete(f"/editors/{other.user.id}")

    assert (await other.get("/editors")).status_code == 403


async def test_last_editor_cannot_be_removed(editor):
    response = await editor.delete(f"/editors/{editor.user.id}")

    assert response.json()["code"] == "last_editor"


async def test_two_editors_cannot_remove_each_other(editor, create_editor):
    other = await create_editor()

    responses = await asyncio.gather(
        editor.delete(f"/editors/{other.user.id}"), other.delete(f"/editors/{editor.user.id}")
    )

    assert [response.status_code for response in responses].count(204) == 1
