"""Create the tables of the records that sync delivers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "assessments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("area_scores", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Double(), nullable=False),
        sa.Column("stage", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["stage"], ["stages.number"], name=op.f("fk_assessments_stage")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assessments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_assessments")),
    )
    op.create_index(
        op.f("ix_assessments_user_id_sync_version"), "assessments", ["user_id", "sync_version"]
    )
    op.create_table(
        "path_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("unlock_date", sa.Date(), nullable=False),
        sa.Column("unlock_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_path_entries_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_path_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "lesson_id", name=op.f("pk_path_entries")),
    )
    op.create_index(
        op.f("ix_path_entries_user_id_sync_version"), "path_entries", ["user_id", "sync_version"]
    )
    op.create_table(
        "section_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_section_progress_section_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_section_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "section_id", name=op.f("pk_section_progress")),
    )
    op.create_index(
        op.f("ix_section_progress_user_id_sync_version"),
        "section_progress",
        ["user_id", "sync_version"],
    )
    op.create_table(
        "check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mood", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("mood BETWEEN 1 AND 5", name=op.f("ck_check_ins_mood_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_user_id_sync_version"), "check_ins", ["user_id", "sync_version"]
    )
    op.create_table(
        "weekly_habits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Text(), nullable=False),
        sa.Column("goal", sa.Text(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("reminder", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "extract(isodow FROM week_start) = 1",
            name=op.f("ck_weekly_habits_week_start_is_monday"),
        ),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_weekly_habits_weekday_range")),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_weekly_habits_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weekly_habits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_weekly_habits")),
    )
    op.create_index(
        op.f("ix_weekly_habits_user_id_sync_version"), "weekly_habits", ["user_id", "sync_version"]
    )
    op.create_table(
        "wins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("lesson", "section", "habit", "manual", "stageUp", name="win_type"),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(type = 'manual') = (ref_id IS NULL)", name=op.f("ck_wins_only_manual_lacks_ref_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_wins")),
        sa.UniqueConstraint("user_id", "type", "ref_id", name=op.f("uq_wins_user_id_type_ref_id")),
    )
    op.create_index(op.f("ix_wins_user_id_sync_version"), "wins", ["user_id", "sync_version"])
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_applied_mutations")),
    )


def downgrade() -> None:
    op.drop_table("applied_mutations")
    op.drop_table("wins")
    op.drop_table("weekly_habits")
    op.drop_table("check_ins")
    op.drop_table("section_progress")
    op.drop_table("path_entries")
    op.drop_table("assessments")
    op.execute("DROP TYPE win_type")
