"""A document's totals and deposit. vectors/totals.json tests them here and in the app."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction

from brushbook.payments.amounts import calculate_percentage, calculate_tax, round_cents


@dataclass(frozen=True)
class Totals:
    subtotal: int
    discount: int
    tax: int
    total: int


def calculate_line_amount(qty: Decimal, unit_cents: int) -> int:
    return round_cents(Fraction(qty) * unit_cents)


def calculate_totals(
    line_amounts: Iterable[int], *, discount_cents: int, discount_rate_bp: Decimal | None, tax_rate_bp: Decimal
) -> Totals:
    """`discount_rate_bp`, when set, replaces `discount_cents`."""
    subtotal = sum(line_amounts)
    discount = discount_cents if discount_rate_bp is None else calculate_percentage(subtotal, discount_rate_bp / 100)
    tax = calculate_tax(subtotal - discount, tax_rate_bp)
    return Totals(subtotal=subtotal, discount=discount, tax=tax, total=subtotal - discount + tax)


def calculate_document_deposit(total_cents: int, *, deposit_cents: int, deposit_percent: int | None) -> int:
    """`deposit_percent`, when set, replaces `deposit_cents`."""
    return deposit_cents if deposit_percent is None else calculate_percentage(total_cents, deposit_percent)
