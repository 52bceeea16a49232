"""The record of unused media files, and indexes to find a photo by its files."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "unused_media_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_unused_media_files")),
    )
    for column_name in ("image_key", "thumbnail_key"):
        op.create_index(op.f(f"ix_ship_photos_{column_name}"), "ship_photos", [column_name])
