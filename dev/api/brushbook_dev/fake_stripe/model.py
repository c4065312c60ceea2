"""The fake's state, and the events that each change emits. Amounts are in Stripe's units."""

import hmac
import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from secrets import token_hex
from threading import RLock

from brushbook.config import StripeConfig
from brushbook_dev.fake_stripe.store import ObjectStore, StripeObject

FAKE_STRIPE_CONFIG = StripeConfig(secret_key="sk_test_fake", webhook_secret="whsec_fake")
SUPPORTED_COUNTRIES = frozenset(
    "AE AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GB GR HK HR HU IE IT JP LT LU LV MT MX MY NL NO NZ PL PT RO SE "  # noqa: SIM905
    "SG SI SK TH US".split()
)
# (charges_enabled, card_payments capability, details_submitted, disabled_reason)
ACCOUNT_STAGES = {
    "new": (False, "inactive", False, "requirements.past_due"),
    "verifying": (False, "pending", True, "requirements.pending_verification"),
    "active": (True, "active", True, None),
    "restricted": (False, "inactive", True, "requirements.past_due"),
}


class FakeStripeError(Exception):
    def __init__(self, status_code: int, code: str, param: str | None = None) -> None:
        super().__init__(code)
        self.status_code, self.code, self.param = status_code, code, param


class FakeStripe:
    """A session, its payment intent and its charge are stored together, under the suffix that their ids share."""

    def __init__(self, directory: Path) -> None:
        self.store = ObjectStore(directory)
        self.lock = RLock()
        self._events: list[StripeObject] = []

    def take_events(self) -> list[StripeObject]:
        with self.lock:
            events, self._events = self._events, []
        return events

    def create_account(self, country: str, name: str, stage: str = "new") -> StripeObject:
        if country not in SUPPORTED_COUNTRIES:
            raise FakeStripeError(400, "country_unsupported", "country")
        account_id = f"acct_{token_hex(8)}"
        account = {"id": account_id, "object": "account", "country": country, "business_profile": {"name": name}}
        self.store.save_object(account_id, {**account, **_describe_stage(stage)})
        return self.get_account(account_id)

    def get_account(self, account_id: str) -> StripeObject:
        account = self.store.find_object(account_id)
        if account is None or account.get("is_deauthorized"):
            raise FakeStripeError(403, "account_invalid")
        return account

    def set_account_stage(self, account_id: str, stage: str) -> None:
        account = {**self.get_account(account_id), **_describe_stage(stage)}
        self.store.save_object(account_id, account)
        self._emit_event("account.updated", account_id, account)

    def deauthorize_account(self, account_id: str) -> None:
        self.store.save_object(account_id, {**self.get_account(account_id), "is_deauthorized": True})
        self._emit_event("account.application.deauthorized", account_id, {"id": "ca_fake", "object": "application"})

    def create_session(self, account_id: str, values: StripeObject, charge_metadata: StripeObject) -> StripeObject:
        if not self.get_account(account_id)["charges_enabled"]:
            raise FakeStripeError(400, "account_invalid")
        suffix = token_hex(12)
        session = {
            "id": f"cs_{suffix}",
            "object": "checkout.session",
            "status": "open",
            "payment_status": "unpaid",
            "payment_intent": None,
            "amount_total": sum(item["amount"] for item in values["items"]),
            **values,
        }
        sale = {"account": account_id, "session": session, "charge_metadata": charge_metadata}
        self.store.save_object(suffix, {**sale, "intent": None, "charge": None, "transaction": None, "dispute": None})
        return session

    def get_sale(self, object_id: str) -> StripeObject:
        sale = self.store.find_object(_get_suffix(object_id))
        if sale is None:
            raise FakeStripeError(404, "resource_missing")
        if sale["session"]["status"] == "open" and sale["session"]["expires_at"] <= time.time():
            sale["session"]["status"] = "expired"
        return sale

    def expire_session(self, session_id: str) -> None:
        with self._edit_sale(session_id, "checkout.session.expired", "session") as sale:
            _check_is_open(sale)
            sale["session"]["status"] = "expired"

    def complete_session(self, session_id: str, *, is_delayed: bool = False) -> None:
        """The fee is not known until `settle_fee`. A delayed payment waits for `settle_delayed_payment`."""
        with self._edit_sale(session_id, "checkout.session.completed", "session") as sale:
            _check_is_open(sale)
            session, suffix = sale["session"], _get_suffix(session_id)
            session.update(status="complete", payment_intent=f"pi_{suffix}")
            sale["intent"] = {"id": f"pi_{suffix}", "object": "payment_intent", "latest_charge": f"ch_{suffix}"}
            sale["charge"] = {
                "id": f"ch_{suffix}",
                "object": "charge",
                "created": int(time.time()),
                "amount": session["amount_total"],
                "amount_refunded": 0,
                "currency": session["currency"],
                "balance_transaction": None,
                "disputed": False,
                "metadata": sale["charge_metadata"],
                "payment_intent": f"pi_{suffix}",
            }
            _set_intent_status(sale, "processing" if is_delayed else "succeeded")

    def settle_delayed_payment(self, session_id: str, *, is_paid: bool) -> None:
        event_type = f"checkout.session.async_payment_{'succeeded' if is_paid else 'failed'}"
        with self._edit_sale(session_id, event_type, "session") as sale:
            _set_intent_status(sale, "succeeded" if is_paid else "requires_payment_method")

    def settle_fee(self, session_id: str, fee: int | None = None, exchange_rate: float | None = None) -> None:
        """The default fee is 2.9% plus 30."""
        with self._edit_sale(session_id, "charge.updated", "charge") as sale:
            transaction_id = f"txn_{_get_suffix(session_id)}"
            sale["charge"]["balance_transaction"] = transaction_id
            sale["transaction"] = {
                "id": transaction_id,
                "object": "balance_transaction",
                "fee": (sale["charge"]["amount"] * 29 + 500) // 1000 + 30 if fee is None else fee,
                "exchange_rate": exchange_rate,
            }

    def refund_charge(self, object_id: str, amount: int) -> StripeObject:
        with self._edit_sale(object_id, "charge.refunded", "charge") as sale:
            charge = sale["charge"]
            if charge["amount_refunded"] + amount > charge["amount"]:
                raise FakeStripeError(400, "amount_too_large", "amount")
            charge["amount_refunded"] += amount
        return _build_related_object("refund", charge, amount, "succeeded")

    def fail_refund(self, object_id: str, amount: int) -> None:
        with self._edit_sale(object_id, "refund.failed", "refund") as sale:
            sale["charge"]["amount_refunded"] -= amount
            sale["refund"] = _build_related_object("refund", sale["charge"], amount, "failed")

    def set_dispute_status(self, object_id: str, status: str) -> None:
        event_type = "charge.dispute.closed" if status in ("won", "lost") else "charge.dispute.created"
        with self._edit_sale(object_id, event_type, "dispute") as sale:
            sale["charge"]["disputed"] = True
            sale["dispute"] = _build_related_object("dispute", sale["charge"], sale["charge"]["amount"], status)

    @contextmanager
    def _edit_sale(self, object_id: str, event_type: str, event_object_key: str) -> Iterator[StripeObject]:
        with self.lock:
            sale = self.get_sale(object_id)
            yield sale
            self.store.save_object(_get_suffix(object_id), sale)
            self._emit_event(event_type, sale["account"], sale[event_object_key])

    def _emit_event(self, event_type: str, account_id: str, values: StripeObject) -> None:
        event = {"id": f"evt_{token_hex(8)}", "object": "event", "type": event_type, "livemode": False}
        with self.lock:
            self._events.append({**event, "account": account_id, "data": {"object": values}})


def sign_event(event: StripeObject, secret: str = FAKE_STRIPE_CONFIG.webhook_secret) -> tuple[bytes, dict[str, str]]:
    """Return the body and the headers of the webhook request."""
    body, timestamp = json.dumps(event), int(time.time())
    signature = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), "sha256").hexdigest()
    return body.encode(), {"Content-Type": "application/json", "Stripe-Signature": f"t={timestamp},v1={signature}"}


def _get_suffix(object_id: str) -> str:
    return object_id.rpartition("_")[2]


def _describe_stage(stage: str) -> StripeObject:
    charges_enabled, capability, details_submitted, disabled_reason = ACCOUNT_STAGES[stage]
    return {
        "charges_enabled": charges_enabled,
        "capabilities": {"card_payments": capability},
        "details_submitted": details_submitted,
        "requirements": {"disabled_reason": disabled_reason},
    }


def _check_is_open(sale: StripeObject) -> None:
    if sale["session"]["status"] != "open":
        raise FakeStripeError(400, "session_not_open")


def _set_intent_status(sale: StripeObject, status: str) -> None:
    sale["intent"]["status"] = status
    sale["session"]["payment_status"] = "paid" if status == "succeeded" else "unpaid"


def _build_related_object(object_name: str, charge: StripeObject, amount: int, status: str) -> StripeObject:
    return {
        "id": f"{object_name}_{token_hex(8)}",
        "object": object_name,
        "amount": amount,
        "currency": charge["currency"],
        "payment_intent": charge["payment_intent"],
        "status": status,
    }
