"""Booking from the public page. The JSON route and the HTML form both come here."""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from brushbook.availability.open_slots import is_slot_open
from brushbook.bookings.events import Actor
from brushbook.bookings.items import copy_service_values
from brushbook.bookings.models import Booking, BookingSource
from brushbook.bookings.operations import create_booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.card_payments.checkouts import SESSION_LIFETIME
from brushbook.card_payments.gateway import GATEWAY_ERRORS
from brushbook.card_payments.page_bookings import find_resumable_booking, start_booking_checkout
from brushbook.card_payments.payables import Portion, list_booking_page_amounts
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import ConflictError, InvalidFieldError, ServiceUnavailableError
from brushbook.forms.completion import store_booking_forms
from brushbook.forms.templates import list_required_forms
from brushbook.public.catalog import build_policy_text, build_slot_request, get_buffer_min, get_visible_services
from brushbook.public.client_matching import find_or_create_client, is_contact_blocked
from brushbook.public.prices import summarize_service_prices
from brushbook.services.models import PriceType, Service
from brushbook.sync.edits import Edit, Values
from brushbook.sync.idempotency import build_idempotent_request, find_stored_response, store_response
from brushbook.tokens import generate_token
from brushbook.travel.locations import get_location


class SlotUnavailableError(ConflictError):
    def __init__(self, start_at: datetime) -> None:
        super().__init__("slot_unavailable", "slot no longer available", {"start_at": start_at.isoformat()})


class CheckoutUnavailableError(ServiceUnavailableError):
    """The booking is saved and holds its slot. The same request again resumes it."""

    def __init__(self, manage_url: str) -> None:
        super().__init__("payment_provider_unavailable", "Stripe did not open a checkout; retry the request")
        self.manage_url = manage_url


def book_slot(business: Business, values: Values, idempotency_key: str | None) -> Values:
    """Return the values of `PublicBookingSchema`. A repeated `idempotency_key` returns the first booking."""
    lock_business(business)
    booking_values = {name: value for name, value in values.items() if name != "portion"}
    result, booking = _book_once(business, booking_values, idempotency_key)
    if booking is None or not booking.is_awaiting_checkout:
        return result
    result = _build_result(booking)
    try:
        return {**result, "checkout_url": start_booking_checkout(booking, values.get("portion", Portion.DEPOSIT))}
    except GATEWAY_ERRORS as error:
        raise CheckoutUnavailableError(result["manage_url"]) from error


def choose_initial_status(business: Business, services: Sequence[Service]) -> BookingStatus:
    is_priced = all(service.price_type is PriceType.FIXED for service in services)
    return BookingStatus.CONFIRMED if business.auto_confirm and is_priced else BookingStatus.REQUESTED


def _book_once(business: Business, values: Values, idempotency_key: str | None) -> tuple[Values, Booking | None]:
    """Return the result and its booking, which is None if the result is a replay and the booking was deleted."""
    if idempotency_key is None:
        booking = _create_page_booking(business, values)
        return _build_result(booking), booking

    idempotent_request = build_idempotent_request("visitor", idempotency_key, values)
    stored = find_stored_response(business, idempotent_request)
    if stored is not None:
        return dict(stored.response_body), db.session.get(Booking, UUID(stored.response_body["id"]))
    booking = _create_page_booking(business, values)
    result = _build_result(booking)
    store_response(business, idempotent_request, HTTPStatus.CREATED, result)
    return result, booking


def _create_page_booking(business: Business, values: Values) -> Booking:
    services = get_visible_services(business, values["service_ids"])
    location = get_location(business, services, values["travel_zone_id"])
    address = values["address"].strip() if location.is_mobile else ""
    if location.is_mobile and not address:
        raise InvalidFieldError("address", "Required for a booking at the client's address.")
    contact = values["client"]
    submitted_values = {
        "address": address,
        "submitted_address": address,
        "accepted_policies": build_policy_text(business),
        "client_message": values["message"].strip(),
        "submitted_name": contact["name"],
        "submitted_email": contact["email"],
        "submitted_phone": contact["phone"] or "",
    }
    if not is_slot_open(business, build_slot_request(services, location), values["start_at"]):
        booking = find_resumable_booking(business, values["start_at"], services, location.zone_id, contact)
        if booking is None:
            raise SlotUnavailableError(values["start_at"])
        # A name and an address prove nothing, so the new link shows only what this request submitted.
        for name, value in {**submitted_values, "manage_token": generate_token()}.items():
            setattr(booking, name, value)
        store_booking_forms(booking, list_required_forms(services), values.get("intake_answers", {}))
        return booking

    # A blocked client gets the answer of a taken slot, which does not say that the artist knows them.
    if is_contact_blocked(business, contact):
        raise SlotUnavailableError(values["start_at"])
    client = find_or_create_client(business, contact)
    prices = summarize_service_prices(business, services, location.fee_cents)
    is_charged = not client.is_deposit_exempt and bool(list_booking_page_amounts(business, prices))
    booking_values = {
        **submitted_values,
        "client_id": client.id,
        "source": BookingSource.PAGE,
        "status": BookingStatus.REQUESTED if is_charged else choose_initial_status(business, services),
        "checkout_expires_at": get_now() + SESSION_LIFETIME if is_charged else None,
        "start_at": values["start_at"],
        "items": _build_items(services),
        "location_type": location.type,
        "travel_zone_id": location.zone_id,
        "deposit_cents": 0 if client.is_deposit_exempt else prices.deposit_cents,
        # `is_slot_open` has already excluded every overlap, under the business lock.
        "allow_conflict": True,
    }
    booking = create_booking(business, booking_values, Edit(), Actor.CLIENT)
    store_booking_forms(booking, list_required_forms(services), values.get("intake_answers", {}))
    return booking


def _build_items(services: Sequence[Service]) -> list[Values]:
    items = [copy_service_values(service) for service in services]
    items[-1]["buffer_min"] = get_buffer_min(services)
    return items


def _build_result(booking: Booking) -> Values:
    return {"id": str(booking.id), "status": booking.status, "manage_url": booking.manage_url, "checkout_url": None}
