import uuid

DOCUMENT = {"kind": "safety", "title": "Lashing", "body": "# Gear\nWear <b>gloves</b>."}


async def create_document(editor, **fields):
    return await editor.post("/documents", json=DOCUMENT | fields)


async def test_guest_cannot_read_documents(client):
    assert (await client.get("/documents")).status_code == 401


async def test_list_has_the_text_as_written(editor, worker):
    await create_document(editor)

    [document] = (await worker.get("/documents")).json()

    assert document["body"] == "# Gear\nWear <b>gloves</b>."


async def test_update_replaces_the_text(editor, worker):
    document = (await create_document(editor)).json()

    await editor.put(f"/documents/{document['id']}", json=DOCUMENT | {"body": "Tie off."})

    assert [entry["body"] for entry in (await worker.get("/documents")).json()] == ["Tie off."]


async def test_update_of_a_missing_document_creates_none(editor):
    assert (await editor.put(f"/documents/{uuid.uuid4()}", json=DOCUMENT)).status_code == 404


async def test_unchanged_list_is_not_sent_again(editor, worker):
    await create_document(editor)
    etag = (await worker.get("/documents")).headers["ETag"]

    assert (await worker.get("/documents", headers={"If-None-Match": etag})).status_code == 304


async def test_deleting_an_older_document_changes_the_etag(editor, worker):
    older = (await create_document(editor, title="Older")).json()
    await create_document(editor, title="Newer")
    etag = (await worker.get("/documents")).headers["ETag"]

    await editor.delete(f"/documents/{older['id']}")

    response = await worker.get("/documents", headers={"If-None-Match": etag})
    assert [document["title"] for document in response.json()] == ["Newer"]


async def test_document_past_the_phones_storage_limit_is_refused(editor):
    body = "é" * 200_000

    responses = [await create_document(editor, body=body) for _ in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 422]
    assert len((await editor.get("/documents")).json()) == 3
