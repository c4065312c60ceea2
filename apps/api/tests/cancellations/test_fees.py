import pytest

from tests.support.documents import (
    create_sent_document,
    get_document,
    link_to_booking,
    record_booking_payment,
    record_payment,
)


@pytest.fixture
def booking(artist):
    return artist.create_booking()


def mark_no_show(artist, booking):
    artist.post(f"/bookings/{booking['id']}/no-show")


def charge_fee(artist, booking, amount_cents):
    return artist.post(f"/bookings/{booking['id']}/cancellation-fee", {"amount_cents": amount_cents})


def test_keeping_the_deposit_makes_a_paid_invoice_without_tax(artist, booking):
    artist.patch("/business", {"tax_rate_bp": 800})
    record_booking_payment(artist, booking, 3000)
    mark_no_show(artist, booking)

    invoice = charge_fee(artist, booking, 3000).json

    assert (invoice["status"], invoice["totals_cents"]["total"]) == ("paid", 3000)


def test_fee_replaces_the_unpaid_invoice_and_takes_its_payment(artist, booking):
    job_invoice = create_sent_document(artist, **link_to_booking(booking))
    record_payment(artist, job_invoice, 3000)
    artist.post(f"/bookings/{booking['id']}/cancel")

    fee_invoice = charge_fee(artist, booking, 5000).json

    assert (get_document(artist, job_invoice)["status"], fee_invoice["totals_cents"]["balance"]) == ("void", 2000)


def test_second_fee_returns_409_and_keeps_the_first(artist, booking):
    mark_no_show(artist, booking)
    invoice = charge_fee(artist, booking, 5000).json

    response = charge_fee(artist, booking, 5000)

    assert (response.json["code"], get_document(artist, invoice)["status"]) == ("source_already_invoiced", "sent")


def test_fee_sends_no_mail(artist, mailbox, booking):
    mark_no_show(artist, booking)
    mail_count = len(mailbox.list_mail())

    charge_fee(artist, booking, 5000)

    assert len(mailbox.list_mail()) == mail_count


def test_fee_for_a_confirmed_booking_returns_409(artist, booking):
    assert charge_fee(artist, booking, 5000).json["code"] == "booking_not_missed"


def test_cancellation_is_stamped_with_the_time_of_the_tap(artist, booking):
    response = artist.post(f"/bookings/{booking['id']}/cancel", headers={"Mutation-Age-Ms": str(24 * 3_600_000)})

    assert response.json["cancelled_at"].startswith("2027-05-31T12:0")
