from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.config import get_config
from brushbook.database.base import BusinessRecord


class EntryType(StrEnum):
    SETUP = "setup"
    PERSON = "person"
    BREAK = "break"
    TOUCH_UPS = "touch_ups"


class Timeline(BusinessRecord):
    """The plan that the app computed for a party. Its ready-by time is the booking's `end_at`, so it moves with it."""

    __tablename__ = "timelines"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), unique=True)
    artist_names: Mapped[list[str]]
    setup_min: Mapped[int] = mapped_column(default=0)
    touch_up_min: Mapped[int] = mapped_column(default=0)
    # Both in minutes after midnight.
    earliest_arrival_min: Mapped[int] = mapped_column(default=0)
    ceremony_min: Mapped[int | None]
    # Values of `schemas.TimelineEntrySchema`.
    entries: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # How late the artist is running. It shifts every entry that is not finished.
    delay_min: Mapped[int] = mapped_column(default=0)
    # Null until the timeline is shared, and while its link is revoked.
    public_token: Mapped[str | None] = mapped_column(unique=True)

    booking: Mapped[Booking] = relationship()

    @property
    def public_url(self) -> str | None:
        return self.public_token and f"{get_config().public_url}/timeline/{self.public_token}"
