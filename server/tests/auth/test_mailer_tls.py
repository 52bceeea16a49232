"""Passcode delivery as in production: STARTTLS with a verified certificate, then a login."""

import asyncio
import datetime as dt
import ipaddress
import ssl

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.processes import LOOPBACK_HOST
from tideflats.auth.mailer import SmtpMailer, SmtpSettings
from tideflats.core.errors import UnavailableError


class Inbox:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


def check_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (b"codes", b"correct")
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP")
    now, margin = dt.datetime.now(dt.UTC), dt.timedelta(days=1)
    address = x509.IPAddress(ipaddress.ip_address(LOOPBACK_HOST))
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - margin, now + margin)
        .add_extension(x509.SubjectAlternativeName([address]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "smtp.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)
    return path


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def send_passcode(inbox, certificate_path):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)

    def create_protocol():
        return SMTP(
            inbox,
            hostname="localhost",
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=check_login,
        )

    server = await asyncio.get_running_loop().create_server(create_protocol, LOOPBACK_HOST, 0)

    async def send(password):
        settings = SmtpSettings(
            smtp_host=LOOPBACK_HOST,
            smtp_port=server.sockets[0].getsockname()[1],
            smtp_username="codes",
            smtp_password=password,
            smtp_sender="codes@example.com",
        )
        await SmtpMailer(settings).send_passcode("pat@example.com", "123456")

    yield send
    server.close()


@pytest.fixture
def trust_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.mark.usefixtures("trust_certificate")
async def test_passcode_is_delivered_after_starttls_and_login(send_passcode, inbox):
    await send_passcode("correct")

    assert inbox.recipients == ["pat@example.com"]


@pytest.mark.usefixtures("trust_certificate")
async def test_wrong_smtp_password_makes_mail_unavailable(send_passcode):
    with pytest.raises(UnavailableError):
        await send_passcode("wrong")


async def test_untrusted_certificate_makes_mail_unavailable(send_passcode):
    with pytest.raises(UnavailableError):
        await send_passcode("correct")
