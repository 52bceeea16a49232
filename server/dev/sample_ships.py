"""The fictional ships of all sample data."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class SampleShip:
    name: str
    terminal_id: str
    cargo: Literal["container", "roro", "auto", "grain", "breakbulk"]
    # The ship is at berth for `stay_days` out of every ROTATION_DAYS, from `first_day`.
    first_day: int
    stay_days: int = 3

    def is_at_berth(self, date: dt.date) -> bool:
        return (date.toordinal() - self.first_day) % ROTATION_DAYS < self.stay_days


ROTATION_DAYS = 9

SAMPLE_SHIPS = (
    SampleShip("PACIFIC HERON", "husky", "container", 0),
    SampleShip("CASCADE BRIDGE", "husky", "container", 3),
    SampleShip("ORIENT MERIDIAN", "husky", "container", 6),
    SampleShip("SALISH VOYAGER", "washington-united", "container", 1),
    SampleShip("JADE HORIZON", "washington-united", "container", 4),
    SampleShip("BUSAN ALBATROSS", "washington-united", "container", 7),
    SampleShip("EVER KESTREL", "pierce-county", "container", 2, 4),
    SampleShip("EVER SANDPIPER", "pierce-county", "container", 6, 4),
    SampleShip("KODIAK TRADER", "west-sitcum", "container", 0, 2),
    SampleShip("DENALI TRADER", "west-sitcum", "container", 4, 2),
    SampleShip("AURORA RUNNER", "tote", "roro", 2, 2),
    SampleShip("YUKON RUNNER", "tote", "roro", 7, 2),
    SampleShip("MORNING LUPINE", "blair", "auto", 1, 2),
    SampleShip("SILVER HIGHWAY", "terminal-7", "auto", 5, 2),
    SampleShip("TAHOMA SPIRIT", "east-blair-one", "breakbulk", 3),
    SampleShip("GOLDEN PALOUSE", "temco", "grain", 5, 5),
)

SAMPLE_CRUISE_SHIP_NAMES = ("GLACIER SERENADE", "NORTHERN ODYSSEY")


def list_ships_at_berth(date: dt.date) -> list[SampleShip]:
    return [ship for ship in SAMPLE_SHIPS if ship.is_at_berth(date)]
