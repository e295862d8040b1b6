import pytest

from tests.factories import FIRST_LESSON_ID
from tests.path.entries import list_weekly_entries


@pytest.fixture
def first_section_lesson_ids(client):
    return [lesson["id"] for lesson in client.get_content()["lessons"][:3]]


def test_finish_stores_time_of_action(client, clock):
    clock.advance_time(days=2)

    client.send_mutation(
        "lesson.finish", lessonId=FIRST_LESSON_ID, occurredAt="2027-03-04T10:00:00Z"
    )

    assert client.pull_changes()["pathEntries"][0]["finishedAt"] == "2027-03-04T10:00:00+00:00"


def test_finish_creates_win_on_local_date_of_action(client):
    client.send_mutation("lesson.finish", lessonId=FIRST_LESSON_ID, timezone="Pacific/Honolulu")

    [win] = client.pull_changes()["wins"]
    assert (win["type"], win["refId"], win["date"]) == ("lesson", FIRST_LESSON_ID, "2027-03-02")
    assert win["text"] == client.get_content()["lessons"][0]["title"]


def test_second_finish_changes_no_record(client, clock):
    client.send_mutation("lesson.finish", lessonId=FIRST_LESSON_ID)
    expected_cursor = client.pull_changes()["cursor"]
    clock.advance_time(days=1)

    assert client.send_mutation("lesson.finish", lessonId=FIRST_LESSON_ID) == "applied"
    assert client.pull_changes()["cursor"] == expected_cursor


def test_locked_lesson_cannot_be_finished(client):
    lesson_id = list_weekly_entries(client)[0]["lessonId"]

    assert client.send_mutation("lesson.finish", lessonId=lesson_id) == "lesson_locked"


def test_future_device_time_does_not_unlock_lesson(client):
    lesson_id = list_weekly_entries(client)[0]["lessonId"]

    outcome = client.send_mutation(
        "lesson.finish", lessonId=lesson_id, occurredAt="2027-03-12T00:00:00Z"
    )

    assert outcome == "lesson_locked"


def test_slow_device_clock_does_not_lock_lesson(client):
    outcome = client.send_mutation(
        "lesson.finish", lessonId=FIRST_LESSON_ID, occurredAt="2027-03-03T08:30:00Z"
    )

    assert outcome == "applied"


def test_unknown_lesson_is_not_found(client):
    assert client.send_mutation("lesson.finish", lessonId="unknown") == "not_found"


def test_section_is_not_finished_while_one_lesson_remains(client, first_section_lesson_ids):
    for lesson_id in first_section_lesson_ids[1:]:
        client.send_mutation("lesson.finish", lessonId=lesson_id)

    assert client.pull_changes()["sectionProgress"] == []


def test_last_unfinished_lesson_finishes_section(client, first_section_lesson_ids):
    for lesson_id in reversed(first_section_lesson_ids):
        client.send_mutation("lesson.finish", lessonId=lesson_id)

    assert client.pull_changes()["sectionProgress"] == [
        {
            "userId": client.user_id,
            "sectionId": "start-here",
            "finishedAt": "2027-03-03T09:00:00+00:00",
        }
    ]


def test_finished_section_creates_one_win(client, first_section_lesson_ids):
    mutations = [
        client.build_mutation("lesson.finish", lessonId=lesson_id)
        for lesson_id in first_section_lesson_ids * 2
    ]

    wins = client.push_mutations(*mutations)["wins"]

    section_wins = [(win["refId"], win["text"]) for win in wins if win["type"] == "section"]
    assert section_wins == [("start-here", "Start here")]
