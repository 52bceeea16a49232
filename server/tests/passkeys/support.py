"""A software authenticator, and the requests that the app and the passkey page send."""

import hashlib
import json
import secrets

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
PAGE_REQUEST = {
    "redirectUri": "tideflats://passkey",
    "codeChallenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
}

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    """Holds one passkey. Like a synced passkey, it always reports a sign count of 0."""

    def __init__(self):
        self.origin = "http://localhost:8000"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = Ed25519PrivateKey.generate()

    def create_credential(self, options):
        # A COSE key: type OKP, algorithm EdDSA, curve Ed25519.
        public_key = {1: 1, 3: -8, -1: 6, -2: self.private_key.public_key().public_bytes_raw()}
        data = (
            self._build_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(public_key)
        )
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def create_assertion(self, options):
        data = self._build_data(options["rpId"], self.flags)
        client_data = self._build_client_data("webauthn.get", options)
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self.private_key.sign(data + hashlib.sha256(client_data).digest()),
        )

    def _build_data(self, rp_id, flags):
        return hashlib.sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

    def _build_client_data(self, kind, options):
        fields = {"type": kind, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        fields = {name: bytes_to_base64url(value) for name, value in response.items()}
        return {"id": encoded_id, "rawId": encoded_id, "type": "public-key", "response": fields}


async def start_ceremony(client, start_path):
    """Return the path of the new ceremony."""
    response = await client.post(start_path, json=PAGE_REQUEST)
    page_url = response.raise_for_status().json()["pageUrl"]
    return f"/passkeys/ceremonies/{page_url.partition('#ceremony=')[2]}"


async def run_page(client, start_path, create_response):
    """Return the body with which the app redeems the page's code."""
    ceremony_path = await start_ceremony(client, start_path)
    options = (await client.get(ceremony_path)).json()["options"]
    response = await client.post(
        f"{ceremony_path}/credential", json={"credential": create_response(options)}
    )
    return {"code": response.json()["code"], "codeVerifier": CODE_VERIFIER, "deviceName": "Pixel"}


async def register_passkey(client, authenticator):
    exchange = await run_page(client, "/passkeys/registrations", authenticator.create_credential)
    return await client.post("/passkeys", json=exchange)


async def build_assertion(client, authenticator):
    """Return the body of the website's sign-in request."""
    challenge = (await client.post("/passkeys/sign-in/challenges")).json()
    credential = authenticator.create_assertion(challenge["options"])
    return {"ceremonyId": challenge["ceremonyId"], "credential": credential}


async def sign_in_directly(client, authenticator):
    assertion = await build_assertion(client, authenticator)
    return await client.post("/passkeys/sign-in/assertions", json=assertion)
