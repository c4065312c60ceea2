"""Reads a session from Stripe and makes our records match it.

The webhook, the success page and the reconciliation job all call `sync_checkout`, in any order and at once.
"""

import logging
from datetime import datetime, timedelta

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.card_payments.calls import get_database_time, get_gateway, lock_and_reload, release_lock
from brushbook.card_payments.gateway import CheckoutStatus, DisputeStatus, GatewayRefusedError, SessionState
from brushbook.card_payments.holds import release_hold, restore_abandoned_booking
from brushbook.card_payments.mail import mail_dispute, mail_payment_received
from brushbook.card_payments.models import UNSETTLED_STATUSES, Checkout
from brushbook.card_payments.payables import get_payable
from brushbook.clock import get_now
from brushbook.documents.models import Document
from brushbook.payments.models import Payment, PaymentFlag, PaymentMethod, PaymentProvider, PaymentStatus
from brushbook.payments.operations import apply_refund_total, create_pending_payment, record_succeeded_payment

MIN_SYNC_DELAY = timedelta(minutes=1)
MAX_SYNC_AGE = timedelta(days=30)

logger = logging.getLogger(__name__)


def sync_checkout(checkout: Checkout) -> None:
    """Commits, reads the session without the business lock, and returns holding it."""
    business, account_ref, session_id = checkout.business, checkout.account_ref, checkout.session_id
    if session_id is None:
        lock_and_reload(business)
        if checkout.session_id is None and (checkout.is_withdrawn or checkout.expires_at <= get_now()):
            checkout.status, checkout.sync_due_at, checkout.is_withdrawn = CheckoutStatus.EXPIRED, None, True
        return

    must_expire = checkout.is_withdrawn or checkout.expires_at <= get_now()
    fetched_at = get_database_time()
    with release_lock(business):
        state = get_gateway().fetch_session(account_ref, session_id)
        if must_expire and state.status is CheckoutStatus.OPEN:
            state = _expire_session(account_ref, session_id)
    if (state.gross_cents, state.currency) != (checkout.gross_cents, checkout.currency):
        logger.error("Session id=%s does not have the amount and currency of its checkout", session_id)
    elif checkout.fetched_at is None or checkout.fetched_at < fetched_at:
        _apply_state(checkout, state, fetched_at)


def calculate_next_sync(checkout: Checkout) -> datetime | None:
    """The delay grows with the checkout's age."""
    now = get_now()
    age = now - checkout.created_at
    return now + max(MIN_SYNC_DELAY, age / 10) if age < MAX_SYNC_AGE else None


def _expire_session(account_ref: str, session_id: str) -> SessionState:
    gateway = get_gateway()
    try:
        gateway.expire_session(account_ref, session_id)
    except GatewayRefusedError:
        logger.info("Session id=%s was completed or expired after it was read", session_id)
    return gateway.fetch_session(account_ref, session_id)


def _apply_state(checkout: Checkout, state: SessionState, fetched_at: datetime) -> None:
    was_unsettled = checkout.status in UNSETTLED_STATUSES
    is_regression = state.status is CheckoutStatus.OPEN and checkout.status is not CheckoutStatus.OPEN
    if is_regression or (not was_unsettled and state.status is not checkout.status):
        checkout.fetched_at = fetched_at
        return

    target = checkout.document or checkout.booking
    if target is None or state.status in (CheckoutStatus.OPEN, CheckoutStatus.EXPIRED):
        _update_checkout(checkout, state, fetched_at)
    else:
        payment = checkout.payment = checkout.payment or _create_payment(checkout, target, state)
        _update_checkout(checkout, state, fetched_at)
        _update_payment(checkout, payment, target, state)
    has_ended_unpaid = was_unsettled and state.status in (CheckoutStatus.EXPIRED, CheckoutStatus.FAILED)
    if has_ended_unpaid and checkout.booking is not None and not checkout.is_withdrawn:
        release_hold(checkout.booking)


def _update_checkout(checkout: Checkout, state: SessionState, fetched_at: datetime) -> None:
    checkout.status, checkout.payment_ref, checkout.fetched_at = state.status, state.payment_ref, fetched_at
    is_fee_missing = state.status is CheckoutStatus.PAID and state.fee_cents is None
    if state.status is CheckoutStatus.PROCESSING or is_fee_missing:
        checkout.sync_due_at = calculate_next_sync(checkout)
    elif state.status is not CheckoutStatus.OPEN:
        checkout.sync_due_at = None


def _create_payment(checkout: Checkout, target: Document | Booking, state: SessionState) -> Payment:
    values = {
        "provider": PaymentProvider.STRIPE,
        "provider_ref": state.payment_ref or "",
        "method": PaymentMethod.CARD,
        "amount_cents": checkout.amount_cents,
        "tip_cents": checkout.tip_cents,
    }
    payment = create_pending_payment(checkout.business, target, values)
    payment.currency = checkout.currency
    return payment


def _update_payment(checkout: Checkout, payment: Payment, target: Document | Booking, state: SessionState) -> None:
    if state.status is CheckoutStatus.FAILED:
        payment.status = PaymentStatus.FAILED
    if state.status is not CheckoutStatus.PAID:
        return
    if state.fee_cents is not None:
        payment.fee_cents = state.fee_cents
    if payment.status is PaymentStatus.PENDING:
        _record_payment(payment, target, state)
    if state.refunded_cents != payment.refunded_cents:
        is_still_owed = state.refunded_cents == checkout.owed_refund_total_cents
        apply_refund_total(payment, state.refunded_cents, is_still_owed=is_still_owed)
        payment.flag = None
    if state.dispute_status is not None and state.dispute_status is not payment.dispute_status:
        payment.dispute_status = state.dispute_status
        is_lost = state.dispute_status is DisputeStatus.LOST
        payment.chargeback_cents = min(state.disputed_cents, payment.refundable_cents) if is_lost else 0
        mail_dispute(payment)


def _record_payment(payment: Payment, target: Document | Booking, state: SessionState) -> None:
    if isinstance(target, Booking):
        restore_abandoned_booking(target)
    payment.flag = _choose_flag(payment, target)
    payment.paid_at = state.paid_at or get_now()
    record_succeeded_payment(payment)
    mail_payment_received(payment)


def _choose_flag(payment: Payment, target: Document | Booking) -> PaymentFlag | None:
    """Call it before `payment` counts."""
    if isinstance(target, Booking) and target.status is BookingStatus.CANCELLED:
        return PaymentFlag.SLOT_TAKEN if target.is_abandoned else PaymentFlag.BOOKING_CANCELLED
    return PaymentFlag.OVERPAID if payment.amount_cents > get_payable(target).due_cents else None
