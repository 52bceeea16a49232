"""Replaces and searches the lift list."""

import asyncio
import re
import unicodedata
from functools import partial

from sqlalchemy import ColumnElement, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock, insert_in_batches
from tideflats.core.errors import InvalidInputError
from tideflats.core.port_time import get_current_time
from tideflats.core.schemas import WORK_NUMBER_PATTERN
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Table
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import normalize_name
from tideflats.spins.models import LiftEntryRecord
from tideflats.spins.schemas import (
    MAX_NAME_LENGTH,
    LiftEntry,
    LiftListMatches,
    LiftListStatus,
    LiftListUpload,
)
from tideflats.spins.table_rows import (
    CLASS_COLUMN,
    PREVIEW_ROW_COUNT,
    WORK_NUMBER_COLUMN,
    add_unique_value,
    read_worker_class,
)

MAX_MATCH_COUNT = 20
MIN_NAME_QUERY_LENGTH = 2

LIFT_COLUMNS = (
    WORK_NUMBER_COLUMN,
    Column("last_name", ("last", "surname", "name"), is_required=True),
    CLASS_COLUMN,
    Column("status", ("lift status", "lift"), is_required=True),
)

# Letters that Unicode does not decompose into a base letter and an accent, and the okina.
_PLAIN_LETTERS = str.maketrans({"ø": "o", "đ": "d", "ł": "l", "æ": "ae", "œ": "oe", "\u02bb": ""})


def fold_name(name: str) -> str:
    """Drop case, accents, spaces and punctuation: "O’Ñeil" gives "oneil"."""
    decomposed = unicodedata.normalize("NFKD", name.casefold()).translate(_PLAIN_LETTERS)
    return normalize_name("".join(c for c in decomposed if not unicodedata.combining(c)))


def create_search_keys(last_name: str) -> str:
    """One key from each word on, each after a space: "De La Cruz" is " delacruz lacruz cruz"."""
    words = [fold_name(word) for word in re.split(r"[ ,-]+", last_name)]
    return "".join(f" {''.join(words[index:])}" for index in range(len(words)))


async def search_entries(db: AsyncSession, query: str) -> LiftListMatches:
    records = (
        await db.scalars(
            select(LiftEntryRecord)
            .where(_create_condition(query))
            .order_by(
                # Whole-word matches come first, so that "Li" is not pushed out by longer names.
                (LiftEntryRecord.search_keys + " ").contains(f" {fold_name(query)} ").desc(),
                LiftEntryRecord.search_keys,
                LiftEntryRecord.work_number,
            )
            .limit(MAX_MATCH_COUNT + 1)
        )
    ).all()
    return LiftListMatches(
        entries=[LiftEntry.model_validate(record) for record in records[:MAX_MATCH_COUNT]],
        has_more=len(records) > MAX_MATCH_COUNT,
        updated_at=(await load_status(db)).updated_at,
    )


def _create_condition(query: str) -> ColumnElement[bool]:
    key = fold_name(query)
    if WORK_NUMBER_PATTERN.fullmatch(key):
        return LiftEntryRecord.work_number == key
    if key.isdigit() or len(key) < MIN_NAME_QUERY_LENGTH:
        message = "Type a work number of 3 to 7 digits, or at least 2 letters of a last name."
        raise InvalidInputError(message, fields={"query": message})
    # `key` has only letters and digits, so it holds no LIKE wildcard.
    return LiftEntryRecord.search_keys.contains(f" {key}")


async def load_status(db: AsyncSession) -> LiftListStatus:
    statement = select(func.count(), func.max(LiftEntryRecord.updated_at))
    entry_count, updated_at = (await db.execute(statement)).one()
    return LiftListStatus(entry_count=entry_count, updated_at=updated_at)


async def publish_table(db: AsyncSession, table: Table, *, is_dry_run: bool) -> LiftListUpload:
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    entries = await asyncio.to_thread(_parse_table, table, report)
    replaced_entry_count = (await load_status(db)).entry_count
    if not report.errors and len(entries) * 2 < replaced_entry_count:
        report.add_warning(
            None,
            f"This replaces the whole lift list: {replaced_entry_count:,} workers "
            f"become {len(entries):,}.",
        )
    if report.confirm_write():
        await replace_entries(db, entries)
    return LiftListUpload(
        report=report,
        entry_count=len(entries),
        replaced_entry_count=replaced_entry_count,
        first_rows=entries[:PREVIEW_ROW_COUNT],
    )


def _parse_table(table: Table, report: UploadReport) -> list[LiftEntry]:
    parse_text = partial(cells.parse_text, max_length=MAX_NAME_LENGTH)
    entries: dict[str, LiftEntry] = {}
    for row in table.rows:
        work_number = report.parse_required(row, "work_number", cells.parse_work_number)
        last_name = report.parse_required(row, "last_name", parse_text)
        worker_class = read_worker_class(report, row)
        status = report.parse_required(row, "status", parse_text)
        if work_number and last_name and worker_class and status:
            entry = LiftEntry(
                work_number=work_number,
                last_name=last_name,
                worker_class=worker_class,
                status=status,
            )
            add_unique_value(entries, work_number, entry, report, row)
    return list(entries.values())


async def replace_entries(db: AsyncSession, entries: list[LiftEntry]) -> None:
    await acquire_transaction_lock(db, "lift-list")
    await db.execute(delete(LiftEntryRecord))
    updated_at = get_current_time()
    rows = (
        entry.model_dump(by_alias=False)
        | {"search_keys": create_search_keys(entry.last_name), "updated_at": updated_at}
        for entry in entries
    )
    await insert_in_batches(db, insert(LiftEntryRecord), rows)
