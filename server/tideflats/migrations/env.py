from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from tideflats.core.database import CONNECTION_PARAMETERS
from tideflats.core.settings import DatabaseSettings
from tideflats.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(database_url, poolclass=NullPool, connect_args=CONNECTION_PARAMETERS)

with engine.begin() as connection:
    # Serialises deployments that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("migrate", 0))))
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
