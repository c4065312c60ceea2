import pytest

from tests.support.documents import create_document, create_sent_document, link_to_booking, record_payment, run_action

DUE_DATE = "2027-06-20"
BALANCE_TIME = "2027-06-18 09:00"
OVERDUE_TIME = "2027-06-23 09:00"


def create_invoice(artist, **values):
    return create_sent_document(artist, due_date=DUE_DATE, **values)


def test_a_balance_is_reminded_two_days_before_its_due_date(artist, worker):
    invoice = create_invoice(artist)

    assert worker.run_at("2027-06-17 09:00") == []
    [mail] = worker.run_at(BALANCE_TIME)
    assert "Balance: $100.00" in mail.text
    assert invoice["public_url"] in mail.text


def test_an_overdue_invoice_is_reminded_once_after_three_days(artist, worker):
    create_invoice(artist)

    assert worker.run_at("2027-06-22 09:00") == []
    [mail] = worker.run_at(OVERDUE_TIME)
    assert mail.subject.startswith("Your invoice is overdue: INV-0001")
    assert worker.run_at("2027-06-24 09:00") == []


def test_a_reminder_goes_to_the_billing_address(artist, worker):
    create_invoice(artist, client_id=artist.create_client(billing_email="accounts@example.com")["id"])

    assert [mail.recipient for mail in worker.run_at(BALANCE_TIME)] == ["accounts@example.com"]


@pytest.mark.parametrize("action", ["void", "revoke-link"])
def test_a_withdrawn_invoice_gets_no_reminder(artist, worker, action):
    run_action(artist, create_invoice(artist), action)

    assert worker.run_at(BALANCE_TIME) + worker.run_at(OVERDUE_TIME) == []


def test_a_draft_gets_no_reminder(artist, worker):
    create_document(artist, due_date=DUE_DATE)

    assert worker.run_at(BALANCE_TIME) == []


def test_the_invoice_of_a_cancelled_booking_gets_no_reminder(artist, worker):
    booking = artist.create_booking()
    create_invoice(artist, **link_to_booking(booking))

    artist.post(f"/bookings/{booking['id']}/cancel")

    assert worker.run_at(BALANCE_TIME) == []


def test_the_invoice_of_an_active_booking_is_reminded(artist, worker):
    create_invoice(artist, **link_to_booking(artist.create_booking()))

    assert len(worker.run_at(BALANCE_TIME)) == 1


def test_paying_withdraws_a_reminder_that_waits_in_the_outbox(artist, worker, smtp_outage):
    invoice = create_invoice(artist)
    smtp_outage(True)
    worker.run_at(BALANCE_TIME)

    record_payment(artist, invoice, 10000)
    smtp_outage(False)

    assert worker.run_at("2027-06-18 09:10") == []


def test_a_partial_payment_updates_a_reminder_that_waits_in_the_outbox(artist, worker, smtp_outage):
    invoice = create_invoice(artist)
    smtp_outage(True)
    worker.run_at(BALANCE_TIME)

    record_payment(artist, invoice, 4000)
    smtp_outage(False)

    [mail] = worker.run_at("2027-06-18 09:10")
    assert "Balance: $60.00" in mail.text


def test_an_outage_past_the_due_date_sends_only_the_overdue_reminder(artist, worker, smtp_outage):
    create_invoice(artist)
    smtp_outage(True)
    worker.run_at(BALANCE_TIME)
    worker.move_clock("2027-06-22 09:00")
    smtp_outage(False)

    assert [mail.reminder_key.split(":")[0] for mail in worker.run_at(OVERDUE_TIME)] == ["overdue"]


def test_the_deposit_of_an_accepted_quote_is_reminded_before_its_due_date(artist, worker):
    quote = create_sent_document(artist, type="quote", deposit_percent=30, deposit_due_date="2027-06-10")
    run_action(artist, quote, "accept")

    [mail] = worker.run_at("2027-06-08 09:00")

    assert "Deposit: $30.00" in mail.text


@pytest.mark.parametrize("document_type", ["quote", "invoice"])
def test_a_paid_deposit_gets_no_reminder(artist, worker, document_type):
    document = create_sent_document(artist, type=document_type, deposit_percent=30, deposit_due_date="2027-06-10")
    record_payment(artist, document, 3000)

    assert worker.run_at("2027-06-08 09:00") == []
