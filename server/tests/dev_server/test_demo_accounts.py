import pytest

from dev.demo.routes import demo_blueprint
from tests.api_client import get_success_body
from tests.factories import log_in
from tests.path.entries import list_unlocked_entries


@pytest.fixture(autouse=True)
def register_demo_route(app):
    app.register_blueprint(demo_blueprint)


def create_demo_client(app, profile, timezone="UTC"):
    body = {"profile": profile, "timezone": timezone}
    return log_in(app, **get_success_body(app.test_client().post("/dev/demo-accounts", json=body)))


@pytest.mark.parametrize(
    ("profile", "expected_entitlement", "expected_counts"),
    [
        ("new", "trial", [0, 0, 0]),
        ("day8", "trial", [1, 7, 12]),
        ("day91", "active", [1, 74, 42]),
        ("lapsed", "expired", [1, 11, 14]),
        ("threeYears", "active", [12, 1010, 330]),
        ("tenYears", "active", [36, 3650, 2000]),
    ],
)
def test_profile_creates_its_history(app, profile, expected_entitlement, expected_counts):
    changes = create_demo_client(app, profile).pull_changes()

    assert changes["user"]["entitlement"] == expected_entitlement
    assert [len(changes[key]) for key in ("assessments", "checkIns", "wins")] == expected_counts


def test_day91_account_is_at_stage_2_with_retake_due(app):
    client = create_demo_client(app, "day91")

    assert client.pull_changes()["assessments"][0]["stage"] == 2
    assert client.submit_assessment().status_code == 201


@pytest.mark.parametrize("profile", ["day8", "day91"])
@pytest.mark.parametrize(
    ("now", "timezone", "expected_date"),
    [
        ("2027-03-29T00:05:00+01:00", "Europe/London", "2027-03-28"),
        ("2027-11-07T23:55:00-08:00", "America/Los_Angeles", "2027-11-06"),
    ],
)
def test_streak_ends_yesterday(app, clock, profile, now, timezone, expected_date):
    clock.set_time(now)

    check_ins = create_demo_client(app, profile, timezone).pull_changes()["checkIns"]

    assert check_ins[-1]["localDate"] == expected_date


def test_habit_of_current_week_is_not_done(app):
    habit = create_demo_client(app, "day8").pull_changes()["weeklyHabits"][-1]

    assert (habit["weekStart"], habit["doneAt"]) == ("2027-03-01", None)


def test_only_newest_unlocked_lesson_is_unfinished(app):
    entries = list_unlocked_entries(create_demo_client(app, "day8"))

    assert [entry["position"] for entry in entries if entry["finishedAt"] is None] == [7]
