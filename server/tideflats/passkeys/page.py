"""Serves the page on which the app's browser session calls WebAuthn."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

STATIC_DIRECTORY = Path(__file__).parent / "static"
HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-cache",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/page", include_in_schema=False)


@router.get("")
async def get_passkey_page() -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "page.html", headers=HEADERS)


@router.get("/{name}")
async def get_passkey_page_asset(name: Literal["page.css", "page.js"]) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / name, headers=HEADERS)
