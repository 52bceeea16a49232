"""Starts and stops server processes on loopback, for tests, benchmarks and the fault drill."""

import asyncio
import socket
from asyncio.subprocess import Process
from contextlib import suppress

import httpx2

LOOPBACK_HOST = "127.0.0.1"
READY_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until_ready(url: str) -> None:
    """Wait until the API at `url` passes its readiness check."""
    async with (
        asyncio.timeout(READY_TIMEOUT_SECONDS),
        httpx2.AsyncClient(base_url=url, trust_env=False) as client,
    ):
        while True:
            with suppress(httpx2.TransportError):
                if (await client.get("/health/ready")).is_success:
                    return
            await asyncio.sleep(0.1)


async def stop_process(process: Process) -> None:
    if process.returncode is None:
        process.terminate()
    await process.wait()
