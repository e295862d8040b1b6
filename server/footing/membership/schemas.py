from marshmallow import fields, validate

from footing.api.fields import TextField
from footing.api.schemas import ApiSchema
from footing.integrations.store import Platform


class ReceiptRequestSchema(ApiSchema):
    platform = fields.Enum(Platform, by_value=fields.String, required=True)
    receipt = TextField(required=True, validate=validate.Length(1, 2048))
