"""The production feed, reading a TCP server on loopback."""

import asyncio
import datetime as dt
from contextlib import suppress

import pytest
import time_machine
from pyais.encode import encode_dict
from sqlalchemy import select

from dev.ais_simulator import encode_identity
from tests.support import wait_until
from tideflats.vessels.ais.feed import AisFeed, AisSettings
from tideflats.vessels.jobs import create_jobs
from tideflats.vessels.models import AisStationRecord
from tideflats.vessels.radar import get_last_feed_message_time

MMSI = "999000001"
SENTINEL_MMSI = "999000999"


def encode_message(**fields):
    lines = encode_dict({"mmsi": MMSI} | fields, sentence_type="VDM")
    return "".join(f"{line}\r\n" for line in lines).encode()


def encode_position(**fields):
    defaults = {"type": 1, "lat": 47.5, "lon": -122.4, "speed": 12.3, "course": 170, "heading": 171}
    return encode_message(**defaults | fields)


class Receiver:
    def __init__(self, context):
        self.context = context
        self.connections = asyncio.Queue()
        self.writer = None
        self.feed = None

    async def accept_connection(self):
        self.writer = await asyncio.wait_for(self.connections.get(), 30)

    async def send_data(self, *chunks):
        """Return once everything before a final sentinel message is in the database."""
        for chunk in (*chunks, encode_position(mmsi=SENTINEL_MMSI)):
            self.writer.write(chunk)
            await self.writer.drain()
            await asyncio.sleep(0.01)
        await wait_until(lambda: self.get_station(SENTINEL_MMSI))

    async def get_station(self, mmsi=MMSI):
        async with self.context.database.begin() as db:
            return await db.get(AisStationRecord, mmsi)


@pytest.fixture
def start_receiver(context, exit_stack):
    async def start(**settings):
        receiver = Receiver(context)

        def accept(_reader, writer):
            exit_stack.callback(writer.close)
            receiver.connections.put_nowait(writer)

        server = await asyncio.start_server(accept, "127.0.0.1", 0)
        exit_stack.callback(server.close)
        receiver.feed = AisFeed(
            AisSettings(
                ais_addresses=[f"tcp://127.0.0.1:{server.sockets[0].getsockname()[1]}"],
                ais_reconnect_delay_seconds=0.01,
                ais_write_interval_seconds=0.02,
                **settings,
            )
        )
        task = asyncio.create_task(receiver.feed.run_feed(context))

        @exit_stack.push_async_callback
        async def stop_feed():
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

        await receiver.accept_connection()
        return receiver

    return start


@pytest.fixture
async def receiver(start_receiver):
    return await start_receiver()


async def test_position_is_stored(receiver):
    await receiver.send_data(encode_position())

    station = await receiver.get_station()
    assert (station.lat, station.lon, station.speed_knots) == (47.5, -122.4, 12.3)


async def test_line_split_across_packets_is_decoded(receiver):
    line = encode_position()

    await receiver.send_data(line[:9], line[9:-1], line[-1:])

    assert (await receiver.get_station()).heading == 171


async def test_multi_part_message_survives_a_line_between_its_parts(receiver):
    first_part, second_part = encode_identity(MMSI, "EXAMPLE STAR", destination="TACOMA USA")

    await receiver.send_data(first_part, encode_position(), second_part)

    station = await receiver.get_station()
    assert (station.name, station.destination, station.lat) == ("EXAMPLE STAR", "TACOMA USA", 47.5)


async def test_orphaned_second_part_is_not_joined_to_another_ship(receiver):
    _, orphan = encode_identity("999000002", "OTHER SHIP", destination="VANCOUVER HARBOUR BC")
    own_parts = encode_identity(MMSI, "EXAMPLE STAR", destination="PORT OF TACOMA WA US")

    await receiver.send_data(orphan, *own_parts)

    assert (await receiver.get_station()).destination == "PORT OF TACOMA WA US"


async def test_tag_block_is_accepted(receiver):
    await receiver.send_data(b"\\s:2573535,c:1671533231*08\\" + encode_position())

    assert (await receiver.get_station()).lat == 47.5


@pytest.mark.parametrize(
    "line",
    [
        pytest.param(encode_position().replace(b",A,", b",B,"), id="bad checksum"),
        pytest.param(encode_position()[:25] + b"\n", id="cut off"),
        pytest.param(b"!AIVDM,1,1,,A,15M,0*6F\n", id="short payload"),
        pytest.param(b"\xff\xfe\x00 binary\n", id="binary"),
        pytest.param(b"x" * 200_000 + b"\n", id="endless"),
    ],
)
async def test_bad_line_is_counted_and_skipped(receiver, db, line):
    await receiver.send_data(line)

    assert receiver.feed.buffer.bad_line_count == 1
    assert list(await db.scalars(select(AisStationRecord.mmsi))) == [SENTINEL_MMSI]


@pytest.mark.parametrize(
    ("fields", "column"),
    [({"heading": 511}, "heading"), ({"course": 360}, "course"), ({"speed": 102.3}, "speed_knots")],
)
async def test_not_available_value_replaces_the_last_one_with_null(receiver, fields, column):
    receiver.writer.write(encode_position())
    await wait_until(receiver.get_station)

    await receiver.send_data(encode_position(**fields))

    assert getattr(await receiver.get_station(), column) is None


async def test_heading_zero_is_north(receiver):
    await receiver.send_data(encode_position(heading=0))

    assert (await receiver.get_station()).heading == 0


@pytest.mark.parametrize("fields", [{"lat": 91}, {"lon": 181}])
async def test_not_available_position_keeps_the_last_one(receiver, fields):
    await receiver.send_data(encode_position(), encode_position(**fields))

    station = await receiver.get_station()
    assert (station.lat, station.lon) == (47.5, -122.4)


@pytest.mark.parametrize("fields", [{"month": 0}, {"day": 0}, {"hour": 24}, {"minute": 60}])
async def test_not_available_eta_is_null(receiver, fields):
    eta = {"month": 3, "day": 4, "hour": 14, "minute": 0} | fields

    await receiver.send_data(encode_message(type=5, shipname="EXAMPLE STAR", **eta))

    station = await receiver.get_station()
    assert (station.name, station.eta) == ("EXAMPLE STAR", None)


async def test_not_available_particulars_are_null(receiver):
    await receiver.send_data(encode_message(type=5, shipname="EXAMPLE STAR"))

    station = await receiver.get_station()
    assert (station.imo, station.length_meters, station.draft_meters) == (None, None, None)


@pytest.mark.parametrize(
    ("now", "month", "day", "expected_date"),
    [("2026-12-30", 1, 2, "2027-01-02"), ("2027-01-02", 12, 30, "2026-12-30")],
)
async def test_eta_across_new_year_takes_the_nearest_year(receiver, now, month, day, expected_date):
    with time_machine.travel(dt.datetime.fromisoformat(f"{now}T12:00Z")):
        await receiver.send_data(encode_message(type=5, month=month, day=day, hour=6, minute=30))

    assert (await receiver.get_station()).eta.isoformat() == f"{expected_date}T06:30:00+00:00"


async def test_dropped_connection_is_reopened(receiver):
    receiver.writer.write(encode_position()[:20])
    receiver.writer.transport.abort()

    await receiver.accept_connection()
    await receiver.send_data(encode_position())

    assert (await receiver.get_station()).lat == 47.5


async def test_silent_connection_is_reopened(start_receiver):
    receiver = await start_receiver(ais_read_timeout_seconds=0.2)
    silent_writer = receiver.writer

    await receiver.accept_connection()

    assert receiver.writer is not silent_writer


async def test_connection_without_valid_messages_gives_no_feed_time(receiver, db):
    receiver.writer.write(b"keepalive\r\n")
    await wait_until(lambda: receiver.feed.buffer.bad_line_count)
    await asyncio.sleep(0.1)

    assert await get_last_feed_message_time(db) is None


def test_no_feed_runs_without_addresses(monkeypatch):
    monkeypatch.delenv("AIS_ADDRESSES", raising=False)

    assert [job.run.__name__ for job in create_jobs()] == ["prune_ais_data"]


def test_address_must_be_tcp():
    with pytest.raises(ValueError, match="tcp"):
        AisSettings(ais_addresses=["http://127.0.0.1:10110"])
