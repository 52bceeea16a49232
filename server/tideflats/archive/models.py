import datetime as dt
import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base
from tideflats.core.enums import DispatchSession


class BoardSearchRecord(Base):
    """The words of a final board's lines. A trigger on board_jobs writes the rows.

    A board has a row for each of its job codes, and one with the code "" for all of its lines.
    `search_vector` also holds the lexeme `job=<code>`, so the index alone answers a search.
    """

    __tablename__ = "board_search"
    __table_args__ = (
        # A pending list would be scanned by every search, and the table takes few writes.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    board_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("boards.id", ondelete="CASCADE"), primary_key=True
    )
    job_code: Mapped[str] = mapped_column(primary_key=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class PickTimesRecord(Base):
    __tablename__ = "pick_times"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    session: Mapped[DispatchSession] = mapped_column(primary_key=True)
    a_list: Mapped[str | None]
    b_list: Mapped[str | None]
    c_list: Mapped[str | None]
