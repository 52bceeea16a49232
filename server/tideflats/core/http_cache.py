"""Cached bodies and conditional GET, for content that a version id identifies."""

import asyncio
import uuid
from collections import OrderedDict
from collections.abc import Awaitable, Callable

from fastapi import Request, Response

REVALIDATE_HEADERS = {"Cache-Control": "private, no-cache"}


def create_version_headers(version: object) -> dict[str, str]:
    return {**REVALIDATE_HEADERS, "ETag": f'"{version}"'}


def has_cached_version(request: Request, version: object) -> bool:
    # A substring test also accepts a list of tags, and the weak form that a proxy makes.
    return f'"{version}"' in request.headers.get("If-None-Match", "")


class VersionCache:
    """The most recently used JSON bodies. A version never changes, so no entry is ever stale."""

    def __init__(self, load_body: Callable[[uuid.UUID], Awaitable[bytes]], max_count: int) -> None:
        self._load_body = load_body
        self._max_count = max_count
        self._bodies: OrderedDict[uuid.UUID, bytes] = OrderedDict()
        self._load_lock = asyncio.Lock()

    async def create_response(self, request: Request, version_id: uuid.UUID | None) -> Response:
        """Answer with null if there is no version, 304 if the client has it, or else its body."""
        if version_id is None:
            return Response(b"null", headers=REVALIDATE_HEADERS, media_type="application/json")
        headers = create_version_headers(version_id)
        if has_cached_version(request, version_id):
            return Response(status_code=304, headers=headers)
        body = await self._get_body(version_id)
        return Response(body, headers=headers, media_type="application/json")

    async def _get_body(self, version_id: uuid.UUID) -> bytes:
        if version_id not in self._bodies:
            # Every client asks for a new version at once; only the first request loads it.
            async with self._load_lock:
                if version_id not in self._bodies:
                    self._bodies[version_id] = await self._load_body(version_id)
                    if len(self._bodies) > self._max_count:
                        self._bodies.popitem(last=False)
        self._bodies.move_to_end(version_id)
        return self._bodies[version_id]
