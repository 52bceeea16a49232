import datetime as dt
import re
from typing import Self

from pydantic import Field, model_validator

from tideflats.core.schemas import ApiModel
from tideflats.push.messages import PushPlatform


class PushRegistrationInput(ApiModel):
    platform: PushPlatform
    token: str = Field(
        pattern=r"^[A-Za-z0-9_:-]+$",
        min_length=16,
        max_length=1024,
        description="The APNs device token in hexadecimal, or the FCM registration token.",
    )

    @model_validator(mode="after")
    def normalize_apns_token(self) -> Self:
        if self.platform is PushPlatform.IOS:
            self.token = self.token.lower()
            if not re.fullmatch("[0-9a-f]+", self.token):
                raise ValueError("An iOS push token is hexadecimal.")
        return self


class PushHealth(ApiModel):
    """The sent, failed and skipped counts cover the last 24 hours."""

    device_count: int
    pending_count: int
    sent_count: int
    failed_count: int
    skipped_count: int = Field(description="Not sent, because the platform has no credentials.")
    oldest_due_at: dt.datetime | None = Field(
        description="When the longest-waiting push became due. Long ago means no worker runs."
    )
    last_error: str | None = Field(description="Of the newest failed or retrying push.")
