import asyncio
import datetime as dt
import uuid

from fastapi import APIRouter, BackgroundTasks, Request
from starlette.datastructures import FormData, UploadFile

from tideflats.audit.service import add_audit_details
from tideflats.auth.dependencies import EDITOR_ONLY, SIGNED_IN_ONLY
from tideflats.boards.schemas import BoardIdentity
from tideflats.core.context import Context, DatabaseSession, IsDryRun
from tideflats.core.enums import BoardKind, DispatchSession
from tideflats.core.schemas import BoundedDate
from tideflats.core.uploads import MEGABYTE
from tideflats.tapes import service
from tideflats.tapes.audio import MAX_AUDIO_BYTES, read_recording
from tideflats.tapes.schemas import Tape, TapePage, TapeUpload

router = APIRouter(prefix="/tapes", tags=[service.TAPES_TAG])

# Declared here and not as parameters: FastAPI would read those before authenticating.
_FILE_SCHEMA = {"type": "string", "format": "binary"}
_FORM_SCHEMA = {"type": "object", "properties": {"audio": _FILE_SCHEMA, "transcript": _FILE_SCHEMA}}
TAPE_REQUEST_BODY = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}
}


@router.get("", dependencies=[SIGNED_IN_ONLY])
async def list_tapes(db: DatabaseSession, cursor: dt.date | None = None) -> TapePage:
    """The tapes of 10 dates, newest first."""
    return await service.list_tapes(db, cursor)


@router.get("/{tape_id}", dependencies=[SIGNED_IN_ONLY])
async def get_tape(context: Context, db: DatabaseSession, tape_id: uuid.UUID) -> Tape:
    return service.build_tape(await service.load_record(db, tape_id), context.media)


@router.post(
    "",
    dependencies=[EDITOR_ONLY],
    max_body_size=MAX_AUDIO_BYTES + MEGABYTE // 4,
    openapi_extra=TAPE_REQUEST_BODY,
)
async def upload_tape(
    request: Request,
    context: Context,
    db: DatabaseSession,
    background_tasks: BackgroundTasks,
    is_dry_run: IsDryRun,
    date: BoundedDate,
    session: DispatchSession,
    kind: BoardKind,
) -> TapeUpload:
    """Replaces the tape of that date, session and kind.

    `audio` is MP3, M4A or WAV, and `transcript` is WebVTT or plain text. Without `audio`, the
    existing tape keeps its recording.
    """
    await db.commit()  # Releases the pooled connection for the duration of the upload.
    async with request.form(max_files=2, max_fields=2) as form:
        audio = await _read_part(form, "audio")
        transcript = await _read_part(form, "transcript")
    recording = await asyncio.to_thread(read_recording, audio) if audio else None
    identity = BoardIdentity(date=date, session=session, kind=kind)
    result, replaced_key = await service.publish_tape(
        db, context.media, identity, recording, transcript, is_dry_run=is_dry_run
    )
    if replaced_key:
        background_tasks.add_task(context.media.delete_file, replaced_key)
    return result


async def _read_part(form: FormData, name: str) -> bytes:
    part = form.get(name, "")
    return await part.read() if isinstance(part, UploadFile) else part.encode()


@router.delete("/{tape_id}", status_code=204, dependencies=[EDITOR_ONLY])
async def delete_tape(
    request: Request,
    context: Context,
    db: DatabaseSession,
    background_tasks: BackgroundTasks,
    tape_id: uuid.UUID,
) -> None:
    record = await service.delete_tape(db, tape_id)
    background_tasks.add_task(context.media.delete_file, record.audio_key)
    add_audit_details(
        request, {"date": str(record.date), "session": record.session, "kind": record.kind}
    )
