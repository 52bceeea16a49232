import asyncio
import secrets
import sys
import traceback
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import SecretStr

from dev.app import create_dev_services
from dev.settings import DevSettings
from tests.fault_drill.cluster import start_cluster
from tests.fault_drill.deployment import Deployment
from tests.fault_drill.scenarios import SCENARIOS
from tideflats.core.commands import exit_with_error
from tideflats.core.context import create_context
from tideflats.migrations.runner import migrate_database

SCENARIO_TIMEOUT_SECONDS = 300


async def run_scenario(scenario: Callable[[Deployment], Awaitable[str]]) -> str:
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
        async with asyncio.timeout(SCENARIO_TIMEOUT_SECONDS):
            return await scenario(Deployment(cluster, context, directory, stack))


scenarios = {scenario.__name__: scenario for scenario in SCENARIOS}
names = sys.argv[1:] or list(scenarios)
if not set(names) <= set(scenarios):
    exit_with_error(f"SCENARIO must be one of {', '.join(scenarios)}; got {', '.join(names)}")

failure_count = 0
for name in names:
    try:
        print(f"PASS {name}: {asyncio.run(run_scenario(scenarios[name]))}", flush=True)
    except Exception:
        failure_count += 1
        print(f"FAIL {name}\n{traceback.format_exc()}", flush=True)
sys.exit(1 if failure_count else 0)
