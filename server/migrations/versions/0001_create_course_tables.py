"""Create the course tables and the functions that their constraints call."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

FUNCTIONS_SQL = r"""
CREATE FUNCTION is_valid_lesson_body(body jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN jsonb_typeof(body) <> 'array' THEN false ELSE (
        SELECT count(*) > 0 AND count(*) = count(*) FILTER (
            WHERE block = jsonb_build_object('type', block ->> 'type', 'text', block ->> 'text')
                AND block ->> 'type' IN ('heading', 'para', 'list')
                AND block ->> 'text' ~ '\S'
        )
        FROM jsonb_array_elements(body) AS block
    ) END
$$;

CREATE FUNCTION are_valid_goals(goals text[]) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(array_ndims(goals), 1) = 1
        AND count(*) = count(*) FILTER (WHERE char_length(btrim(goal)) BETWEEN 3 AND 120)
    FROM unnest(goals) AS goal
$$;

-- The reading speed is 200 words a minute.
CREATE FUNCTION calculate_reading_minutes(body jsonb) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
    SELECT ceil(count(*) / 200.0)
    FROM jsonb_path_query(body, '$[*]') AS block, regexp_matches(block ->> 'text', '\S+', 'g')
$$;
"""


def upgrade() -> None:
    op.execute(FUNCTIONS_SQL)
    op.create_table(
        "content_version",
        sa.Column("id", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("id", name=op.f("ck_content_version_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_version")),
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "awareness", "spending", "saving", "debt", "investing", "mindset", name="focus_area"
            ),
            nullable=False,
        ),
        sa.Column("reverse", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("btrim(text) <> ''", name=op.f("ck_questions_text_not_blank")),
        sa.CheckConstraint("id ~ '^[A-Za-z0-9_-]{1,100}$'", name=op.f("ck_questions_id_is_slug")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_table(
        "stages",
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("min_total", sa.Integer(), nullable=False),
        sa.CheckConstraint("btrim(summary) <> ''", name=op.f("ck_stages_summary_not_blank")),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_stages_title_not_blank")),
        sa.CheckConstraint(
            "(number = 1) = (min_total = 0)", name=op.f("ck_stages_only_first_starts_at_zero")
        ),
        sa.CheckConstraint("min_total BETWEEN 0 AND 100", name=op.f("ck_stages_min_total_range")),
        sa.CheckConstraint("number BETWEEN 1 AND 6", name=op.f("ck_stages_number_range")),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_stages")),
    )
    op.create_table(
        "sections",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_groundwork", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_sections_title_not_blank")),
        sa.CheckConstraint("id ~ '^[A-Za-z0-9_-]{1,100}$'", name=op.f("ck_sections_id_is_slug")),
        sa.CheckConstraint('"order" BETWEEN 1 AND 8', name=op.f("ck_sections_order_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
        sa.UniqueConstraint("order", deferrable=True, name=op.f("uq_sections_order")),
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("section_id", sa.Text(), nullable=False),
        sa.Column("base_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "awareness", "spending", "saving", "debt", "investing", "mindset", name="focus_area"
            ),
            nullable=True,
        ),
        sa.Column("habit_text", sa.Text(), nullable=True),
        sa.Column(
            "suggested_goals", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("unlock_on_join", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "reading_minutes",
            sa.Integer(),
            sa.Computed("calculate_reading_minutes(body)", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint("btrim(habit_text) <> ''", name=op.f("ck_lessons_habit_text_not_blank")),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_lessons_title_not_blank")),
        sa.CheckConstraint("id ~ '^[A-Za-z0-9_-]{1,100}$'", name=op.f("ck_lessons_id_is_slug")),
        sa.CheckConstraint(
            "are_valid_goals(suggested_goals)", name=op.f("ck_lessons_suggested_goals_are_valid")
        ),
        sa.CheckConstraint("is_valid_lesson_body(body)", name=op.f("ck_lessons_body_is_valid")),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_lessons_section_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.execute("INSERT INTO content_version (version) VALUES (1)")


def downgrade() -> None:
    op.drop_table("lessons")
    op.drop_table("sections")
    op.drop_table("stages")
    op.drop_table("questions")
    op.drop_table("content_version")
    op.execute("DROP TYPE focus_area")
    op.execute("DROP FUNCTION is_valid_lesson_body, are_valid_goals, calculate_reading_minutes")
