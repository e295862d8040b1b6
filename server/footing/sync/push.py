"""Validates and applies one mutation."""

from datetime import UTC, datetime
from typing import Any, Literal, TypedDict
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from footing.auth.authentication import AuthenticatedSession
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.sync.models import AppliedMutation
from footing.sync.mutation import MutationContext
from footing.sync.mutation_types import MUTATION_TYPES

RECORD_ID_STATEMENT = (
    insert(AppliedMutation)
    .on_conflict_do_nothing()
    .returning(AppliedMutation.id)
    .execution_options(dml_strategy="raw")
)


class MutationResult(TypedDict):
    id: str | None
    status: Literal["applied", "rejected"]
    code: ErrorCode | None


def process_mutation(
    session: AuthenticatedSession, payload: object, now: datetime
) -> MutationResult:
    """Apply or reject `payload`, which can be any JSON value."""
    payload_id = _get_string(payload, "id")
    try:
        _apply_mutation(session, _parse_mutation(payload), now)
    except ApiError as error:
        return {"id": payload_id, "status": "rejected", "code": error.code}
    return {"id": payload_id, "status": "applied", "code": None}


def _parse_mutation(payload: object) -> dict[str, Any]:
    type_name = _get_string(payload, "type")
    if not isinstance(payload, dict) or type_name not in MUTATION_TYPES:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"Unknown mutation type {type_name!r}.")
    try:
        fields: dict[str, Any] = MUTATION_TYPES[type_name].schema.load(payload)
    except ValidationError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"Invalid fields: {error}.") from error
    return fields


def _apply_mutation(session: AuthenticatedSession, fields: dict[str, Any], now: datetime) -> None:
    handler = MUTATION_TYPES[fields.pop("type")].handler
    context = MutationContext(
        user=session.user,
        mutation_id=fields.pop("id"),
        occurred_at=min(fields.pop("occurred_at"), now).astimezone(UTC),
        timezone=fields.pop("timezone"),
        received_at=now,
        last_pulled_at=session.last_pulled_at,
    )
    if not _record_mutation_id(session.user.id, context.mutation_id):
        return
    try:
        handler(context, **fields)
    except ApiError:
        # A repeat of a rejected mutation must be evaluated again, not reported as applied.
        db.session.execute(
            delete(AppliedMutation).filter_by(user_id=session.user.id, id=context.mutation_id)
        )
        raise


def _record_mutation_id(user_id: UUID, mutation_id: UUID) -> bool:
    """Insert `mutation_id` and return whether it was new."""
    parameters = {"user_id": user_id, "id": mutation_id}
    return db.session.scalar(RECORD_ID_STATEMENT, parameters) is not None


def _get_string(payload: object, key: str) -> str | None:
    """Return `payload[key]` if it is a string that a response can contain."""
    value = payload.get(key) if isinstance(payload, dict) else None
    return value if isinstance(value, str) and value.isprintable() else None
