import datetime as dt
import uuid
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tideflats.core.database import Base, UuidPrimaryKey
from tideflats.core.enums import BoardKind, DispatchSession


class JobRecord(Base):
    __tablename__ = "board_jobs"
    __table_args__ = (Index(None, "board_id", "position", unique=True),)

    id: Mapped[UuidPrimaryKey]
    board_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"))
    position: Mapped[int]
    terminal_id: Mapped[str] = mapped_column(ForeignKey("terminals.id"))
    vessel_name: Mapped[str | None]
    job_code: Mapped[str | None] = mapped_column(ForeignKey("job_codes.code"))
    title: Mapped[str]
    headcount: Mapped[int]
    start_time: Mapped[str]
    minutes: Mapped[int | None]
    ot_minutes: Mapped[int | None]
    pay_lines: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    note: Mapped[str | None]


class BoardRecord(Base):
    """One published version. Only `is_current` and `withdrawn_at` ever change."""

    __tablename__ = "boards"
    __table_args__ = (
        Index(None, "session", "date", "kind", unique=True, postgresql_where=text("is_current")),
        Index(None, "date", "published_at"),
    )

    id: Mapped[UuidPrimaryKey]
    date: Mapped[dt.date]
    session: Mapped[DispatchSession]
    kind: Mapped[BoardKind]
    published_at: Mapped[dt.datetime]
    # The newest version of its date, session and kind that is not withdrawn.
    is_current: Mapped[bool]
    withdrawn_at: Mapped[dt.datetime | None]
    headcount: Mapped[int]
    # The early board that a final board is compared with, fixed at publication.
    early_board_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("boards.id"))
    # View-only, because publishing inserts the jobs in bulk.
    jobs: Mapped[list[JobRecord]] = relationship(
        lazy="raise", order_by=JobRecord.position, viewonly=True
    )
