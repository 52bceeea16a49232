"""Passcode e-mail."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
import structlog
from pydantic import SecretStr

from tideflats.core.errors import InvalidInputError, UnavailableError
from tideflats.core.settings import EnvironmentSettings

# Below the app's 10 s request timeout, so the user sees our message.
SEND_TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_passcode(self, email: str, passcode: str) -> None:
        """Raises an ApiError if the message was not accepted for delivery."""


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_passcode(self, email: str, passcode: str) -> None:
        settings = self.settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(email, passcode),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            message = "We can’t send e-mail to that address. Check it for typos."
            raise InvalidInputError(message, fields={"email": message}) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("passcode_mail_failed", error_type=type(error).__name__)
            raise UnavailableError(
                "We couldn’t send the e-mail. Try again in a few minutes.", code="mail_unavailable"
            ) from error

    def _build_message(self, email: str, passcode: str) -> EmailMessage:
        sender = self.settings.smtp_sender
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message["Subject"] = f"{passcode} is your Tideflats code"
        message.set_content(
            f"Your Tideflats sign-in code is {passcode}.\n\n"
            "It works once, for 10 minutes.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        )
        return message
