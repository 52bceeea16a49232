import datetime as dt
import uuid
from typing import Annotated

from fastapi import APIRouter, Query, Request

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY, SIGNED_IN_ONLY
from tideflats.core.context import DatabaseSession, IsDryRun
from tideflats.core.port_time import get_current_time
from tideflats.core.schemas import MAX_YEAR
from tideflats.core.tables.reader import MAX_TABLE_BYTES, read_table
from tideflats.core.tables.report import UploadReport
from tideflats.core.uploads import BINARY_REQUEST_BODY, read_upload
from tideflats.notices import importing, service, tides
from tideflats.notices.schemas import (
    Notice,
    NoticeInput,
    NoticeUpload,
    TideTable,
    TideTimeZone,
    TideUnit,
    TideUpload,
)
from tideflats.notices.tide_importing import read_lows

notices_router = APIRouter(prefix="/notices", tags=[service.NOTICES_TAG])
tides_router = APIRouter(prefix="/tides", tags=[tides.TIDES_TAG], dependencies=[EDITOR_ONLY])

SendPush = Annotated[bool, Query(alias="sendPush", description="False publishes without a push.")]


@notices_router.get("/alerts", dependencies=[SIGNED_IN_ONLY])
async def list_alerts(db: DatabaseSession) -> list[Notice]:
    """The 100 newest, without announcements and without those that expired over 14 days ago."""
    return [Notice.model_validate(record) for record in await service.list_alerts(db)]


@notices_router.get("/announcements", dependencies=[SIGNED_IN_ONLY])
async def list_announcements(db: DatabaseSession) -> list[Notice]:
    """The 100 newest."""
    return [Notice.model_validate(record) for record in await service.list_announcements(db)]


@notices_router.get("/{notice_id}", dependencies=[SIGNED_IN_ONLY])
async def get_notice(db: DatabaseSession, notice_id: uuid.UUID) -> Notice:
    return Notice.model_validate(await service.get_notice(db, notice_id))


@notices_router.get("", dependencies=[EDITOR_ONLY])
async def list_notices(db: DatabaseSession) -> list[Notice]:
    """The 1,000 newest of all kinds."""
    return [Notice.model_validate(record) for record in await service.list_notices(db)]


@notices_router.post("", status_code=201, dependencies=[EDITOR_ONLY])
async def create_notice(
    db: DatabaseSession, is_dry_run: IsDryRun, body: NoticeInput, send_push: SendPush = True
) -> Notice:
    """A repeated request returns the first one's notice and sends no second push."""
    record = await service.publish_notice(db, body, send_push=send_push, is_dry_run=is_dry_run)
    return Notice.model_validate(record)


@notices_router.post(
    "/table",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_TABLE_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def upload_notices(
    request: Request, db: DatabaseSession, is_dry_run: IsDryRun, send_push: SendPush = True
) -> NoticeUpload:
    """The body is CSV, pasted text or an .xlsx workbook of at most 50 rows, in port time.

    Columns: kind, title; optionally body, terminal, valid_from, valid_to.
    """
    table = await read_table(await read_upload(request, db), importing.NOTICE_COLUMNS)
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    records = await importing.publish_rows(db, table.rows, report, send_push=send_push)
    return NoticeUpload(report=report, notices=[Notice.model_validate(row) for row in records])


@notices_router.put("/{notice_id}", dependencies=[EDITOR_ONLY])
async def update_notice(db: DatabaseSession, notice_id: uuid.UUID, body: NoticeInput) -> Notice:
    """An edit sends no push."""
    return Notice.model_validate(await service.update_notice(db, notice_id, body))


@notices_router.delete("/{notice_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_notice(request: Request, db: DatabaseSession, notice_id: uuid.UUID) -> None:
    """Also cancels the notice's unsent pushes."""
    record = await service.delete_notice(db, notice_id)
    add_audit_details(request, {"title": record.title})


@tides_router.get("")
async def get_tide_table(db: DatabaseSession) -> TideTable:
    """The stored lows from now on."""
    end = dt.datetime(MAX_YEAR + 1, 1, 2, tzinfo=dt.UTC)
    return tides.summarize_lows(await tides.load_lows(db, get_current_time(), end))


@tides_router.post("", max_body_size=MAX_TABLE_BYTES, openapi_extra=BINARY_REQUEST_BODY)
async def upload_tide_table(
    request: Request,
    db: DatabaseSession,
    is_dry_run: IsDryRun,
    time_zone: Annotated[TideTimeZone, Query(alias="timeZone")] = TideTimeZone.PORT,
    unit: TideUnit = TideUnit.FEET,
) -> TideUpload:
    """The body is NOAA's high/low predictions. It replaces earlier ones of the same tides.

    JSON as NOAA's API gives it, or a table with the columns Date Time, Prediction, Type.
    """
    data = await read_upload(request, db)
    lows, report = await read_lows(data, time_zone, unit, is_dry_run=is_dry_run)
    if report.confirm_write():
        await tides.replace_lows(db, lows)
    return TideUpload(report=report, table=tides.summarize_lows(lows))


router = APIRouter()
router.include_router(notices_router)
router.include_router(tides_router)
