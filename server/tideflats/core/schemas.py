"""The base of every request and response body, and field types that features share."""

import datetime as dt
import re
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099
WORK_NUMBER_PATTERN = re.compile("[0-9]{3,7}")

# PostgreSQL stores neither NUL nor a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def _reject_unstorable_text(value: object) -> None:
    if isinstance(value, str):
        if _UNSTORABLE_CHARACTER.search(value):
            raise ValueError("This text has a character that can’t be saved.")
    elif isinstance(value, list):
        for item in value:
            _reject_unstorable_text(item)
    elif isinstance(value, dict):
        _reject_unstorable_text([*value, *value.values()])


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python. In a response, every field is required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        _reject_unstorable_text(value)
        return value


def check_year_range(date: dt.date) -> dt.date:
    if not MIN_YEAR <= date.year <= MAX_YEAR:
        raise ValueError(f"Use a date from {MIN_YEAR} to {MAX_YEAR}.")
    return date


def _check_instant_range(instant: dt.datetime) -> dt.datetime:
    check_year_range(instant.date())
    return instant.astimezone(dt.UTC)


def _check_work_number(work_number: str) -> str:
    if not WORK_NUMBER_PATTERN.fullmatch(work_number):
        raise ValueError("A work number has 3 to 7 digits.")
    return work_number


# The bounded range keeps date arithmetic from overflowing.
BoundedDate = Annotated[dt.date, AfterValidator(check_year_range)]
BoundedInstant = Annotated[AwareDatetime, AfterValidator(_check_instant_range)]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["08:00"])]
WorkNumber = Annotated[str, AfterValidator(_check_work_number)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
