"""The schedule has no MMSI, so ships are matched by name."""

import re

from tideflats.core.tables.cells import parse_text, quote_cell
from tideflats.core.text import normalize_name

MAX_NAME_LENGTH = 100

_MOTOR_VESSEL_PREFIX = re.compile(r"^\s*m[/.]?v(\.\s*|\s+)", re.IGNORECASE)


def normalize_vessel_name(name: str) -> str:
    """ "M/V Ever-Lucid" and "EVER LUCID" are equal."""
    return normalize_name(_MOTOR_VESSEL_PREFIX.sub("", name))


def parse_vessel_name(text: str) -> str:
    if not text:
        raise ValueError("Enter the ship’s name.")
    if not normalize_vessel_name(text):
        raise ValueError(f"{quote_cell(text)} isn’t a ship’s name.")
    return parse_text(text, max_length=MAX_NAME_LENGTH)
