import uuid
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.contacts.models import ContactRecord
from tideflats.contacts.schemas import ContactInput
from tideflats.core.errors import NotFoundError
from tideflats.core.events import emit_resource_changed

CONTACTS_TAG = "Contacts"


async def list_contacts(db: AsyncSession) -> Sequence[ContactRecord]:
    statement = select(ContactRecord).order_by(
        func.min(ContactRecord.sort_order).over(partition_by=ContactRecord.committee),
        ContactRecord.committee,
        ContactRecord.sort_order,
        ContactRecord.role,
        ContactRecord.name,
    )
    return (await db.scalars(statement)).all()


async def _lock_contact(db: AsyncSession, contact_id: uuid.UUID) -> ContactRecord:
    record = await db.get(ContactRecord, contact_id, with_for_update=True)
    if record is None:
        raise NotFoundError("This contact was removed.")
    return record


async def _save_contact(
    db: AsyncSession, contact_id: uuid.UUID, values: ContactInput
) -> ContactRecord:
    # "officers" joins the existing committee "Officers" and does not start a second one.
    existing_committee = await db.scalar(
        select(ContactRecord.committee)
        .where(func.lower(ContactRecord.committee) == func.lower(values.committee))
        .where(ContactRecord.id != contact_id)
        .limit(1)
    )
    columns = values.model_dump(by_alias=False)
    columns["committee"] = existing_committee or values.committee
    await emit_resource_changed(db, CONTACTS_TAG)
    return await db.merge(ContactRecord(id=contact_id, **columns))


async def create_contact(db: AsyncSession, values: ContactInput) -> ContactRecord:
    return await _save_contact(db, uuid.uuid4(), values)


async def update_contact(
    db: AsyncSession, contact_id: uuid.UUID, values: ContactInput
) -> ContactRecord:
    await _lock_contact(db, contact_id)
    return await _save_contact(db, contact_id, values)


async def delete_contact(db: AsyncSession, contact_id: uuid.UUID) -> ContactRecord:
    record = await _lock_contact(db, contact_id)
    await db.delete(record)
    await emit_resource_changed(db, CONTACTS_TAG)
    return record
