"""A booking as its client may see it, on a page, in mail or in a calendar file. Nothing here is private."""

from collections import Counter
from collections.abc import Iterable

from brushbook.bookings.models import Booking, BookingSource, LocationType
from brushbook.bookings.statuses import BookingStatus
from brushbook.formatting import format_date, format_time_range, format_zone_name

LABEL_BY_LOCATION_TYPE = {
    LocationType.STUDIO: "In studio",
    LocationType.MOBILE: "At your location",
    LocationType.ON_SET: "On set",
}
ADDRESS_VISIBLE_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.CHECKED_IN)


def describe_services(booking: Booking) -> str:
    return describe_item_names(item.name for item in booking.items)


def describe_item_names(names: Iterable[str]) -> str:
    """Return "Bridal makeup, Party makeup × 6"."""
    counts = Counter(names)
    return ", ".join(name if count == 1 else f"{name} × {count}" for name, count in counts.items()) or "Makeup"


def describe_location(booking: Booking) -> str:
    return get_visible_address(booking) or LABEL_BY_LOCATION_TYPE[booking.location_type]


def get_visible_address(booking: Booking) -> str:
    if booking.location_type is LocationType.STUDIO:
        return booking.business.address if booking.status in ADDRESS_VISIBLE_STATUSES else ""
    # Any other address of a page booking may come from the client's record, which its visitor must not see.
    is_known_to_client = booking.source is BookingSource.APP or booking.address == booking.submitted_address
    return booking.address if is_known_to_client else ""


def list_booking_details(booking: Booking) -> list[tuple[str, str]]:
    """Return the `(label, value)` rows of a mail."""
    business = booking.business
    return [
        ("What", describe_services(booking)),
        ("Date", format_date(booking.start_at, business, "full")),
        ("Time", f"{format_time_range(booking.start_at, booking.end_at, business)} ({format_zone_name(business)})"),
        ("Where", describe_location(booking)),
    ]
