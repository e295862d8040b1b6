import json

import pytest

from tests.api_client import get_error, get_outcomes
from tests.concurrency import run_concurrently
from tests.factories import build_win, sign_up


def test_results_follow_order_of_mutations(client):
    win = build_win()
    mutations = [
        client.build_mutation("win.delete", **win),
        client.build_mutation("win.create", **win),
    ]

    assert client.push_mutations(*mutations)["results"] == [
        {"id": mutations[0]["id"], "status": "rejected", "code": "not_found"},
        {"id": mutations[1]["id"], "status": "applied", "code": None},
    ]


def test_repeated_mutation_is_applied_without_change(client):
    mutation = client.build_mutation("checkIn.create", note="Once")
    first_response = client.push_mutations(mutation)

    assert client.push_mutations(mutation) == first_response


def test_mutation_repeated_within_request_is_applied_once(client):
    mutation = client.build_mutation("checkIn.create", note="Once")

    response = client.push_mutations(mutation, mutation)

    assert get_outcomes(response) == ["applied", "applied"]
    assert response["checkIns"][0]["note"] == "Once"


def test_simultaneous_repeats_are_applied_once(client):
    mutation = client.build_mutation("checkIn.create", note="Once")

    responses = run_concurrently(client.push_mutations, [mutation] * 8)

    assert [response["checkIns"][0]["note"] for response in responses] == ["Once"] * 8


def test_simultaneous_writes_get_distinct_cursors(client):
    mutations = [client.build_mutation("win.create", **build_win()) for _ in range(8)]

    responses = run_concurrently(client.push_mutations, mutations)

    assert len({response["cursor"] for response in responses}) == 8


def test_repeat_of_rejected_mutation_is_rejected_again(client):
    mutation = client.build_mutation("lesson.finish", lessonId="unknown")
    client.push_mutations(mutation)

    assert get_outcomes(client.push_mutations(mutation)) == ["not_found"]


def test_mutation_id_of_another_user_is_not_a_repeat(app, client):
    mutation = client.build_mutation("checkIn.create")
    other_client = sign_up(app)
    other_client.submit_assessment()
    other_client.push_mutations(mutation)

    assert len(client.push_mutations(mutation)["checkIns"]) == 1


@pytest.mark.parametrize("payload", [None, 7, "text", [], {}, {"id": 7, "type": ["win.create"]}])
def test_malformed_mutation_is_rejected_alone(client, payload):
    response = client.push_mutations(payload, client.build_mutation("checkIn.create"))

    assert get_outcomes(response) == ["validation_failed", "applied"]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "not-a-uuid"},
        {"type": "checkIn.delete"},
        {"occurredAt": "2027-03-03T09:00:00"},
        {"occurredAt": "0001-01-01T00:00:00+14:00"},
        {"occurredAt": 1804064400},
        {"timezone": "Mars/Olympus"},
    ],
)
def test_invalid_common_field_is_rejected(client, fields):
    assert client.send_mutation("checkIn.create", **fields) == "validation_failed"


@pytest.mark.parametrize("field_name", ["id", "type", "occurredAt", "timezone", "note"])
def test_unpaired_surrogate_is_rejected_alone(client, field_name):
    mutations = [
        client.build_mutation("checkIn.create", **{field_name: "\ud83c"}),
        client.build_mutation("checkIn.create"),
    ]

    response = client.post("/sync", data=json.dumps({"mutations": mutations}))

    assert get_outcomes(response.json) == ["validation_failed", "applied"]


@pytest.mark.parametrize(("mutation_count", "expected_status"), [(200, 200), (201, 422)])
def test_request_is_limited_to_200_mutations(client, mutation_count, expected_status):
    mutations = [client.build_mutation("checkIn.create") for _ in range(mutation_count)]

    assert client.post("/sync", json={"mutations": mutations}).status_code == expected_status


@pytest.mark.isolated_database
def test_request_that_fails_midway_can_be_retried(app, client, database):
    app.config["PROPAGATE_EXCEPTIONS"] = False
    mutations = [
        client.build_mutation("checkIn.create", note="Once"),
        client.build_mutation("win.create", **build_win()),
    ]
    database.execute("ALTER TABLE wins ADD CONSTRAINT injected_fault CHECK (false)")
    assert get_error(client.post("/sync", json={"mutations": mutations})) == (500, "internal_error")
    database.execute("ALTER TABLE wins DROP CONSTRAINT injected_fault")

    changes = client.push_mutations(*mutations)

    assert (changes["checkIns"][0]["note"], len(changes["wins"])) == ("Once", 1)
