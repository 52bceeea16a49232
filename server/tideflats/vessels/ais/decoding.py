"""Turns NMEA lines into reports, with every "not available" value as None."""

import datetime as dt
from contextlib import suppress
from dataclasses import dataclass

from pyais.exceptions import AISBaseException
from pyais.messages import AISSentence, MessageType1, MessageType5, NMEASentenceFactory

from tideflats.vessels.enums import VesselType
from tideflats.vessels.status import Position

# Class A transponders, which every ship carries. Class B is for small boats.
POSITION_MESSAGE_TYPES = (1, 2, 3)
# Through the heading, and through the destination's first character.
MIN_POSITION_BITS = 137
MIN_STATIC_BITS = 308

SPEED_NOT_AVAILABLE = 102.3
# AIS has 10 sequence ids on each of 2 channels; more keys than this are garbage.
MAX_INCOMPLETE_MESSAGES = 64

PASSENGER_SHIP_TYPES = range(60, 70)
CARGO_AND_TANKER_SHIP_TYPES = range(70, 90)
UNSPECIFIED_SHIP_TYPES = (0, *range(90, 100))
# State ferries report the passenger type too, and some tugs the cargo type.
MIN_CRUISE_LENGTH_METERS = 180
MIN_CARGO_LENGTH_METERS = 60
MIN_UNSPECIFIED_LENGTH_METERS = 120


class BadLineError(ValueError):
    pass


@dataclass(frozen=True, slots=True)
class Identity:
    """The fields of a static report, named as in AisStationRecord."""

    name: str | None
    vessel_type: VesselType | None
    imo: str | None
    call_sign: str | None
    length_meters: int | None
    beam_meters: int | None
    draft_meters: float | None
    destination: str | None
    eta: dt.datetime | None


@dataclass(frozen=True, slots=True)
class Report:
    """Any valid message. One that the app has no use for has neither position nor identity."""

    mmsi: str
    received_at: dt.datetime
    position: Position | None = None
    identity: Identity | None = None


class NmeaDecoder:
    """Decodes the lines of one connection."""

    def __init__(self) -> None:
        self._fragments: dict[tuple[int | None, str], list[AISSentence]] = {}

    def decode_line(self, line: bytes, received_at: dt.datetime) -> Report | None:
        """Return None until a message's last part. Raises BadLineError."""
        try:
            sentence = NMEASentenceFactory.produce(line)
            if not isinstance(sentence, AISSentence) or not sentence.is_valid:
                raise BadLineError("line must be an AIS sentence with a valid checksum")
            message = self._assemble_message(sentence)
            return _create_report(message, received_at) if message else None
        except (AISBaseException, IndexError, TypeError, ValueError) as error:
            raise BadLineError(str(error)) from error

    def _assemble_message(self, sentence: AISSentence) -> AISSentence | None:
        # pyais's own queue would join a part whose sibling was lost to another ship's message.
        if sentence.frag_cnt == 1:
            return sentence
        key = (sentence.seq_id, sentence.channel)
        earlier_parts = self._fragments.pop(key, [])
        parts = [sentence] if sentence.frag_num == 1 else [*earlier_parts, sentence]
        if len(parts) != sentence.frag_num or parts[0].frag_cnt != sentence.frag_cnt:
            raise BadLineError(f"part {sentence.frag_num} arrived without its earlier parts")
        if len(parts) == sentence.frag_cnt:
            return AISSentence.assemble_from_iterable(parts)
        if len(self._fragments) >= MAX_INCOMPLETE_MESSAGES:
            self._fragments.clear()
        self._fragments[key] = parts
        return None


def _create_report(sentence: AISSentence, received_at: dt.datetime) -> Report:
    message = sentence.decode()
    mmsi = f"{message.mmsi:09d}"
    bit_count = len(sentence.payload) * 6
    if sentence.ais_id in POSITION_MESSAGE_TYPES and isinstance(message, MessageType1):
        if bit_count < MIN_POSITION_BITS:
            raise BadLineError(f"a position needs {MIN_POSITION_BITS} bits, got {bit_count}")
        return Report(mmsi, received_at, position=_read_position(message, received_at))
    if isinstance(message, MessageType5):
        if bit_count < MIN_STATIC_BITS:
            raise BadLineError(f"a static report needs {MIN_STATIC_BITS} bits, got {bit_count}")
        return Report(mmsi, received_at, identity=_read_identity(message, received_at))
    return Report(mmsi, received_at)


def _read_position(message: MessageType1, received_at: dt.datetime) -> Position | None:
    if abs(message.lat) > 90 or abs(message.lon) > 180:
        return None
    return Position(
        lat=message.lat,
        lon=message.lon,
        position_at=received_at,
        speed_knots=message.speed if message.speed < SPEED_NOT_AVAILABLE else None,
        course=message.course if message.course < 360 else None,
        heading=message.heading if message.heading < 360 else None,
        navigation_status=int(message.status),
    )


def _read_identity(message: MessageType5, received_at: dt.datetime) -> Identity:
    length_meters = message.to_bow + message.to_stern
    return Identity(
        name=" ".join(message.shipname.split()) or None,
        vessel_type=classify_vessel(int(message.ship_type), length_meters),
        imo=str(message.imo) if 1_000_000 <= message.imo <= 9_999_999 else None,
        call_sign=message.callsign or None,
        length_meters=length_meters or None,
        beam_meters=message.to_port + message.to_starboard or None,
        draft_meters=message.draught or None,
        destination=message.destination or None,
        eta=resolve_eta(message.month, message.day, message.hour, message.minute, received_at),
    )


def classify_vessel(ship_type: int, length_meters: int) -> VesselType | None:
    """Return None for a boat that is never listed. A length of 0 is "not available"."""
    if ship_type in PASSENGER_SHIP_TYPES and length_meters >= MIN_CRUISE_LENGTH_METERS:
        return VesselType.CRUISE
    if ship_type in CARGO_AND_TANKER_SHIP_TYPES and not 0 < length_meters < MIN_CARGO_LENGTH_METERS:
        return VesselType.CARGO
    if ship_type in UNSPECIFIED_SHIP_TYPES and length_meters >= MIN_UNSPECIFIED_LENGTH_METERS:
        return VesselType.CARGO
    return None


def resolve_eta(
    month: int, day: int, hour: int, minute: int, now: dt.datetime
) -> dt.datetime | None:
    """An AIS ETA is UTC and has no year: take the nearest. "Not available" is not a valid date."""
    candidates = []
    for year in (now.year - 1, now.year, now.year + 1):
        with suppress(ValueError):
            candidates.append(dt.datetime(year, month, day, hour, minute, tzinfo=dt.UTC))
    return min(candidates, key=lambda eta: abs(eta - now), default=None)
