import pytest

from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    link_to_booking,
    record_booking_payment,
    record_payment,
    run_action,
)


@pytest.fixture
def booking(artist):
    return artist.create_booking()


def get_paid_cents(artist, *documents):
    return [get_document(artist, document)["totals_cents"]["paid"] for document in documents]


def test_draft_previews_the_payments_of_its_booking_without_taking_them(artist, booking):
    draft = create_document(artist, **link_to_booking(booking))

    payment = record_booking_payment(artist, booking, 3000)

    assert (get_paid_cents(artist, draft), payment["document_id"]) == ([3000], None)


def test_payment_belongs_to_the_first_invoice_that_leaves_draft(artist, booking):
    record_booking_payment(artist, booking, 3000)
    draft = create_document(artist, **link_to_booking(booking))

    sent = create_sent_document(artist, **link_to_booking(booking))

    assert get_paid_cents(artist, draft, sent) == [0, 3000]


def test_invoice_takes_the_payments_of_all_its_bookings(artist, booking):
    second_booking = artist.create_booking(client_id=booking["client_id"], allow_conflict=True)
    record_booking_payment(artist, booking, 3000)
    record_booking_payment(artist, second_booking, 2000)

    invoice = create_sent_document(
        artist, client_id=booking["client_id"], booking_ids=[booking["id"], second_booking["id"]]
    )

    assert invoice["totals_cents"]["paid"] == 5000


def test_invoice_leaves_the_payments_of_another_booking(artist, booking):
    record_booking_payment(artist, booking, 3000)

    assert create_sent_document(artist, client_id=booking["client_id"])["totals_cents"]["paid"] == 0


def test_invoice_takes_the_payments_of_its_quote(artist):
    quote = create_sent_document(artist, type="quote")
    record_payment(artist, quote, 3000)

    invoice = run_action(artist, run_action(artist, quote, "convert"), "send")

    assert (invoice["status"], invoice["totals_cents"]["balance"]) == ("partially_paid", 7000)


def test_booking_payment_goes_to_its_unpaid_invoice(artist, booking):
    invoice = create_sent_document(artist, **link_to_booking(booking))

    assert record_booking_payment(artist, booking, 3000)["document_id"] == invoice["id"]


def test_excess_shows_as_an_overpayment(artist, booking):
    record_booking_payment(artist, booking, 12000)

    invoice = create_sent_document(artist, **link_to_booking(booking))

    assert (invoice["status"], invoice["totals_cents"]["balance"]) == ("paid", -2000)


def test_void_releases_payments_to_the_next_invoice(artist, booking):
    first = create_sent_document(artist, **link_to_booking(booking))
    record_payment(artist, first, 3000)
    run_action(artist, first, "void")

    second = create_sent_document(artist, **link_to_booking(booking))

    assert get_paid_cents(artist, first, second) == [0, 3000]


def test_void_releases_payments_to_an_invoice_that_is_already_sent(artist, booking):
    first = create_sent_document(artist, **link_to_booking(booking))
    record_payment(artist, first, 3000)
    second = create_sent_document(artist, **link_to_booking(booking))

    run_action(artist, first, "void")

    assert get_paid_cents(artist, first, second) == [0, 3000]


def test_void_without_a_booking_releases_payments_to_the_next_invoice_of_the_client(artist):
    first = create_sent_document(artist)
    record_payment(artist, first, 3000)
    run_action(artist, first, "void")

    second = create_sent_document(artist, client_id=first["client_id"])

    assert second["totals_cents"]["paid"] == 3000


def test_extras_go_on_a_second_invoice_that_starts_unpaid(artist, booking):
    first = create_sent_document(artist, **link_to_booking(booking))
    record_payment(artist, first, 10000)

    second = create_sent_document(artist, **link_to_booking(booking))

    assert get_paid_cents(artist, first, second) == [10000, 0]
