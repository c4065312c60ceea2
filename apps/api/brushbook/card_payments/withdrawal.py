"""Expires the open sessions of a booking or a document, before the commit that changes what is due on it."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import ColumnElement, select

from brushbook.adapters import get_adapters
from brushbook.card_payments.gateway import GATEWAY_ERRORS, CheckoutStatus
from brushbook.card_payments.models import Checkout
from brushbook.clock import get_now
from brushbook.database.session import db


def withdraw_booking_checkouts(booking_id: UUID) -> None:
    _withdraw_checkouts(Checkout.booking_id == booking_id)


def withdraw_document_checkouts(document_id: UUID) -> None:
    _withdraw_checkouts(Checkout.document_id == document_id)


def mark_withdrawn(checkout: Checkout) -> None:
    """Leave the session to `settlement.sync_checkout`, which expires it or records its payment."""
    checkout.is_withdrawn = True
    checkout.sync_due_at = get_now()


def _withdraw_checkouts(target_filter: ColumnElement[bool]) -> None:
    """The one call to Stripe under the business lock. If it fails the change goes ahead, and the job tries again."""
    gateway = get_adapters().payment_gateway
    if gateway is None:
        return
    statement = select(Checkout).where(target_filter, Checkout.status == CheckoutStatus.OPEN, ~Checkout.is_withdrawn)
    for checkout in db.session.scalars(statement).all():
        mark_withdrawn(checkout)
        if checkout.session_id is not None and checkout.expires_at > get_now():
            with suppress(*GATEWAY_ERRORS):
                gateway.expire_session(checkout.account_ref, checkout.session_id)
