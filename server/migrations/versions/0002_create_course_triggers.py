"""Create the triggers that version the course and keep every assessment scorable."""

from alembic import op

revision = "0002"
down_revision = "0001"

COURSE_TABLE_NAMES = ("questions", "stages", "sections", "lessons")

FUNCTIONS_SQL = """
CREATE FUNCTION increment_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE content_version SET version = version + 1;
    RETURN NULL;
END $$;

CREATE FUNCTION refuse_operation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation USING MESSAGE = TG_OP || ' is not allowed on ' || TG_TABLE_NAME;
END $$;

CREATE FUNCTION require_question_in_area() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM questions WHERE area = OLD.area) THEN
        RAISE check_violation USING MESSAGE = 'area ' || OLD.area || ' must keep a question';
    END IF;
    RETURN NULL;
END $$;
"""


def upgrade() -> None:
    op.execute(FUNCTIONS_SQL)
    for table_name in COURSE_TABLE_NAMES:
        op.execute(f"""
            CREATE TRIGGER increment_content_version
            AFTER INSERT OR UPDATE OR DELETE ON {table_name}
            FOR EACH ROW EXECUTE FUNCTION increment_content_version()
        """)
        # TRUNCATE ... CASCADE would bypass the foreign keys and delete users' records.
        op.execute(f"""
            CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON {table_name}
            EXECUTE FUNCTION refuse_operation()
        """)
    for table_name in ("stages", "content_version"):
        op.execute(f"""
            CREATE TRIGGER refuse_delete BEFORE DELETE ON {table_name}
            EXECUTE FUNCTION refuse_operation()
        """)
    op.execute("""
        CREATE CONSTRAINT TRIGGER require_question_in_area
        AFTER UPDATE OF area OR DELETE ON questions DEFERRABLE INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION require_question_in_area()
    """)


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION increment_content_version, refuse_operation, require_question_in_area CASCADE
    """)
