import uuid
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UserForeignKey


class RecordType(StrEnum):
    SHIFT = "shift"
    PAY_STUB = "payStub"


class TimebookBackup(Base):
    """An account's cloud copy. Every write to its records first locks this row."""

    __tablename__ = "timebook_backups"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    epoch: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    # The highest sequence number assigned to a record.
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    key_id: Mapped[str]
    revision: Mapped[int]
    salt: Mapped[bytes]
    memory_kib: Mapped[int]
    pass_count: Mapped[int]
    wrapped_key: Mapped[bytes]


class TimebookRecord(Base):
    __tablename__ = "timebook_records"
    __table_args__ = (
        Index(None, "user_id", "sequence", unique=True),
        Index(None, "user_id", "record_type", postgresql_where=text("NOT deleted")),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("timebook_backups.user_id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    format_version: Mapped[int]
    record_type: Mapped[RecordType]
    # Milliseconds since the epoch. It is associated data, so it must round-trip exactly.
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted: Mapped[bool]
    ciphertext: Mapped[bytes]
