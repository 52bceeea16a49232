"""ASGI middleware. Plain ASGI, because BaseHTTPMiddleware adds a task to every request."""

import time
from dataclasses import dataclass

import structlog
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tideflats.core.errors import InternalError, InvalidInputError, TooLargeError
from tideflats.core.uploads import MEGABYTE

logger = structlog.get_logger()


@dataclass
class ErrorBodyMiddleware:
    """Gives our error body to the failures that FastAPI's exception handlers never see."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
            error = InvalidInputError("The address has a character that isn’t allowed.")
            return await error.create_response()(scope, receive, send)

        has_started = False
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal has_started, is_replaced
            if message["type"] == "http.response.start":
                has_started = True
                # Starlette's body limit answers in plain text.
                if message["status"] == TooLargeError.status_code:
                    is_replaced = True
                    limit = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                    error = TooLargeError(f"That is too large. The limit is {limit} MB.")
                    await error.create_response()(scope, receive, send)
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_or_replace)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception:
            if not has_started:
                response = InternalError("Something went wrong on our side. Try again.")
                await response.create_response()(scope, receive, send)
            raise


@dataclass
class NoStoreMiddleware:
    """Keeps responses out of HTTP caches, which outlive a sign-out, unless a route allows it."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_default(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_default if scope["type"] == "http" else send)


@dataclass
class AccessLogMiddleware:
    """Logs the handler's name in place of the URL, which can hold a work number or a name."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    operation=getattr(scope.get("route"), "name", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )

        await self.app(scope, receive, send_and_log)
