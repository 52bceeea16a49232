"""Builds the list of ships from the schedule and the AIS reports."""

import asyncio
import datetime as dt
import time
import uuid
from collections import defaultdict

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.context import AppContext
from tideflats.core.port_time import get_current_time
from tideflats.reference_data.service import list_terminals
from tideflats.vessels.enums import MapFeatureKind, VesselType
from tideflats.vessels.geography import is_in_harbor, is_port_destination
from tideflats.vessels.models import (
    AisStationRecord,
    FeedStatusRecord,
    MapFeatureRecord,
    TrackPointRecord,
    VesselCallRecord,
    VesselRecord,
)
from tideflats.vessels.schemas import MAX_CALL_DURATION, Vessel, VesselList
from tideflats.vessels.status import (
    DEFAULT_CALL_DURATION,
    SCHEDULE_TOLERANCE,
    Anchorage,
    Berth,
    Call,
    Harbor,
    Position,
    VesselState,
    Voyage,
    derive_vessel_state,
)

CACHE_TTL_SECONDS = 3
SCHEDULE_HORIZON = dt.timedelta(days=14)
TRACK_DURATION = dt.timedelta(hours=24)
# Stops are grouped into cells of 1/200 degree, about 500 m.
STOP_CELLS_PER_DEGREE = 200

CALL_END = func.coalesce(VesselCallRecord.depart, VesselCallRecord.arrive + DEFAULT_CALL_DURATION)


class VesselListCache:
    """Holds the serialised list for a few seconds. Concurrent readers share one rebuild."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._lock = asyncio.Lock()
        self._body = b""
        self._expires_at = float("-inf")

    async def get_serialized_list(self) -> bytes:
        async with self._lock:
            if time.monotonic() >= self._expires_at:
                async with self._context.database.begin() as db:
                    self._body = (await build_vessel_list(db)).model_dump_json().encode()
                self._expires_at = time.monotonic() + CACHE_TTL_SECONDS
            return self._body


async def get_last_feed_message_time(db: AsyncSession) -> dt.datetime | None:
    return await db.scalar(select(FeedStatusRecord.last_message_at))


async def build_vessel_list(db: AsyncSession) -> VesselList:
    return VesselList(
        vessels=await list_radar_vessels(db),
        last_feed_message_at=await get_last_feed_message_time(db),
    )


async def list_radar_vessels(db: AsyncSession, vessel_id: uuid.UUID | None = None) -> list[Vessel]:
    """Return the ships in order of ETA or ETD; only that ship if `vessel_id` is given."""
    now = get_current_time()
    calls_by_vessel = await _load_calls(db, now, vessel_id)
    statement = (
        select(VesselRecord, AisStationRecord)
        .outerjoin(AisStationRecord, AisStationRecord.mmsi == VesselRecord.mmsi)
        .where(
            or_(
                VesselRecord.id.in_(calls_by_vessel),
                AisStationRecord.position_at > now - TRACK_DURATION,
            )
        )
    )
    if vessel_id:
        statement = statement.where(VesselRecord.id == vessel_id)
    rows = (await db.execute(statement)).all()
    stops_by_mmsi = await _load_stops(db, [record.mmsi for record, _ in rows if record.mmsi])
    harbors = await _load_harbors(db)

    vessels = []
    for record, station in rows:
        latest = get_station_position(station) if station else None
        positions, voyage = [], Voyage()
        if station and latest:
            stops = stops_by_mmsi[station.mmsi]
            positions = [*(stop for stop in stops if stop.position_at < latest.position_at), latest]
            voyage = Voyage(is_port_destination(station.destination, record.type), station.eta)
        calls = calls_by_vessel.get(record.id, [])
        if state := derive_vessel_state(calls, positions, voyage, harbors[record.type], now):
            is_recent = latest is not None and latest.position_at > now - TRACK_DURATION
            vessels.append(_create_vessel(record, station, state, latest if is_recent else None))
    return sorted(vessels, key=lambda vessel: (vessel.eta or vessel.etd or now, vessel.name))


def get_station_position(station: AisStationRecord) -> Position | None:
    if station.lat is None or station.lon is None or station.position_at is None:
        return None
    return Position(
        station.lat,
        station.lon,
        station.position_at,
        station.speed_knots,
        station.course,
        station.heading,
        station.navigation_status,
    )


def _create_vessel(
    record: VesselRecord,
    station: AisStationRecord | None,
    state: VesselState,
    position: Position | None,
) -> Vessel:
    vessel = Vessel(
        id=record.id,
        mmsi=record.mmsi,
        imo=record.imo or (station.imo if station else None),
        name=record.name,
        type=record.type,
        cargo=record.cargo,
        **vars(state),
    )
    if position:
        vessel.lat, vessel.lon = position.lat, position.lon
        vessel.speed_knots = position.speed_knots
        vessel.position_at = position.position_at
        vessel.heading = position.heading
        # The course of a stopped ship is GPS noise.
        if position.heading is None and position.course is not None and not position.is_stopped:
            vessel.heading = round(position.course) % 360
    return vessel


async def _load_calls(
    db: AsyncSession, now: dt.datetime, vessel_id: uuid.UUID | None
) -> dict[uuid.UUID, list[Call]]:
    earliest_end = now - SCHEDULE_TOLERANCE
    statement = (
        select(VesselCallRecord)
        .where(
            VesselCallRecord.arrive.between(
                earliest_end - MAX_CALL_DURATION, now + SCHEDULE_HORIZON
            ),
            earliest_end < CALL_END,
        )
        .order_by(VesselCallRecord.arrive)
    )
    if vessel_id:
        statement = statement.where(VesselCallRecord.vessel_id == vessel_id)
    calls: dict[uuid.UUID, list[Call]] = {}
    for record in await db.scalars(statement):
        call = Call(record.id, record.terminal_id, record.arrive, record.depart)
        calls.setdefault(record.vessel_id, []).append(call)
    return calls


async def _load_stops(db: AsyncSession, mmsis: list[str]) -> defaultdict[str, list[Position]]:
    """Return, in time order, each ship's last stopped position at each location."""
    point = TrackPointRecord
    last_stop = (
        select(point.mmsi, func.avg(point.lat), func.avg(point.lon), func.max(point.position_at))
        .where(point.mmsi.in_(mmsis), point.is_stopped)
        .group_by(
            point.mmsi,
            func.round(point.lat * STOP_CELLS_PER_DEGREE),
            func.round(point.lon * STOP_CELLS_PER_DEGREE),
        )
        .order_by(func.max(point.position_at))
    )
    stops: defaultdict[str, list[Position]] = defaultdict(list)
    for mmsi, lat, lon, position_at in await db.execute(last_stop):
        stops[mmsi].append(Position(lat, lon, position_at, speed_knots=0))
    return stops


async def _load_harbors(db: AsyncSession) -> dict[VesselType, Harbor]:
    berths = [Berth(row.lat, row.lon, row.id) for row in await list_terminals(db)]
    features = await db.scalars(
        select(MapFeatureRecord).where(MapFeatureRecord.kind == MapFeatureKind.ANCHORAGE)
    )
    anchorages = [Anchorage(row.lat, row.lon, row.name) for row in features]
    return {
        vessel_type: Harbor([row for row in berths if is_in_harbor(row, vessel_type)], anchorages)
        for vessel_type in VesselType
    }
