from dataclasses import replace
from datetime import timedelta

import pytest

from brushbook_dev.fake_stripe.model import FAKE_STRIPE_CONFIG, sign_event
from tests.support.stripe import get_last_segment, list_payments


@pytest.fixture
def event(stripe, session_id):
    """The undelivered completion of a paid session."""
    stripe.complete_session(session_id)
    return stripe.take_events()[0]


def change_object(event, **values):
    return {**event, "data": {"object": {**event["data"]["object"], **values}}}


def test_valid_event_records_the_payment(stripe, artist, event):
    stripe.deliver_event(event)

    assert len(list_payments(artist)) == 1


def test_event_signed_with_another_secret_changes_nothing(artist, visitor, event):
    body, headers = sign_event(event, "whsec_other")

    assert visitor.post("/webhooks/stripe", data=body, headers=headers).status_code == 400
    assert list_payments(artist) == []


@pytest.mark.parametrize("signature", ["", "t=x", "t=1,v1=é", "v1"])
def test_malformed_signature_returns_400(stripe, visitor, signature):
    assert visitor.post("/webhooks/stripe", data=b"{}", headers={"Stripe-Signature": signature}).status_code == 400


def test_old_signature_returns_400(visitor, event, clock):
    body, headers = sign_event(event)
    clock.shift(timedelta(minutes=6))

    assert visitor.post("/webhooks/stripe", data=body, headers=headers).status_code == 400


def test_event_of_another_account_changes_nothing(stripe, artist, other_artist, event):
    response = stripe.deliver_event({**event, "account": stripe.connect_account(other_artist)})

    assert response.status_code == 200
    assert list_payments(artist) + list_payments(other_artist) == []


@pytest.mark.parametrize("values", [{"amount_total": 100}, {"currency": "eur"}, {"id": "cs_unknown"}], ids=str)
def test_event_that_does_not_match_the_checkout_changes_nothing(stripe, artist, event, values):
    assert stripe.deliver_event(change_object(event, **values)).status_code == 200
    assert list_payments(artist) == []


def test_session_with_another_amount_at_stripe_changes_nothing(stripe, artist, event, session_id):
    sale = stripe.get_sale(session_id)
    sale["session"]["amount_total"] = 100
    stripe.store.save_object(session_id.removeprefix("cs_"), sale)

    stripe.deliver_event(event)

    assert list_payments(artist) == []


def test_live_event_in_test_mode_changes_nothing(stripe, artist, event):
    assert stripe.deliver_event({**event, "livemode": True}).status_code == 200
    assert list_payments(artist) == []


@pytest.mark.parametrize("stripe_config", [replace(FAKE_STRIPE_CONFIG, secret_key="sk_live_fake")], ids=["live"])
@pytest.mark.parametrize(("livemode", "expected_status"), [(False, "pending"), (True, "active")])
def test_live_mode_applies_only_live_events(stripe, artist, livemode, expected_status):
    stripe.set_account_stage(get_last_segment(artist.post("/payments/connect").json["url"]), "active")

    stripe.deliver_event({**stripe.take_events()[0], "livemode": livemode})

    assert artist.get("/payments/account").json["status"] == expected_status


def test_event_of_an_unknown_type_returns_200(stripe, event):
    assert stripe.deliver_event({**event, "type": "payout.paid"}).status_code == 200


def test_event_returns_503_while_stripe_is_down(stripe, event):
    stripe.is_down = True

    assert stripe.deliver_event(event).status_code == 503


def test_webhook_returns_404_without_stripe_keys(visitor):
    assert visitor.post("/webhooks/stripe", data=b"{}").status_code == 404


def test_slow_read_does_not_undo_a_newer_refund(stripe, artist, event, session_id):
    def refund_before_responding(_response):
        stripe.on_response = lambda response: None
        stripe.refund_charge(session_id, 4000)
        stripe.deliver_events()

    stripe.on_response = refund_before_responding

    stripe.deliver_event(event)

    assert list_payments(artist)[0]["refunded_cents"] == 4000
