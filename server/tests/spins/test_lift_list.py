import pytest


@pytest.fixture
def upload_lift_list(editor):
    async def upload(*lines, **params):
        content = "\n".join(["Reg #,Last name,Class,Status", *lines])
        return await editor.post("/lift-list", content=content, params=params)

    return upload


async def search_names(worker, query):
    response = await worker.post("/lift-list/search", json={"query": query})
    return [entry["lastName"] for entry in response.json()["entries"]]


async def test_number_matches_exactly(upload_lift_list, worker):
    await upload_lift_list("0412,Sample,Casual,Active", "04120,Example,A,Active")

    response = await worker.post("/lift-list/search", json={"query": "0412"})

    assert response.json()["entries"] == [
        {"workNumber": "0412", "lastName": "Sample", "workerClass": "Casual", "status": "Active"}
    ]


@pytest.mark.parametrize(
    ("last_name", "query"),
    [
        ("Muñoz", "MUNOZ"),
        ("Munoz", "muñ"),
        ("Nguyễn", "nguyen"),
        ("Sørensen", "sorensen"),
        ("O’Brien", "o'brien"),
        ("De La Cruz", "delacruz"),
        ("De La Cruz", "cruz"),
        ("Smith-Jones", "jones"),
    ],
)
async def test_name_ignores_case_accents_and_punctuation(
    upload_lift_list, worker, last_name, query
):
    await upload_lift_list(f"101,{last_name},A,Active", "102,Example,A,Active")

    assert await search_names(worker, query) == [last_name]


async def test_name_does_not_match_inside_a_word(upload_lift_list, worker):
    await upload_lift_list("101,Johnson,A,Active")

    assert await search_names(worker, "son") == []


async def test_whole_word_match_comes_first(upload_lift_list, worker):
    await upload_lift_list("101,Leeds,A,Active", "102,Van Lee,A,Active")

    assert await search_names(worker, "lee") == ["Van Lee", "Leeds"]


@pytest.mark.parametrize("query", ["", "a", "%%", "__", "12", "12345678"])
async def test_query_that_would_list_everyone_is_refused(worker, query):
    response = await worker.post("/lift-list/search", json={"query": query})

    assert response.status_code == 422


async def test_matches_stop_at_twenty(upload_lift_list, worker):
    await upload_lift_list(*(f"{100 + index},Sample,A,Active" for index in range(21)))

    matches = (await worker.post("/lift-list/search", json={"query": "sa"})).json()

    assert (len(matches["entries"]), matches["hasMore"]) == (20, True)


async def test_missing_list_has_no_update_time(worker):
    response = await worker.post("/lift-list/search", json={"query": "sample"})

    assert response.json()["updatedAt"] is None


async def test_upload_replaces_the_whole_list(upload_lift_list, worker):
    await upload_lift_list("101,Sample,A,Active")
    await upload_lift_list("201,Samson,B,Active")

    assert await search_names(worker, "sam") == ["Samson"]


async def test_dry_run_keeps_the_list(upload_lift_list, worker):
    await upload_lift_list("101,Sample,A,Active")
    await upload_lift_list("201,Samson,B,Active", dryRun=True)

    assert await search_names(worker, "sam") == ["Sample"]


async def test_much_shorter_list_gets_a_warning(upload_lift_list):
    await upload_lift_list("101,Ash,A,Active", "102,Elm,A,Active", "103,Oak,A,Active")

    response = await upload_lift_list("101,Ash,A,Active", dryRun=True)

    [warning] = response.json()["report"]["warnings"]
    assert warning["message"] == "This replaces the whole lift list: 3 workers become 1."


async def test_lookups_are_limited_to_one_hundred_an_hour(worker):
    statuses = [
        (await worker.post("/lift-list/search", json={"query": "101"})).status_code
        for _ in range(101)
    ]

    assert statuses[-2:] == [200, 429]


async def test_list_longer_than_an_insert_batch_is_saved_whole(editor):
    lines = [f"{1000 + index},Heron,B,Active" for index in range(1201)]

    await editor.post("/lift-list", content="\n".join(["Reg,Last,Class,Status", *lines]))

    assert (await editor.get("/lift-list/status")).json()["entryCount"] == 1201
