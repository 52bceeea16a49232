"""Fixtures on real PostgreSQL. A run migrates one database; each test starts from that state."""

import asyncio
import secrets
import socket
import uuid
from contextlib import AsyncExitStack

import httpx2
import psycopg
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import func, update

from dev.app import create_dev_services
from dev.databases import create_temporary_database
from dev.disposable import serve_in_background
from dev.processes import (
    LOOPBACK_HOST,
    build_production_environment,
    find_free_port,
    start_api,
    stop_process,
)
from dev.settings import DevSettings
from tests.support import ApiClient, RecordingSocket
from tideflats.accounts.models import User
from tideflats.app import create_app
from tideflats.auth.models import UserSession
from tideflats.auth.sessions import create_session
from tideflats.core.enums import WorkerClass
from tideflats.migrations.runner import migrate_database
from tideflats.models import metadata

hypothesis_settings.register_profile("repeatable", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("repeatable")


@pytest.fixture(scope="session")
async def migrated_database():
    """Yields the database's URL and a function that restores its freshly migrated state."""
    with create_temporary_database() as database_url:
        await migrate_database(DevSettings(database_url=database_url))
        with psycopg.connect(database_url, autocommit=True) as connection:
            connection.execute(
                f"ALTER DATABASE {connection.info.dbname} SET synchronous_commit = off"
            )
            connection.execute("SET synchronous_commit = off; CREATE SCHEMA initial")
            rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            existing_names = {name for (name,) in rows}
            names = [table.name for table in metadata.sorted_tables if table.name in existing_names]
            statements = [f"DELETE FROM {name}" for name in reversed(names)]
            for name in names:
                if connection.execute(f"SELECT 1 FROM {name} LIMIT 1").rowcount:
                    connection.execute(f"CREATE TABLE initial.{name} AS TABLE {name}")
                    statements.append(f"INSERT INTO {name} TABLE initial.{name}")
            yield database_url, lambda: connection.execute(";".join(statements))


@pytest.fixture
def settings(migrated_database, tmp_path):
    database_url, reset_database = migrated_database
    reset_database()
    return DevSettings(
        database_url=database_url,
        media_directory=tmp_path / "media",
        secret_key=secrets.token_hex(32),
    )


@pytest.fixture
def services():
    return create_dev_services()


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    yield app
    await app.state.context.database.close_connections()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def db(context):
    """A session for arranging and inspecting rows. The API sees a write after `db.commit()`."""
    async with context.database.create_session() as session:
        yield session


@pytest.fixture
async def exit_stack(app):
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(app, exit_stack):
    async def create(token=None):
        client = ApiClient(transport=httpx2.ASGITransport(app), base_url="http://localhost")
        if token:
            client.token = token
            client.headers["Authorization"] = f"Bearer {token}"
        return await exit_stack.enter_async_context(client)

    return create


@pytest.fixture
async def client(create_client):
    """A guest."""
    return await create_client()


@pytest.fixture
def create_worker(context, create_client):
    """Creates a user with the given User columns, and returns a client signed in as them."""

    async def create(**columns):
        defaults = {"email": f"{uuid.uuid4().hex[:12]}@example.com", "worker_class": WorkerClass.B}
        async with context.database.begin() as db:
            user = User(**defaults | columns)
            db.add(user)
            await db.flush()
            result = await create_session(db, context.settings, user, "Test phone")
            # PostgreSQL's clock decides expiry, and a test may have travelled to a date long past.
            last_seen_at = func.greatest(UserSession.last_seen_at, func.now())
            await db.execute(
                update(UserSession).filter_by(user_id=user.id).values(last_seen_at=last_seen_at)
            )
        client = await create_client(result.token)
        client.user = user
        return client

    return create


@pytest.fixture
def create_editor(create_worker):
    return lambda **columns: create_worker(is_editor=True, **columns)


@pytest.fixture
async def worker(create_worker):
    return await create_worker()


@pytest.fixture
async def editor(create_editor):
    return await create_editor()


@pytest.fixture
async def live_server(app):
    """The URL of `app`, served on a loopback port with realtime events."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        async with serve_in_background(app, listener):
            yield f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"


@pytest.fixture
async def connect_socket(live_server):
    """Connects a Socket.IO client with the token of a signed-in client."""
    sockets = []

    async def connect(client, url=live_server):
        recording_socket = RecordingSocket()
        sockets.append(recording_socket)
        await recording_socket.connect_with_token(url, client.token)
        return recording_socket

    yield connect
    await asyncio.gather(*(recording_socket.close() for recording_socket in sockets))


@pytest.fixture
def production_environment(settings):
    """Environment variables for the `tideflats` command. Nothing listens on its SMTP port."""
    return build_production_environment(settings, smtp_port=find_free_port())


@pytest.fixture
def start_api_process(production_environment, exit_stack, tmp_path):
    """Starts a separate production API process on the test's database."""

    async def start():
        port = find_free_port()
        api = await start_api(production_environment, tmp_path / f"api-{port}.log", port)
        exit_stack.push_async_callback(stop_process, api.process)
        return api

    return start
