import pytest

from tests.api_client import get_outcomes
from tests.concurrency import run_concurrently


def test_check_in_is_stored_with_id_of_mutation(client):
    mutation = client.build_mutation("checkIn.create", mood=4, note="  Opened the post.\n")

    assert client.push_mutations(mutation)["checkIns"] == [
        {
            "id": mutation["id"],
            "userId": client.user_id,
            "localDate": "2027-03-03",
            "mood": 4,
            "note": "Opened the post.",
            "createdAt": "2027-03-03T09:00:00+00:00",
        }
    ]


def test_blank_note_is_stored_as_null(client):
    client.send_mutation("checkIn.create", note="  ")

    assert client.pull_changes()["checkIns"][0]["note"] is None


@pytest.mark.parametrize("fields", [{"mood": 0}, {"mood": 6}, {"mood": "3"}, {"note": "n" * 501}])
def test_invalid_check_in_is_rejected(client, fields):
    assert client.send_mutation("checkIn.create", **fields) == "validation_failed"


@pytest.mark.parametrize(("moods", "expected_mood"), [((2, 5), 2), ((None, 5), 5), ((2, None), 2)])
def test_duplicate_check_in_keeps_first_given_mood(client, moods, expected_mood):
    for mood in moods:
        client.send_mutation("checkIn.create", mood=mood)

    [check_in] = client.pull_changes()["checkIns"]
    assert check_in["mood"] == expected_mood


@pytest.mark.parametrize(
    ("notes", "expected_note"),
    [
        (("Phone", "Tablet"), "Phone\nTablet"),
        ((None, "Tablet"), "Tablet"),
        (("Phone", None), "Phone"),
        ((None, None), None),
        pytest.param(("a" * 500, "b" * 500), "a" * 500 + "\n" + "b" * 500, id="full-length"),
    ],
)
def test_duplicate_check_in_keeps_both_notes(client, notes, expected_note):
    for note in notes:
        client.send_mutation("checkIn.create", note=note)

    [check_in] = client.pull_changes()["checkIns"]
    assert check_in["note"] == expected_note


def test_merged_note_is_limited_to_20000_code_points(client):
    mutations = [client.build_mutation("checkIn.create", note="n" * 500) for _ in range(40)]

    assert get_outcomes(client.push_mutations(*mutations)) == ["applied"] * 39 + [
        "validation_failed"
    ]


def test_twenty_simultaneous_check_ins_create_one_record_with_every_note(client):
    notes = [f"Note {index:02}" for index in range(20)]

    run_concurrently(lambda note: client.send_mutation("checkIn.create", note=note), notes)

    [check_in] = client.pull_changes()["checkIns"]
    assert sorted(check_in["note"].splitlines()) == notes
