"""A deployment that the app's drill, e2e/faults, breaks over HTTP.

The phones use a production API process. This process serves the dev API on the same database, with
the routes below under /drill, until SIGTERM. It prints {"url", "databaseUrl"} when ready.
"""

import asyncio
import datetime as dt
import json
import logging
import re
import socket
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, AsyncExitStack, asynccontextmanager, suppress
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler
from fastapi import APIRouter
from sqlalchemy import update

from dev.app import create_dev_app
from dev.disposable import serve_in_background
from dev.features import seed_sample_data
from dev.mailer import InMemoryMailer
from dev.processes import LOOPBACK_HOST, find_free_port
from tests.fault_drill.deployment import Deployment, start_deployment
from tideflats.core.logs import configure_logging
from tideflats.vessels.models import FeedStatusRecord
from tideflats.worker import run_until_signal


class PasscodeRecorder(MessageHandler):
    """Makes the passcodes that arrive by SMTP readable at /dev/mail."""

    def __init__(self, mailer: InMemoryMailer) -> None:
        super().__init__()
        self._mailer = mailer

    def handle_message(self, message: Message) -> None:
        self._mailer.passcodes[message["To"]] = re.findall(r"\d{6}", message["Subject"])[0]


def create_drill_router(deployment: Deployment, mailer: InMemoryMailer) -> APIRouter:
    api_port = find_free_port()

    @asynccontextmanager
    async def run_api() -> AsyncIterator[None]:
        api = await deployment.start_api(api_port)
        yield
        with suppress(ProcessLookupError):
            api.process.kill()
        await api.process.wait()

    @asynccontextmanager
    async def run_postgresql() -> AsyncIterator[None]:
        if not deployment.cluster.is_running:
            await deployment.cluster.start()
        yield
        await deployment.cluster.crash()

    service_factories: dict[str, Callable[[], AbstractAsyncContextManager[None]]] = {
        "api": run_api,
        "postgresql": run_postgresql,
        "smtp": lambda: deployment.serve_smtp(PasscodeRecorder(mailer)),
        "ais-feed": deployment.serve_ais_feed,
    }
    service_stacks = {name: AsyncExitStack() for name in service_factories}
    lock_stack = AsyncExitStack()
    for stack in (*service_stacks.values(), lock_stack):
        deployment.exit_stack.push_async_exit(stack)
    router = APIRouter(prefix="/drill")

    @router.get("/api-port")
    async def get_api_port() -> int:
        return api_port

    @router.post("/services/{name}/start")
    async def start_service(name: str) -> None:
        await service_stacks[name].enter_async_context(service_factories[name]())

    @router.post("/services/{name}/stop")
    async def stop_service(name: str) -> None:
        await service_stacks[name].aclose()

    @router.put("/locks/{table_name}")
    async def block_writes(table_name: str) -> None:
        await lock_stack.enter_async_context(deployment.block_writes(table_name))

    @router.delete("/locks")
    async def unblock_writes() -> None:
        await lock_stack.aclose()

    @router.get("/blocked-writes/{write_count}")
    async def wait_for_blocked_writes(write_count: int) -> None:
        await deployment.wait_for_blocked_writes(write_count)

    @router.post("/ais-feed/backdate")
    async def backdate_last_feed_message(minutes: int) -> None:
        earlier_time = FeedStatusRecord.last_message_at - dt.timedelta(minutes=minutes)
        async with deployment.context.database.begin() as db:
            await db.execute(update(FeedStatusRecord).values(last_message_at=earlier_time))

    return router


async def run_control_server() -> None:
    """Run until cancelled."""
    async with start_deployment() as deployment:
        await seed_sample_data(deployment.context)
        await deployment.start_worker()
        app = create_dev_app(deployment.context.settings)
        mailer = app.state.context.services.mailer
        app.include_router(create_drill_router(deployment, mailer))
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
            async with serve_in_background(app, listener):
                addresses = {"url": url, "databaseUrl": deployment.cluster.database_url}
                print(json.dumps(addresses), flush=True)
                await asyncio.Event().wait()


configure_logging(logging.ERROR)
asyncio.run(run_until_signal(run_control_server()))
