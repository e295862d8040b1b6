import pytest

from tests.factories import build_habit
from tests.path.entries import list_weekly_entries


def save_habit(client, **fields):
    return client.send_mutation("habit.save", **build_habit(**fields))


def test_habit_is_stored_with_id_of_mutation(client):
    mutation = client.build_mutation("habit.save", **build_habit())

    assert client.push_mutations(mutation)["weeklyHabits"] == [
        {**build_habit(), "id": mutation["id"], "userId": client.user_id, "doneAt": None}
    ]


def test_save_overwrites_undone_habit_of_same_week(client):
    save_habit(client)

    save_habit(client, goal="Find one login", weekday=6, time="07:05", reminder=False)

    [habit] = client.pull_changes()["weeklyHabits"]
    assert (habit["goal"], habit["weekday"]) == ("Find one login", 6)
    assert (habit["time"], habit["reminder"]) == ("07:05", False)


def test_done_habit_cannot_be_changed(client):
    client.send_mutation("habit.complete", **build_habit())

    assert save_habit(client, goal="Find one login") == "habit_already_done"


@pytest.mark.parametrize(
    ("week_start", "expected_outcome"),
    [
        ("2027-02-22", "validation_failed"),
        ("2027-03-01", "applied"),
        ("2027-03-08", "applied"),
        ("2027-03-15", "validation_failed"),
    ],
)
def test_habit_is_planned_for_this_week_or_next(client, week_start, expected_outcome):
    assert save_habit(client, weekStart=week_start) == expected_outcome


def test_week_is_evaluated_at_time_of_action(client, clock):
    clock.advance_time(days=30)

    assert save_habit(client, occurredAt="2027-03-04T09:00:00Z") == "applied"


@pytest.mark.parametrize(
    "fields",
    [
        {"weekStart": "2027-03-02"},
        {"weekStart": "2027-W09-1"},
        {"goal": " ab "},
        {"goal": "g" * 121},
        {"weekday": 7},
        {"time": "24:00"},
        {"time": "9:00"},
        {"reminder": "yes"},
    ],
)
def test_invalid_habit_is_rejected(client, fields):
    assert save_habit(client, **fields) == "validation_failed"


def test_habit_of_locked_lesson_is_rejected(client):
    lesson_id = list_weekly_entries(client)[0]["lessonId"]

    assert save_habit(client, lessonId=lesson_id) == "lesson_locked"


def test_rejected_save_keeps_stored_habit(client):
    save_habit(client)
    expected_habits = client.pull_changes()["weeklyHabits"]
    lesson_id = list_weekly_entries(client)[0]["lessonId"]

    save_habit(client, lessonId=lesson_id, goal="Another goal")

    assert client.pull_changes()["weeklyHabits"] == expected_habits


def test_lesson_without_habit_is_rejected(client):
    lesson = next(lesson for lesson in client.get_content()["lessons"] if not lesson["habitText"])

    assert save_habit(client, lessonId=lesson["id"]) == "validation_failed"
