"""Converts a lesson's Markdown body to the blocks that the app renders."""

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from footing.content.models import LessonBlock


def parse_lesson_body(markdown: str) -> list[LessonBlock]:
    """Return the blocks of `markdown`, or raise ValueError for markup that has no block type."""
    # Pasted text can have a no-break space after "##" or "-", which would hide the marker.
    markdown = markdown.replace("\N{NO-BREAK SPACE}", " ")
    nodes = SyntaxTreeNode(MarkdownIt().enable("table").parse(markdown)).children
    if not nodes:
        raise ValueError("The lesson body is empty.")
    return [_convert_block(node) for node in nodes]


def _convert_block(node: SyntaxTreeNode) -> LessonBlock:
    if node.type == "paragraph":
        return {"type": "para", "text": _get_plain_text(node)}
    if node.tag == "h2":
        return {"type": "heading", "text": _get_plain_text(node)}
    if node.type == "bullet_list":
        return {"type": "list", "text": "\n".join(map(_get_list_item_text, node.children))}
    raise _create_markup_error(node)


def _get_list_item_text(list_item: SyntaxTreeNode) -> str:
    if [child.type for child in list_item.children] != ["paragraph"]:
        raise ValueError("A list item must be exactly one paragraph, with no nested list.")
    return _get_plain_text(list_item.children[0])


def _get_plain_text(block: SyntaxTreeNode) -> str:
    [inline] = block.children
    for node in inline.children:
        if node.type not in {"text", "softbreak", "hardbreak"}:
            raise _create_markup_error(node)
    return "".join(node.content if node.type == "text" else " " for node in inline.children)


def _create_markup_error(node: SyntaxTreeNode) -> ValueError:
    excerpt = "".join(token.content for token in node.to_tokens())[:60]
    return ValueError(
        f"Unsupported Markdown ({node.type}) at {excerpt!r}."
        " Use only '##' headings, plain paragraphs and '-' lists."
    )
