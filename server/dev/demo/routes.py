from marshmallow import fields, validate

from dev.demo.accounts import DEMO_PASSWORD, create_demo_user
from dev.demo.profiles import PROFILES
from footing.api.blueprint import Blueprint
from footing.api.fields import TimezoneField
from footing.api.schemas import ApiSchema
from footing.integrations import get_current_time

demo_blueprint = Blueprint("demo", __name__, url_prefix="/dev")


class DemoAccountRequestSchema(ApiSchema):
    profile = fields.String(required=True, validate=validate.OneOf(PROFILES))
    timezone = TimezoneField(required=True)


@demo_blueprint.post("/demo-accounts")
@demo_blueprint.arguments(DemoAccountRequestSchema)
@demo_blueprint.response(201)
def create_demo_account(profile: str, timezone: str) -> dict[str, str | None]:
    user = create_demo_user(profile, timezone, get_current_time())
    return {"email": user.email, "password": DEMO_PASSWORD}
