"""Work numbers and names travel in bodies only, because proxies log URLs."""

import datetime as dt
import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from tideflats.auth.dependencies import EDITOR_ONLY, CurrentUser
from tideflats.core.context import Context, DatabaseSession, IsDryRun
from tideflats.core.schemas import BoundedDate
from tideflats.core.tables.reader import MAX_TABLE_BYTES, read_table
from tideflats.core.uploads import BINARY_REQUEST_BODY, read_upload
from tideflats.spins import clerk_earnings, lift_list, lookups, sheets, watch_list
from tideflats.spins.models import SpinList
from tideflats.spins.positions import load_worker_spins
from tideflats.spins.schemas import (
    ClerkEarnings,
    ClerkEarningsUpload,
    ClerkPeriod,
    ClerkSearch,
    LiftListMatches,
    LiftListSearch,
    LiftListStatus,
    LiftListUpload,
    SpinSheet,
    SpinUpload,
    WatchItem,
    WatchItemInput,
    WatchItemUpdate,
    WatchListOrder,
    WorkerSpins,
)
from tideflats.spins.sheet_parsing import SPIN_COLUMNS, get_spin_list


async def count_lookup(context: Context, user: CurrentUser) -> None:
    await lookups.count_lookup(context, user)


COUNTS_AS_LOOKUP = Depends(count_lookup)

spins_router = APIRouter(tags=[sheets.SPINS_TAG])


@spins_router.get("/spins/mine")
async def get_my_spins(db: DatabaseSession, user: CurrentUser) -> WorkerSpins | None:
    """The spins of the profile's work number, or null if it has none."""
    if user.work_number is None:
        return None
    default_list = get_spin_list(user.worker_class) if user.worker_class else None
    [spins] = await load_worker_spins(db, [user.work_number], default_list=default_list)
    return spins


@spins_router.get("/spin-sheets", dependencies=[EDITOR_ONLY])
async def list_spin_sheets(db: DatabaseSession) -> list[SpinSheet]:
    """The 60 newest sheets, without their rows."""
    return await sheets.list_recent_sheets(db)


@spins_router.post(
    "/spin-sheets",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_TABLE_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def upload_spin_sheets(
    request: Request,
    db: DatabaseSession,
    is_dry_run: IsDryRun,
    week_start: Annotated[
        BoundedDate | None,
        Query(alias="weekStart", description="A Saturday. By default, the one in the title."),
    ] = None,
) -> SpinUpload:
    """Replaces the week of each list in the table.

    Columns: work_number, class (or a tab per list), sat, sun, mon, tue, wed, thu, fri;
    optionally name.
    """
    table = await read_table(await read_upload(request, db), SPIN_COLUMNS)
    return await sheets.publish_sheets(db, table, week_start, is_dry_run=is_dry_run)


@spins_router.delete(
    "/spin-sheets/{week_start}/{spin_list}", status_code=204, dependencies=[EDITOR_ONLY]
)
async def delete_spin_sheet(db: DatabaseSession, week_start: dt.date, spin_list: SpinList) -> None:
    await sheets.delete_sheet(db, week_start, spin_list)


lift_router = APIRouter(prefix="/lift-list", tags=["LiftList"])


@lift_router.post("/search")
async def search_lift_list(
    context: Context, db: DatabaseSession, user: CurrentUser, body: LiftListSearch
) -> LiftListMatches:
    """At most 20 entries, by exact number or by the start of a word of the last name."""
    matches = await lift_list.search_entries(db, body.query)
    await lookups.count_lookup(context, user, person_count=len(matches.entries))
    return matches


@lift_router.get("/status", dependencies=[EDITOR_ONLY])
async def get_lift_list_status(db: DatabaseSession) -> LiftListStatus:
    return await lift_list.load_status(db)


@lift_router.post(
    "", dependencies=[EDITOR_ONLY], max_body_size=MAX_TABLE_BYTES, openapi_extra=BINARY_REQUEST_BODY
)
async def upload_lift_list(
    request: Request, db: DatabaseSession, is_dry_run: IsDryRun
) -> LiftListUpload:
    """Replaces the whole list. Columns: work_number, last_name, class, status."""
    table = await read_table(await read_upload(request, db), lift_list.LIFT_COLUMNS)
    return await lift_list.publish_table(db, table, is_dry_run=is_dry_run)


clerk_router = APIRouter(prefix="/clerk-earnings", tags=["ClerkEarnings"])


@clerk_router.post("/search", dependencies=[COUNTS_AS_LOOKUP])
async def search_clerk_earnings(db: DatabaseSession, body: ClerkSearch) -> ClerkEarnings:
    return await clerk_earnings.load_earnings(db, body.work_number)


@clerk_router.get("/periods", dependencies=[EDITOR_ONLY])
async def list_clerk_periods(db: DatabaseSession) -> list[ClerkPeriod]:
    return await clerk_earnings.list_recent_periods(db)


@clerk_router.post(
    "", dependencies=[EDITOR_ONLY], max_body_size=MAX_TABLE_BYTES, openapi_extra=BINARY_REQUEST_BODY
)
async def upload_clerk_earnings(
    request: Request, db: DatabaseSession, is_dry_run: IsDryRun
) -> ClerkEarningsUpload:
    """Replaces each period in the table. Columns: work_number, period_start, hours, earnings."""
    table = await read_table(await read_upload(request, db), clerk_earnings.CLERK_COLUMNS)
    return await clerk_earnings.publish_table(db, table, is_dry_run=is_dry_run)


@clerk_router.delete("/periods/{period_start}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_clerk_period(db: DatabaseSession, period_start: dt.date) -> None:
    await clerk_earnings.delete_periods(db, {period_start})


watch_router = APIRouter(prefix="/watch-list", tags=[sheets.WATCH_LIST_TAG])


@watch_router.get("")
async def get_watch_list(db: DatabaseSession, user: CurrentUser) -> list[WatchItem]:
    return await watch_list.list_items(db, user.id)


@watch_router.post("", status_code=204, dependencies=[COUNTS_AS_LOOKUP])
async def add_watch_item(db: DatabaseSession, user: CurrentUser, body: WatchItemInput) -> None:
    await watch_list.add_item(db, user.id, body)


@watch_router.put("/order", status_code=204)
async def reorder_watch_list(db: DatabaseSession, user: CurrentUser, body: WatchListOrder) -> None:
    await watch_list.reorder_items(db, user.id, body.ids)


@watch_router.patch("/{item_id}", status_code=204)
async def rename_watch_item(
    db: DatabaseSession, user: CurrentUser, item_id: uuid.UUID, body: WatchItemUpdate
) -> None:
    await watch_list.rename_item(db, user.id, item_id, body.label)


@watch_router.delete("/{item_id}", status_code=204)
async def delete_watch_item(db: DatabaseSession, user: CurrentUser, item_id: uuid.UUID) -> None:
    await watch_list.delete_item(db, user.id, item_id)


router = APIRouter()
for tag_router in (spins_router, lift_router, clerk_router, watch_router):
    router.include_router(tag_router)
