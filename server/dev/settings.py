"""Settings for development. Environment variables override these defaults."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator

from tideflats.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


class DevSettings(Settings):
    database_url: str = Field("postgresql://localhost/tideflats_dev", pattern=r"^postgresql://")
    database_pool_size: int = 4
    # Production refuses this value, because it contains "secret".
    secret_key: SecretStr = SecretStr("development-secret-known-to-every-clone")
    media_directory: Path = SERVER_DIRECTORY / ".media"
    public_url: str = "http://localhost:8000"
    operator_name: str = "Example Operator LLC"
    operator_email: str = "privacy@example.com"
    cors_origins: list[str] = ["*"]
    passkey_redirect_uris: list[str] = ["tideflats://passkey", "exp://*", "http://localhost:*"]
    passkey_origins: list[str] = ["http://localhost:*"]

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        return secret_key
