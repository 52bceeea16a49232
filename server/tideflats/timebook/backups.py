"""The cloud copy of an account and its wrapped key."""

import time
import uuid

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.errors import ConflictError, InvalidInputError
from tideflats.core.events import emit_resource_changed
from tideflats.timebook.models import RecordType, TimebookBackup, TimebookRecord
from tideflats.timebook.schemas import (
    BackupCreation,
    BackupKey,
    BackupKeyUpdate,
    BackupOverview,
    CloudCopy,
    CloudCopyReference,
)

TIMEBOOK_TAG = "Timebook"


class BackupChangedError(ConflictError):
    code = "backup_changed"

    def __init__(self) -> None:
        super().__init__("Your backup was just changed from another phone. Try again.")


async def count_live_records(
    db: AsyncSession, user_id: uuid.UUID, record_type: RecordType | None = None
) -> int:
    query = select(func.count()).where(TimebookRecord.user_id == user_id, ~TimebookRecord.deleted)
    if record_type:
        query = query.where(TimebookRecord.record_type == record_type)
    return (await db.execute(query)).scalar_one()


async def get_overview(db: AsyncSession, user_id: uuid.UUID) -> BackupOverview:
    backup = await db.get(TimebookBackup, user_id)
    cloud_copy = None
    if backup:
        cloud_copy = CloudCopy(
            key=BackupKey.model_validate(backup),
            epoch=backup.epoch,
            sequence=backup.sequence,
            shift_count=await count_live_records(db, user_id, RecordType.SHIFT),
        )
    return BackupOverview(
        user_id=user_id, server_time=round(time.time() * 1000), cloud_copy=cloud_copy
    )


async def load_expected_backup(
    db: AsyncSession, user_id: uuid.UUID, expected: CloudCopyReference, *, for_update: bool
) -> TimebookBackup:
    backup = await db.get(TimebookBackup, user_id, with_for_update=for_update)
    if backup is None or (backup.key_id, backup.epoch) != (expected.key_id, expected.epoch):
        raise BackupChangedError
    return backup


async def create_backup(db: AsyncSession, user_id: uuid.UUID, creation: BackupCreation) -> None:
    # A phone that changes account during a sync must not give one account the other's key.
    if creation.user_id != user_id:
        raise BackupChangedError
    created_user_id = await db.scalar(
        insert(TimebookBackup)
        .values(user_id=user_id, **creation.key.model_dump(by_alias=False))
        .on_conflict_do_nothing()
        .returning(TimebookBackup.user_id)
    )
    if created_user_id is None:
        raise BackupChangedError
    await emit_resource_changed(db, TIMEBOOK_TAG, user_id=user_id)


async def replace_wrapped_key(
    db: AsyncSession, user_id: uuid.UUID, change: BackupKeyUpdate
) -> None:
    backup = await load_expected_backup(db, user_id, change, for_update=True)
    if change.key.key_id != backup.key_id or change.key.revision <= backup.revision:
        raise BackupChangedError
    await _update_key(db, user_id, change.key)


async def reset_backup(db: AsyncSession, user_id: uuid.UUID, change: BackupKeyUpdate) -> None:
    backup = await load_expected_backup(db, user_id, change, for_update=True)
    if change.key.key_id == backup.key_id:
        raise InvalidInputError("A new backup needs a new key.")
    await db.execute(delete(TimebookRecord).where(TimebookRecord.user_id == user_id))
    backup.epoch = uuid.uuid4()
    backup.sequence = 0
    await _update_key(db, user_id, change.key)


async def rotate_all_epochs(db: AsyncSession) -> int:
    """Make every phone pull and push its whole timebook again. Returns the account count."""
    user_ids = await db.scalars(
        update(TimebookBackup)
        .values(epoch=func.gen_random_uuid())
        .returning(TimebookBackup.user_id)
    )
    await emit_resource_changed(db, TIMEBOOK_TAG)
    return len(user_ids.all())


async def _update_key(db: AsyncSession, user_id: uuid.UUID, key: BackupKey) -> None:
    await db.execute(
        update(TimebookBackup)
        .where(TimebookBackup.user_id == user_id)
        .values(**key.model_dump(by_alias=False))
    )
    await emit_resource_changed(db, TIMEBOOK_TAG, user_id=user_id)
