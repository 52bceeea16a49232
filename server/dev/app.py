"""The dev entry point: the production app with stand-in services and /dev routes."""

from fastapi import FastAPI

from dev.features import list_dev_routers
from dev.mailer import InMemoryMailer
from dev.push_sender import InMemoryPushSender
from tideflats.app import create_app
from tideflats.core.settings import Settings
from tideflats.services import Services


def create_dev_services() -> Services:
    return Services(mailer=InMemoryMailer(), push_sender=InMemoryPushSender())


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_dev_services())
    for router in list_dev_routers():
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
