"""Applies and validates what the artist edits: lines, bookings, discount, deposit and dates."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.database.records import get_record_or_404
from brushbook.documents.models import Document, DocumentBooking, LineItem
from brushbook.documents.totals import calculate_document_deposit, calculate_totals
from brushbook.errors import UnprocessableError
from brushbook.sync.children import merge_children, require_child_fields
from brushbook.sync.edits import Edit, Values
from brushbook.web.fields import MAX_CENTS

RULE_BY_DERIVED_FIELD = {
    "discount_cents": "discount_rate_bp",
    "deposit_cents": "deposit_percent",
    "due_date": "net_days",
}


def get_column_values(values: Values) -> Values:
    """Drop the relations. A derived field that is set without its rule clears that rule."""
    cleared_rules = {rule: None for name, rule in RULE_BY_DERIVED_FIELD.items() if values.get(name) is not None}
    column_values = {
        name: value for name, value in values.items() if name not in ("line_items", "booking_id", "booking_ids")
    }
    return {**cleared_rules, **column_values}


def get_booking_ids(values: Values) -> list[UUID] | None:
    """Return the bookings that `values` names, or None when it leaves them unchanged."""
    if "booking_ids" in values:
        return list(dict.fromkeys(values["booking_ids"]))
    if "booking_id" in values:
        return [values["booking_id"]] if values["booking_id"] else []
    return None


def link_bookings(business: Business, document: Document, booking_ids: Sequence[UUID]) -> list[Booking]:
    bookings = [get_record_or_404(Booking, business, booking_id) for booking_id in booking_ids]
    document.booking_links = [
        DocumentBooking(booking_id=booking.id, sort=index) for index, booking in enumerate(bookings)
    ]
    return bookings


def merge_line_items(document: Document, changes: Sequence[Values], edit: Edit) -> None:
    merge_children(document.line_items, changes, edit, _build_line_item)


def update_totals(document: Document) -> None:
    totals = calculate_totals(
        (line_item.amount_cents for line_item in document.line_items),
        discount_cents=document.discount_cents,
        discount_rate_bp=document.discount_rate_bp,
        tax_rate_bp=document.tax_rate_bp,
    )
    deposit_cents = calculate_document_deposit(
        totals.total, deposit_cents=document.deposit_cents, deposit_percent=document.deposit_percent
    )
    if max(totals.subtotal, totals.total) > MAX_CENTS:
        raise UnprocessableError("total_too_large", f"total_cents={totals.total} exceeds {MAX_CENTS}")
    if totals.discount > totals.subtotal:
        raise UnprocessableError(
            "discount_exceeds_subtotal", f"discount_cents={totals.discount} exceeds subtotal_cents={totals.subtotal}"
        )
    if deposit_cents > totals.total:
        raise UnprocessableError(
            "deposit_exceeds_total", f"deposit_cents={deposit_cents} exceeds total_cents={totals.total}"
        )
    document.subtotal_cents = totals.subtotal
    document.discount_cents = totals.discount
    document.tax_cents = totals.tax
    document.total_cents = totals.total
    document.deposit_cents = deposit_cents
    if not document.is_draft:
        document.deposit_percent = None


def update_dates(document: Document) -> None:
    if not document.is_draft:
        document.issue_date = document.issue_date or document.business.today
    if not document.is_invoice:
        return
    if document.net_days is not None:
        document.due_date = document.issue_date and document.issue_date + timedelta(days=document.net_days)
    elif not document.is_draft:
        document.due_date = document.due_date or document.issue_date


def check_has_line_items(document: Document) -> None:
    if not document.line_items:
        raise UnprocessableError("document_empty", f"Document number={document.number} needs a line item")


def _build_line_item(values: Values) -> LineItem:
    require_child_fields(values, "description", "unit_cents")
    return LineItem(**values)
