"""The routes that the `stripe` library calls."""

import time

from flask import Blueprint, request

from brushbook_dev.fake_stripe.model import FakeStripe, FakeStripeError
from brushbook_dev.fake_stripe.store import StripeObject

MIN_SESSION_LIFETIME_S = 30 * 60
FULL_EXPANSION = "payment_intent.latest_charge.balance_transaction"


def create_api_blueprint(fake: FakeStripe, pages_url: str) -> Blueprint:
    blueprint = Blueprint("api", __name__, url_prefix="/v1")

    def get_own_sale(object_id: str) -> StripeObject:
        sale = fake.get_sale(object_id)
        if sale["account"] != fake.get_account(request.headers.get("Stripe-Account", ""))["id"]:
            raise FakeStripeError(404, "resource_missing")
        return sale

    def describe_session(session: StripeObject) -> StripeObject:
        return {**session, "url": f"{pages_url}/checkout/{session['id']}" if session["status"] == "open" else None}

    def find_replay() -> StripeObject | None:
        stored = fake.store.find_object(request.headers["Idempotency-Key"])
        if stored is not None and stored["form"] != request.form.to_dict():
            raise FakeStripeError(400, "idempotency_error")
        return stored["response"] if stored else None

    def store_replay(response: StripeObject) -> StripeObject:
        fake.store.save_object(
            request.headers["Idempotency-Key"], {"form": request.form.to_dict(), "response": response}
        )
        return response

    @blueprint.post("/accounts")
    def create_account() -> StripeObject:
        return fake.create_account(request.form["country"], request.form["business_profile[name]"])

    @blueprint.get("/accounts/<account_id>")
    def get_account(account_id: str) -> StripeObject:
        return fake.get_account(account_id)

    @blueprint.post("/account_links")
    def create_account_link() -> StripeObject:
        account = fake.get_account(request.form["account"])
        fake.store.save_object(account["id"], {**account, "return_url": request.form["return_url"]})
        return {"object": "account_link", "url": f"{pages_url}/onboarding/{account['id']}"}

    @blueprint.post("/checkout/sessions")
    def create_session() -> StripeObject:
        with fake.lock:
            if replay := find_replay():
                return replay
            charge_metadata = _read_metadata("payment_intent_data[metadata]")
            session = fake.create_session(request.headers["Stripe-Account"], _read_session_values(), charge_metadata)
            return store_replay(describe_session(session))

    @blueprint.get("/checkout/sessions/<session_id>")
    def get_session(session_id: str) -> StripeObject:
        sale = get_own_sale(session_id)
        session = describe_session(sale["session"])
        if sale["intent"] is None or request.args.get("expand[0]") != FULL_EXPANSION:
            return session
        charge = {**sale["charge"], "balance_transaction": sale["transaction"]}
        return {**session, "payment_intent": {**sale["intent"], "latest_charge": charge}}

    @blueprint.post("/checkout/sessions/<session_id>/expire")
    def expire_session(session_id: str) -> StripeObject:
        fake.expire_session(get_own_sale(session_id)["session"]["id"])
        return get_session(session_id)

    @blueprint.post("/refunds")
    def create_refund() -> StripeObject:
        with fake.lock:
            intent_id = get_own_sale(request.form["payment_intent"])["intent"]["id"]
            return find_replay() or store_replay(fake.refund_charge(intent_id, int(request.form["amount"])))

    @blueprint.get("/disputes")
    def list_disputes() -> StripeObject:
        dispute = get_own_sale(request.args["charge"])["dispute"]
        return {"object": "list", "data": [dispute] if dispute else [], "has_more": False}

    @blueprint.errorhandler(FakeStripeError)
    def handle_error(error: FakeStripeError) -> tuple[StripeObject, int]:
        error_type = error.code if error.code == "idempotency_error" else "invalid_request_error"
        body = {"type": error_type, "code": error.code, "param": error.param, "message": error.code}
        return {"error": body}, error.status_code

    return blueprint


def _read_session_values() -> StripeObject:
    form = request.form
    if int(form["expires_at"]) < time.time() + MIN_SESSION_LIFETIME_S:
        raise FakeStripeError(400, "parameter_invalid_integer", "expires_at")
    prefixes = [key.removesuffix("[unit_amount]") for key in form if key.endswith("[unit_amount]")]
    return {
        "items": [
            {"name": form[f"{prefix}[product_data][name]"], "amount": int(form[f"{prefix}[unit_amount]"])}
            for prefix in prefixes
        ],
        "currency": form[f"{prefixes[0]}[currency]"],
        "expires_at": int(form["expires_at"]),
        "success_url": form["success_url"],
        "cancel_url": form["cancel_url"],
        "metadata": _read_metadata("metadata"),
    }


def _read_metadata(prefix: str) -> StripeObject:
    return {key[len(prefix) + 1 : -1]: value for key, value in request.form.items() if key.startswith(f"{prefix}[")}
