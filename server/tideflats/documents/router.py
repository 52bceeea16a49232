import uuid

from fastapi import APIRouter, Request, Response

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY, SIGNED_IN_ONLY
from tideflats.core.context import DatabaseSession
from tideflats.core.http_cache import create_version_headers, has_cached_version
from tideflats.documents import service
from tideflats.documents.schemas import Document, DocumentInput

router = APIRouter(prefix="/documents", tags=[service.DOCUMENTS_TAG])


@router.get("", response_model=list[Document], dependencies=[SIGNED_IN_ONLY])
async def list_documents(
    request: Request, response: Response, db: DatabaseSession
) -> list[Document] | Response:
    """All documents with their text, for offline reading and search. Supports If-None-Match."""
    version = await service.get_list_version(db)
    headers = create_version_headers(version)
    if has_cached_version(request, version):
        return Response(status_code=304, headers=headers)
    response.headers.update(headers)
    return [Document.model_validate(record) for record in await service.list_documents(db)]


@router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_document(db: DatabaseSession, body: DocumentInput) -> Document:
    return Document.model_validate(await service.create_document(db, body))


@router.put("/{document_id}", dependencies=[EDITOR_ONLY])
async def update_document(
    db: DatabaseSession, document_id: uuid.UUID, body: DocumentInput
) -> Document:
    return Document.model_validate(await service.update_document(db, document_id, body))


@router.delete("/{document_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_document(request: Request, db: DatabaseSession, document_id: uuid.UUID) -> None:
    record = await service.delete_document(db, document_id)
    add_audit_details(request, {"title": record.title})
