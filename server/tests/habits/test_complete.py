import pytest

from tests.factories import build_habit


def complete_habit(client, **fields):
    return client.send_mutation("habit.complete", **build_habit(**fields))


def test_complete_stores_time_of_action(client, clock):
    client.send_mutation("habit.save", **build_habit())
    clock.advance_time(days=3)

    complete_habit(client, occurredAt="2027-03-05T18:40:00Z")

    [habit] = client.pull_changes()["weeklyHabits"]
    assert habit["doneAt"] == "2027-03-05T18:40:00+00:00"


def test_complete_creates_win_identified_by_week_start(client):
    complete_habit(client)

    [win] = client.pull_changes()["wins"]
    assert (win["type"], win["refId"], win["date"]) == ("habit", "2027-03-01", "2027-03-03")


def test_win_names_completed_goal_after_another_device_replaced_it(client):
    client.send_mutation("habit.save", **build_habit(goal="Replacement goal"))

    complete_habit(client, goal="Original goal")

    changes = client.pull_changes()
    assert changes["wins"][0]["text"] == changes["weeklyHabits"][0]["goal"] == "Original goal"


def test_second_completion_keeps_first_win(client):
    complete_habit(client, goal="First goal")

    assert complete_habit(client, goal="Second goal") == "applied"
    assert [win["text"] for win in client.pull_changes()["wins"]] == ["First goal"]


def test_habit_of_last_week_can_be_completed(client, clock):
    client.send_mutation("habit.save", **build_habit())
    clock.advance_time(days=7)

    assert complete_habit(client) == "applied"


def test_completion_cannot_create_habit_in_distant_week(client):
    assert complete_habit(client, weekStart="2027-02-15") == "validation_failed"


@pytest.mark.isolated_database
def test_planned_habit_can_be_completed_after_editor_removes_it(client, database):
    client.send_mutation("habit.save", **build_habit())
    database.execute("UPDATE lessons SET habit_text = NULL")

    assert complete_habit(client) == "applied"
