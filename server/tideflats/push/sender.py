from typing import Protocol


class PushSender(Protocol):
    """Delivers pushes to the phone platforms' gateways."""


def create_push_sender() -> PushSender:
    """Build the production sender from the environment."""
    return object()
