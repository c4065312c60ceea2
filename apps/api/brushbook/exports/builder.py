"""The job that builds pending exports.

It reads one consistent snapshot in the job's transaction, and publishes its progress over a second connection.
If the worker dies, the transaction's lock is released and the next run starts the export again.
"""

import tempfile
from functools import cache
from typing import Any

from flask import current_app
from sqlalchemy import func, select, update

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.exports.archive import write_archive
from brushbook.exports.models import Export, ExportStatus
from brushbook.exports.operations import get_export_key, get_export_prefix

MAX_ATTEMPT_COUNT = 3


class ExportNotPendingError(Exception):
    """The export was deleted, with its account, or has already finished."""


def build_pending_export() -> None:
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    # One export at a time, so that exports occupy one worker process and mail keeps the others.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("job:exports")))):
        return
    export = db.session.scalar(
        select(Export).where(Export.status == ExportStatus.PENDING).order_by(Export.created_at).limit(1)
    )
    if export is None:
        return
    if export.attempt_count >= MAX_ATTEMPT_COUNT:
        _update_pending_export(export, status=ExportStatus.FAILED)
        return
    try:
        _build_export(export)
    except ExportNotPendingError as error:
        current_app.logger.info("Stopped building: %s", error)


def _build_export(export: Export) -> None:
    _update_pending_export(export, attempt_count=export.attempt_count + 1)
    storage = get_adapters().storage

    # Cached, so that each percentage is written once.
    @cache
    def report_progress(percent: int) -> None:
        _update_pending_export(export, progress_percent=percent)

    with tempfile.TemporaryFile() as archive_file:
        write_archive(db.session.get_one(Business, export.business_id), archive_file, report_progress)
        byte_count = archive_file.tell()
        archive_file.seek(0)
        storage.save_file(get_export_key(export), archive_file)
    try:
        _update_pending_export(export, status=ExportStatus.READY, progress_percent=100, byte_count=byte_count)
    except ExportNotPendingError:
        storage.delete_prefix(get_export_prefix(export))
        raise


def _update_pending_export(export: Export, **values: Any) -> None:
    statement = update(Export).where(Export.id == export.id, Export.status == ExportStatus.PENDING).values(values)
    with db.engine.begin() as connection:
        if connection.execute(statement).rowcount == 0:
            raise ExportNotPendingError(f"Export id={export.id} is no longer pending")
