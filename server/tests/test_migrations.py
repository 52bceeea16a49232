from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from tideflats.models import metadata


def test_migrations_produce_the_schema_of_the_models(settings):
    with create_engine(settings.database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_no_foreign_key_blocks_the_deletion_of_a_user():
    blocking_keys = [
        str(key.parent)
        for table in metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users" and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []
