"""Every refusal has the body {code, message, fields?}, with `message` written for the user."""

import json
import re
from collections.abc import Mapping
from typing import Any

import psycopg
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel
from pydantic.json_schema import SkipJsonSchema
from starlette.exceptions import HTTPException

MAX_REPORTED_FIELDS = 100

# What SQLAlchemy and psycopg raise while PostgreSQL is down, restarting or overloaded.
DATABASE_UNAVAILABLE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    psycopg.OperationalError,
)

logger = structlog.get_logger()


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | SkipJsonSchema[None] = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server or a service it needs is unavailable"},
}


class ApiError(Exception):
    """Raise a subclass from a route or a service. The request's transaction rolls back."""

    status_code = 400
    code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.fields = fields
        self.headers = headers

    def create_response(self) -> Response:
        body: dict[str, object] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        # json.dumps escapes lone surrogates that a message may echo from the request.
        return Response(json.dumps(body), self.status_code, self.headers, "application/json")


class UnauthorizedError(ApiError):
    """The session is missing or revoked. The app responds by opening sign-in."""

    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str = "Sign in to continue.") -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    fields: dict[str, str] = {}
    messages: list[str] = []
    for detail in error.errors()[:MAX_REPORTED_FIELDS]:
        location = detail["loc"][1:]
        if detail["type"] == "json_invalid" or (not location and detail["type"] != "value_error"):
            return InvalidInputError("The request body is not the JSON that this route expects.")
        if detail["type"] == "value_error":
            # Our own validators raise complete sentences.
            message = field_message = detail["msg"].removeprefix("Value error, ")
        else:
            field_message = f"{detail['msg']}."
            name = next((part for part in reversed(location) if isinstance(part, str)), "value")
            label = re.sub("(?=[A-Z])", " ", name).strip().capitalize()
            message = f"{label}: {field_message}"
        messages.append(message)
        if location:
            fields.setdefault(".".join(map(str, location)), field_message)
    return InvalidInputError(messages[0], fields=fields)


def convert_http_exception(exception: HTTPException) -> ApiError:
    if exception.status_code == NotFoundError.status_code:
        return NotFoundError("There is nothing at this address.")
    error = ApiError(exception.detail, headers=exception.headers)
    error.status_code = exception.status_code
    return error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.create_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return convert_validation_error(error).create_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        return convert_http_exception(error).create_response()

    @app.exception_handler(sqlalchemy.exc.DataError)
    async def handle_out_of_range_value(_request: Request, error: Exception) -> Response:
        logger.warning("database_rejected_value", exc_info=error)
        return InvalidInputError("A value is out of range.").create_response()

    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return UnavailableError(
            "Tideflats is unavailable right now. Try again in a moment.",
            headers={"Retry-After": "5"},
        ).create_response()

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
