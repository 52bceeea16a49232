"""The declarative base and the connection pools."""

import datetime as dt
import enum
import uuid
from collections.abc import Iterable
from contextlib import AbstractAsyncContextManager
from itertools import islice
from typing import Annotated, Any, ClassVar

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    DateTime,
    Enum,
    ForeignKey,
    Insert,
    MetaData,
    Text,
    cast,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from tideflats.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8
INSERT_BATCH_SIZE = 1_000

# libpq parameters. TCP keepalives in both directions detect a host that vanished without closing
# its connections, so that a dead worker's lock is released in about 30 s and not in 2 hours.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "options": "-c timezone=UTC"
    " -c tcp_keepalives_idle=15 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3",
}

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserForeignKey = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CreatedAt = Annotated[dt.datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        dt.datetime: DateTime(timezone=True),
        # Stored as the member's value in a VARCHAR, so a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Database:
    """Two lazily filled pools: one for transactions and one for single statements.

    `autocommit_engine` saves the BEGIN and COMMIT round trips on hot reads. Because it is a
    separate pool, a request can use it while holding a transaction without risking a deadlock.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = _create_engine(settings, pool_pre_ping=True)
        self.autocommit_engine = _create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    def create_session(self) -> AsyncSession:
        return self._session_factory()

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a session that commits on exit and rolls back on an exception."""
        return self._session_factory.begin()

    async def close_connections(self) -> None:
        """Empty both pools. They refill on the next use."""
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


def _create_engine(settings: DatabaseSettings, **options: object) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=CONNECTION_PARAMETERS,
        hide_parameters=True,
        **options,
    )


async def acquire_transaction_lock(db: AsyncSession, name: str) -> None:
    """Wait for the advisory lock `name`, which is held until the transaction ends."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def insert_in_batches(
    db: AsyncSession, statement: Insert, rows: Iterable[dict[str, Any]]
) -> None:
    """Insert a large upload, whose `rows` all have the same keys.

    Each batch is one statement with one JSON parameter, because binding every value separately
    costs several times more. Preparing all `rows` at once would stall the event loop.
    """
    row_type = literal_column(f"NULL::{statement.table.description}", Text)
    row_iterator = iter(rows)
    while batch := list(islice(row_iterator, INSERT_BATCH_SIZE)):
        column_names = list(batch[0])
        document = cast(literal(to_json(batch).decode()), JSON)
        records = func.json_populate_recordset(row_type, document).table_valued(*column_names)
        await db.execute(statement.from_select(column_names, select(records)))
