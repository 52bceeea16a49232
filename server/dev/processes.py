"""Starts and stops server processes on loopback, for tests, benchmarks and the fault drill."""

import asyncio
import os
import socket
import sys
from asyncio.subprocess import Process
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

from tideflats.core.settings import Settings

LOOPBACK_HOST = "127.0.0.1"
READY_TIMEOUT_SECONDS = 120
TIDEFLATS_COMMAND = (sys.executable, "-m", "tideflats")


@dataclass(frozen=True)
class ApiProcess:
    process: Process
    url: str
    log_path: Path


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_production_environment(settings: Settings, smtp_port: int) -> dict[str, str]:
    """Inherits no other setting, so a developer's own gateways and feeds are never contacted."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name in ("PATH", "HOME") or name.startswith("PG")
    }
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "OPERATOR_NAME": settings.operator_name,
        "OPERATOR_EMAIL": settings.operator_email,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "codes@example.com",
    }


async def start_api(environment: dict[str, str], log_path: Path, port: int) -> ApiProcess:
    """Start the production API and wait until it is ready."""
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            *TIDEFLATS_COMMAND, "api", "--port", str(port), env=environment, stderr=log_file
        )
    api = ApiProcess(process, f"http://{LOOPBACK_HOST}:{port}", log_path)
    try:
        await wait_until_ready(api.url)
    except BaseException:
        await stop_process(process)
        raise
    return api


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
