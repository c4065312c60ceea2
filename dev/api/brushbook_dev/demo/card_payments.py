"""An active account at the fake Stripe, and the card payments of the last months."""

from datetime import datetime

from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.bookings.operations import create_booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.card_payments.gateway import AccountStatus, CheckoutStatus
from brushbook.card_payments.models import Checkout, PaymentAccount
from brushbook.clients.models import Client
from brushbook.config import get_config
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.payments.models import Payment, PaymentMethod, PaymentProvider, PaymentStatus
from brushbook.sync.edits import Edit
from brushbook_dev.demo.context import Demo
from brushbook_dev.fake_stripe.app import get_stripe_directory
from brushbook_dev.fake_stripe.model import FakeStripe

# Client, days before today, service, and its price.
PAST_JOBS = (
    ("Fieldnote Magazine", 152, "Campaign, two days", 184_000),
    ("Fieldnote Magazine", 121, "Lookbook, three days", 246_000),
    ("Northlight Pictures", 93, "Editorial, three days", 289_000),
    ("Fieldnote Magazine", 62, "Commercial, four days", 352_000),
    ("Northlight Pictures", 33, "Short film, four days", 398_000),
    ("Fieldnote Magazine", 1, "Campaign, two days", 162_000),
)


def seed_card_payments(demo: Demo) -> None:
    business = demo.business
    fake = FakeStripe(get_stripe_directory(get_config().database_url))
    account_ref = fake.create_account(business.country, business.name, "active")["id"]
    account_values = {"account_ref": account_ref, "country": business.country, "details_submitted": True}
    add_record(business, PaymentAccount(status=AccountStatus.ACTIVE, **account_values))

    for job in PAST_JOBS:
        _add_past_job(demo, *job)
    wedding_invoice = demo.get_record(Document, "wedding")
    invoice_ids = (wedding_invoice.id, demo.get_record(Document, "sofia-past").id)
    is_card = (Payment.method == PaymentMethod.CARD) | Payment.document_id.in_(invoice_ids)
    for payment in db.session.scalars(select(Payment).where(Payment.business_id == business.id, is_card)).all():
        _charge_through_stripe(fake, account_ref, payment)
        if payment.document_id == wedding_invoice.id:
            demo.register_record("wedding-deposit", payment)


def _add_past_job(demo: Demo, client_name: str, day_count: int, service_name: str, price_cents: int) -> None:
    start_at = demo.get_instant(-day_count, "06:00")
    values = {
        "client_id": demo.get_record(Client, client_name).id,
        "start_at": start_at,
        "status": BookingStatus.COMPLETED,
        "items": [{"name": service_name, "duration_min": 120, "price_cents": price_cents}],
    }
    _add_payment(demo, create_booking(demo.business, values, Edit()), price_cents, start_at)


def _add_payment(demo: Demo, booking: Booking, amount_cents: int, paid_at: datetime) -> None:
    payment = Payment(
        client_id=booking.client_id,
        booking_id=booking.id,
        method=PaymentMethod.TRANSFER,
        status=PaymentStatus.SUCCEEDED,
        currency=demo.business.currency,
        amount_cents=amount_cents,
        fee_cents=0,
        paid_at=paid_at,
    )
    add_record(demo.business, payment)


def _charge_through_stripe(fake: FakeStripe, account_ref: str, payment: Payment) -> None:
    """Give `payment` a charge at the fake, so that it can be refunded."""
    values = {
        "items": [{"name": "Makeup", "amount": payment.gross_cents}],
        "currency": payment.currency.lower(),
        "expires_at": payment.created_at.timestamp() + 3600,
    }
    session_id = fake.create_session(account_ref, values, {})["id"]
    fake.complete_session(session_id)
    fake.settle_fee(session_id)
    sale = fake.get_sale(session_id)
    payment.provider, payment.method = PaymentProvider.STRIPE, PaymentMethod.CARD
    payment.provider_ref, payment.fee_cents = sale["intent"]["id"], sale["transaction"]["fee"]
    db.session.add(
        Checkout(
            business_id=payment.business_id,
            document_id=payment.document_id,
            booking_id=None if payment.document_id else payment.booking_id,
            payment_id=payment.id,
            account_ref=account_ref,
            description="Makeup",
            currency=payment.currency,
            amount_cents=payment.amount_cents,
            tip_cents=payment.tip_cents,
            return_path="/",
            expires_at=payment.paid_at,
            session_id=session_id,
            payment_ref=payment.provider_ref,
            status=CheckoutStatus.PAID,
        )
    )
