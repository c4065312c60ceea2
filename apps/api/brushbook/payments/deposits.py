"""The deposit that a booking asks for, and how much of it has been paid."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.transitions import change_status
from brushbook.database.session import db
from brushbook.documents.balances import build_booking_filter
from brushbook.documents.models import Document
from brushbook.documents.statuses import ACTIVE_STATUSES
from brushbook.payments.models import Payment
from brushbook.sync.edits import Edit


@dataclass(frozen=True)
class Deposit:
    required_cents: int
    paid_cents: int
    due_date: date | None
    # The quote or invoice that asks for it, or None when the booking itself does.
    document: Document | None

    @property
    def due_cents(self) -> int:
        return max(0, self.required_cents - self.paid_cents)

    @property
    def is_paid(self) -> bool:
        return self.required_cents > 0 and self.due_cents == 0


def get_booking_deposit(booking: Booking) -> Deposit:
    """The newest sent quote or invoice with a deposit replaces the booking's own."""
    document = db.session.scalar(
        select(Document)
        .where(
            build_booking_filter(booking.id), Document.stored_status.in_(ACTIVE_STATUSES), Document.deposit_cents > 0
        )
        .order_by(Document.created_at.desc())
        .limit(1)
    )
    booking_ids = document.booking_ids if document else [booking.id]
    payments = db.session.scalars(select(Payment).where(Payment.booking_id.in_(booking_ids)))
    paid_cents = sum(payment.applied_cents for payment in payments)
    if document is None:
        return Deposit(booking.deposit_cents, paid_cents, None, None)
    return Deposit(document.deposit_cents, paid_cents, document.deposit_due_date, document)


def confirm_booking_if_deposit_paid(booking: Booking) -> None:
    if booking.status is BookingStatus.REQUESTED and get_booking_deposit(booking).is_paid:
        change_status(booking, BookingStatus.CONFIRMED, Edit())
