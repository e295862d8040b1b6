from uuid import uuid4

import pytest

from tests.api_client import get_error
from tests.factories import TRIAL_END_TIME, sign_up


def post_answers(client, answers, assessment_id=None):
    body = {"id": assessment_id or str(uuid4()), "answers": answers}
    return client.post("/assessments", json=body)


def test_most_positive_answers_score_100_and_stage_6(unassessed_client):
    response = unassessed_client.submit_assessment(points=16)

    assert (response.status_code, response.json["total"], response.json["stage"]) == (201, 100, 6)
    assert [area_score["score"] for area_score in response.json["areaScores"]] == [100] * 6


def test_62_of_96_points_is_stage_4(unassessed_client):
    assessment = unassessed_client.submit_assessment(points=10, mindset=12).json

    assert (assessment["total"], assessment["stage"]) == (pytest.approx(64.5833, abs=0.0001), 4)


def test_sync_delivers_submitted_assessment(unassessed_client):
    assessment = unassessed_client.submit_assessment(points=5, debt=3).json

    assert unassessed_client.pull_changes()["assessments"] == [assessment]


def test_first_assessment_creates_no_win(unassessed_client):
    unassessed_client.submit_assessment(points=16)

    assert unassessed_client.pull_changes()["wins"] == []


def test_repeated_id_returns_stored_result(client):
    [assessment] = client.pull_changes()["assessments"]

    response = post_answers(client, client.build_answers(points=16), assessment["id"])

    assert (response.status_code, response.json) == (200, assessment)


def test_id_of_another_user_creates_separate_assessment(app, client):
    [assessment] = client.pull_changes()["assessments"]
    other_client = sign_up(app)

    response = post_answers(other_client, other_client.build_answers(points=0), assessment["id"])

    assert (response.status_code, response.json["total"]) == (201, 0)
    assert client.pull_changes()["assessments"] == [assessment]


@pytest.mark.parametrize(
    "change_answers",
    [
        pytest.param(lambda answers: answers[1:], id="missing"),
        pytest.param(lambda answers: [*answers, answers[0]], id="extra"),
        pytest.param(lambda answers: [answers[1], *answers[1:]], id="duplicate"),
        pytest.param(lambda answers: [{"questionId": "x", "value": 3}, *answers[1:]], id="unknown"),
        pytest.param(lambda _: [{}] * 100_000, id="oversized"),
    ],
)
def test_submission_needs_one_answer_per_question(unassessed_client, change_answers):
    response = post_answers(unassessed_client, change_answers(unassessed_client.build_answers()))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["answers"])


@pytest.mark.parametrize("value", [0, 6, 2.5, "3", True, None])
def test_answer_value_must_be_integer_from_1_to_5(unassessed_client, value):
    answers = unassessed_client.build_answers()
    answers[2]["value"] = value

    response = post_answers(unassessed_client, answers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["answers.2.value"])


def test_expired_user_cannot_submit(unassessed_client, clock):
    clock.set_time(TRIAL_END_TIME)

    assert get_error(unassessed_client.submit_assessment()) == (403, "membership_expired")
