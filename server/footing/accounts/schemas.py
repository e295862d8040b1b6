from marshmallow import fields, validate

from footing.api.fields import EmailField, TextField
from footing.api.schemas import ApiSchema
from footing.auth.passwords import NewPasswordField


class PasswordChangeRequestSchema(ApiSchema):
    current_password = fields.String(required=True)
    new_password = NewPasswordField()


class EmailChangeRequestSchema(ApiSchema):
    password = fields.String(required=True)
    email = EmailField(required=True)


class DeletionRequestSchema(ApiSchema):
    confirmation = TextField(required=True, validate=validate.OneOf(["DELETE"]))
