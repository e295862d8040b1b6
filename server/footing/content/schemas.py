from marshmallow import fields, validate

from footing.api.schemas import ApiSchema
from footing.content.models import Area


class QuestionSchema(ApiSchema):
    id = fields.String(required=True)
    order = fields.Integer(required=True)
    text = fields.String(required=True)
    area = fields.Enum(Area, by_value=fields.String, required=True)
    reverse = fields.Boolean(required=True)


class StageSchema(ApiSchema):
    number = fields.Integer(required=True)
    title = fields.String(required=True)
    summary = fields.String(required=True)
    min_total = fields.Integer(required=True)


class SectionSchema(ApiSchema):
    id = fields.String(required=True)
    order = fields.Integer(required=True)
    title = fields.String(required=True)
    is_groundwork = fields.Boolean(required=True)


class LessonBlockSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(["heading", "para", "list"]))
    text = fields.String(required=True, metadata={"description": "A list has one item per line."})


class LessonSummarySchema(ApiSchema):
    id = fields.String(required=True)
    section_id = fields.String(required=True)
    base_order = fields.Integer(required=True)
    title = fields.String(required=True)
    area = fields.Enum(Area, by_value=fields.String, required=True, allow_none=True)
    habit_text = fields.String(required=True, allow_none=True)
    suggested_goals = fields.List(fields.String(), required=True)
    unlock_on_join = fields.Boolean(required=True)
    reading_minutes = fields.Integer(required=True)


class LessonSchema(LessonSummarySchema):
    body = fields.List(fields.Nested(LessonBlockSchema), required=True)


class ContentSchema(ApiSchema):
    content_version = fields.Integer(required=True)
    questions = fields.List(fields.Nested(QuestionSchema), required=True)
    stages = fields.List(fields.Nested(StageSchema), required=True)
    sections = fields.List(fields.Nested(SectionSchema), required=True)
    lessons = fields.List(fields.Nested(LessonSummarySchema), required=True)
