from typing import BinaryIO

from sqlalchemy import select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.errors import ConflictError, NotFoundError
from brushbook.exports.models import EXPORT_LIFETIME, Export, ExportStatus
from brushbook.media.files import delete_files_after_commit, get_business_prefix


def request_export(business: Business) -> Export:
    """Return the pending export, or start one that replaces the finished one."""
    previous_export = _find_export(business)
    if previous_export is not None:
        if previous_export.status is ExportStatus.PENDING:
            return previous_export
        _delete_export(previous_export)
    return add_record(business, Export())


def get_export_or_404(business: Business) -> Export:
    export = _find_export(business)
    if export is None:
        raise NotFoundError("The business has no export; POST /export starts one")
    return export


def open_export_file(export: Export) -> BinaryIO:
    if export.status is not ExportStatus.READY:
        raise ConflictError("export_not_ready", f"The export has status={export.status}")
    return get_adapters().storage.open_file(get_export_key(export))


def delete_expired_exports() -> None:
    for export in db.session.scalars(select(Export).where(Export.created_at < get_now() - EXPORT_LIFETIME)).all():
        _delete_export(export)


def get_export_prefix(export: Export) -> str:
    return f"{get_business_prefix(export.business_id)}/exports/{export.id}"


def get_export_key(export: Export) -> str:
    return f"{get_export_prefix(export)}/export.zip"


def _find_export(business: Business) -> Export | None:
    return db.session.scalar(select(Export).where(Export.business_id == business.id))


def _delete_export(export: Export) -> None:
    delete_files_after_commit(get_export_prefix(export))
    db.session.delete(export)
    db.session.flush()
