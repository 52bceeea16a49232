import datetime as dt

from sqlalchemy import delete, func

from tideflats.auth.models import Passcode
from tideflats.auth.sessions import revoke_idle_sessions
from tideflats.core.context import AppContext
from tideflats.core.jobs import Job, PeriodicJob
from tideflats.core.rate_limits import delete_expired_counters


async def delete_expired_credentials(context: AppContext) -> None:
    async with context.database.begin() as db:
        await db.execute(delete(Passcode).where(Passcode.expires_at <= func.now()))
        await revoke_idle_sessions(db)


def create_jobs() -> list[Job]:
    return [
        PeriodicJob(delete_expired_credentials, dt.timedelta(hours=1)),
        PeriodicJob(delete_expired_counters, dt.timedelta(hours=1)),
    ]
