from fastapi import APIRouter
from fastapi.responses import FileResponse

from tideflats.core.context import Context, DatabaseSession
from tideflats.core.errors import ForbiddenError, NotFoundError
from tideflats.vessels.photos import service as photos

# Python's own table lacks .m4a unless the system provides it.
MEDIA_TYPES = {".jpg": "image/jpeg", ".m4a": "audio/mp4", ".mp3": "audio/mpeg", ".wav": "audio/wav"}

router = APIRouter(prefix="/media", tags=["Media"])


@router.get("/{category}/{name}", response_class=FileResponse)
async def get_media_file(
    context: Context, db: DatabaseSession, category: str, name: str, expires: int, signature: str
) -> FileResponse:
    """Supports Range. Players and image views send no bearer header, so the URL is signed."""
    key = f"{category}/{name}"
    state = await photos.load_file_state(db, key) if category == photos.MEDIA_CATEGORY else ""
    if not context.media.is_valid_signature(key, state, expires, signature):
        raise ForbiddenError("This link has expired. Refresh and try again.", code="link_expired")
    path = context.media.get_path(key)
    if not path.is_file():
        raise NotFoundError("This file was removed.")
    headers = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, headers=headers, media_type=MEDIA_TYPES.get(path.suffix))
