from marshmallow import fields, validate

from footing.api.fields import LocalDateField, TextField
from footing.api.schemas import ApiSchema
from footing.check_ins.models import MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH
from footing.sync.mutation import BaseMutationSchema, create_type_field

MOOD_RANGE = validate.Range(1, 5)


class CheckInSchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    local_date = fields.Date(required=True)
    mood = fields.Integer(required=True, allow_none=True)
    note = fields.String(required=True, allow_none=True)
    created_at = fields.AwareDateTime(required=True)


class CheckInCreateMutationSchema(BaseMutationSchema):
    type = create_type_field("checkIn.create")
    mood = fields.Integer(load_default=None, strict=True, validate=MOOD_RANGE)
    note = TextField(load_default=None, validate=validate.Length(max=MAX_NOTE_LENGTH))


class CheckInUpdateMutationSchema(BaseMutationSchema):
    type = create_type_field("checkIn.update")
    local_date = LocalDateField(required=True)
    mood = fields.Integer(required=True, allow_none=True, strict=True, validate=MOOD_RANGE)
    note = TextField(
        required=True,
        allow_none=True,
        metadata={
            "description": f"At most {MAX_NOTE_LENGTH} code points, or the length of baseNote."
        },
    )
    base_note = TextField(
        validate=validate.Length(max=MAX_MERGED_NOTE_LENGTH),
        metadata={
            "description": "The note that was edited, or an empty string if there was none."
            " Stored lines that are in neither baseNote nor note are kept."
            " Defaults to the stored note."
        },
    )
