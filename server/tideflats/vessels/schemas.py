import datetime as dt
import uuid
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from tideflats.core.schemas import ApiModel, BoundedInstant, Latitude, Longitude
from tideflats.core.tables.report import UploadReport
from tideflats.vessels.enums import MapFeatureKind, VesselStatus, VesselType
from tideflats.vessels.names import MAX_NAME_LENGTH, parse_vessel_name

MAX_LABEL_LENGTH = 100
MAX_LASHING_NOTES_LENGTH = 5_000
MAX_CALL_DURATION = dt.timedelta(days=90)
MMSI_PATTERN = "^[0-9]{9}$"


def check_call_duration(arrive: dt.datetime, depart: dt.datetime | None) -> None:
    if depart and depart < arrive:
        raise ValueError("The ship can’t sail before it arrives.")
    if depart and depart - arrive > MAX_CALL_DURATION:
        raise ValueError(f"A call lasts at most {MAX_CALL_DURATION.days} days. Check the dates.")


def _convert_blank_to_none(text: str | None) -> str | None:
    return text or None


VesselName = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_vessel_name)]
Label = Annotated[
    str | None, Field(max_length=MAX_LABEL_LENGTH), AfterValidator(_convert_blank_to_none)
]


class Vessel(ApiModel):
    """A ship on the radar. The position fields are null without a report in the last 24 hours."""

    id: uuid.UUID
    mmsi: str | None
    imo: str | None
    name: str
    type: VesselType
    cargo: str | None
    status: VesselStatus
    is_confirmed: bool = Field(description="False if the status rests on the schedule alone.")
    call_id: uuid.UUID | None
    terminal_id: str | None
    eta: dt.datetime | None
    is_eta_estimated: bool = Field(description="The ETA is computed from distance and speed.")
    etd: dt.datetime | None = Field(description="For an outbound ship, when it left.")
    is_at_anchor: bool
    anchorage_name: str | None
    distance_nautical_miles: float | None = Field(description="Straight line to the berth.")
    lat: float | None = None
    lon: float | None = None
    heading: int | None = Field(None, description="Degrees; the course if no heading is sent.")
    speed_knots: float | None = None
    position_at: dt.datetime | None = None


class VesselList(ApiModel):
    vessels: list[Vessel]
    last_feed_message_at: dt.datetime | None


class TrackPoint(ApiModel):
    ts: dt.datetime
    lat: float
    lon: float
    speed: float | None = Field(description="Knots.")


class VesselInput(ApiModel):
    name: VesselName
    type: VesselType
    mmsi: str | None = Field(None, pattern=MMSI_PATTERN)
    imo: str | None = Field(None, pattern="^[0-9]{7}$")
    cargo: Label = None
    operator: Label = None
    flag: Label = None
    year_built: int | None = Field(None, ge=1900, le=2099)
    length_meters: int | None = Field(None, ge=1, le=1022)
    beam_meters: int | None = Field(None, ge=1, le=126)
    lashing_notes: Annotated[
        str | None,
        Field(max_length=MAX_LASHING_NOTES_LENGTH),
        AfterValidator(_convert_blank_to_none),
    ] = None


class VesselParticulars(VesselInput):
    id: uuid.UUID


class VesselCallInput(ApiModel):
    vessel_name: VesselName = Field(description="An unknown name creates the ship.")
    vessel_type: VesselType | None = Field(
        None, description="Null keeps a known ship's type; a new ship is then cargo."
    )
    terminal_id: Label = None
    arrive: BoundedInstant
    depart: BoundedInstant | None = None
    voyage: Label = None

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        check_call_duration(self.arrive, self.depart)
        return self


class VesselCall(ApiModel):
    id: uuid.UUID
    vessel_id: uuid.UUID
    vessel_name: str
    vessel_type: VesselType
    cargo: str | None
    terminal_id: str | None
    arrive: dt.datetime
    depart: dt.datetime | None
    voyage: str | None
    is_manual: bool


class VesselProfile(VesselParticulars):
    """Particulars that no editor entered are filled from AIS."""

    call_sign: str | None
    draft_meters: float | None
    destination: str | None
    radar: Vessel | None = Field(description="Null while the ship is not on the radar.")
    calls: list[VesselCall] = Field(description="The current call and the next ones.")
    last_feed_message_at: dt.datetime | None


class CallChange(ApiModel):
    action: Literal["added", "moved", "cancelled"]
    vessel_name: str
    terminal_id: str | None
    arrive: dt.datetime
    depart: dt.datetime | None
    previous_arrive: dt.datetime | None = None


class ScheduleUpload(ApiModel):
    report: UploadReport
    added_count: int
    moved_count: int
    cancelled_count: int
    unchanged_count: int
    skipped_count: int = Field(description="Rows of other harbors, repeats, tugs and ferries.")
    changes: list[CallChange]


class MapFeatureInput(ApiModel):
    kind: MapFeatureKind
    name: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH)
    lat: Latitude
    lon: Longitude
    is_approximate: bool = False


class MapFeature(MapFeatureInput):
    id: uuid.UUID


class ShipPhoto(ApiModel):
    id: uuid.UUID
    vessel_id: uuid.UUID
    url: str = Field(
        description="Relative to the API. Valid for a day, or until `isHidden` changes."
    )
    thumbnail_url: str
    width: int
    height: int
    created_at: dt.datetime
    is_hidden: bool
    is_own: bool
