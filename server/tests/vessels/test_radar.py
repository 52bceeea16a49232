import datetime as dt

import pytest
import time_machine

from tests.support import record_queries
from tideflats.vessels import radar
from tideflats.vessels.enums import VesselType
from tideflats.vessels.geography import is_port_destination

HUSKY = (47.2725, -122.4058)
PIER_66 = (47.6111, -122.3500)


@pytest.fixture
def list_vessels(client, monkeypatch):
    monkeypatch.setattr(radar, "CACHE_TTL_SECONDS", 0)

    async def get_list(*fields):
        vessels = (await client.get("/vessels")).json()["vessels"]
        return [tuple(vessel[field] for field in fields) for vessel in vessels]

    return get_list


async def test_empty_port_has_no_ships_and_no_feed_time(client):
    assert (await client.get("/vessels")).json() == {"vessels": [], "lastFeedMessageAt": None}


async def test_guest_gets_position_status_and_eta(create_call, receive_report, list_vessels):
    with time_machine.travel(dt.datetime(2025, 3, 4, 9, tzinfo=dt.UTC), tick=False):
        await create_call("EVER LUCID", arrive_hours=5)
        await receive_report("366123456", "EVER LUCID", at=(47.5, -122.41), heading=92)

        vessels = await list_vessels("mmsi", "name", "status", "lat", "lon", "heading", "eta")

    assert vessels == [
        ("366123456", "EVER LUCID", "inbound", 47.5, -122.41, 92, "2025-03-04T14:00:00Z")
    ]


async def test_feed_time_is_that_of_any_boats_last_message(client, receive_report):
    with time_machine.travel(dt.datetime(2025, 3, 4, 9, tzinfo=dt.UTC), tick=False):
        await receive_report(ship_type=52, minutes_ago=11)

    assert (await client.get("/vessels")).json()["lastFeedMessageAt"] == "2025-03-04T08:49:00Z"


async def test_scheduled_ship_is_listed_before_it_has_an_mmsi(create_call, list_vessels):
    await create_call()

    assert await list_vessels("status", "mmsi", "lat") == [("scheduled", None, None)]


async def test_call_more_than_two_weeks_away_is_not_listed(create_call, list_vessels):
    await create_call(arrive_hours=15 * 24, depart_hours=16 * 24)

    assert await list_vessels("name") == []


async def test_ship_goes_from_inbound_to_berth_to_outbound(
    create_call, receive_report, list_vessels
):
    await create_call(arrive_hours=-0.5)
    statuses = []
    for minutes_ago, point, speed in (
        (50, (47.33, -122.44), 9),
        (30, HUSKY, 0),
        (0, (47.33, -122.44), 9),
    ):
        await receive_report(at=point, speed=speed, minutes_ago=minutes_ago)
        statuses += await list_vessels("status")

    assert statuses == [("inbound",), ("at_berth",), ("outbound",)]


async def test_course_stands_in_for_a_missing_heading(create_call, receive_report, list_vessels):
    await create_call()
    await receive_report(heading=None, course=164.6)

    assert await list_vessels("heading") == [(165,)]


@pytest.mark.parametrize(
    ("ship_type", "length_meters"),
    [(52, 30), (70, 30), (60, 140), (37, 20), (30, 70)],
    ids=["tug", "tug of cargo type", "ferry", "pleasure boat", "fishing boat"],
)
async def test_boat_is_not_listed(receive_report, list_vessels, ship_type, length_meters):
    await receive_report(
        at=HUSKY, speed=0, ship_type=ship_type, length_meters=length_meters, destination="TACOMA"
    )

    assert await list_vessels("name") == []


async def test_cruise_ship_at_a_seattle_pier_is_listed(receive_report, list_vessels):
    await receive_report(at=PIER_66, speed=0, ship_type=60, length_meters=294)

    assert await list_vessels("type", "status", "terminalId") == [("cruise", "at_berth", "pier-66")]


async def test_cargo_ship_in_seattle_is_not_at_its_tacoma_berth(
    create_call, receive_report, list_vessels
):
    await create_call()
    await receive_report(at=PIER_66, speed=0)

    assert await list_vessels("status") == [("inbound",)]


async def test_unscheduled_ship_bound_for_tacoma_is_listed(receive_report, list_vessels):
    await receive_report(destination="TACOMA USA")

    assert await list_vessels("name", "status", "terminalId") == [("EXAMPLE STAR", "inbound", None)]


async def test_cargo_ship_bound_for_seattle_is_not_listed(receive_report, list_vessels):
    await receive_report(destination="SEATTLE")

    assert await list_vessels("name") == []


@pytest.mark.parametrize(
    ("destination", "is_expected"),
    [("US TIW", True), ("KRPUS>USTIW", True), ("USTIW>JPTYO", False), ("ITACARE", False)],
)
def test_destination_spellings(destination, is_expected):
    assert is_port_destination(destination, VesselType.CARGO) is is_expected


@pytest.mark.parametrize(
    ("schedule_name", "ais_name"),
    [
        ("M/V Example-Star", "EXAMPLE STAR"),
        ("EXAMPLE STAR OF THE PACIFIC", "EXAMPLE STAR OF THE "),
        ("EXAMPLE CONSTELLATION II", "EXAMPLE CONSTELLATIO"),
    ],
)
async def test_ship_is_matched_by_normalised_name(
    create_call, receive_report, list_vessels, schedule_name, ais_name
):
    await create_call(schedule_name)
    await receive_report(name=ais_name, destination="TACOMA")

    assert await list_vessels("name", "mmsi") == [(schedule_name, "999000001")]


async def test_of_two_namesakes_the_one_bound_here_is_matched(
    create_call, receive_report, list_vessels
):
    await create_call()
    await receive_report("999000001", destination="VANCOUVER")
    await receive_report("999000002", destination="TACOMA")

    assert await list_vessels("mmsi") == [("999000002",)]


async def test_renamed_ship_moves_its_mmsi_to_the_new_name(
    create_call, receive_report, list_vessels
):
    await receive_report(name="OLD NAME", destination="TACOMA")
    await create_call("NEW NAME")
    await receive_report(name="NEW NAME", destination="TACOMA")

    assert await list_vessels("name", "mmsi") == [("NEW NAME", "999000001")]


async def test_mmsi_entered_by_an_editor_is_kept(editor, create_call, receive_report, list_vessels):
    await receive_report(name="EXAMPLE STAR 2", destination="TACOMA")
    call = await create_call("EXAMPLE STAR II")
    particulars = {"name": "EXAMPLE STAR II", "type": "cargo", "mmsi": "999000001"}
    await editor.put(f"/vessels/{call['vesselId']}", json=particulars)

    await receive_report(name="EXAMPLE STAR 2", destination="TACOMA")

    assert await list_vessels("name", "mmsi") == [("EXAMPLE STAR II", "999000001")]


async def test_query_count_does_not_grow_with_ships(
    context, create_call, receive_report, list_vessels
):
    query_counts = []
    for index in range(3):
        await create_call(f"SHIP {index}")
        await receive_report(f"99900000{index}", f"SHIP {index}", at=HUSKY, speed=0)
        with record_queries(context) as statements:
            await list_vessels()
        query_counts.append(len(statements))

    assert query_counts == [6, 6, 6]


async def test_cached_list_needs_no_query(client, context, monkeypatch):
    monkeypatch.setattr(radar, "CACHE_TTL_SECONDS", 3600)
    await client.get("/vessels")

    with record_queries(context) as statements:
        await client.get("/vessels")

    assert statements == []
