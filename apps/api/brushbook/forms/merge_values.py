"""The value of each merge field. A field that is absent or empty has no value. Nothing here is private."""

from datetime import datetime, time, timedelta

from sqlalchemy import select

from brushbook.bookings.descriptions import describe_services, get_visible_address
from brushbook.bookings.models import Booking, LocationType
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.documents.balances import build_booking_filter
from brushbook.documents.models import Document
from brushbook.documents.statuses import ACTIVE_STATUSES
from brushbook.formatting import format_date, format_money, format_time
from brushbook.forms.merging import MergeField, MergeValues
from brushbook.payments.amounts import calculate_tax
from brushbook.payments.deposits import get_booking_deposit


def build_merge_values(
    business: Business,
    client: Client,
    booking: Booking | None,
    quote: Document | None = None,
    deposit_cents: int | None = None,
) -> MergeValues:
    """`quote` and `deposit_cents` are those about to be sent with the contract; they replace the booking's."""
    values = {**_build_business_values(business), MergeField.CLIENT_NAME: client.name}
    if booking is None:
        return values
    total_cents = quote.total_cents if quote else _find_total_cents(booking)
    deposit_cents = (quote and quote.deposit_cents) or deposit_cents or get_booking_deposit(booking).required_cents
    return {
        **values,
        **_build_time_values(business, booking.start_at, booking.end_at),
        **_build_amount_values(business, total_cents, deposit_cents),
        MergeField.LOCATION: _find_location(booking),
        MergeField.SERVICES: describe_services(booking),
    }


def build_example_values(business: Business) -> MergeValues:
    """Return values for the preview of a template that is not addressed to anyone."""
    start_at = datetime.combine(business.today + timedelta(days=30), time(9), business.zone)
    unit_cents = 10**business.currency_exponent
    return {
        **_build_business_values(business),
        **_build_time_values(business, start_at, start_at + timedelta(hours=2)),
        **_build_amount_values(business, 500 * unit_cents, 150 * unit_cents),
        MergeField.CLIENT_NAME: "Alex Morgan",
        MergeField.LOCATION: "12 Garden Street",
        MergeField.SERVICES: "Event makeup",
    }


def _build_business_values(business: Business) -> dict[str, str]:
    return {
        MergeField.BUSINESS_NAME: business.name,
        MergeField.ARTIST_NAME: business.artist_name,
        MergeField.CANCELLATION_POLICY: business.cancellation_policy.strip(),
        MergeField.DEPOSIT_POLICY: business.deposit_policy.strip(),
        MergeField.TRAVEL_POLICY: business.travel_policy.strip(),
        MergeField.TODAY: format_date(business.today, business),
    }


def _build_time_values(business: Business, start_at: datetime, end_at: datetime) -> dict[str, str]:
    return {
        MergeField.EVENT_DATE: format_date(start_at, business),
        MergeField.START_TIME: format_time(start_at, business),
        MergeField.END_TIME: format_time(end_at, business),
    }


def _build_amount_values(business: Business, total_cents: int | None, deposit_cents: int) -> dict[str, str]:
    values: dict[str, str] = {MergeField.DEPOSIT: format_money(deposit_cents, business) if deposit_cents else ""}
    if total_cents is not None:
        values[MergeField.TOTAL] = format_money(total_cents, business)
        values[MergeField.BALANCE] = format_money(max(0, total_cents - deposit_cents), business)
    return values


def _find_location(booking: Booking) -> str:
    if booking.location_type is LocationType.STUDIO:
        return get_visible_address(booking) or "the studio"
    return ", ".join(booking.address.strip().splitlines())


def _find_total_cents(booking: Booking) -> int | None:
    """Return the total of the newest sent quote or invoice, or else the booked prices with tax."""
    document_total_cents = db.session.scalar(
        select(Document.total_cents)
        .where(build_booking_filter(booking.id), Document.stored_status.in_(ACTIVE_STATUSES))
        .order_by(Document.created_at.desc())
        .limit(1)
    )
    if document_total_cents is not None:
        return document_total_cents
    prices = [item.price_cents for item in booking.items if item.price_cents is not None]
    if not prices or len(prices) < len(booking.items):
        return None
    return sum(prices) + calculate_tax(sum(prices), booking.business.tax_rate_bp)
