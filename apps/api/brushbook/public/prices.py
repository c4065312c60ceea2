from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.payments.amounts import calculate_deposit, calculate_tax
from brushbook.payments.deposits import Deposit
from brushbook.services.models import PriceType, Service


@dataclass(frozen=True)
class PriceLine:
    name: str
    # None for a quote-only service.
    price_cents: int | None


def list_travel_lines(fee_cents: int) -> list[PriceLine]:
    return [PriceLine("Travel fee", fee_cents)] if fee_cents else []


@dataclass(frozen=True)
class PriceSummary:
    """What a client is told that a booking costs."""

    lines: Sequence[PriceLine]
    tax_rate_bp: Decimal
    # The part of the deposit that is still due.
    deposit_cents: int
    paid_cents: int = 0

    @property
    def needs_quote(self) -> bool:
        return any(line.price_cents is None for line in self.lines)

    @property
    def subtotal_cents(self) -> int:
        return sum(line.price_cents or 0 for line in self.lines)

    @property
    def tax_cents(self) -> int:
        return calculate_tax(self.subtotal_cents, self.tax_rate_bp)

    @property
    def total_cents(self) -> int:
        return self.subtotal_cents + self.tax_cents


def summarize_booking_prices(booking: Booking, deposit: Deposit) -> PriceSummary:
    lines = [PriceLine(item.name, item.price_cents) for item in booking.items]
    lines += list_travel_lines(booking.travel_fee_cents)
    return PriceSummary(lines, booking.business.tax_rate_bp, deposit.due_cents, deposit.paid_cents)


def summarize_service_prices(business: Business, services: Sequence[Service], travel_fee_cents: int) -> PriceSummary:
    lines = [
        PriceLine(service.name, service.price_cents if service.price_type is PriceType.FIXED else None)
        for service in services
    ]
    lines += list_travel_lines(travel_fee_cents)
    return PriceSummary(lines, business.tax_rate_bp, calculate_deposit(services, business.tax_rate_bp))
