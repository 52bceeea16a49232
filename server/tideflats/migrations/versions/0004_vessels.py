"""Vessels, calls, AIS reports, photos, and map features with their initial rows."""

import uuid

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# Name, latitude, longitude. Confirmed centres.
ANCHORAGES = (
    ("Commencement Bay", 47.2909, -122.4263),
    ("Ruston", 47.3061, -122.4953),
    ("Yukon Harbor", 47.5438, -122.5161),
    ("Elliott Bay East", 47.5929, -122.3522),
    ("Elliott Bay West", 47.5953, -122.3747),
    ("Smith Cove West", 47.6280, -122.4024),
    ("Port Gardner", 47.9825, -122.2485),
    ("Holmes Harbor", 48.0667, -122.5406),
    ("Port Townsend", 48.0836, -122.7589),
    ("Port Angeles", 48.1303, -123.3882),
    ("Anacortes", 48.5150, -122.5683),
    ("Bellingham Bay", 48.7373, -122.5407),
)
# Unconfirmed, and good to town level only.
HALLS = (
    ("Local 7, Bellingham", 48.75, -122.49),
    ("Local 25, Anacortes", 48.52, -122.61),
    ("Local 27, Port Angeles", 48.12, -123.44),
    ("Local 32, Everett", 47.98, -122.21),
    ("Local 19, Seattle", 47.573, -122.340),
    ("Local 23, Tacoma", 47.245, -122.371),
    ("Local 47, Olympia", 47.05, -122.90),
    ("Local 24, Aberdeen", 46.98, -123.86),
    ("Local 21, Longview", 46.13, -122.94),
    ("Local 50, Astoria", 46.19, -123.85),
    ("Local 4, Vancouver", 45.63, -122.68),
    ("Local 8, Portland", 45.541, -122.697),
    ("Local 53, Newport", 44.63, -124.05),
    ("Local 12, North Bend", 43.41, -124.22),
    ("Local 14, Eureka", 40.80, -124.17),
    ("Local 18, West Sacramento", 38.57, -121.55),
    ("Local 54, Stockton", 37.95, -121.31),
    ("Local 10, San Francisco", 37.806, -122.415),
    ("Local 46, Port Hueneme", 34.15, -119.20),
    ("Local 13, Wilmington", 33.78, -118.24),
    ("Local 29, San Diego", 32.67, -117.11),
)


def upgrade() -> None:
    op.create_table(
        "ais_feed_status",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_ais_feed_status_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ais_feed_status")),
    )
    op.create_table(
        "ais_stations",
        sa.Column("mmsi", sa.Text(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("position_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("speed_knots", sa.Double(), nullable=True),
        sa.Column("course", sa.Double(), nullable=True),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("navigation_status", sa.Integer(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "vessel_type",
            sa.Enum("cargo", "cruise", name="vesseltype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("imo", sa.Text(), nullable=True),
        sa.Column("call_sign", sa.Text(), nullable=True),
        sa.Column("length_meters", sa.Integer(), nullable=True),
        sa.Column("beam_meters", sa.Integer(), nullable=True),
        sa.Column("draft_meters", sa.Double(), nullable=True),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("eta", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("mmsi", name=op.f("pk_ais_stations")),
    )
    map_features = op.create_table(
        "map_features",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "berth", "anchorage", "hall", name="mapfeaturekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_features")),
    )
    op.create_table(
        "track_points",
        sa.Column("mmsi", sa.Text(), nullable=False),
        sa.Column("position_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("speed_knots", sa.Double(), nullable=True),
        sa.Column("is_stopped", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("mmsi", "position_at", name=op.f("pk_track_points")),
    )
    op.create_table(
        "vessels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("cargo", "cruise", name="vesseltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mmsi", sa.Text(), nullable=True),
        sa.Column("is_mmsi_manual", sa.Boolean(), nullable=False),
        sa.Column("imo", sa.Text(), nullable=True),
        sa.Column("cargo", sa.Text(), nullable=True),
        sa.Column("operator", sa.Text(), nullable=True),
        sa.Column("flag", sa.Text(), nullable=True),
        sa.Column("year_built", sa.Integer(), nullable=True),
        sa.Column("length_meters", sa.Integer(), nullable=True),
        sa.Column("beam_meters", sa.Integer(), nullable=True),
        sa.Column("lashing_notes", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vessels")),
        sa.UniqueConstraint("mmsi", name=op.f("uq_vessels_mmsi")),
        sa.UniqueConstraint("normalized_name", name=op.f("uq_vessels_normalized_name")),
    )
    op.create_table(
        "ship_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vessel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_sha256", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ship_photos_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_ship_photos_vessel_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ship_photos")),
        sa.UniqueConstraint(
            "user_id",
            "vessel_id",
            "upload_sha256",
            name=op.f("uq_ship_photos_user_id_vessel_id_upload_sha256"),
        ),
    )
    op.create_index(op.f("ix_ship_photos_vessel_id"), "ship_photos", ["vessel_id"], unique=False)
    op.create_table(
        "vessel_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vessel_id", sa.Uuid(), nullable=False),
        sa.Column("terminal_id", sa.Text(), nullable=True),
        sa.Column("arrive", sa.DateTime(timezone=True), nullable=False),
        sa.Column("depart", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voyage", sa.Text(), nullable=True),
        sa.Column("is_manual", sa.Boolean(), nullable=False),
        sa.CheckConstraint("depart >= arrive", name=op.f("ck_vessel_calls_depart_after_arrive")),
        sa.ForeignKeyConstraint(
            ["terminal_id"], ["terminals.id"], name=op.f("fk_vessel_calls_terminal_id")
        ),
        sa.ForeignKeyConstraint(
            ["vessel_id"],
            ["vessels.id"],
            name=op.f("fk_vessel_calls_vessel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vessel_calls")),
    )
    op.create_index(op.f("ix_vessel_calls_arrive"), "vessel_calls", ["arrive"], unique=False)
    op.create_index(op.f("ix_vessel_calls_vessel_id"), "vessel_calls", ["vessel_id"], unique=False)

    op.bulk_insert(
        map_features,
        [
            {
                "id": uuid.uuid4(),
                "kind": kind,
                "name": name,
                "lat": lat,
                "lon": lon,
                "is_approximate": kind == "hall",
            }
            for kind, rows in (("anchorage", ANCHORAGES), ("hall", HALLS))
            for name, lat, lon in rows
        ],
    )
