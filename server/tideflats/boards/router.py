import datetime as dt
import uuid
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY, TokenSessionId
from tideflats.boards import service
from tideflats.boards.importing import BOARD_COLUMNS, create_job_importer
from tideflats.boards.reading import BOARD_ID_BY_DATE, LATEST_BOARD_ID, PUBLISHED_BOARD_ID
from tideflats.boards.schemas import (
    Board,
    BoardIdentity,
    BoardInput,
    BoardPublication,
    BoardTablePublication,
    BoardTableRow,
    BoardVersion,
)
from tideflats.core.context import Context, DatabaseSession, IsDryRun
from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.errors import NotFoundError
from tideflats.core.http_cache import VersionCache
from tideflats.core.schemas import BoundedDate
from tideflats.core.tables.reader import MAX_TABLE_BYTES, read_table
from tideflats.core.tables.report import UploadReport
from tideflats.core.uploads import BINARY_REQUEST_BODY, read_upload

router = APIRouter(prefix="/boards", tags=[service.BOARDS_TAG])

SendPush = Annotated[
    bool, Query(alias="sendPush", description="False publishes a correction without a push.")
]


async def _create_board_response(request: Request, board_id: uuid.UUID | None) -> Response:
    cache: VersionCache = request.app.state.board_cache
    return await cache.create_response(request, board_id)


@router.get("/latest", response_model=Board | None)
async def get_latest_board(
    request: Request, context: Context, session_id: TokenSessionId, session: DispatchSession
) -> Response:
    """The board of the latest date, final over early, or null. Supports If-None-Match."""
    board_id = await LATEST_BOARD_ID.fetch_id(context, session_id, session=session)
    return await _create_board_response(request, board_id)


@router.get("/by-date", response_model=Board | None)
async def get_board_by_date(
    request: Request,
    context: Context,
    session_id: TokenSessionId,
    session: DispatchSession,
    date: dt.date,
) -> Response:
    """The board of `date`, final over early, or null. Supports If-None-Match."""
    board_id = await BOARD_ID_BY_DATE.fetch_id(context, session_id, session=session, date=date)
    return await _create_board_response(request, board_id)


@router.get("/{board_id}", response_model=Board)
async def get_board(
    request: Request, context: Context, session_id: TokenSessionId, board_id: uuid.UUID
) -> Response:
    """That exact version, even if superseded; 404 once withdrawn. Supports If-None-Match."""
    if await PUBLISHED_BOARD_ID.fetch_id(context, session_id, board_id=board_id) is None:
        raise NotFoundError("This board was withdrawn or doesn’t exist.")
    return await _create_board_response(request, board_id)


@router.get("", dependencies=[EDITOR_ONLY])
async def list_recent_boards(db: DatabaseSession) -> list[BoardVersion]:
    """The 100 newest versions, including superseded and withdrawn ones."""
    records = await service.list_recent_versions(db)
    return [BoardVersion.model_validate(record) for record in records]


@router.post("", dependencies=[EDITOR_ONLY])
async def publish_board(
    db: DatabaseSession, is_dry_run: IsDryRun, body: BoardInput, send_push: SendPush = True
) -> BoardPublication:
    report = UploadReport(is_dry_run=is_dry_run, row_count=len(body.jobs))
    jobs = (await create_job_importer(db, report)).import_inputs(body.jobs)
    return await service.publish_board(db, body, jobs, report, send_push=send_push)


@router.post(
    "/table",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_TABLE_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
)
async def publish_board_table(
    request: Request,
    db: DatabaseSession,
    is_dry_run: IsDryRun,
    date: BoundedDate,
    session: DispatchSession,
    kind: BoardKind,
    send_push: SendPush = True,
) -> BoardTablePublication:
    """The body is CSV, pasted text or an .xlsx workbook.

    Columns: terminal, job_code, headcount, start_time; optionally ship, hours, ot_hours, note.
    """
    table = await read_table(await read_upload(request, db), BOARD_COLUMNS)
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    if len(table.sheets) > 1:
        report.add_warning(None, f"All {len(table.sheets)} sheets go on this one board.")
    jobs = (await create_job_importer(db, report)).import_rows(table.rows, session)
    identity = BoardIdentity(date=date, session=session, kind=kind)
    publication = await service.publish_board(db, identity, jobs, report, send_push=send_push)
    rows = [BoardTableRow(sheet=row.sheet_name, line=row.line, **row.cells) for row in table.rows]
    return BoardTablePublication(**dict(publication), rows=rows)


@router.delete("/{board_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def withdraw_board(request: Request, db: DatabaseSession, board_id: uuid.UUID) -> None:
    """The version that this one superseded, if any, becomes current again."""
    record = await service.withdraw_board(db, board_id)
    add_audit_details(
        request, {"date": str(record.date), "session": record.session, "kind": record.kind}
    )
