"""The stored files of `Media` rows, at `<business id>/media/<media id>/<rendition>`."""

import base64
import errno
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from flask import current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from brushbook.adapters import get_adapters
from brushbook.database.session import db
from brushbook.errors import NotFoundError, ServiceUnavailableError
from brushbook.media.models import Media, Rendition


def get_business_prefix(business_id: UUID) -> str:
    return str(business_id)


def get_media_root_prefix(business_id: UUID) -> str:
    return f"{get_business_prefix(business_id)}/media"


def get_media_prefix(media: Media) -> str:
    return f"{get_media_root_prefix(media.business_id)}/{media.id}"


@contextmanager
def translate_write_errors() -> Iterator[None]:
    """Turn a failed write into a 503, which tells the device to keep the file and retry."""
    try:
        yield
    except OSError as error:
        current_app.logger.error("Writing an upload to MEDIA_DIRECTORY or the temporary directory failed: %s", error)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise ServiceUnavailableError("storage_full", "The server's disk is full; retry the upload") from error
        raise ServiceUnavailableError("service_unavailable", "The file was not stored; retry the upload") from error


def save_media_files(media: Media, renditions: Mapping[Rendition, bytes]) -> None:
    storage, prefix = get_adapters().storage, get_media_prefix(media)
    with translate_write_errors():
        try:
            for rendition, content in renditions.items():
                storage.save_file(f"{prefix}/{rendition}", BytesIO(content))
        except OSError:
            storage.delete_prefix(prefix)
            raise


def open_media_file(media: Media, rendition: Rendition) -> BinaryIO:
    try:
        return get_adapters().storage.open_file(f"{get_media_prefix(media)}/{rendition}")
    except FileNotFoundError as error:
        raise NotFoundError(f"The file has no rendition={rendition}") from error


def read_image_data_uri(media: Media | None, rendition: Rendition) -> str | None:
    """Return the image for embedding in a PDF, or None if there is none yet."""
    if media is None or not media.is_image:
        return None
    with open_media_file(media, rendition) as content:
        return f"data:{media.content_type};base64,{base64.b64encode(content.read()).decode()}"


def delete_files_after_commit(prefix: str) -> None:
    db.session.info.setdefault("deleted_prefixes", []).append(prefix)


@event.listens_for(db.session, "after_rollback")
def _cancel_deletions(session: Session) -> None:
    session.info.pop("deleted_prefixes", None)


@event.listens_for(db.session, "after_commit")
def _delete_files(session: Session) -> None:
    for prefix in session.info.pop("deleted_prefixes", []):
        try:
            get_adapters().storage.delete_prefix(prefix)
        except OSError:
            # The rows are committed, so the request succeeds; `delete_orphaned_files` retries.
            current_app.logger.exception("Deleting prefix=%s failed", prefix)
