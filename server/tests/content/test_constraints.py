import pytest
from psycopg import errors


@pytest.fixture(autouse=True)
def roll_back_edits(database, unassessed_client):
    """Run the test, with one user present, in a transaction that never commits."""
    with database.transaction(force_rollback=True):
        database.execute("SET CONSTRAINTS ALL IMMEDIATE")
        yield


@pytest.mark.parametrize(
    "body",
    [
        "null",
        '"text"',
        "[]",
        '{"type": "para", "text": "Text"}',
        '["Text"]',
        '[[{"type": "para", "text": "Text"}]]',
        '[{"type": "para"}]',
        '[{"text": "Text"}]',
        '[{"type": "image", "text": "Text"}]',
        '[{"type": "para", "text": " "}]',
        '[{"type": "para", "text": null}]',
        '[{"type": "list", "text": ["One", "Two"]}]',
        '[{"type": "para", "text": "Text", "style": "bold"}]',
        '[{"type": "para", "text": "Text"}, {"type": "para", "text": 7}]',
    ],
)
def test_malformed_body_is_refused(database, body):
    with pytest.raises(errors.CheckViolation, match="body_is_valid"):
        database.execute("UPDATE lessons SET body = %s", [body])


@pytest.mark.parametrize("table_name", ["questions", "lessons"])
def test_unknown_area_is_refused(database, table_name):
    with pytest.raises(errors.InvalidTextRepresentation, match="focus_area"):
        database.execute(f"UPDATE {table_name} SET area = 'budgeting'")


@pytest.mark.parametrize("goals", [["ab"], ["g" * 121], [None], [["Nested goal"]]])
def test_goal_that_habit_cannot_use_is_refused(database, goals):
    with pytest.raises(errors.CheckViolation, match="suggested_goals_are_valid"):
        database.execute("UPDATE lessons SET suggested_goals = %s", [goals])


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("DELETE FROM lessons WHERE base_order = 60", "fk_path_entries_lesson_id"),
        ("UPDATE lessons SET id = 'renamed' WHERE base_order = 1", "fk_path_entries_lesson_id"),
        ("TRUNCATE lessons CASCADE", "TRUNCATE is not allowed on lessons"),
        ("DELETE FROM sections", "fk_lessons_section_id"),
    ],
)
def test_removal_of_lesson_in_use_is_refused(database, statement, expected_message):
    with pytest.raises(errors.IntegrityError, match=expected_message):
        database.execute(statement)


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("DELETE FROM questions WHERE area = 'debt'", "area debt must keep a question"),
        ("UPDATE questions SET area = 'saving' WHERE area = 'debt'", "area debt must keep"),
        ("DELETE FROM stages WHERE number = 1", "DELETE is not allowed on stages"),
        ("UPDATE stages SET min_total = 5 WHERE number = 1", "only_first_starts_at_zero"),
    ],
)
def test_edit_that_prevents_scoring_is_refused(database, statement, expected_message):
    with pytest.raises(errors.IntegrityError, match=expected_message):
        database.execute(statement)
