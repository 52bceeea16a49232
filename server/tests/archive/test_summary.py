import pytest

DISPATCH = {"date": "2025-03-04", "session": "Day"}


async def get_summary(worker, **params):
    return (await worker.get("/dispatch-summary", params=DISPATCH | params)).json()


async def upload_pick_times(editor, *lines, **params):
    content = "\n".join(["Date,Session,A,B,C", *lines])
    return await editor.post("/pick-times/table", content=content, params=params)


async def test_dispatch_without_board_has_no_totals(worker):
    assert (await get_summary(worker))["board"] is None


async def test_terminals_sum_headcounts_largest_first(worker, publish_board):
    await publish_board({"terminal": "tote", "headcount": 7}, {"headcount": 4}, {"headcount": 5})

    assert (await get_summary(worker))["board"]["terminals"] == [
        {"terminalId": "husky", "headcount": 9},
        {"terminalId": "tote", "headcount": 7},
    ]


async def test_spellings_of_one_ship_count_once(worker, publish_board):
    await publish_board({"vesselName": "EVER KESTREL"}, {"vesselName": "M/V Ever Kestrel"}, {})

    assert (await get_summary(worker))["board"]["ships"] == [
        {"name": "EVER KESTREL", "terminalIds": ["husky"], "headcount": 20}
    ]


@pytest.mark.parametrize(
    ("kinds", "expected_kind"), [(["early"], "early"), (["early", "final"], "final")]
)
async def test_final_board_is_used_once_it_is_out(worker, publish_board, kinds, expected_kind):
    for kind in kinds:
        await publish_board(kind=kind)

    assert (await get_summary(worker))["board"]["kind"] == expected_kind


async def test_saving_pick_times_again_replaces_them(worker, editor):
    await editor.put("/pick-times", json=DISPATCH | {"aList": "06:45", "cList": "07:30"})
    await editor.put("/pick-times", json=DISPATCH | {"aList": "06:50", "bList": "07:10"})

    pick_times = (await get_summary(worker))["pickTimes"]

    assert pick_times == {"aList": "06:50", "bList": "07:10", "cList": None}


async def test_deleted_pick_times_leave_the_list(editor):
    await editor.put("/pick-times", json=DISPATCH | {"aList": "06:45"})

    await editor.delete("/pick-times/2025-03-04/Day")

    assert (await editor.get("/pick-times")).json() == []


async def test_table_saves_each_dispatch(worker, editor):
    await upload_pick_times(editor, "3/4/2025,day,6:45,,", "3/4/2025,NIGHT,4:30 PM,1655,")

    pick_times = (await get_summary(worker, session="Night"))["pickTimes"]

    assert pick_times == {"aList": "16:30", "bList": "16:55", "cList": None}


async def test_night_time_without_am_or_pm_is_an_error(editor):
    response = await upload_pick_times(editor, "3/4/2025,Night,4:30,,")

    assert response.json()["fields"] == {
        "Line 2, a_list": "“4:30” needs AM or PM on a Night dispatch."
    }


async def test_dry_run_writes_nothing(editor):
    await upload_pick_times(editor, "3/4/2025,Day,6:45,,", dryRun=True)

    assert (await editor.get("/pick-times")).json() == []
