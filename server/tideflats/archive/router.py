import datetime as dt
from typing import Annotated

from fastapi import APIRouter, Query, Request

from tideflats.archive import pick_times, search
from tideflats.archive.filters import ArchiveFilter
from tideflats.archive.schemas import (
    ArchiveItemType,
    ArchivePage,
    DispatchPickTimes,
    DispatchSummary,
    PickTimesUpload,
)
from tideflats.archive.summary import load_summary
from tideflats.auth.dependencies import EDITOR_ONLY, SIGNED_IN_ONLY
from tideflats.core.context import DatabaseSession, IsDryRun
from tideflats.core.enums import DispatchSession
from tideflats.core.errors import InvalidInputError
from tideflats.core.tables.reader import MAX_TABLE_BYTES, read_table
from tideflats.core.uploads import BINARY_REQUEST_BODY, read_upload

search_router = APIRouter(tags=["Archive"])


@search_router.get("/archive", dependencies=[SIGNED_IN_ONLY])
async def search_archive(
    db: DatabaseSession,
    text: Annotated[str, Query(max_length=100, description="Ship, job or spoken words.")] = "",
    job_code: Annotated[str | None, Query(alias="jobCode", max_length=20)] = None,
    item_type: Annotated[ArchiveItemType | None, Query(alias="type")] = None,
    start_date: Annotated[dt.date | None, Query(alias="startDate")] = None,
    end_date: Annotated[dt.date | None, Query(alias="endDate")] = None,
    cursor: str | None = None,
) -> ArchivePage:
    """Final boards and all tapes, newest first, 30 a page. `jobCode` matches boards only."""
    criteria = ArchiveFilter(
        words=text.split(),
        job_code=job_code.upper() if job_code else None,
        item_type=item_type,
        start_date=start_date or dt.date.min,
        end_date=end_date or dt.date.max,
    )
    if criteria.start_date > criteria.end_date:
        raise InvalidInputError("The first date is after the last date.")
    sort_key = search.parse_cursor(cursor) if cursor else None
    return await search.search_archive(db, criteria, sort_key)


summary_router = APIRouter(tags=[pick_times.SUMMARY_TAG])


@summary_router.get("/dispatch-summary", dependencies=[SIGNED_IN_ONLY])
async def get_dispatch_summary(
    db: DatabaseSession, date: dt.date, session: DispatchSession
) -> DispatchSummary:
    return await load_summary(db, date, session)


@summary_router.get("/pick-times", dependencies=[EDITOR_ONLY])
async def list_pick_times(db: DatabaseSession) -> list[DispatchPickTimes]:
    """The 60 newest dispatches that have pick times."""
    return await pick_times.list_recent(db)


@summary_router.put("/pick-times", dependencies=[EDITOR_ONLY])
async def save_pick_times(db: DatabaseSession, body: DispatchPickTimes) -> DispatchPickTimes:
    """Creates or replaces the pick times of that date and session."""
    await pick_times.save_all(db, [body])
    return body


@summary_router.post(
    "/pick-times/table",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_TABLE_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def upload_pick_times(
    request: Request, db: DatabaseSession, is_dry_run: IsDryRun
) -> PickTimesUpload:
    """Replaces each dispatch in the table. Columns: date, session, a_list, b_list, c_list."""
    table = await read_table(await read_upload(request, db), pick_times.PICK_TIME_COLUMNS)
    return await pick_times.publish_table(db, table, is_dry_run=is_dry_run)


@summary_router.delete("/pick-times/{date}/{session}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_pick_times(db: DatabaseSession, date: dt.date, session: DispatchSession) -> None:
    await pick_times.delete_dispatch(db, date, session)


router = APIRouter()
router.include_router(search_router)
router.include_router(summary_router)
