"""The real client and google-auth, against a loopback double of Google's token and purchase routes."""

from datetime import timedelta
from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Request, Response
from werkzeug.serving import make_server

from brushbook.clock import get_now
from brushbook.plans.google_play import GooglePlay

PURCHASES_PATH = "/androidpublisher/v3/applications/app.brushbook/purchases"
PRIVATE_KEY = rsa.generate_private_key(65537, 2048).private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
)


class FakeGooglePlay:
    def __init__(self, business_id):
        self.status_code = 200
        self.subscription = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": business_id},
        }
        self.set_expiry(days=30)

    def set_expiry(self, days, product_id="brushbook_pro"):
        expiry_time = f"{get_now() + timedelta(days=days):%Y-%m-%dT%H:%M:%S}.123Z"
        self.subscription["lineItems"] = [{"productId": product_id, "expiryTime": expiry_time}]

    def handle_request(self, request):
        if request.path == "/token":
            return build_json_response({"access_token": "access-token", "expires_in": 3600})
        if request.headers.get("Authorization") != "Bearer access-token":
            return Response(status=401)
        if request.path == f"{PURCHASES_PATH}/subscriptionsv2/tokens/purchase-token":
            return build_json_response(self.subscription, self.status_code)
        if request.path == f"{PURCHASES_PATH}/subscriptions/brushbook_pro/tokens/purchase-token:acknowledge":
            self.subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return Response(status=204)
        return Response(status=400)


def build_json_response(body, status_code=200):
    return Response(Response.json_module.dumps(body), status_code, mimetype="application/json")


@pytest.fixture
def store(artist, set_adapters):
    store = FakeGooglePlay(artist.business["id"])
    server = make_server("127.0.0.1", 0, Request.application(store.handle_request))
    Thread(target=server.serve_forever, args=[0.01]).start()
    url = f"http://127.0.0.1:{server.port}"
    service_account = {"client_email": "play@example.com", "private_key": PRIVATE_KEY, "token_uri": f"{url}/token"}
    set_adapters(google_play=GooglePlay(service_account, "app.brushbook", "brushbook_pro", url))
    yield store
    server.shutdown()


def redeem_token(artist, token="purchase-token"):
    return artist.post("/plan/receipts", {"store": "google_play", "receipt": token})


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [("ACTIVE", "pro"), ("IN_GRACE_PERIOD", "pro"), ("CANCELED", "pro"), ("PENDING", "free"), ("ON_HOLD", "free")],
)
def test_subscription_state_decides_the_plan(artist, store, state, expected_plan):
    store.subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    assert redeem_token(artist).json["plan"] == expected_plan


def test_active_subscription_is_acknowledged(artist, store):
    redeem_token(artist)

    assert store.subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_unknown_token_is_refused(artist, store):
    assert redeem_token(artist, "other-token").json["code"] == "purchase_invalid"


def test_another_product_is_refused(artist, store):
    store.set_expiry(days=30, product_id="other")

    assert redeem_token(artist).json["code"] == "purchase_invalid"


def test_purchase_binds_to_one_business(other_artist, store):
    assert redeem_token(other_artist).status_code == 409


def test_outage_returns_503(artist, store):
    store.status_code = 500

    assert redeem_token(artist).status_code == 503


def test_job_finds_a_renewal(artist, store, get_plan_after):
    redeem_token(artist)
    store.set_expiry(days=60)

    assert get_plan_after(timedelta(days=31))["plan"] == "pro"


def test_job_finds_a_refund_before_the_expiry(artist, store, get_plan_after):
    redeem_token(artist)
    store.subscription["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

    assert get_plan_after(timedelta(hours=7))["plan"] == "free"


def test_job_grants_a_pending_purchase_once_it_is_paid(artist, store, get_plan_after):
    store.subscription["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"
    redeem_token(artist)
    store.subscription["subscriptionState"] = "SUBSCRIPTION_STATE_ACTIVE"

    assert get_plan_after(timedelta(minutes=5))["plan"] == "pro"
