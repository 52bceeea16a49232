import asyncio
import datetime as dt

import jwt
import pytest
from aiohttp import test_utils, web
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.push.gateway_mocks import FcmMock
from tests.push.support import build_message
from tideflats.push.fcm import FcmCredentials, FcmSender
from tideflats.push.messages import PushPlatform, SendOutcome, SendResult

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
NOW = dt.datetime(2027, 1, 12, 14, tzinfo=dt.UTC)
MESSAGE = build_message(PushPlatform.ANDROID, expires_at=NOW + dt.timedelta(hours=2))


@pytest.fixture
def fcm(time_machine):
    time_machine.move_to(NOW, tick=False)
    return FcmMock(jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"))


@pytest.fixture
async def sender(fcm):
    async with test_utils.TestServer(fcm.application) as server:
        credentials = FcmCredentials(
            private_key=jwt.Key.load(PRIVATE_KEY, "RS256"),
            key_id="key-1",
            project_id="port",
            client_email="push@example.com",
            token_url=str(server.make_url("/token")),
        )
        sender = FcmSender(credentials, str(server.make_url("")))
        async with sender.client:
            yield sender


def list_access_tokens(fcm):
    return [request.headers["Authorization"].removeprefix("Bearer ") for request in fcm.requests]


async def test_payload_has_the_text_and_the_data_where_the_app_reads_them(fcm, sender):
    await sender.send_message(MESSAGE)

    assert fcm.requests[0].path == "/v1/projects/port/messages:send"
    assert fcm.requests[0].body["message"] == {
        "token": MESSAGE.token,
        "data": {
            "title": "Final Day board is up",
            "message": "212 jobs for Tuesday, Jan 12",
            "body": '{"boardId": "board-1"}',
            "channelId": "dayBoard",
            "tag": "board:2027-01-12:Day",
        },
        "android": {"priority": "high", "ttl": "7200s"},
    }


async def test_assertion_names_the_service_account_and_the_messaging_scope(fcm, sender):
    await sender.send_message(MESSAGE)

    assert fcm.assertions[0]["iss"] == "push@example.com"
    assert fcm.assertions[0]["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


async def test_assertion_names_its_key(fcm, sender):
    await sender.send_message(MESSAGE)

    assert fcm.assertion_headers == [{"alg": "RS256", "typ": "JWT", "kid": "key-1"}]


async def test_request_asks_for_errors_with_details(fcm, sender):
    await sender.send_message(MESSAGE)

    assert fcm.requests[0].headers["X-Goog-Api-Format-Version"] == "2"


async def test_concurrent_messages_share_one_access_token(fcm, sender):
    await asyncio.gather(*(sender.send_message(MESSAGE) for _ in range(20)))

    assert list_access_tokens(fcm) == ["access-1"] * 20


async def test_access_token_is_renewed_before_it_expires(fcm, sender, time_machine):
    await sender.send_message(MESSAGE)
    time_machine.shift(dt.timedelta(minutes=56))

    await sender.send_message(MESSAGE)

    assert list_access_tokens(fcm) == ["access-1", "access-2"]


async def test_refused_access_token_is_replaced(fcm, sender):
    fcm.add_failure(401, "UNAUTHENTICATED")

    outcomes = [(await sender.send_message(MESSAGE)).outcome for _ in range(2)]

    assert outcomes == [SendOutcome.RETRY, SendOutcome.SENT]
    assert list_access_tokens(fcm) == ["access-1", "access-2"]


async def test_refused_authorization_fails_a_batch_with_one_request(fcm, sender):
    fcm.is_authorization_refused = True

    results = await asyncio.gather(*(sender.send_message(MESSAGE) for _ in range(20)))

    assert results == [SendResult(SendOutcome.RETRY, "FCM authorization 400")] * 20
    assert fcm.token_request_count == 1


@pytest.mark.parametrize(
    ("status_code", "status", "error_code", "expected_outcome"),
    [
        (404, "NOT_FOUND", "UNREGISTERED", SendOutcome.DEAD_TOKEN),
        (404, "NOT_FOUND", None, SendOutcome.REJECTED),
        (400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", SendOutcome.REJECTED),
        (403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH", SendOutcome.REJECTED),
        (500, "INTERNAL", "INTERNAL", SendOutcome.RETRY),
    ],
)
async def test_refusal_is_classified(
    fcm, sender, status_code, status, error_code, expected_outcome
):
    fcm.add_failure(status_code, status, error_code)

    assert (await sender.send_message(MESSAGE)).outcome is expected_outcome


@pytest.mark.parametrize(
    ("status_code", "headers", "expected_seconds"),
    [
        (429, {}, 60),
        (429, {"Retry-After": "300"}, 300),
        (503, {"Retry-After": "Tue, 12 Jan 2027 14:02:00 GMT"}, 120),
        (503, {"Retry-After": "soon"}, 0),
    ],
)
async def test_retry_delay_follows_the_response(
    fcm, sender, status_code, headers, expected_seconds
):
    fcm.add_failure(status_code, "UNAVAILABLE", headers=headers)

    assert await sender.send_message(MESSAGE) == SendResult(
        SendOutcome.RETRY, f"FCM {status_code} UNAVAILABLE", dt.timedelta(seconds=expected_seconds)
    )


async def test_error_page_of_a_proxy_is_retried(fcm, sender):
    fcm.failures.append(web.Response(status=502, text="<html>Bad gateway</html>"))

    assert await sender.send_message(MESSAGE) == SendResult(SendOutcome.RETRY, "FCM 502")
