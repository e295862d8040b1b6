import re
from pathlib import Path

import pytest
from psycopg.types.json import Jsonb

from tests.factories import FIRST_LESSON_ID, sign_up

EDITOR_GUIDE_PATH = Path(__file__).parents[3] / "docs" / "content.md"

pytestmark = pytest.mark.isolated_database


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE stages SET title = 'Edited' WHERE number = 1",
        "UPDATE sections SET title = 'Edited' WHERE id = 'start-here'",
        "UPDATE lessons SET title = 'Edited' WHERE base_order = 1",
        "INSERT INTO questions VALUES ('new', 25, 'New question.', 'debt')",
        'DELETE FROM questions WHERE "order" = 1',
    ],
)
def test_edit_increments_content_version(client, database, statement):
    changes = client.pull_changes()

    database.execute(statement)

    assert client.pull_changes(changes["cursor"])["contentVersion"] == changes["contentVersion"] + 1


def test_edited_body_is_served_with_new_reading_time(client, database):
    body = [{"type": "para", "text": "word " * 1001}]

    database.execute("UPDATE lessons SET body = %s WHERE id = %s", [Jsonb(body), FIRST_LESSON_ID])

    lesson = client.get(f"/lessons/{FIRST_LESSON_ID}").json
    assert (lesson["body"], lesson["readingMinutes"]) == (body, 6)


def test_past_report_survives_question_changes(client, database):
    expected_assessments = client.pull_changes()["assessments"]

    database.execute('DELETE FROM questions WHERE "order" = 1')
    database.execute("UPDATE questions SET reverse = NOT reverse")

    assert client.pull_changes()["assessments"] == expected_assessments


def test_assessment_uses_edited_threshold(app, database):
    database.execute("UPDATE stages SET min_total = 51 WHERE number = 4")

    assert sign_up(app).submit_assessment(points=8).json["stage"] == 3


def test_every_sql_example_in_editor_guide_affects_rows(client, database):
    guide = EDITOR_GUIDE_PATH.read_text(encoding="utf-8")
    statements = re.findall(r"```sql\n(.*?)```", guide, re.DOTALL)

    row_counts = [database.execute(statement).rowcount for statement in statements]

    assert min(row_counts) >= 1
