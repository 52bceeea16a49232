"""Sample data, dev routes and dev jobs of the vessels feature."""

from fastapi import APIRouter

from tideflats.core.context import AppContext
from tideflats.core.jobs import Job

router = APIRouter()


async def seed_sample_data(context: AppContext) -> None:
    """Must be safe to run twice."""


def create_jobs() -> list[Job]:
    return []
