from pathlib import Path

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DataError, IntegrityError

from footing.content.files import CONTENT_DIRECTORY, ContentFileError, ContentRecord, read_content
from footing.content.models import Area
from footing.content.service import list_questions
from footing.database import db


def load_content(directory: Path = CONTENT_DIRECTORY) -> int:
    """Insert the records of `directory` that the database lacks, and return their count.

    Existing rows are never updated. The caller commits; after a ContentFileError it must not.
    """
    inserted_count = sum(_insert_if_missing(record) for record in read_content(directory))
    if empty_areas := set(Area) - {question.area for question in list_questions()}:
        reason = f"No question has the area {', '.join(sorted(empty_areas))}."
        raise ContentFileError(directory / "questions.yaml", reason)
    return inserted_count


def _insert_if_missing(record: ContentRecord) -> bool:
    statement = (
        insert(record.model)
        .values(record.values)
        .on_conflict_do_nothing(index_elements=record.model.__table__.primary_key)
        .returning(literal(1))
    )
    try:
        return db.session.scalar(statement) is not None
    except (DataError, IntegrityError) as error:
        raise ContentFileError(record.path, error.orig) from error
