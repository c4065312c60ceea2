"""A variant of the demo whose names have 60 characters, for checking layouts."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event
from sqlalchemy.orm import Session

from brushbook.database.session import db

NAME_LENGTH = 60
NAME_SUFFIX = " Featherstonehaugh-Wojciechowski de la Montaña Villanueva III"
NAME_ATTRIBUTES = ("name", "artist_name", "member_name", "title", "caption", "venue")


@contextmanager
def use_long_names() -> Iterator[None]:
    """Pad the names of the records that the current session inserts."""
    session = db.session()
    event.listen(session, "transient_to_pending", _pad_names)
    try:
        yield
    finally:
        event.remove(session, "transient_to_pending", _pad_names)


def _pad_names(_session: Session, record: object) -> None:
    for attribute in NAME_ATTRIBUTES:
        name = vars(record).get(attribute)
        if name and len(name) < NAME_LENGTH:
            setattr(record, attribute, (name + NAME_SUFFIX)[:NAME_LENGTH].strip())
