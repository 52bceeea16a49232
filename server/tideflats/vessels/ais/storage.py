import datetime as dt
from dataclasses import asdict
from typing import Any

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.context import AppContext
from tideflats.core.port_time import get_current_time
from tideflats.vessels.ais.buffer import Batch
from tideflats.vessels.models import (
    AisStationRecord,
    FeedStatusRecord,
    TrackPointRecord,
    VesselRecord,
)

# Longer than the track on the map: a stop tells which call a ship has already made.
TRACK_RETENTION = dt.timedelta(hours=48)
STATION_RETENTION = dt.timedelta(days=7)


async def write_batch(db: AsyncSession, batch: Batch) -> None:
    if batch.last_message_at is None:
        return
    await _upsert_rows(db, FeedStatusRecord, [{"id": 1, "last_message_at": batch.last_message_at}])
    for reports in (batch.identities, batch.positions):
        rows = [
            {"mmsi": mmsi, "last_message_at": report.received_at, **asdict(fields)}
            for mmsi, report in reports.items()
            if (fields := report.identity or report.position)
        ]
        await _upsert_rows(db, AisStationRecord, rows)

    # Positions arrive before names, so only a boat that is known to be unlisted has no track.
    unlisted_mmsis = set(
        await db.scalars(
            select(AisStationRecord.mmsi).where(
                AisStationRecord.mmsi.in_({mmsi for mmsi, _ in batch.track_points}),
                AisStationRecord.name.is_not(None),
                AisStationRecord.vessel_type.is_(None),
                ~exists().where(VesselRecord.mmsi == AisStationRecord.mmsi),
            )
        )
    )
    points = [
        {
            "mmsi": mmsi,
            "position_at": position.position_at,
            "lat": position.lat,
            "lon": position.lon,
            "speed_knots": position.speed_knots,
            "is_stopped": position.is_stopped,
        }
        for mmsi, position in batch.track_points
        if mmsi not in unlisted_mmsis
    ]
    if points:
        connection = await db.connection()
        await connection.execute(insert(TrackPointRecord).on_conflict_do_nothing(), points)


async def _upsert_rows(
    db: AsyncSession, model: type[AisStationRecord | FeedStatusRecord], rows: list[dict[str, Any]]
) -> None:
    """The rows have the same keys, the first of which is the primary key."""
    if not rows:
        return
    key, *columns = rows[0]
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=[key], set_={column: statement.excluded[column] for column in columns}
    )
    # The session's bulk insert would split the rows into groups by which values are None.
    await (await db.connection()).execute(statement, rows)


async def prune_ais_data(context: AppContext) -> None:
    now = get_current_time()
    async with context.database.begin() as db:
        await db.execute(
            delete(TrackPointRecord).where(TrackPointRecord.position_at < now - TRACK_RETENTION)
        )
        await db.execute(
            delete(AisStationRecord).where(
                AisStationRecord.last_message_at < now - STATION_RETENTION,
                ~exists().where(VesselRecord.mmsi == AisStationRecord.mmsi),
            )
        )
