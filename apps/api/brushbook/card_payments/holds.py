"""A page booking holds its slot while it waits for its checkout. The caller holds the business lock."""

from datetime import datetime

from sqlalchemy import exists, select

from brushbook.bookings.conflicts import list_conflicts
from brushbook.bookings.events import Actor
from brushbook.bookings.mail import notify_status_change
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.transitions import change_status
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.payments.models import RECEIVED_STATUSES, Payment, PaymentStatus
from brushbook.sync.edits import Edit


def find_held_booking(business: Business, start_at: datetime) -> Booking | None:
    return db.session.scalar(
        select(Booking).where(
            Booking.business_id == business.id,
            Booking.status == BookingStatus.REQUESTED,
            Booking.start_at == start_at,
            Booking.checkout_expires_at.is_not(None),
        )
    )


def release_hold(booking: Booking) -> None:
    """Cancel an unpaid booking without any mail. One that was paid in part becomes an ordinary request."""
    if not booking.is_awaiting_checkout or _has_payment(booking, PaymentStatus.PENDING):
        return
    if _has_payment(booking, *RECEIVED_STATUSES):
        booking.checkout_expires_at = None
        notify_status_change(booking, None, Actor.CLIENT)
        return
    change_status(booking, BookingStatus.CANCELLED, Edit(), notify_client=False)
    booking.is_abandoned = True


def restore_abandoned_booking(booking: Booking) -> None:
    """Take the slot again for a payment that was reported late, unless another booking has it."""
    if not booking.is_abandoned:
        return
    booking.status = BookingStatus.REQUESTED
    if list_conflicts(booking):
        booking.status = BookingStatus.CANCELLED
    else:
        booking.is_abandoned, booking.cancelled_at, booking.previous_status = False, None, None


def _has_payment(booking: Booking, *statuses: PaymentStatus) -> bool:
    has_payment = exists().where(Payment.booking_id == booking.id, Payment.status.in_(statuses))
    return db.session.scalars(select(has_payment)).one()
