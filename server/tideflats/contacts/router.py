import uuid

from fastapi import APIRouter, Request

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY, SIGNED_IN_ONLY
from tideflats.contacts import service
from tideflats.contacts.schemas import Contact, ContactInput
from tideflats.core.context import DatabaseSession

router = APIRouter(prefix="/contacts", tags=[service.CONTACTS_TAG])


@router.get("", dependencies=[SIGNED_IN_ONLY])
async def list_contacts(db: DatabaseSession) -> list[Contact]:
    """In display order: a committee's contacts are adjacent."""
    return [Contact.model_validate(record) for record in await service.list_contacts(db)]


@router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_contact(db: DatabaseSession, body: ContactInput) -> Contact:
    return Contact.model_validate(await service.create_contact(db, body))


@router.put("/{contact_id}", dependencies=[EDITOR_ONLY])
async def update_contact(db: DatabaseSession, contact_id: uuid.UUID, body: ContactInput) -> Contact:
    return Contact.model_validate(await service.update_contact(db, contact_id, body))


@router.delete("/{contact_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_contact(request: Request, db: DatabaseSession, contact_id: uuid.UUID) -> None:
    record = await service.delete_contact(db, contact_id)
    add_audit_details(request, {"committee": record.committee, "role": record.role})
