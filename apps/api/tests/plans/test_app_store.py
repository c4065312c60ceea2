from datetime import UTC, datetime, timedelta

import pytest
from cryptography import x509

from brushbook.clock import get_now
from brushbook_dev.app_store import FakeAppStoreSigner, to_timestamp


@pytest.fixture
def signer(set_adapters):
    signer = FakeAppStoreSigner()
    set_adapters(app_store=signer.create_verifier())
    return signer


@pytest.fixture
def sign_transaction(signer, artist):
    return lambda **overrides: signer.sign_transaction(artist.business["id"], **{"transactionId": "1", **overrides})


@pytest.fixture
def notify(signer, visitor):
    def send_notification(transaction, **data):
        payload = signer.sign_payload({"data": {"signedTransactionInfo": transaction, **data}})
        return visitor.post("/webhooks/app-store", json={"signedPayload": payload})

    return send_notification


def redeem_transaction(artist, transaction):
    return artist.post("/plan/receipts", {"store": "app_store", "receipt": transaction})


def make_timestamp(days):
    return to_timestamp(get_now() + timedelta(days=days))


def test_signed_transaction_grants_pro(artist, sign_transaction):
    redeem_transaction(artist, sign_transaction())

    assert artist.get("/business").json["plan"] == "pro"


def test_transaction_under_another_root_is_refused(artist, signer):
    transaction = FakeAppStoreSigner().sign_transaction(artist.business["id"])

    assert redeem_transaction(artist, transaction).json["code"] == "purchase_invalid"


def test_genuine_chain_with_another_signing_key_is_refused(artist, signer):
    other_signer = FakeAppStoreSigner()
    other_signer.chain = signer.chain

    assert redeem_transaction(artist, other_signer.sign_transaction(artist.business["id"])).status_code == 422


@pytest.mark.parametrize(
    "options",
    [{"leaf_oid": x509.ObjectIdentifier("1.2.3.4")}, {"leaf_valid_until": datetime(2021, 1, 1, tzinfo=UTC)}],
    ids=["without the App Store OID", "expired"],
)
def test_invalid_leaf_certificate_is_refused(artist, set_adapters, options):
    signer = FakeAppStoreSigner(**options)
    set_adapters(app_store=signer.create_verifier())

    assert redeem_transaction(artist, signer.sign_transaction(artist.business["id"])).status_code == 422


@pytest.mark.parametrize("name", ["bundleId", "productId", "environment"])
def test_transaction_for_something_else_is_refused(artist, sign_transaction, name):
    assert name in redeem_transaction(artist, sign_transaction(**{name: "other"})).json["message"]


def test_text_that_is_not_a_transaction_is_refused(artist, signer):
    assert redeem_transaction(artist, "pro=true").status_code == 422


def test_purchase_binds_to_one_business(other_artist, sign_transaction):
    assert redeem_transaction(other_artist, sign_transaction()).json["code"] == "purchase_of_another_business"


def test_expired_transaction_grants_nothing(artist, sign_transaction):
    summary = redeem_transaction(artist, sign_transaction(expiresDate=make_timestamp(-1))).json

    assert (summary["plan"], summary["status"]) == ("free", "expired")


def test_plan_ends_at_its_expiry(artist, sign_transaction, get_plan_after):
    redeem_transaction(artist, sign_transaction())

    assert get_plan_after(timedelta(days=31))["plan"] == "free"


def test_renewal_notification_extends_the_plan(artist, sign_transaction, notify, get_plan_after):
    redeem_transaction(artist, sign_transaction())

    notify(sign_transaction(transactionId="2", expiresDate=make_timestamp(60)))

    assert get_plan_after(timedelta(days=31))["plan"] == "pro"


def test_grace_period_extends_the_plan(signer, sign_transaction, notify, get_plan_after):
    notify(sign_transaction(), signedRenewalInfo=signer.sign_payload({"gracePeriodExpiresDate": make_timestamp(46)}))

    assert get_plan_after(timedelta(days=31))["plan"] == "pro"


def test_receipt_from_before_a_refund_grants_nothing(artist, sign_transaction, notify):
    old_transaction = sign_transaction(signedDate=make_timestamp(-1))
    redeem_transaction(artist, old_transaction)
    notify(sign_transaction(revocationDate=make_timestamp(0)))

    summary = redeem_transaction(artist, old_transaction).json

    assert (summary["plan"], summary["status"]) == ("free", "refunded")


def test_repeated_notification_does_not_undo_a_refund(artist, sign_transaction, notify):
    purchase = sign_transaction(signedDate=make_timestamp(-1))
    notify(purchase)
    notify(sign_transaction(revocationDate=make_timestamp(0)))

    notify(purchase)

    assert artist.get("/plan").json["plan"] == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(artist, sign_transaction, notify):
    redeem_transaction(artist, sign_transaction(transactionId="2"))

    notify(sign_transaction(expiresDate=make_timestamp(-1), revocationDate=make_timestamp(0)))

    assert artist.get("/plan").json["plan"] == "pro"


def test_notification_for_an_unknown_business_is_acknowledged(signer, notify):
    assert notify(signer.sign_transaction("00000000-0000-0000-0000-000000000000")).status_code == 204


def test_unconfigured_store_grants_nothing(artist):
    transaction = FakeAppStoreSigner().sign_transaction(artist.business["id"])

    assert redeem_transaction(artist, transaction).json["code"] == "store_unavailable"
