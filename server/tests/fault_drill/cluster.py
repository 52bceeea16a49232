"""A PostgreSQL instance of the drill's own, so that crashing it affects nothing else."""

import asyncio
import os
import shutil
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import LOOPBACK_HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


@dataclass(frozen=True)
class Cluster:
    directory: Path
    port: int

    @property
    def database_url(self) -> str:
        return f"postgresql://drill@{LOOPBACK_HOST}:{self.port}/postgres"

    @property
    def is_running(self) -> bool:
        return (self.directory / "data/postmaster.pid").exists()

    async def start(self) -> None:
        options = f"-h {LOOPBACK_HOST} -p {self.port} -c unix_socket_directories=''"
        await asyncio.to_thread(
            self.run_tool, "pg_ctl", "start", "--log=server.log", f"--options={options}"
        )

    async def crash(self) -> None:
        await asyncio.to_thread(self.stop_immediately)

    def stop_immediately(self) -> None:
        """Stop without a checkpoint, so the next start has to replay the write-ahead log."""
        self.run_tool("pg_ctl", "stop", "--mode=immediate")

    def run_tool(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [_find_binary_directory() / name, "--pgdata=data", *arguments],
            cwd=self.directory,
            user=SYSTEM_USER,
            check=True,
            stdout=subprocess.DEVNULL,
        )


def _find_binary_directory() -> Path:
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


@asynccontextmanager
async def start_cluster() -> AsyncIterator[Cluster]:
    with TemporaryDirectory(prefix="tideflats-drill-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = Cluster(Path(directory), find_free_port())
        cluster.run_tool(
            "initdb", "--username=drill", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        await cluster.start()
        try:
            yield cluster
        finally:
            # Synchronous, so that a second cancellation cannot delete a running cluster's files.
            if cluster.is_running:
                cluster.stop_immediately()
