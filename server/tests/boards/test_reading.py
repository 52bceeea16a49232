import pytest

from tests.boards.builders import build_job, get_date
from tests.support import record_queries

LATEST_PATH = "/boards/latest?session=Day"


async def test_latest_is_null_for_a_session_without_boards(publish, get_latest):
    await publish(session="Day")

    assert await get_latest("Night") is None


async def test_final_board_outranks_a_later_early_board_of_its_date(publish, get_latest):
    await publish(kind="final")
    await publish(kind="early")

    assert (await get_latest())["kind"] == "final"


async def test_later_date_outranks_a_final_board(publish, get_latest):
    await publish(date="2026-03-02", kind="early")
    await publish(date="2026-03-01", kind="final")

    assert (await get_latest())["date"] == "2026-03-02"


async def test_earlier_board_is_read_by_date(publish, worker):
    await publish(date="2026-03-01")
    await publish(date=get_date())

    response = await worker.get("/boards/by-date?session=Day&date=2026-03-01")

    assert response.json()["date"] == "2026-03-01"


async def test_date_without_a_board_is_null(publish, worker):
    await publish()

    response = await worker.get("/boards/by-date?session=Day&date=2026-03-01")

    assert (response.status_code, response.json()) == (200, None)


async def test_final_board_shows_its_changes_from_the_early_board(publish, get_latest):
    await publish(build_job(), build_job(jobCode="DOCK"), build_job(jobCode="BUS"), kind="early")
    await publish(build_job(headcount=18), build_job(jobCode="DOCK"), build_job(jobCode="CRANE"))

    board = await get_latest()

    assert [(job["headcountChange"], job["isNew"]) for job in board["jobs"]] == [
        (-2, False),
        (0, False),
        (None, True),
    ]
    assert [job["jobCode"] for job in board["removedJobs"]] == ["BUS"]
    assert board["earlyHeadcount"] == 60


async def test_line_pairs_with_another_spelling_of_its_ship(publish, get_latest):
    await publish(build_job(vesselName="M/V Ever Kestrel"), kind="early")
    await publish(build_job(vesselName="EVER KESTREL"))

    assert [job["isNew"] for job in (await get_latest())["jobs"]] == [False]


async def test_repeated_lines_pair_with_their_own_counterparts(publish, get_latest):
    rail, yard = build_job(note="Rail", headcount=4), build_job(note="Yard", headcount=9)
    await publish(rail, yard, kind="early")
    await publish(yard)

    board = await get_latest()

    assert (board["jobs"][0]["headcountChange"], board["removedJobs"][0]["note"]) == (0, "Rail")


@pytest.mark.parametrize(
    "path", [LATEST_PATH, "/boards/by-date?session=Day&date=2026-03-01", "/boards/{id}"]
)
async def test_cached_board_is_not_served_after_sign_out(publish, worker, path):
    path = path.format(**(await publish(date="2026-03-01"))["board"])
    before = await worker.get(path)

    await worker.delete("/auth/sessions/current")

    assert (before.status_code, (await worker.get(path)).status_code) == (200, 401)


async def test_unchanged_board_answers_304(publish, worker):
    await publish()
    etag = (await worker.get(LATEST_PATH)).headers["ETag"]

    response = await worker.get(LATEST_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_new_board_invalidates_the_etag(publish, worker):
    await publish()
    etag = (await worker.get(LATEST_PATH)).headers["ETag"]
    await publish(build_job(headcount=1))

    response = await worker.get(LATEST_PATH, headers={"If-None-Match": etag})

    assert response.json()["jobs"][0]["headcount"] == 1


async def test_repeated_read_takes_one_query(publish, get_latest, context):
    await publish()
    await get_latest()

    with record_queries(context) as statements:
        await get_latest()

    assert len(statements) == 1
