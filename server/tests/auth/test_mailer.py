"""Passcode delivery through a real SMTP server on loopback."""

import asyncio
import dataclasses
import email
import email.policy
import re

import pytest
from aiosmtpd.smtp import SMTP

from dev.processes import LOOPBACK_HOST
from tideflats.auth.mailer import SmtpMailer, SmtpSettings

REFUSED_ADDRESS = "nobody@example.com"


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == REFUSED_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_server(inbox):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), LOOPBACK_HOST, 0)
    yield server
    server.close()


@pytest.fixture
def smtp_settings(smtp_server):
    return SmtpSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_server.sockets[0].getsockname()[1],
        smtp_security="none",
        smtp_sender="Tideflats <codes@example.com>",
    )


@pytest.fixture
def services(services, smtp_settings):
    return dataclasses.replace(services, mailer=SmtpMailer(smtp_settings))


def request_passcode(client, address="pat@example.com"):
    return client.post("/auth/passcodes", json={"email": address})


def sign_in_with_message(client, message):
    passcode = re.search(r"\d{6}", message.get_content())[0]
    return client.post("/auth/sessions", json={"email": message["To"], "passcode": passcode})


async def test_mailed_passcode_signs_in(client, inbox):
    await request_passcode(client)

    response = await sign_in_with_message(client, inbox.messages[0])

    assert response.json()["profile"]["email"] == "pat@example.com"


async def test_stopped_smtp_server_gives_a_clear_message(client, smtp_server):
    smtp_server.close()

    response = await request_passcode(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_failed_resend_keeps_the_previous_passcode(client, smtp_server, inbox):
    await request_passcode(client)
    smtp_server.close()
    await request_passcode(client)

    assert (await sign_in_with_message(client, inbox.messages[0])).status_code == 201


async def test_smtp_outage_does_not_use_up_the_request_limit(client, smtp_server):
    smtp_server.close()

    responses = [await request_passcode(client) for _ in range(7)]

    assert {response.status_code for response in responses} == {503}


async def test_refused_recipient_is_a_field_error(client):
    response = await request_passcode(client, REFUSED_ADDRESS)

    assert list(response.json()["fields"]) == ["email"]


async def test_passcode_is_not_sent_in_clear_when_starttls_is_required(
    client, smtp_settings, inbox
):
    smtp_settings.smtp_security = "starttls"

    response = await request_passcode(client)

    assert (response.status_code, inbox.messages) == (503, [])
