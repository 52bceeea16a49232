import datetime as dt

from tideflats.core.port_time import get_port_date


def get_date(day_offset=1):
    """Defaults to tomorrow, which is not in the past even if midnight passes during the test."""
    return str(get_port_date() + dt.timedelta(days=day_offset))


def build_job(**fields):
    job = {"terminal": "P-4", "jobCode": "LASH", "headcount": 20, "startTime": "08:00"}
    return job | fields


def build_board_input(*jobs, **identity):
    board = {"date": get_date(), "session": "Day", "kind": "final"}
    return board | identity | {"jobs": list(jobs or [build_job()])}
