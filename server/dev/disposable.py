"""The API and the worker in one process, on a database that is dropped at exit."""

import asyncio
import json
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import FastAPI

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.features import create_dev_jobs, seed_sample_data
from dev.processes import LOOPBACK_HOST
from dev.settings import DevSettings
from tideflats.core.http_server import create_http_server
from tideflats.migrations.runner import migrate_database
from tideflats.worker import create_jobs, run_worker


@asynccontextmanager
async def serve_in_background(app: FastAPI, listener: socket.socket) -> AsyncIterator[None]:
    """Serve `app` on the running event loop. Enters once the server accepts requests."""
    # asyncio leaves Nagle's algorithm on for this listener, which delays each response by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server = create_http_server(app, *listener.getsockname())
    task = asyncio.create_task(server.serve([listener]))
    try:
        while not server.started and not task.done():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
        yield
    finally:
        server.should_exit = True
        await task


async def run_disposable_server(*, has_sample_data: bool) -> None:
    """Run until cancelled."""
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory(prefix="tideflats-media-") as media_directory,
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
    ):
        # Passkeys need the host name; browsers refuse them on an IP address.
        url = f"http://localhost:{listener.getsockname()[1]}"
        settings = DevSettings(
            database_url=database_url, media_directory=Path(media_directory), public_url=url
        )
        await migrate_database(settings)
        app = create_dev_app(settings)
        jobs = create_jobs()
        if has_sample_data:
            await seed_sample_data(app.state.context)
            jobs += create_dev_jobs()
        async with serve_in_background(app, listener):
            print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
            await run_worker(app.state.context, jobs)
