"""Sample ships, calls, tracks and photos, and the job that keeps the ships moving."""

import datetime as dt
import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import SUBSCRIBER, get_or_create_dev_user
from dev.ais_simulator import encode_broadcast, list_positions, run_simulated_feed
from dev.sample_photos import draw_ship_picture
from dev.sample_voyages import SIMULATED_SHIPS, SimulatedShip, list_calls
from tideflats.core.context import AppContext
from tideflats.core.jobs import ContinuousJob, Job
from tideflats.core.port_time import get_current_time, get_port_date
from tideflats.vessels.ais.buffer import ReportBuffer
from tideflats.vessels.ais.decoding import NmeaDecoder, Report
from tideflats.vessels.ais.matching import match_stations
from tideflats.vessels.ais.storage import write_batch
from tideflats.vessels.calls import create_vessel_record
from tideflats.vessels.enums import VesselType
from tideflats.vessels.models import VesselCallRecord, VesselRecord
from tideflats.vessels.photos.service import add_photo
from tideflats.vessels.radar import TRACK_DURATION

SCHEDULE_SPAN = dt.timedelta(days=45)
TRACK_STEP_SECONDS = 300
PHOTOGRAPHED_SHIP_COUNT = 2
PHOTOS_PER_SHIP = 3

OPERATORS = ("Example Ocean Line", "Sample Maritime", "Fictional Freight")
FLAGS = ("Panama", "Singapore", "Marshall Islands", "United States")
LASHING_NOTES = {
    "Containers": "Semi-automatic twistlocks on deck. Short rods to the second tier, long rods "
    "to the third on the outboard stacks.\n\nLashing bridges aft of the house are tight. Gear "
    "bins are at bays 22 and 46.",
    "Autos": "Four straps a car, six on the ramps. Decks 5 and 7 are liftable, so mind your head.",
    "Trailers": "Roloc boxes at the kingpin and two chains aft. Chock every trailer on the ramps.",
}


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        vessels = {vessel.name: vessel for vessel in await db.scalars(select(VesselRecord))}
        new_vessels = [
            _create_vessel(index, ship)
            for index, ship in enumerate(SIMULATED_SHIPS)
            if ship.name not in vessels
        ]
        db.add_all(new_vessels)
        await db.flush()
        await _seed_calls(db, vessels | {vessel.name: vessel for vessel in new_vessels})
        await _seed_tracks(db)

        uploader = await get_or_create_dev_user(db, SUBSCRIBER.email)
        for vessel in new_vessels[:PHOTOGRAPHED_SHIP_COUNT]:
            for index in range(PHOTOS_PER_SHIP):
                await add_photo(db, context.media, vessel.id, uploader.id, draw_ship_picture(index))


def _create_vessel(index: int, ship: SimulatedShip) -> VesselRecord:
    """The MMSI is left for the feed to match by name."""
    vessel_type = VesselType.CRUISE if ship.is_cruise else VesselType.CARGO
    vessel = create_vessel_record(ship.name, vessel_type)
    vessel.cargo = ship.cargo
    vessel.operator = OPERATORS[index % len(OPERATORS)]
    vessel.flag = FLAGS[index % len(FLAGS)]
    vessel.year_built = 2006 + index * 7 % 18
    vessel.length_meters = ship.length_meters
    vessel.beam_meters = ship.length_meters // 14 * 2
    vessel.lashing_notes = LASHING_NOTES.get(ship.cargo)
    return vessel


async def _seed_calls(db: AsyncSession, vessels: dict[str, VesselRecord]) -> None:
    today = get_port_date()
    rows = [
        {
            "id": uuid.uuid5(vessels[ship.name].id, arrive.isoformat()),
            "vessel_id": vessels[ship.name].id,
            "terminal_id": ship.terminal_id,
            "arrive": arrive,
            "depart": depart,
            "voyage": f"{arrive.toordinal() // ship.period_days % 1000:03d}E",
            "is_manual": False,
        }
        for ship in SIMULATED_SHIPS
        for arrive, depart in list_calls(ship, today - SCHEDULE_SPAN, today + SCHEDULE_SPAN)
    ]
    await db.execute(insert(VesselCallRecord).on_conflict_do_nothing(), rows)


async def _seed_tracks(db: AsyncSession) -> None:
    """Replay the last day, so that tracks and statuses are complete from the start."""
    now = get_current_time()
    last_step = int(now.timestamp()) // TRACK_STEP_SECONDS
    step_count = int(TRACK_DURATION.total_seconds()) // TRACK_STEP_SECONDS
    buffer, decoder = ReportBuffer(), NmeaDecoder()
    for step in range(last_step - step_count, last_step):
        instant = dt.datetime.fromtimestamp(step * TRACK_STEP_SECONDS, dt.UTC)
        for mmsi, position in list_positions(instant).items():
            buffer.add_report(Report(mmsi, instant, position))
    for line in encode_broadcast(now):
        if report := decoder.decode_line(line, now):
            buffer.add_report(report)
    await write_batch(db, buffer.take_batch())
    await match_stations(db)


def create_jobs() -> list[Job]:
    return [ContinuousJob(run_simulated_feed)]
