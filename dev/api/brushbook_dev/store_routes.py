"""The store behind the app's FakeBilling. `PUT /dev/store/<business id>` sets what its purchases do."""

from datetime import timedelta
from typing import Any

from flask import Blueprint, request

from brushbook.clock import get_now
from brushbook_dev.app_store import FakeAppStoreSigner, to_timestamp


def create_store_blueprint(signer: FakeAppStoreSigner) -> Blueprint:
    blueprint = Blueprint("dev_store", __name__, url_prefix="/dev/store/<account_token>")
    outcomes: dict[str, str] = {}
    receipts: dict[str, str] = {}

    @blueprint.put("")
    def set_outcome(account_token: str) -> dict[str, str]:
        """The body is `{outcome}`: purchased, pending, cancelled, failed or expired."""
        outcomes[account_token] = request.get_json()["outcome"]
        return {"outcome": outcomes[account_token]}

    @blueprint.post("/purchase")
    def purchase(account_token: str) -> dict[str, Any]:
        outcome = outcomes.get(account_token, "purchased")
        if outcome not in ("purchased", "expired"):
            return {"status": outcome}
        overrides = {"expiresDate": to_timestamp(get_now() - timedelta(days=3))} if outcome == "expired" else {}
        receipts[account_token] = signer.sign_transaction(account_token, **overrides)
        return {"status": "purchased", "receipt": get_receipt(account_token)["receipt"]}

    @blueprint.get("/receipt")
    def get_receipt(account_token: str) -> dict[str, Any]:
        receipt = receipts.get(account_token)
        return {"receipt": receipt and {"store": "app_store", "receipt": receipt}}

    return blueprint
