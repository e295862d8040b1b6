from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from footing.assessments.models import Answer, Assessment
from footing.assessments.queries import find_latest_assessment
from footing.assessments.scoring import calculate_area_scores, calculate_total, select_stage
from footing.content.models import Question
from footing.content.service import list_questions, list_stages
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.path.service import reorder_locked_entries
from footing.sync.versions import increment_sync_version
from footing.users.access import require_membership
from footing.users.models import User
from footing.wins.models import WinType
from footing.wins.service import create_system_win

RETAKE_INTERVAL = timedelta(days=90)


def submit_assessment(
    user: User, assessment_id: UUID, answers: list[Answer], now: datetime
) -> tuple[Assessment, bool]:
    """Return the assessment and whether this call created it. The caller has locked `user`."""
    if stored_assessment := db.session.get(Assessment, (user.id, assessment_id)):
        return stored_assessment, False
    require_membership(user, now)
    _require_retake_interval(user, now)
    return _create_assessment(user, assessment_id, answers, now), True


def _create_assessment(
    user: User, assessment_id: UUID, answers: list[Answer], now: datetime
) -> Assessment:
    questions = list_questions()
    _require_one_answer_per_question(questions, answers)
    area_scores = calculate_area_scores(
        questions, {answer["questionId"]: answer["value"] for answer in answers}
    )
    total = calculate_total(area_scores)
    stage = select_stage(list_stages(), total)

    previous_assessment = find_latest_assessment(user)
    assessment = Assessment(
        user_id=user.id,
        id=assessment_id,
        taken_at=now,
        answers=answers,
        area_scores=[{"area": area, "score": float(score)} for area, score in area_scores.items()],
        total=float(total),
        stage=stage.number,
        sync_version=increment_sync_version(user),
    )
    db.session.add(assessment)
    user.last_assessed_at = now

    reorder_locked_entries(user, now)
    if previous_assessment and stage.number > previous_assessment.stage:
        win_text = f"Reached stage {stage.number}: {stage.title}"
        create_system_win(user, WinType.STAGE_UP, str(assessment_id), win_text, now, user.timezone)
    return assessment


def _require_retake_interval(user: User, now: datetime) -> None:
    if user.last_assessed_at is None:
        return
    available_at = user.last_assessed_at + RETAKE_INTERVAL
    if now < available_at:
        message = f"The next assessment is available at {available_at.isoformat()}."
        raise ApiError(ErrorCode.RETAKE_NOT_AVAILABLE, message)


def _require_one_answer_per_question(questions: Sequence[Question], answers: list[Answer]) -> None:
    answered_ids = sorted(answer["questionId"] for answer in answers)
    if answered_ids != sorted(question.id for question in questions):
        reason = f"Must contain one answer for each of the {len(questions)} current questions."
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, "Invalid fields: answers.", {"answers": [reason]}
        )
