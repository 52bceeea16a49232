import datetime as dt
import re
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field

from tideflats.accounts.schemas import EmailAddress, Profile
from tideflats.core.schemas import ApiModel

DEFAULT_DEVICE_NAME = "Unknown device"
MAX_DEVICE_NAME_LENGTH = 80


def _normalize_passcode(passcode: str) -> str:
    digits = re.sub(r"[\s-]", "", passcode)
    if not re.fullmatch("[0-9]{6}", digits):
        raise ValueError("Enter the 6-digit code from the e-mail.")
    return digits


def _normalize_device_name(name: str) -> str:
    return name[:MAX_DEVICE_NAME_LENGTH] or DEFAULT_DEVICE_NAME


# Shortened, not refused: the user does not type it, so it must never block a sign-in.
DeviceName = Annotated[str, AfterValidator(_normalize_device_name)]


class PasscodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    passcode: Annotated[str, Field(examples=["123456"]), AfterValidator(_normalize_passcode)]
    device_name: DeviceName = DEFAULT_DEVICE_NAME


class SignInResult(ApiModel):
    token: str
    profile: Profile


class SignedInDevice(ApiModel):
    id: uuid.UUID
    device_name: str
    created_at: dt.datetime
    last_seen_at: dt.datetime
    is_current: bool
