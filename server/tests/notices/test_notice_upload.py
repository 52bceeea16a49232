TABLE = (
    "Type,Title,Terminal,From,Until\n"
    "Closure,Paving,PCT,1/12/2077 7:00 AM,1/13/2077\n"
    "Low tide,Very low water,,,1/14/2077 18:00\n"
)


async def upload_table(editor, text, **params):
    return await editor.post("/notices/table", content=text.encode(), params=params)


async def test_row_is_read_in_port_time_and_an_end_date_includes_its_day(editor):
    notice = (await upload_table(editor, TABLE)).json()["notices"][0]

    assert (notice["kind"], notice["terminalId"], notice["validFrom"], notice["validTo"]) == (
        "closure",
        "pierce-county",
        "2077-01-12T15:00:00Z",
        "2077-01-14T07:59:00Z",
    )


async def test_repeated_upload_adds_nothing(editor):
    await upload_table(editor, TABLE)

    await upload_table(editor, TABLE)

    assert len((await editor.get("/notices")).json()) == 2


async def test_dry_run_previews_and_writes_nothing(editor):
    response = await upload_table(editor, TABLE, dryRun=True)

    assert len(response.json()["notices"]) == 2
    assert (await editor.get("/notices")).json() == []


async def test_dry_run_lists_errors_by_line(editor):
    text = TABLE + "Picnic,Lunch,,,\nGate,Backwards,,1/12/2077 9:00,1/12/2077 8:00\n"

    errors = (await upload_table(editor, text, dryRun=True)).json()["report"]["errors"]

    assert [(error["line"], error["column"]) for error in errors] == [(4, "kind"), (5, "valid_to")]


async def test_one_bad_row_publishes_nothing(editor):
    response = await upload_table(editor, TABLE + "Picnic,Lunch,,,\n")

    assert response.status_code == 422
    assert (await editor.get("/notices")).json() == []


async def test_more_than_50_rows_are_refused(editor):
    response = await upload_table(editor, "kind,title\n" + "gate,Closed\n" * 51)

    assert response.json()["message"] == "Upload at most 50 notices at a time."
