from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.database.base import BusinessRecord


class ApplicationPlan(BusinessRecord):
    """The timing of an effect on one production day. The app derives the booking's start and end from it."""

    __tablename__ = "application_plans"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), unique=True)
    # Both in minutes after midnight.
    on_set_min: Mapped[int]
    wrap_min: Mapped[int]
    setup_min: Mapped[int]
    application_min: Mapped[int]
    wardrobe_min: Mapped[int]
    removal_min: Mapped[int]
    # Null when the day needs no patch test.
    patch_test_lead_h: Mapped[int | None]

    booking: Mapped[Booking] = relationship()
