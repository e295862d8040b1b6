from marshmallow import fields, validate

from footing.api.fields import LocalDateField, TextField
from footing.api.schemas import ApiSchema
from footing.sync.mutation import BaseMutationSchema, create_type_field, validate_year
from footing.wins.models import WinType


class WinSchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    type = fields.Enum(WinType, by_value=fields.String, required=True)
    ref_id = fields.String(required=True, allow_none=True)
    text = fields.String(required=True)
    date = fields.Date(required=True)
    created_at = fields.AwareDateTime(required=True)


class WinCreateMutationSchema(BaseMutationSchema):
    type = create_type_field("win.create")
    win_id = fields.UUID(required=True)
    text = TextField(required=True, validate=validate.Length(1, 280))
    win_date = LocalDateField(required=True, data_key="date", validate=validate_year)


class WinUpdateMutationSchema(WinCreateMutationSchema):
    type = create_type_field("win.update")


class WinDeleteMutationSchema(BaseMutationSchema):
    type = create_type_field("win.delete")
    win_id = fields.UUID(required=True)
