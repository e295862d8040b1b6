from datetime import datetime

import pytest

from footing.users.access import get_entitlement
from footing.users.models import User
from tests.account_requests import send_receipt
from tests.api_client import get_outcomes
from tests.factories import FIRST_LESSON_ID, TRIAL_END_TIME, build_habit, build_win

COURSE_MUTATIONS = [
    ("checkIn.create", {}),
    ("checkIn.update", {"localDate": "2027-03-03", "mood": None, "note": None}),
    ("lesson.finish", {"lessonId": FIRST_LESSON_ID}),
    ("habit.save", build_habit()),
    ("habit.complete", build_habit()),
]


@pytest.mark.parametrize(
    ("entitlement_ends_at", "now", "expected_entitlement"),
    [
        (None, "2027-03-17T08:59:59Z", "trial"),
        (None, "2027-03-17T09:00:00Z", "expired"),
        ("2027-04-05T00:00:00Z", "2027-03-05T00:00:00Z", "active"),
        ("2027-04-05T00:00:00Z", "2027-04-04T23:59:59Z", "active"),
        ("2027-04-05T00:00:00Z", "2027-04-05T00:00:00Z", "expired"),
        ("2027-03-10T00:00:00Z", "2027-03-12T00:00:00Z", "trial"),
    ],
)
def test_entitlement_is_derived_from_dates(entitlement_ends_at, now, expected_entitlement):
    user = User(
        trial_ends_at=TRIAL_END_TIME,
        entitlement_ends_at=entitlement_ends_at and datetime.fromisoformat(entitlement_ends_at),
    )

    assert get_entitlement(user, datetime.fromisoformat(now)) == expected_entitlement


@pytest.mark.parametrize(
    ("mutation_type", "fields"), [*COURSE_MUTATIONS, ("win.create", build_win())]
)
def test_mutation_requires_first_assessment(unassessed_client, mutation_type, fields):
    assert unassessed_client.send_mutation(mutation_type, **fields) == "assessment_required"


@pytest.mark.parametrize(("mutation_type", "fields"), COURSE_MUTATIONS)
def test_course_mutation_is_rejected_after_expiry(client, clock, mutation_type, fields):
    clock.set_time(TRIAL_END_TIME)

    assert client.send_mutation(mutation_type, **fields) == "membership_expired"


def test_expiry_is_reported_before_missing_assessment(unassessed_client, clock):
    clock.set_time(TRIAL_END_TIME)

    assert unassessed_client.send_mutation("checkIn.create") == "membership_expired"


def test_expired_user_without_assessment_can_add_win(unassessed_client, clock):
    clock.set_time(TRIAL_END_TIME)

    assert unassessed_client.send_mutation("win.create", **build_win()) == "applied"


def test_win_queued_without_assessment_is_accepted_after_subscribing(unassessed_client, clock):
    clock.set_time(TRIAL_END_TIME)
    mutation = unassessed_client.build_mutation("win.create", **build_win())
    clock.set_time("2027-03-20T09:00:00Z")
    send_receipt(unassessed_client, starts_at="2027-03-20T09:00:00Z")

    assert get_outcomes(unassessed_client.push_mutations(mutation)) == ["applied"]


def test_mutation_from_last_trial_day_is_accepted_after_expiry(client, clock):
    clock.set_time("2027-03-20T09:00:00Z")

    assert client.send_mutation("checkIn.create", occurredAt="2027-03-17T08:59:00Z") == "applied"
