"""Keyset paging over (timestamp, id), newest first."""

import datetime as dt
import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, literal, true, tuple_

from tideflats.core.errors import InvalidInputError

PAGE_SIZE = 30


def encode_cursor(timestamp: dt.datetime, row_id: uuid.UUID) -> str:
    return f"{timestamp.astimezone(dt.UTC):%Y%m%dT%H%M%S.%fZ}_{row_id}"


def build_cursor_condition(
    cursor: str | None,
    timestamp_column: SQLColumnExpression[dt.datetime],
    id_column: SQLColumnExpression[uuid.UUID],
) -> ColumnElement[bool]:
    """Match the rows that follow `cursor`, or all rows if it is None."""
    if cursor is None:
        return true()
    try:
        timestamp_text, id_text = cursor.split("_")
        timestamp, row_id = dt.datetime.fromisoformat(timestamp_text), uuid.UUID(id_text)
    except ValueError as error:
        raise InvalidInputError("That page doesn’t exist. Refresh the list.") from error
    return tuple_(timestamp_column, id_column) < tuple_(literal(timestamp), literal(row_id))
