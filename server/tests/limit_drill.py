"""Sends each limit's largest legal input, and far more, to a production API process.

Usage: python -m tests.limit_drill [NAME_PART]. Each case gets a new process with capped memory.
Needs Linux, for prlimit and /proc.
"""

import asyncio
import io
import json
import re
import resource
import secrets
import sys
import time
import uuid
import wave
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
from PIL import Image

from dev.accounts import EDITOR, get_or_create_dev_user
from dev.app import create_dev_services
from dev.databases import create_temporary_database
from dev.processes import build_production_environment, find_free_port, start_api, stop_process
from dev.settings import DevSettings
from tests.boards.builders import build_board_input, build_job
from tests.support import build_workbook
from tests.timebook.support import (
    KEY_ID,
    build_key,
    build_record,
    encode_base64,
    insert_live_records,
)
from tideflats.auth.sessions import create_session
from tideflats.core.context import create_context
from tideflats.core.uploads import MEGABYTE
from tideflats.migrations.runner import migrate_database
from tideflats.timebook.models import TimebookBackup
from tideflats.timebook.schemas import BackupKey

MEMORY_CAP_BYTES = 1024 * MEGABYTE
TIMEOUT_SECONDS = 60

IDENTITY = "date=2026-01-05&session=Day&kind=final"
BOARD = f"/boards/table?{IDENTITY}"
SPINS = "/spin-sheets?weekStart=2026-01-03"
PHOTOS = "/vessels/{vessel_id}/photos"
TAPES = f"/tapes?{IDENTITY}"
RECORDS = "/timebook/records"
EPOCH = uuid.uuid4()
STORED_RECORD_COUNT = 49_950
SPIN_HEADER = ["reg", "class", "sat", "sun", "mon", "tue", "wed", "thu", "fri"]


def build_board_json(byte_count):
    """The jobs take 98% of a megabyte, and trailing spaces the rest of `byte_count`."""
    jobs = [build_job(vesselName=f"Ship {index}", note="é" * 455) for index in range(1_000)]
    content = json.dumps(build_board_input(*jobs), ensure_ascii=False).encode().ljust(byte_count)
    return {"content": content, "headers": {"Content-Type": "application/json"}}


def build_batch(record_count, byte_count=128, *, deleted=False):
    ciphertext = encode_base64(secrets.token_bytes(byte_count))
    records = [build_record(ciphertext=ciphertext, deleted=deleted) for _ in range(record_count)]
    return {"json": {"keyId": KEY_ID, "epoch": str(EPOCH), "records": records}}


def build_csv(header, row, count):
    lines = (row.format(1_000_000 + index) for index in range(count))
    return {"content": "\n".join([header, *lines]).encode()}


def build_spin_workbook(row_count):
    rows = [[1_000_000 + index, "A", *[index % 999 + 1] * 7] for index in range(row_count)]
    return {"content": build_workbook({"A": [SPIN_HEADER, *rows]})}


def build_photo(width, height, image_format, min_byte_count=0):
    buffer = io.BytesIO()
    Image.new("RGB", (width, height), "navy").save(buffer, image_format)
    return {"content": buffer.getvalue().ljust(min_byte_count, b"\0")}


def build_tape(megabytes):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as audio:
        audio.setparams((2, 2, 44_100, 0, "NONE", ""))
        audio.writeframes(bytes(megabytes * MEGABYTE - 1024))
    return {"files": {"audio": ("tape.wav", buffer.getvalue())}, "data": {"transcript": "Day."}}


def build_endless_stream():
    async def generate_chunks():
        for _ in range(2 * 1024):
            yield bytes(MEGABYTE)

    return {"content": generate_chunks()}


def repeat_bytes(pattern):
    return {"content": pattern * (10 * MEGABYTE // len(pattern))}


# Name, path, a function that builds the request's arguments, and the expected status.
CASES = (
    ("JSON, 1 MB", "/boards", lambda: build_board_json(MEGABYTE), 200),
    ("JSON, 1 MB and 1 byte", "/boards", lambda: build_board_json(MEGABYTE + 1), 413),
    ("JSON, 2 GB stream", "/auth/passcodes", build_endless_stream, 413),
    ("JSON, 300,000 bad jobs", "/boards", lambda: {"json": {"jobs": [{}] * 300_000}}, 422),
    # Tombstones, so that these cases do not reach the limit on live records.
    ("sync, 100 records of 4 KB", RECORDS, lambda: build_batch(100, 4_096, deleted=True), 200),
    ("sync, 101 records", RECORDS, lambda: build_batch(101, deleted=True), 422),
    ("sync, 3,000 records", RECORDS, lambda: build_batch(3_000, deleted=True), 422),
    ("sync, 100,000 records", RECORDS, lambda: build_batch(100_000, deleted=True), 413),
    ("sync, a record of 4,097 bytes", RECORDS, lambda: build_batch(1, 4_097, deleted=True), 422),
    ("sync, a record of 700 KB", RECORDS, lambda: build_batch(1, 700_000, deleted=True), 422),
    # If this refusal stored any record, the next case would fail.
    ("sync, live record 50,050", RECORDS, lambda: build_batch(100), 422),
    ("sync, live record 50,000", RECORDS, lambda: build_batch(50), 200),
    ("table, 2 GB stream", BOARD, build_endless_stream, 413),
    ("table, 10 MB of commas", BOARD, lambda: repeat_bytes(b","), 422),
    ("table, 10 MB of blank lines", BOARD, lambda: repeat_bytes(b"\n"), 422),
    ("table, 10 MB in one row", BOARD, lambda: repeat_bytes(b"ab,"), 422),
    ("table, 5 million rows", BOARD, lambda: repeat_bytes(b"a\n"), 422),
    (
        "table, 50,000 spin rows",
        SPINS,
        lambda: build_csv(",".join(SPIN_HEADER), "{},A,1,2,3,4,5,6,7", 50_000),
        200,
    ),
    (
        "table, 50,000 bad spin rows",
        SPINS,
        lambda: build_csv(",".join(SPIN_HEADER), "{},A,x,x,x,x,x,x,x", 50_000),
        422,
    ),
    (
        "table, 50,000 lift rows",
        "/lift-list",
        lambda: build_csv("reg,last_name,class,status", "{},Sample,B,Certified", 50_000),
        200,
    ),
    (
        "table, 50,000 clerk rows",
        "/clerk-earnings",
        lambda: build_csv("reg,period_start,hours,earnings", "{},1/3/2026,40,2354.00", 50_000),
        200,
    ),
    (
        "table, 50,000 rows in 10 MB",
        "/lift-list",
        lambda: build_csv(
            "reg,last,class,status,remarks", "{},Sample,B,Active," + "x" * 184, 50_000
        ),
        200,
    ),
    ("workbook, 50,000 rows", SPINS, lambda: build_spin_workbook(50_000), 200),
    ("workbook, 100,000 rows", SPINS, lambda: build_spin_workbook(100_000), 422),
    ("photo, 5 MB", PHOTOS, lambda: build_photo(4_000, 3_000, "JPEG", 5 * MEGABYTE), 201),
    ("photo, 49 megapixel JPEG", PHOTOS, lambda: build_photo(7_000, 7_000, "JPEG"), 201),
    ("photo, 49 megapixel PNG", PHOTOS, lambda: build_photo(7_000, 7_000, "PNG"), 201),
    ("photo, 144 megapixels", PHOTOS, lambda: build_photo(12_000, 12_000, "PNG"), 422),
    ("photo, 2 GB stream", PHOTOS, build_endless_stream, 413),
    ("tape, 50 MB", TAPES, lambda: build_tape(50), 200),
    ("tape, 200 MB", TAPES, lambda: build_tape(200), 413),
)


async def measure_longest_stall(client, request):
    """Return how long other users waited at worst while `request` ran."""
    longest_seconds = 0
    while not request.done():
        start_time = time.perf_counter()
        await client.get("/health")
        longest_seconds = max(longest_seconds, time.perf_counter() - start_time)
        await asyncio.wait([request], timeout=0.05)
    return longest_seconds


async def run_case(settings, token, path, arguments):
    environment = build_production_environment(settings, find_free_port())
    api = await start_api(environment, settings.media_directory / "api.log", find_free_port())
    resource.prlimit(api.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    try:
        async with httpx2.AsyncClient(
            base_url=api.url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            ship = {"name": f"SHIP {secrets.token_hex(4)}", "type": "cargo"}
            vessel_id = (await client.post("/vessels", json=ship)).json()["id"]
            start_time = time.perf_counter()
            request = asyncio.create_task(
                client.post(path.format(vessel_id=vessel_id), **arguments)
            )
            stall_seconds = await measure_longest_stall(client, request)
            seconds = time.perf_counter() - start_time
        status = await asyncio.to_thread(Path(f"/proc/{api.process.pid}/status").read_text)
        peak_megabytes = int(re.search(r"VmHWM:\s+(\d+)", status)[1]) // 1024
        return (
            request.result(),
            f"{seconds:.1f} s, {peak_megabytes} MB, stall {stall_seconds:.1f} s",
        )
    finally:
        await stop_process(api.process)


async def seed_backup(db, user_id):
    key = BackupKey.model_validate(build_key()).model_dump(by_alias=False)
    db.add(TimebookBackup(user_id=user_id, epoch=EPOCH, **key))
    await db.flush()
    await insert_live_records(db, user_id, STORED_RECORD_COUNT)


async def run_drill(name_part):
    failure_count = 0
    with create_temporary_database() as database_url, TemporaryDirectory() as directory:
        settings = DevSettings(
            database_url=database_url, media_directory=directory, secret_key=secrets.token_hex(32)
        )
        await migrate_database(settings)
        database = create_context(settings, create_dev_services()).database
        async with database.begin() as db:
            editor = await get_or_create_dev_user(db, EDITOR.email)
            token = (await create_session(db, settings, editor, "Drill")).token
            await seed_backup(db, editor.id)
        await database.close_connections()
        for name, path, build_arguments, expected_status in CASES:
            if name_part in name:
                response, figures = await run_case(settings, token, path, build_arguments())
                is_expected = response.status_code == expected_status
                failure_count += not is_expected
                message = response.json()["message"] if response.is_error else ""
                verdict = "PASS" if is_expected else "FAIL"
                print(f"{verdict} {name}: {response.status_code}, {figures} {message}", flush=True)
    return failure_count


if __name__ == "__main__":
    sys.exit(1 if asyncio.run(run_drill("".join(sys.argv[1:]))) else 0)
