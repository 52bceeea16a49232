import datetime as dt
from typing import Any

from sqlalchemy import Computed, Index
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, UuidPrimaryKey
from tideflats.core.enums import BoardKind, DispatchSession


class TapeRecord(Base):
    __tablename__ = "tapes"
    __table_args__ = (
        Index(None, "date", "session", "kind", unique=True),
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    id: Mapped[UuidPrimaryKey]
    date: Mapped[dt.date]
    session: Mapped[DispatchSession]
    kind: Mapped[BoardKind]
    published_at: Mapped[dt.datetime]
    audio_key: Mapped[str]
    duration_ms: Mapped[int]
    # Cue models by field name, in ascending order of start_ms.
    cues: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("strip(jsonb_to_tsvector('english', cues, '\"string\"'))", persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )
