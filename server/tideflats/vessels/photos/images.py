"""Checks an upload by decoding it, and re-encodes it upright and without metadata."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps

from tideflats.core.errors import InvalidInputError

MAX_MEGAPIXELS = 50
MAX_IMAGE_EDGE = 2048
MAX_THUMBNAIL_EDGE = 480
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(data: bytes) -> EncodedPhoto:
    too_many_pixels = InvalidInputError(f"Use a photo of at most {MAX_MEGAPIXELS} megapixels.")
    try:
        with Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise too_many_pixels
            source.thumbnail((MAX_IMAGE_EDGE, MAX_IMAGE_EDGE))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow's decoders raise all three.
        raise InvalidInputError("This file isn’t a photo. Use a JPEG, PNG or WebP.") from error

    # A new image has no EXIF, GPS position or comment to carry over.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    encoded_image = _encode_jpeg(image)
    image.thumbnail((MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE))
    return EncodedPhoto(encoded_image, _encode_jpeg(image), *upright.size)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()
