from tests.factories import add_paid_period, sign_up
from tests.path.entries import (
    list_unlocked_entries,
    list_weekly_areas,
    list_weekly_entries,
    list_weekly_unlock_times,
)


def test_signup_creates_entry_for_every_lesson(unassessed_client):
    entries = unassessed_client.pull_changes()["pathEntries"]

    assert [entry["position"] for entry in entries] == list(range(1, 61))


def test_join_lessons_unlock_at_signup(unassessed_client):
    entries = list_unlocked_entries(unassessed_client)

    assert [entry["unlockAt"] for entry in entries] == ["2027-03-03T09:00:00+00:00"] * 6


def test_one_weekly_lesson_is_unlocked_after_eight_days(client, clock):
    clock.advance_time(days=8)

    assert len(list_unlocked_entries(client)) == 7


def test_weekly_unlock_is_local_midnight_after_daylight_saving_ends(app, clock):
    clock.set_time("2027-10-26T15:00:00+02:00")

    client = sign_up(app, timezone="Europe/Berlin")

    assert list_weekly_unlock_times(client)[:2] == [
        "2027-11-01T23:00:00+00:00",
        "2027-11-08T23:00:00+00:00",
    ]


def test_assessment_schedules_weakest_areas_first(unassessed_client):
    unassessed_client.submit_assessment(points=12, investing=2, debt=6)

    expected_areas = ["investing"] * 9 + ["debt"] * 9 + ["awareness"] * 9
    assert list_weekly_areas(unassessed_client)[:27] == expected_areas


def test_assessment_keeps_unlock_times(unassessed_client):
    expected_times = list_weekly_unlock_times(unassessed_client)

    unassessed_client.submit_assessment(mindset=0)

    assert list_weekly_unlock_times(unassessed_client) == expected_times


def test_retake_reorders_only_locked_lessons(client, clock):
    add_paid_period(client, "2027-03-03T09:00:00Z", "2028-03-03T09:00:00Z")
    clock.advance_time(days=90)

    client.submit_assessment(mindset=0)

    expected_areas = ["awareness"] * 9 + ["spending"] * 3 + ["mindset"] * 9 + ["spending"] * 6
    assert list_weekly_areas(client)[:27] == expected_areas


def test_timezone_change_moves_only_locked_entries(client, clock):
    clock.advance_time(days=8)

    client.send_mutation("checkIn.create", timezone="Asia/Tokyo")

    assert list_weekly_unlock_times(client)[:2] == [
        "2027-03-10T00:00:00+00:00",
        "2027-03-16T15:00:00+00:00",
    ]


def test_westward_timezone_change_keeps_newly_unlocked_lesson(client, clock):
    clock.set_time("2027-03-10T01:00:00Z")

    client.send_mutation("checkIn.create", timezone="America/Los_Angeles")

    assert len(list_unlocked_entries(client)) == 7


def test_paid_period_after_expiry_resumes_unlocking_from_its_local_date(app, clock):
    client = sign_up(app, timezone="Asia/Tokyo")
    clock.set_time("2027-05-03T08:00:00+09:00")

    add_paid_period(client, "2027-05-01T08:00:00+09:00", "2027-06-01T08:00:00+09:00")

    assert list_weekly_unlock_times(client)[:4] == [
        "2027-03-09T15:00:00+00:00",
        "2027-03-16T15:00:00+00:00",
        "2027-05-07T15:00:00+00:00",
        "2027-05-14T15:00:00+00:00",
    ]


def test_paid_period_during_trial_moves_no_entry(client):
    expected_entries = list_weekly_entries(client)

    add_paid_period(client, "2027-03-12T09:00:00Z", "2027-04-12T09:00:00Z")

    assert list_weekly_entries(client) == expected_entries


def test_uninterrupted_renewal_reported_late_moves_no_entry(client, clock):
    add_paid_period(client, "2027-03-12T09:00:00Z", "2027-04-12T09:00:00Z")
    expected_entries = list_weekly_entries(client)
    clock.set_time("2027-04-30T09:00:00Z")

    add_paid_period(client, "2027-04-12T09:00:00Z", "2027-05-12T09:00:00Z")

    assert list_weekly_entries(client) == expected_entries
