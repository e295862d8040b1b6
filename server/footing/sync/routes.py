"""The sync routes return finished responses, so their response schemas only document them."""

from flask import Response

from footing.api.blueprint import Blueprint
from footing.api.json_provider import create_json_response
from footing.auth.decorators import (
    get_current_session,
    require_session,
    require_session_and_lock_user,
)
from footing.integrations import get_current_time
from footing.sync import service
from footing.sync.schemas import (
    ChangesSchema,
    PullRequestSchema,
    PushRequestSchema,
    PushResponseSchema,
)

blueprint = Blueprint("sync", __name__, description="Offline and multi-device sync")


@blueprint.get("/sync")
@require_session
@blueprint.arguments(PullRequestSchema, location="query")
@blueprint.response(200, ChangesSchema)
def pull_changes(since: str | None) -> Response:
    """Return the records that changed after the cursor, or a full snapshot."""
    body = service.pull_changes(get_current_session(), since, get_current_time())
    return create_json_response(body)


@blueprint.post("/sync")
@require_session_and_lock_user
@blueprint.arguments(PushRequestSchema)
@blueprint.response(200, PushResponseSchema)
def push_mutations(since: str | None, mutations: list[object]) -> Response:
    """Apply the mutations in order, then return one result for each and the changes."""
    body = service.push_mutations(get_current_session(), since, mutations, get_current_time())
    return create_json_response(body)
