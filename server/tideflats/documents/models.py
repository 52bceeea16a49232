import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped

from tideflats.core.database import Base, UuidPrimaryKey


class DocumentKind(StrEnum):
    RULE = "rule"
    CONTRACT = "contract"
    SAFETY = "safety"


class DocumentRecord(Base):
    __tablename__ = "documents"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[DocumentKind]
    title: Mapped[str]
    body: Mapped[str]
    updated_at: Mapped[dt.datetime]
