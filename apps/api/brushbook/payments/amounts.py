"""Exact arithmetic on amounts in the currency's minor unit."""

import math
from collections.abc import Iterable
from decimal import Decimal
from fractions import Fraction

from brushbook.services.models import DepositType, PriceType, Service

BASIS_POINTS_PER_UNIT = 10_000


def round_cents(amount: Fraction | Decimal | int) -> int:
    """Round half away from zero. The built-in `round` rounds half to even."""
    magnitude = math.floor(abs(Fraction(amount)) + Fraction(1, 2))
    return magnitude if amount >= 0 else -magnitude


def calculate_percentage(amount_cents: int, percent: Decimal | int) -> int:
    return round_cents(amount_cents * Fraction(percent) / 100)


def calculate_tax(amount_cents: int, tax_rate_bp: Decimal | int) -> int:
    return round_cents(amount_cents * Fraction(tax_rate_bp) / BASIS_POINTS_PER_UNIT)


def calculate_service_deposit(service: Service, tax_rate_bp: Decimal | int) -> int:
    """A percent deposit is of the price before tax; a full deposit is the price with tax, which caps a fixed one."""
    if service.price_type is PriceType.QUOTE or service.price_cents is None:
        return 0
    total_cents = service.price_cents + calculate_tax(service.price_cents, tax_rate_bp)
    match service.deposit_type:
        case DepositType.NONE:
            return 0
        case DepositType.PERCENT:
            return calculate_percentage(service.price_cents, service.deposit_value)
        case DepositType.FIXED:
            return min(service.deposit_value, total_cents)
        case DepositType.FULL:
            return total_cents


def calculate_deposit(services: Iterable[Service], tax_rate_bp: Decimal | int) -> int:
    """Add the services' deposits. The sum is capped at the total, whose tax is rounded once."""
    priced_services = [service for service in services if service.price_type is PriceType.FIXED]
    subtotal_cents = sum(service.price_cents or 0 for service in priced_services)
    deposit_cents = sum(calculate_service_deposit(service, tax_rate_bp) for service in priced_services)
    return min(deposit_cents, subtotal_cents + calculate_tax(subtotal_cents, tax_rate_bp))
