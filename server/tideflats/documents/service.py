import uuid
from collections.abc import Sequence

from sqlalchemy import Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time
from tideflats.documents.models import DocumentRecord
from tideflats.documents.schemas import DocumentInput

DOCUMENTS_TAG = "Documents"
# A phone stores all documents as one AsyncStorage entry, and Android cannot read one over 2 MB.
MAX_TOTAL_BYTES = 1_500_000


async def list_documents(db: AsyncSession) -> Sequence[DocumentRecord]:
    return (await db.scalars(select(DocumentRecord).order_by(DocumentRecord.title))).all()


async def get_list_version(db: AsyncSession) -> str:
    """Return a value that changes with every creation, update and deletion."""
    statement = select(func.count(), func.max(DocumentRecord.updated_at))
    document_count, updated_at = (await db.execute(statement)).one()
    return f"{document_count}-{updated_at.timestamp() if updated_at else 0}"


async def _begin_change(db: AsyncSession) -> None:
    await acquire_transaction_lock(db, "documents")
    await emit_resource_changed(db, DOCUMENTS_TAG)


async def _get_document(db: AsyncSession, document_id: uuid.UUID) -> DocumentRecord:
    record = await db.get(DocumentRecord, document_id)
    if record is None:
        raise NotFoundError("This document was removed.")
    return record


async def _save_document(
    db: AsyncSession, document_id: uuid.UUID, values: DocumentInput
) -> DocumentRecord:
    record = await db.merge(
        DocumentRecord(
            id=document_id, updated_at=get_current_time(), **values.model_dump(by_alias=False)
        )
    )
    await db.flush()
    row_json = func.json_build_array(DocumentRecord.title, DocumentRecord.body).cast(Text)
    json_size = func.octet_length(row_json)
    if (await db.execute(select(func.sum(json_size)))).scalar_one() > MAX_TOTAL_BYTES:
        message = "Phones hold 1.5 MB of documents in all. Shorten this one or delete another."
        raise InvalidInputError(message, fields={"body": message})
    return record


async def create_document(db: AsyncSession, values: DocumentInput) -> DocumentRecord:
    await _begin_change(db)
    return await _save_document(db, uuid.uuid4(), values)


async def update_document(
    db: AsyncSession, document_id: uuid.UUID, values: DocumentInput
) -> DocumentRecord:
    await _begin_change(db)
    await _get_document(db, document_id)
    return await _save_document(db, document_id, values)


async def delete_document(db: AsyncSession, document_id: uuid.UUID) -> DocumentRecord:
    await _begin_change(db)
    record = await _get_document(db, document_id)
    await db.delete(record)
    return record
