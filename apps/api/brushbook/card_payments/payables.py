"""What a client can pay by card. The server alone decides these amounts."""

from dataclasses import dataclass
from enum import StrEnum

from brushbook.bookings.models import Booking, BookingKind
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.card_payments.accounts import find_active_account_ref
from brushbook.card_payments.currencies import is_amount_chargeable
from brushbook.documents.models import Document
from brushbook.documents.statuses import UNPAID_STATUSES, DocumentStatus
from brushbook.payments.deposits import calculate_deposits, list_documents_by_booking
from brushbook.public.prices import PriceSummary, summarize_booking_prices


class Portion(StrEnum):
    DEPOSIT = "deposit"
    BALANCE = "balance"


@dataclass(frozen=True)
class Payable:
    target: Document | Booking
    deposit_cents: int = 0
    balance_cents: int = 0
    # The price before tax, which suggested tips are a percentage of.
    tip_base_cents: int = 0

    @property
    def currency(self) -> str:
        return self.target.currency if isinstance(self.target, Document) else self.target.business.currency

    @property
    def due_cents(self) -> int:
        return max(self.deposit_cents, self.balance_cents)


def get_payable(target: Document | Booking) -> Payable:
    return _get_document_payable(target) if isinstance(target, Document) else _get_booking_payable(target)


def list_card_amounts(payable: Payable) -> dict[Portion, int]:
    """Return the amounts on offer, the deposit first. Empty means "pay at appointment"."""
    return _list_chargeable_amounts(
        payable.target.business, payable.currency, payable.deposit_cents, payable.balance_cents
    )


def list_target_amounts(target: Document | Booking) -> dict[Portion, int]:
    """`list_card_amounts` that reads nothing else when the business takes no cards."""
    return list_card_amounts(get_payable(target)) if find_active_account_ref(target.business) else {}


def list_booking_page_amounts(business: Business, prices: PriceSummary) -> dict[Portion, int]:
    """Return what the booking page offers to charge. It charges only when it can take the deposit."""
    if prices.needs_quote or not is_amount_chargeable(prices.deposit_cents, business.currency):
        return {}
    return _list_chargeable_amounts(business, business.currency, prices.deposit_cents, prices.total_cents)


def _list_chargeable_amounts(
    business: Business, currency: str, deposit_cents: int, balance_cents: int
) -> dict[Portion, int]:
    amounts = {Portion.DEPOSIT: deposit_cents, Portion.BALANCE: balance_cents}
    if 0 < balance_cents <= deposit_cents:
        del amounts[Portion.DEPOSIT]
    amounts = {portion: cents for portion, cents in amounts.items() if is_amount_chargeable(cents, currency)}
    return amounts if amounts and find_active_account_ref(business) else {}


def _get_document_payable(document: Document) -> Payable:
    tip_base_cents = document.total_cents - document.tax_cents
    if document.is_invoice and document.stored_status in UNPAID_STATUSES:
        return Payable(document, document.deposit_due_cents, document.balance_cents, tip_base_cents)
    if document.stored_status is DocumentStatus.ACCEPTED:
        return Payable(document, document.deposit_due_cents, 0, tip_base_cents)
    return Payable(document)


def _get_booking_payable(booking: Booking) -> Payable:
    """An invoice, or else a quote, replaces the booking's own prices."""
    if booking.status in (BookingStatus.CANCELLED, BookingStatus.NO_SHOW):
        return Payable(booking)
    documents_by_booking = list_documents_by_booking([booking.id])
    documents = documents_by_booking[booking.id]
    if invoices := [document for document in documents if document.is_invoice]:
        return _get_document_payable(next((each for each in invoices if each.balance_cents > 0), invoices[0]))
    if documents:
        return _get_document_payable(documents[-1])

    prices = summarize_booking_prices(booking, calculate_deposits([booking], documents_by_booking)[booking.id])
    # A request without a deposit is not charged before the artist has answered it.
    is_unanswered = booking.status is BookingStatus.REQUESTED and prices.deposit_cents == 0
    if prices.needs_quote or is_unanswered or booking.kind is not BookingKind.SINGLE:
        return Payable(booking)
    return Payable(booking, prices.deposit_cents, max(0, prices.total_cents - prices.paid_cents), prices.subtotal_cents)
