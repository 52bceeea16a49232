"""Derives a ship's status and ETA from its calls and last positions. No I/O and no clock."""

import datetime as dt
import uuid
from collections.abc import Sequence
from dataclasses import dataclass, replace

from tideflats.vessels.enums import VesselStatus
from tideflats.vessels.geography import (
    HARBOR_RADIUS_NM,
    PORT_CENTER,
    Point,
    calculate_bearing,
    calculate_distance_nm,
    find_nearest,
)

NAVIGATION_STATUS_AT_ANCHOR = 1
NAVIGATION_STATUS_MOORED = 5

MAX_STOPPED_KNOTS = 0.5
# A ship swings around its anchor, so it is rarely quite stopped.
MAX_ANCHORED_KNOTS = 2
ANCHORAGE_RADIUS_NM = 1.5
# Hysteresis: a ship is at berth once it stops inside the first radius of a terminal, and until
# it is outside the second radius of every terminal. GPS noise or a shift cannot flip it.
# Ships anchor as close as 0.55 nm to the grain dock.
BERTH_ENTRY_RADIUS_NM = 0.4
BERTH_EXIT_RADIUS_NM = 0.8
# Puget Sound is nearly straight this far out, so distance over speed is a fair ETA.
MAX_ESTIMATE_DISTANCE_NM = 60
MIN_ESTIMATE_KNOTS = 5
DOCKING_DURATION = dt.timedelta(minutes=30)

# With an older position, the schedule decides.
MAX_POSITION_AGE = dt.timedelta(hours=3)
INBOUND_WINDOW = dt.timedelta(hours=24)
OUTBOUND_WINDOW = dt.timedelta(hours=8)
# A ship that leaves with its next call this close is only shifting berths.
BERTH_SHIFT_WINDOW = dt.timedelta(hours=6)
# How far a ship may be off its schedule and still be making that call.
SCHEDULE_TOLERANCE = dt.timedelta(hours=36)
# An AIS ETA farther ahead is an old one that fell into the wrong year.
MAX_VOYAGE_DURATION = dt.timedelta(days=21)
DEFAULT_CALL_DURATION = dt.timedelta(hours=24)


@dataclass(frozen=True, slots=True)
class Position(Point):
    position_at: dt.datetime
    speed_knots: float | None = None
    course: float | None = None
    heading: int | None = None
    navigation_status: int | None = None

    @property
    def is_stopped(self) -> bool:
        # Crews often leave the navigation status wrong, so it only stands in for the speed.
        if self.speed_knots is None:
            return self.navigation_status in (NAVIGATION_STATUS_AT_ANCHOR, NAVIGATION_STATUS_MOORED)
        return self.speed_knots <= MAX_STOPPED_KNOTS


@dataclass(frozen=True, slots=True)
class Berth(Point):
    terminal_id: str


@dataclass(frozen=True, slots=True)
class Anchorage(Point):
    name: str


@dataclass(frozen=True)
class Harbor:
    berths: Sequence[Berth]
    anchorages: Sequence[Anchorage]


@dataclass(frozen=True)
class Call:
    id: uuid.UUID
    terminal_id: str | None
    arrive: dt.datetime
    depart: dt.datetime | None

    @property
    def end(self) -> dt.datetime:
        return self.depart or self.arrive + DEFAULT_CALL_DURATION

    def get_offset(self, instant: dt.datetime) -> dt.timedelta:
        """Return how far `instant` lies outside the call."""
        return max(self.arrive - instant, instant - self.end, dt.timedelta())


@dataclass(frozen=True)
class Voyage:
    """What the crew typed into the transponder."""

    is_bound_for_port: bool = False
    eta: dt.datetime | None = None


@dataclass(frozen=True)
class VesselState:
    status: VesselStatus
    is_confirmed: bool
    call_id: uuid.UUID | None = None
    terminal_id: str | None = None
    eta: dt.datetime | None = None
    is_eta_estimated: bool = False
    etd: dt.datetime | None = None
    is_at_anchor: bool = False
    anchorage_name: str | None = None
    distance_nautical_miles: float | None = None


def derive_vessel_state(
    calls: Sequence[Call],
    positions: Sequence[Position],
    voyage: Voyage,
    harbor: Harbor,
    now: dt.datetime,
) -> VesselState | None:
    """Return None for a ship with no business at the port.

    `calls` and `positions` are in time order. Only the latest position and the stops matter.
    """
    if not positions:
        return _derive_from_schedule(calls, now)
    latest = positions[-1]
    is_current = now - latest.position_at <= MAX_POSITION_AGE

    if mooring := _find_last_mooring(positions, harbor):
        berth, moored_at = mooring
        call = _find_call_at(calls, moored_at)
        moored_state = _create_state(VesselStatus.AT_BERTH, call, is_confirmed=True)
        moored_state = replace(
            moored_state, terminal_id=moored_state.terminal_id or berth.terminal_id
        )
        has_dropped_anchor = latest.navigation_status == NAVIGATION_STATUS_AT_ANCHOR
        radius_nm = BERTH_ENTRY_RADIUS_NM if has_dropped_anchor else BERTH_EXIT_RADIUS_NM
        if find_nearest(latest, harbor.berths, radius_nm):
            if is_current:
                return moored_state
        else:
            calls = [later for later in calls if later != call and later.arrive > moored_at]
            if call and call.end > now and _is_anchored_in_harbor(latest, harbor):
                calls = [call, *calls]  # Grain ships wait out rain at anchor, then return.
            is_returning = bool(calls) and calls[0].arrive - now <= BERTH_SHIFT_WINDOW
            if not is_returning and now - moored_at <= OUTBOUND_WINDOW:
                return replace(moored_state, status=VesselStatus.OUTBOUND, eta=None, etd=moored_at)

    if not is_current:
        return _derive_from_schedule(calls, now)
    return _derive_away_from_berth(calls, latest, voyage, harbor, now)


def _create_state(status: VesselStatus, call: Call | None, *, is_confirmed: bool) -> VesselState:
    if call is None:
        return VesselState(status, is_confirmed)
    is_expected = status in (VesselStatus.INBOUND, VesselStatus.SCHEDULED)
    eta = call.arrive if is_expected else None
    return VesselState(status, is_confirmed, call.id, call.terminal_id, eta, etd=call.depart)


def _find_last_mooring(
    positions: Sequence[Position], harbor: Harbor
) -> tuple[Berth, dt.datetime] | None:
    for position in reversed(positions):
        if position.is_stopped and (
            berth := find_nearest(position, harbor.berths, BERTH_ENTRY_RADIUS_NM)
        ):
            return berth, position.position_at
    return None


def _find_call_at(calls: Sequence[Call], instant: dt.datetime) -> Call | None:
    call = min(calls, key=lambda call: call.get_offset(instant), default=None)
    return call if call and call.get_offset(instant) <= SCHEDULE_TOLERANCE else None


def _is_anchored(position: Position, harbor: Harbor) -> bool:
    if position.navigation_status == NAVIGATION_STATUS_AT_ANCHOR:
        return (position.speed_knots or 0) <= MAX_ANCHORED_KNOTS
    if position.navigation_status == NAVIGATION_STATUS_MOORED:
        return False  # Seattle's berths lie beside its anchorages.
    return position.is_stopped and bool(
        find_nearest(position, harbor.anchorages, ANCHORAGE_RADIUS_NM)
    )


def _is_anchored_in_harbor(position: Position, harbor: Harbor) -> bool:
    return _is_anchored(position, harbor) and bool(
        find_nearest(position, harbor.berths, HARBOR_RADIUS_NM)
    )


def _is_approaching(position: Position, target: Point) -> bool:
    course = position.heading if position.course is None else position.course
    if position.is_stopped or course is None:
        return False
    return abs((calculate_bearing(position, target) - course + 180) % 360 - 180) <= 90


def _derive_from_schedule(calls: Sequence[Call], now: dt.datetime) -> VesselState | None:
    call = next((call for call in calls if call.end > now), None)
    if call and call.arrive <= now:
        return _create_state(VesselStatus.AT_BERTH, call, is_confirmed=False)
    is_returning = call is not None and call.arrive - now <= BERTH_SHIFT_WINDOW
    ended_calls = [call for call in calls if now - OUTBOUND_WINDOW <= call.end <= now]
    if ended_calls and not is_returning:
        return _create_state(VesselStatus.OUTBOUND, ended_calls[-1], is_confirmed=False)
    return _create_state(VesselStatus.SCHEDULED, call, is_confirmed=False) if call else None


def _derive_away_from_berth(
    calls: Sequence[Call], position: Position, voyage: Voyage, harbor: Harbor, now: dt.datetime
) -> VesselState | None:
    open_calls = [call for call in calls if call.end + SCHEDULE_TOLERANCE > now]
    call = min(open_calls, key=lambda call: call.get_offset(now), default=None)
    target = _get_target(call, position, harbor)
    is_anchored = _is_anchored(position, harbor)
    is_waiting = _is_anchored_in_harbor(position, harbor)
    is_on_its_way = is_anchored or _is_approaching(position, target)

    if call and call.end <= now and not is_on_its_way:
        # It made the call while the feed was not listening.
        if now - call.end <= OUTBOUND_WINDOW:
            return _create_state(VesselStatus.OUTBOUND, call, is_confirmed=True)
        later_calls = [later for later in calls if later.arrive > call.arrive]
        return _derive_away_from_berth(later_calls, position, voyage, harbor, now)

    if call and call.arrive - now > INBOUND_WINDOW and not is_waiting:
        return _create_state(VesselStatus.SCHEDULED, call, is_confirmed=False)
    has_future_eta = voyage.eta is not None and now < voyage.eta <= now + MAX_VOYAGE_DURATION
    is_announced = voyage.is_bound_for_port and (is_on_its_way or has_future_eta)
    if not (call or is_waiting or is_announced):
        return None

    anchorage = find_nearest(position, harbor.anchorages, ANCHORAGE_RADIUS_NM)
    state = replace(
        _create_state(VesselStatus.INBOUND, call, is_confirmed=True),
        is_at_anchor=is_anchored,
        anchorage_name=anchorage.name if is_anchored and anchorage else None,
        distance_nautical_miles=round(calculate_distance_nm(position, target), 1),
    )
    if state.eta and state.eta > now:
        return state
    if voyage.is_bound_for_port and has_future_eta:
        return replace(state, eta=voyage.eta)
    estimate = _estimate_arrival(position, target)
    return replace(state, eta=estimate, is_eta_estimated=estimate is not None)


def _get_target(call: Call | None, position: Position, harbor: Harbor) -> Point:
    for berth in harbor.berths:
        if call and berth.terminal_id == call.terminal_id:
            return berth
    return find_nearest(position, harbor.berths, float("inf")) or PORT_CENTER


def _estimate_arrival(position: Position, target: Point) -> dt.datetime | None:
    """Return the time at the berth at the present speed, rounded down to 10 minutes."""
    distance_nm = calculate_distance_nm(position, target)
    speed_knots = position.speed_knots or 0
    if (
        speed_knots < MIN_ESTIMATE_KNOTS
        or distance_nm > MAX_ESTIMATE_DISTANCE_NM
        or not _is_approaching(position, target)
    ):
        return None
    eta = position.position_at + dt.timedelta(hours=distance_nm / speed_knots) + DOCKING_DURATION
    return eta.replace(minute=eta.minute // 10 * 10, second=0, microsecond=0)
