from brushbook.bookings.conflicts import check_no_conflicts
from brushbook.bookings.events import Actor
from brushbook.bookings.mail import notify_status_change
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BLOCKING_STATUSES, BookingStatus, is_transition_allowed
from brushbook.card_payments.withdrawal import withdraw_booking_checkouts
from brushbook.errors import ConflictError
from brushbook.sync.edits import Edit


def change_status(
    booking: Booking, status: BookingStatus, edit: Edit, actor: Actor = Actor.ARTIST, *, notify_client: bool = True
) -> Booking:
    """Check-in, check-out and cancellation are stamped with `edit.made_at`: the time of the tap, not of the sync."""
    if not is_transition_allowed(booking.status, status):
        raise _build_transition_error(booking, f"status={booking.status} cannot become {status}")
    if status in (BookingStatus.CANCELLED, BookingStatus.NO_SHOW):
        withdraw_booking_checkouts(booking.id)
    booking.previous_status, booking.status = booking.status, status
    booking.checkout_expires_at = None
    booking.sequence += 1
    if status is BookingStatus.CHECKED_IN:
        booking.checked_in_at = edit.made_at
    if status is BookingStatus.COMPLETED:
        booking.checked_out_at = edit.made_at
    if status is BookingStatus.CANCELLED:
        booking.cancelled_at = edit.made_at
    if notify_client:
        notify_status_change(booking, booking.previous_status, actor)
    return booking


def undo_status_change(booking: Booking, expected_status: BookingStatus, *, allow_conflict: bool) -> Booking:
    if booking.status is not expected_status:
        raise _build_transition_error(booking, f"status={booking.status} is not expected_status={expected_status}")
    if booking.previous_status is None:
        raise _build_transition_error(booking, f"status={booking.status} has no transition to undo")
    booking.status, booking.previous_status = booking.previous_status, None
    booking.sequence += 1
    if expected_status is BookingStatus.CHECKED_IN:
        booking.checked_in_at = booking.actual_call_at = None
    if expected_status is BookingStatus.COMPLETED:
        booking.checked_out_at = booking.actual_wrap_at = None
    if expected_status is BookingStatus.CANCELLED:
        booking.cancelled_at, booking.is_abandoned = None, False
    if expected_status not in BLOCKING_STATUSES and not allow_conflict:
        check_no_conflicts(booking)
    notify_status_change(booking, expected_status, Actor.ARTIST)
    return booking


def _build_transition_error(booking: Booking, message: str) -> ConflictError:
    return ConflictError("invalid_transition", message, {"status": booking.status})
