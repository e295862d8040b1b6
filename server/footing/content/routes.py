from footing.api.blueprint import Blueprint
from footing.auth.decorators import get_current_user, require_session
from footing.content import service
from footing.content.models import Lesson
from footing.content.schemas import ContentSchema, LessonSchema
from footing.integrations import get_current_time
from footing.path.progress import get_readable_lesson

blueprint = Blueprint("content", __name__, description="The course")


@blueprint.get("/content")
@require_session
@blueprint.response(200, ContentSchema)
def get_content() -> service.Content:
    """Return the questions, stages, sections and lessons, without lesson bodies."""
    return service.get_content()


@blueprint.get("/lessons/<id>")
@require_session
@blueprint.response(200, LessonSchema)
def get_lesson(id: str) -> Lesson:
    """Return an unlocked lesson with its body."""
    return get_readable_lesson(get_current_user(), id, get_current_time())
