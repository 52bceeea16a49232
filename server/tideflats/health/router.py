from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from tideflats.core.context import DatabaseSession
from tideflats.core.errors import UnavailableError
from tideflats.core.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["Health"])


class HealthStatus(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("")
async def get_health() -> HealthStatus:
    """The process is running."""
    return HealthStatus()


@router.get("/ready")
async def get_readiness(request: Request, db: DatabaseSession) -> HealthStatus:
    """The process reaches PostgreSQL and receives realtime events; otherwise 503."""
    await db.execute(select(1))
    if not request.app.state.realtime.is_listening:
        raise UnavailableError("The server is not receiving realtime events yet.")
    return HealthStatus()
