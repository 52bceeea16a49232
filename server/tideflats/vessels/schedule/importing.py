"""Reconciles an uploaded schedule with the stored calls: adds, moves and cancels."""

import asyncio
import datetime as dt
from collections import Counter, defaultdict
from dataclasses import dataclass
from typing import Literal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import acquire_transaction_lock
from tideflats.core.events import emit_resource_changed
from tideflats.core.port_time import get_current_time
from tideflats.core.tables.reader import Table
from tideflats.core.tables.report import UploadReport
from tideflats.reference_data.service import load_terminal_lookup
from tideflats.vessels.calls import CALLS_QUERY, VESSELS_LOCK, VESSELS_TAG, create_vessel_record
from tideflats.vessels.enums import VesselType
from tideflats.vessels.models import VesselCallRecord, VesselRecord
from tideflats.vessels.schedule.parsing import ScheduledCall, parse_schedule
from tideflats.vessels.schemas import MAX_CALL_DURATION, CallChange, ScheduleUpload

# How far an ETA can move between two copies and still be the same call.
MAX_SLIP = dt.timedelta(days=21)
# For a call that is over by the stored times. It is under a week, so that a weekly ship's next
# call does not replace its last one.
MAX_SLIP_AFTER_DEPARTURE = dt.timedelta(days=4)
# A file that starts later than this describes a future period, not the days before it.
MAX_LEAD_TIME = dt.timedelta(days=7)


@dataclass(frozen=True)
class Change:
    """An added call has no `record`; a call that the file no longer lists has no `call`."""

    action: Literal["added", "moved", "cancelled", "unchanged"]
    record: VesselCallRecord | None
    call: ScheduledCall | None


async def import_schedule(db: AsyncSession, table: Table, *, is_dry_run: bool) -> ScheduleUpload:
    report = UploadReport.create_for_table(table, is_dry_run=is_dry_run)
    terminals = await load_terminal_lookup(db)
    calls_by_vessel = await asyncio.to_thread(parse_schedule, table.rows, terminals, report)
    await acquire_transaction_lock(db, VESSELS_LOCK)
    records = await db.scalars(
        select(VesselRecord).where(VesselRecord.normalized_name.in_(calls_by_vessel))
    )
    vessels = {record.normalized_name: record for record in records}

    # With errors the file is incomplete, and a plan would cancel the calls of its bad rows.
    changes = [] if report.error_count else await _plan_changes(db, calls_by_vessel, vessels)
    counts = Counter(change.action for change in changes)
    if counts["cancelled"] > counts["moved"] + counts["unchanged"]:
        report.add_warning(
            None, "This file cancels more calls than it keeps. Check that it’s the whole schedule."
        )
    call_count = sum(map(len, calls_by_vessel.values()))
    upload = ScheduleUpload(
        report=report,
        added_count=counts["added"],
        moved_count=counts["moved"],
        cancelled_count=counts["cancelled"],
        unchanged_count=counts["unchanged"],
        skipped_count=0 if report.error_count else report.row_count - call_count,
        changes=sorted(filter(None, map(_describe_change, changes)), key=lambda row: row.arrive),
    )
    if report.confirm_write():
        await _apply_changes(db, changes, vessels)
        await emit_resource_changed(db, VESSELS_TAG)
    return upload


async def _plan_changes(
    db: AsyncSession,
    calls_by_vessel: dict[str, list[ScheduledCall]],
    vessels: dict[str, VesselRecord],
) -> list[Change]:
    now = get_current_time()
    all_calls = [call for calls in calls_by_vessel.values() for call in calls]
    first_arrival = min(call.arrive for call in all_calls)
    records_by_vessel: defaultdict[str, list[VesselCallRecord]] = defaultdict(list)
    for record in await db.scalars(
        CALLS_QUERY.where(VesselCallRecord.arrive >= min(first_arrival, now) - MAX_CALL_DURATION)
    ):
        records_by_vessel[record.vessel.normalized_name].append(record)

    changes = []
    for name, calls in calls_by_vessel.items():
        changes += await asyncio.to_thread(_match_calls, calls, records_by_vessel[name], now)

    if max(call.depart or call.arrive for call in all_calls) < now:
        return changes  # A past schedule says nothing about coming calls.
    coverage_start = first_arrival if first_arrival > now + MAX_LEAD_TIME else now
    # Cruise calls come in a file of their own, which must not cancel cargo calls, or the reverse.
    covered_types = {
        calls[0].vessel_type or (vessels[name].type if name in vessels else VesselType.CARGO)
        for name, calls in calls_by_vessel.items()
    }
    matched_records = {change.record for change in changes}
    return changes + [
        Change("cancelled", record, None)
        for records in records_by_vessel.values()
        for record in records
        if record not in matched_records
        and not record.is_manual
        and record.vessel.type in covered_types
        and (record.depart or record.arrive) > coverage_start
    ]


def _match_calls(
    calls: list[ScheduledCall], records: list[VesselCallRecord], now: dt.datetime
) -> list[Change]:
    """Pair one ship's calls with its stored ones: the same voyage first, then the nearest ETA."""
    candidates = []
    for call_index, call in enumerate(calls):
        for record_index, record in enumerate(records):
            slip = abs(call.arrive - record.arrive)
            is_same_voyage = call.voyage is not None and call.voyage == record.voyage
            is_pending = (record.depart or record.arrive) > now and not record.is_manual
            if slip <= (MAX_SLIP if is_same_voyage or is_pending else MAX_SLIP_AFTER_DEPARTURE):
                rank = (call.is_cancelled and bool(slip), not is_same_voyage, slip)
                candidates.append((rank, call_index, record_index))

    matches: dict[int, VesselCallRecord] = {}
    matched_record_indexes = set()
    for _, call_index, record_index in sorted(candidates):
        if call_index not in matches and record_index not in matched_record_indexes:
            matches[call_index] = records[record_index]
            matched_record_indexes.add(record_index)

    changes = []
    for call_index, call in enumerate(calls):
        match = matches.get(call_index)
        if match is None:
            if not call.is_cancelled:
                changes.append(Change("added", None, call))
        elif call.is_cancelled:
            changes.append(Change("cancelled", match, call))
        else:
            changes.append(Change("moved" if _is_moved(match, call) else "unchanged", match, call))
    return changes


def _is_moved(record: VesselCallRecord, call: ScheduledCall) -> bool:
    has_new_terminal = call.terminal_id not in (None, record.terminal_id)
    return has_new_terminal or (record.arrive, record.depart) != (call.arrive, call.depart)


def _describe_change(change: Change) -> CallChange | None:
    record, call = change.record, change.call
    current = record if change.action == "cancelled" else call
    if change.action == "unchanged" or current is None:
        return None
    return CallChange(
        action=change.action,
        vessel_name=current.vessel_name
        if isinstance(current, ScheduledCall)
        else current.vessel.name,
        terminal_id=current.terminal_id or (record.terminal_id if record else None),
        arrive=current.arrive,
        depart=current.depart,
        previous_arrive=record.arrive if record and change.action == "moved" else None,
    )


async def _apply_changes(
    db: AsyncSession, changes: list[Change], vessels: dict[str, VesselRecord]
) -> None:
    for change in changes:
        record, call = change.record, change.call
        if record and change.action == "cancelled":
            await db.delete(record)
        elif call:
            new_vessel = create_vessel_record(
                call.vessel_name, call.vessel_type or VesselType.CARGO
            )
            vessel = vessels.setdefault(new_vessel.normalized_name, new_vessel)
            # What an editor entered stays.
            vessel.cargo = vessel.cargo or call.cargo
            vessel.operator = vessel.operator or call.operator
            record = record or VesselCallRecord(vessel=vessel, is_manual=False)
            record.arrive, record.depart = call.arrive, call.depart
            record.terminal_id = call.terminal_id or record.terminal_id
            record.voyage = call.voyage or record.voyage
            db.add(record)
