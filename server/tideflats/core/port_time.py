"""The port's time zone, whatever the server's own."""

import datetime as dt
from zoneinfo import ZoneInfo

PORT_TIME_ZONE = ZoneInfo("America/Los_Angeles")
SATURDAY = 5


def get_current_time() -> dt.datetime:
    return dt.datetime.now(dt.UTC)


def get_port_date(instant: dt.datetime | None = None) -> dt.date:
    """Return the port's calendar date at `instant`, by default now."""
    return (instant or get_current_time()).astimezone(PORT_TIME_ZONE).date()


def combine_port_time(date: dt.date, time: dt.time) -> dt.datetime:
    """Return the UTC instant of a wall-clock time at the port."""
    return dt.datetime.combine(date, time, PORT_TIME_ZONE).astimezone(dt.UTC)


def get_week_start(date: dt.date) -> dt.date:
    """Return the Saturday that starts the pay week and the spin week of `date`."""
    return date - dt.timedelta(days=(date.weekday() - SATURDAY) % 7)
