from typing import Annotated

from fastapi import APIRouter, Query

from tideflats.audit import service
from tideflats.audit.schemas import AuditPage
from tideflats.auth.dependencies import EDITOR_ONLY
from tideflats.core.context import DatabaseSession

router = APIRouter(prefix="/audit-log", tags=["AuditLog"], dependencies=[EDITOR_ONLY])


@router.get("")
async def list_audit_entries(
    db: DatabaseSession, cursor: Annotated[int | None, Query(ge=1, le=2**53)] = None
) -> AuditPage:
    """Newest first. `cursor` is the previous page's `nextCursor`."""
    return await service.list_entries(db, cursor)
