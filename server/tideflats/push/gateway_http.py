"""HTTP behaviour that the APNs and FCM senders share."""

import datetime as dt
from contextlib import suppress
from email.utils import parsedate_to_datetime
from typing import TypeVar

import httpx2
from pydantic import BaseModel, ValidationError

from tideflats.core.port_time import get_current_time

REQUEST_TIMEOUT_SECONDS = 10
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60

Body = TypeVar("Body", bound=BaseModel)


def parse_error_body(response: httpx2.Response, model: type[Body]) -> Body:
    """Return `model`'s defaults if the body is not the gateway's JSON, such as a proxy's page."""
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        return model()


def parse_retry_after(response: httpx2.Response) -> dt.timedelta:
    """Return the Retry-After header, in seconds or as an HTTP date, or zero without one."""
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        return dt.timedelta(seconds=min(int(value), MAX_RETRY_AFTER_SECONDS))
    with suppress(ValueError, TypeError):
        return parsedate_to_datetime(value) - get_current_time()
    return dt.timedelta(0)
