"""Pull and push of encrypted records. The server compares their cleartext headers only."""

import uuid

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.errors import InvalidInputError
from tideflats.core.events import emit_resource_changed
from tideflats.timebook.backups import TIMEBOOK_TAG, count_live_records, load_expected_backup
from tideflats.timebook.models import TimebookRecord
from tideflats.timebook.schemas import (
    EncryptedRecord,
    RecordBatch,
    RecordBatchResult,
    RecordPage,
    RecordPageQuery,
)

PAGE_SIZE = 200
MAX_LIVE_RECORD_COUNT = 50_000
# Tombstones are permanent, so they need a limit too.
MAX_TOTAL_RECORD_COUNT = 500_000


def beats_stored_record(pushed: EncryptedRecord, stored: TimebookRecord) -> bool:
    """A deletion beats any edit, then the latest `updated_at` wins. A tie keeps `stored`."""
    return (pushed.deleted, pushed.updated_at) > (stored.deleted, stored.updated_at)


async def count_all_records(db: AsyncSession, user_id: uuid.UUID) -> int:
    query = select(func.count()).where(TimebookRecord.user_id == user_id)
    return (await db.execute(query)).scalar_one()


async def read_page(db: AsyncSession, user_id: uuid.UUID, query: RecordPageQuery) -> RecordPage:
    rows = (
        await db.scalars(
            select(TimebookRecord)
            .where(TimebookRecord.user_id == user_id, TimebookRecord.sequence > query.cursor)
            .order_by(TimebookRecord.sequence)
            .limit(PAGE_SIZE + 1)
        )
    ).all()
    # Checked after the read, so that rows written after a concurrent reset are never returned.
    await load_expected_backup(db, user_id, query, for_update=False)
    records = rows[:PAGE_SIZE]
    return RecordPage(
        records=[EncryptedRecord.model_validate(record) for record in records],
        cursor=records[-1].sequence if records else query.cursor,
        has_more=len(rows) > PAGE_SIZE,
    )


async def write_batch(
    db: AsyncSession, user_id: uuid.UUID, batch: RecordBatch
) -> RecordBatchResult:
    # The row lock makes sequence numbers commit in order, so a cursor never skips a record.
    backup = await load_expected_backup(db, user_id, batch, for_update=True)
    previous_sequence = backup.sequence
    stored_records = await db.scalars(
        select(TimebookRecord).where(
            TimebookRecord.user_id == user_id,
            TimebookRecord.id.in_([record.id for record in batch.records]),
        )
    )
    stored_by_id = {record.id: record for record in stored_records}

    winners: list[EncryptedRecord] = []
    has_new_live_record = False
    for pushed in batch.records:
        stored = stored_by_id.get(pushed.id)
        if stored is None:
            stored = TimebookRecord(user_id=user_id)
            db.add(stored)
            has_new_live_record |= not pushed.deleted
        elif not beats_stored_record(pushed, stored):
            winners.append(EncryptedRecord.model_validate(stored))
            continue
        backup.sequence += 1
        stored.sequence = backup.sequence
        for field_name, value in pushed:
            setattr(stored, field_name, value)
    await db.flush()

    if has_new_live_record and await count_live_records(db, user_id) > MAX_LIVE_RECORD_COUNT:
        raise InvalidInputError(
            f"A backup holds up to {MAX_LIVE_RECORD_COUNT:,} entries. "
            "Export and delete old shifts to make room.",
            code="record_limit",
        )
    has_new_record = len(stored_by_id) < len(batch.records)
    # Each record has its own sequence number, so a lower `sequence` makes the count unnecessary.
    if (
        has_new_record
        and backup.sequence > MAX_TOTAL_RECORD_COUNT
        and await count_all_records(db, user_id) > MAX_TOTAL_RECORD_COUNT
    ):
        raise InvalidInputError(
            f"A backup holds up to {MAX_TOTAL_RECORD_COUNT:,} entries, deleted ones included. "
            "Export your timebook to keep a copy of new shifts.",
            code="record_limit",
        )
    if backup.sequence > previous_sequence:
        await emit_resource_changed(db, TIMEBOOK_TAG, user_id=user_id)
    return RecordBatchResult(
        winners=winners, previous_sequence=previous_sequence, sequence=backup.sequence
    )
