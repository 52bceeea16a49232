import datetime as dt

import pytest

from dev.ais_simulator import encode_identity, encode_position
from tideflats.core.port_time import get_current_time
from tideflats.vessels.ais.buffer import ReportBuffer
from tideflats.vessels.ais.decoding import NmeaDecoder
from tideflats.vessels.ais.matching import match_stations
from tideflats.vessels.ais.storage import write_batch
from tideflats.vessels.status import Position


@pytest.fixture
def create_call(editor):
    """Adds a call at Husky. The times are hours from now."""

    async def create(name="EXAMPLE STAR", arrive_hours=5, depart_hours=30, **fields):
        now = get_current_time()
        body = {
            "vesselName": name,
            "terminalId": "husky",
            "arrive": (now + dt.timedelta(hours=arrive_hours)).isoformat(),
            "depart": (now + dt.timedelta(hours=depart_hours)).isoformat(),
        }
        response = await editor.post("/vessel-calls", json=body | fields)
        assert response.status_code == 201, response.text
        return response.json()

    return create


@pytest.fixture
def receive_report(context):
    """Passes a ship's position and name through the feed's decoder, writer and matcher."""

    async def receive(
        mmsi="999000001",
        name="EXAMPLE STAR",
        *,
        at=(47.66, -122.46),
        speed=14,
        course=180,
        heading=181,
        minutes_ago=0,
        **identity,
    ):
        received_at = get_current_time() - dt.timedelta(minutes=minutes_ago)
        lines = encode_position(mmsi, Position(*at, received_at, speed, course, heading))
        if name:
            lines += encode_identity(mmsi, name, **identity)
        buffer, decoder = ReportBuffer(), NmeaDecoder()
        for line in lines:
            if report := decoder.decode_line(line, received_at):
                buffer.add_report(report)
        async with context.database.begin() as db:
            await write_batch(db, buffer.take_batch())
            await match_stations(db)

    return receive
