import asyncio
import uuid

from tests.community.support import (
    create_photo,
    create_post,
    create_reply,
    list_photo_ids,
    list_reply_bodies,
    list_titles,
    send_report,
)
from tideflats.community.moderation import count_reported_items


async def list_queue(editor):
    response = await editor.get("/moderation/items", params={"isReported": True})
    return response.json()["items"]


async def test_third_report_hides_post(worker, post_id, report_content):
    await report_content("post", post_id, reporter_count=3)

    assert await list_titles(worker) == []
    assert (await worker.get(f"/posts/{post_id}")).status_code == 404


async def test_two_reports_hide_nothing(worker, post_id, report_content):
    await report_content("post", post_id, reporter_count=2)

    assert await list_titles(worker) == ["Parking"]


async def test_one_user_reporting_three_times_hides_nothing(worker, post_id):
    for _ in range(3):
        (await send_report(worker, "post", post_id)).raise_for_status()

    assert await list_titles(worker) == ["Parking"]


async def test_three_concurrent_reports_hide_post(worker, create_worker, post_id):
    reporters = [await create_worker() for _ in range(3)]

    await asyncio.gather(*(send_report(reporter, "post", post_id) for reporter in reporters))

    assert await list_titles(worker) == []


async def test_author_sees_hidden_post_as_under_review(author, post_id, report_content):
    await report_content("post", post_id, reporter_count=3)

    assert (await author.get("/posts")).json()["items"][0]["isUnderReview"] is True


async def test_third_report_hides_reply(author, worker, post_id, report_content):
    await report_content("reply", await create_reply(author, post_id), reporter_count=3)

    thread = (await worker.get(f"/posts/{post_id}")).json()
    assert (thread["replies"], thread["post"]["replyCount"]) == ([], 0)


async def test_third_report_hides_photo(author, client, db, report_content):
    photo = await create_photo(author, db)

    await report_content("photo", photo["id"], reporter_count=3)

    assert await list_photo_ids(client, photo) == []


async def test_author_cannot_report_own_post(author, post_id):
    assert (await send_report(author, "post", post_id)).status_code == 422


async def test_twenty_first_report_in_an_hour_is_refused(worker, post_id):
    for _ in range(20):
        await send_report(worker, "post", post_id)

    assert (await send_report(worker, "post", post_id)).status_code == 429


async def test_queue_gives_count_and_reasons(editor, worker, post_id, report_content):
    await report_content("post", post_id, reporter_count=2)
    await send_report(worker, "post", post_id, reason="abuse")

    [item] = await list_queue(editor)

    assert (item["authorName"], item["isHidden"]) == ("Avery", True)
    assert (item["reportCount"], item["reasons"]) == (3, ["abuse", "spam"])


async def test_queue_holds_only_reported_content(editor, author, worker, post_id, db):
    await send_report(worker, "reply", await create_reply(author, post_id))
    await send_report(worker, "photo", (await create_photo(author, db))["id"])

    items = [(item["contentType"], item["title"]) for item in await list_queue(editor)]

    assert items == [("photo", "Sample Star"), ("reply", "Parking")]
    assert await count_reported_items(db) == 2


async def test_hidden_post_stays_in_queue_when_reporters_leave(editor, post_id, report_content, db):
    for reporter in await report_content("post", post_id, reporter_count=3):
        await db.delete(await db.merge(reporter.user))
    await db.commit()

    assert [item["reportCount"] for item in await list_queue(editor)] == [0]


async def test_editor_browses_unreported_content_by_type(editor, author, post_id):
    await create_reply(author, await create_post(author, audience="B"), body="Unreported")

    response = await editor.get("/moderation/items", params={"contentType": "reply"})

    assert [item["body"] for item in response.json()["items"]] == ["Unreported"]


async def test_editor_list_is_paged(editor, author, post_id):
    for _ in range(30):
        await create_reply(author, post_id)
    cursor = (await editor.get("/moderation/items")).json()["nextCursor"]

    response = await editor.get("/moderation/items", params={"cursor": cursor})

    assert [item["contentId"] for item in response.json()["items"]] == [post_id]


async def test_restore_shows_post_and_empties_queue(editor, worker, post_id, report_content):
    await report_content("post", post_id, reporter_count=3)

    await editor.post(f"/moderation/items/post/{post_id}/restore")

    assert (await list_titles(worker), await list_queue(editor)) == (["Parking"], [])


async def test_old_reports_do_not_hide_restored_post(editor, worker, post_id, report_content):
    reporters = await report_content("post", post_id, reporter_count=3)
    await editor.post(f"/moderation/items/post/{post_id}/restore")

    for reporter in [*reporters, worker]:
        await send_report(reporter, "post", post_id)

    assert await list_titles(worker) == ["Parking"]


async def test_three_new_reports_hide_restored_post(editor, worker, post_id, report_content):
    await report_content("post", post_id, reporter_count=3)
    await editor.post(f"/moderation/items/post/{post_id}/restore")

    await report_content("post", post_id, reporter_count=3)

    assert await list_titles(worker) == []


async def test_removed_post_leaves_author_and_queue(editor, author, post_id, report_content):
    await report_content("post", post_id, reporter_count=3)

    await editor.delete(f"/moderation/items/post/{post_id}")

    assert (await list_titles(author), await list_queue(editor)) == ([], [])


async def test_editor_removes_unreported_reply(editor, author, post_id):
    reply_id = await create_reply(author, post_id)

    await editor.delete(f"/moderation/items/reply/{reply_id}")

    assert await list_reply_bodies(author, post_id) == []


async def test_removing_photo_deletes_its_files(editor, author, db, settings):
    photo = await create_photo(author, db)

    await editor.delete(f"/moderation/items/photo/{photo['id']}")

    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_reviewing_missing_content_is_404(editor):
    assert (await editor.post(f"/moderation/items/post/{uuid.uuid4()}/restore")).status_code == 404


async def test_reports_of_deleted_accounts_hide_nothing(worker, create_worker, post_id):
    for _ in range(3):
        reporter = await create_worker(email="reporter@example.com")
        (await send_report(reporter, "post", post_id)).raise_for_status()
        await reporter.delete("/account")

    assert await list_titles(worker) == ["Parking"]
