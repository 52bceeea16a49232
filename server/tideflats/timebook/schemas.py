import base64
import uuid
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema, field_validator

from tideflats.core.schemas import ApiModel
from tideflats.timebook.models import RecordType

MAX_BATCH_SIZE = 100
MAX_RECORD_BYTES = 4096
MAX_SAFE_INTEGER = 2**53 - 1
MAX_INT32 = 2**31 - 1

MIN_MEMORY_KIB = 19 * 1024
MIN_PASS_COUNT = 2
MAX_COST_FACTOR = 8


def _decode_base64(value: object) -> object:
    """Decode text from a request. Bytes come from the database and are already decoded."""
    if not isinstance(value, str):
        return value
    try:
        return base64.b64decode(value, validate=True)
    except ValueError:
        raise ValueError("This value is not valid base64.") from None


_FROM_BASE64 = BeforeValidator(_decode_base64)
_TO_BASE64 = PlainSerializer(lambda value: base64.b64encode(value).decode(), when_used="json")
_BASE64_SCHEMA = WithJsonSchema({"type": "string", "contentEncoding": "base64"})

Base64Bytes = Annotated[bytes, _FROM_BASE64, _TO_BASE64, _BASE64_SCHEMA]
KeyId = Annotated[str, Field(pattern="^[0-9a-f]{32}$")]


class BackupKey(ApiModel):
    """The data key, encrypted under a key that Argon2id derives from the passphrase."""

    key_id: KeyId
    revision: int = Field(ge=1, le=MAX_INT32, description="Raised by each passphrase change.")
    salt: Base64Bytes = Field(min_length=16, max_length=16)
    memory_kib: int = Field(ge=MIN_MEMORY_KIB, le=MIN_MEMORY_KIB * MAX_COST_FACTOR)
    pass_count: int = Field(ge=MIN_PASS_COUNT, le=MIN_PASS_COUNT * MAX_COST_FACTOR)
    wrapped_key: Base64Bytes = Field(min_length=72, max_length=72)


class CloudCopy(ApiModel):
    key: BackupKey
    epoch: uuid.UUID
    sequence: int = Field(description="The cursor of a client that has pulled every record.")
    shift_count: int


class BackupOverview(ApiModel):
    user_id: uuid.UUID
    server_time: int = Field(description="Milliseconds since the epoch.")
    cloud_copy: CloudCopy | None


class BackupCreation(ApiModel):
    user_id: uuid.UUID = Field(description="The account that the key was wrapped for.")
    key: BackupKey


class CloudCopyReference(ApiModel):
    """The cloud copy that the client expects. A mismatch gets 409."""

    key_id: KeyId
    epoch: uuid.UUID


class BackupKeyUpdate(CloudCopyReference):
    key: BackupKey


class EncryptedRecord(ApiModel):
    id: uuid.UUID
    format_version: int = Field(ge=1, le=MAX_INT32)
    record_type: RecordType
    updated_at: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    deleted: bool
    ciphertext: Base64Bytes = Field(min_length=1, max_length=MAX_RECORD_BYTES)


class RecordPageQuery(CloudCopyReference):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)


class RecordPage(ApiModel):
    records: list[EncryptedRecord]
    cursor: int
    has_more: bool


class RecordBatch(CloudCopyReference):
    records: list[EncryptedRecord] = Field(min_length=1, max_length=MAX_BATCH_SIZE)

    @field_validator("records")
    @classmethod
    def reject_repeated_ids(cls, records: list[EncryptedRecord]) -> list[EncryptedRecord]:
        if len({record.id for record in records}) < len(records):
            raise ValueError("A batch may hold each record only once.")
        return records


class RecordBatchResult(ApiModel):
    winners: list[EncryptedRecord] = Field(description="Stored records that beat pushed ones.")
    previous_sequence: int = Field(description="A client at this cursor may skip to `sequence`.")
    sequence: int
