"""Accounts, sessions, the audit log, reference data and boards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "boards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "session",
            sa.Enum("Day", "Night", name="dispatchsession", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("early", "final", name="boardkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("headcount", sa.Integer(), nullable=False),
        sa.Column("early_board_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["early_board_id"], ["boards.id"], name=op.f("fk_boards_early_board_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boards")),
    )
    op.create_index(
        op.f("ix_boards_date_published_at"), "boards", ["date", "published_at"], unique=False
    )
    op.create_index(
        op.f("ix_boards_session_date_kind"),
        "boards",
        ["session", "date", "kind"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "dispatch_times",
        sa.Column(
            "session",
            sa.Enum("Day", "Night", name="dispatchsession", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("session", "weekday", name=op.f("pk_dispatch_times")),
    )
    op.create_table(
        "holidays",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("pay_minutes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_holidays")),
    )
    op.create_table(
        "job_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("standard_minutes", sa.Integer(), nullable=False),
        sa.Column("standard_ot_minutes", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_job_codes")),
    )
    op.create_table(
        "passcodes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_passcodes")),
    )
    op.create_table(
        "pay_periods",
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("payday", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("start", name=op.f("pk_pay_periods")),
    )
    op.create_table(
        "premiums",
        sa.Column(
            "shift_type",
            sa.Enum("Day", "Night", "Hoot", name="shifttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "day_type",
            sa.Enum("weekday", "weekendOrHoliday", name="daytype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rate_factor_millionths", sa.Integer(), nullable=False),
        sa.Column("ot_multiplier_millionths", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("shift_type", "day_type", name=op.f("pk_premiums")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "reference_data_version",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reference_data_version")),
    )
    op.create_table(
        "terminals",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terminals")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "worker_class",
            sa.Enum("A", "B", "C", "Casual", name="workerclass", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("work_number", sa.Text(), nullable=True),
        sa.Column(
            "default_shift",
            sa.Enum("Day", "Night", "Hoot", name="shifttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_holiday_pay_enabled", sa.Boolean(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("muted_push_topics", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["users.id"],
            name=op.f("fk_audit_records_editor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["users.id"],
            name=op.f("fk_audit_records_account_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(op.f("ix_audit_records_account_id"), "audit_records", ["account_id"])
    op.create_index(
        op.f("ix_audit_records_editor_id"), "audit_records", ["editor_id"], unique=False
    )
    op.create_table(
        "board_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("board_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("terminal_id", sa.Text(), nullable=False),
        sa.Column("vessel_name", sa.Text(), nullable=True),
        sa.Column("job_code", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("headcount", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Text(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=True),
        sa.Column("ot_minutes", sa.Integer(), nullable=True),
        sa.Column(
            "pay_lines",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["board_id"], ["boards.id"], name=op.f("fk_board_jobs_board_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["job_code"], ["job_codes.code"], name=op.f("fk_board_jobs_job_code")
        ),
        sa.ForeignKeyConstraint(
            ["terminal_id"], ["terminals.id"], name=op.f("fk_board_jobs_terminal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_board_jobs")),
    )
    op.create_index(
        op.f("ix_board_jobs_board_id_position"), "board_jobs", ["board_id", "position"], unique=True
    )
    op.create_table(
        "job_rates",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("base_rate_cents", sa.Integer(), nullable=False),
        sa.Column("skill_differential_cents", sa.Integer(), nullable=False),
        sa.Column("has_shift_premiums", sa.Boolean(), nullable=False),
        sa.Column("ot_multiplier_millionths", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["code"], ["job_codes.code"], name=op.f("fk_job_rates_code")),
        sa.PrimaryKeyConstraint("code", "effective_from", name=op.f("pk_job_rates")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
