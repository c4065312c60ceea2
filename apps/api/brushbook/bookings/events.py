"""The events of a booking that its client and artist are told about."""

from enum import Enum, auto

from brushbook.bookings.statuses import BookingStatus


class Actor(Enum):
    ARTIST = auto()
    CLIENT = auto()


class BookingEvent(Enum):
    REQUESTED = auto()
    CONFIRMED = auto()
    CHANGED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    # The artist undid a confirmation.
    UNCONFIRMED = auto()
    # The artist undid the cancellation of a request, or of a confirmed booking.
    REOPENED = auto()
    RESTORED = auto()


# (previous status, status); a new booking has no previous status.
EVENT_BY_TRANSITION = {
    (None, BookingStatus.REQUESTED): BookingEvent.REQUESTED,
    (None, BookingStatus.CONFIRMED): BookingEvent.CONFIRMED,
    (BookingStatus.REQUESTED, BookingStatus.CONFIRMED): BookingEvent.CONFIRMED,
    (BookingStatus.REQUESTED, BookingStatus.CANCELLED): BookingEvent.DECLINED,
    (BookingStatus.CONFIRMED, BookingStatus.CANCELLED): BookingEvent.CANCELLED,
    (BookingStatus.CONFIRMED, BookingStatus.REQUESTED): BookingEvent.UNCONFIRMED,
    (BookingStatus.CANCELLED, BookingStatus.REQUESTED): BookingEvent.REOPENED,
    (BookingStatus.CANCELLED, BookingStatus.CONFIRMED): BookingEvent.RESTORED,
}


def find_event(previous_status: BookingStatus | None, status: BookingStatus, actor: Actor) -> BookingEvent | None:
    if status is BookingStatus.CANCELLED and actor is Actor.CLIENT:
        return BookingEvent.CANCELLED
    return EVENT_BY_TRANSITION.get((previous_status, status))
