"""Text helpers."""

import re
import unicodedata

from charset_normalizer import from_bytes

from tideflats.core.errors import InvalidInputError


def normalize_name(name: str) -> str:
    """Reduce a name to lower-case letters and digits for matching: "P-4" and "p4" are equal."""
    return re.sub(r"[\W_]+", "", unicodedata.normalize("NFKC", name).casefold())


def decode_text(data: bytes) -> str:
    """Decode a text file as spreadsheets and editors save it."""
    text: str | None
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError:
        # Only now, because the detector can prefer Windows-1252 for short, valid UTF-8.
        match = from_bytes(data, cp_isolation=["utf_16", "cp1252"], threshold=1.0).best()
        text = None if match is None else str(match)
    if text is None or "\x00" in text:
        raise InvalidInputError("This file isn’t text. Save it as CSV (UTF-8) and try again.")
    return text
