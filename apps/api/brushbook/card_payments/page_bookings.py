"""The checkout of a booking that is made on the public page."""

from collections.abc import Sequence
from datetime import datetime
from urllib.parse import urlsplit
from uuid import UUID

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.card_payments.checkouts import CheckoutChoice, NothingToPayError, start_checkout
from brushbook.card_payments.holds import find_held_booking
from brushbook.card_payments.payables import Portion, get_payable, list_card_amounts
from brushbook.clients.normalization import normalize_text
from brushbook.services.models import Service
from brushbook.sync.edits import Values


def find_resumable_booking(
    business: Business, start_at: datetime, services: Sequence[Service], zone_id: UUID | None, contact: Values
) -> Booking | None:
    """Return the unpaid booking that the same visitor made for the same time, services and location."""
    booking = find_held_booking(business, start_at)
    if booking is None or booking.travel_zone_id != zone_id:
        return None
    is_same_name = normalize_text(booking.submitted_name) == normalize_text(contact["name"])
    is_same_choice = {item.service_id for item in booking.items} == {service.id for service in services}
    return booking if is_same_name and is_same_choice and booking.submitted_email == contact["email"] else None


def start_booking_checkout(booking: Booking, portion: Portion) -> str | None:
    """Return None when there is nothing to pay any more. The caller holds the business lock."""
    payable = get_payable(booking)
    amounts = list_card_amounts(payable)
    if not amounts or booking.manage_url is None:
        return None
    choice = CheckoutChoice(
        portion=portion if portion in amounts else next(iter(amounts)),
        return_path=urlsplit(booking.manage_url).path,
        customer_email=booking.submitted_email,
    )
    try:
        return start_checkout(booking, payable, choice)
    except NothingToPayError:
        return None
