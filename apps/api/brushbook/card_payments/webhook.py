"""Stripe's events. An event that is not ours is answered with 200, so that Stripe does not send it again."""

from contextlib import suppress
from uuid import UUID

from flask import Blueprint, Response, abort, jsonify, request
from sqlalchemy import select

from brushbook.adapters import get_adapters
from brushbook.card_payments.accounts import disconnect_account, sync_account
from brushbook.card_payments.gateway import EventKind, GatewayEvent, GatewayRefusedError, InvalidSignatureError
from brushbook.card_payments.models import Checkout, PaymentAccount
from brushbook.card_payments.settlement import sync_checkout
from brushbook.database.session import db

blueprint = Blueprint("stripe_webhook", __name__, url_prefix="/webhooks")


@blueprint.post("/stripe")
def receive_event() -> Response:
    """While Stripe's API is unreachable the answer is 503, and Stripe sends the event again later."""
    gateway = get_adapters().payment_gateway or abort(404)
    try:
        event = gateway.parse_event(request.get_data(), request.headers.get("Stripe-Signature", ""))
    except InvalidSignatureError:
        abort(400, "Stripe-Signature does not match the body")
    if event is not None:
        # Stripe refuses reads once the artist has disconnected, and a redelivery would not change that.
        with suppress(GatewayRefusedError):
            _handle_event(event)
    return jsonify(received=True)


def _handle_event(event: GatewayEvent) -> None:
    if event.kind in (EventKind.SESSION_CHANGED, EventKind.CHARGE_CHANGED):
        checkout = _find_checkout(event)
        if checkout is not None and _matches_event(checkout, event):
            sync_checkout(checkout)
        return
    account = db.session.scalar(select(PaymentAccount).where(PaymentAccount.account_ref == event.account_ref))
    if account is None:
        return
    if event.kind is EventKind.ACCOUNT_DISCONNECTED:
        disconnect_account(account)
    else:
        sync_account(account)


def _find_checkout(event: GatewayEvent) -> Checkout | None:
    if event.session_id is not None:
        return db.session.scalar(select(Checkout).where(Checkout.session_id == event.session_id))
    # A charge's event can precede the session's, which is what stores `payment_ref`.
    if event.checkout_id is not None:
        with suppress(ValueError):
            return db.session.get(Checkout, UUID(event.checkout_id))
    if event.payment_ref is not None:
        return db.session.scalar(select(Checkout).where(Checkout.payment_ref == event.payment_ref))
    return None


def _matches_event(checkout: Checkout, event: GatewayEvent) -> bool:
    return (
        event.account_ref == checkout.account_ref
        and event.currency == checkout.currency
        and event.gross_cents in (None, checkout.gross_cents)
    )
