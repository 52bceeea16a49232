"""Only builds the production senders. None of them is asked to send."""

import json

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from tideflats.push.messages import PushPlatform
from tideflats.push.sender import PushSettings, create_push_sender


@pytest.fixture(autouse=True)
def clear_push_environment(monkeypatch):
    for name in PushSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def serialize_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def test_no_credentials_give_no_sender():
    assert create_push_sender().senders == {}


def test_apns_credentials_give_an_ios_sender(monkeypatch, tmp_path):
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_text(serialize_key(ec.generate_private_key(ec.SECP256R1())))
    monkeypatch.setenv("APNS_KEY_FILE", str(key_file))
    monkeypatch.setenv("APNS_KEY_ID", "KEY1")
    monkeypatch.setenv("APNS_TEAM_ID", "TEAM1")
    monkeypatch.setenv("APNS_BUNDLE_ID", "app.tideflats")

    assert list(create_push_sender().senders) == [PushPlatform.IOS]


def test_service_account_gives_an_android_sender(monkeypatch, tmp_path):
    account = {
        "project_id": "port",
        "client_email": "push@example.com",
        "private_key_id": "key-1",
        "private_key": serialize_key(rsa.generate_private_key(65537, 2048)),
        "token_uri": "http://localhost/token",
    }
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(account))
    monkeypatch.setenv("FCM_SERVICE_ACCOUNT_FILE", str(account_file))

    assert list(create_push_sender().senders) == [PushPlatform.ANDROID]


def test_partial_apns_credentials_are_refused(monkeypatch):
    monkeypatch.setenv("APNS_KEY_ID", "KEY1")

    with pytest.raises(ValueError, match="Set all or none of APNS_KEY_FILE"):
        create_push_sender()
