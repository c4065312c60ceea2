"""A booking as an iCalendar file. It is made to be forwarded, so it holds no token."""

from datetime import UTC

from icalendar import Calendar, Event

from brushbook.bookings.descriptions import describe_services, get_visible_address
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.clock import get_now

CALENDAR_FILENAME = "booking.ics"
CALENDAR_MIMETYPE = "text/calendar"
EVENT_STATUS_BY_STATUS = {BookingStatus.REQUESTED: "TENTATIVE", BookingStatus.CANCELLED: "CANCELLED"}


def build_client_calendar_file(*bookings: Booking) -> bytes:
    return _build_calendar_file(
        [build_event(booking, f"{describe_services(booking)} with {booking.business.name}") for booking in bookings]
    )


def build_artist_calendar_file(booking: Booking) -> bytes:
    return _build_calendar_file([build_event(booking, f"{booking.client.name}: {describe_services(booking)}")])


def build_event(booking: Booking, summary: str) -> Event:
    """The UID never changes and SEQUENCE rises, so a calendar replaces its earlier copy of the event."""
    event = Event()
    event.add("uid", f"{booking.id}@brushbook")
    event.add("sequence", booking.sequence)
    event.add("dtstamp", get_now())
    event.add("dtstart", booking.start_at.astimezone(UTC))
    event.add("dtend", booking.end_at.astimezone(UTC))
    event.add("summary", summary)
    event.add("status", EVENT_STATUS_BY_STATUS.get(booking.status, "CONFIRMED"))
    if address := get_visible_address(booking):
        event.add("location", ", ".join(address.splitlines()))
    return event


def _build_calendar_file(events: list[Event]) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Brushbook//Bookings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    for event in events:
        calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
