"""The CSV file of payments, tax and expenses."""

import csv
from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from fractions import Fraction
from io import StringIO

from babel.numbers import get_currency_precision
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.expenses.models import Expense
from brushbook.payments.amounts import round_cents
from brushbook.payments.models import IS_RECEIVED, METHOD_LABELS, Payment
from brushbook.payments.operations import build_date_filters
from brushbook.spreadsheets import escape_formula

TEXT_COLUMNS = ("Date", "Type", "Client", "Description", "Invoice", "Method", "Reference", "Currency")
AMOUNT_COLUMNS = ("Gross", "Tip included", "Tax included", "Refunded", "Lost in dispute", "Fee", "Expense", "Net")

Row = dict[str, str]


def build_report(business: Business, start_date: date, end_date: date) -> bytes:
    """Both dates are inclusive. The byte order mark makes Excel read the file as UTF-8."""
    rows = [*_list_payment_rows(business, start_date, end_date), *_list_expense_rows(business, start_date, end_date)]
    output = StringIO()
    writer = csv.DictWriter(output, (*TEXT_COLUMNS, *AMOUNT_COLUMNS))
    writer.writeheader()
    writer.writerows(sorted(rows, key=lambda row: row["Date"]))
    return output.getvalue().encode("utf-8-sig")


def _list_payment_rows(business: Business, start_date: date, end_date: date) -> Iterator[Row]:
    statement = (
        select(Payment)
        .where(Payment.business_id == business.id, IS_RECEIVED, *build_date_filters(business, start_date, end_date))
        .options(
            joinedload(Payment.client).load_only(Client.name),
            joinedload(Payment.document).load_only(Document.number, Document.tax_cents, Document.total_cents),
        )
        .order_by(Payment.paid_at, Payment.id)
        .execution_options(yield_per=1000)
    )
    zone = business.zone
    for payment in db.session.scalars(statement):
        texts = {
            "Date": payment.paid_at.astimezone(zone).date().isoformat(),
            "Type": "Payment",
            "Client": payment.client.name,
            "Description": "Fee pending" if payment.fee_cents is None else "",
            "Invoice": payment.document_number or "",
            "Method": METHOD_LABELS[payment.method],
            "Reference": payment.provider_ref,
        }
        amounts = {
            "Gross": payment.gross_cents,
            "Tip included": payment.tip_cents,
            "Tax included": _calculate_tax_share(payment),
            "Refunded": payment.refunded_cents,
            "Lost in dispute": payment.chargeback_cents,
            "Fee": payment.fee_cents,
            "Net": payment.net_cents,
        }
        yield _build_row(texts, amounts, payment.currency)


def _list_expense_rows(business: Business, start_date: date, end_date: date) -> Iterator[Row]:
    statement = (
        select(Expense.date, Expense.kind, Expense.description, Expense.qty, Expense.unit_cost_cents)
        .where(Expense.business_id == business.id, Expense.date.between(start_date, end_date))
        .order_by(Expense.date, Expense.created_at)
    )
    for expense_date, kind, description, qty, unit_cost_cents in db.session.execute(statement):
        cost_cents = round_cents(qty * unit_cost_cents)
        texts = {
            "Date": expense_date.isoformat(),
            "Type": "Expense",
            "Description": ": ".join(filter(None, (kind.capitalize(), description))),
        }
        yield _build_row(texts, {"Expense": cost_cents, "Net": -cost_cents}, business.currency)


def _calculate_tax_share(payment: Payment) -> int | None:
    """Return the invoice's tax in proportion to what was paid and kept. Unknown until there is an invoice."""
    invoice = payment.document
    if invoice is None or invoice.total_cents == 0:
        return None
    return round_cents(
        Fraction(min(payment.applied_cents, invoice.total_cents) * invoice.tax_cents, invoice.total_cents)
    )


def _build_row(texts: Row, amounts: dict[str, int | None], currency: str) -> Row:
    exponent = get_currency_precision(currency)
    return {
        **{name: escape_formula(text) for name, text in texts.items()},
        **{name: str(Decimal(cents).scaleb(-exponent)) for name, cents in amounts.items() if cents is not None},
        "Currency": currency,
    }
