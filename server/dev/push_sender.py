import structlog

from tideflats.push.messages import PushMessage, SendOutcome, SendResult

logger = structlog.get_logger()


class InMemoryPushSender:
    """Stands in for the phone platforms' gateways, and accepts every message."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    async def send_message(self, message: PushMessage) -> SendResult:
        self.messages.append(message)
        logger.info("push_recorded", title=message.title)
        return SendResult(SendOutcome.SENT)
