import asyncio
import sys
import traceback
from collections.abc import Awaitable, Callable

from tests.fault_drill.deployment import Deployment, start_deployment
from tests.fault_drill.scenarios import SCENARIOS
from tideflats.core.commands import exit_with_error

SCENARIO_TIMEOUT_SECONDS = 300


async def run_scenario(scenario: Callable[[Deployment], Awaitable[str]]) -> str:
    async with start_deployment() as deployment, asyncio.timeout(SCENARIO_TIMEOUT_SECONDS):
        return await scenario(deployment)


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
