from uuid import UUID

from footing.api.blueprint import Blueprint
from footing.assessments import service
from footing.assessments.models import Answer, Assessment
from footing.assessments.schemas import AssessmentRequestSchema, AssessmentSchema
from footing.auth.decorators import get_current_user, require_session_and_lock_user
from footing.integrations import get_current_time

blueprint = Blueprint("assessments", __name__, description="The stage assessment")


@blueprint.post("/assessments")
@require_session_and_lock_user
@blueprint.arguments(AssessmentRequestSchema)
@blueprint.response(201, AssessmentSchema)
@blueprint.alt_response(
    200, schema=AssessmentSchema, description="The stored result for a repeated id", success=True
)
def submit_assessment(assessment_id: UUID, answers: list[Answer]) -> tuple[Assessment, int]:
    """Score the answers and reorder the locked lessons."""
    assessment, is_created = service.submit_assessment(
        get_current_user(), assessment_id, answers, get_current_time()
    )
    return assessment, 201 if is_created else 200
