import httpx2
import pytest
from sqlalchemy import text

from dev.processes import LOOPBACK_HOST, find_free_port
from tideflats.app import create_app
from tideflats.core.context import DatabaseSession
from tideflats.core.uploads import MEGABYTE

JSON_HEADERS = {"Content-Type": "application/json"}
TABLE_PATH = "/boards/table?date=2026-01-05&session=Day&kind=final&dryRun=true"


def build_padded_json(size):
    return b"{}".ljust(size)


async def stream_megabytes(count, sent_chunks):
    for index in range(count):
        sent_chunks.append(index)
        yield b" " * MEGABYTE


async def test_json_at_the_limit_is_accepted(worker):
    content = build_padded_json(MEGABYTE)

    assert (await worker.patch("/profile", content=content, headers=JSON_HEADERS)).is_success


async def test_json_over_the_limit_gets_our_error_body(worker):
    content = build_padded_json(MEGABYTE + 1)

    response = await worker.patch("/profile", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()) == (
        413,
        {"code": "too_large", "message": "That is too large. The limit is 1 MB."},
    )


async def test_table_at_the_limit_is_accepted(editor):
    rows = b"terminal,job,headcount,start\nP4,LASH,1,8 AM\n"
    content = (rows + (b" " * 1023 + b"\n") * 10_240)[: 10 * MEGABYTE]

    assert (await editor.post(TABLE_PATH, content=content)).json()["report"]["rowCount"] == 1


async def test_streamed_table_is_refused_as_soon_as_it_passes_the_limit(editor):
    sent_chunks = []

    response = await editor.post(TABLE_PATH, content=stream_megabytes(1000, sent_chunks))

    assert response.json()["message"] == "That is too large. The limit is 10 MB."
    assert len(sent_chunks) == 11


async def test_guests_upload_is_refused_before_it_is_read(client):
    sent_chunks = []

    response = await client.post(TABLE_PATH, content=stream_megabytes(5, sent_chunks))

    assert (response.status_code, sent_chunks) == (401, [])


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff\xfe\x00", b"[" * 100_000])
async def test_malformed_json_gets_our_error_body(worker, content):
    response = await worker.patch("/profile", content=content, headers=JSON_HEADERS)

    assert (response.is_client_error, set(response.json())) == (True, {"code", "message"})


@pytest.mark.parametrize("escape", [b"\\u0000", b"\\ud800"])
async def test_text_that_cannot_be_stored_is_a_field_error(worker, escape):
    content = b'{"displayName": "a' + escape + b'"}'

    response = await worker.patch("/profile", content=content, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["displayName"])


async def test_nul_in_the_url_is_refused(editor):
    assert (await editor.put("/job-codes/a%00", json={})).json()["code"] == "invalid_input"


async def test_built_in_validation_message_names_the_field(worker):
    response = await worker.patch("/profile", json={"defaultShift": "Swing"})

    assert response.json()["message"].startswith("Default shift: ")


async def test_unknown_path_gets_our_error_body(client):
    assert (await client.get("/boards/a/b")).json()["code"] == "not_found"


async def test_failed_commit_is_not_a_success(app):
    @app.post("/deferred-violation")
    async def violate_at_commit(db: DatabaseSession) -> None:
        await db.execute(text("CREATE TEMP TABLE t (id int UNIQUE INITIALLY DEFERRED)"))
        await db.execute(text("INSERT INTO t VALUES (1), (1)"))

    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    async with httpx2.AsyncClient(transport=transport) as client:
        response = await client.post("http://localhost/deferred-violation")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health", 200), ("/health/ready", 503), ("/terminals", 503)]
)
async def test_status_while_the_database_is_unreachable(settings, services, path, expected_status):
    settings.database_url = f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/tideflats"
    transport = httpx2.ASGITransport(create_app(settings, services))

    async with httpx2.AsyncClient(transport=transport) as client:
        assert (await client.get(f"http://localhost{path}")).status_code == expected_status
