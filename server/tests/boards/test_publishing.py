import asyncio

import pytest
from sqlalchemy import text

from tests.boards.builders import build_job, get_date


async def test_published_board_is_what_workers_read(publish, get_latest):
    publication = await publish()

    assert await get_latest() == publication["board"]


async def test_jobs_are_inserted_in_one_statement(publish, db):
    await publish(build_job(), build_job(note="Rail"), build_job(vesselName="Example Star"))

    # cmin is the index, within its transaction, of the statement that inserted the row.
    assert await db.scalar(text("SELECT count(DISTINCT cmin::text) FROM board_jobs")) == 1


async def test_terminal_alias_and_job_title_are_resolved(publish):
    board = (await publish(build_job(terminal="eb#1", jobCode="auto DRIVER")))["board"]

    job = board["jobs"][0]
    assert (job["terminalId"], job["jobCode"], job["title"]) == (
        "east-blair-one",
        "AUTO",
        "Auto driver",
    )


async def test_unmatched_job_is_published_under_its_title_with_a_warning(publish):
    publication = await publish(build_job(jobCode="Gearman"))

    job = publication["board"]["jobs"][0]
    assert (job["jobCode"], job["title"]) == (None, "Gearman")
    assert [warning["line"] for warning in publication["report"]["warnings"]] == [1]


async def test_pay_lines_are_kept(publish, get_latest):
    pay_lines = [{"label": "Flat", "minutes": 480, "rateCents": 5000, "amountCents": 40000}]

    await publish(build_job(payLines=pay_lines))

    assert (await get_latest())["jobs"][0]["payLines"] == pay_lines


async def test_one_bad_job_publishes_nothing(publish, get_latest):
    error = await publish(build_job(), build_job(terminal="Atlantis"))

    assert (list(error["fields"]), await get_latest()) == (["Line 2, terminal"], None)


async def test_misspelt_job_field_is_refused(publish):
    error = await publish(build_job(otHours=2))

    assert list(error["fields"]) == ["jobs.0.otHours"]


async def test_dry_run_previews_and_writes_nothing(publish, get_latest):
    publication = await publish(params={"dryRun": True})

    assert (len(publication["board"]["jobs"]), await get_latest()) == (1, None)


async def test_identical_content_creates_no_board_and_no_push(publish):
    first = await publish()

    second = await publish()

    assert second["board"] == first["board"]
    assert (second["isUnchanged"], second["sendsPush"]) == (True, False)


async def test_concurrent_identical_publishes_create_one_board(publish, editor):
    await asyncio.gather(*(publish() for _ in range(4)))

    assert len((await editor.get("/boards")).json()) == 1


async def test_concurrent_different_publishes_leave_one_current_board(publish, editor):
    await asyncio.gather(*(publish(build_job(headcount=count)) for count in range(1, 5)))

    versions = (await editor.get("/boards")).json()

    assert [version["isCurrent"] for version in versions] == [True, False, False, False]


async def test_changed_content_supersedes_the_board(publish, get_latest):
    await publish()

    correction = await publish(build_job(headcount=22))

    assert (await get_latest())["id"] == correction["board"]["id"]


async def test_preview_lists_what_changed(publish):
    await publish(build_job(), build_job(jobCode="DOCK"), build_job(jobCode="HUST", headcount=3))

    preview = await publish(
        build_job(headcount=22),
        build_job(jobCode="DOCK"),
        build_job(jobCode="CRANE"),
        params={"dryRun": True},
    )

    assert [
        (change["type"], change["job"]["jobCode"], change["previousHeadcount"])
        for change in preview["changes"]
    ] == [("changed", "LASH", 20), ("added", "CRANE", None), ("removed", "HUST", 3)]


@pytest.mark.parametrize(
    ("day_offset", "send_push", "expected"), [(1, True, True), (1, False, False), (-1, True, False)]
)
async def test_push_needs_the_flag_and_a_current_date(publish, day_offset, send_push, expected):
    publication = await publish(date=get_date(day_offset), params={"sendPush": send_push})

    assert publication["sendsPush"] is expected


async def test_early_board_after_the_final_sends_no_push(publish):
    await publish(kind="final")

    assert (await publish(kind="early"))["sendsPush"] is False


async def test_date_far_ahead_is_refused(publish):
    assert list((await publish(date=get_date(9)))["fields"]) == ["date"]


async def test_morning_start_on_a_night_board_gets_a_warning(publish):
    publication = await publish(build_job(), build_job(startTime="03:00"), session="Night")

    assert [warning["message"] for warning in publication["report"]["warnings"]] == [
        "1 line starts between 6 AM and noon, on a Night board."
    ]


async def test_board_with_a_mistyped_past_date_heads_the_editors_list(publish, editor):
    await publish()

    await publish(date="2016-01-11")

    assert (await editor.get("/boards")).json()[0]["date"] == "2016-01-11"


async def test_withdrawn_board_is_gone(publish, editor, worker, get_latest):
    board_id = (await publish())["board"]["id"]
    await get_latest()

    await editor.delete(f"/boards/{board_id}")

    assert ((await worker.get(f"/boards/{board_id}")).status_code, await get_latest()) == (
        404,
        None,
    )


async def test_withdrawal_restores_the_superseded_version(publish, editor, get_latest):
    original = await publish()
    mistake = await publish(build_job(headcount=1))

    await editor.delete(f"/boards/{mistake['board']['id']}")

    assert await get_latest() == original["board"]


async def test_withdrawing_a_superseded_version_keeps_the_current_one(publish, editor, get_latest):
    original = await publish()
    correction = await publish(build_job(headcount=1))

    await editor.delete(f"/boards/{original['board']['id']}")

    assert await get_latest() == correction["board"]
