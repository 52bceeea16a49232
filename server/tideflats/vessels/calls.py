"""Reads and edits single calls. The schedule upload is in schedule/."""

import datetime as dt
import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import ConflictError, InvalidInputError, NotFoundError
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import combine_port_time, get_current_time
from tideflats.reference_data.models import TerminalRecord
from tideflats.vessels.enums import VesselType
from tideflats.vessels.models import VesselCallRecord, VesselRecord
from tideflats.vessels.names import normalize_vessel_name
from tideflats.vessels.radar import CALL_END
from tideflats.vessels.schemas import MAX_CALL_DURATION, VesselCall, VesselCallInput

VESSELS_TAG = "Vessels"
# Held by every writer of ships and calls, so that none creates the same ship or call twice.
VESSELS_LOCK = "vessels"
MAX_RANGE_DAYS = 366
NEXT_CALL_COUNT = 5

CALLS_QUERY = (
    select(VesselCallRecord)
    .options(joinedload(VesselCallRecord.vessel, innerjoin=True))
    .order_by(VesselCallRecord.arrive, VesselCallRecord.id)
)


def convert_call(record: VesselCallRecord) -> VesselCall:
    return VesselCall(
        id=record.id,
        vessel_id=record.vessel.id,
        vessel_name=record.vessel.name,
        vessel_type=record.vessel.type,
        cargo=record.vessel.cargo,
        terminal_id=record.terminal_id,
        arrive=record.arrive,
        depart=record.depart,
        voyage=record.voyage,
        is_manual=record.is_manual,
    )


async def list_calls(db: AsyncSession, first_date: dt.date, last_date: dt.date) -> list[VesselCall]:
    """Return the calls that are in port on any port date from `first_date` to `last_date`."""
    if not 0 <= (last_date - first_date).days < MAX_RANGE_DAYS:
        raise InvalidInputError(f"Choose a range of 1 to {MAX_RANGE_DAYS} days.")
    start = combine_port_time(first_date, dt.time())
    end = combine_port_time(last_date + dt.timedelta(days=1), dt.time())
    records = await db.scalars(
        CALLS_QUERY.where(
            VesselCallRecord.arrive >= start - MAX_CALL_DURATION,
            VesselCallRecord.arrive < end,
            (VesselCallRecord.arrive >= start) | (VesselCallRecord.depart > start),
        )
    )
    return [convert_call(record) for record in records]


async def list_next_calls(db: AsyncSession, vessel_id: uuid.UUID) -> list[VesselCall]:
    records = await db.scalars(
        CALLS_QUERY.where(
            VesselCallRecord.vessel_id == vessel_id, get_current_time() < CALL_END
        ).limit(NEXT_CALL_COUNT)
    )
    return [convert_call(record) for record in records]


def create_vessel_record(name: str, vessel_type: VesselType) -> VesselRecord:
    return VesselRecord(name=name, normalized_name=normalize_vessel_name(name), type=vessel_type)


async def find_vessel_record(db: AsyncSession, name: str) -> VesselRecord | None:
    return await db.scalar(
        select(VesselRecord).where(VesselRecord.normalized_name == normalize_vessel_name(name))
    )


async def _load_call_record(db: AsyncSession, call_id: uuid.UUID) -> VesselCallRecord:
    record = await db.scalar(CALLS_QUERY.where(VesselCallRecord.id == call_id))
    if record is None:
        raise NotFoundError("This call is no longer on the schedule.")
    return record


async def save_call(
    db: AsyncSession, call_id: uuid.UUID | None, body: VesselCallInput
) -> VesselCall:
    """Create the call if `call_id` is None."""
    await acquire_transaction_lock(db, VESSELS_LOCK)
    record = await _load_call_record(db, call_id) if call_id else VesselCallRecord(is_manual=True)
    if body.terminal_id and not await db.get(TerminalRecord, body.terminal_id):
        message = "Choose a terminal from the list."
        raise InvalidInputError(message, fields={"terminalId": message})

    vessel = await find_vessel_record(db, body.vessel_name)
    if vessel is None:
        vessel = create_vessel_record(body.vessel_name, VesselType.CARGO)
    elif await db.scalar(
        select(VesselCallRecord.id).where(
            VesselCallRecord.vessel_id == vessel.id,
            VesselCallRecord.arrive == body.arrive,
            VesselCallRecord.id != call_id,
        )
    ):
        message = f"{vessel.name} already has a call that arrives then."
        raise ConflictError(message, fields={"arrive": message})
    vessel.type = body.vessel_type or vessel.type

    record.vessel = vessel
    record.terminal_id, record.voyage = body.terminal_id, body.voyage
    record.arrive, record.depart = body.arrive, body.depart
    db.add(record)
    await db.flush()
    await emit_resource_changed(db, VESSELS_TAG)
    return convert_call(record)


async def delete_call(db: AsyncSession, call_id: uuid.UUID) -> VesselCallRecord:
    await acquire_transaction_lock(db, VESSELS_LOCK)
    record = await _load_call_record(db, call_id)
    await db.delete(record)
    await emit_resource_changed(db, VESSELS_TAG)
    return record
