import datetime as dt
from typing import Annotated

import typer

from tideflats.accounts.schemas import normalize_email
from tideflats.billing import service
from tideflats.core.commands import run_in_transaction
from tideflats.core.port_time import PORT_TIME_ZONE

commands = typer.Typer()


@commands.command("grant-plan")
def grant_plan(
    email: Annotated[str, typer.Argument(parser=normalize_email)],
    days: Annotated[int, typer.Option(min=1, max=3660)] = service.PLAN_DAYS,
) -> None:
    """Give the account of EMAIL unlimited shifts for DAYS, after any time that it has left."""
    duration = dt.timedelta(days=days)
    expires_at = run_in_transaction(lambda db: service.grant_plan_by_email(db, email, duration))
    typer.echo(f"{email} has a plan until {expires_at.astimezone(PORT_TIME_ZONE):%Y-%m-%d}.")
