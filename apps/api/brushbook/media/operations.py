import hashlib
import os
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import IO
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from brushbook.businesses.models import Business
from brushbook.database.base import Base
from brushbook.database.records import add_record, get_record_or_404, lock_business
from brushbook.database.session import db
from brushbook.errors import ApiError, UnprocessableError
from brushbook.live.changes import record_change
from brushbook.media.files import delete_files_after_commit, get_media_prefix, save_media_files, translate_write_errors
from brushbook.media.images import ProcessedFile, process_image
from brushbook.media.models import PDF_TYPE, Media, Rendition

MAX_FILE_BYTES = 40 * 1024 * 1024
HASH_CHUNK_BYTES = 256 * 1024
PDF_HEADER = b"%PDF-"
PDF_TRAILER = b"%%EOF"

# A decoded image takes hundreds of megabytes, so a process holds one at a time. One thread serves
# better than a lock, because malloc retains freed memory separately for each thread that used it.
_image_executor = ThreadPoolExecutor(max_workers=1)


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__("file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes", {"max_bytes": MAX_FILE_BYTES})


def store_upload(business: Business, media_id: UUID, content: IO[bytes]) -> Media:
    """Store `content` as `media_id`. Repeating the call returns the same row."""
    if content.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise FileTooLargeError
    sha256 = _hash_file(content)
    # Decode before taking the lock, so that the business's other writes do not wait for it.
    processed = _process_file(content)

    lock_business(business)
    media = reserve_media(business, media_id)
    if media.is_uploaded:
        if media.sha256 != sha256:
            raise UnprocessableError("idempotency_key_reused", f"id={media_id} was already used for another file")
        return media
    save_media_files(media, processed.renditions)
    media.content_type, media.sha256 = processed.content_type, sha256
    media.width, media.height = processed.width, processed.height
    if business.logo_media_id == media.id:
        record_change(business.id, "businesses", business.id)
    return media


def reserve_media(business: Business, media_id: UUID) -> Media:
    """Return the row that a record refers to, creating an empty one if the upload has not arrived."""
    if db.session.get(Media, media_id) is None:
        return add_record(business, Media(id=media_id))
    return get_record_or_404(Media, business, media_id)


def reserve_image(business: Business, media_id: UUID) -> Media:
    media = reserve_media(business, media_id)
    if media.is_uploaded and not media.is_image:
        raise UnprocessableError("not_an_image", f"Media id={media_id} has content_type={media.content_type}")
    return media


def delete_media(business: Business, media: Media) -> None:
    """Delete a file together with the photos and portfolio items that show it."""
    if business.logo_media_id == media.id:
        business.logo_media_id = None
    _delete_row_and_files(media)
    record_change(business.id, "photos")
    record_change(business.id, "portfolio_items")


def delete_unreferenced_media(media_ids: Iterable[UUID]) -> None:
    for media in db.session.scalars(select(Media).where(Media.id.in_(media_ids), build_unreferenced_filter())).all():
        _delete_row_and_files(media)


def build_unreferenced_filter() -> ColumnElement[bool]:
    """Match the media that is no logo and that no foreign key of any table refers to."""
    columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return and_(
        ~exists().where(Business.id == Media.business_id, Business.logo_media_id == Media.id),
        *(~exists().where(column == Media.id) for column in columns),
    )


def _delete_row_and_files(media: Media) -> None:
    db.session.delete(media)
    delete_files_after_commit(get_media_prefix(media))


def _hash_file(content: IO[bytes]) -> str:
    content.seek(0)
    digest = hashlib.sha256()
    while chunk := content.read(HASH_CHUNK_BYTES):
        digest.update(chunk)
    return digest.hexdigest()


def _process_file(content: IO[bytes]) -> ProcessedFile:
    content.seek(0)
    if content.read(len(PDF_HEADER)) != PDF_HEADER:
        with translate_write_errors():
            return _image_executor.submit(process_image, content).result()
    pdf = PDF_HEADER + content.read()
    if PDF_TRAILER not in pdf:
        raise UnprocessableError("corrupt_file", "file is a truncated PDF")
    return ProcessedFile(PDF_TYPE, {Rendition.ORIGINAL: pdf})
