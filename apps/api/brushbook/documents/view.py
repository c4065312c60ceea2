"""A document as its client reads it. The page and the PDF both print this, so they agree."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import format_decimal

from brushbook.documents.balances import list_received_payments
from brushbook.documents.models import Document
from brushbook.documents.parties import Party, get_issuer, get_recipient
from brushbook.documents.settings import get_invoice_settings
from brushbook.documents.statuses import DocumentStatus
from brushbook.formatting import format_date, format_money, get_locale
from brushbook.payments.models import Payment

STAMPED_STATUSES = (DocumentStatus.DRAFT, DocumentStatus.PAID, DocumentStatus.ACCEPTED, DocumentStatus.VOID)
CLOSED_STATUSES = (DocumentStatus.VOID, DocumentStatus.DECLINED, DocumentStatus.EXPIRED)


@dataclass(frozen=True)
class Row:
    label: str
    value: str
    variant: str = "muted"


@dataclass(frozen=True)
class Line:
    description: str
    qty: str
    unit_price: str
    amount: str


@dataclass(frozen=True, kw_only=True)
class DocumentView:
    title: str
    number: str
    currency: str
    stamp: str
    issuer: Party
    recipient: Party
    recipient_label: str
    fact_rows: list[Row]
    lines: list[Line]
    total_rows: list[Row]
    headline: Row
    deposit_note: str
    payment_instructions: str
    notes: str


def build_document_view(document: Document) -> DocumentView:
    status = document.status
    is_payable = status not in CLOSED_STATUSES and document.balance_cents > 0
    return DocumentView(
        title=document.title,
        number=document.number,
        currency=document.currency,
        stamp=status.capitalize() if status in STAMPED_STATUSES else "",
        issuer=get_issuer(document),
        recipient=get_recipient(document),
        recipient_label="Bill to" if document.is_invoice else "Prepared for",
        fact_rows=build_fact_rows(document),
        lines=_build_lines(document),
        total_rows=_build_total_rows(document),
        headline=build_headline(document),
        deposit_note=describe_due_deposit(document) if is_payable else "",
        payment_instructions=get_invoice_settings(document.business).payment_instructions if is_payable else "",
        notes=document.notes,
    )


def build_fact_rows(document: Document) -> list[Row]:
    dates = {
        "Issued": document.issue_date,
        "Valid until": None if document.is_invoice else document.expiry_date,
        "Due" if document.is_invoice else "Balance due": document.due_date,
    }
    rows = [Row(label, format_date(day, document.business)) for label, day in dates.items() if day]
    if document.is_invoice and document.net_days is not None:
        rows.append(Row("Terms", f"Net {document.net_days}" if document.net_days else "Due on receipt"))
    if document.po_number:
        rows.append(Row("PO number", document.po_number))
    return rows


def build_headline(document: Document) -> Row:
    if document.balance_cents < 0:
        return Row("Overpaid", _format_amount(-document.balance_cents, document))
    if document.is_invoice:
        return Row("Balance due", _format_amount(document.balance_cents, document))
    if document.paid_cents:
        return Row("Remaining", _format_amount(document.balance_cents, document))
    return Row("Total", _format_amount(document.total_cents, document))


def describe_due_deposit(document: Document) -> str:
    if document.deposit_due_cents == 0:
        return ""
    amount = _format_amount(document.deposit_due_cents, document)
    if document.deposit_due_date is None:
        return f"Deposit to pay: {amount}"
    return f"Deposit to pay: {amount} by {format_date(document.deposit_due_date, document.business)}"


def _build_lines(document: Document) -> list[Line]:
    return [
        Line(
            line_item.description,
            _format_number(line_item.qty, document),
            _format_amount(line_item.unit_cents, document),
            _format_amount(line_item.amount_cents, document),
        )
        for line_item in document.line_items
    ]


def _build_total_rows(document: Document) -> list[Row]:
    rows = [Row("Subtotal", _format_amount(document.subtotal_cents, document))]
    if document.discount_cents:
        rate = document.discount_rate_bp
        label = f"Discount, {_format_number(rate / 100, document)}%" if rate else "Discount"
        rows.append(Row(label, _format_deduction(document.discount_cents, document)))
    if document.tax_rate_bp:
        taxable_amount = _format_amount(document.subtotal_cents - document.discount_cents, document)
        label = f"Tax, {_format_number(document.tax_rate_bp / 100, document)}% of {taxable_amount}"
        rows.append(Row(label, _format_amount(document.tax_cents, document)))
    payment_rows = _build_payment_rows(list_received_payments(document), document)
    if document.is_invoice or document.paid_cents:
        rows += [Row("Total", _format_amount(document.total_cents, document), "total"), *payment_rows]
    return rows


def _build_payment_rows(payments: Sequence[Payment], document: Document) -> list[Row]:
    rows = []
    for payment in payments:
        label = f"Paid {format_date(payment.paid_at, document.business, 'medium')}"
        rows.append(Row(label, _format_deduction(payment.amount_cents, document)))
        if payment.applied_cents < payment.amount_cents:
            rows.append(Row("Refunded", _format_amount(payment.amount_cents - payment.applied_cents, document)))
    if document.credit_cents:
        rows.append(Row("Credit for refund", _format_deduction(document.credit_cents, document)))
    return rows


def _format_amount(cents: int, document: Document) -> str:
    return format_money(cents, document.business, document.currency)


def _format_deduction(cents: int, document: Document) -> str:
    return f"−{_format_amount(cents, document)}"


def _format_number(value: Decimal, document: Document) -> str:
    return format_decimal(value, "#,##0.###", locale=get_locale(document.business.country))
