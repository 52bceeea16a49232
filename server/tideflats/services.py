"""The outside services that an entry point hands to the API and the worker."""

from dataclasses import dataclass

from tideflats.auth.mailer import Mailer
from tideflats.push.sender import PushSender


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    push_sender: PushSender
