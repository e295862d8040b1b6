import csv
import io
import json
from unittest.mock import patch

import pytest

from dev.fakes.routes import fakes_blueprint
from footing.integrations.file_storage import FileStorageError
from tests.account_requests import create_export, download_export, run_task
from tests.api_client import get_error
from tests.factories import FIRST_LESSON_ID, build_habit, build_win, sign_up


@pytest.fixture
def app(app):
    app.register_blueprint(fakes_blueprint)
    return app


def download_table(client, file_name):
    text = download_export(client).read(file_name).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def test_new_export_is_pending(client):
    response = client.post("/account/exports")

    assert (response.status_code, response.json["status"]) == (202, "pending")


def test_expired_user_can_export(client, clock):
    clock.advance_time(days=15)

    assert client.get(create_export(client)).json["status"] == "ready"


def test_json_has_every_record_type(client):
    assert list(json.loads(download_export(client).read("footing.json"))) == [
        "user",
        "assessments",
        "pathEntries",
        "sectionProgress",
        "checkIns",
        "weeklyHabits",
        "wins",
    ]


def test_json_keeps_text_unescaped(client):
    client.send_mutation("checkIn.create", note="=1+1")

    records = json.loads(download_export(client).read("footing.json"))

    assert records["checkIns"][0]["note"] == "=1+1"


def test_csv_preserves_quotes_commas_line_breaks_and_emoji(client):
    client.send_mutation("checkIn.create", mood=4, note='Said "no", twice\nCafé 🌱')

    assert download_table(client, "check-ins.csv") == [
        {"Date": "2027-03-03", "Mood (1 to 5)": "4", "Note": 'Said "no", twice\nCafé 🌱'}
    ]


@pytest.mark.parametrize("note", ["=1+1", "+44 20", "-5 today", "@SUM(A1)"])
def test_csv_escapes_formula(client, note):
    client.send_mutation("checkIn.create", note=note)

    assert download_table(client, "check-ins.csv")[0]["Note"] == f"'{note}"


def test_csv_starts_with_byte_order_mark(client):
    assert download_export(client).read("wins.csv").startswith(b"\xef\xbb\xbf")


def test_wins_table_omits_deleted_win(client):
    deleted_win = build_win()
    client.send_mutation("win.create", **deleted_win)
    client.send_mutation("win.delete", winId=deleted_win["winId"])
    client.send_mutation("win.create", **build_win(text="Kept"))

    assert download_table(client, "wins.csv") == [
        {"Date": "2027-03-03", "Kind": "Added by you", "Win": "Kept"}
    ]


def test_habits_table_names_weekday(client):
    client.send_mutation("habit.save", **build_habit(weekday=4))

    assert download_table(client, "habits.csv")[0]["Day"] == "Friday"


def test_lessons_table_uses_local_finish_date(app):
    client = sign_up(app, timezone="Pacific/Honolulu")
    client.submit_assessment()
    client.send_mutation("lesson.finish", lessonId=FIRST_LESSON_ID)

    assert download_table(client, "lessons.csv")[0]["Finished on"] == "2027-03-02"


def test_reports_table_rounds_scores_down(unassessed_client):
    unassessed_client.submit_assessment(points=10, debt=12)

    [report] = download_table(unassessed_client, "reports.csv")

    assert (report["Total"], report["Stage"], report["Saving"]) == ("64", "4", "62")


def test_answers_table_has_text_of_each_question(client):
    expected_texts = {question["text"] for question in client.get_content()["questions"]}

    assert {row["Question"] for row in download_table(client, "answers.csv")} == expected_texts


def test_archive_omits_text_of_other_users(app, client):
    client.send_mutation("checkIn.create", note="private-marker")
    client.send_mutation("habit.complete", **build_habit(goal="private-marker"))

    archive = download_export(sign_up(app))

    assert [name for name in archive.namelist() if b"private-marker" in archive.read(name)] == []


def test_upload_failure_is_reported(client, integrations):
    with patch.object(integrations.file_storage, "upload_file", side_effect=FileStorageError):
        export_path = create_export(client)

    assert client.get(export_path).json["status"] == "failed"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(4, "pending"), (5, "failed")])
def test_export_with_lost_task_fails_after_timeout(
    client, clock, database, elapsed_minutes, expected_status
):
    export_path = create_export(client)
    database.execute("UPDATE exports SET status = 'pending'")
    clock.advance_time(minutes=elapsed_minutes)

    assert client.get(export_path).json["status"] == expected_status


def test_export_expires_after_one_day(client, clock):
    export_path = create_export(client)
    clock.advance_time(days=1)

    assert get_error(client.get(export_path)) == (404, "not_found")


@pytest.mark.parametrize(("elapsed_hours", "expected_file_count"), [(23, 1), (24, 0)])
def test_cleanup_deletes_only_expired_files(
    app, client, clock, integrations, elapsed_hours, expected_file_count
):
    create_export(client)
    clock.advance_time(hours=elapsed_hours)

    run_task(app, "delete_expired_exports")

    assert len(integrations.file_storage.files) == expected_file_count
