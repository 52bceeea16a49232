"""Firebase Cloud Messaging's HTTP v1 API, authorised as a Google service account."""

import asyncio
import datetime as dt
import json
from dataclasses import dataclass
from http import HTTPStatus

import httpx2
import jwt
from pydantic import BaseModel, Field, ValidationError

from tideflats.core.port_time import get_current_time
from tideflats.push.gateway_http import REQUEST_TIMEOUT_SECONDS, parse_error_body, parse_retry_after
from tideflats.push.messages import PushMessage, SendOutcome, SendResult

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# Older key files name another `token_uri`, which Google's own library does not use as the audience.
OAUTH_AUDIENCE = "https://oauth2.googleapis.com/token"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = dt.timedelta(hours=1)
ACCESS_TOKEN_REFRESH_MARGIN = dt.timedelta(minutes=5)
# Shorter than the outbox's first retry delay, and long enough to cover one batch.
AUTHORIZATION_FAILURE_CACHE_DURATION = dt.timedelta(seconds=5)
# FCM asks for at least a minute after a 429.
MIN_QUOTA_RETRY_DELAY = dt.timedelta(minutes=1)


@dataclass(frozen=True)
class FcmCredentials:
    private_key: jwt.Key
    key_id: str
    project_id: str
    client_email: str
    token_url: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class _ErrorDetail(BaseModel):
    error_code: str = Field(default="", alias="errorCode")


class _Error(BaseModel):
    status: str = ""
    details: list[_ErrorDetail] = []


class _ErrorBody(BaseModel):
    error: _Error = _Error()


class FcmSender:
    def __init__(self, credentials: FcmCredentials, base_url: str) -> None:
        self._credentials = credentials
        self._authorization_lock = asyncio.Lock()
        # An access token, or the result to give while none can be obtained.
        self._authorization: str | SendResult | None = None
        self._authorization_expires_at = get_current_time()
        self.client = httpx2.AsyncClient(
            base_url=base_url, http2=True, timeout=REQUEST_TIMEOUT_SECONDS
        )

    async def _get_authorization(self) -> str | SendResult:
        async with self._authorization_lock:
            if self._authorization is None or get_current_time() >= self._authorization_expires_at:
                self._authorization, lifetime = await self._request_authorization()
                self._authorization_expires_at = get_current_time() + lifetime
            return self._authorization

    async def _request_authorization(self) -> tuple[str | SendResult, dt.timedelta]:
        now = get_current_time()
        claims = {
            "iss": self._credentials.client_email,
            "scope": OAUTH_SCOPE,
            "aud": OAUTH_AUDIENCE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(
            claims,
            self._credentials.private_key,
            "RS256",
            headers={"kid": self._credentials.key_id},
        )
        try:
            response = await self.client.post(
                self._credentials.token_url,
                data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion},
            )
            token = _TokenResponse.model_validate_json(response.raise_for_status().content)
        except httpx2.HTTPStatusError as error:
            cause = str(error.response.status_code)
        except (httpx2.HTTPError, ValidationError) as error:
            cause = type(error).__name__
        else:
            lifetime = dt.timedelta(seconds=token.expires_in) - ACCESS_TOKEN_REFRESH_MARGIN
            return token.access_token, lifetime
        failure = SendResult(SendOutcome.RETRY, f"FCM authorization {cause}")
        return failure, AUTHORIZATION_FAILURE_CACHE_DURATION

    async def send_message(self, message: PushMessage) -> SendResult:
        authorization = await self._get_authorization()
        if isinstance(authorization, SendResult):
            return authorization
        try:
            response = await self.client.post(
                f"/v1/projects/{self._credentials.project_id}/messages:send",
                headers={
                    "Authorization": f"Bearer {authorization}",
                    # As in the Firebase Admin SDK: errors in the format that has `details`.
                    "X-Goog-Api-Format-Version": "2",
                },
                json={"message": _build_payload(message)},
            )
        except httpx2.HTTPError as error:
            return SendResult(SendOutcome.RETRY, f"FCM {type(error).__name__}")
        return self._interpret_response(response, authorization)

    def _interpret_response(self, response: httpx2.Response, access_token: str) -> SendResult:
        if response.is_success:
            return SendResult(SendOutcome.SENT)
        body = parse_error_body(response, _ErrorBody).error
        code = next((detail.error_code for detail in body.details if detail.error_code), "")
        error = f"FCM {response.status_code} {code or body.status}".strip()
        # A wrong project id is a 404 too, but has no error code.
        if code == "UNREGISTERED":
            return SendResult(SendOutcome.DEAD_TOKEN, error)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            if access_token == self._authorization:
                self._authorization = None
            return SendResult(SendOutcome.RETRY, error)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            delay = max(parse_retry_after(response), MIN_QUOTA_RETRY_DELAY)
            return SendResult(SendOutcome.RETRY, error, delay)
        if response.is_server_error:
            return SendResult(SendOutcome.RETRY, error, parse_retry_after(response))
        return SendResult(SendOutcome.REJECTED, error)


def _build_payload(message: PushMessage) -> dict[str, object]:
    """A data message, with the keys from which expo-notifications builds the notification."""
    ttl_seconds = max(0, int((message.expires_at - get_current_time()).total_seconds()))
    return {
        "token": message.token,
        "data": {
            "title": message.title,
            "message": message.body,
            "body": json.dumps(message.data),
            "channelId": message.topic,
            "tag": message.collapse_id,
        },
        # No collapse_key: FCM keeps only four per offline device, and would drop the rest.
        "android": {"priority": "high", "ttl": f"{ttl_seconds}s"},
    }
