"""What a process hands to its routes and jobs, and the dependencies that expose it."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import TYPE_CHECKING, Annotated

from fastapi import Depends, Query, Request
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import Database
from tideflats.core.media import MediaStorage
from tideflats.core.settings import Settings

if TYPE_CHECKING:
    from tideflats.services import Services


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: "Services"
    database: Database
    media: MediaStorage


def create_context(settings: Settings, services: "Services") -> AppContext:
    database = Database(settings)
    media = MediaStorage(settings.media_directory, settings.secret_key, database)
    return AppContext(settings, services, database, media)


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.create_session() as db:
        yield db
        await db.commit()


# The function scope commits before the response is sent, so a failed commit is not a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def get_dry_run_flag(
    request: Request,
    is_dry_run: Annotated[
        bool, Query(alias="dryRun", description="Validate and preview; write nothing.")
    ] = False,
) -> bool:
    request.state.is_dry_run = is_dry_run  # Read by the audit log.
    return is_dry_run


IsDryRun = Annotated[bool, Depends(get_dry_run_flag)]
