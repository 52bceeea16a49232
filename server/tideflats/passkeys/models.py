import datetime as dt
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import JSON, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, CreatedAt, UserForeignKey, UuidPrimaryKey


class CeremonyKind(StrEnum):
    REGISTRATION = "registration"
    AUTHENTICATION = "authentication"


class PasskeyRecord(Base):
    __tablename__ = "passkeys"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[dt.datetime | None]


class CeremonyRecord(Base):
    """One WebAuthn challenge. The row is deleted when a response to it is checked."""

    __tablename__ = "passkey_ceremonies"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[CeremonyKind]
    # Null for an authentication, where the passkey identifies the user.
    user_id: Mapped[UserForeignKey | None] = mapped_column(index=True)
    # The WebAuthn options in their JSON form, including the challenge.
    options: Mapped[dict[str, JsonValue]] = mapped_column(JSON)
    expires_at: Mapped[dt.datetime]
    # The rest is set only for a ceremony that the app runs on the passkey page.
    redirect_uri: Mapped[str | None]
    code_challenge: Mapped[str | None]
    credential: Mapped[dict[str, JsonValue] | None] = mapped_column(JSON)
    code_hash: Mapped[str | None] = mapped_column(unique=True)
