import datetime as dt
import uuid

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base
from tideflats.core.enums import DispatchSession

# A pending list would be scanned by every search, and these tables take few writes.
_GIN_OPTIONS = {"fastupdate": "off"}


class BoardSearchRecord(Base):
    """The searchable words of a final board. A trigger on board_jobs writes it."""

    __tablename__ = "board_search"
    __table_args__ = (
        Index(None, "search_vector", postgresql_using="gin", postgresql_with=_GIN_OPTIONS),
        Index(None, "job_codes", postgresql_using="gin", postgresql_with=_GIN_OPTIONS),
    )

    board_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("boards.id", ondelete="CASCADE"), primary_key=True
    )
    job_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class PickTimesRecord(Base):
    __tablename__ = "pick_times"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    session: Mapped[DispatchSession] = mapped_column(primary_key=True)
    a_list: Mapped[str | None]
    b_list: Mapped[str | None]
    c_list: Mapped[str | None]
