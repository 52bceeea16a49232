"""Spin sheets, the lift list, clerk earnings and watch lists."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "clerk_earnings",
        sa.Column("work_number", sa.Text(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("earnings_cents", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("work_number", "period_start", name=op.f("pk_clerk_earnings")),
    )
    op.create_index(
        op.f("ix_clerk_earnings_period_start"), "clerk_earnings", ["period_start"], unique=False
    )
    op.create_table(
        "lift_entries",
        sa.Column("work_number", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("search_keys", sa.Text(), nullable=False),
        sa.Column(
            "worker_class",
            sa.Enum("A", "B", "C", "Casual", name="workerclass", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("work_number", name=op.f("pk_lift_entries")),
    )
    op.create_table(
        "spin_sheets",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "spin_list",
            sa.Enum("A", "B", "C", name="spinlist", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("worker_count", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("week_start", "spin_list", name=op.f("pk_spin_sheets")),
    )
    op.create_table(
        "spin_rows",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "spin_list",
            sa.Enum("A", "B", "C", name="spinlist", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("work_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("positions", sa.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["week_start", "spin_list"],
            ["spin_sheets.week_start", "spin_sheets.spin_list"],
            name=op.f("fk_spin_rows_week_start_spin_list"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "week_start", "spin_list", "work_number", name=op.f("pk_spin_rows")
        ),
    )
    op.create_index(op.f("ix_spin_rows_work_number"), "spin_rows", ["work_number"], unique=False)
    op.create_table(
        "watch_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("work_number", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watch_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watch_items")),
        sa.UniqueConstraint(
            "user_id", "work_number", name=op.f("uq_watch_items_user_id_work_number")
        ),
    )
