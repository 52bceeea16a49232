"""Distances and bearings, and where the port is."""

import math
import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import TypeVar

from tideflats.vessels.enums import VesselType

EARTH_RADIUS_NM = 3440.065


@dataclass(frozen=True, slots=True)
class Point:
    lat: float
    lon: float


PointType = TypeVar("PointType", bound=Point)

PORT_CENTER = Point(47.2690, -122.4110)
CRUISE_PORT_CENTER = Point(47.6190, -122.3660)
# Holds the waterways, Commencement Bay and the Ruston anchorage.
HARBOR_RADIUS_NM = 5

# Crews type a name or a UN/LOCODE.
_TACOMA = re.compile(r"\b(TACOMA|(US ?)?(TIW|TAC))\b")
_SEATTLE = re.compile(r"\b(SEATTLE|US ?SEA)\b")


def calculate_distance_nm(start: Point, end: Point) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat)
        * math.cos(end_lat)
        * math.sin(math.radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_NM * math.asin(min(1, math.sqrt(haversine)))


def calculate_bearing(start: Point, end: Point) -> float:
    """Return degrees from north, on a flat projection that is accurate within a region."""
    east = (end.lon - start.lon) * math.cos(math.radians(start.lat))
    return math.degrees(math.atan2(east, end.lat - start.lat)) % 360


def find_nearest(
    origin: Point, candidates: Iterable[PointType], max_distance_nm: float
) -> PointType | None:
    nearest = min(candidates, key=lambda point: calculate_distance_nm(origin, point), default=None)
    if nearest and calculate_distance_nm(origin, nearest) <= max_distance_nm:
        return nearest
    return None


def is_in_harbor(point: Point, vessel_type: VesselType) -> bool:
    """Tacoma's harbor, and for a cruise ship Seattle's too."""
    centers = [PORT_CENTER]
    if vessel_type == VesselType.CRUISE:
        centers.append(CRUISE_PORT_CENTER)
    return find_nearest(point, centers, HARBOR_RADIUS_NM) is not None


def is_port_destination(destination: str | None, vessel_type: VesselType) -> bool:
    """Read an AIS destination such as "TACOMA USA" or "KRPUS>USTIW"."""
    next_port = (destination or "").upper().rpartition(">")[2]
    if vessel_type == VesselType.CRUISE and _SEATTLE.search(next_port):
        return True
    return bool(_TACOMA.search(next_port))
