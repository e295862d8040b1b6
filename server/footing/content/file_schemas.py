"""The records in the content files. Each schema loads the column values of one table."""

from marshmallow import Schema, fields, validate

from footing.api.fields import TextField
from footing.content.models import SLUG_PATTERN, Area


class IdentifiedFileSchema(Schema):
    id = TextField(required=True, validate=validate.Regexp(SLUG_PATTERN, error="Must be a slug."))


class QuestionFileSchema(IdentifiedFileSchema):
    order = fields.Integer(required=True, strict=True)
    area = fields.Enum(Area, by_value=True, required=True)
    reverse = fields.Boolean(load_default=False)
    text = TextField(required=True)


class StageFileSchema(Schema):
    number = fields.Integer(required=True, strict=True)
    title = TextField(required=True)
    summary = TextField(required=True)
    min_total = fields.Integer(required=True, strict=True)


class SectionFileSchema(IdentifiedFileSchema):
    order = fields.Integer(required=True, strict=True)
    title = TextField(required=True)
    is_groundwork = fields.Boolean(load_default=False)


class LessonFrontMatterSchema(IdentifiedFileSchema):
    section_id = TextField(required=True, data_key="section")
    base_order = fields.Integer(required=True, strict=True, data_key="order")
    title = TextField(required=True)
    area = fields.Enum(Area, by_value=True, load_default=None)
    unlock_on_join = fields.Boolean(load_default=False)
    habit_text = TextField(load_default=None, data_key="habit")
    suggested_goals = fields.List(TextField(), load_default=list)
