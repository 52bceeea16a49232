"""Apple Push Notification service, with token-based authentication over HTTP/2."""

import datetime as dt
from dataclasses import dataclass
from http import HTTPStatus

import httpx2
import jwt
from pydantic import BaseModel

from tideflats.core.port_time import get_current_time
from tideflats.push.gateway_http import REQUEST_TIMEOUT_SECONDS, parse_error_body
from tideflats.push.messages import PushMessage, SendOutcome, SendResult

# APNs refuses a provider token over 60 minutes old, and a new one within 20 minutes.
PROVIDER_TOKEN_LIFETIME = dt.timedelta(minutes=40)
# Apple allows the retry of a 5xx after 15 minutes.
SERVER_ERROR_RETRY_DELAY = dt.timedelta(minutes=15)
# Apple asks providers to keep a connection open instead of reconnecting for each burst.
KEEPALIVE_SECONDS = 120


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: jwt.Key
    key_id: str
    team_id: str
    bundle_id: str


class _ErrorBody(BaseModel):
    reason: str = ""


class ApnsSender:
    def __init__(self, credentials: ApnsCredentials, base_url: str) -> None:
        self._credentials = credentials
        self._provider_token: str | None = None
        self._provider_token_issued_at = get_current_time()
        self.client = httpx2.AsyncClient(
            base_url=base_url,
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            limits=httpx2.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
        )

    def _get_provider_token(self) -> str:
        now = get_current_time()
        is_stale = now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME
        if self._provider_token is None or is_stale:
            self._provider_token_issued_at = now
            self._provider_token = jwt.encode(
                {"iss": self._credentials.team_id, "iat": now},
                self._credentials.private_key,
                "ES256",
                headers={"kid": self._credentials.key_id},
            )
        return self._provider_token

    async def send_message(self, message: PushMessage) -> SendResult:
        provider_token = self._get_provider_token()
        try:
            response = await self.client.post(
                f"/3/device/{message.token}",
                headers={
                    "authorization": f"bearer {provider_token}",
                    "apns-topic": self._credentials.bundle_id,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-expiration": str(int(message.expires_at.timestamp())),
                    "apns-collapse-id": message.collapse_id,
                },
                json={
                    "aps": {
                        "alert": {"title": message.title, "body": message.body},
                        "sound": "default",
                        "thread-id": message.topic,
                    },
                    # expo-notifications reads the app's data from this key.
                    "body": message.data,
                },
            )
        except httpx2.HTTPError as error:
            return SendResult(SendOutcome.RETRY, f"APNs {type(error).__name__}")
        return self._interpret_response(response, provider_token)

    def _interpret_response(self, response: httpx2.Response, provider_token: str) -> SendResult:
        if response.is_success:
            return SendResult(SendOutcome.SENT)
        reason = parse_error_body(response, _ErrorBody).reason
        error = f"APNs {response.status_code} {reason}".strip()
        if response.status_code == HTTPStatus.GONE:
            return SendResult(SendOutcome.DEAD_TOKEN, error)
        if reason == "ExpiredProviderToken":
            # Concurrent requests fail together; only the first one discards the token.
            if provider_token == self._provider_token:
                self._provider_token = None
            return SendResult(SendOutcome.RETRY, error)
        if response.is_server_error:
            return SendResult(SendOutcome.RETRY, error, SERVER_ERROR_RETRY_DELAY)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or reason == "IdleTimeout":
            return SendResult(SendOutcome.RETRY, error)
        # BadDeviceToken is also the answer to a wrong APNS_ENVIRONMENT, so it is reported as a
        # failure and does not delete the registration.
        return SendResult(SendOutcome.REJECTED, error)
