"""Collects reports between two writes. Memory grows with the number of ships, not of messages."""

import datetime as dt
from collections import OrderedDict
from dataclasses import dataclass, field

from tideflats.vessels.ais.decoding import Report
from tideflats.vessels.status import Position

# The west coast from Baja California to Haida Gwaii. A worldwide feed stores no other positions.
MIN_LAT, MAX_LAT = 28, 56
MIN_LON, MAX_LON = -140, -114

MOVING_TRACK_INTERVAL = dt.timedelta(minutes=2)
STOPPED_TRACK_INTERVAL = dt.timedelta(minutes=10)
# Bounds each collection if a broken receiver invents MMSIs, or while the database is down.
MAX_STATION_COUNT = 20_000


@dataclass
class Batch:
    # The latest report of each kind, by MMSI.
    positions: dict[str, Report] = field(default_factory=dict)
    identities: dict[str, Report] = field(default_factory=dict)
    track_points: list[tuple[str, Position]] = field(default_factory=list)
    last_message_at: dt.datetime | None = None


@dataclass(slots=True)
class _Track:
    last_stored: Position
    last_received: Position


class ReportBuffer:
    def __init__(self) -> None:
        self.message_count = 0
        self.bad_line_count = 0
        self._batch = Batch()
        self._tracks: OrderedDict[str, _Track] = OrderedDict()

    def add_report(self, report: Report) -> None:
        self.message_count += 1
        batch, position = self._batch, report.position
        batch.last_message_at = report.received_at
        if report.identity and len(batch.identities) < MAX_STATION_COUNT:
            batch.identities[report.mmsi] = report
        if position and _is_on_west_coast(position) and len(batch.positions) < MAX_STATION_COUNT:
            batch.positions[report.mmsi] = report
            self._extend_track(report.mmsi, position)

    def take_batch(self) -> Batch:
        batch, self._batch = self._batch, Batch()
        return batch

    def _extend_track(self, mmsi: str, position: Position) -> None:
        track = self._tracks.get(mmsi)
        if track is None:
            if len(self._tracks) >= MAX_STATION_COUNT:
                self._tracks.popitem(last=False)
            self._tracks[mmsi] = _Track(position, position)
            self._add_track_point(mmsi, position)
            return

        previous, track.last_received = track.last_received, position
        is_lying_still = position.is_stopped and track.last_stored.is_stopped
        interval = STOPPED_TRACK_INTERVAL if is_lying_still else MOVING_TRACK_INTERVAL
        if position.position_at - track.last_stored.position_at < interval:
            return
        if previous.is_stopped and not position.is_stopped and previous != track.last_stored:
            self._add_track_point(mmsi, previous)  # Gives the time at which the ship left.
        self._add_track_point(mmsi, position)
        track.last_stored = position

    def _add_track_point(self, mmsi: str, position: Position) -> None:
        if len(self._batch.track_points) < MAX_STATION_COUNT:
            self._batch.track_points.append((mmsi, position))


def _is_on_west_coast(position: Position) -> bool:
    return MIN_LAT <= position.lat <= MAX_LAT and MIN_LON <= position.lon <= MAX_LON
