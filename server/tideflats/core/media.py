"""Uploaded files, on a volume that all API processes share."""

import asyncio
import datetime as dt
import os
import re
import time
import uuid
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os
import structlog
from pydantic import SecretStr
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, Database
from tideflats.core.port_time import get_current_time
from tideflats.core.signing import compute_signature, is_same_signature

SECONDS_PER_DAY = 86_400
# Far longer than the step from recording a new file to locking that record.
UNUSED_FILE_RETENTION = dt.timedelta(minutes=10)
_KEY_PATTERN = re.compile(r"[a-z_-]+/[0-9a-f]{32}\.[a-z0-9]+")


logger = structlog.get_logger()


class UnusedMediaFile(Base):
    """A file that no committed row names. The worker deletes these, and never any other file."""

    __tablename__ = "unused_media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    recorded_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


@dataclass(frozen=True)
class MediaStorage:
    """A file's key is `<category>/<random name>.<extension>`; rows store the key."""

    directory: Path
    secret_key: SecretStr
    database: Database

    async def save_file(self, db: AsyncSession, category: str, extension: str, data: bytes) -> str:
        """Write `data` durably and return its key. The file stays only if `db` commits."""
        key = f"{category}/{uuid.uuid4().hex}.{extension}"
        path = self.get_path(key)
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(insert(UnusedMediaFile).values(key=key))
        await db.execute(delete(UnusedMediaFile).filter_by(key=key))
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

    async def delete_unused_files(self) -> None:
        is_old = UnusedMediaFile.recorded_at <= get_current_time() - UNUSED_FILE_RETENTION
        # A locked record belongs to an upload that has not committed yet.
        statement = select(UnusedMediaFile).where(is_old).with_for_update(skip_locked=True)
        async with self.database.begin() as db:
            for record in (await db.scalars(statement)).all():
                try:
                    await self.delete_file(record.key)
                except OSError:
                    logger.exception("media_file_deletion_failed")  # The next run retries.
                else:
                    await db.delete(record)

    def get_path(self, key: str) -> Path:
        if not _KEY_PATTERN.fullmatch(key):
            raise ValueError(f"key must match {_KEY_PATTERN.pattern}, got {key!r}")
        return self.directory / key

    def create_signed_url(
        self, key: str, *, state: str = "", period_seconds: int = SECONDS_PER_DAY
    ) -> str:
        """Return a URL, relative to the API, that needs no session and lasts 1 to 2 periods.

        The URL is constant within a period, so clients can cache the file. It is valid only
        while the file is in `state`, which the URL does not show.
        """
        expires = (int(time.time()) // period_seconds + 2) * period_seconds
        return f"/media/{key}?expires={expires}&signature={self._sign_key(key, state, expires)}"

    def is_valid_signature(self, key: str, state: str, expires: int, signature: str) -> bool:
        expected_signature = self._sign_key(key, state, expires)
        return expires > time.time() and is_same_signature(signature, expected_signature)

    def _sign_key(self, key: str, state: str, expires: int) -> str:
        return compute_signature(self.secret_key, "media", f"{key}\n{state}\n{expires}")
