"""Uploaded files, on a volume that all API processes share."""

import asyncio
import os
import re
import time
import uuid
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os
from pydantic import SecretStr

from tideflats.core.signing import compute_signature, is_same_signature

SECONDS_PER_DAY = 86_400
_KEY_PATTERN = re.compile(r"[a-z_-]+/[0-9a-f]{32}\.[a-z0-9]+")


@dataclass(frozen=True)
class MediaStorage:
    """A file's key is `<category>/<random name>.<extension>`; rows store the key."""

    directory: Path
    secret_key: SecretStr

    async def save_file(self, category: str, extension: str, data: bytes) -> str:
        """Write `data` durably and return its key."""
        key = f"{category}/{uuid.uuid4().hex}.{extension}"
        path = self.get_path(key)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        try:
            async with aiofiles.open(path, "xb") as file:
                await file.write(data)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        except OSError:
            await self.delete_file(key)
            raise
        return key

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def get_path(self, key: str) -> Path:
        if not _KEY_PATTERN.fullmatch(key):
            raise ValueError(f"key must match {_KEY_PATTERN.pattern}, got {key!r}")
        return self.directory / key

    def create_signed_url(self, key: str, *, period_seconds: int = SECONDS_PER_DAY) -> str:
        """Return a URL, relative to the API, that needs no session and lasts 1 to 2 periods.

        The URL is constant within a period, so clients can cache the file.
        """
        expires = (int(time.time()) // period_seconds + 2) * period_seconds
        return f"/media/{key}?expires={expires}&signature={self._sign_key(key, expires)}"

    def is_valid_signature(self, key: str, expires: int, signature: str) -> bool:
        return expires > time.time() and is_same_signature(signature, self._sign_key(key, expires))

    def _sign_key(self, key: str, expires: int) -> str:
        return compute_signature(self.secret_key, "media", f"{key}\n{expires}")
