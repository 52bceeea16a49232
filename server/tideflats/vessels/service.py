"""Ships' profiles, particulars and tracks."""

import uuid

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import ConflictError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time
from tideflats.vessels.calls import VESSELS_LOCK, VESSELS_TAG, find_vessel_record, list_next_calls
from tideflats.vessels.models import (
    AisStationRecord,
    ShipPhotoRecord,
    TrackPointRecord,
    VesselRecord,
)
from tideflats.vessels.names import normalize_vessel_name
from tideflats.vessels.radar import (
    TRACK_DURATION,
    get_last_feed_message_time,
    get_station_position,
    list_radar_vessels,
)
from tideflats.vessels.schemas import TrackPoint, VesselInput, VesselParticulars, VesselProfile


async def load_vessel_record(db: AsyncSession, vessel_id: uuid.UUID) -> VesselRecord:
    record = await db.get(VesselRecord, vessel_id)
    if record is None:
        raise NotFoundError("This ship is no longer listed.")
    return record


async def build_profile(db: AsyncSession, record: VesselRecord) -> VesselProfile:
    station = await db.get(AisStationRecord, record.mmsi) if record.mmsi else None
    station = station or AisStationRecord()
    radar = next(iter(await list_radar_vessels(db, record.id)), None)
    particulars = dict(VesselParticulars.model_validate(record)) | {
        "imo": record.imo or station.imo,
        "length_meters": record.length_meters or station.length_meters,
        "beam_meters": record.beam_meters or station.beam_meters,
    }
    # The draft and the destination belong to one voyage.
    is_tracked = radar is not None and radar.position_at is not None
    return VesselProfile(
        **particulars,
        call_sign=station.call_sign,
        draft_meters=station.draft_meters if is_tracked else None,
        destination=station.destination if is_tracked else None,
        radar=radar,
        calls=await list_next_calls(db, record.id),
        last_feed_message_at=await get_last_feed_message_time(db),
    )


async def load_track(db: AsyncSession, mmsi: str) -> list[TrackPoint]:
    """Return the last 24 hours in time order, ending at the ship's latest position."""
    if not await db.scalar(select(exists().where(VesselRecord.mmsi == mmsi))):
        raise NotFoundError("No listed ship has this MMSI.")
    start = get_current_time() - TRACK_DURATION
    records = await db.scalars(
        select(TrackPointRecord)
        .where(TrackPointRecord.mmsi == mmsi, TrackPointRecord.position_at > start)
        .order_by(TrackPointRecord.position_at)
    )
    points = [
        TrackPoint(ts=row.position_at, lat=row.lat, lon=row.lon, speed=row.speed_knots)
        for row in records
    ]
    station = await db.get(AisStationRecord, mmsi)
    latest = get_station_position(station) if station else None
    if latest and latest.position_at > (points[-1].ts if points else start):
        points.append(
            TrackPoint(
                ts=latest.position_at, lat=latest.lat, lon=latest.lon, speed=latest.speed_knots
            )
        )
    return points


async def save_particulars(
    db: AsyncSession, vessel_id: uuid.UUID | None, body: VesselInput
) -> VesselRecord:
    """Create the ship if `vessel_id` is None."""
    await acquire_transaction_lock(db, VESSELS_LOCK)
    record = await load_vessel_record(db, vessel_id) if vessel_id else VesselRecord()
    if await find_vessel_record(db, body.name) not in (None, record):
        message = "Another ship already has this name."
        raise ConflictError(message, fields={"name": message})
    if body.mmsi != record.mmsi:
        record.is_mmsi_manual = body.mmsi is not None
        if body.mmsi:
            await _release_mmsi(db, body.mmsi)
    for name, value in body:
        setattr(record, name, value)
    record.normalized_name = normalize_vessel_name(body.name)
    db.add(record)
    await db.flush()
    await emit_resource_changed(db, VESSELS_TAG)
    return record


async def _release_mmsi(db: AsyncSession, mmsi: str) -> None:
    """Take `mmsi` from a ship that it was matched to by name. An editor's entry is kept."""
    has_mmsi = VesselRecord.mmsi == mmsi
    if owner := await db.scalar(select(VesselRecord).where(has_mmsi, VesselRecord.is_mmsi_manual)):
        message = f"{owner.name} already has this MMSI."
        raise ConflictError(message, fields={"mmsi": message})
    await db.execute(update(VesselRecord).where(has_mmsi).values(mmsi=None))


async def delete_vessel(db: AsyncSession, vessel_id: uuid.UUID) -> VesselRecord:
    await acquire_transaction_lock(db, VESSELS_LOCK)
    record = await load_vessel_record(db, vessel_id)
    if await db.scalar(select(exists().where(ShipPhotoRecord.vessel_id == vessel_id))):
        raise ConflictError("Members have added photos of this ship, so it can’t be deleted.")
    await db.delete(record)
    await emit_resource_changed(db, VESSELS_TAG)
    return record
