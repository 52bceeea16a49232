"""Collects each feature's sample data, dev routes and dev jobs, in seeding order."""

from fastapi import APIRouter

from dev import (
    accounts,
    archive,
    billing,
    boards,
    community,
    contacts,
    documents,
    notices,
    push,
    spins,
    tapes,
    vessels,
)
from tideflats.core.context import AppContext
from tideflats.core.jobs import Job

# A module defines any of `seed_sample_data(context)`, `router` and `create_jobs()`.
FEATURE_MODULES = (
    accounts,
    boards,
    billing,
    vessels,
    spins,
    tapes,
    archive,
    notices,
    push,
    documents,
    contacts,
    community,
)


async def seed_sample_data(context: AppContext) -> None:
    for module in FEATURE_MODULES:
        if hasattr(module, "seed_sample_data"):
            await module.seed_sample_data(context)


def list_dev_routers() -> list[APIRouter]:
    return [module.router for module in FEATURE_MODULES if hasattr(module, "router")]


def create_dev_jobs() -> list[Job]:
    modules = [module for module in FEATURE_MODULES if hasattr(module, "create_jobs")]
    return [job for module in modules for job in module.create_jobs()]
