import datetime as dt

from sqlalchemy import ARRAY, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from tideflats.core.database import Base, CreatedAt, UuidPrimaryKey
from tideflats.core.enums import ShiftType, WorkerClass


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str]
    worker_class: Mapped[WorkerClass | None]
    work_number: Mapped[str | None]
    default_shift: Mapped[ShiftType] = mapped_column(default=ShiftType.DAY)
    is_holiday_pay_enabled: Mapped[bool] = mapped_column(default=True)
    display_name: Mapped[str | None]
    # PushTopic values.
    muted_push_topics: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    # Setting this ends all access and frees the e-mail address for a new account.
    deleted_at: Mapped[dt.datetime | None]
