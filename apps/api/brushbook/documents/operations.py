"""Creating and editing documents. The caller holds the business lock."""

from uuid import UUID

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.records import check_id_is_unused, get_record_or_404, insert_record
from brushbook.database.session import db
from brushbook.documents import content
from brushbook.documents.balances import take_unassigned_payments, update_balance
from brushbook.documents.lifecycle import accept_quote, check_is_editable
from brushbook.documents.line_sources import check_line_sources, list_unbilled_lines
from brushbook.documents.models import Document
from brushbook.documents.settings import assign_number, get_invoice_settings
from brushbook.documents.statuses import DocumentStatus, DocumentType
from brushbook.documents.totals import calculate_line_amount
from brushbook.errors import ConflictError
from brushbook.sync.edits import Edit, Values, apply_changes

COPIED_FIELD_NAMES = (
    "client_id",
    "type",
    "bill_to_name",
    "bill_to_address",
    "notes",
    "discount_cents",
    "discount_rate_bp",
    "tax_rate_bp",
    "deposit_cents",
    "deposit_percent",
)
COPIED_LINE_FIELD_NAMES = ("description", "qty", "unit_cents", "source_type", "source_id")


def create_document(business: Business, values: Values, edit: Edit) -> Document:
    settings = get_invoice_settings(business)
    defaults = {
        "tax_rate_bp": business.tax_rate_bp,
        "net_days": settings.default_net_days,
        "notes": settings.default_notes,
    }
    document = Document(currency=business.currency, **{**defaults, **content.get_column_values(values)})
    if "id" in values:
        check_id_is_unused(Document, business, document.id)
    document.client = get_record_or_404(Client, business, document.client_id)
    bookings = content.link_bookings(business, document, content.get_booking_ids(values) or [])
    content.merge_line_items(document, values.get("line_items", []), edit)
    check_line_sources(business, document)
    content.update_totals(document)
    content.update_dates(document)
    if "deposit_cents" not in values and "deposit_percent" not in values:
        document.deposit_cents = min(sum(booking.deposit_cents for booking in bookings), document.total_cents)
    document.number = assign_number(business, document.type)
    insert_record(business, document)
    update_balance(document)
    return document


def update_document(document: Document, changes: Values, edit: Edit) -> Document:
    check_is_editable(document)
    booking_ids = content.get_booking_ids(changes)
    with db.session.no_autoflush:
        if changes.get("client_id", document.client_id) != document.client_id:
            _check_is_draft(document, "client_id can change")
            get_record_or_404(Client, document.business, changes["client_id"])
        apply_changes(document, content.get_column_values(changes), edit)
        document.client = get_record_or_404(Client, document.business, document.client_id)
        if booking_ids is not None:
            content.link_bookings(document.business, document, booking_ids)
        content.merge_line_items(document, changes.get("line_items", []), edit)
        check_line_sources(document.business, document)
        content.update_totals(document)
        content.update_dates(document)
    if not document.is_draft:
        content.check_has_line_items(document)
    if booking_ids and document.is_invoice and not document.is_draft:
        take_unassigned_payments(document)
    update_balance(document)
    return document


def delete_draft(document: Document) -> None:
    _check_is_draft(document, "it can be deleted")
    db.session.delete(document)


def convert_quote(quote: Document, edit: Edit) -> Document:
    if quote.invoice_id is not None:
        raise ConflictError(
            "already_converted", f"Quote number={quote.number} has an invoice", {"invoice_id": str(quote.invoice_id)}
        )
    accept_quote(quote)
    values = {
        **_copy_content(quote),
        **_copy_job(quote, quote_id=quote.id),
        "type": DocumentType.INVOICE,
        "due_date": quote.due_date,
        "net_days": quote.net_days,
        "deposit_due_date": quote.deposit_due_date,
    }
    invoice = create_document(quote.business, values, edit)
    quote.invoice_id = invoice.id
    return invoice


def duplicate_document(document: Document, edit: Edit) -> Document:
    """The copy of a quote or a void invoice is for the same job. The copy of any other invoice is for a new one."""
    values = _copy_content(document)
    if not document.is_invoice or document.stored_status is DocumentStatus.VOID:
        values |= _copy_job(document, quote_id=document.quote_id)
    if document.net_days is not None:
        values["net_days"] = document.net_days
    return create_document(document.business, values, edit)


def _copy_content(document: Document) -> Values:
    line_items = [
        {name: getattr(line_item, name) for name in COPIED_LINE_FIELD_NAMES}
        for line_item in list_unbilled_lines(document.line_items)
    ]
    values = {"line_items": line_items, **{name: getattr(document, name) for name in COPIED_FIELD_NAMES}}
    if len(line_items) < len(document.line_items):
        # The fixed amounts were chosen for a larger subtotal, and may exceed this one.
        subtotal_cents = sum(calculate_line_amount(line["qty"], line["unit_cents"]) for line in line_items)
        values["discount_cents"] = min(document.discount_cents, subtotal_cents)
        values["deposit_cents"] = min(document.deposit_cents, subtotal_cents - values["discount_cents"])
    return values


def _copy_job(document: Document, quote_id: UUID | None) -> Values:
    return {"booking_ids": document.booking_ids, "po_number": document.po_number, "quote_id": quote_id}


def _check_is_draft(document: Document, action: str) -> None:
    if not document.is_draft:
        raise ConflictError("document_not_draft", f"status={document.status} must be draft before {action}")
