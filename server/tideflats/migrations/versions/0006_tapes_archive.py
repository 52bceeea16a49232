"""Tapes, the search index of final boards, and pick times."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

# Jobs never change, so only inserts matter. One board's jobs can arrive in several statements.
CREATE_INDEX_FUNCTION = """
CREATE FUNCTION index_final_boards() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO board_search (board_id, job_code, search_vector)
    SELECT
        board_id,
        coalesce(job_code, ''),
        array_to_tsvector(ARRAY[concat('job=', job_code)])
            || strip(to_tsvector('english', string_agg(line_text, ' ')))
    FROM (
        SELECT board_id, job_code, concat_ws(' ', title, job_code, vessel_name, note) AS line_text
        FROM inserted_jobs JOIN boards ON boards.id = board_id
        WHERE boards.kind = 'final'
    ) AS lines
    GROUP BY GROUPING SETS ((board_id), (board_id, job_code))
    -- Lines without a code are only in the row of the whole board.
    HAVING job_code IS NOT NULL OR grouping(job_code) = 1
    ON CONFLICT (board_id, job_code) DO UPDATE
        SET search_vector = board_search.search_vector || excluded.search_vector;
    RETURN NULL;
END
$$
"""
CREATE_INDEX_TRIGGER = """
CREATE TRIGGER index_final_boards AFTER INSERT ON board_jobs
REFERENCING NEW TABLE AS inserted_jobs
FOR EACH STATEMENT EXECUTE FUNCTION index_final_boards()
"""


def upgrade() -> None:
    op.create_table(
        "pick_times",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "session",
            sa.Enum("Day", "Night", name="dispatchsession", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("a_list", sa.Text(), nullable=True),
        sa.Column("b_list", sa.Text(), nullable=True),
        sa.Column("c_list", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("date", "session", name=op.f("pk_pick_times")),
    )
    op.create_table(
        "tapes",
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
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("cues", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(jsonb_to_tsvector('english', cues, '\"string\"'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tapes")),
    )
    op.create_index(
        op.f("ix_tapes_date_session_kind"), "tapes", ["date", "session", "kind"], unique=True
    )
    op.create_index(
        op.f("ix_tapes_search_vector"),
        "tapes",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "board_search",
        sa.Column("board_id", sa.Uuid(), nullable=False),
        sa.Column("job_code", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["board_id"], ["boards.id"], name=op.f("fk_board_search_board_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("board_id", "job_code", name=op.f("pk_board_search")),
    )
    op.create_index(
        op.f("ix_board_search_search_vector"),
        "board_search",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.execute(CREATE_INDEX_FUNCTION)
    op.execute(CREATE_INDEX_TRIGGER)
