import shutil

import pytest

from footing.content.files import CONTENT_DIRECTORY, read_content

NEW_LESSON = """---
id: new-lesson
section: start-here
order: 61
title: New lesson
---

This is “one paragraph”.
"""

pytestmark = pytest.mark.isolated_database


@pytest.fixture
def content_directory(tmp_path):
    return shutil.copytree(CONTENT_DIRECTORY, tmp_path / "content")


@pytest.fixture
def run_load_command(app, content_directory):
    return lambda: app.test_cli_runner().invoke(args=["content", "load", str(content_directory)])


def write_lesson(content_directory, file_name, text, encoding="utf-8"):
    (content_directory / "lessons" / file_name).write_text(text, encoding=encoding)


def test_load_adds_only_missing_records(run_load_command, content_directory, database):
    write_lesson(content_directory, "61-new.md", NEW_LESSON)

    assert run_load_command().output == "Records added: 1\n"
    assert database.execute("SELECT count(*) FROM lessons").fetchone() == (61,)


def test_load_keeps_edits_made_with_sql(run_load_command, database):
    database.execute("UPDATE lessons SET title = 'Edited'")

    assert run_load_command().exit_code == 0
    assert database.execute("SELECT DISTINCT title FROM lessons").fetchall() == [("Edited",)]


def test_load_without_new_record_keeps_content_version(run_load_command, client):
    expected_version = client.get_content()["contentVersion"]

    assert run_load_command().exit_code == 0
    assert client.get_content()["contentVersion"] == expected_version


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_reason"),
    [
        ("title: New lesson\n", "", "title: Missing data for required field."),
        ("title:", "titel: Typo\ntitle:", "titel: Unknown field."),
        ("title:", "area: budgeting\ntitle:", "area: Must be one of"),
        ("New lesson", "Colon: unquoted", "mapping values are not allowed"),
        ("start-here", "unknown-section", '(unknown-section) is not present in table "sections"'),
        ("new-lesson", "the-part-nobody-sees", "is already used in 01-the-part-nobody-sees.md"),
        ("one paragraph", "**bold**", "Unsupported Markdown (strong)"),
    ],
)
def test_invalid_lesson_is_reported_with_file_name_and_reason(
    run_load_command, content_directory, valid_text, invalid_text, expected_reason
):
    write_lesson(content_directory, "61-new.md", NEW_LESSON.replace(valid_text, invalid_text))

    output = run_load_command().output

    assert "61-new.md: " in output
    assert expected_reason in output


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_file_in_another_encoding_is_reported(run_load_command, content_directory, encoding):
    write_lesson(content_directory, "61-new.md", NEW_LESSON, encoding)

    assert "61-new.md: The file must be saved as UTF-8." in run_load_command().output


def test_missing_file_is_reported(run_load_command, content_directory):
    (content_directory / "stages.yaml").unlink()

    assert "stages.yaml: [Errno 2]" in run_load_command().output


def test_empty_file_is_reported(run_load_command, content_directory):
    (content_directory / "stages.yaml").write_bytes(b"")

    assert "stages.yaml: The file must contain a YAML list." in run_load_command().output


@pytest.mark.parametrize("file_name", ["61-new.MD", "61-new.md.txt"])
def test_lesson_is_loaded_whatever_its_extension(run_load_command, content_directory, file_name):
    write_lesson(content_directory, file_name, NEW_LESSON)

    assert run_load_command().output == "Records added: 1\n"


def test_failed_load_adds_nothing(run_load_command, content_directory, database):
    invalid_lesson = NEW_LESSON.replace("new-lesson", "other").replace("start-here", "unknown")
    write_lesson(content_directory, "61-new.md", NEW_LESSON)
    write_lesson(content_directory, "62-invalid.md", invalid_lesson)

    assert run_load_command().exit_code == 1
    assert database.execute("SELECT count(*) FROM lessons").fetchone() == (60,)


def test_files_with_byte_order_mark_and_crlf_give_same_records(content_directory):
    expected_values = [record.values for record in read_content(content_directory)]
    for path in [*content_directory.glob("*.yaml"), *content_directory.glob("lessons/*.md")]:
        path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert [record.values for record in read_content(content_directory)] == expected_values
