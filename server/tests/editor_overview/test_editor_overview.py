from tests.boards.builders import build_board_input


async def test_new_deployment_shows_that_everything_is_missing(editor):
    overview = (await editor.get("/editor-overview")).json()

    assert overview | {"push": overview["push"]["failedCount"]} == {
        "latestDayBoard": None,
        "latestNightBoard": None,
        "hasDispatchSchedule": False,
        "spinCoverage": [{"spinList": name, "lastDate": None} for name in "ABC"],
        "lastAisMessageAt": None,
        "push": 0,
        "reportedItemCount": 0,
    }


async def test_overview_names_the_board_that_workers_see(editor):
    await editor.post("/boards", json=build_board_input(session="Night", kind="final"))
    await editor.post("/boards", json=build_board_input(session="Night", kind="early"))

    overview = (await editor.get("/editor-overview")).json()

    assert (overview["latestDayBoard"], overview["latestNightBoard"]["kind"]) == (None, "final")
