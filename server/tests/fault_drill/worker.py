"""The production worker, with a slow push sender that records each message in a file.

Usage: python -m tests.fault_drill.worker PUSH_LOG_PATH
"""

import asyncio
import random
import sys
from pathlib import Path

from dev.mailer import InMemoryMailer
from tideflats.core.context import create_context
from tideflats.core.logs import configure_logging
from tideflats.core.settings import Settings
from tideflats.push.messages import PushMessage, SendOutcome, SendResult
from tideflats.services import Services
from tideflats.worker import create_jobs, run_until_signal, run_worker


class FilePushSender:
    async def send_message(self, message: PushMessage) -> SendResult:
        await asyncio.sleep(random.uniform(0, 2))
        with Path(sys.argv[1]).open("a") as file:  # noqa: ASYNC230
            file.write(f"{message.token} {message.collapse_id}\n")
        return SendResult(SendOutcome.SENT)


configure_logging()
context = create_context(Settings(), Services(InMemoryMailer(), FilePushSender()))
asyncio.run(run_until_signal(run_worker(context, create_jobs())))
