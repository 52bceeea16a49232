import uuid

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, CreatedAt


class AuditRecord(Base):
    __tablename__ = "audit_records"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The record outlives the editor's account, but no longer names them.
    editor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The account that the editor changed, if any.
    account_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    operation: Mapped[str]
    path: Mapped[str]
    details: Mapped[dict[str, str]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]
