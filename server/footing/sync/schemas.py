from marshmallow import fields, validate

from footing.api.fields import DiscriminatedUnionField
from footing.api.schemas import ApiSchema
from footing.assessments.schemas import AssessmentSchema
from footing.check_ins.schemas import CheckInSchema
from footing.errors import REJECTION_CODES
from footing.habits.schemas import WeeklyHabitSchema
from footing.path.schemas import PathEntrySchema, SectionProgressSchema
from footing.sync.mutation_types import MUTATION_TYPES
from footing.users.schemas import UserSchema
from footing.wins.schemas import WinSchema

MAX_MUTATION_COUNT = 200


class PullRequestSchema(ApiSchema):
    since = fields.String(
        load_default=None, metadata={"description": "The cursor of the last stored response."}
    )


class PushRequestSchema(PullRequestSchema):
    mutations = fields.List(
        DiscriminatedUnionField(
            "Mutation", {name: definition.schema for name, definition in MUTATION_TYPES.items()}
        ),
        required=True,
        validate=validate.Length(max=MAX_MUTATION_COUNT),
    )


class ChangesSchema(ApiSchema):
    cursor = fields.String(required=True)
    is_full_snapshot = fields.Boolean(required=True)
    server_time = fields.AwareDateTime(required=True)
    content_version = fields.Integer(required=True)
    user = fields.Nested(UserSchema, required=True)
    assessments = fields.List(fields.Nested(AssessmentSchema), required=True)
    path_entries = fields.List(fields.Nested(PathEntrySchema), required=True)
    section_progress = fields.List(fields.Nested(SectionProgressSchema), required=True)
    check_ins = fields.List(fields.Nested(CheckInSchema), required=True)
    weekly_habits = fields.List(fields.Nested(WeeklyHabitSchema), required=True)
    wins = fields.List(fields.Nested(WinSchema), required=True)
    deleted_win_ids = fields.List(fields.UUID(), required=True)


class MutationResultSchema(ApiSchema):
    id = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The mutation's id as sent, or null if it had none."},
    )
    status = fields.String(required=True, validate=validate.OneOf(["applied", "rejected"]))
    code = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf([code.value for code in REJECTION_CODES]),
    )


class PushResponseSchema(ChangesSchema):
    results = fields.List(fields.Nested(MutationResultSchema), required=True)
