from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from brushbook.payments.amounts import calculate_tax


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
