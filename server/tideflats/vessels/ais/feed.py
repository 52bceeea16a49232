"""Reads NMEA from each receiver over TCP, and writes what they hear in batches."""

import asyncio
import random
import time
from typing import Annotated

import structlog
from pydantic import Field, UrlConstraints
from pydantic.networks import AnyUrl

from tideflats.core.context import AppContext
from tideflats.core.errors import DATABASE_UNAVAILABLE_ERRORS
from tideflats.core.port_time import get_current_time
from tideflats.core.settings import EnvironmentSettings
from tideflats.vessels.ais.buffer import ReportBuffer
from tideflats.vessels.ais.decoding import BadLineError, NmeaDecoder
from tideflats.vessels.ais.matching import match_stations
from tideflats.vessels.ais.storage import write_batch

READ_BYTES = 16 * 1024
# A sentence has at most 82 characters, and a tag block before it about as many.
MAX_LINE_BYTES = 1024
MAX_RECONNECT_DELAY_SECONDS = 60
STATISTICS_INTERVAL_SECONDS = 300

logger = structlog.get_logger()

# 10110 is the registered port of NMEA 0183.
ReceiverAddress = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["tcp"], host_required=True, default_port=10110)
]


class AisSettings(EnvironmentSettings):
    # A JSON list such as ["tcp://receiver.example:10110"].
    ais_addresses: list[ReceiverAddress] = []
    ais_read_timeout_seconds: float = Field(default=120, gt=0)
    ais_reconnect_delay_seconds: float = Field(default=1, gt=0)
    ais_write_interval_seconds: float = Field(default=5, gt=0)


class AisFeed:
    def __init__(self, settings: AisSettings) -> None:
        self._settings = settings
        self.buffer = ReportBuffer()

    async def run_feed(self, context: AppContext) -> None:
        """Run until cancelled."""
        async with asyncio.TaskGroup() as tasks:
            for address in self._settings.ais_addresses:
                tasks.create_task(self._read_with_reconnects(address))
            tasks.create_task(self._write_periodically(context))

    async def _read_with_reconnects(self, address: AnyUrl) -> None:
        delay_seconds = self._settings.ais_reconnect_delay_seconds
        while True:
            connected_at = time.monotonic()
            try:
                await self._read_connection(address)
                reason = "closed"
            except OSError as error:  # Includes TimeoutError.
                reason = type(error).__name__
            logger.warning("ais_disconnected", host=address.host, port=address.port, reason=reason)
            if time.monotonic() - connected_at > MAX_RECONNECT_DELAY_SECONDS:
                delay_seconds = self._settings.ais_reconnect_delay_seconds
            await asyncio.sleep(delay_seconds * random.uniform(0.5, 1))
            delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

    async def _read_connection(self, address: AnyUrl) -> None:
        timeout_seconds = self._settings.ais_read_timeout_seconds
        host = (address.host or "").strip("[]")
        async with asyncio.timeout(timeout_seconds):
            reader, writer = await asyncio.open_connection(host, address.port)
        decoder = NmeaDecoder()
        partial_line = b""
        try:
            while True:
                async with asyncio.timeout(timeout_seconds):
                    data = await reader.read(READ_BYTES)
                if not data:
                    return
                *lines, partial_line = (partial_line + data).replace(b"\r", b"\n").split(b"\n")
                partial_line = partial_line[:MAX_LINE_BYTES]
                self._decode_lines(decoder, lines)
                await asyncio.sleep(0)  # Reading buffered data does not yield to other jobs.
        finally:
            writer.close()

    def _decode_lines(self, decoder: NmeaDecoder, lines: list[bytes]) -> None:
        received_at = get_current_time()
        for line in filter(None, lines):
            try:
                if report := decoder.decode_line(line, received_at):
                    self.buffer.add_report(report)
            except BadLineError:
                self.buffer.bad_line_count += 1

    async def _write_periodically(self, context: AppContext) -> None:
        logged_at = time.monotonic()
        while True:
            await asyncio.sleep(self._settings.ais_write_interval_seconds)
            batch = self.buffer.take_batch()
            try:
                async with context.database.begin() as db:
                    await write_batch(db, batch)
                    if batch.identities:
                        await match_stations(db)
            except DATABASE_UNAVAILABLE_ERRORS:
                # Ships repeat their reports within minutes, so the batch is not retried.
                logger.warning("ais_batch_dropped", position_count=len(batch.positions))
            if time.monotonic() - logged_at >= STATISTICS_INTERVAL_SECONDS:
                logged_at = time.monotonic()
                logger.info(
                    "ais_statistics",
                    message_count=self.buffer.message_count,
                    bad_line_count=self.buffer.bad_line_count,
                )
