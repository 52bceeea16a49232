"""Walks the OpenAPI file, so a new route is covered without being listed here."""

import re
import uuid
from collections import Counter

import pytest

from tideflats.auth.sessions import revoke_all_sessions

# The reviewed rule for what guests may call.
PUBLIC_ROUTES = re.compile(
    r"GET /(health|operator|terminals|vessels|vessel-calls|map-features|media)(/.*)?"
    r"|GET /passkeys/ceremonies/.*"
    r"|POST /auth/(passcodes|sessions)"
    r"|POST /passkeys/(sign-in|sessions|ceremonies)(/.*)?"
)
# The reviewed rule for what a worker may send besides GET: their own records, and searches.
WORKER_WRITABLE_PATHS = re.compile(
    r"/(account|auth|billing|blocks|passkeys|posts|profile|push-registration|replies|reports"
    r"|ship-photos|timebook|watch-list)(/.*)?|/vessels/\{vessel_id\}/photos|/[a-z-]+/search"
)


@pytest.fixture
def operations(app):
    return [
        (method.upper(), path, operation)
        for path, path_item in app.openapi()["paths"].items()
        for method, operation in path_item.items()
    ]


def get_scheme_names(operation):
    return {name for requirement in operation.get("security", []) for name in requirement}


async def list_unexpected_statuses(client, operations, expected_status):
    statuses = {}
    for method, path, _ in operations:
        response = await client.request(method, re.sub(r"\{.*?\}", str(uuid.uuid4()), path))
        statuses[f"{method} {path}"] = response.status_code
    assert statuses
    return {route: status for route, status in statuses.items() if status != expected_status}


def test_only_reviewed_routes_are_public(operations):
    public_routes = [
        f"{method} {path}" for method, path, operation in operations if "security" not in operation
    ]

    assert [route for route in public_routes if not PUBLIC_ROUTES.fullmatch(route)] == []


def test_every_other_write_needs_an_editor(operations):
    worker_paths = [
        path
        for method, path, operation in operations
        if method != "GET" and get_scheme_names(operation) == {"session"}
    ]

    assert [path for path in worker_paths if not WORKER_WRITABLE_PATHS.fullmatch(path)] == []


async def test_guest_gets_401_from_every_other_route(client, operations):
    protected = [entry for entry in operations if get_scheme_names(entry[2])]

    assert await list_unexpected_statuses(client, protected, 401) == {}


async def test_revoked_token_is_refused_by_every_protected_route(editor, db, operations):
    await revoke_all_sessions(db, editor.user.id)
    await db.commit()
    protected = [entry for entry in operations if get_scheme_names(entry[2])]

    other_statuses = await list_unexpected_statuses(editor, protected, 401)

    # A route that checks the session inside its one query validates its parameters first.
    assert set(other_statuses.values()) <= {422}


async def test_worker_gets_403_from_every_editor_route(worker, operations):
    editor_only = [entry for entry in operations if "editorSession" in get_scheme_names(entry[2])]

    assert await list_unexpected_statuses(worker, editor_only, 403) == {}


def test_every_route_has_exactly_one_tag(operations):
    assert [path for _, path, operation in operations if len(operation.get("tags", [])) != 1] == []


def test_operation_ids_are_unique(operations):
    counts = Counter(operation["operationId"] for _, _, operation in operations)

    assert [name for name, count in counts.items() if count > 1] == []
