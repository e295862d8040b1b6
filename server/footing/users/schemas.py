from marshmallow import fields

from footing.api.schemas import ApiSchema
from footing.integrations import get_current_time
from footing.users.access import Entitlement, get_entitlement
from footing.users.models import User


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True, allow_none=True)
    has_password = fields.Boolean(required=True)
    created_at = fields.AwareDateTime(required=True)
    timezone = fields.String(required=True)
    trial_ends_at = fields.AwareDateTime(required=True)
    entitlement = fields.Enum(Entitlement, by_value=fields.String, required=True)
    entitlement_ends_at = fields.AwareDateTime(required=True, allow_none=True)
    deleted_requested_at = fields.AwareDateTime(required=True, allow_none=True)

    def get_attribute(self, obj: object, attr: str, default: object) -> object:
        """Derive `entitlement` from the current time. The other fields are attributes."""
        if attr == "entitlement" and isinstance(obj, User):
            return get_entitlement(obj, get_current_time())
        return super().get_attribute(obj, attr, default)
