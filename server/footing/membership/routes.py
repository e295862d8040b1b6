from footing.api.blueprint import Blueprint
from footing.auth.decorators import get_current_user, require_session
from footing.integrations import get_current_time
from footing.integrations.store import Platform
from footing.membership.schemas import ReceiptRequestSchema
from footing.membership.service import apply_receipt
from footing.rate_limits import limit_store_lookups
from footing.users.models import User
from footing.users.schemas import UserSchema

blueprint = Blueprint("membership", __name__, description="Store subscriptions")


@blueprint.post("/entitlement/verify")
@require_session
@limit_store_lookups
@blueprint.arguments(ReceiptRequestSchema)
@blueprint.response(200, UserSchema)
def verify_entitlement(platform: Platform, receipt: str) -> User:
    """Verify a purchase with its store and set the entitlement."""
    return apply_receipt(get_current_user().id, platform, receipt, get_current_time())
