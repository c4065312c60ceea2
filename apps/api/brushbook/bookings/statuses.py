"""The booking transition table. vectors/transitions.json tests it here and in the app."""

from enum import StrEnum


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


BLOCKING_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED, BookingStatus.CHECKED_IN)

NEXT_STATUSES = {
    BookingStatus.REQUESTED: (BookingStatus.CONFIRMED, BookingStatus.CANCELLED),
    BookingStatus.CONFIRMED: (BookingStatus.CHECKED_IN, BookingStatus.CANCELLED, BookingStatus.NO_SHOW),
    BookingStatus.CHECKED_IN: (BookingStatus.COMPLETED,),
}


def is_transition_allowed(current_status: BookingStatus, next_status: BookingStatus) -> bool:
    return next_status in NEXT_STATUSES.get(current_status, ())
