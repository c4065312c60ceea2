from datetime import timedelta

from sqlalchemy import insert

from brushbook.bookings.models import Booking
from brushbook.database.session import db
from brushbook.documents.models import Document, DocumentBooking, InvoiceSettings, LineItem
from brushbook.documents.statuses import DocumentStatus, DocumentType
from brushbook.payments.models import Payment, PaymentMethod, PaymentStatus
from brushbook_dev.generated_data.dataset import Dataset, Row

LINE_CENTS = (14_000, 2500)
TOTAL_CENTS = sum(LINE_CENTS)
NET_DAYS = 14
QUOTE_SHARE = 0.1
BAD_DEBT_SHARE = 0.01


def generate_documents(dataset: Dataset) -> None:
    """A quote or an invoice for each booking. Nearly every invoice of a past booking is paid."""
    bookings = dataset.rows[Booking]
    documents = [_build_document(dataset, booking, number) for number, booking in enumerate(bookings, start=1)]
    pairs = list(zip(documents, bookings, strict=True))
    dataset.insert_rows(Document, documents)
    db.session.execute(
        insert(DocumentBooking),
        [{"document_id": document["id"], "booking_id": booking["id"]} for document, booking in pairs],
    )
    dataset.insert_rows(
        LineItem,
        [
            {"id": dataset.create_id(), "document_id": document["id"], "description": "Makeup", "unit_cents": cents}
            for document in documents
            for cents in LINE_CENTS
        ],
    )
    dataset.insert_rows(
        Payment, [_build_payment(dataset, document, booking) for document, booking in pairs if document["paid_cents"]]
    )
    next_numbers = dict.fromkeys(("next_invoice_number", "next_quote_number"), len(documents) + 1)
    business_id = dataset.business.id
    dataset.insert_rows(InvoiceSettings, [{"id": business_id, "business_id": business_id, **next_numbers}])


def _build_document(dataset: Dataset, booking: Row, number: int) -> Row:
    is_quote = dataset.random.random() < QUOTE_SHARE
    issue_date = booking["start_at"].date()
    is_paid = not is_quote and issue_date < dataset.get_date(0) and dataset.random.random() > BAD_DEBT_SHARE
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "created_at": booking["start_at"],
        "client_id": booking["client_id"],
        "type": DocumentType.QUOTE if is_quote else DocumentType.INVOICE,
        "number": f"{'QUO' if is_quote else 'INV'}-{number:04d}",
        "stored_status": DocumentStatus.PAID if is_paid else DocumentStatus.SENT,
        "currency": dataset.business.currency,
        "public_token": dataset.random.randbytes(32).hex(),
        "issue_date": issue_date,
        "due_date": issue_date + timedelta(days=NET_DAYS),
        "subtotal_cents": TOTAL_CENTS,
        "total_cents": TOTAL_CENTS,
        "paid_cents": TOTAL_CENTS if is_paid else 0,
        "balance_cents": 0 if is_paid else TOTAL_CENTS,
    }


def _build_payment(dataset: Dataset, document: Row, booking: Row) -> Row:
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "client_id": booking["client_id"],
        "booking_id": booking["id"],
        "document_id": document["id"],
        "method": PaymentMethod.CASH,
        "status": PaymentStatus.SUCCEEDED,
        "paid_at": booking["end_at"],
        "currency": document["currency"],
        "amount_cents": TOTAL_CENTS,
        "fee_cents": 0,
    }
