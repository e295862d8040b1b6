import logging
from uuid import UUID

from celery import shared_task

from footing.database import db
from footing.exports.archive import create_archive
from footing.exports.models import Export, ExportStatus
from footing.exports.storage import delete_exports
from footing.integrations import get_current_time, get_integrations
from footing.integrations.file_storage import FileStorageError
from footing.users.models import User

logger = logging.getLogger(__name__)


@shared_task(name="build_export")
def build_export(export_id: UUID) -> None:
    export = db.session.get(Export, export_id)
    if export is None:
        return
    archive = create_archive(db.session.get_one(User, export.user_id))
    try:
        get_integrations().file_storage.upload_file(export.storage_key, archive, "application/zip")
        export.status = ExportStatus.READY
    except FileStorageError:
        logger.exception("Cannot upload export %s.", export_id)
        export.status = ExportStatus.FAILED


@shared_task(name="delete_expired_exports")
def delete_expired_exports() -> None:
    delete_exports(Export.expires_at <= get_current_time())
