import uuid

from fastapi import APIRouter, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY
from tideflats.core.context import DatabaseSession
from tideflats.core.errors import NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.vessels.models import MapFeatureRecord
from tideflats.vessels.schemas import MapFeature, MapFeatureInput

MAP_FEATURES_TAG = "MapFeatures"

router = APIRouter(prefix="/map-features", tags=[MAP_FEATURES_TAG])


async def _load_record(db: AsyncSession, feature_id: uuid.UUID) -> MapFeatureRecord:
    record = await db.get(MapFeatureRecord, feature_id)
    if record is None:
        raise NotFoundError("This place is no longer on the map.")
    return record


async def _save_record(
    db: AsyncSession, record: MapFeatureRecord, body: MapFeatureInput
) -> MapFeature:
    for name, value in body:
        setattr(record, name, value)
    db.add(record)
    await db.flush()
    await emit_resource_changed(db, MAP_FEATURES_TAG)
    return MapFeature.model_validate(record)


@router.get("")
async def list_map_features(db: DatabaseSession) -> list[MapFeature]:
    """The map draws every terminal as a berth too; a berth here is an additional one."""
    records = await db.scalars(
        select(MapFeatureRecord).order_by(MapFeatureRecord.kind, MapFeatureRecord.lat.desc())
    )
    return [MapFeature.model_validate(record) for record in records]


@router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_map_feature(db: DatabaseSession, body: MapFeatureInput) -> MapFeature:
    return await _save_record(db, MapFeatureRecord(), body)


@router.put("/{feature_id}", dependencies=[EDITOR_ONLY])
async def update_map_feature(
    db: DatabaseSession, feature_id: uuid.UUID, body: MapFeatureInput
) -> MapFeature:
    return await _save_record(db, await _load_record(db, feature_id), body)


@router.delete("/{feature_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_map_feature(request: Request, db: DatabaseSession, feature_id: uuid.UUID) -> None:
    record = await _load_record(db, feature_id)
    await db.delete(record)
    await emit_resource_changed(db, MAP_FEATURES_TAG)
    add_audit_details(request, {"name": record.name})
