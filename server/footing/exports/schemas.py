from marshmallow import fields

from footing.api.schemas import ApiSchema
from footing.exports.models import ExportStatus


class ExportSchema(ApiSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(ExportStatus, by_value=fields.String, required=True)
    download_url = fields.String(
        metadata={"description": "Present when status is ready. Each response has a new URL."}
    )
