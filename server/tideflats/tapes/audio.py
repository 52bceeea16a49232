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
# MP3; AAC LC, HE and HE v2; and integer, float, A-law and mu-law PCM.
PLAYABLE_MIME_TYPES = {
    "audio/mpeg",
    *(f'audio/mp4; codecs="mp4a.40.{profile}"' for profile in (2, 5, 29)),
    *(f'audio/wav; codecs="{format_tag}"' for format_tag in (1, 3, 6, 7)),
}
# tinytag reports a wrong duration for both: it takes raw AAC (ADTS) for MP3, and measures only
# the first fragment of a fragmented MP4, which has a 32-byte `trex` box.
ADTS_SIGNATURES = (b"\xff\xf0", b"\xff\xf1", b"\xff\xf8", b"\xff\xf9")
FRAGMENTED_MP4_MARKER = b"\x00\x00\x00\x20trex"


@dataclass(frozen=True)
class Recording:
    data: bytes
    extension: str
    duration_ms: int


def read_recording(data: bytes) -> Recording:
    if len(data) > MAX_AUDIO_BYTES:
        raise _create_audio_error("A recording can be 50 MB at most.")
    if data.startswith(ADTS_SIGNATURES) or FRAGMENTED_MP4_MARKER in data:
        raise _create_audio_error(
            "This recording doesn’t say how long it is. Convert it to MP3, M4A or WAV."
        )
    try:
        tag = TinyTag.get(file_obj=io.BytesIO(data), tags=False)
    except TinyTagException:
        tag = TinyTag()
    extension = EXTENSIONS_BY_MIME_TYPE.get((tag.mime_type or "").partition(";")[0])
    if extension is None or not tag.duration:
        raise _create_audio_error("This recording can’t be read. Save it as MP3, M4A or WAV.")
    if tag.mime_type not in PLAYABLE_MIME_TYPES:
        raise _create_audio_error(
            "Some phones can’t play this recording. Save it as MP3, or as M4A with AAC audio."
        )
    if tag.duration > MAX_DURATION_SECONDS:
        raise _create_audio_error("A recording can be 4 hours long at most.")
    return Recording(data, extension, round(tag.duration * 1000))


def _create_audio_error(message: str) -> InvalidInputError:
    return InvalidInputError(message, fields={"audio": message})
