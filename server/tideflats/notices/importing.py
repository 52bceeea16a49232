"""Publishes a table of notices."""

import datetime as dt
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.errors import InvalidInputError
from tideflats.core.port_time import combine_port_time
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Row
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import normalize_name
from tideflats.notices import service
from tideflats.notices.models import NoticeKind, NoticeRecord
from tideflats.notices.schemas import (
    END_BEFORE_START_MESSAGE,
    MAX_BODY_LENGTH,
    MAX_TITLE_LENGTH,
    NoticeInput,
)
from tideflats.reference_data.service import TerminalLookup, load_terminal_lookup

# Each row is a push to every phone.
MAX_NOTICE_COUNT = 50

NOTICE_COLUMNS = (
    Column("kind", ("type",), is_required=True),
    Column("title", ("subject", "headline"), is_required=True),
    Column("body", ("message", "text", "details")),
    Column("terminal"),
    Column("valid_from", ("from", "start", "starts")),
    Column("valid_to", ("to", "until", "end", "ends")),
)
_KINDS_BY_NAME = {normalize_name(kind): kind for kind in NoticeKind}


def _parse_kind(text: str) -> NoticeKind:
    if kind := _KINDS_BY_NAME.get(normalize_name(text)):
        return kind
    raise ValueError(
        f"{cells.quote_cell(text)} isn’t gate, closure, hoot, low tide or announcement."
    )


def _parse_end(text: str) -> dt.datetime:
    """A date with no time includes that whole day."""
    try:
        return combine_port_time(cells.parse_date(text), dt.time(23, 59))
    except ValueError:
        return cells.parse_datetime(text)


def _parse_row(row: Row, report: UploadReport, terminals: TerminalLookup) -> NoticeInput | None:
    required = partial(report.parse_required, row)
    optional = partial(report.parse_optional, row)
    previous_error_count = report.error_count
    valid_from = report.parse_optional(row, "valid_from", cells.parse_datetime)
    valid_to = report.parse_optional(row, "valid_to", _parse_end)
    if valid_from and valid_to and valid_to <= valid_from:
        report.add_error(row, END_BEFORE_START_MESSAGE, "valid_to")
    values = {
        "kind": required("kind", _parse_kind),
        "title": required("title", partial(cells.parse_text, max_length=MAX_TITLE_LENGTH)),
        "body": optional("body", partial(cells.parse_text, max_length=MAX_BODY_LENGTH)) or "",
        "terminal_id": optional("terminal", terminals.parse_terminal_id),
        "valid_from": valid_from,
        "valid_to": valid_to,
    }
    return None if report.error_count > previous_error_count else NoticeInput.model_validate(values)


async def publish_rows(
    db: AsyncSession, rows: list[Row], report: UploadReport, *, send_push: bool
) -> list[NoticeRecord]:
    if len(rows) > MAX_NOTICE_COUNT:
        raise InvalidInputError(f"Upload at most {MAX_NOTICE_COUNT} notices at a time.")
    terminals = await load_terminal_lookup(db)
    inputs: list[NoticeInput] = []
    for row in rows:
        values = _parse_row(row, report, terminals)
        if values is None:
            continue
        if values in inputs or await service.find_duplicate(db, values):
            report.add_warning(row, "This notice is already there, so the row is skipped.")
        else:
            inputs.append(values)
    is_dry_run = not report.confirm_write()
    if report.errors:
        return []
    return [
        await service.publish_notice(db, values, send_push=send_push, is_dry_run=is_dry_run)
        for values in inputs
    ]
