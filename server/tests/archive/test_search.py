import pytest

from tests.support import record_queries
from tests.tapes.recordings import upload_tape


async def search_items(worker, **params):
    return (await worker.get("/archive", params=params)).json()["items"]


async def search_ids(worker, **params):
    return [item["id"] for item in await search_items(worker, **params)]


def format_field(field):
    return "".join(
        f"[{segment['text']}]" if segment["isMatch"] else segment["text"]
        for segment in field["segments"]
    )


def format_excerpts(item):
    return [" · ".join(map(format_field, excerpt["fields"])) for excerpt in item["excerpts"]]


async def test_ship_name_finds_boards_and_tapes(worker, editor, publish_board):
    await publish_board({"vesselName": "EVER KESTREL"})
    await publish_board({"vesselName": "EVER SANDPIPER"}, session="Night")
    await upload_tape(editor, "At Husky, the Ever Kestrel.")

    items = await search_items(worker, text="ever kestrel")

    assert [(item["type"], format_excerpts(item)) for item in items] == [
        ("tape", ["At Husky, the [Ever Kestrel]."]),
        ("board", ["Lasher · [EVER KESTREL]"]),
    ]


@pytest.mark.parametrize("text", ["kest", "lashers", "LASH", "reefer"])
async def test_prefix_plural_code_and_note_match(worker, publish_board, text):
    board_id = await publish_board({"vesselName": "EVER KESTREL", "note": "Reefers aft"})

    assert await search_ids(worker, text=text) == [board_id]


async def test_matching_note_is_in_the_excerpt(worker, publish_board):
    await publish_board({"note": "Reefers aft"})

    [item] = await search_items(worker, text="reefer")

    assert format_excerpts(item) == ["Lasher · [Reefers] aft"]


async def test_job_without_a_code_is_found_by_its_title(worker, publish_board):
    board_id = await publish_board({}, {"jobCode": "Gearman"})

    assert await search_ids(worker, text="gearman") == [board_id]


async def test_match_older_than_the_recent_items_is_found(worker, publish_board, monkeypatch):
    monkeypatch.setattr("tideflats.archive.search.RECENT_ITEM_COUNT", 1)
    board_id = await publish_board({"vesselName": "KESTREL"}, date="2025-03-01")
    await publish_board(date="2025-03-02")

    assert await search_ids(worker, text="kestrel") == [board_id]


async def test_common_word_gives_the_thirty_newest_matches(worker, editor):
    for day in range(1, 32):
        await upload_tape(editor, "Fog", date=f"2025-03-{day:02}")
    await upload_tape(editor, "Sun", date="2025-04-01")

    items = await search_items(worker, text="fog")

    assert (items[0]["date"], items[-1]["date"]) == ("2025-03-31", "2025-03-02")


async def test_tape_excerpt_has_the_time_of_its_line(worker, editor):
    await upload_tape(
        editor, "WEBVTT\n\n00:00.000 --> 00:03.000\nHi\n\n00:04.000 --> 00:06.000\nFog"
    )

    [item] = await search_items(worker, text="fog")

    assert [excerpt["startMs"] for excerpt in item["excerpts"]] == [4000]


async def test_line_with_the_most_words_is_the_first_excerpt(worker, editor):
    await upload_tape(editor, "Fog today.\nCranes wait.\nFog stops the cranes.")

    [item] = await search_items(worker, text="fog cranes")

    assert format_excerpts(item) == ["[Fog] stops the [cranes].", "[Fog] today."]


async def test_markup_in_a_transcript_stays_text(worker, editor):
    await upload_tape(editor, "<b>Fog</b> & <i>rain</i>")

    [item] = await search_items(worker, text="fog")

    assert format_excerpts(item) == ["<b>[Fog]</b> & <i>rain</i>"]


async def test_job_code_finds_boards_with_that_job(worker, publish_board):
    await publish_board({}, {"jobCode": "CRANE"})
    await publish_board({}, session="Night")

    [item] = await search_items(worker, jobCode="CRANE")

    assert format_excerpts(item) == ["[Crane operator]"]


async def test_job_code_and_ship_must_share_a_line(worker, publish_board):
    board_id = await publish_board({"jobCode": "CRANE", "vesselName": "KESTREL"})
    await publish_board({"vesselName": "KESTREL"}, {"jobCode": "CRANE"}, session="Night")

    assert await search_ids(worker, text="kestrel", jobCode="CRANE") == [board_id]


async def test_date_range_includes_both_ends(worker, publish_board):
    for day in range(1, 5):
        await publish_board(date=f"2025-03-0{day}")

    items = await search_items(worker, startDate="2025-03-02", endDate="2025-03-03")

    assert [item["date"] for item in items] == ["2025-03-03", "2025-03-02"]


@pytest.mark.parametrize("item_type", ["board", "tape"])
async def test_type_keeps_one_kind_of_result(worker, editor, publish_board, item_type):
    await publish_board()
    await upload_tape(editor, "Good morning.")

    assert [item["type"] for item in await search_items(worker, type=item_type)] == [item_type]


async def test_early_and_superseded_boards_are_left_out(worker, publish_board):
    await publish_board(kind="early")
    await publish_board({"headcount": 11})
    current_id = await publish_board({"headcount": 12})

    assert await search_ids(worker, text="lasher") == [current_id]


async def test_withdrawal_brings_back_the_previous_version(worker, editor, publish_board):
    previous_id = await publish_board({"headcount": 11})
    await editor.delete(f"/boards/{await publish_board({'headcount': 12})}")

    assert await search_ids(worker, text="lasher") == [previous_id]


async def test_pages_of_thirty_hold_every_result_once(worker, editor, publish_board):
    await publish_board(date="2025-03-20")
    for day in range(1, 17):
        await publish_board(date=f"2025-03-{day:02}")
        await upload_tape(editor, "Lashers", date=f"2025-03-{day:02}")

    first_page = (await worker.get("/archive", params={"text": "lasher"})).json()
    later_ids = await search_ids(worker, text="lasher", cursor=first_page["nextCursor"])

    first_ids = [item["id"] for item in first_page["items"]]
    assert (len(first_ids), len(later_ids), len({*first_ids, *later_ids})) == (30, 3, 33)


async def test_query_count_does_not_grow_with_results(context, worker, publish_board):
    await publish_board()
    with record_queries(context) as one_result_queries:
        await search_items(worker, text="lasher")
    for day in range(10, 15):
        await publish_board(date=f"2025-03-{day}")

    with record_queries(context) as many_result_queries:
        await search_items(worker, text="lasher")

    assert len(many_result_queries) == len(one_result_queries)


@pytest.mark.parametrize("text", ["'", "\\", "x & !(y |", "x:* <-> y", "the", "%", "🚢", "x\\'"])
async def test_query_syntax_is_treated_as_words(worker, publish_board, text):
    await publish_board()

    assert await search_ids(worker, text=text) == []


@pytest.mark.parametrize(
    "params", [{"cursor": "nonsense"}, {"startDate": "2025-03-02", "endDate": "2025-03-01"}]
)
async def test_invalid_parameters_are_refused(worker, params):
    assert (await worker.get("/archive", params=params)).status_code == 422
