"""Periodic jobs that remove what an abandoned form or an interrupted request left behind."""

from datetime import timedelta

from sqlalchemy import select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.media.files import get_media_root_prefix
from brushbook.media.models import Media
from brushbook.media.operations import build_unreferenced_filter, delete_unreferenced_media

# The record that refers to an upload may still be waiting on an offline device.
UNREFERENCED_RETENTION = timedelta(days=7)
# An upload writes its files before it commits its row.
UNCOMMITTED_RETENTION = timedelta(hours=1)
BATCH_SIZE = 1000


def delete_orphaned_media() -> None:
    is_expired = Media.updated_at < get_now() - UNREFERENCED_RETENTION
    statement = select(Media.id).where(is_expired, build_unreferenced_filter()).limit(BATCH_SIZE)
    delete_unreferenced_media(db.session.scalars(statement.with_for_update(skip_locked=True)).all())


def delete_orphaned_files() -> None:
    """Visit known businesses only, so that a DATABASE_URL that names an empty database deletes nothing."""
    storage = get_adapters().storage
    for business_id in db.session.scalars(select(Business.id)).all():
        prefix = get_media_root_prefix(business_id)
        stored_names = storage.list_names(prefix, modified_before=get_now() - UNCOMMITTED_RETENTION)
        media_ids = db.session.scalars(select(Media.id).where(Media.business_id == business_id))
        for name in set(stored_names) - {str(media_id) for media_id in media_ids}:
            storage.delete_prefix(f"{prefix}/{name}")
