import datetime as dt
import secrets

from tideflats.core.enums import PushTopic
from tideflats.core.port_time import get_current_time
from tideflats.push.delivery import deliver_batch
from tideflats.push.messages import PushMessage, PushPlatform


async def register_device(client, platform="ios", token=None):
    """Returns the device's token."""
    token = token or secrets.token_hex(32)
    response = await client.put("/push-registration", json={"platform": platform, "token": token})
    response.raise_for_status()
    return token


async def deliver_pushes(context):
    """Sends what is due, and returns every message that the sender has been given so far."""
    for platform in PushPlatform:
        while await deliver_batch(context, platform):
            pass
    return context.services.push_sender.messages


def build_message(platform, **fields):
    defaults = {
        "token": "ab12" * 16,
        "topic": PushTopic.DAY_BOARD,
        "title": "Final Day board is up",
        "body": "212 jobs for Tuesday, Jan 12",
        "data": {"boardId": "board-1"},
        "collapse_id": "board:2027-01-12:Day",
        "expires_at": get_current_time() + dt.timedelta(hours=1),
    }
    return PushMessage(platform=platform, **defaults | fields)
