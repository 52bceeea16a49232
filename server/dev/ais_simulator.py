"""Stands in for an AIS receiver: serves the sample ships as NMEA over TCP on loopback."""

import asyncio
import datetime as dt
from contextlib import suppress

from pyais.encode import encode_dict

from dev.processes import LOOPBACK_HOST
from dev.sample_voyages import (
    SIMULATED_SHIPS,
    calculate_anchored_position,
    calculate_position,
    find_nearest_call,
    format_sample_mmsi,
)
from tideflats.core.context import AppContext
from tideflats.core.port_time import get_current_time
from tideflats.vessels.ais.feed import AisFeed, AisSettings
from tideflats.vessels.status import Position

BROADCAST_INTERVAL_SECONDS = 10
CARGO_SHIP_TYPE, PASSENGER_SHIP_TYPE, TUG_SHIP_TYPE = 70, 60, 52

# None of these is on the schedule, and only the first is listed.
ANCHORED_MMSI, TUG_MMSI, FERRY_MMSI = (format_sample_mmsi(index) for index in (300, 301, 302))


def _encode_lines(fields: dict[str, str | int | float | bytes | bool]) -> list[bytes]:
    return [f"{line}\r\n".encode() for line in encode_dict(fields, sentence_type="VDM")]


def encode_position(mmsi: str, position: Position) -> list[bytes]:
    return _encode_lines(
        {
            "type": 1,
            "mmsi": mmsi,
            "lat": position.lat,
            "lon": position.lon,
            "speed": 102.3 if position.speed_knots is None else position.speed_knots,
            "course": 360 if position.course is None else position.course,
            "heading": 511 if position.heading is None else position.heading,
            "status": position.navigation_status or 0,
        }
    )


def encode_identity(
    mmsi: str,
    name: str,
    ship_type: int = CARGO_SHIP_TYPE,
    length_meters: int = 229,
    destination: str = "",
    eta: dt.datetime | None = None,
) -> list[bytes]:
    eta_fields = (eta.month, eta.day, eta.hour, eta.minute) if eta else (0, 0, 24, 60)
    return _encode_lines(
        {
            "type": 5,
            "mmsi": mmsi,
            "imo": 1_000_000 + int(mmsi[-3:]),
            "callsign": f"TEST{mmsi[-3:]}",
            "shipname": name,
            "ship_type": ship_type,
            "to_bow": length_meters * 3 // 4,
            "to_stern": length_meters - length_meters * 3 // 4,
            "to_port": length_meters // 14,
            "to_starboard": length_meters // 14,
            "draught": round(length_meters / 26, 1),
            "destination": destination,
            **dict(zip(("month", "day", "hour", "minute"), eta_fields, strict=True)),
        }
    )


def list_positions(now: dt.datetime) -> dict[str, Position]:
    positions = {ship.mmsi: calculate_position(ship, now) for ship in SIMULATED_SHIPS} | {
        ANCHORED_MMSI: calculate_anchored_position(now),
        TUG_MMSI: Position(47.2780, -122.4200, now, 0.2),
        FERRY_MMSI: Position(47.6025, -122.3400, now, 0),
    }
    return {mmsi: position for mmsi, position in positions.items() if position}


def encode_broadcast(now: dt.datetime) -> list[bytes]:
    positions = list_positions(now)
    lines = [line for item in positions.items() for line in encode_position(*item)]
    for ship in SIMULATED_SHIPS:
        arrive, depart = find_nearest_call(ship, now)
        home_port = "SEATTLE" if ship.is_cruise else "TACOMA"
        destination, eta = (home_port, arrive) if now <= depart else (ship.other_port, None)
        ship_type = PASSENGER_SHIP_TYPE if ship.is_cruise else CARGO_SHIP_TYPE
        if ship.mmsi in positions:
            lines += encode_identity(
                ship.mmsi, ship.name, ship_type, ship.length_meters, destination, eta
            )
    return [
        *lines,
        *encode_identity(ANCHORED_MMSI, "PRAIRIE HARVEST", destination="TACOMA USA"),
        *encode_identity(TUG_MMSI, "LITTLE OTTER", TUG_SHIP_TYPE, 30, "TACOMA"),
        *encode_identity(FERRY_MMSI, "ISLAND HOPPER", PASSENGER_SHIP_TYPE, 140, "SEATTLE"),
    ]


async def _broadcast_to_client(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    try:
        while not reader.at_eof():
            writer.writelines(encode_broadcast(get_current_time()))
            with suppress(TimeoutError):
                await asyncio.wait_for(reader.read(), BROADCAST_INTERVAL_SECONDS)
    except ConnectionError:
        return
    finally:
        writer.close()


async def run_simulated_feed(context: AppContext) -> None:
    """Serve the simulator on a free port, and read it with the production feed."""
    async with await asyncio.start_server(_broadcast_to_client, LOOPBACK_HOST, 0) as server:
        address = f"tcp://{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"
        await AisFeed(AisSettings.model_validate({"ais_addresses": [address]})).run_feed(context)
