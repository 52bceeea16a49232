"""Development commands: `python -m dev --help`."""

import asyncio
import json
import logging

import typer
from alembic.autogenerate import produce_migrations, render_python_code
from alembic.migration import MigrationContext
from fastapi.responses import RedirectResponse
from sqlalchemy import NullPool, create_engine, make_url

from dev.app import create_dev_app, create_dev_services
from dev.databases import create_database_if_missing, create_temporary_database
from dev.disposable import run_disposable_server
from dev.features import create_dev_jobs, seed_sample_data
from dev.settings import OPENAPI_PATH, SERVER_DIRECTORY, DevSettings
from tideflats.app import create_app
from tideflats.core.commands import exit_with_error
from tideflats.core.context import create_context
from tideflats.core.errors import DATABASE_UNAVAILABLE_ERRORS
from tideflats.core.http_server import run_http_server
from tideflats.core.logs import configure_logging
from tideflats.migrations.runner import migrate_database, upgrade_schema
from tideflats.models import metadata
from tideflats.reference_data.built_in import build_built_in_tables
from tideflats.worker import create_jobs, run_until_signal, run_worker

BUILT_IN_TABLES_PATH = SERVER_DIRECTORY.parent / "src/api/builtInTables.generated.json"

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@commands.command("prepare")
def prepare_database() -> None:
    """Create the database of DATABASE_URL if it is missing, migrate it and add sample data."""
    settings = DevSettings()
    create_database_if_missing(settings.database_url)

    async def migrate_and_seed() -> None:
        await migrate_database(settings)
        context = create_context(settings, create_dev_services())
        await seed_sample_data(context)
        await context.database.close_connections()

    asyncio.run(migrate_and_seed())


@commands.command("api")
def serve_api(host: str = "127.0.0.1", port: int = 8000, website_url: str | None = None) -> None:
    """Serve the API with stand-in services and the /dev routes."""
    settings = DevSettings()
    if "public_url" not in settings.model_fields_set:
        settings.public_url = f"http://localhost:{port}"
    app = create_dev_app(settings)
    if website_url:
        # The app links to this page on the API's origin, where production serves the website.
        app.add_route("/privacy", lambda _request: RedirectResponse(f"{website_url}/privacy"))
    run_http_server(app, host, port)


@commands.command("worker")
def start_worker() -> None:
    """Run the worker with stand-in services and the simulators."""
    context = create_context(DevSettings(), create_dev_services())
    asyncio.run(run_until_signal(run_worker(context, create_jobs() + create_dev_jobs())))


@commands.command("disposable")
def serve_disposable(sample_data: bool = True) -> None:
    """Serve on a temporary database until SIGTERM. Prints {"url", "databaseUrl"} when ready."""
    asyncio.run(run_until_signal(run_disposable_server(has_sample_data=sample_data)))


@commands.command("export-api")
def export_api() -> None:
    """Write openapi.json and the app's built-in tables. Needs no database."""
    documents = {
        OPENAPI_PATH: create_app(DevSettings(), create_dev_services()).openapi(),
        BUILT_IN_TABLES_PATH: build_built_in_tables().model_dump(mode="json"),
    }
    for path, document in documents.items():
        path.parent.mkdir(parents=True, exist_ok=True)
        text = json.dumps(document, indent=2, ensure_ascii=False)
        path.write_text(f"{text}\n", encoding="utf-8")


@commands.command("print-migration")
def print_migration() -> None:
    """Print the Alembic operations that the models need beyond the existing migrations."""
    with create_temporary_database() as database_url:
        upgrade_schema(database_url)
        with create_engine(database_url, poolclass=NullPool).connect() as connection:
            migration_context = MigrationContext.configure(connection)
            script = produce_migrations(migration_context, metadata)
    if script.upgrade_ops:
        print(render_python_code(script.upgrade_ops, migration_context=migration_context))


configure_logging(logging.WARNING)
try:
    commands()
except DATABASE_UNAVAILABLE_ERRORS as error:
    cause = str(getattr(error, "orig", error)).splitlines()[0]
    exit_with_error(
        f"Cannot use PostgreSQL at {make_url(DevSettings().database_url)}. "
        f"Start it, or set DATABASE_URL. ({cause})"
    )
