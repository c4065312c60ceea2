from datetime import timedelta
from decimal import Decimal

from brushbook.bookings.models import Booking
from brushbook.clients.models import Client
from brushbook.documents.lifecycle import accept_quote, mark_sent
from brushbook.documents.models import Document
from brushbook.documents.operations import create_document
from brushbook.documents.settings import update_invoice_settings
from brushbook.documents.statuses import DocumentType
from brushbook.payments.models import Payment, PaymentMethod, PaymentProvider
from brushbook.payments.operations import record_manual_payment
from brushbook.sync.edits import Edit, Values
from brushbook_dev.demo.context import Demo

INVOICE_SETTINGS = {
    "address": "212 Warren Street\nHudson, NY 12534",
    "tax_number": "EIN 12-3456789",
    "payment_instructions": "Bank transfer to Maren Okafor Beauty\nRouting 000000000 · Account 123456789",
    "next_invoice_number": 34,
    "next_quote_number": 12,
}
# Booking key, and the values of the payment that settled its invoice on the day.
PAID_BOOKINGS: tuple[tuple[str, Values], ...] = (
    ("imani-spring", {"method": PaymentMethod.CASH, "tip_cents": 2000}),
    ("hana-trial", {"method": PaymentMethod.CARD}),
    ("hana-wedding", {"method": PaymentMethod.TRANSFER, "tip_cents": 6000}),
    ("imani-past", {"provider": PaymentProvider.PAYPAL, "provider_ref": "8XK21940LM", "fee_cents": 577}),
    ("dana-trial", {"method": PaymentMethod.CARD, "tip_cents": 2500}),
    ("sofia-past", {"method": PaymentMethod.CASH}),
)


def seed_documents(demo: Demo) -> None:
    update_invoice_settings(demo.business, INVOICE_SETTINGS, Edit())
    for booking_key, payment_values in PAID_BOOKINGS:
        booking = demo.get_record(Booking, booking_key)
        invoice = _add_sent_invoice(demo, booking_key, {})
        add_payment(demo, invoice, {"amount_cents": invoice.total_cents, "paid_at": booking.end_at, **payment_values})
    _add_sent_invoice(demo, "editorial", {"po_number": "FN-2291", "net_days": 30})
    _add_sent_invoice(demo, "noor-past", {})
    _seed_wedding_invoice(demo)
    add_document(demo, "draft", _get_booking_values(demo, "hana-past"))
    _seed_quotes(demo)


def add_document(demo: Demo, key: str, values: Values) -> Document:
    return demo.register_record(key, create_document(demo.business, values, Edit()))


def add_payment(demo: Demo, document: Document, values: Values) -> Payment:
    return record_manual_payment(demo.business, {"document_id": document.id, "send_receipt": False, **values})


def make_line(description: str, unit_cents: int, qty: str = "1") -> Values:
    return {"description": description, "qty": Decimal(qty), "unit_cents": unit_cents}


def _get_booking_values(demo: Demo, booking_key: str) -> Values:
    booking = demo.get_record(Booking, booking_key)
    line_items = [make_line(item.name, item.price_cents or 0) for item in booking.items]
    return {"client_id": booking.client_id, "booking_id": booking.id, "line_items": line_items}


def _add_sent_invoice(demo: Demo, booking_key: str, values: Values) -> Document:
    """The invoice has its booking's key, and by default was issued when the booking ended."""
    issued_at = values.get("created_at", demo.get_record(Booking, booking_key).end_at)
    dates = {"created_at": issued_at, "issue_date": issued_at.astimezone(demo.business.zone).date()}
    invoice = add_document(demo, booking_key, {**_get_booking_values(demo, booking_key), **dates, **values})
    mark_sent(invoice)
    invoice.sent_at = issued_at
    return invoice


def _seed_wedding_invoice(demo: Demo) -> None:
    issued_at = demo.get_instant(-10, "10:00")
    values = {
        "created_at": issued_at,
        "line_items": [
            make_line("Bridal makeup", 38_000),
            make_line("Party makeup", 12_000, "5"),
            make_line("Travel fee", 6000),
        ],
        "discount_cents": 4000,
        "deposit_percent": 30,
        "due_date": demo.get_date(0),
        "notes": "Thank you for having me on your day, Dana.",
    }
    invoice = _add_sent_invoice(demo, "wedding", values)
    invoice.viewed_at = issued_at + timedelta(minutes=25)
    payment_values = {"method": PaymentMethod.TRANSFER, "paid_at": issued_at + timedelta(hours=3)}
    add_payment(demo, invoice, {"amount_cents": invoice.deposit_cents, **payment_values})


def _seed_quotes(demo: Demo) -> None:
    quote_values = {"type": DocumentType.QUOTE, "deposit_percent": 30, "expiry_date": demo.get_date(14)}
    accept_quote(add_document(demo, "accepted-quote", {**_get_booking_values(demo, "amara-wedding"), **quote_values}))
    open_values = {
        "client_id": demo.get_record(Client, "Odile Marsh").id,
        "booking_id": demo.get_record(Booking, "quote-request").id,
        "line_items": [make_line("Lookbook shoot, half day", 45_000), make_line("Kit fee", 5000)],
        "deposit_due_date": demo.get_date(7),
    }
    mark_sent(add_document(demo, "open-quote", {**quote_values, **open_values}))
