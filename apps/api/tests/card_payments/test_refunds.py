from datetime import timedelta

import pytest

from tests.support.documents import get_document
from tests.support.stripe import list_payments


@pytest.fixture
def payment(stripe, artist, session_id):
    stripe.pay_session(session_id)
    return list_payments(artist)[0]


def request_refund(artist, payment, amount_cents, key="refund-1", **values):
    body = {"amount_cents": amount_cents, **values}
    return artist.post(f"/payments/{payment['id']}/refund", body, headers={"Idempotency-Key": key})


def test_partial_refund_is_sent_to_stripe(stripe, artist, payment, session_id):
    assert request_refund(artist, payment, 2500).json["refunded_cents"] == 2500
    assert stripe.get_sale(session_id)["charge"]["amount_refunded"] == 2500


def test_full_refund_sets_the_status(artist, payment):
    assert request_refund(artist, payment, 10_000).json["status"] == "refunded"


def test_refund_creates_no_debt(artist, invoice, payment):
    request_refund(artist, payment, 2500)

    assert get_document(artist, invoice)["totals_cents"]["balance"] == 0


def test_refund_stays_owed_when_its_event_precedes_the_response(stripe, artist, invoice, payment):
    stripe.on_response = lambda response: stripe.deliver_events()

    request_refund(artist, payment, 2500, still_owed=True)

    assert get_document(artist, invoice)["totals_cents"]["balance"] == 2500


def test_refund_above_the_payment_returns_422(artist, payment):
    assert request_refund(artist, payment, 10_001).json["code"] == "refund_exceeds_payment"


def lose_response(response):
    response.status_code, response.data = 500, '{"error": {"type": "api_error"}}'


def test_retry_after_a_lost_response_refunds_once(stripe, artist, payment):
    stripe.on_response = lose_response
    assert request_refund(artist, payment, 2500).status_code == 503
    stripe.on_response = lambda response: None
    stripe.deliver_events()

    assert request_refund(artist, payment, 2500).json["refunded_cents"] == 2500


def test_job_finds_a_refund_whose_response_and_event_were_lost(stripe, artist, payment, clock):
    stripe.on_response = lose_response
    request_refund(artist, payment, 2500)
    stripe.on_response = lambda response: None
    clock.shift(timedelta(minutes=2))

    stripe.run_reconciliation()

    assert list_payments(artist)[0]["refunded_cents"] == 2500


def test_refund_made_at_stripe_is_recorded(stripe, artist, payment, session_id):
    stripe.refund_charge(session_id, 4000)
    stripe.deliver_events()

    assert list_payments(artist)[0]["refunded_cents"] == 4000


def test_failed_refund_is_undone(stripe, artist, payment, session_id):
    request_refund(artist, payment, 10_000)

    stripe.fail_refund(session_id, 10_000)
    stripe.deliver_events()

    assert [(each["status"], each["refunded_cents"]) for each in list_payments(artist)] == [("succeeded", 0)]


@pytest.mark.parametrize(
    ("stripe_status", "expected_status", "expected_net_cents"),
    [("needs_response", "open", 9680), ("won", "won", 9680), ("lost", "lost", -320)],
)
def test_dispute_shows_on_the_payment(
    stripe, artist, payment, session_id, stripe_status, expected_status, expected_net_cents
):
    stripe.set_dispute_status(session_id, stripe_status)
    stripe.deliver_events()

    (disputed,) = list_payments(artist)
    assert (disputed["dispute_status"], disputed["net_cents"]) == (expected_status, expected_net_cents)


def test_disputed_payment_cannot_be_refunded(stripe, artist, payment, session_id):
    stripe.set_dispute_status(session_id, "needs_response")
    stripe.deliver_events()

    assert request_refund(artist, payment, 100).json["code"] == "payment_disputed"
