import datetime as dt
import json
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field, JsonValue

from tideflats.auth.schemas import DEFAULT_DEVICE_NAME, DeviceName
from tideflats.core.schemas import ApiModel
from tideflats.passkeys.models import CeremonyKind

MAX_CREDENTIAL_LENGTH = 20_000


def _check_credential_size(credential: dict[str, JsonValue]) -> dict[str, JsonValue]:
    if len(json.dumps(credential)) > MAX_CREDENTIAL_LENGTH:
        raise ValueError("That passkey’s response is too large.")
    return credential


Credential = Annotated[
    dict[str, JsonValue],
    Field(description="A PublicKeyCredential in its JSON form."),
    AfterValidator(_check_credential_size),
]


class Passkey(ApiModel):
    id: uuid.UUID
    name: str
    created_at: dt.datetime
    last_used_at: dt.datetime | None


class PasskeyChallenge(ApiModel):
    ceremony_id: uuid.UUID
    options: dict[str, JsonValue]


class PasskeyAssertion(ApiModel):
    ceremony_id: uuid.UUID
    credential: Credential
    device_name: DeviceName = DEFAULT_DEVICE_NAME


class PasskeyPageRequest(ApiModel):
    redirect_uri: str = Field(max_length=200, pattern=r"^[^?#\s]+$")
    code_challenge: str = Field(
        pattern="^[A-Za-z0-9_-]{43}$", description="The S256 challenge of RFC 7636 (PKCE)."
    )


class PasskeyPageLink(ApiModel):
    page_url: str


class PasskeyCeremony(ApiModel):
    kind: CeremonyKind
    options: dict[str, JsonValue]
    redirect_uri: str


class PasskeyCredential(ApiModel):
    credential: Credential


class PasskeyCode(ApiModel):
    code: str = Field(max_length=100)


class PasskeyCodeExchange(PasskeyCode):
    code_verifier: str = Field(min_length=43, max_length=128)
    device_name: DeviceName = DEFAULT_DEVICE_NAME
