"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings
from tideflats.core.database import CONNECT_TIMEOUT_SECONDS


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        _replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    name = f"tideflats_temporary_{uuid.uuid4().hex[:12]}"
    database_url = _replace_database_name(DevSettings().database_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
