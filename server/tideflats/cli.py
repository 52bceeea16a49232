"""The `tideflats` command."""

import asyncio
from typing import Annotated

import typer
from pydantic import ValidationError

from tideflats.accounts import service as accounts
from tideflats.accounts.schemas import normalize_email
from tideflats.billing.commands import commands as billing_commands
from tideflats.core.commands import exit_with_error, run_in_transaction
from tideflats.core.errors import DATABASE_UNAVAILABLE_ERRORS
from tideflats.core.http_server import run_http_server
from tideflats.core.logs import configure_logging
from tideflats.core.settings import DatabaseSettings
from tideflats.main import create_production_app, create_production_context
from tideflats.migrations.runner import migrate_database
from tideflats.timebook.commands import commands as timebook_commands
from tideflats.worker import create_jobs, run_until_signal, run_worker

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
commands.add_typer(billing_commands)
commands.add_typer(timebook_commands)


@commands.command("migrate")
def run_migrations() -> None:
    """Bring the database of DATABASE_URL up to date."""
    asyncio.run(migrate_database(DatabaseSettings()))
    typer.echo("The database is up to date.")


@commands.command("api")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API, the realtime channel and the website."""
    configure_logging()
    run_http_server(create_production_app(), host, port)


@commands.command("worker")
def start_worker() -> None:
    """Run push delivery, the AIS feed and scheduled clean-up."""
    configure_logging()
    asyncio.run(run_until_signal(run_worker(create_production_context(), create_jobs())))


@commands.command("grant-editor")
def grant_editor(email: Annotated[str, typer.Argument(parser=normalize_email)]) -> None:
    """Make EMAIL an editor. The account is created if it does not exist."""
    run_in_transaction(lambda db: accounts.grant_editor(db, email))
    typer.echo(f"{email} is an editor.")


def main() -> None:
    try:
        commands()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"Invalid setting {'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )
    except DATABASE_UNAVAILABLE_ERRORS as error:
        cause = str(getattr(error, "orig", error)).splitlines()[0]
        exit_with_error(f"Cannot use the database of DATABASE_URL: {cause}")
