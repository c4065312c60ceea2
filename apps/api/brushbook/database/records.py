"""Lookups and inserts that are scoped to one business."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.database.base import BusinessRecord
from brushbook.database.session import db
from brushbook.errors import ConflictError, NotFoundError

RecordT = TypeVar("RecordT", bound=BusinessRecord)


def get_record_or_404(model: type[RecordT], business: Business, record_id: UUID) -> RecordT:
    record = db.session.get(model, record_id)
    if record is None or record.business_id != business.id:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


def check_id_is_unused(model: type[BusinessRecord], business: Business, record_id: UUID) -> None:
    with db.session.no_autoflush:
        owner_id = db.session.scalar(select(model.business_id).where(model.id == record_id))
    if owner_id == business.id:
        raise ConflictError("already_exists", f"{model.__name__} id={record_id} already exists")
    if owner_id is not None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")


def add_record(business: Business, record: RecordT) -> RecordT:
    """Insert `record` for `business`. Its id may have been chosen by a device."""
    check_id_is_unused(type(record), business, record.id)
    record.business_id = business.id
    db.session.add(record)
    db.session.flush()
    return record


def lock_business(business: Business) -> None:
    """Lock the business row until the commit and reload it, so that a check and its write are atomic."""
    db.session.refresh(business, with_for_update={"key_share": True})
