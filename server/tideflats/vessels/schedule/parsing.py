"""Turns the rows of a schedule file into the calls that concern this port."""

import datetime as dt
import re
from dataclasses import dataclass, replace
from functools import partial

from tideflats.core.errors import InvalidInputError
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Row
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import normalize_name
from tideflats.reference_data.service import TerminalLookup
from tideflats.vessels.enums import VesselType
from tideflats.vessels.names import normalize_vessel_name, parse_vessel_name
from tideflats.vessels.schemas import MAX_CALL_DURATION, MAX_LABEL_LENGTH, check_call_duration

MAX_CALL_COUNT = 5_000
MAX_CALLS_PER_VESSEL = 200
# Not "split it": each upload cancels the coming calls that it lacks.
TOO_LONG_ADVICE = "Leave out the calls that are furthest ahead."

SCHEDULE_COLUMNS = (
    Column("harbor", ("harbour", "port")),
    Column("terminal", ("berth", "pier")),
    Column("vessel_name", ("vessel", "ship", "ship name"), is_required=True),
    Column("voyage", ("voyage number", "voy")),
    Column("shipline", ("shipping line", "line", "carrier", "operator")),
    Column("vessel_type", ("type", "ship type")),
    Column("eta", ("arrive", "arrival", "arrives"), is_required=True),
    Column("etd", ("depart", "departure", "departs", "sails")),
    Column("status"),
)

# Normalised spellings.
_PLACEHOLDERS = {"", "unspecified", "unknown", "tba", "tbd", "tbn", "na", "notavailable"}
_UNLISTED_TYPES = {"tug", "tugboat", "ferry", "yacht", "pleasurecraft"}
_HOME_HARBOR = re.compile("tacoma|southharbor|^(us)?(tac|tiw)$")
_CRUISE_TYPE = re.compile("cruise|passenger")
_CANCELLED_STATUS = re.compile("cancel|omit")


@dataclass(frozen=True)
class ScheduledCall:
    vessel_name: str
    # None if the file does not say.
    vessel_type: VesselType | None
    cargo: str | None
    operator: str | None
    terminal_id: str | None
    arrive: dt.datetime
    depart: dt.datetime | None
    voyage: str | None
    is_cancelled: bool


def parse_schedule(
    rows: list[Row], terminals: TerminalLookup, report: UploadReport
) -> dict[str, list[ScheduledCall]]:
    """Return each ship's calls in time order, keyed by normalised name, without repeats."""
    port_rows = [row for row in rows if _is_port_call(row, terminals)]
    if len(port_rows) > MAX_CALL_COUNT:
        raise InvalidInputError(
            f"A schedule holds at most {MAX_CALL_COUNT:,} calls. {TOO_LONG_ADVICE}"
        )
    calls = [call for row in port_rows if (call := _parse_row(row, terminals, report))]
    if not calls and not report.error_count:
        report.add_error(None, "This file has no Tacoma calls and no cruise calls.")

    calls_by_vessel: dict[str, list[ScheduledCall]] = {}
    for call in sorted(calls, key=lambda call: call.arrive):
        vessel_calls = calls_by_vessel.setdefault(normalize_vessel_name(call.vessel_name), [])
        _append_or_merge(vessel_calls, call)
        if len(vessel_calls) > MAX_CALLS_PER_VESSEL:
            raise InvalidInputError(
                f"{call.vessel_name} has more than {MAX_CALLS_PER_VESSEL} calls. {TOO_LONG_ADVICE}"
            )
    return calls_by_vessel


def _is_placeholder(text: str) -> bool:
    return normalize_name(text) in _PLACEHOLDERS


def _is_port_call(row: Row, terminals: TerminalLookup) -> bool:
    harbor, type_name = (normalize_name(row.cells[name]) for name in ("harbor", "vessel_type"))
    if type_name in _UNLISTED_TYPES:
        return False
    if harbor in _PLACEHOLDERS or _HOME_HARBOR.search(harbor):
        return True
    is_cruise = bool(_CRUISE_TYPE.search(type_name))
    return is_cruise and (
        "seattle" in harbor or bool(terminals.find_terminal(row.cells["terminal"]))
    )


def _parse_row(row: Row, terminals: TerminalLookup, report: UploadReport) -> ScheduledCall | None:
    for column in ("vessel_name", "eta"):
        if row.cells[column] and _is_placeholder(row.cells[column]):
            message = f"{cells.quote_cell(row.cells[column])} isn’t set yet, so the row is skipped."
            report.add_warning(row, message, column)
            return None

    def parse_label(column: str) -> str | None:
        if _is_placeholder(row.cells[column]):
            return None
        parse = partial(cells.parse_text, max_length=MAX_LABEL_LENGTH)
        return report.parse_optional(row, column, parse)

    name = report.parse_required(row, "vessel_name", parse_vessel_name)
    arrive = report.parse_required(row, "eta", cells.parse_datetime)
    depart = None
    if not _is_placeholder(row.cells["etd"]):
        depart = report.parse_optional(row, "etd", cells.parse_datetime)
    if name is None or arrive is None:
        return None
    try:
        check_call_duration(arrive, depart)
    except ValueError as error:
        report.add_error(row, str(error), "etd")
        return None

    cargo = parse_label("vessel_type")
    is_cruise = _CRUISE_TYPE.search(normalize_name(cargo or ""))
    return ScheduledCall(
        vessel_name=name,
        vessel_type=(VesselType.CRUISE if is_cruise else VesselType.CARGO) if cargo else None,
        cargo=cargo,
        operator=parse_label("shipline"),
        terminal_id=_parse_terminal_id(row, terminals, report),
        arrive=arrive,
        depart=depart,
        voyage=parse_label("voyage"),
        is_cancelled=bool(_CANCELLED_STATUS.search(normalize_name(row.cells["status"]))),
    )


def _parse_terminal_id(row: Row, terminals: TerminalLookup, report: UploadReport) -> str | None:
    name = row.cells["terminal"]
    if terminal := terminals.find_terminal(name):
        return terminal.id
    if not _is_placeholder(name):
        message = f"{cells.quote_cell(name)} isn’t a known terminal. The call shows without one."
        report.add_warning(row, message, "terminal")
    return None


def _append_or_merge(calls: list[ScheduledCall], call: ScheduledCall) -> None:
    """The file repeats a call for each service or voyage, with the same or overlapping times."""
    previous = next((row for row in reversed(calls) if row.is_cancelled == call.is_cancelled), None)
    if previous is None or not _is_same_call(previous, call):
        calls.append(call)
        return
    calls[calls.index(previous)] = replace(
        previous,
        terminal_id=previous.terminal_id or call.terminal_id,
        depart=max(filter(None, [previous.depart, call.depart]), default=None),
        voyage=previous.voyage or call.voyage,
    )


def _is_same_call(earlier: ScheduledCall, later: ScheduledCall) -> bool:
    if later.arrive == earlier.arrive:
        return True
    terminal_ids = {earlier.terminal_id, later.terminal_id} - {None}
    return (
        len(terminal_ids) <= 1
        and later.arrive < (earlier.depart or earlier.arrive)
        and (later.depart or later.arrive) - earlier.arrive <= MAX_CALL_DURATION
    )
