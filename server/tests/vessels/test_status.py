import datetime as dt
import uuid

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tideflats.vessels.status import (
    Anchorage,
    Berth,
    Call,
    Harbor,
    Position,
    Voyage,
    derive_vessel_state,
)

NOW = dt.datetime(2027, 1, 12, 20, 0, tzinfo=dt.UTC)
WEST_SITCUM = (47.2675, -122.4161)
TERMINAL_7 = (47.2678, -122.4139)
COMMENCEMENT_BAY = (47.2909, -122.4263)
OFF_SEATTLE = (47.66, -122.46)
HARBOR = Harbor(
    [Berth(*WEST_SITCUM, "west-sitcum"), Berth(*TERMINAL_7, "terminal-7")],
    [Anchorage(*COMMENCEMENT_BAY, "Commencement Bay")],
)
NORTH, SOUTH = 0, 180


def add_hours(hours):
    return NOW + dt.timedelta(hours=hours)


def create_call(arrive_hours, depart_hours, terminal_id="west-sitcum"):
    return Call(uuid.uuid4(), terminal_id, add_hours(arrive_hours), add_hours(depart_hours))


def create_position(point, hours=0, speed=0, course=None, navigation_status=0):
    return Position(*point, add_hours(hours), speed, course, None, navigation_status)


def derive_state(calls=(), positions=(), voyage=None):
    return derive_vessel_state(calls, positions, voyage or Voyage(), HARBOR, NOW)


@pytest.mark.parametrize(
    ("call_hours", "expected_status"),
    [((2, 20), "scheduled"), ((-2, 20), "at_berth"), ((-20, -2), "outbound")],
)
def test_ship_without_position_follows_schedule_unconfirmed(call_hours, expected_status):
    state = derive_state([create_call(*call_hours)])

    assert (state.status, state.is_confirmed) == (expected_status, False)


def test_ship_whose_call_is_long_over_is_not_listed():
    assert derive_state([create_call(-30, -9)]) is None


def test_approaching_ship_is_inbound_with_its_distance():
    state = derive_state([create_call(2, 20)], [create_position(OFF_SEATTLE, 0, 14, SOUTH)])

    assert (state.status, state.distance_nautical_miles) == ("inbound", 23.6)


def test_ship_due_in_days_stays_scheduled_despite_a_position():
    state = derive_state([create_call(60, 80)], [create_position(OFF_SEATTLE, 0, 14, SOUTH)])

    assert state.status == "scheduled"


def test_schedule_eta_is_preferred_to_ais_eta():
    positions = [create_position(OFF_SEATTLE, 0, 14, SOUTH)]

    state = derive_state([create_call(2, 20)], positions, Voyage(True, add_hours(5)))

    assert state.eta == add_hours(2)


def test_late_ship_takes_ais_eta():
    positions = [create_position(OFF_SEATTLE, 0, 14, SOUTH)]

    state = derive_state([create_call(-2, 20)], positions, Voyage(True, add_hours(5)))

    assert (state.status, state.eta) == ("inbound", add_hours(5))


def test_late_ship_with_past_ais_eta_gets_an_estimate():
    positions = [create_position(OFF_SEATTLE, 0, 12, SOUTH)]

    state = derive_state([create_call(-2, 20)], positions, Voyage(True, add_hours(-5)))

    assert (state.eta.isoformat(), state.is_eta_estimated) == ("2027-01-12T22:20:00+00:00", True)


def test_anchored_ship_is_inbound_although_the_schedule_has_it_at_berth():
    state = derive_state([create_call(-2, 20)], [create_position(COMMENCEMENT_BAY)])

    assert (state.status, state.anchorage_name, state.eta) == ("inbound", "Commencement Bay", None)


def test_ship_swinging_at_anchor_stays_at_anchor():
    position = create_position(COMMENCEMENT_BAY, 0, 1.2, NORTH, navigation_status=1)

    assert derive_state([], [position]).is_at_anchor


def test_stopped_ship_is_at_berth_whatever_its_navigation_status():
    state = derive_state([create_call(-2, 20)], [create_position(WEST_SITCUM, navigation_status=0)])

    assert (state.status, state.is_confirmed) == ("at_berth", True)


def test_moving_ship_is_not_at_berth_whatever_its_navigation_status():
    position = create_position(WEST_SITCUM, 0, 4, SOUTH, navigation_status=5)

    assert derive_state([create_call(1, 20)], [position]).status == "inbound"


def test_moored_status_stands_in_for_a_missing_speed():
    position = create_position(WEST_SITCUM, speed=None, navigation_status=5)

    assert derive_state([], [position]).status == "at_berth"


def test_terminal_comes_from_the_schedule_not_the_nearest_berth():
    state = derive_state([create_call(-2, 20, "west-sitcum")], [create_position(TERMINAL_7)])

    assert state.terminal_id == "west-sitcum"


def test_unscheduled_ship_takes_the_nearest_berth():
    assert derive_state([], [create_position(TERMINAL_7)]).terminal_id == "terminal-7"


@given(st.lists(st.tuples(st.floats(-0.004, 0.004), st.floats(0, 3), st.integers(0, 359))))
def test_status_does_not_flap_at_the_berth(noise):
    positions = [create_position(WEST_SITCUM, -1)] + [
        create_position((WEST_SITCUM[0] + offset, WEST_SITCUM[1] - offset), 0, speed, course)
        for offset, speed, course in noise
    ]

    assert derive_state([create_call(-5, 20)], positions).status == "at_berth"


def test_ship_staying_past_its_etd_is_still_at_berth():
    assert derive_state([create_call(-30, -4)], [create_position(WEST_SITCUM)]).status == "at_berth"


def test_ship_that_left_early_is_outbound_since_its_last_stop():
    positions = [create_position(WEST_SITCUM, -2), create_position(OFF_SEATTLE, 0, 17, NORTH)]

    state = derive_state([create_call(-20, 10)], positions)

    assert (state.status, state.etd) == ("outbound", add_hours(-2))


def test_ship_that_left_early_does_not_return_to_berth_when_out_of_range():
    positions = [create_position(WEST_SITCUM, -12), create_position(OFF_SEATTLE, -10, 17, NORTH)]
    next_call = create_call(150, 170)

    state = derive_state([create_call(-30, 10), next_call], positions)

    assert (state.status, state.call_id) == ("scheduled", next_call.id)


def test_ship_that_shifts_to_anchor_during_its_call_is_inbound():
    positions = [create_position(WEST_SITCUM, -2), create_position(COMMENCEMENT_BAY)]

    assert derive_state([create_call(-20, 48)], positions).status == "inbound"


def test_ship_heading_away_after_its_etd_is_outbound_without_a_recorded_stop():
    state = derive_state([create_call(-20, -2)], [create_position(OFF_SEATTLE, 0, 17, NORTH)])

    assert state.status == "outbound"


def test_returning_ship_takes_its_coming_call_not_the_last_one():
    calls = [create_call(-43, -35), create_call(5, 13)]

    state = derive_state(calls, [create_position(OFF_SEATTLE, 0, 14, SOUTH)])

    assert state.call_id == calls[1].id


def test_old_position_gives_way_to_the_schedule():
    state = derive_state([create_call(-2, 20)], [create_position(OFF_SEATTLE, -4, 14, SOUTH)])

    assert (state.status, state.is_confirmed) == ("at_berth", False)


def test_passing_ship_without_a_call_is_not_listed():
    assert derive_state([], [create_position(OFF_SEATTLE, 0, 14, SOUTH)]) is None


def test_leaving_ship_with_an_outdated_destination_is_not_listed():
    positions = [create_position(OFF_SEATTLE, 0, 14, NORTH)]

    assert derive_state([], positions, Voyage(True, add_hours(-50))) is None


def test_ais_eta_months_ahead_is_ignored():
    state = derive_state([], [create_position(COMMENCEMENT_BAY)], Voyage(True, add_hours(1500)))

    assert (state.status, state.eta) == ("inbound", None)


def test_ship_that_anchors_just_off_its_berth_is_at_anchor():
    anchored = create_position((47.2770, -122.4200), navigation_status=1)

    state = derive_state([create_call(-20, 48)], [create_position(WEST_SITCUM, -2), anchored])

    assert (state.status, state.is_at_anchor) == ("inbound", True)
