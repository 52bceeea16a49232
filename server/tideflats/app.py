"""Assembles the API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import iter_route_contexts
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tideflats.account_deletion.router import router as account_deletion_router
from tideflats.accounts.router import router as accounts_router
from tideflats.archive.router import router as archive_router
from tideflats.audit.router import router as audit_router
from tideflats.auth.router import router as auth_router
from tideflats.billing.router import router as billing_router
from tideflats.boards.reading import create_board_cache
from tideflats.boards.router import router as boards_router
from tideflats.community.router import router as community_router
from tideflats.contacts.router import router as contacts_router
from tideflats.core.context import create_context
from tideflats.core.errors import ERROR_RESPONSES, register_error_handlers
from tideflats.core.middleware import AccessLogMiddleware, ErrorBodyMiddleware, NoStoreMiddleware
from tideflats.core.settings import Settings
from tideflats.core.uploads import MAX_JSON_BYTES
from tideflats.documents.router import router as documents_router
from tideflats.editor_overview.router import router as editor_overview_router
from tideflats.health.router import router as health_router
from tideflats.media.router import router as media_router
from tideflats.notices.router import router as notices_router
from tideflats.operator_contact.router import router as operator_contact_router
from tideflats.passkeys.router import router as passkeys_router
from tideflats.push.router import router as push_router
from tideflats.realtime.server import RealtimeServer
from tideflats.reference_data.router import router as reference_data_router
from tideflats.reference_data.service import create_reference_data_cache
from tideflats.services import Services
from tideflats.spins.router import router as spins_router
from tideflats.tapes.router import router as tapes_router
from tideflats.timebook.router import router as timebook_router
from tideflats.vessels.router import router as vessels_router
from tideflats.website.hosting import mount_website

# Routers are matched in order, so the busiest comes first.
ROUTERS = (
    boards_router,
    account_deletion_router,
    accounts_router,
    archive_router,
    audit_router,
    auth_router,
    billing_router,
    community_router,
    contacts_router,
    documents_router,
    editor_overview_router,
    health_router,
    media_router,
    notices_router,
    operator_contact_router,
    passkeys_router,
    push_router,
    reference_data_router,
    spins_router,
    tapes_router,
    timebook_router,
    vessels_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    routes = iter_route_contexts(app.routes)
    tags = sorted({tag for route in routes for tag in getattr(route, "tags", ())})
    first_attempt_finished = asyncio.Event()
    relay_task = asyncio.create_task(app.state.realtime.relay_events(tags, first_attempt_finished))
    await first_attempt_finished.wait()
    try:
        yield
    finally:
        relay_task.cancel()
        await asyncio.wait([relay_task])
        await app.state.context.database.close_connections()


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(
        title="Tideflats",
        version=version("tideflats"),
        # Building the schema would stall the event loop; it is exported to openapi.json instead.
        openapi_url=None,
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Telemetry would record URLs and exception messages, which can hold personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    context = create_context(settings, services)
    app.state.context = context
    app.state.board_cache = create_board_cache(context)
    app.state.reference_data_cache = create_reference_data_cache(context)
    app.state.realtime = RealtimeServer(context)

    register_error_handlers(app)
    # The last one added runs first. A route raises the body limit with `max_body_size`.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BYTES)
    app.add_middleware(ErrorBodyMiddleware)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Date", "ETag", "Retry-After"],
        )
    app.add_middleware(AccessLogMiddleware)

    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", app.state.realtime.asgi_app)
    mount_website(app)
    return app
