from datetime import date

from marshmallow import ValidationError, fields, validate

from footing.api.fields import LocalDateField, TextField
from footing.api.schemas import ApiSchema
from footing.dates import get_week_start
from footing.sync.mutation import BaseMutationSchema, create_type_field


def _validate_week_start(week_start: date) -> None:
    if week_start != get_week_start(week_start):
        raise ValidationError("Must be a Monday.")


class WeeklyHabitSchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    lesson_id = fields.String(required=True)
    week_start = fields.Date(required=True)
    goal = fields.String(required=True)
    weekday = fields.Integer(required=True, metadata={"description": "0 is Monday."})
    time = fields.String(required=True, metadata={"description": "Local time as HH:mm."})
    reminder = fields.Boolean(required=True)
    done_at = fields.AwareDateTime(required=True, allow_none=True)


class HabitSaveMutationSchema(BaseMutationSchema):
    type = create_type_field("habit.save")
    week_start = LocalDateField(required=True, validate=_validate_week_start)
    lesson_id = TextField(required=True)
    goal = TextField(required=True, validate=validate.Length(3, 120))
    weekday = fields.Integer(required=True, strict=True, validate=validate.Range(0, 6))
    time = TextField(required=True, validate=validate.Regexp("^([01][0-9]|2[0-3]):[0-5][0-9]$"))
    reminder = fields.Boolean(required=True, truthy={True}, falsy={False})


class HabitCompleteMutationSchema(HabitSaveMutationSchema):
    type = create_type_field("habit.complete")
