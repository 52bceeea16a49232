"""The sample ships' calls and positions, as pure functions of time."""

import datetime as dt
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from dev.sample_ships import ROTATION_DAYS, SAMPLE_CRUISE_SHIP_NAMES, SAMPLE_SHIPS, SampleShip
from tideflats.core.port_time import combine_port_time, get_port_date
from tideflats.reference_data.built_in import TERMINALS
from tideflats.vessels.geography import Point, calculate_bearing, calculate_distance_nm
from tideflats.vessels.status import NAVIGATION_STATUS_AT_ANCHOR, NAVIGATION_STATUS_MOORED, Position

HARBOR_KNOTS = 5
HARBOR_DISTANCE_NM = 3
HOUR = dt.timedelta(hours=1)

Route = tuple[tuple[float, float], ...]

# Every route runs from the berth out to sea, as latitude and longitude.
COMMENCEMENT_BAY: Route = ((47.2900, -122.4400), (47.33, -122.445))
EAST_PASSAGE: Route = ((47.385, -122.345), (47.45, -122.40), (47.57, -122.45))
SOUND_AND_STRAIT: Route = (
    *((47.66, -122.46), (47.80, -122.44), (47.895, -122.47), (47.96, -122.62), (48.11, -122.655)),
    *((48.19, -122.78), (48.23, -123.05), (48.20, -123.45), (48.28, -124.05), (48.48, -124.8)),
)
OCEAN_LEGS: dict[str, Route] = {
    "KRPUS": ((48.5, -126.0), (49.2, -131.0)),
    "USANC": ((48.7, -126.2), (50.2, -129.2), (52.0, -132.5)),
    "USOAK": ((48.3, -125.4), (43.0, -125.4), (40.3, -125.1), (37.9, -123.4), (37.78, -122.6)),
}
BLAIR_WATERWAY: Route = ((47.2790, -122.4135),)
SITCUM_WATERWAY: Route = ((47.2725, -122.4215),)
HARBOR_LEGS: dict[str, Route] = {
    "west-sitcum": SITCUM_WATERWAY,
    "terminal-7": SITCUM_WATERWAY,
    "temco": ((47.2740, -122.4450),),
}
ELLIOTT_BAY: Route = ((47.612, -122.385), (47.63, -122.44))
BERTHS = {terminal[0]: (terminal[5], terminal[6]) for terminal in TERMINALS}
WATERWAY_HEADING = 140


@dataclass(frozen=True)
class SimulatedShip:
    name: str
    mmsi: str
    terminal_id: str
    cargo: str
    length_meters: int
    other_port: str
    # A call starts on each date whose ordinal is `first_day` modulo `period_days`.
    period_days: int
    first_day: int
    # Hours from that date's midnight.
    arrive_hour: float
    depart_hour: float
    # Northward from the terminal's position, so that two ships of one terminal do not overlap.
    berth_offset_degrees: float = 0

    @property
    def is_cruise(self) -> bool:
        return self.cargo == "Cruise"

    @property
    def sea_knots(self) -> float:
        return 12.5 if self.cargo == "Grain" else 14 + int(self.mmsi) % 5


# Label, length in metres, and the port at the other end.
CARGO_DETAILS = {
    "container": ("Containers", 335, "KRPUS"),
    "roro": ("Trailers", 256, "USANC"),
    "auto": ("Autos", 200, "USOAK"),
    "grain": ("Grain", 229, "KRPUS"),
    "breakbulk": ("Breakbulk", 190, "USOAK"),
}


def format_sample_mmsi(index: int) -> str:
    """No country has the prefix 999."""
    return f"999000{index:03d}"


def _simulate_rotation_ship(index: int, ship: SampleShip) -> SimulatedShip:
    """The ship is in by the first Day shift that the boards give it, and stays for the last."""
    cargo, length_meters, other_port = CARGO_DETAILS[ship.cargo]
    return SimulatedShip(
        name=ship.name,
        mmsi=format_sample_mmsi(index),
        terminal_id=ship.terminal_id,
        cargo=cargo,
        length_meters=length_meters,
        other_port="USOAK" if index % 4 == 1 else other_port,
        period_days=ROTATION_DAYS,
        first_day=ship.first_day,
        arrive_hour=6 - index * 7 % 19 / 2,
        depart_hour=ship.stay_days * 24 + index * 5 % 9 / 2,
        berth_offset_degrees=index % 3 * 0.0014 if ship.cargo == "container" else 0,
    )


# Short daytime calls, so that some ship is under way in the Sound at most hours.
SHORT_CALLS = (
    ("OLYMPIC CORMORANT", "east-blair-one", "Breakbulk", 0, 4, 11),
    ("FRASER PIONEER", "terminal-7", "Autos", 0, 12, 19),
    ("SITKA NAVIGATOR", "west-sitcum", "Containers", 1, 3, 11),
    ("COLUMBIA PETREL", "blair", "Autos", 1, 13, 19),
)

SIMULATED_SHIPS = (
    *(_simulate_rotation_ship(index, ship) for index, ship in enumerate(SAMPLE_SHIPS)),
    *(
        SimulatedShip(
            name, format_sample_mmsi(100 + index), terminal_id, cargo, 183, "USANC", 2, *times
        )
        for index, (name, terminal_id, cargo, *times) in enumerate(SHORT_CALLS)
    ),
    *(
        SimulatedShip(
            name, format_sample_mmsi(200 + index), pier, "Cruise", 294, "USANC", 7, index * 3, 6, 16
        )
        for index, (name, pier) in enumerate(
            zip(SAMPLE_CRUISE_SHIP_NAMES, ("pier-66", "pier-91"), strict=True)
        )
    ),
)


@cache
def list_calls(
    ship: SimulatedShip, first_date: dt.date, last_date: dt.date
) -> list[tuple[dt.datetime, dt.datetime]]:
    """Return the arrival and departure of each call that starts on these dates."""
    midnights = [
        combine_port_time(dt.date.fromordinal(ordinal), dt.time())
        for ordinal in range(first_date.toordinal(), last_date.toordinal() + 1)
        if (ordinal - ship.first_day) % ship.period_days == 0
    ]
    return [(day + ship.arrive_hour * HOUR, day + ship.depart_hour * HOUR) for day in midnights]


def find_nearest_call(ship: SimulatedShip, now: dt.datetime) -> tuple[dt.datetime, dt.datetime]:
    today, period = get_port_date(now), dt.timedelta(days=ship.period_days)
    calls = list_calls(ship, today - period, today + period)
    return min(calls, key=lambda call: max(call[0] - now, now - call[1]))


@cache
def _get_route(ship: SimulatedShip) -> list[Point]:
    lat, lon = BERTHS[ship.terminal_id]
    berth = (lat + ship.berth_offset_degrees, lon - ship.berth_offset_degrees * 1.55)
    harbor_leg = HARBOR_LEGS.get(ship.terminal_id, BLAIR_WATERWAY) + COMMENCEMENT_BAY + EAST_PASSAGE
    waypoints = (
        berth,
        *(ELLIOTT_BAY if ship.is_cruise else harbor_leg),
        *SOUND_AND_STRAIT,
        *OCEAN_LEGS[ship.other_port],
    )
    return [Point(*waypoint) for waypoint in waypoints]


def calculate_position(ship: SimulatedShip, now: dt.datetime) -> Position | None:
    """Return None beyond the end of the route, where no receiver hears the ship."""
    arrive, depart = find_nearest_call(ship, now)
    route = _get_route(ship)
    if arrive <= now <= depart:
        berth = route[0]
        return Position(
            berth.lat, berth.lon, now, 0, None, WATERWAY_HEADING, NAVIGATION_STATUS_MOORED
        )

    hours = max(arrive - now, now - depart) / HOUR
    sea_hours = max(hours - HARBOR_DISTANCE_NM / HARBOR_KNOTS, 0)
    distance_nm = (hours - sea_hours) * HARBOR_KNOTS + sea_hours * ship.sea_knots
    for start, end in pairwise(route):
        leg_nm = calculate_distance_nm(start, end)
        if distance_nm <= leg_nm:
            fraction = distance_nm / leg_nm
            course = calculate_bearing(*((end, start) if now < arrive else (start, end)))
            return Position(
                lat=start.lat + (end.lat - start.lat) * fraction,
                lon=start.lon + (end.lon - start.lon) * fraction,
                position_at=now,
                speed_knots=ship.sea_knots if sea_hours else HARBOR_KNOTS,
                course=course,
                heading=round(course) % 360,
                navigation_status=0,
            )
        distance_nm -= leg_nm
    return None


def calculate_anchored_position(now: dt.datetime) -> Position:
    """A ship in Commencement Bay that swings around its anchor with the tide."""
    heading = int(now.timestamp() / 124) % 360
    return Position(47.2875, -122.4290, now, 0.1, None, heading, NAVIGATION_STATUS_AT_ANCHOR)
