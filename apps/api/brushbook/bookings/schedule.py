"""Derives a booking's end and busy interval."""

from datetime import datetime, timedelta

from brushbook.bookings.models import Booking, BookingKind
from brushbook.errors import InvalidFieldError

MAX_DURATION_MIN = 14 * 24 * 60


def calculate_duration_min(start_at: datetime, end_at: datetime) -> int:
    duration_min = (end_at - start_at) // timedelta(minutes=1)
    if not 0 < duration_min <= MAX_DURATION_MIN:
        raise InvalidFieldError("end_at", f"Must be 1 to {MAX_DURATION_MIN} minutes after start_at.")
    return duration_min


def update_schedule(booking: Booking) -> None:
    if booking.kind is BookingKind.SINGLE:
        booking.custom_duration_min = None
    duration_min = booking.custom_duration_min or sum(item.duration_min for item in booking.items)
    if duration_min == 0:
        raise InvalidFieldError("items", "A booking needs an item; a party or production may have end_at instead.")
    booking.end_at = booking.start_at + timedelta(minutes=duration_min)
    booking.buffer_min = booking.items[-1].buffer_min if booking.items else 0
    booking.busy_start_at = booking.start_at - timedelta(minutes=booking.travel_before_min)
    booking.busy_end_at = booking.end_at + timedelta(minutes=booking.buffer_min + booking.travel_after_min)
