import datetime as dt

from tideflats.account_deletion.service import purge_closed_accounts
from tideflats.core.jobs import Job, PeriodicJob


def create_jobs() -> list[Job]:
    return [PeriodicJob(purge_closed_accounts, dt.timedelta(minutes=30))]
