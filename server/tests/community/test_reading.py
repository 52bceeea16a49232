import uuid

import pytest

from tests.community.support import (
    block_author,
    build_post,
    build_reply,
    create_post,
    create_reply,
    list_titles,
    send_report,
)
from tests.support import record_queries
from tideflats.community.models import Audience, PostRecord
from tideflats.core.enums import WorkerClass


@pytest.fixture
async def a_worker(create_worker):
    return await create_worker(worker_class=WorkerClass.A)


@pytest.fixture
async def a_post_id(a_worker):
    return await create_post(a_worker, audience="A", title="A only")


async def insert_posts(db, author, post_count):
    """One transaction gives every post the same `last_activity_at`."""
    db.add_all(
        PostRecord(
            id=uuid.uuid4(), user_id=author.user.id, audience=Audience.ALL, title="T", body="B"
        )
        for _ in range(post_count)
    )
    await db.commit()


async def test_worker_lists_own_class_and_all(worker, a_post_id):
    await create_post(worker, audience="All", title="Everyone")
    await create_post(worker, audience="B", title="B only")

    assert await list_titles(worker) == ["B only", "Everyone"]


async def test_audience_filter_lists_one_board(worker):
    await create_post(worker, audience="All", title="Everyone")
    await create_post(worker, audience="B", title="B only")

    assert await list_titles(worker, audience="All") == ["Everyone"]


async def test_worker_without_class_lists_only_all(create_worker, post_id, a_post_id):
    assert await list_titles(await create_worker(worker_class=None)) == ["Parking"]


async def test_b_worker_cannot_list_a_board(worker):
    assert (await worker.get("/posts", params={"audience": "A"})).status_code == 403


async def test_b_worker_cannot_read_a_thread_by_id(worker, a_post_id):
    assert (await worker.get(f"/posts/{a_post_id}")).status_code == 404


async def test_b_worker_cannot_reply_to_a_thread(worker, a_post_id):
    response = await worker.post(f"/posts/{a_post_id}/replies", json=build_reply())

    assert response.status_code == 404


async def test_b_worker_cannot_post_to_a_board(worker):
    assert (await worker.post("/posts", json=build_post(audience="A"))).status_code == 403


async def test_b_worker_cannot_report_reply_in_a_thread(worker, a_worker, a_post_id):
    reply_id = await create_reply(a_worker, a_post_id)

    assert (await send_report(worker, "reply", reply_id)).status_code == 404


async def test_b_worker_cannot_learn_a_author_by_blocking(worker, a_post_id):
    assert (await block_author(worker, "post", a_post_id)).status_code == 404


async def test_reply_moves_thread_to_top(worker, post_id):
    await create_post(worker, title="Newer")

    await create_reply(worker, post_id)

    assert await list_titles(worker) == ["Parking", "Newer"]


async def test_pages_hold_each_post_once(worker, db):
    await insert_posts(db, worker, 45)

    first = (await worker.get("/posts")).json()
    second = (await worker.get("/posts", params={"cursor": first["nextCursor"]})).json()

    assert (len(first["items"]), len(second["items"]), second["nextCursor"]) == (30, 15, None)
    assert len({post["id"] for post in first["items"] + second["items"]}) == 45


async def test_malformed_cursor_is_refused(worker):
    assert (await worker.get("/posts", params={"cursor": "yesterday"})).status_code == 422


async def test_list_takes_one_query_besides_authentication(worker, db, context):
    await insert_posts(db, worker, 30)

    with record_queries(context) as queries:
        await worker.get("/posts")

    assert len(queries) == 2


async def test_thread_identifies_author_by_display_name_only(worker, create_worker):
    author = await create_worker(display_name="Avery", work_number="7654321")
    post_id = await create_post(author, id=str(uuid.UUID(int=1)))

    response = await worker.get(f"/posts/{post_id}")

    assert response.json()["post"]["authorName"] == "Avery"
    for identifier in (author.user.email, "7654321", str(author.user.id)):
        assert identifier not in response.text
