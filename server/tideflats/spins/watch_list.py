"""A worker's watch list."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import ConflictError, InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.spins.models import WatchItemRecord
from tideflats.spins.positions import load_worker_spins
from tideflats.spins.schemas import MAX_WATCH_ITEM_COUNT, WatchItem, WatchItemInput
from tideflats.spins.sheets import WATCH_LIST_TAG


async def list_items(db: AsyncSession, user_id: uuid.UUID) -> list[WatchItem]:
    records = await _load_records(db, user_id)
    all_spins = await load_worker_spins(db, [record.work_number for record in records])
    return [
        WatchItem(id=record.id, label=record.label, **dict(spins))
        for record, spins in zip(records, all_spins, strict=True)
    ]


async def add_item(db: AsyncSession, user_id: uuid.UUID, item: WatchItemInput) -> None:
    records = await _begin_change(db, user_id)
    for record in records:
        if record.work_number == item.work_number:
            message = f"You already watch this number as “{record.label}”."
            raise ConflictError(message, fields={"workNumber": message})
    if len(records) >= MAX_WATCH_ITEM_COUNT:
        raise InvalidInputError(
            f"You can watch up to {MAX_WATCH_ITEM_COUNT} numbers. Remove one first.",
            code="watch_list_full",
        )
    record = WatchItemRecord(user_id=user_id, work_number=item.work_number, label=item.label)
    _save_order([*records[: item.index], record, *records[item.index :]])
    db.add(record)


async def rename_item(db: AsyncSession, user_id: uuid.UUID, item_id: uuid.UUID, label: str) -> None:
    record = _find_record(await _begin_change(db, user_id), item_id)
    if record is None:
        raise NotFoundError("This number is no longer on your watch list.")
    record.label = label


async def delete_item(db: AsyncSession, user_id: uuid.UUID, item_id: uuid.UUID) -> None:
    if record := _find_record(await _begin_change(db, user_id), item_id):
        await db.delete(record)


async def reorder_items(db: AsyncSession, user_id: uuid.UUID, ids: list[uuid.UUID]) -> None:
    """Another phone may have changed the list: unknown ids are ignored, unlisted items go last."""
    records = await _begin_change(db, user_id)
    indexes = {item_id: index for index, item_id in enumerate(ids)}
    _save_order(sorted(records, key=lambda record: indexes.get(record.id, len(ids))))


def _save_order(records: list[WatchItemRecord]) -> None:
    for index, record in enumerate(records):
        record.sort_index = index


async def _begin_change(db: AsyncSession, user_id: uuid.UUID) -> Sequence[WatchItemRecord]:
    """Lock and return the user's list. Their other devices refetch it after the commit."""
    await acquire_transaction_lock(db, f"watch-list:{user_id}")
    await emit_resource_changed(db, WATCH_LIST_TAG, user_id=user_id)
    return await _load_records(db, user_id)


async def _load_records(db: AsyncSession, user_id: uuid.UUID) -> Sequence[WatchItemRecord]:
    statement = select(WatchItemRecord).filter_by(user_id=user_id)
    return (await db.scalars(statement.order_by(WatchItemRecord.sort_index))).all()


def _find_record(records: Sequence[WatchItemRecord], item_id: uuid.UUID) -> WatchItemRecord | None:
    return next((record for record in records if record.id == item_id), None)
