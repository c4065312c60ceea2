"""What the holder of a booking's manage link can do."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from brushbook.availability.open_slots import is_slot_open
from brushbook.availability.slots import SlotRequest
from brushbook.bookings.events import Actor
from brushbook.bookings.models import Booking, BookingKind
from brushbook.bookings.operations import update_booking
from brushbook.bookings.statuses import BookingStatus, is_transition_allowed
from brushbook.bookings.transitions import change_status
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import ConflictError, NotFoundError
from brushbook.public.operations import SlotUnavailableError
from brushbook.sync.edits import Edit


class ChangeNotAllowedError(ConflictError):
    def __init__(self, booking: Booking) -> None:
        super().__init__("change_not_allowed", f"Booking id={booking.id} cannot be changed by its client")
        self.booking = booking


def find_booking_by_token(token: str) -> Booking | None:
    return db.session.scalar(select(Booking).where(Booking.manage_token == token).options(joinedload(Booking.business)))


def get_booking_by_token(token: str) -> Booking:
    booking = find_booking_by_token(token)
    if booking is None:
        raise NotFoundError("token is unknown or revoked")
    return booking


def lock_booking_by_token(token: str) -> Booking:
    """Return the booking as it is once the business lock is held."""
    booking = get_booking_by_token(token)
    lock_business(booking.business)
    db.session.expire(booking)
    return get_booking_by_token(token)


def get_change_deadline(booking: Booking) -> datetime:
    return booking.start_at - timedelta(hours=booking.business.change_cutoff_h)


def can_client_change(booking: Booking) -> bool:
    return (
        booking.kind is BookingKind.SINGLE
        and is_transition_allowed(booking.status, BookingStatus.CANCELLED)
        and get_now() <= get_change_deadline(booking)
    )


def check_client_can_change(booking: Booking) -> None:
    if not can_client_change(booking):
        raise ChangeNotAllowedError(booking)


def build_move_request(booking: Booking) -> SlotRequest:
    duration_min = (booking.end_at - booking.start_at) // timedelta(minutes=1)
    return SlotRequest(duration_min + booking.buffer_min, booking.travel_before_min, booking.travel_after_min)


def move_booking(booking: Booking, start_at: datetime) -> None:
    """Repeating a move that succeeded changes nothing."""
    if start_at == booking.start_at:
        return
    check_client_can_change(booking)
    if not is_slot_open(booking.business, build_move_request(booking), start_at, booking.id):
        raise SlotUnavailableError(start_at)
    update_booking(booking, {"start_at": start_at}, Edit(), Actor.CLIENT)


def cancel_booking(booking: Booking) -> None:
    """Repeating a cancellation changes nothing."""
    if booking.status is BookingStatus.CANCELLED:
        return
    if not booking.is_awaiting_checkout:
        check_client_can_change(booking)
    change_status(
        booking, BookingStatus.CANCELLED, Edit(), Actor.CLIENT, notify_client=not booking.is_awaiting_checkout
    )
