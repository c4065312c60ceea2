"""Converts the `stripe` library's objects to the gateway's."""

from dataclasses import replace
from datetime import UTC, datetime
from fractions import Fraction

import stripe

from brushbook.card_payments.currencies import convert_from_stripe_amount, is_currency_supported
from brushbook.card_payments.gateway import (
    AccountState,
    AccountStatus,
    CheckoutStatus,
    DisputeStatus,
    EventKind,
    GatewayEvent,
    SessionState,
)

CHECKOUT_ID_KEY = "brushbook_checkout_id"
VERIFICATION_REASONS = ("requirements.pending_verification", "under_review")
KIND_BY_EVENT_TYPE = {
    "account.application.deauthorized": EventKind.ACCOUNT_DISCONNECTED,
    "account.updated": EventKind.ACCOUNT_UPDATED,
    "charge.dispute.closed": EventKind.CHARGE_CHANGED,
    "charge.dispute.created": EventKind.CHARGE_CHANGED,
    "charge.refunded": EventKind.CHARGE_CHANGED,
    "charge.updated": EventKind.CHARGE_CHANGED,
    "checkout.session.async_payment_failed": EventKind.SESSION_CHANGED,
    "checkout.session.async_payment_succeeded": EventKind.SESSION_CHANGED,
    "checkout.session.completed": EventKind.SESSION_CHANGED,
    "checkout.session.expired": EventKind.SESSION_CHANGED,
    "refund.failed": EventKind.CHARGE_CHANGED,
}


def read_account(account: stripe.Account) -> AccountState:
    # Stripe omits a capability that was never requested, and reading an omitted attribute raises.
    values = account.to_dict()
    capability = (values.get("capabilities") or {}).get("card_payments")
    disabled_reason = (values.get("requirements") or {}).get("disabled_reason")
    details_submitted = bool(values.get("details_submitted"))
    is_verifying = disabled_reason in VERIFICATION_REASONS or (capability == "pending" and disabled_reason is None)
    if values.get("charges_enabled") and capability == "active":
        status = AccountStatus.ACTIVE
    elif not details_submitted or is_verifying:
        status = AccountStatus.PENDING
    else:
        status = AccountStatus.RESTRICTED
    return AccountState(status=status, details_submitted=details_submitted)


def find_charge(session: stripe.checkout.Session) -> stripe.Charge | None:
    """`session` was retrieved with its payment intent and charge expanded."""
    intent = session.payment_intent
    charge = intent.latest_charge if isinstance(intent, stripe.PaymentIntent) else None
    return charge if isinstance(charge, stripe.Charge) else None


def read_session(session: stripe.checkout.Session) -> SessionState:
    currency = (session.currency or "").upper()
    intent = session.payment_intent
    state = SessionState(
        session_id=session.id,
        status=_read_session_status(session),
        url=session.url,
        currency=currency,
        gross_cents=convert_from_stripe_amount(session.amount_total or 0, currency),
        payment_ref=intent.id if isinstance(intent, stripe.PaymentIntent) else intent,
    )
    charge = find_charge(session)
    if charge is None:
        return state
    return replace(
        state,
        paid_at=datetime.fromtimestamp(charge.created, UTC),
        fee_cents=_read_fee(charge, currency),
        refunded_cents=convert_from_stripe_amount(charge.amount_refunded, currency),
    )


def read_dispute_status(dispute: stripe.Dispute) -> DisputeStatus:
    if dispute.status in ("won", "warning_closed"):
        return DisputeStatus.WON
    # A prevented dispute was settled by returning the money.
    return DisputeStatus.LOST if dispute.status in ("lost", "prevented") else DisputeStatus.OPEN


def read_event(event: stripe.Event) -> GatewayEvent | None:
    kind = KIND_BY_EVENT_TYPE.get(event.type)
    # An event of the platform's own account has no `account`.
    account_ref = getattr(event, "account", None)
    if kind is None or account_ref is None:
        return None
    if kind in (EventKind.ACCOUNT_UPDATED, EventKind.ACCOUNT_DISCONNECTED):
        return GatewayEvent(kind=kind, account_ref=account_ref)

    values = event.to_dict()["data"]["object"]
    currency = (values.get("currency") or "").upper()
    if not is_currency_supported(currency):
        return None
    amount = values.get("amount") if values["object"] == "charge" else values.get("amount_total")
    return GatewayEvent(
        kind=kind,
        account_ref=account_ref,
        session_id=values["id"] if kind is EventKind.SESSION_CHANGED else None,
        payment_ref=values.get("payment_intent"),
        checkout_id=(values.get("metadata") or {}).get(CHECKOUT_ID_KEY),
        gross_cents=None if amount is None else convert_from_stripe_amount(amount, currency),
        currency=currency,
    )


def _read_session_status(session: stripe.checkout.Session) -> CheckoutStatus:
    if session.status == "open":
        return CheckoutStatus.OPEN
    if session.status == "expired":
        return CheckoutStatus.EXPIRED
    if session.payment_status == "paid":
        return CheckoutStatus.PAID
    intent = session.payment_intent
    has_failed = isinstance(intent, stripe.PaymentIntent) and intent.status in ("requires_payment_method", "canceled")
    return CheckoutStatus.FAILED if has_failed else CheckoutStatus.PROCESSING


def _read_fee(charge: stripe.Charge, currency: str) -> int | None:
    """The balance transaction is in the settlement currency; `exchange_rate` converts to it from the charge's."""
    transaction = charge.balance_transaction
    if not isinstance(transaction, stripe.BalanceTransaction):
        return None
    return convert_from_stripe_amount(transaction.fee / Fraction(str(transaction.exchange_rate or 1)), currency)
