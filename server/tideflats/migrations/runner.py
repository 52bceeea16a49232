import asyncio

from alembic import command
from alembic.config import Config

from tideflats.core.database import Database
from tideflats.core.settings import DatabaseSettings
from tideflats.reference_data.service import install_built_in_tables


def upgrade_schema(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tideflats:migrations")
    command.upgrade(config, "head")


async def migrate_database(settings: DatabaseSettings) -> None:
    """Upgrade to the newest schema, and give a new database the built-in tables."""
    await asyncio.to_thread(upgrade_schema, settings.database_url)
    database = Database(settings)
    try:
        async with database.begin() as db:
            await install_built_in_tables(db)
    finally:
        await database.close_connections()
