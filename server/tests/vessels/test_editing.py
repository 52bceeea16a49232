"""Calls, particulars and map features, as editors write them and guests read them."""

import uuid
from collections import Counter

import pytest

STAR = {"name": "EXAMPLE STAR", "type": "cargo"}
CALL = {"vesselName": "EXAMPLE STAR", "arrive": "2027-01-31T23:00:00-08:00"}
JANUARY = "/vessel-calls?firstDate=2027-01-01&lastDate=2027-01-31"
FEBRUARY = "/vessel-calls?firstDate=2027-02-01&lastDate=2027-02-28"
BERTH = {"kind": "berth", "name": "Example Dock", "lat": 47.26, "lon": -122.43}


async def count_rows(client, path):
    return len((await client.get(path)).json())


async def test_month_goes_by_port_time(client, editor):
    await editor.post("/vessel-calls", json=CALL)

    assert (await count_rows(client, JANUARY), await count_rows(client, FEBRUARY)) == (1, 0)


async def test_call_across_a_month_end_is_in_both_months(client, editor):
    await editor.post("/vessel-calls", json=CALL | {"depart": "2027-02-02T04:00:00-08:00"})

    assert (await count_rows(client, JANUARY), await count_rows(client, FEBRUARY)) == (1, 1)


async def test_range_over_a_year_is_refused(client):
    response = await client.get("/vessel-calls?firstDate=2027-01-01&lastDate=2028-06-01")

    assert response.json()["message"] == "Choose a range of 1 to 366 days."


async def test_editor_moves_a_call(client, editor):
    call = (await editor.post("/vessel-calls", json=CALL)).json()

    await editor.put(f"/vessel-calls/{call['id']}", json=CALL | {"arrive": "2027-02-03T08:00:00Z"})

    assert (await count_rows(client, JANUARY), await count_rows(client, FEBRUARY)) == (0, 1)


async def test_editor_deletes_a_call(client, editor):
    call = (await editor.post("/vessel-calls", json=CALL)).json()

    await editor.delete(f"/vessel-calls/{call['id']}")

    assert await count_rows(client, JANUARY) == 0


async def test_cruise_call_makes_a_cruise_ship(editor):
    response = await editor.post("/vessel-calls", json=CALL | {"vesselType": "cruise"})

    assert response.json()["vesselType"] == "cruise"


async def test_same_call_twice_is_a_conflict(editor):
    await editor.post("/vessel-calls", json=CALL)

    assert (await editor.post("/vessel-calls", json=CALL)).status_code == 409


@pytest.mark.parametrize(
    "fields",
    [
        {"depart": "2027-01-30T00:00:00Z"},
        {"arrive": "2027-01-31T23:00:00"},
        {"arrive": "9999-12-31T23:59:59-23:00"},
        {"terminalId": "nowhere"},
        {"vesselName": "???"},
    ],
)
async def test_invalid_call_is_refused(editor, fields):
    assert (await editor.post("/vessel-calls", json=CALL | fields)).status_code == 422


async def test_guest_reads_lashing_notes_as_typed(client, editor):
    notes = "Long rods <b>aft</b>.\n\nBins at bay 22."
    vessel = (await editor.post("/vessels", json=STAR | {"lashingNotes": notes})).json()

    assert (await client.get(f"/vessels/{vessel['id']}")).json()["lashingNotes"] == notes


async def test_ais_fills_the_particulars_that_no_editor_entered(client, editor, receive_report):
    vessel = (await editor.post("/vessels", json=STAR | {"beamMeters": 40})).json()
    await receive_report(length_meters=229)

    profile = (await client.get(f"/vessels/{vessel['id']}")).json()

    assert (profile["lengthMeters"], profile["beamMeters"]) == (229, 40)


async def test_profile_lists_current_and_coming_calls(client, create_call):
    await create_call(arrive_hours=-200, depart_hours=-180, voyage="past")
    await create_call(arrive_hours=200, depart_hours=220, voyage="next")
    call = await create_call(arrive_hours=-5, depart_hours=20, voyage="current")

    profile = (await client.get(f"/vessels/{call['vesselId']}")).json()

    assert [call["voyage"] for call in profile["calls"]] == ["current", "next"]


async def test_ship_is_found_by_the_name_on_a_board(client, create_call):
    call = await create_call()

    response = await client.get("/vessels/by-name", params={"name": "mv Example Star"})

    assert response.json()["id"] == call["vesselId"]


async def test_unknown_name_finds_null(client):
    assert (await client.get("/vessels/by-name", params={"name": "Nobody"})).json() is None


async def test_unknown_ship_is_not_found(client):
    assert (await client.get(f"/vessels/{uuid.uuid4()}")).status_code == 404


async def test_second_ship_of_one_name_is_a_conflict(editor):
    await editor.post("/vessels", json=STAR)

    response = await editor.post("/vessels", json=STAR | {"name": "Example-Star"})

    assert response.json()["fields"] == {"name": "Another ship already has this name."}


async def test_second_ship_of_one_mmsi_is_a_conflict(editor):
    await editor.post("/vessels", json=STAR | {"mmsi": "999000001"})

    response = await editor.post("/vessels", json=STAR | {"name": "OTHER", "mmsi": "999000001"})

    assert response.json()["fields"] == {"mmsi": "EXAMPLE STAR already has this MMSI."}


async def test_deleting_a_ship_deletes_its_calls(client, editor):
    call = (await editor.post("/vessel-calls", json=CALL)).json()

    await editor.delete(f"/vessels/{call['vesselId']}")

    assert await count_rows(client, JANUARY) == 0


async def test_new_database_has_anchorages_and_approximate_halls(client):
    features = (await client.get("/map-features")).json()

    assert Counter((feature["kind"], feature["isApproximate"]) for feature in features) == {
        ("anchorage", False): 12,
        ("hall", True): 21,
    }


async def test_editor_renames_a_map_feature(client, editor):
    feature = (await editor.post("/map-features", json=BERTH)).json()

    await editor.put(f"/map-features/{feature['id']}", json=BERTH | {"name": "Renamed Dock"})

    features = (await client.get("/map-features")).json()
    assert [row["name"] for row in features if row["kind"] == "berth"] == ["Renamed Dock"]


async def test_editor_deletes_a_map_feature(client, editor):
    feature = (await editor.post("/map-features", json=BERTH)).json()

    await editor.delete(f"/map-features/{feature['id']}")

    assert await count_rows(client, "/map-features") == 33
