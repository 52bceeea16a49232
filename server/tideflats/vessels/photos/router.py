import datetime as dt
import uuid

from fastapi import APIRouter, Request

from tideflats.auth.dependencies import EDITOR_ONLY, CurrentUser, OptionalUser
from tideflats.community.blocks import select_blocked_user_ids
from tideflats.community.reports import MODERATION_TAG
from tideflats.core.context import Context, DatabaseSession
from tideflats.core.errors import ForbiddenError
from tideflats.core.events import emit_resource_changed
from tideflats.core.rate_limits import RateLimit, enforce_rate_limit
from tideflats.core.uploads import BINARY_REQUEST_BODY, MEGABYTE, read_upload
from tideflats.vessels.photos import service
from tideflats.vessels.schemas import ShipPhoto

MAX_PHOTO_BYTES = 5 * MEGABYTE
UPLOAD_LIMIT = RateLimit("ship-photos", 30, dt.timedelta(hours=1), "That’s a lot of photos.")

router = APIRouter(tags=[service.PHOTOS_TAG])


@router.get("/vessels/{vessel_id}/photos")
async def list_ship_photos(
    context: Context, db: DatabaseSession, user: OptionalUser, vessel_id: uuid.UUID
) -> list[ShipPhoto]:
    """The 200 newest. A hidden photo is listed only for its uploader."""
    viewer_id = user.id if user else None
    records = await service.list_vessel_photos(db, vessel_id, viewer_id)
    blocked_user_ids = set(await db.scalars(select_blocked_user_ids(user.id))) if user else set()
    return [
        service.convert_photo(context.media, record, viewer_id)
        for record in records
        if record.user_id not in blocked_user_ids
    ]


@router.post(
    "/vessels/{vessel_id}/photos",
    status_code=201,
    max_body_size=MAX_PHOTO_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def upload_ship_photo(
    request: Request, context: Context, db: DatabaseSession, user: CurrentUser, vessel_id: uuid.UUID
) -> ShipPhoto:
    """The body is a JPEG, PNG or WebP of at most 5 MB and 50 megapixels."""
    await enforce_rate_limit(context, UPLOAD_LIMIT, user.id)
    data = await read_upload(request, db)
    record = await service.add_photo(db, context.media, vessel_id, user.id, data)
    return service.convert_photo(context.media, record, user.id)


@router.post("/ship-photos/{photo_id}/hide", status_code=204, dependencies=[EDITOR_ONLY])
async def hide_ship_photo(db: DatabaseSession, photo_id: uuid.UUID) -> None:
    """Only its uploader still sees it. The moderation routes restore or remove it."""
    await service.hide_photo(db, photo_id)
    await emit_resource_changed(db, MODERATION_TAG)


@router.delete("/ship-photos/{photo_id}", status_code=204)
async def delete_ship_photo(
    context: Context, db: DatabaseSession, user: CurrentUser, photo_id: uuid.UUID
) -> None:
    record = await service.load_photo_record(db, photo_id)
    if record.user_id != user.id:
        raise ForbiddenError("Only the member who added this photo can delete it.")
    await service.delete_photo(db, context.media, record)
