from uuid import UUID

import pytest

from brushbook.database.session import db
from brushbook.payments.models import Payment
from brushbook.payments.operations import apply_refund_total
from tests.support.documents import (
    create_sent_document,
    get_document,
    link_to_booking,
    record_booking_payment,
    record_payment,
)


@pytest.fixture
def invoice(artist):
    return create_sent_document(artist)


def refund_payment(artist, payment, amount_cents, **values):
    return artist.post(f"/payments/{payment['id']}/refund", {"amount_cents": amount_cents, **values}).json


def set_refund_totals(app, payment, *totals):
    with app.app_context():
        for total in totals:
            apply_refund_total(db.session.get(Payment, UUID(payment["id"])), total)
        db.session.commit()


def get_settlement(artist, invoice):
    current = get_document(artist, invoice)
    return current["status"], current["credit_cents"], current["totals_cents"]["balance"]


def test_refund_is_credited_and_creates_no_debt(artist, invoice):
    refund_payment(artist, record_payment(artist, invoice, 10000), 3000)

    assert get_settlement(artist, invoice) == ("paid", 3000, 0)


def test_refund_that_is_still_owed_reopens_the_invoice(artist, invoice):
    refund_payment(artist, record_payment(artist, invoice, 10000), 3000, still_owed=True)

    assert get_settlement(artist, invoice) == ("partially_paid", 0, 3000)


def test_refunded_overpayment_needs_no_credit(artist, invoice):
    refund_payment(artist, record_payment(artist, invoice, 12000), 5000)

    assert get_settlement(artist, invoice) == ("paid", 3000, 0)


def test_refund_comes_off_the_amount_before_the_tip(artist, invoice):
    payment = refund_payment(artist, record_payment(artist, invoice, 10000, tip_cents=2000), 10500)

    assert (payment["applied_cents"], payment["status"]) == (0, "succeeded")
    assert get_settlement(artist, invoice) == ("paid", 10000, 0)


def test_full_refund_sets_the_payment_to_refunded(artist, invoice):
    payment = record_payment(artist, invoice, 10000, tip_cents=2000)

    assert refund_payment(artist, payment, 12000)["status"] == "refunded"


def test_refund_above_the_payment_returns_422(artist, invoice):
    assert refund_payment(artist, record_payment(artist, invoice, 5000), 5001)["code"] == "refund_exceeds_payment"


def test_repeated_refund_total_is_credited_once(app, artist, invoice):
    set_refund_totals(app, record_payment(artist, invoice, 10000), 3000, 3000)

    assert get_settlement(artist, invoice) == ("paid", 3000, 0)


def test_lower_refund_total_removes_the_credit(app, artist, invoice):
    set_refund_totals(app, record_payment(artist, invoice, 10000), 3000, 0)

    assert get_settlement(artist, invoice) == ("paid", 0, 0)


def test_later_invoice_takes_a_booking_payment_net_of_its_refund(artist):
    booking = artist.create_booking()
    refund_payment(artist, record_booking_payment(artist, booking, 3000), 1000)

    assert create_sent_document(artist, **link_to_booking(booking))["totals_cents"]["balance"] == 8000
