import time_machine
from sqlalchemy import func, select

from dev.features import seed_sample_data
from tideflats.core.port_time import get_current_time
from tideflats.models import metadata


async def count_rows(db):
    return {
        name: await db.scalar(select(func.count()).select_from(table))
        for name, table in metadata.tables.items()
    }


async def test_seeding_twice_adds_nothing(context, db):
    with time_machine.travel(get_current_time(), tick=False):
        await seed_sample_data(context)
        first_counts = await count_rows(db)
        await db.commit()

        await seed_sample_data(context)

    assert first_counts["boards"] >= 56
    assert await count_rows(db) == first_counts
