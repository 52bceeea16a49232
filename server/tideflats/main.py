"""The production entry point: reads the environment and hands the real services in."""

from fastapi import FastAPI

from tideflats.app import create_app
from tideflats.auth.mailer import SmtpMailer, SmtpSettings
from tideflats.core.context import AppContext, create_context
from tideflats.core.settings import Settings
from tideflats.push.sender import create_push_sender
from tideflats.services import Services


def create_production_services() -> Services:
    return Services(mailer=SmtpMailer(SmtpSettings()), push_sender=create_push_sender())


def create_production_app() -> FastAPI:
    return create_app(Settings(), create_production_services())


def create_production_context() -> AppContext:
    return create_context(Settings(), create_production_services())
