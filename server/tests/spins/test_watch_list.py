import asyncio
import uuid

from tests.support import record_queries


async def add_item(worker, work_number, label="Friend"):
    return await worker.post("/watch-list", json={"workNumber": work_number, "label": label})


async def add_items(worker, *labels):
    """Return the ids of all items."""
    for index, label in enumerate(labels):
        await add_item(worker, str(100 + index), label)
    return [item["id"] for item in (await worker.get("/watch-list")).json()]


async def list_labels(worker):
    return [item["label"] for item in (await worker.get("/watch-list")).json()]


async def test_item_has_positions_from_the_published_sheet(worker, upload_spins):
    await upload_spins("201,B,,,,96,,,")
    await add_item(worker, "201")

    [item] = (await worker.get("/watch-list")).json()

    assert item["days"][0]["spins"] == [{"spinList": "B", "position": 96}]


async def test_query_count_does_not_grow_with_items(context, worker):
    await add_item(worker, "900")
    with record_queries(context) as one_item_queries:
        await worker.get("/watch-list")
    await add_items(worker, *"ABCDEFGHIJ")

    with record_queries(context) as many_item_queries:
        await worker.get("/watch-list")

    assert len(many_item_queries) == len(one_item_queries)


async def test_concurrent_additions_stop_at_twenty(worker):
    responses = await asyncio.gather(*(add_item(worker, str(100 + index)) for index in range(24)))

    assert sorted(response.status_code for response in responses) == [204] * 20 + [422] * 4


async def test_repeated_number_names_the_existing_label(worker):
    await add_item(worker, "201", "Dad")

    response = await add_item(worker, "201")

    assert response.json()["fields"] == {"workNumber": "You already watch this number as “Dad”."}


async def test_rename_changes_the_label(worker):
    [item_id] = await add_items(worker, "Old")

    await worker.patch(f"/watch-list/{item_id}", json={"label": "New"})

    assert await list_labels(worker) == ["New"]


async def test_item_added_after_a_deletion_goes_last(worker):
    first_id, _ = await add_items(worker, "A", "B")
    await worker.delete(f"/watch-list/{first_id}")

    await add_item(worker, "900", "C")

    assert await list_labels(worker) == ["B", "C"]


async def test_item_can_be_added_at_an_index(worker):
    await add_items(worker, "A", "C")

    await worker.post("/watch-list", json={"workNumber": "900", "label": "B", "index": 1})

    assert await list_labels(worker) == ["A", "B", "C"]


async def test_reorder_saves_the_order(worker):
    first_id, second_id, third_id = await add_items(worker, "A", "B", "C")

    await worker.put("/watch-list/order", json={"ids": [third_id, first_id, second_id]})

    assert await list_labels(worker) == ["C", "A", "B"]


async def test_stale_order_loses_no_item(worker):
    _, second_id, third_id = await add_items(worker, "A", "B", "C")

    await worker.put("/watch-list/order", json={"ids": [third_id, str(uuid.uuid4()), second_id]})

    assert await list_labels(worker) == ["C", "B", "A"]


async def test_other_worker_cannot_see_items(worker, create_worker):
    await add_items(worker, "A")

    assert await list_labels(await create_worker()) == []


async def test_other_worker_cannot_change_items(worker, create_worker):
    [item_id] = await add_items(worker, "A")
    other_worker = await create_worker()

    await other_worker.patch(f"/watch-list/{item_id}", json={"label": "B"})
    await other_worker.delete(f"/watch-list/{item_id}")

    assert await list_labels(worker) == ["A"]
