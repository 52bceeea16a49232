import datetime as dt

from sqlalchemy import func, select

from tideflats.vessels.ais.buffer import ReportBuffer
from tideflats.vessels.ais.decoding import Report
from tideflats.vessels.ais.storage import prune_ais_data
from tideflats.vessels.models import AisStationRecord, TrackPointRecord
from tideflats.vessels.status import Position

START = dt.datetime(2027, 1, 12, tzinfo=dt.UTC)


def buffer_positions(speeds, interval_seconds, point=(47.5, -122.4)):
    buffer = ReportBuffer()
    for index, speed in enumerate(speeds):
        instant = START + dt.timedelta(seconds=index * interval_seconds)
        buffer.add_report(Report("999000001", instant, Position(*point, instant, speed)))
    return buffer.take_batch()


def list_track_minutes(batch):
    return [position.position_at.minute for _, position in batch.track_points]


def test_moving_ship_keeps_a_point_every_two_minutes():
    assert list_track_minutes(buffer_positions([14] * 180, 2)) == [0, 2, 4]


def test_stopped_ship_keeps_a_point_every_ten_minutes():
    assert list_track_minutes(buffer_positions([0] * 25, 60)) == [0, 10, 20]


def test_last_stopped_point_is_kept_when_the_ship_leaves():
    assert list_track_minutes(buffer_positions([0, 0, 0, 3], 180)) == [0, 6, 9]


def test_batch_holds_one_position_per_ship():
    assert len(buffer_positions([14] * 1000, 1).positions) == 1


def test_position_beyond_the_west_coast_is_dropped():
    assert buffer_positions([14], 1, point=(51.9, 4.1)).positions == {}


async def test_track_covers_the_last_24_hours_in_order(client, create_call, receive_report):
    await create_call()
    await receive_report(at=(48.4, -124.7), minutes_ago=25 * 60)
    await receive_report(at=(48.2, -123.4), minutes_ago=23 * 60)
    await receive_report(at=(47.6, -122.4))

    response = await client.get("/vessels/999000001/track")

    assert [point["lat"] for point in response.json()] == [48.2, 47.6]


async def test_track_of_an_unlisted_boat_is_not_served(client, receive_report):
    await receive_report(name=None)

    assert (await client.get("/vessels/999000001/track")).status_code == 404


async def test_tug_has_no_track(db, receive_report):
    await receive_report(ship_type=52, length_meters=30)

    assert await db.scalar(select(func.count()).select_from(TrackPointRecord)) == 0


async def test_pruning_deletes_points_older_than_two_days(context, db, receive_report):
    await receive_report(at=(48.4, -124.7), minutes_ago=49 * 60)
    await receive_report(at=(48.2, -123.4), minutes_ago=47 * 60)

    await prune_ais_data(context)

    assert list(await db.scalars(select(TrackPointRecord.lat))) == [48.2]


async def test_pruning_deletes_stations_silent_for_a_week(context, db, receive_report):
    await receive_report("999000001", minutes_ago=8 * 24 * 60)
    await receive_report("999000002", minutes_ago=6 * 24 * 60)

    await prune_ais_data(context)

    assert list(await db.scalars(select(AisStationRecord.mmsi))) == ["999000002"]
