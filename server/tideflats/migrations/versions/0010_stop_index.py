"""An index of ships' stops, for the ship list."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        op.f("ix_track_points_mmsi"),
        "track_points",
        ["mmsi"],
        postgresql_include=["position_at", "lat", "lon"],
        postgresql_where=sa.text("is_stopped"),
    )
