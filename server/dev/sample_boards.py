"""Generates believable boards: about 60 lines and 150 to 400 workers."""

import datetime as dt
import random

from dev.sample_ships import list_ships_at_berth
from tideflats.boards.schemas import JobInput
from tideflats.core.enums import DispatchSession

# Job code, and the range of its headcount.
Gang = tuple[tuple[str, int, int], ...]

SHIP_GANGS: dict[str, Gang] = {
    "container": (
        ("LASH", 10, 20),
        ("HUST", 8, 16),
        ("CRANE", 4, 6),
        ("TOP", 2, 4),
        ("DOCK", 3, 6),
        ("CLERK", 2, 4),
        ("SCARGO", 1, 1),
    ),
    "roro": (("HUST", 12, 20), ("LASH", 8, 14), ("FORK", 1, 3), ("CLERK", 2, 3), ("SUPV", 1, 1)),
    "auto": (("AUTO", 28, 46), ("BUS", 2, 4), ("LASH", 4, 8), ("CLERK", 1, 3), ("SUPV", 1, 1)),
    "grain": (("HOLD", 3, 5), ("DOCK", 1, 2), ("SCARGO", 1, 1)),
    "breakbulk": (("HOLD", 6, 8), ("FORK", 2, 4), ("CRANE", 2, 2), ("CLERK", 1, 2)),
}

# Terminal, note and gang of the work that has no ship.
HOUSE_GANGS: tuple[tuple[str, str | None, Gang], ...] = (
    ("husky", None, (("TRANS", 3, 6), ("SIDE", 1, 3), ("TOWER", 1, 2), ("CLERK", 3, 6))),
    ("washington-united", None, (("TOP", 3, 6), ("UT", 3, 7), ("CLERK", 2, 5), ("SWEEP", 1, 1))),
    ("pierce-county", "Rail", (("STRAD", 5, 10), ("DOCK", 2, 4))),
    ("pierce-county", None, (("REACH", 1, 2), ("TOWER", 1, 1), ("CLERK", 2, 4), ("SUPV", 1, 1))),
    ("west-sitcum", None, (("TOP", 1, 3), ("UT", 2, 4), ("CLERK", 1, 3), ("XMAN", 1, 2))),
    ("terminal-7", "Rail", (("STRAD", 4, 8), ("CLERK", 1, 2), ("DOCK", 1, 3))),
    ("tote", None, (("UT", 2, 5), ("FORK", 1, 2), ("CLERK", 1, 2))),
    ("east-blair-one", None, (("FORK", 1, 3), ("LINES", 2, 4))),
)

VESSEL_NOTES = (
    "Three cranes. Long rods on bays 22 to 38.",
    "Semi-automatic cones. Lashing bridges are two tiers high.",
    "Finishing ship, sails on the tide.",
    "Reefers aft. Gangway is at the stern.",
)

START_TIMES = {DispatchSession.DAY: "08:00", DispatchSession.NIGHT: "18:00"}


def generate_early_jobs(date: dt.date, session: DispatchSession) -> list[JobInput]:
    """The same date and session always give the same jobs."""
    generator = random.Random(f"{date} {session}")

    def create_jobs(
        terminal: str, ship_name: str | None, note: str | None, gang: Gang, start_time: str
    ) -> list[JobInput]:
        return [
            JobInput(
                terminal=terminal,
                vessel_name=ship_name,
                job_code=code,
                headcount=generator.randint(minimum, maximum),
                start_time=start_time,
                note=note if index == 0 else None,
            )
            for index, (code, minimum, maximum) in enumerate(gang)
        ]

    start_time = START_TIMES[session]
    ships = list_ships_at_berth(date)
    jobs = []
    for ship in ships:
        note = generator.choice(VESSEL_NOTES) if ship.cargo == "container" else None
        jobs += create_jobs(ship.terminal_id, ship.name, note, SHIP_GANGS[ship.cargo], start_time)
    if session is DispatchSession.NIGHT:
        hoot_gang = SHIP_GANGS["container"][:3]
        jobs += create_jobs(ships[0].terminal_id, ships[0].name, None, hoot_gang, "03:00")
    house_gangs = HOUSE_GANGS if session is DispatchSession.DAY else HOUSE_GANGS[:4]
    for terminal, note, gang in house_gangs:
        is_early_rail = note == "Rail" and session is DispatchSession.DAY
        jobs += create_jobs(terminal, None, note, gang, "07:00" if is_early_rail else start_time)
    return jobs


def revise_jobs(jobs: list[JobInput], generator: random.Random) -> list[JobInput]:
    """Change a few headcounts, drop one line and add one, as a final board does."""
    revised = [job.model_copy() for job in jobs]
    del revised[generator.randrange(len(revised) // 2, len(revised))]
    for job in (revised[0], *generator.sample(revised[1:], 4)):
        job.headcount = max(1, job.headcount + generator.choice((-2, 1, 2, 4)))
    extra_job = revised[0].model_copy(
        update={"job_code": "XMAN", "headcount": generator.randint(1, 6), "note": None}
    )
    revised.insert(3, extra_job)
    return revised
