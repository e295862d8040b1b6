from marshmallow import ValidationError, fields, pre_load, validate

from footing.api.fields import TextField
from footing.api.schemas import ApiSchema
from footing.assessments.scoring import MAX_ANSWER_VALUE, MIN_ANSWER_VALUE
from footing.content.models import Area

MAX_ANSWER_COUNT = 200


class AnswerSchema(ApiSchema):
    question_id = TextField(required=True, attribute="questionId")
    value = fields.Integer(
        required=True, strict=True, validate=validate.Range(MIN_ANSWER_VALUE, MAX_ANSWER_VALUE)
    )


class AreaScoreSchema(ApiSchema):
    area = fields.String(required=True, validate=validate.OneOf([area.value for area in Area]))
    score = fields.Float(required=True, metadata={"description": "From 0 to 100, not rounded."})


class AssessmentRequestSchema(ApiSchema):
    assessment_id = fields.UUID(required=True, data_key="id")
    answers = fields.List(fields.Nested(AnswerSchema), required=True)

    @pre_load
    def limit_answer_count(self, body: object, **_options: object) -> object:
        """Refuse an oversized list before its items are validated one by one."""
        answers = body.get("answers") if isinstance(body, dict) else None
        if isinstance(answers, list) and len(answers) > MAX_ANSWER_COUNT:
            raise ValidationError(f"Longer than maximum length {MAX_ANSWER_COUNT}.", "answers")
        return body


class AssessmentSchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    taken_at = fields.AwareDateTime(required=True)
    answers = fields.List(fields.Nested(AnswerSchema), required=True)
    area_scores = fields.List(
        fields.Nested(AreaScoreSchema),
        required=True,
        metadata={"description": "Lowest score first. Equal scores keep the order of the enum."},
    )
    total = fields.Float(required=True, metadata={"description": "From 0 to 100, not rounded."})
    stage = fields.Integer(required=True)
