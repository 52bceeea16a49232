"""The sender interface, and the production sender built from the environment."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, Protocol

import jwt
from pydantic import BaseModel, ConfigDict, FilePath

from tideflats.core.settings import EnvironmentSettings
from tideflats.push.apns import ApnsCredentials, ApnsSender
from tideflats.push.fcm import FcmCredentials, FcmSender
from tideflats.push.messages import PushMessage, PushPlatform, SendOutcome, SendResult

APNS_URLS = {
    "production": "https://api.push.apple.com",
    "sandbox": "https://api.sandbox.push.apple.com",
}
FCM_URL = "https://fcm.googleapis.com"


class PushSender(Protocol):
    async def send_message(self, message: PushMessage) -> SendResult:
        """Make one delivery attempt. The outbox owns the retries."""


class PushSettings(EnvironmentSettings):
    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_bundle_id: str | None = None
    apns_environment: Literal["production", "sandbox"] = "production"
    fcm_service_account_file: FilePath | None = None


class _ServiceAccountFile(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: str
    token_uri: str


@dataclass(frozen=True)
class PlatformPushSender:
    senders: Mapping[PushPlatform, PushSender]

    async def send_message(self, message: PushMessage) -> SendResult:
        if sender := self.senders.get(message.platform):
            return await sender.send_message(message)
        return SendResult(SendOutcome.NOT_CONFIGURED)


def load_apns_credentials(settings: PushSettings) -> ApnsCredentials | None:
    key_file, key_id = settings.apns_key_file, settings.apns_key_id
    team_id, bundle_id = settings.apns_team_id, settings.apns_bundle_id
    if key_file and key_id and team_id and bundle_id:
        private_key = jwt.Key.load(key_file.read_bytes(), "ES256")
        return ApnsCredentials(private_key, key_id, team_id, bundle_id)
    if key_file or key_id or team_id or bundle_id:
        raise ValueError(
            "Set all or none of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID"
        )
    return None


def load_fcm_credentials(service_account_file: Path) -> FcmCredentials:
    account = _ServiceAccountFile.model_validate_json(service_account_file.read_bytes())
    private_key = jwt.Key.load(account.private_key, "RS256")
    return FcmCredentials(
        private_key,
        account.private_key_id,
        account.project_id,
        account.client_email,
        account.token_uri,
    )


def create_push_sender() -> PlatformPushSender:
    """A platform without credentials gets no sender. Unusable credentials raise."""
    settings = PushSettings()
    senders: dict[PushPlatform, PushSender] = {}
    if apns_credentials := load_apns_credentials(settings):
        base_url = APNS_URLS[settings.apns_environment]
        senders[PushPlatform.IOS] = ApnsSender(apns_credentials, base_url)
    if settings.fcm_service_account_file:
        fcm_credentials = load_fcm_credentials(settings.fcm_service_account_file)
        senders[PushPlatform.ANDROID] = FcmSender(fcm_credentials, FCM_URL)
    return PlatformPushSender(senders)
