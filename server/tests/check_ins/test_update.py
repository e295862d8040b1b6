import pytest


def update_check_in(client, mood, note):
    return client.send_mutation("checkIn.update", localDate="2027-03-03", mood=mood, note=note)


@pytest.mark.parametrize(("mood", "note"), [(5, "Corrected"), (None, None)])
def test_update_replaces_mood_and_note_of_past_check_in(client, clock, mood, note):
    client.send_mutation("checkIn.create", mood=2, note="Original")
    clock.advance_time(days=5)
    cursor = client.pull_changes()["cursor"]

    update_check_in(client, mood, note)

    [check_in] = client.pull_changes(cursor)["checkIns"]
    assert (check_in["localDate"], check_in["mood"], check_in["note"]) == ("2027-03-03", mood, note)


def test_update_does_not_create_check_in(client):
    assert update_check_in(client, 3, None) == "not_found"


def test_updated_note_is_limited_to_500_code_points(client):
    client.send_mutation("checkIn.create")

    assert update_check_in(client, None, "n" * 501) == "validation_failed"


@pytest.mark.parametrize(
    ("note_length", "expected_outcome"), [(801, "applied"), (802, "validation_failed")]
)
def test_merged_note_can_keep_its_length(client, note_length, expected_outcome):
    client.send_mutation("checkIn.create", note="a" * 400)
    client.send_mutation("checkIn.create", note="b" * 400)

    assert update_check_in(client, 3, "n" * note_length) == expected_outcome


def test_updates_and_merges_in_one_request_apply_in_order(client):
    changes = client.push_mutations(
        client.build_mutation("checkIn.create", mood=1, note="First"),
        client.build_mutation("checkIn.update", localDate="2027-03-03", mood=None, note="Second"),
        client.build_mutation("checkIn.create", mood=3, note="Third"),
    )

    [check_in] = changes["checkIns"]
    assert (check_in["mood"], check_in["note"]) == (3, "Second\nThird")
