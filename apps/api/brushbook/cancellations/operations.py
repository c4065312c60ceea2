"""The fee for a no-show or a late cancellation. The caller holds the business lock."""

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.documents.lifecycle import issue_document, void_document
from brushbook.documents.models import Document, LineSourceType
from brushbook.documents.operations import create_document
from brushbook.documents.statuses import UNPAID_STATUSES
from brushbook.errors import ConflictError
from brushbook.formatting import format_date
from brushbook.payments.deposits import list_documents_by_booking
from brushbook.sync.edits import Edit

FEE_NAME_BY_STATUS = {BookingStatus.NO_SHOW: "No-show fee", BookingStatus.CANCELLED: "Late cancellation fee"}


def invoice_cancellation_fee(booking: Booking, amount_cents: int, edit: Edit) -> Document:
    """Replace the booking's unpaid invoices with an untaxed fee invoice, which takes its payments. Sends no mail."""
    if booking.status not in FEE_NAME_BY_STATUS:
        raise ConflictError("booking_not_missed", f"status={booking.status} must be no_show or cancelled")
    replaced_invoices = [
        document
        for document in list_documents_by_booking([booking.id])[booking.id]
        if document.is_invoice and document.stored_status in UNPAID_STATUSES and document.booking_ids == [booking.id]
    ]
    line_item = {
        "description": f"{FEE_NAME_BY_STATUS[booking.status]}, {format_date(booking.start_at, booking.business)}",
        "unit_cents": amount_cents,
        "source_type": LineSourceType.CANCELLATION_FEE,
        "source_id": booking.id,
    }
    values = {
        "client_id": booking.client_id,
        "booking_id": booking.id,
        "line_items": [line_item],
        "tax_rate_bp": 0,
        "deposit_cents": 0,
    }
    # Created first, so that a second fee is refused and does not void the first.
    fee_invoice = create_document(booking.business, values, edit)
    for invoice in replaced_invoices:
        void_document(invoice)
    issue_document(fee_invoice)
    return fee_invoice
