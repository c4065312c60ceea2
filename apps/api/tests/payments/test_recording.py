from uuid import UUID

import pytest

from brushbook.bookings.models import Booking
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.payments.models import Payment, PaymentProvider
from brushbook.payments.operations import create_pending_payment, record_succeeded_payment
from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    link_to_booking,
    make_line,
    record_booking_payment,
    record_payment,
    run_action,
    run_concurrently,
)


@pytest.fixture
def invoice(artist):
    return create_sent_document(artist, line_items=[make_line(19800)])


@pytest.fixture
def booking_with_deposit(app, artist):
    """A requested booking that asks for a deposit of 30.00."""
    booking = artist.create_booking(status="requested")
    with app.app_context():
        db.session.get(Booking, UUID(booking["id"])).deposit_cents = 3000
        db.session.commit()
    return booking


def get_status_and_balance(artist, invoice):
    current = get_document(artist, invoice)
    return current["status"], current["totals_cents"]["balance"]


def create_card_payment(app, invoice):
    with app.app_context():
        document = db.session.get(Document, UUID(invoice["id"]))
        values = {"provider": PaymentProvider.STRIPE, "amount_cents": 5000}
        payment = create_pending_payment(document.business, document, values)
        db.session.commit()
        return payment.id


def settle_card_payment(app, payment_id):
    with app.app_context():
        record_succeeded_payment(db.session.get(Payment, payment_id))
        db.session.commit()


def test_partial_payment_leaves_a_balance(artist, invoice):
    record_payment(artist, invoice, 5000, provider="manual")

    assert get_status_and_balance(artist, invoice) == ("partially_paid", 14800)


def test_payment_takes_an_invoice_out_of_draft(artist):
    draft = create_document(artist)

    record_payment(artist, draft, 4000)

    assert get_status_and_balance(artist, draft) == ("partially_paid", 6000)


def test_tip_does_not_reduce_the_balance(artist, invoice):
    record_payment(artist, invoice, 5000, tip_cents=2000)

    assert get_status_and_balance(artist, invoice) == ("partially_paid", 14800)


def test_paypal_payment_keeps_its_reference_and_fee(artist, invoice):
    payment = record_payment(artist, invoice, 5000, provider="paypal", provider_ref="8XK21", fee_cents=224)

    assert (payment["method"], payment["provider_ref"], payment["fee_cents"]) == ("paypal", "8XK21", 224)


@pytest.mark.parametrize("values", [{"provider": "stripe"}, {"amount_cents": 0}, {"fee_cents": 101}])
def test_invalid_manual_payment_returns_422(artist, invoice, values):
    assert artist.post("/payments", {"document_id": invoice["id"], "amount_cents": 100, **values}).status_code == 422


def test_double_submit_records_once(artist, invoice):
    body = {"document_id": invoice["id"], "amount_cents": 5000}

    run_concurrently(lambda: artist.post("/payments", body, headers={"Idempotency-Key": "payment-1"}), 5)

    assert len(artist.get("/payments").json["items"]) == 1


def test_receipt_is_mailed_with_the_balance(artist, mailbox, invoice):
    record_payment(artist, invoice, 5000)

    assert "Balance due: $148.00" in mailbox.list_mail("dana@example.com")[0].text


def test_receipt_can_be_withheld(artist, mailbox, invoice):
    record_payment(artist, invoice, 5000, send_receipt=False)

    assert mailbox.list_mail() == []


def test_reversal_reopens_a_paid_invoice(artist, invoice):
    payment = record_payment(artist, invoice, 19800)

    artist.post(f"/payments/{payment['id']}/reverse")

    assert get_status_and_balance(artist, invoice) == ("sent", 19800)


def test_card_payment_cannot_be_reversed(app, artist, invoice):
    payment_id = create_card_payment(app, invoice)
    settle_card_payment(app, payment_id)

    assert artist.post(f"/payments/{payment_id}/reverse").json["code"] == "payment_not_manual"


def test_pending_payment_does_not_count(app, artist, invoice):
    create_card_payment(app, invoice)

    record_payment(artist, invoice, 800)

    assert get_status_and_balance(artist, invoice) == ("partially_paid", 19000)


def test_recording_a_success_twice_mails_one_receipt(app, mailbox, invoice):
    payment_id = create_card_payment(app, invoice)

    settle_card_payment(app, payment_id)
    settle_card_payment(app, payment_id)

    assert len(mailbox.list_mail()) == 1


def test_payment_that_succeeds_after_a_void_is_unassigned(app, artist, invoice):
    payment_id = create_card_payment(app, invoice)
    run_action(artist, invoice, "void")

    settle_card_payment(app, payment_id)

    payment = artist.get(f"/payments/{payment_id}").json
    assert (payment["status"], payment["document_id"]) == ("succeeded", None)


@pytest.mark.parametrize(("amount_cents", "expected_status"), [(2999, "requested"), (3000, "confirmed")])
def test_paid_deposit_confirms_a_requested_booking(artist, booking_with_deposit, amount_cents, expected_status):
    record_booking_payment(artist, booking_with_deposit, amount_cents)

    assert artist.get(f"/bookings/{booking_with_deposit['id']}").json["status"] == expected_status


def test_paid_deposit_of_a_quote_confirms_its_booking(artist):
    booking = artist.create_booking(status="requested")
    quote = create_sent_document(artist, type="quote", deposit_percent=30, **link_to_booking(booking))

    record_payment(artist, quote, 3000)

    assert artist.get(f"/bookings/{booking['id']}").json["status"] == "confirmed"


def test_document_starts_with_the_deposit_of_its_booking(artist, booking_with_deposit):
    assert create_document(artist, **link_to_booking(booking_with_deposit))["deposit_cents"] == 3000
