"""What the outbox hands to a sender, and what it gets back."""

import datetime as dt
from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from tideflats.core.enums import PushTopic


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    platform: PushPlatform
    token: str
    topic: PushTopic
    title: str
    body: str
    # {"boardId": …} or {"noticeId": …}: what a tap opens.
    data: dict[str, str]
    # A phone shows only the latest message with this id. APNs allows 64 bytes.
    collapse_id: str
    expires_at: dt.datetime


class SendOutcome(Enum):
    SENT = auto()
    RETRY = auto()
    REJECTED = auto()
    DEAD_TOKEN = auto()
    NOT_CONFIGURED = auto()


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    # Shown to editors, so it never contains the token.
    error: str | None = None
    retry_after: dt.timedelta = dt.timedelta(0)
