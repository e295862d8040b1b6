"""Reads a user's changed records as JSON arrays that PostgreSQL builds in one statement.

The response schemas supply the column list and the JSON keys. No row becomes a Python object.
"""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

import orjson
from marshmallow import Schema
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
)

from footing.assessments.models import Assessment
from footing.assessments.schemas import AssessmentSchema
from footing.check_ins.models import CheckIn
from footing.check_ins.schemas import CheckInSchema
from footing.database import db
from footing.habits.models import WeeklyHabit
from footing.habits.schemas import WeeklyHabitSchema
from footing.path.models import PathEntry, SectionProgress
from footing.path.schemas import PathEntrySchema, SectionProgressSchema
from footing.users.models import SyncedRecord
from footing.wins.models import Win
from footing.wins.schemas import WinSchema


def _is_changed(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return (model.user_id == bindparam("user_id")) & (model.sync_version > bindparam("since"))


def _select_records(
    model: type[SyncedRecord],
    schema: Schema,
    sort_column: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
) -> Select[Any]:
    """Select each changed row as one composite value whose attributes are the schema's keys."""
    columns = [getattr(model, name).label(field.data_key) for name, field in schema.fields.items()]
    rows = select(*columns).where(_is_changed(model), *conditions).order_by(sort_column).subquery()
    return select(rows.table_valued())


def _convert_to_json_array(query: Select[Any]) -> ColumnElement[str]:
    return cast(func.array_to_json(func.array(query.scalar_subquery())), Text)


QUERIES_BY_KEY = {
    "assessments": _select_records(Assessment, AssessmentSchema(), Assessment.taken_at),
    "pathEntries": _select_records(PathEntry, PathEntrySchema(), PathEntry.position),
    "sectionProgress": _select_records(
        SectionProgress, SectionProgressSchema(), SectionProgress.finished_at
    ),
    "checkIns": _select_records(CheckIn, CheckInSchema(), CheckIn.local_date),
    "weeklyHabits": _select_records(WeeklyHabit, WeeklyHabitSchema(), WeeklyHabit.week_start),
    "wins": _select_records(Win, WinSchema(), Win.created_at, ~Win.is_deleted),
    # A full snapshot (since = 0) replaces the client's copy, so it needs no tombstones.
    "deletedWinIds": select(Win.id).where(_is_changed(Win), Win.is_deleted, bindparam("since") > 0),
}
RECORDS_QUERY = select(
    *(_convert_to_json_array(query).label(key) for key, query in QUERIES_BY_KEY.items())
)
NO_RECORDS: Mapping[str, object] = dict.fromkeys(QUERIES_BY_KEY, ())


def read_changed_records(user_id: UUID, since_version: int) -> Mapping[str, object]:
    """Return the records with a sync_version above `since_version`, by response key."""
    row = db.session.execute(RECORDS_QUERY, {"user_id": user_id, "since": since_version}).one()
    return {key: orjson.Fragment(json_array) for key, json_array in row._asdict().items()}
