import asyncio
import uuid

import pytest

from tests.community.support import (
    build_post,
    build_reply,
    create_post,
    create_reply,
    list_reply_bodies,
    list_titles,
)
from tideflats.community.models import ReplyRecord


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("x" * 2000, 201), ("⚓🚢" * 1000, 201), ("x" * 2001, 422), (" \n", 422)],
    ids=["limit", "emoji-at-limit", "over-limit", "blank"],
)
async def test_body_has_1_to_2000_characters(worker, body, expected_status):
    assert (await worker.post("/posts", json=build_post(body=body))).status_code == expected_status


async def test_first_post_requires_display_name(worker):
    response = await worker.post("/posts", json=build_post(displayName=None))

    assert response.json()["fields"] == {"displayName": "Choose the name that others will see."}


async def test_first_post_saves_display_name(worker):
    await create_post(worker, displayName="Wren")

    assert (await worker.get("/profile")).json()["displayName"] == "Wren"


@pytest.mark.parametrize("name", ["wren@example.com", "Wren 48213"])
async def test_display_name_cannot_be_email_or_work_number(worker, name):
    assert (await worker.post("/posts", json=build_post(displayName=name))).status_code == 422


async def test_concurrent_retries_post_once(author):
    post = build_post()

    responses = await asyncio.gather(*(author.post("/posts", json=post) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await list_titles(author) == ["Parking"]


async def test_retried_reply_posts_once(worker, post_id):
    reply_id = await create_reply(worker, post_id, body="Thanks")

    await create_reply(worker, post_id, id=reply_id, body="Thanks")

    assert await list_reply_bodies(worker, post_id) == ["Thanks"]


async def test_retry_with_edited_text_is_refused(author, post_id):
    response = await author.post("/posts", json=build_post(id=post_id, title="Edited"))

    assert response.json()["code"] == "already_posted"


async def test_eleventh_post_in_an_hour_is_refused(author):
    for _ in range(10):
        await create_post(author)

    assert (await author.post("/posts", json=build_post())).status_code == 429


async def test_sixty_first_reply_in_an_hour_is_refused(author, post_id):
    for _ in range(60):
        await create_reply(author, post_id)

    response = await author.post(f"/posts/{post_id}/replies", json=build_reply())

    assert response.status_code == 429


async def test_full_thread_refuses_reply(author, post_id, db):
    columns = {"post_id": uuid.UUID(post_id), "user_id": author.user.id, "body": "B"}
    db.add_all(ReplyRecord(id=uuid.uuid4(), **columns) for _ in range(500))
    await db.commit()

    response = await author.post(f"/posts/{post_id}/replies", json=build_reply())

    assert response.json()["code"] == "thread_full"


async def test_author_deletes_post(author, worker, post_id):
    await author.delete(f"/posts/{post_id}")

    assert await list_titles(worker) == []


async def test_deleted_post_keeps_replies_and_loses_its_text(author, worker, post_id):
    await create_reply(worker, post_id, body="Thanks")

    await author.delete(f"/posts/{post_id}")

    post = (await worker.get(f"/posts/{post_id}")).json()["post"]
    assert (post["authorName"], post["title"], post["body"]) == ("", "", "")
    assert await list_reply_bodies(worker, post_id) == ["Thanks"]


async def test_deleted_post_refuses_reply(author, worker, post_id):
    await create_reply(worker, post_id)
    await author.delete(f"/posts/{post_id}")

    response = await worker.post(f"/posts/{post_id}/replies", json=build_reply())

    assert response.json()["code"] == "thread_closed"


async def test_author_deletes_reply(worker, post_id):
    reply_id = await create_reply(worker, post_id)

    await worker.delete(f"/replies/{reply_id}")

    assert await list_reply_bodies(worker, post_id) == []


async def test_worker_cannot_delete_post_of_another(worker, post_id):
    await worker.delete(f"/posts/{post_id}")

    assert await list_titles(worker) == ["Parking"]


async def test_worker_cannot_delete_reply_of_another(author, worker, post_id):
    reply_id = await create_reply(author, post_id, body="Mine")

    await worker.delete(f"/replies/{reply_id}")

    assert await list_reply_bodies(worker, post_id) == ["Mine"]
