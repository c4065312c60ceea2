from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord, Cents


class ActivityKind(StrEnum):
    REQUESTED = "requested"
    BOOKED = "booked"
    MOVED = "moved"
    CANCELLED = "cancelled"
    VIEWED = "viewed"
    SIGNED = "signed"
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    PAID = "paid"
    INQUIRED = "inquired"
    UNDELIVERABLE = "undeliverable"


class Activity(BusinessRecord):
    """One event in the artist's activity list. It holds no private data, and is deleted with any record it names."""

    __tablename__ = "activities"
    __table_args__ = (
        Index(None, "business_id", "created_at", "id"),
        Index("ix_activities_unread", "business_id", "created_at", "id", postgresql_where=text("NOT is_read")),
        Index(None, "created_at"),
    )

    kind: Mapped[ActivityKind]
    is_read: Mapped[bool] = mapped_column(default=False)
    # Who acted, or the address of an undeliverable mail.
    name: Mapped[str]
    # The services, the document's title or the mail's subject, at the time of the event.
    subject: Mapped[str] = mapped_column(default="")
    start_at: Mapped[datetime | None]
    amount_cents: Mapped[Cents | None]

    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"), index=True)
    sent_document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sent_documents.id", ondelete="CASCADE"), index=True
    )
    inquiry_id: Mapped[UUID | None] = mapped_column(ForeignKey("inquiries.id", ondelete="CASCADE"), index=True)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id", ondelete="CASCADE"), index=True)
