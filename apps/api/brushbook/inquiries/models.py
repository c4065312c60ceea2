import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord
from brushbook.projects.models import ProjectKind
from brushbook.search.columns import build_search_column, build_search_index


class InquiryStatus(StrEnum):
    OPEN = "open"
    BOOKED = "booked"
    DECLINED = "declined"


class Inquiry(BusinessRecord):
    """A visitor's question about a date. It blocks no slot and creates no client."""

    __tablename__ = "inquiries"
    __table_args__ = (Index(None, "business_id", "status", "date", "id"), build_search_index("inquiries"))

    status: Mapped[InquiryStatus] = mapped_column(default=InquiryStatus.OPEN)
    # The booking that it became. Deleting that booking's client deletes the inquiry too.
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ProjectKind]
    name: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    date: Mapped[datetime.date]
    # Minutes after midnight.
    ready_by_min: Mapped[int]
    headcount: Mapped[int]
    venue: Mapped[str] = mapped_column(default="")
    message: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = build_search_column("name", "email", "venue")
