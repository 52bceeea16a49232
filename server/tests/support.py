"""Test helpers that are not fixtures."""

import asyncio
import inspect
import io
from contextlib import contextmanager

import httpx2
import openpyxl
import socketio
from sqlalchemy import event

WAIT_TIMEOUT_SECONDS = 30


class ApiClient(httpx2.AsyncClient):
    """`user` and `token` are set on a signed-in client."""

    user = None
    token = None


class RecordingSocket:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = asyncio.Queue()
        self.client.on("*", lambda name, payload: self.events.put_nowait((name, payload)))

    async def connect_with_token(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS
        )

    async def receive_event(self):
        """Return the next event as (name, payload)."""
        return await asyncio.wait_for(self.events.get(), WAIT_TIMEOUT_SECONDS)

    async def close(self):
        await self.client.shutdown()
        if self.client.eio.http:
            await self.client.eio.http.close()


async def wait_until(predicate, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Poll `predicate`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(0.02)


@contextmanager
def record_queries(context):
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def record(_connection, _cursor, statement, *_):
        statements.append(statement)

    engines = (context.database.engine, context.database.autocommit_engine)
    for engine in engines:
        event.listen(engine.sync_engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine.sync_engine, "before_cursor_execute", record)


def build_workbook(sheets):
    """Return the bytes of an .xlsx file, given a dict of sheet name to rows."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
