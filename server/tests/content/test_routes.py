import pytest

from tests.api_client import get_error
from tests.factories import FIRST_LESSON_ID, TRIAL_END_TIME, add_paid_period
from tests.path.entries import list_weekly_entries


def test_content_has_no_lesson_body(unassessed_client):
    lessons = unassessed_client.get_content()["lessons"]

    assert ["body" in lesson for lesson in lessons] == [False] * 60


def test_unlocked_lesson_is_its_summary_with_body(client, database):
    [body] = database.execute(
        "SELECT body FROM lessons WHERE id = %s", [FIRST_LESSON_ID]
    ).fetchone()

    lesson = client.get(f"/lessons/{FIRST_LESSON_ID}").json

    assert lesson == {**client.get_content()["lessons"][0], "body": body}


def test_lesson_is_locked_before_unlock_time(client, clock):
    lesson_id = list_weekly_entries(client)[0]["lessonId"]
    clock.set_time("2027-03-09T23:59:59Z")

    assert get_error(client.get(f"/lessons/{lesson_id}")) == (403, "lesson_locked")


def test_lesson_is_readable_at_unlock_time(client, clock):
    lesson_id = list_weekly_entries(client)[0]["lessonId"]
    clock.set_time("2027-03-10T00:00:00Z")

    assert client.get(f"/lessons/{lesson_id}").status_code == 200


def test_expired_user_cannot_read_lesson(client, clock):
    clock.set_time(TRIAL_END_TIME)

    assert get_error(client.get(f"/lessons/{FIRST_LESSON_ID}")) == (403, "membership_expired")


def test_lesson_due_during_expiry_is_still_locked_after_resubscription(client, clock):
    lesson_id = list_weekly_entries(client)[2]["lessonId"]
    clock.set_time("2027-05-01T09:00:00Z")

    add_paid_period(client, "2027-05-01T09:00:00Z", "2027-06-01T09:00:00Z")

    assert get_error(client.get(f"/lessons/{lesson_id}")) == (403, "lesson_locked")


@pytest.mark.parametrize("lesson_id", ["unknown", "%00"])
def test_unknown_lesson_is_not_found(client, lesson_id):
    assert get_error(client.get(f"/lessons/{lesson_id}")) == (404, "not_found")
