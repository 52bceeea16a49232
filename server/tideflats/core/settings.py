"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "replace", "secret")


class EnvironmentSettings(BaseSettings):
    """Base of all settings classes. Validation errors omit the values, which can be secrets."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgresql://", repr=False)
    database_pool_size: int = Field(default=8, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path
    # Origin of the API and the website as clients see it, such as https://tideflats.example.
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    # The privacy page names the operator, and gives this address for requests about data.
    operator_name: str = Field(pattern=r"\S")
    operator_email: EmailStr
    cors_origins: list[str] = []
    # Shell-style patterns. The passkey page returns only to these URIs.
    passkey_redirect_uris: list[str] = ["tideflats://passkey"]
    # Shell-style patterns of origins, besides public_url, whose pages may use passkeys.
    passkey_origins: list[str] = []

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
