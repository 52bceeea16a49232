"""The processes and clients that a scenario starts. All are stopped when it ends."""

import asyncio
import secrets
import sys
import uuid
from asyncio.subprocess import Process
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, ExitStack, asynccontextmanager, closing
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import pyais
from aiosmtpd.smtp import SMTP
from pydantic import SecretStr
from sqlalchemy import text

from dev.app import create_dev_services
from dev.processes import (
    LOOPBACK_HOST,
    ApiProcess,
    build_production_environment,
    find_free_port,
    start_api,
    stop_process,
)
from dev.settings import SERVER_DIRECTORY, DevSettings
from tests.fault_drill.cluster import Cluster, start_cluster
from tests.support import RecordingSocket, wait_until
from tideflats.accounts.models import User
from tideflats.auth.sessions import create_session
from tideflats.core.context import AppContext, create_context
from tideflats.migrations.runner import migrate_database

AIS_REPORT = {"type": 1, "mmsi": 366_000_001, "lat": 47.29, "lon": -122.43, "speed": 9}
AIS_REPORT_INTERVAL_SECONDS = 0.5
# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 10


@dataclass
class Deployment:
    cluster: Cluster
    context: AppContext
    log_directory: Path
    exit_stack: AsyncExitStack
    smtp_port: int = field(default_factory=find_free_port)
    ais_port: int = field(default_factory=find_free_port)

    @property
    def push_log_path(self) -> Path:
        return self.log_directory / "pushes.log"

    async def start_api(self, port: int | None = None) -> ApiProcess:
        environment = build_production_environment(self.context.settings, self.smtp_port)
        api = await start_api(environment, self.log_directory / "api.log", port or find_free_port())
        self.exit_stack.push_async_callback(stop_process, api.process)
        return api

    async def start_worker(self) -> Process:
        environment = build_production_environment(self.context.settings, self.smtp_port)
        environment["AIS_ADDRESSES"] = f'["tcp://{LOOPBACK_HOST}:{self.ais_port}"]'
        self.push_log_path.touch()
        with (self.log_directory / "worker.log").open("ab") as log_file:
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "tests.fault_drill.worker", self.push_log_path),
                env=environment,
                cwd=SERVER_DIRECTORY,
                stderr=log_file,
            )
        self.exit_stack.push_async_callback(stop_process, process)
        return process

    @asynccontextmanager
    async def serve_smtp(self, handler: object) -> AsyncIterator[None]:
        """Accept the API's mail inside the block, and pass it to the aiosmtpd `handler`."""
        async with await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="localhost"), LOOPBACK_HOST, self.smtp_port
        ):
            yield

    @asynccontextmanager
    async def serve_ais_feed(self) -> AsyncIterator[None]:
        """Send position reports to the worker inside the block."""
        sentence = f"{pyais.encode_dict(AIS_REPORT, sentence_type='VDM')[0]}\r\n".encode()

        async def send_reports(writer: asyncio.StreamWriter) -> None:
            with closing(writer):
                while not writer.is_closing():
                    writer.write(sentence)
                    await asyncio.sleep(AIS_REPORT_INTERVAL_SECONDS)

        with ExitStack() as connections:

            def accept_connection(_: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
                connections.callback(asyncio.create_task(send_reports(writer)).cancel)

            server = await asyncio.start_server(accept_connection, LOOPBACK_HOST, self.ais_port)
            with closing(server):
                yield

    @asynccontextmanager
    async def block_writes(self, table_name: str) -> AsyncIterator[None]:
        """Inside the block, a transaction waits at its first write to `table_name`."""
        async with self.context.database.engine.connect() as connection:
            await connection.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
            try:
                yield
            finally:
                # Unlike a rollback, this also succeeds after PostgreSQL has crashed.
                await connection.invalidate()

    async def wait_for_blocked_writes(self, write_count: int = 1) -> None:
        async with self.context.database.begin() as db:

            async def are_writes_blocked() -> bool:
                query = text("SELECT count(*) FROM pg_locks WHERE NOT granted")
                return await db.scalar(query) >= write_count

            await wait_until(are_writes_blocked)

    async def create_token(self, *, is_editor: bool = False) -> str:
        async with self.context.database.begin() as db:
            user = User(email=f"{uuid.uuid4().hex}@example.com", is_editor=is_editor)
            db.add(user)
            await db.flush()
            return (await create_session(db, self.context.settings, user, "Drill")).token

    async def create_client(self, api: ApiProcess, token: str = "") -> httpx2.AsyncClient:
        client = httpx2.AsyncClient(
            base_url=api.url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )
        return await self.exit_stack.enter_async_context(client)

    async def connect_socket(self, api: ApiProcess) -> RecordingSocket:
        socket = RecordingSocket()
        self.exit_stack.push_async_callback(socket.close)
        await socket.connect_with_token(api.url, await self.create_token())
        return socket


@asynccontextmanager
async def start_deployment() -> AsyncIterator[Deployment]:
    """Start a migrated PostgreSQL cluster. The caller starts the other processes."""
    async with AsyncExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        cluster = await stack.enter_async_context(start_cluster())
        settings = DevSettings(
            database_url=cluster.database_url,
            secret_key=SecretStr(secrets.token_hex(32)),
            media_directory=directory,
        )
        await migrate_database(settings)
        context = create_context(settings, create_dev_services())
        stack.push_async_callback(context.database.close_connections)
        yield Deployment(cluster, context, directory, stack)
