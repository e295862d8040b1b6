import pytest

from footing.content.markdown import parse_lesson_body


def test_headings_paragraphs_and_lists_become_blocks():
    assert parse_lesson_body("## Heading\n\nParagraph & more.\n\n- One\n- Two\n") == [
        {"type": "heading", "text": "Heading"},
        {"type": "para", "text": "Paragraph & more."},
        {"type": "list", "text": "One\nTwo"},
    ]


def test_no_break_space_after_marker_is_read_as_space():
    assert parse_lesson_body("##\u00a0Heading") == [{"type": "heading", "text": "Heading"}]


@pytest.mark.parametrize("markdown", ["One\ntwo", "One  \ntwo", "- One\n  two"])
def test_wrapped_lines_are_joined_with_space(markdown):
    assert parse_lesson_body(markdown)[0]["text"] == "One two"


@pytest.mark.parametrize(
    ("markdown", "expected_message"),
    [
        ("", "body is empty"),
        ("# Title", r"\(heading\) at 'Title'"),
        ("Some **bold** text", r"\(strong\) at 'bold'"),
        ("A [link](https://example.com)", r"\(link\)"),
        ("1. First", r"\(ordered_list\)"),
        ("a | b\n--- | ---\n1 | 2", r"\(table\)"),
        ("- Outer\n  - Inner", "no nested list"),
    ],
)
def test_unsupported_markup_is_named(markdown, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_lesson_body(markdown)
