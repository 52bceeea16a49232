import json
import uuid
from collections.abc import Mapping
from itertools import islice

from fastapi import Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tideflats.accounts.models import User
from tideflats.audit.models import AuditRecord
from tideflats.audit.schemas import AuditEntry, AuditPage
from tideflats.core.text import normalize_name

PAGE_SIZE = 50
MAX_DETAIL_COUNT = 20
MAX_DETAIL_LENGTH = 120
# Normalised names of fields that the log omits because they identify a person.
PERSONAL_FIELD_NAMES = {"email", "phone", "worknumber"}


def add_audit_details(request: Request, details: Mapping[str, str]) -> None:
    """Add what the request does not show, such as the title of a deleted row, to its record."""
    request.state.audit_details = details


def add_audit_account(request: Request, user_id: uuid.UUID) -> None:
    """Name the account that the request changed. The log shows its address until it is deleted."""
    request.state.audit_account_id = user_id


async def record_request(db: AsyncSession, request: Request, editor_id: uuid.UUID) -> None:
    """Record a successful editor request in its own transaction, unless it wrote nothing."""
    if request.method in ("GET", "HEAD") or getattr(request.state, "is_dry_run", False):
        return
    route = request.scope["route"]
    fields: dict[str, object] = {
        **getattr(request.state, "audit_details", {}),
        **request.query_params,
    }
    if route.body_field and "json" in request.headers.get("content-type", ""):
        body = await request.json() if await request.body() else None
        if isinstance(body, dict):
            fields = body | fields
    details = {
        _summarize_value(name): _summarize_value(value)
        for name, value in islice(fields.items(), MAX_DETAIL_COUNT)
        if normalize_name(name) not in PERSONAL_FIELD_NAMES
    }
    account_id = getattr(request.state, "audit_account_id", None)
    # The account is named by its foreign key alone, which is cleared when it is deleted.
    path = route.path if account_id else request.url.path
    db.add(
        AuditRecord(
            editor_id=editor_id,
            account_id=account_id,
            operation=route.name,
            path=path,
            details=details,
        )
    )


def _summarize_value(value: object) -> str:
    text = value if isinstance(value, str) else json.dumps(value)
    printable = "".join(c if c.isprintable() else " " for c in text[:MAX_DETAIL_LENGTH])
    return f"{printable}…" if len(text) > MAX_DETAIL_LENGTH else printable


async def list_entries(db: AsyncSession, cursor: int | None) -> AuditPage:
    account = aliased(User)
    statement = (
        select(AuditRecord, User.email, account.email)
        .outerjoin(account, (account.id == AuditRecord.account_id) & account.deleted_at.is_(None))
        .outerjoin(User, (User.id == AuditRecord.editor_id) & User.deleted_at.is_(None))
        .order_by(AuditRecord.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        statement = statement.where(AuditRecord.id < cursor)
    rows = (await db.execute(statement)).all()
    items = [
        AuditEntry(
            id=record.id,
            created_at=record.created_at,
            editor_email=editor_email,
            action=record.operation.replace("_", " ").capitalize(),
            path=record.path,
            details=record.details | ({"account": account_email} if account_email else {}),
        )
        for record, editor_email, account_email in rows[:PAGE_SIZE]
    ]
    return AuditPage(items=items, next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None)
