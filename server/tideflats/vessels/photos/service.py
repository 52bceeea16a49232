import asyncio
import hashlib
import uuid
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.media import MediaStorage
from tideflats.vessels.models import ShipPhotoRecord
from tideflats.vessels.photos.images import encode_photo
from tideflats.vessels.schemas import ShipPhoto
from tideflats.vessels.service import load_vessel_record

PHOTOS_TAG = "ShipPhotos"
MEDIA_CATEGORY = "photos"
MAX_LISTED_PHOTOS = 200

# A decoded 50-megapixel image takes 200 MB, so only two are open at a time.
_image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")

_PHOTOS_QUERY = (
    select(ShipPhotoRecord)
    .join(User, User.id == ShipPhotoRecord.user_id)
    .where(User.deleted_at.is_(None))
    .order_by(ShipPhotoRecord.created_at.desc())
    .limit(MAX_LISTED_PHOTOS)
)


def create_photo_url(media: MediaStorage, key: str, *, is_hidden: bool) -> str:
    """Hiding a photo ends the URLs that anyone had. Its uploader and editors get new ones."""
    return media.create_signed_url(key, state=_get_file_state(is_hidden=is_hidden))


async def load_file_state(db: AsyncSession, key: str) -> str:
    """Return the state that a URL of the photo file `key` must be signed for."""
    has_key = (ShipPhotoRecord.image_key == key) | (ShipPhotoRecord.thumbnail_key == key)
    record = await _load_matching_record(db, has_key)
    return _get_file_state(is_hidden=record.is_hidden)


def _get_file_state(*, is_hidden: bool) -> str:
    return "hidden" if is_hidden else "shown"


def convert_photo(
    media: MediaStorage, record: ShipPhotoRecord, viewer_id: uuid.UUID | None
) -> ShipPhoto:
    return ShipPhoto(
        id=record.id,
        vessel_id=record.vessel_id,
        url=create_photo_url(media, record.image_key, is_hidden=record.is_hidden),
        thumbnail_url=create_photo_url(media, record.thumbnail_key, is_hidden=record.is_hidden),
        width=record.width,
        height=record.height,
        created_at=record.created_at,
        is_hidden=record.is_hidden,
        is_own=record.user_id == viewer_id,
    )


async def load_photo_record(db: AsyncSession, photo_id: uuid.UUID) -> ShipPhotoRecord:
    return await _load_matching_record(db, ShipPhotoRecord.id == photo_id)


async def _load_matching_record(
    db: AsyncSession, condition: ColumnElement[bool]
) -> ShipPhotoRecord:
    record = await db.scalar(_PHOTOS_QUERY.where(condition))
    if record is None:
        raise NotFoundError("This photo was deleted.")
    return record


async def list_vessel_photos(
    db: AsyncSession, vessel_id: uuid.UUID, viewer_id: uuid.UUID | None
) -> list[ShipPhotoRecord]:
    """Newest first. A hidden photo is listed only for its uploader."""
    is_visible = ~ShipPhotoRecord.is_hidden | (ShipPhotoRecord.user_id == viewer_id)
    statement = _PHOTOS_QUERY.where(ShipPhotoRecord.vessel_id == vessel_id, is_visible)
    return list(await db.scalars(statement))


async def add_photo(
    db: AsyncSession, media: MediaStorage, vessel_id: uuid.UUID, user_id: uuid.UUID, data: bytes
) -> ShipPhotoRecord:
    """Uploading the same bytes again returns the first photo."""
    photo = await asyncio.get_running_loop().run_in_executor(_image_executor, encode_photo, data)
    await load_vessel_record(db, vessel_id)
    await acquire_transaction_lock(db, f"ship-photos:{user_id}")
    identity = {
        "vessel_id": vessel_id,
        "user_id": user_id,
        "upload_sha256": hashlib.sha256(data).hexdigest(),
    }
    if existing := await db.scalar(select(ShipPhotoRecord).filter_by(**identity)):
        return existing
    record = ShipPhotoRecord(
        **identity,
        image_key=await media.save_file(db, MEDIA_CATEGORY, "jpg", photo.image),
        thumbnail_key=await media.save_file(db, MEDIA_CATEGORY, "jpg", photo.thumbnail),
        width=photo.width,
        height=photo.height,
    )
    db.add(record)
    await db.flush()
    return record


async def hide_photo(db: AsyncSession, photo_id: uuid.UUID) -> None:
    record = await load_photo_record(db, photo_id)
    record.is_hidden = True
    await emit_resource_changed(db, PHOTOS_TAG)


async def delete_photo(db: AsyncSession, media: MediaStorage, record: ShipPhotoRecord) -> None:
    """The files go before the commit, so a failure leaves a row to retry, not an orphaned file."""
    await db.delete(record)
    await db.flush()
    await media.delete_file(record.image_key)
    await media.delete_file(record.thumbnail_key)


async def delete_user_photos(db: AsyncSession, media: MediaStorage, user_id: uuid.UUID) -> None:
    records = await db.scalars(select(ShipPhotoRecord).where(ShipPhotoRecord.user_id == user_id))
    for record in records.all():
        await delete_photo(db, media, record)
