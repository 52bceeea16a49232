"""Saves the time at which each list was picked."""

import asyncio
import datetime as dt
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.archive.models import PickTimesRecord
from tideflats.archive.schemas import DispatchPickTimes, PickTimes, PickTimesUpload
from tideflats.core.database import insert_in_batches
from tideflats.core.enums import DispatchSession
from tideflats.core.events import emit_resource_changed
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Table
from tideflats.core.tables.report import UploadReport

SUMMARY_TAG = "Summary"
RECENT_DISPATCH_COUNT = 60
PREVIEW_ROW_COUNT = 5

PICK_TIME_COLUMNS = (
    Column("date", is_required=True),
    Column("session", ("shift", "dispatch"), is_required=True),
    Column("a_list", ("a", "a pick"), is_required=True),
    Column("b_list", ("b", "b pick"), is_required=True),
    Column("c_list", ("c", "c pick", "casual", "casuals"), is_required=True),
)


async def list_recent(db: AsyncSession) -> list[DispatchPickTimes]:
    records = await db.scalars(
        select(PickTimesRecord)
        .order_by(PickTimesRecord.date.desc(), PickTimesRecord.session.desc())
        .limit(RECENT_DISPATCH_COUNT)
    )
    return [DispatchPickTimes.model_validate(record) for record in records]


async def save_all(db: AsyncSession, dispatches: list[DispatchPickTimes]) -> None:
    statement = insert(PickTimesRecord)
    await insert_in_batches(
        db,
        statement.on_conflict_do_update(
            index_elements=[PickTimesRecord.date, PickTimesRecord.session],
            set_={name: statement.excluded[name] for name in PickTimes.model_fields},
        ),
        (dispatch.model_dump(by_alias=False) for dispatch in dispatches),
    )
    await emit_resource_changed(db, SUMMARY_TAG)


async def delete_dispatch(db: AsyncSession, date: dt.date, session: DispatchSession) -> None:
    await db.execute(delete(PickTimesRecord).filter_by(date=date, session=session))
    await emit_resource_changed(db, SUMMARY_TAG)


async def publish_table(db: AsyncSession, table: Table, *, is_dry_run: bool) -> PickTimesUpload:
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    dispatches = await asyncio.to_thread(_parse_table, table, report)
    if report.confirm_write():
        await save_all(db, dispatches)
    return PickTimesUpload(
        report=report, dispatch_count=len(dispatches), first_rows=dispatches[:PREVIEW_ROW_COUNT]
    )


def _parse_table(table: Table, report: UploadReport) -> list[DispatchPickTimes]:
    dispatches: dict[tuple[dt.date, DispatchSession], DispatchPickTimes] = {}
    for row in table.rows:
        date = report.parse_required(row, "date", cells.parse_date)
        session = report.parse_required(row, "session", _parse_session)
        parse_time = partial(_parse_pick_time, session=session)
        times = {
            name: report.parse_optional(row, name, parse_time) for name in PickTimes.model_fields
        }
        if date and session:
            dispatch = DispatchPickTimes(date=date, session=session, **times)
            if dispatches.setdefault((date, session), dispatch) != dispatch:
                report.add_error(row, "This dispatch is on an earlier line with different times.")
    return list(dispatches.values())


def _parse_session(text: str) -> DispatchSession:
    try:
        return DispatchSession(text.capitalize())
    except ValueError:
        raise ValueError(f"{cells.quote_cell(text)} isn’t Day or Night.") from None


def _parse_pick_time(text: str, *, session: DispatchSession | None) -> str:
    time = cells.parse_time(text)
    if session is DispatchSession.NIGHT and time.hour < 12 and "a" not in text.lower():
        raise ValueError(f"{cells.quote_cell(text)} needs AM or PM on a Night dispatch.")
    return time.strftime("%H:%M")
