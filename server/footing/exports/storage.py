from sqlalchemy import ColumnElement, select

from footing.database import db
from footing.exports.models import Export
from footing.integrations import get_integrations


def delete_exports(condition: ColumnElement[bool]) -> None:
    """Delete the exports that match `condition`, or raise FileStorageError.

    Each file is deleted before its row, so that a failure never leaves an unreferenced file.
    """
    for export in db.session.scalars(select(Export).where(condition)).all():
        get_integrations().file_storage.delete_file(export.storage_key)
        db.session.delete(export)
