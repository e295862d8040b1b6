from marshmallow import fields

from footing.api.fields import TextField
from footing.api.schemas import ApiSchema
from footing.sync.mutation import BaseMutationSchema, create_type_field


class PathEntrySchema(ApiSchema):
    user_id = fields.UUID(required=True)
    lesson_id = fields.String(required=True)
    position = fields.Integer(required=True)
    unlock_at = fields.AwareDateTime(required=True)
    finished_at = fields.AwareDateTime(required=True, allow_none=True)


class SectionProgressSchema(ApiSchema):
    user_id = fields.UUID(required=True)
    section_id = fields.String(required=True)
    finished_at = fields.AwareDateTime(required=True, allow_none=True)


class LessonFinishMutationSchema(BaseMutationSchema):
    type = create_type_field("lesson.finish")
    lesson_id = TextField(required=True)
