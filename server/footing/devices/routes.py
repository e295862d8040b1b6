from footing.api.blueprint import Blueprint
from footing.auth.decorators import get_current_session, require_session_and_lock_user
from footing.devices.schemas import DeviceRequestSchema
from footing.devices.service import save_device
from footing.integrations import get_current_time
from footing.integrations.store import Platform

blueprint = Blueprint("devices", __name__, description="Push tokens")


@blueprint.post("/devices")
@require_session_and_lock_user
@blueprint.arguments(DeviceRequestSchema)
@blueprint.response(204)
def register_device(push_token: str, platform: Platform) -> None:
    """Store the current session's push token."""
    save_device(get_current_session(), push_token, platform, get_current_time())
