from sqlalchemy.orm import Mapped

from tideflats.core.database import Base, UuidPrimaryKey


class ContactRecord(Base):
    __tablename__ = "contacts"

    id: Mapped[UuidPrimaryKey]
    committee: Mapped[str]
    role: Mapped[str]
    name: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    sort_order: Mapped[int]
