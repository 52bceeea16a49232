"""The processes and clients that a scenario starts. All are stopped when it ends."""

import asyncio
import sys
import uuid
from asyncio.subprocess import Process
from contextlib import AsyncExitStack
from dataclasses import dataclass, field
from pathlib import Path

import httpx2

from dev.processes import (
    ApiProcess,
    build_production_environment,
    find_free_port,
    start_api,
    stop_process,
)
from dev.settings import SERVER_DIRECTORY
from tests.fault_drill.cluster import Cluster
from tests.support import RecordingSocket
from tideflats.accounts.models import User
from tideflats.auth.sessions import create_session
from tideflats.core.context import AppContext

# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 10


@dataclass
class Deployment:
    cluster: Cluster
    context: AppContext
    log_directory: Path
    exit_stack: AsyncExitStack
    smtp_port: int = field(default_factory=find_free_port)

    @property
    def push_log_path(self) -> Path:
        return self.log_directory / "pushes.log"

    async def start_api(self) -> ApiProcess:
        environment = build_production_environment(self.context.settings, self.smtp_port)
        api = await start_api(environment, self.log_directory / "api.log", find_free_port())
        self.exit_stack.push_async_callback(stop_process, api.process)
        return api

    async def start_worker(self, **variables: str) -> Process:
        self.push_log_path.touch()
        with (self.log_directory / "worker.log").open("ab") as log_file:
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "tests.fault_drill.worker", self.push_log_path),
                env=build_production_environment(self.context.settings, self.smtp_port) | variables,
                cwd=SERVER_DIRECTORY,
                stderr=log_file,
            )
        self.exit_stack.push_async_callback(stop_process, process)
        return process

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
