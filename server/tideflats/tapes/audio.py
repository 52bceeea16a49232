"""Identifies an uploaded recording from its bytes."""

import io
from dataclasses import dataclass

from tinytag import TinyTag, TinyTagException

from tideflats.core.errors import InvalidInputError
from tideflats.core.uploads import MEGABYTE

MAX_AUDIO_BYTES = 50 * MEGABYTE
MAX_DURATION_SECONDS = 4 * 60 * 60

# The formats that iOS, Android and browsers all play. iOS needs the extension in the URL.
EXTENSIONS_BY_MIME_TYPE = {"audio/mpeg": "mp3", "audio/mp4": "m4a", "audio/wav": "wav"}


@dataclass(frozen=True)
class Recording:
    data: bytes
    extension: str
    duration_ms: int


def read_recording(data: bytes) -> Recording:
    if len(data) > MAX_AUDIO_BYTES:
        raise _create_audio_error("A recording can be 50 MB at most.")
    try:
        tag = TinyTag.get(file_obj=io.BytesIO(data), tags=False)
    except TinyTagException:
        tag = TinyTag()
    extension = EXTENSIONS_BY_MIME_TYPE.get((tag.mime_type or "").partition(";")[0])
    if extension is None or not tag.duration:
        raise _create_audio_error("This recording can’t be read. Save it as MP3, M4A or WAV.")
    if tag.duration > MAX_DURATION_SECONDS:
        raise _create_audio_error("A recording can be 4 hours long at most.")
    return Recording(data, extension, round(tag.duration * 1000))


def _create_audio_error(message: str) -> InvalidInputError:
    return InvalidInputError(message, fields={"audio": message})
