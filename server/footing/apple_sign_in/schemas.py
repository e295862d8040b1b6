from marshmallow import validate

from footing.api.fields import TextField, TimezoneField
from footing.auth.schemas import SessionRequestSchema


class AppleSignInRequestSchema(SessionRequestSchema):
    identity_token = TextField(required=True, validate=validate.Length(1, 8192))
    nonce = TextField(required=True, validate=validate.Length(1, 512))
    authorization_code = TextField(required=True, validate=validate.Length(1, 512))
    timezone = TimezoneField(required=True)
