import uuid
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from sqlalchemy import select

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY
from tideflats.core.context import DatabaseSession, IsDryRun
from tideflats.core.schemas import BoundedDate
from tideflats.core.tables.reader import MAX_TABLE_BYTES, read_table
from tideflats.core.uploads import BINARY_REQUEST_BODY, read_upload
from tideflats.vessels import calls, service
from tideflats.vessels.map_features.router import router as map_features_router
from tideflats.vessels.models import VesselRecord
from tideflats.vessels.names import MAX_NAME_LENGTH
from tideflats.vessels.photos.router import router as photos_router
from tideflats.vessels.radar import VesselListCache
from tideflats.vessels.schedule.importing import import_schedule
from tideflats.vessels.schedule.parsing import SCHEDULE_COLUMNS
from tideflats.vessels.schemas import (
    MMSI_PATTERN,
    ScheduleUpload,
    TrackPoint,
    VesselCall,
    VesselCallInput,
    VesselInput,
    VesselList,
    VesselParticulars,
    VesselProfile,
)

vessels_router = APIRouter(prefix="/vessels", tags=[calls.VESSELS_TAG])
calls_router = APIRouter(prefix="/vessel-calls", tags=[calls.VESSELS_TAG])


def _get_list_cache(request: Request) -> VesselListCache:
    state = request.app.state
    if not hasattr(state, "vessel_list_cache"):
        state.vessel_list_cache = VesselListCache(state.context)
    cache: VesselListCache = state.vessel_list_cache
    return cache


@vessels_router.get("", response_model=VesselList)
async def list_vessels(request: Request) -> Response:
    """Ships that are inbound, at berth, outbound or due within 14 days. Up to 3 seconds old."""
    body = await _get_list_cache(request).get_serialized_list()
    return Response(body, headers={"Cache-Control": "no-cache"}, media_type="application/json")


@vessels_router.get("/particulars", dependencies=[EDITOR_ONLY])
async def list_vessel_particulars(db: DatabaseSession) -> list[VesselParticulars]:
    """Every known ship by name, as editors and the schedule entered it."""
    records = await db.scalars(select(VesselRecord).order_by(VesselRecord.normalized_name))
    return [VesselParticulars.model_validate(record) for record in records]


@vessels_router.get("/by-name")
async def find_vessel_by_name(
    db: DatabaseSession, name: Annotated[str, Query(max_length=MAX_NAME_LENGTH)]
) -> VesselProfile | None:
    """Ignores case, punctuation and an "M/V" prefix. Null for an unknown ship."""
    record = await calls.find_vessel_record(db, name)
    return await service.build_profile(db, record) if record else None


@vessels_router.get("/{vessel_id}")
async def get_vessel_profile(db: DatabaseSession, vessel_id: uuid.UUID) -> VesselProfile:
    return await service.build_profile(db, await service.load_vessel_record(db, vessel_id))


@vessels_router.get("/{mmsi}/track")
async def get_vessel_track(
    db: DatabaseSession, mmsi: Annotated[str, Path(pattern=MMSI_PATTERN)]
) -> list[TrackPoint]:
    """The last 24 hours, oldest first."""
    return await service.load_track(db, mmsi)


@vessels_router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_vessel(db: DatabaseSession, body: VesselInput) -> VesselParticulars:
    return VesselParticulars.model_validate(await service.save_particulars(db, None, body))


@vessels_router.put("/{vessel_id}", dependencies=[EDITOR_ONLY])
async def update_vessel(
    db: DatabaseSession, vessel_id: uuid.UUID, body: VesselInput
) -> VesselParticulars:
    return VesselParticulars.model_validate(await service.save_particulars(db, vessel_id, body))


@vessels_router.delete("/{vessel_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_vessel(request: Request, db: DatabaseSession, vessel_id: uuid.UUID) -> None:
    """Deletes its calls too. Refused if the ship has photos."""
    record = await service.delete_vessel(db, vessel_id)
    add_audit_details(request, {"name": record.name})


@calls_router.get("")
async def list_vessel_calls(
    db: DatabaseSession,
    first_date: Annotated[BoundedDate, Query(alias="firstDate")],
    last_date: Annotated[BoundedDate, Query(alias="lastDate")],
) -> list[VesselCall]:
    """Calls in port on any of these port dates, such as a month's, in order of arrival."""
    return await calls.list_calls(db, first_date, last_date)


@calls_router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_vessel_call(db: DatabaseSession, body: VesselCallInput) -> VesselCall:
    return await calls.save_call(db, None, body)


@calls_router.post(
    "/table",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_TABLE_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def upload_ship_schedule(
    request: Request, db: DatabaseSession, is_dry_run: IsDryRun
) -> ScheduleUpload:
    """The body is the whole schedule, as CSV, pasted text or an .xlsx workbook.

    Columns: Vessel Name, ETA; optionally Harbor, Terminal, Voyage, Shipline, Vessel Type, ETD,
    Status. Coming calls from earlier uploads that it lacks are cancelled.
    """
    table = await read_table(await read_upload(request, db), SCHEDULE_COLUMNS)
    return await import_schedule(db, table, is_dry_run=is_dry_run)


@calls_router.put("/{call_id}", dependencies=[EDITOR_ONLY])
async def update_vessel_call(
    db: DatabaseSession, call_id: uuid.UUID, body: VesselCallInput
) -> VesselCall:
    return await calls.save_call(db, call_id, body)


@calls_router.delete("/{call_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_vessel_call(request: Request, db: DatabaseSession, call_id: uuid.UUID) -> None:
    record = await calls.delete_call(db, call_id)
    add_audit_details(request, {"vesselName": record.vessel.name, "arrive": str(record.arrive)})


router = APIRouter()
for sub_router in (vessels_router, calls_router, map_features_router, photos_router):
    router.include_router(sub_router)
