"""Uploads travel as the raw request body, so a route authenticates before it reads any byte.

@router.post("/example", max_body_size=5 * MEGABYTE, openapi_extra=BINARY_REQUEST_BODY)
async def upload_example(user: CurrentUser, request: Request, db: DatabaseSession):
    data = await read_upload(request, db)
"""

from typing import Any

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.errors import InvalidInputError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE

BINARY_REQUEST_BODY: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}


async def read_upload(request: Request, db: AsyncSession) -> bytes:
    """Read the body. Call it before any write: it ends the transaction that authenticated.

    Otherwise a slow upload would hold a pooled connection for its whole duration.
    """
    await db.commit()
    data = await request.body()
    if not data:
        raise InvalidInputError("The file is empty.")
    return data
