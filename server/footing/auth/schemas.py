from marshmallow import fields, validate

from footing.api.fields import EmailField, TextField, TimezoneField
from footing.api.schemas import ApiSchema
from footing.auth.passwords import NewPasswordField
from footing.users.schemas import UserSchema


class SessionRequestSchema(ApiSchema):
    """The base of every request that creates a session."""

    installation_id = TextField(load_default=None, validate=validate.Length(1, 128))


class SignupRequestSchema(SessionRequestSchema):
    email = EmailField(required=True)
    password = NewPasswordField()
    timezone = TimezoneField(required=True)


class LoginRequestSchema(SessionRequestSchema):
    email = EmailField(required=True)
    password = fields.String(required=True)


class SessionSchema(ApiSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
