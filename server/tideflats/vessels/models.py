import datetime as dt
import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tideflats.core.database import Base, CreatedAt, UserForeignKey, UuidPrimaryKey
from tideflats.vessels.enums import MapFeatureKind, VesselType


class VesselRecord(Base):
    """A ship that calls at the port. Particulars entered here override those from AIS."""

    __tablename__ = "vessels"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(unique=True)
    type: Mapped[VesselType]
    mmsi: Mapped[str | None] = mapped_column(unique=True)
    # An editor entered `mmsi`, so matching by name must not replace it.
    is_mmsi_manual: Mapped[bool] = mapped_column(default=False)
    imo: Mapped[str | None]
    cargo: Mapped[str | None]
    operator: Mapped[str | None]
    flag: Mapped[str | None]
    year_built: Mapped[int | None]
    length_meters: Mapped[int | None]
    beam_meters: Mapped[int | None]
    lashing_notes: Mapped[str | None]


class VesselCallRecord(Base):
    __tablename__ = "vessel_calls"
    __table_args__ = (CheckConstraint("depart >= arrive", name="depart_after_arrive"),)

    id: Mapped[UuidPrimaryKey]
    vessel_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("vessels.id", ondelete="CASCADE"), index=True
    )
    terminal_id: Mapped[str | None] = mapped_column(ForeignKey("terminals.id"))
    arrive: Mapped[dt.datetime] = mapped_column(index=True)
    depart: Mapped[dt.datetime | None]
    voyage: Mapped[str | None]
    # An editor added the call, so a schedule upload that lacks it does not cancel it.
    is_manual: Mapped[bool]

    vessel: Mapped[VesselRecord] = relationship(lazy="raise")


class AisStationRecord(Base):
    """The last reports of one transponder. Position and identity arrive in separate messages."""

    __tablename__ = "ais_stations"

    mmsi: Mapped[str] = mapped_column(primary_key=True)
    last_message_at: Mapped[dt.datetime]

    position_at: Mapped[dt.datetime | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    speed_knots: Mapped[float | None]
    course: Mapped[float | None]
    heading: Mapped[int | None]
    navigation_status: Mapped[int | None]

    name: Mapped[str | None]
    # Null for a tug, ferry or other boat that is never listed, and until the name arrives.
    vessel_type: Mapped[VesselType | None]
    imo: Mapped[str | None]
    call_sign: Mapped[str | None]
    length_meters: Mapped[int | None]
    beam_meters: Mapped[int | None]
    draft_meters: Mapped[float | None]
    destination: Mapped[str | None]
    eta: Mapped[dt.datetime | None]


class TrackPointRecord(Base):
    __tablename__ = "track_points"
    __table_args__ = (
        # The ship list reads every ship's stops, and none of the far more numerous other points.
        Index(
            None,
            "mmsi",
            postgresql_include=["position_at", "lat", "lon"],
            postgresql_where=text("is_stopped"),
        ),
    )

    mmsi: Mapped[str] = mapped_column(primary_key=True)
    position_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    speed_knots: Mapped[float | None]
    is_stopped: Mapped[bool]


class MapFeatureRecord(Base):
    __tablename__ = "map_features"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[MapFeatureKind]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    is_approximate: Mapped[bool]


class ShipPhotoRecord(Base):
    __tablename__ = "ship_photos"
    __table_args__ = (UniqueConstraint("user_id", "vessel_id", "upload_sha256"),)

    id: Mapped[UuidPrimaryKey]
    vessel_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("vessels.id"), index=True)
    user_id: Mapped[UserForeignKey]
    # Makes a retried upload idempotent.
    upload_sha256: Mapped[str]
    image_key: Mapped[str] = mapped_column(index=True)
    thumbnail_key: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class FeedStatusRecord(Base):
    """One row, written with the first message."""

    __tablename__ = "ais_feed_status"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_message_at: Mapped[dt.datetime]
