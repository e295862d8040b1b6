from uuid import UUID

from footing.api.blueprint import Blueprint
from footing.auth.decorators import get_current_user, require_session
from footing.exports.models import Export
from footing.exports.schemas import ExportSchema
from footing.exports.service import describe_export, start_export
from footing.integrations import get_current_time
from footing.rate_limits import limit_account_requests

blueprint = Blueprint("exports", __name__, url_prefix="/account", description="Data exports")


@blueprint.post("/exports")
@require_session
@limit_account_requests
@blueprint.response(202, ExportSchema)
def create_export() -> Export:
    """Start building a ZIP archive of the user's data."""
    return start_export(get_current_user(), get_current_time())


@blueprint.get("/exports/<uuid:id>")
@require_session
@blueprint.response(200, ExportSchema)
def get_export(id: UUID) -> dict[str, object]:
    """Return an export's status, with a short-lived download URL once it is ready."""
    return describe_export(get_current_user(), id, get_current_time())
