import pytest


def update_check_in(client, mood, note, **fields):
    return client.send_mutation(
        "checkIn.update", localDate="2027-03-03", mood=mood, note=note, **fields
    )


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


@pytest.mark.parametrize(
    ("base_note", "note", "expected_note"),
    [
        pytest.param("Phone", "Edited", "Edited\nTablet", id="corrected"),
        pytest.param("", "Added", "Added\nTablet", id="added"),
        pytest.param("Phone", None, "Tablet", id="erased"),
    ],
)
def test_update_keeps_line_added_after_base_note(client, base_note, note, expected_note):
    client.send_mutation("checkIn.create", note=base_note)
    client.send_mutation("checkIn.create", note="Tablet")

    update_check_in(client, None, note, baseNote=base_note)

    assert client.pull_changes()["checkIns"][0]["note"] == expected_note


def test_note_can_keep_length_of_base_note_that_another_device_shortened(client):
    client.send_mutation("checkIn.create", note="Shortened")

    assert update_check_in(client, None, "n" * 801, baseNote="b" * 801) == "applied"


def test_update_is_limited_to_20000_code_points_after_merge(client):
    client.send_mutation("checkIn.create", note="Tablet")

    assert update_check_in(client, None, "n" * 20_000, baseNote="b" * 20_000) == "validation_failed"


def test_updates_and_merges_in_one_request_apply_in_order(client):
    changes = client.push_mutations(
        client.build_mutation("checkIn.create", mood=1, note="First"),
        client.build_mutation("checkIn.update", localDate="2027-03-03", mood=None, note="Second"),
        client.build_mutation("checkIn.create", mood=3, note="Third"),
    )

    [check_in] = changes["checkIns"]
    assert (check_in["mood"], check_in["note"]) == (3, "Second\nThird")
