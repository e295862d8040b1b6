from marshmallow import fields, validate
from sqlalchemy import select

from footing.api.blueprint import Blueprint
from footing.api.schemas import ApiSchema
from footing.database import db

blueprint = Blueprint("health", __name__, description="Service status")


class HealthSchema(ApiSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while PostgreSQL is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
