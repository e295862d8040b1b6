from marshmallow import fields

from footing.api.schemas import ApiSchema
from footing.integrations import get_current_time
from footing.users.access import Entitlement, get_entitlement


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True, allow_none=True)
    has_password = fields.Boolean(required=True)
    created_at = fields.AwareDateTime(required=True)
    timezone = fields.String(required=True)
    trial_ends_at = fields.AwareDateTime(required=True)
    entitlement = fields.Function(
        serialize=lambda user: get_entitlement(user, get_current_time()),
        deserialize=Entitlement,
        required=True,
        metadata={"type": "string", "enum": [entitlement.value for entitlement in Entitlement]},
    )
    entitlement_ends_at = fields.AwareDateTime(required=True, allow_none=True)
    deleted_requested_at = fields.AwareDateTime(required=True, allow_none=True)
