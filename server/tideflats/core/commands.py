"""Support for CLI commands."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.core.database import Database
from tideflats.core.errors import ApiError
from tideflats.core.settings import DatabaseSettings

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Run `operation` in one transaction on DATABASE_URL. An ApiError exits with its message."""

    async def run_operation() -> Result:
        database = Database(DatabaseSettings())
        try:
            async with database.begin() as db:
                return await operation(db)
        finally:
            await database.close_connections()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        exit_with_error(error.message)
