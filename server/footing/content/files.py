"""Reads and validates the files of a content directory."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import frontmatter
import yaml
from marshmallow import Schema, ValidationError

from footing.api.schemas import flatten_field_errors
from footing.content.file_schemas import (
    LessonFrontMatterSchema,
    QuestionFileSchema,
    SectionFileSchema,
    StageFileSchema,
)
from footing.content.markdown import parse_lesson_body
from footing.content.models import Lesson, Question, Section, Stage
from footing.database import Base

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
# UTF-8 with an optional byte order mark, which Windows editors add.
FILE_ENCODING = "utf-8-sig"


class ContentFileError(Exception):
    def __init__(self, path: Path, reason: object) -> None:
        super().__init__(f"{path}: {reason}")


@dataclass(frozen=True)
class ContentRecord:
    """The column `values` of one `model` row, and the file that they came from."""

    path: Path
    model: type[Base]
    values: dict[str, Any]


def read_content(directory: Path) -> list[ContentRecord]:
    """Return the records in `directory` in foreign key order, or raise ContentFileError."""
    records = [
        *_read_yaml_list(directory / "questions.yaml", Question, QuestionFileSchema()),
        *_read_yaml_list(directory / "stages.yaml", Stage, StageFileSchema()),
        *_read_yaml_list(directory / "sections.yaml", Section, SectionFileSchema()),
        *map(_read_lesson, sorted(directory.glob("lessons/[!.]*"))),
    ]
    _require_unique_keys(records)
    return records


def _read_yaml_list(path: Path, model: type[Base], schema: Schema) -> list[ContentRecord]:
    with _convert_file_errors(path):
        items = yaml.safe_load(path.read_text(FILE_ENCODING))
        if not isinstance(items, list):
            raise ContentFileError(path, "The file must contain a YAML list.")
        return [ContentRecord(path, model, values) for values in schema.load(items, many=True)]


def _read_lesson(path: Path) -> ContentRecord:
    with _convert_file_errors(path):
        front_matter, markdown = frontmatter.parse(path.read_text(FILE_ENCODING))
        values = LessonFrontMatterSchema().load(front_matter)
        return ContentRecord(path, Lesson, {**values, "body": parse_lesson_body(markdown)})


def _require_unique_keys(records: list[ContentRecord]) -> None:
    paths_by_key: dict[object, Path] = {}
    for record in records:
        [key_column] = record.model.__mapper__.primary_key
        key_value = record.values[key_column.name]
        if other_path := paths_by_key.get((record.model, key_value)):
            reason = f"{key_column.name} {key_value!r} is already used in {other_path.name}."
            raise ContentFileError(record.path, reason)
        paths_by_key[record.model, key_value] = record.path


@contextmanager
def _convert_file_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except UnicodeDecodeError as error:
        raise ContentFileError(path, "The file must be saved as UTF-8.") from error
    except ValidationError as error:
        field_errors = flatten_field_errors(error.messages_dict)
        reason = " ".join(f"{name}: {' '.join(messages)}" for name, messages in field_errors)
        raise ContentFileError(path, reason) from error
    except (OSError, ValueError, yaml.YAMLError) as error:
        raise ContentFileError(path, error) from error
