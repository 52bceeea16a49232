"""Gives scheduled ships their MMSI, and adds ships that call without being on the schedule."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.port_time import get_current_time
from tideflats.vessels.calls import VESSELS_LOCK, create_vessel_record
from tideflats.vessels.enums import VesselType
from tideflats.vessels.geography import is_in_harbor, is_port_destination
from tideflats.vessels.models import AisStationRecord, VesselRecord
from tideflats.vessels.names import normalize_vessel_name
from tideflats.vessels.radar import get_station_position

AIS_NAME_LENGTH = 20
MAX_STATION_AGE = dt.timedelta(hours=1)


async def match_stations(db: AsyncSession) -> None:
    await acquire_transaction_lock(db, VESSELS_LOCK)
    stations = await db.scalars(
        select(AisStationRecord).where(
            AisStationRecord.vessel_type.is_not(None),
            AisStationRecord.position_at > get_current_time() - MAX_STATION_AGE,
        )
    )
    vessels = (await db.scalars(select(VesselRecord))).all()
    vessels_by_name = {vessel.normalized_name: vessel for vessel in vessels}
    vessels_by_mmsi = {vessel.mmsi: vessel for vessel in vessels if vessel.mmsi}

    # Of two ships with one name, the one that is calling here comes first and gets it.
    claimed_vessels = set()
    for station in sorted(stations, key=lambda station: (not _is_calling(station), station.mmsi)):
        name, vessel_type = station.name or "", station.vessel_type or VesselType.CARGO
        vessel = _find_by_name(vessels_by_name, name)
        holder = vessels_by_mmsi.get(station.mmsi)
        if holder and (holder.is_mmsi_manual or vessel in (None, holder)):
            claimed_vessels.add(holder)
            continue
        if vessel is None:
            if not (normalize_vessel_name(name) and _is_calling(station)):
                continue
            vessel = create_vessel_record(name, vessel_type)
            vessels_by_name[vessel.normalized_name] = vessel
            db.add(vessel)
        elif vessel in claimed_vessels or not _can_replace_mmsi(vessel, station):
            continue

        if holder:  # The ship was renamed, and the schedule has the new name.
            holder.mmsi = None
            await db.flush()
        vessels_by_mmsi.pop(vessel.mmsi or "", None)
        vessel.mmsi = station.mmsi
        claimed_vessels.add(vessel)


def _find_by_name(vessels_by_name: dict[str, VesselRecord], ais_name: str) -> VesselRecord | None:
    key = normalize_vessel_name(ais_name)
    # A longer name is cut off, and a space at the cut is then trimmed.
    if key and len(ais_name) >= AIS_NAME_LENGTH - 1:
        key = max((name for name in vessels_by_name if name.startswith(key)), key=len, default=key)
    return vessels_by_name.get(key)


def _can_replace_mmsi(vessel: VesselRecord, station: AisStationRecord) -> bool:
    if vessel.is_mmsi_manual or (vessel.imo and station.imo and vessel.imo != station.imo):
        return False
    # A ship that changes flag keeps its name and gets a new MMSI.
    return vessel.mmsi is None or _is_calling(station)


def _is_calling(station: AisStationRecord) -> bool:
    vessel_type = station.vessel_type or VesselType.CARGO
    position = get_station_position(station)
    is_in_port = position is not None and is_in_harbor(position, vessel_type)
    return is_in_port or is_port_destination(station.destination, vessel_type)
