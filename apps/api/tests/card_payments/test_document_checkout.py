from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    get_page_path,
    link_to_booking,
    make_line,
    record_payment,
    run_action,
)
from tests.support.forms import create_contract_template, send_paperwork
from tests.support.stripe import list_payments, open_invoice_session, open_session


def test_card_payment_settles_the_invoice(stripe, artist, invoice, session_id):
    stripe.pay_session(session_id)

    assert get_document(artist, invoice)["status"] == "paid"


def test_invoice_page_offers_no_card_without_stripe_keys(artist, visitor):
    text = visitor.get(get_page_path(create_sent_document(artist))).text

    assert "Pay at your appointment" in text
    assert "/checkout" not in text


def test_invoice_page_offers_the_balance(visitor, invoice):
    assert "Pay $100.00 by card" in visitor.get(get_page_path(invoice)).text


def test_opening_the_form_creates_no_session(stripe, visitor, invoice):
    assert visitor.get(f"{get_page_path(invoice)}/checkout").status_code == 200
    assert stripe.list_posts("/v1/checkout/sessions") == []


def test_accepted_quote_takes_its_deposit(stripe, artist, visitor, account_id):
    quote = run_action(artist, create_sent_document(artist, type="quote", deposit_percent=25), "accept")

    assert stripe.get_session(open_invoice_session(visitor, quote, portion="deposit"))["amount_total"] == 2500


def test_amount_in_the_form_is_ignored(stripe, visitor, invoice):
    assert stripe.get_session(open_invoice_session(visitor, invoice, amount_cents=1))["amount_total"] == 10_000


@pytest.mark.parametrize(
    ("form", "expected_tip_cents"),
    [({"tip": "20"}, 2000), ({"tip": "other", "tip_amount": "12,5"}, 1250), ({"tip": "other"}, 0)],
)
def test_tip_is_recorded_apart_from_the_amount(stripe, artist, visitor, invoice, form, expected_tip_cents):
    stripe.pay_session(open_invoice_session(visitor, invoice, **form))

    (payment,) = list_payments(artist)
    assert (payment["amount_cents"], payment["tip_cents"]) == (10_000, expected_tip_cents)


@pytest.mark.parametrize("tip_amount", ["-5", "1e3", "1,000", "NaN", "999999999", "\x00"])
def test_invalid_tip_returns_422(visitor, invoice, tip_amount):
    form = {"portion": "balance", "tip": "other", "tip_amount": tip_amount}

    assert visitor.post(f"{get_page_path(invoice)}/checkout", data=form).status_code == 422


def test_same_choice_resumes_the_session(visitor, invoice, session_id):
    assert open_invoice_session(visitor, invoice) == session_id


def test_another_tip_expires_the_earlier_session(stripe, visitor, invoice, session_id):
    open_invoice_session(visitor, invoice, tip="15")

    assert stripe.get_session(session_id)["status"] == "expired"


def test_second_attempt_finds_a_payment_whose_event_is_late(stripe, visitor, invoice, session_id):
    stripe.complete_session(session_id)

    response = visitor.post(f"{get_page_path(invoice)}/checkout", data={"portion": "balance", "tip": "15"})

    assert response.location.endswith(stripe.get_success_path(session_id))


def test_retry_after_a_lost_response_repeats_the_idempotency_key(stripe, visitor, invoice):
    def lose_response(response):
        response.status_code, response.data = 500, '{"error": {"type": "api_error"}}'

    stripe.on_response = lose_response
    assert visitor.post(f"{get_page_path(invoice)}/checkout", data={"portion": "balance"}).status_code == 503
    stripe.on_response = lambda response: None

    open_invoice_session(visitor, invoice)

    assert len({each.headers["Idempotency-Key"] for each in stripe.list_posts("/v1/checkout/sessions")}) == 1


def test_business_is_not_locked_while_a_session_is_created(stripe, artist, visitor, invoice):
    status_codes = []
    stripe.on_response = lambda response: status_codes.append(artist.post("/clients", {"name": "Noor"}).status_code)

    open_invoice_session(visitor, invoice)

    assert status_codes == [201]


@pytest.mark.parametrize(
    "change_invoice",
    [
        lambda artist, invoice: run_action(artist, invoice, "void"),
        lambda artist, invoice: record_payment(artist, invoice, 1000),
        lambda artist, invoice: artist.patch(f"/documents/{invoice['id']}", {"line_items": [make_line(500)]}),
    ],
    ids=["void", "manual payment", "new line"],
)
def test_changed_balance_expires_the_open_session(stripe, artist, invoice, session_id, change_invoice):
    change_invoice(artist, invoice)

    assert stripe.get_session(session_id)["status"] == "expired"


def test_edit_that_keeps_the_balance_keeps_the_session(stripe, artist, invoice, session_id):
    artist.patch(f"/documents/{invoice['id']}", {"notes": "Thank you"})

    assert stripe.get_session(session_id)["status"] == "open"


def test_job_expires_a_session_that_was_voided_during_an_outage(stripe, artist, invoice, session_id):
    stripe.is_down = True
    run_action(artist, invoice, "void")
    stripe.is_down = False

    stripe.run_reconciliation()

    assert stripe.get_session(session_id)["status"] == "expired"


def test_overpayment_is_recorded_and_flagged(stripe, artist, invoice, session_id):
    stripe.complete_session(session_id)
    record_payment(artist, invoice, 4000)

    stripe.deliver_events()

    assert get_document(artist, invoice)["totals_cents"]["balance"] == -4000
    assert [payment["flag"] for payment in list_payments(artist, flagged="true")] == ["overpaid"]


def test_artist_can_dismiss_a_flag(stripe, artist, invoice, session_id):
    stripe.complete_session(session_id)
    run_action(artist, invoice, "void")
    stripe.deliver_events()
    (payment,) = list_payments(artist, flagged="true")

    assert artist.post(f"/payments/{payment['id']}/dismiss-flag").json["flag"] is None


def test_job_fills_in_a_missing_fee(stripe, artist, session_id, clock):
    stripe.complete_session(session_id)
    stripe.deliver_events()
    assert list_payments(artist)[0]["fee_cents"] is None
    stripe.settle_fee(session_id, 320)
    clock.shift(timedelta(minutes=2))

    stripe.run_reconciliation()

    assert list_payments(artist)[0]["fee_cents"] == 320


def test_job_settles_a_pending_payment(stripe, artist, session_id, clock):
    stripe.complete_session(session_id, is_delayed=True)
    stripe.deliver_events()
    assert list_payments(artist)[0]["status"] == "pending"
    stripe.settle_delayed_payment(session_id, is_paid=True)
    clock.shift(timedelta(minutes=2))

    stripe.run_reconciliation()

    assert list_payments(artist)[0]["status"] == "succeeded"


def test_fee_in_the_settlement_currency_is_converted(stripe, artist, session_id):
    stripe.complete_session(session_id)
    stripe.settle_fee(session_id, 240, exchange_rate=0.8)

    stripe.deliver_events()

    assert list_payments(artist)[0]["fee_cents"] == 300


def test_paperwork_link_takes_the_deposit_and_confirms(stripe, artist, visitor, account_id):
    booking = artist.create_booking(status="requested")
    quote = create_sent_document(artist, type="quote", deposit_percent=30, **link_to_booking(booking))
    link = send_paperwork(artist, booking, quote_id=quote["id"], includes_deposit=True)
    path = f"/manage/{link['public_url'].rpartition('/')[2]}"
    visitor.post(f"{path}/quote/{quote['id']}/accepted")
    assert "Pay $30.00 deposit" in visitor.get(path).text

    stripe.pay_session(open_session(visitor, path, portion="deposit"))

    assert artist.get(f"/bookings/{booking['id']}").json["status"] == "confirmed"


def test_paperwork_link_takes_nothing_before_the_contract_is_signed(artist, visitor, account_id):
    booking = artist.create_booking()
    link = send_paperwork(artist, booking, contract_template_id=create_contract_template(artist)["id"])
    path = f"/manage/{link['public_url'].rpartition('/')[2]}"

    assert visitor.post(f"{path}/checkout", data={"portion": "balance"}).location == path


def test_pay_link_of_a_booking_leads_to_its_invoice(artist, account_id):
    booking = artist.create_booking()
    invoice = create_sent_document(artist, line_items=[make_line(12_500)], **link_to_booking(booking))

    link = artist.get(f"/payments/pay-link?booking_id={booking['id']}").json

    assert (link["amount_cents"], link["url"]) == (12_500, f"{invoice['public_url']}/checkout?portion=balance")


def test_pay_link_of_a_booking_names_its_draft(artist, account_id):
    booking = artist.create_booking()
    draft = create_document(artist, **link_to_booking(booking))

    link = artist.get(f"/payments/pay-link?booking_id={booking['id']}").json

    assert (link["status"], link["document_id"], link["url"]) == ("draft", draft["id"], None)


def test_private_data_reaches_neither_the_pages_nor_stripe(stripe, artist, visitor, account_id):
    client = artist.create_client(allergies="PRIVATE-MARKER")
    booking = artist.create_booking(client_id=client["id"], notes="PRIVATE-MARKER")
    path = urlsplit(artist.get(f"/bookings/{booking['id']}/manage-link").json["url"]).path
    form_text = visitor.get(f"{path}/checkout").text
    session_id = open_session(visitor, path)
    stripe.pay_session(session_id)

    outcome_text = visitor.get(stripe.get_success_path(session_id)).text

    assert "PRIVATE-MARKER" not in f"{form_text}{outcome_text}{stripe.requests}"
