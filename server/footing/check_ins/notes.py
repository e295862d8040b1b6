from footing.api.fields import TRIMMED_CHARACTERS


def merge_notes(base_note: str, edited_note: str, stored_note: str) -> str:
    """Return `edited_note`, followed by the lines that `stored_note` has gained since `base_note`.

    The app predicts this result with `mergeNotes`, so the two functions must agree.
    """
    if edited_note == base_note:
        return stored_note
    known_lines = {*base_note.split("\n"), *edited_note.split("\n")}
    added_lines = [line for line in stored_note.split("\n") if line not in known_lines]
    return "\n".join([edited_note, *added_lines]).strip(TRIMMED_CHARACTERS)
