from typing import Annotated

from fastapi import APIRouter, Query

from tideflats.auth.dependencies import CurrentUser
from tideflats.core.context import DatabaseSession
from tideflats.timebook import backups, records
from tideflats.timebook.schemas import (
    BackupCreation,
    BackupKeyUpdate,
    BackupOverview,
    RecordBatch,
    RecordBatchResult,
    RecordPage,
    RecordPageQuery,
)

router = APIRouter(prefix="/timebook", tags=[backups.TIMEBOOK_TAG])


@router.get("/backup")
async def get_backup(user: CurrentUser, db: DatabaseSession) -> BackupOverview:
    return await backups.get_overview(db, user.id)


@router.post("/backup", status_code=204)
async def create_backup(user: CurrentUser, db: DatabaseSession, body: BackupCreation) -> None:
    """Store the first key. 409 if the account already has one."""
    await backups.create_backup(db, user.id, body)


@router.put("/backup/key", status_code=204)
async def replace_backup_key(user: CurrentUser, db: DatabaseSession, body: BackupKeyUpdate) -> None:
    """Store the same data key under a new passphrase. 409 unless `key.revision` is higher."""
    await backups.replace_wrapped_key(db, user.id, body)


@router.post("/backup/reset", status_code=204)
async def reset_backup(user: CurrentUser, db: DatabaseSession, body: BackupKeyUpdate) -> None:
    """Delete every record and start a new epoch under a new key."""
    await backups.reset_backup(db, user.id, body)


@router.get("/records")
async def pull_records(
    user: CurrentUser, db: DatabaseSession, query: Annotated[RecordPageQuery, Query()]
) -> RecordPage:
    return await records.read_page(db, user.id, query)


@router.post("/records")
async def push_records(
    user: CurrentUser, db: DatabaseSession, body: RecordBatch
) -> RecordBatchResult:
    """Store the records that win their conflict. Idempotent, and never refused for the plan."""
    return await records.write_batch(db, user.id, body)
