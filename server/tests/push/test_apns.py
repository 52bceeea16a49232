import asyncio
import datetime as dt

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from dev.processes import LOOPBACK_HOST, find_free_port
from tests.push.gateway_mocks import ApnsMock
from tests.push.support import build_message
from tideflats.push.apns import ApnsCredentials, ApnsSender
from tideflats.push.messages import PushPlatform, SendOutcome, SendResult

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PUBLIC_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
CREDENTIALS = ApnsCredentials(jwt.Key.load(PRIVATE_KEY, "ES256"), "KEY1", "TEAM1", "app.tideflats")
MESSAGE = build_message(PushPlatform.IOS, expires_at=dt.datetime(2027, 1, 12, 20, tzinfo=dt.UTC))


@pytest.fixture
def apns():
    return ApnsMock()


@pytest.fixture
async def sender(apns):
    server = await asyncio.get_running_loop().create_server(apns.create_protocol, LOOPBACK_HOST, 0)
    sender = ApnsSender(CREDENTIALS, f"http://{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}")
    async with server, sender.client:
        yield sender


def list_provider_tokens(apns):
    return [request.headers["authorization"].removeprefix("bearer ") for request in apns.requests]


async def test_payload_has_the_text_and_the_data_where_the_app_reads_them(apns, sender):
    await sender.send_message(MESSAGE)

    assert apns.requests[0].body == {
        "aps": {
            "alert": {"title": "Final Day board is up", "body": "212 jobs for Tuesday, Jan 12"},
            "sound": "default",
            "thread-id": "dayBoard",
        },
        "body": {"boardId": "board-1"},
    }


async def test_headers_name_the_device_app_expiry_and_collapse_id(apns, sender):
    await sender.send_message(MESSAGE)

    request = apns.requests[0]
    assert request.path == f"/3/device/{MESSAGE.token}"
    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "app.tideflats",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1799784000",
        "apns-collapse-id": "board:2027-01-12:Day",
    }


async def test_provider_token_is_signed_with_the_teams_key(apns, sender):
    await sender.send_message(MESSAGE)

    token = jwt.decode_complete(list_provider_tokens(apns)[0], PUBLIC_KEY)
    assert (token["header"]["kid"], token["payload"]["iss"]) == ("KEY1", "TEAM1")


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (55, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    apns, sender, time_machine, elapsed_minutes, expected_token_count
):
    await sender.send_message(MESSAGE)
    time_machine.move_to(dt.datetime.now(dt.UTC) + dt.timedelta(minutes=elapsed_minutes))

    await sender.send_message(MESSAGE)

    assert len(set(list_provider_tokens(apns))) == expected_token_count


async def test_expired_provider_token_is_replaced(apns, sender):
    apns.failures.append((403, "ExpiredProviderToken"))

    outcomes = [(await sender.send_message(MESSAGE)).outcome for _ in range(2)]

    assert outcomes == [SendOutcome.RETRY, SendOutcome.SENT]
    assert len(set(list_provider_tokens(apns))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome", "expected_delay_minutes"),
    [
        (410, "Unregistered", SendOutcome.DEAD_TOKEN, 0),
        (410, "ExpiredToken", SendOutcome.DEAD_TOKEN, 0),
        (400, "BadDeviceToken", SendOutcome.REJECTED, 0),
        (403, "InvalidProviderToken", SendOutcome.REJECTED, 0),
        (429, "TooManyRequests", SendOutcome.RETRY, 0),
        (500, "InternalServerError", SendOutcome.RETRY, 15),
        (503, "Shutdown", SendOutcome.RETRY, 15),
    ],
)
async def test_refusal_is_classified(
    apns, sender, status, reason, expected_outcome, expected_delay_minutes
):
    apns.failures.append((status, reason))

    assert await sender.send_message(MESSAGE) == SendResult(
        expected_outcome, f"APNs {status} {reason}", dt.timedelta(minutes=expected_delay_minutes)
    )


async def test_full_batch_is_sent_on_a_connection_that_starts_with_one_stream(sender):
    results = await asyncio.gather(*(sender.send_message(MESSAGE) for _ in range(100)))

    assert results == [SendResult(SendOutcome.SENT)] * 100


async def test_refused_connection_is_retried():
    sender = ApnsSender(CREDENTIALS, f"http://{LOOPBACK_HOST}:{find_free_port()}")

    async with sender.client:
        result = await sender.send_message(MESSAGE)

    assert result == SendResult(SendOutcome.RETRY, "APNs ConnectError")
