import pytest

from footing.check_ins.notes import merge_notes


@pytest.mark.parametrize(
    ("edited_note", "stored_note", "expected_note"),
    [
        ("Original", "Remote", "Remote"),
        ("Edited", "Original", "Edited"),
        ("Edited", "Edited", "Edited"),
        ("Edited", "Remote", "Edited\nRemote"),
        ("Edited", "Original\nAppended", "Edited\nAppended"),
        ("Edited", "Originally fine", "Edited\nOriginally fine"),
        ("Edited\nShared", "Original\nShared", "Edited\nShared"),
        ("Edited", "", "Edited"),
        ("", "Original\nAppended", "Appended"),
    ],
)
def test_merge_keeps_text_that_either_device_added(edited_note, stored_note, expected_note):
    assert merge_notes("Original", edited_note, stored_note) == expected_note
