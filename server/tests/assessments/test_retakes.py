import pytest

from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.factories import add_paid_period, sign_up


@pytest.fixture
def client(app, clock):
    """A subscriber in Honolulu whose stage 2 assessment was exactly 90 days ago."""
    client = sign_up(app, timezone="Pacific/Honolulu")
    client.submit_assessment(points=4)
    add_paid_period(client, "2027-03-03T09:00:00Z", "2028-03-03T09:00:00Z")
    clock.set_time("2027-06-01T09:00:00Z")
    return client


def test_retake_is_available_after_90_days(client):
    assert client.submit_assessment().status_code == 201


def test_retake_is_refused_one_second_early(client, clock):
    clock.advance_time(seconds=-1)

    assert get_error(client.submit_assessment()) == (409, "retake_not_available")


def test_higher_stage_creates_win_on_local_date(client):
    stage_title = client.get_content()["stages"][2]["title"]

    assessment = client.submit_assessment(points=6).json

    [win] = client.pull_changes()["wins"]
    assert (win["type"], win["refId"], win["date"]) == ("stageUp", assessment["id"], "2027-05-31")
    assert win["text"] == f"Reached stage 3: {stage_title}"


@pytest.mark.parametrize("points", [5, 0], ids=["equal", "lower"])
def test_stage_that_is_not_higher_creates_no_win(client, points):
    assert client.submit_assessment(points).status_code == 201
    assert client.pull_changes()["wins"] == []


def test_stage_is_compared_with_latest_assessment(client, clock):
    client.submit_assessment(points=0)
    clock.advance_time(days=90)

    client.submit_assessment(points=4)

    assert [win["type"] for win in client.pull_changes()["wins"]] == ["stageUp"]


def test_simultaneous_retakes_create_one_assessment(client):
    responses = run_concurrently(client.submit_assessment, range(8, 16))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(client.pull_changes()["assessments"]) == 2
