from tests.community.support import (
    block_author,
    create_photo,
    create_post,
    create_reply,
    list_photo_ids,
    list_reply_bodies,
    list_titles,
)


async def test_block_hides_every_post_of_author(author, worker, post_id):
    await create_post(author, title="Another")

    await block_author(worker, "post", post_id)

    assert await list_titles(worker) == []


async def test_block_hides_replies(author, worker):
    post_id = await create_post(worker)

    await block_author(worker, "reply", await create_reply(author, post_id))

    assert await list_reply_bodies(worker, post_id) == []


async def test_block_hides_photos(author, worker, db):
    photo = await create_photo(author, db)

    await block_author(worker, "photo", photo["id"])

    assert await list_photo_ids(worker, photo) == []


async def test_block_does_not_affect_other_readers(worker, create_worker, post_id):
    await block_author(worker, "post", post_id)

    assert await list_titles(await create_worker()) == ["Parking"]


async def test_blocking_twice_lists_author_once(worker, post_id):
    await block_author(worker, "post", post_id)
    await block_author(worker, "post", post_id)

    assert [block["authorName"] for block in (await worker.get("/blocks")).json()] == ["Avery"]


async def test_unblock_shows_posts_again(worker, post_id):
    await block_author(worker, "post", post_id)
    [block] = (await worker.get("/blocks")).json()

    await worker.delete(f"/blocks/{block['id']}")

    assert await list_titles(worker) == ["Parking"]


async def test_blocked_author_cannot_delete_block(author, worker, post_id):
    await block_author(worker, "post", post_id)
    [block] = (await worker.get("/blocks")).json()

    await author.delete(f"/blocks/{block['id']}")

    assert await list_titles(worker) == []


async def test_author_cannot_block_self(author, post_id):
    assert (await block_author(author, "post", post_id)).status_code == 422
