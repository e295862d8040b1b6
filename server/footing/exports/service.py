from datetime import datetime, timedelta
from uuid import UUID, uuid4

from footing.database import db
from footing.dates import get_local_date
from footing.errors import ApiError, ErrorCode
from footing.exports.models import Export, ExportStatus
from footing.exports.tasks import build_export
from footing.integrations import get_integrations
from footing.task_queue import enqueue_after_commit
from footing.users.models import User

EXPORT_LIFETIME = timedelta(days=1)
DOWNLOAD_URL_LIFETIME = timedelta(minutes=15)
# An export that is still pending after this long has lost its task, and is reported as failed.
BUILD_TIMEOUT = timedelta(minutes=5)


def start_export(user: User, now: datetime) -> Export:
    export = Export(
        id=uuid4(),
        user_id=user.id,
        status=ExportStatus.PENDING,
        created_at=now,
        expires_at=now + EXPORT_LIFETIME,
    )
    db.session.add(export)
    enqueue_after_commit(build_export, export.id)
    return export


def describe_export(user: User, export_id: UUID, now: datetime) -> dict[str, object]:
    """Return the fields of ExportSchema for one of the user's unexpired exports."""
    export = db.session.get(Export, export_id)
    if export is None or export.user_id != user.id or now >= export.expires_at:
        raise ApiError(ErrorCode.NOT_FOUND, f"Export {export_id} does not exist or has expired.")
    if export.status != ExportStatus.READY:
        is_overdue = now - export.created_at >= BUILD_TIMEOUT
        return {"id": export.id, "status": ExportStatus.FAILED if is_overdue else export.status}
    download_url = get_integrations().file_storage.create_download_url(
        export.storage_key,
        f"footing-{get_local_date(export.created_at, user.timezone)}.zip",
        DOWNLOAD_URL_LIFETIME,
    )
    return {"id": export.id, "status": export.status, "download_url": download_url}
