"""Serves the companion website's build from the API's origin."""

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from pydantic import DirectoryPath

from tideflats.core.settings import EnvironmentSettings

# The page holds a session token and, once unlocked, a decrypted timebook. It may therefore load
# from and talk to its own origin only, and may not turn any string into markup or code.
CONTENT_SECURITY_POLICY = "; ".join(
    (
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "img-src 'self'",
        "media-src 'self'",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
        "require-trusted-types-for 'script'",
        "trusted-types 'none'",
    )
)

SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class WebsiteSettings(EnvironmentSettings):
    # The output of `npm run build -w web`. Without it the server is an API only.
    website_directory: DirectoryPath | None = None


async def add_website_headers(request: Request, response: Response) -> None:
    response.headers.update(SECURITY_HEADERS)
    # The build puts a content hash in the name of every asset.
    is_asset = request.url.path.startswith("/assets/")
    response.headers["Cache-Control"] = "max-age=31536000, immutable" if is_asset else "no-cache"


def mount_website(app: FastAPI) -> None:
    """API routes take precedence. Any other path that a browser opens gets index.html."""
    directory = WebsiteSettings().website_directory
    if directory is None:
        return
    router = APIRouter(dependencies=[Depends(add_website_headers)])
    router.frontend("/", directory=directory, fallback="index.html")
    app.include_router(router)
