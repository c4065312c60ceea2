from contextlib import suppress
from hashlib import sha256

from sqlalchemy import select

from brushbook.card_payments.calls import get_gateway
from brushbook.card_payments.gateway import GATEWAY_ERRORS, DisputeStatus
from brushbook.card_payments.models import Checkout
from brushbook.card_payments.settlement import MIN_SYNC_DELAY, sync_checkout
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.errors import ConflictError, UnprocessableError
from brushbook.payments.models import RECEIVED_STATUSES, Payment


def refund_card_payment(
    payment: Payment, amount_cents: int, *, is_still_owed: bool, idempotency_key: str | None
) -> Payment:
    """Send money back through Stripe. A retry with the same `idempotency_key` refunds nothing more."""
    checkout = db.session.scalar(select(Checkout).where(Checkout.payment_id == payment.id))
    if checkout is None or payment.status not in RECEIVED_STATUSES:
        raise ConflictError("payment_not_received", f"Payment id={payment.id} has status={payment.status}")
    if payment.dispute_status in (DisputeStatus.OPEN, DisputeStatus.LOST):
        raise ConflictError("payment_disputed", f"Payment id={payment.id} has dispute_status={payment.dispute_status}")
    if amount_cents > payment.refundable_cents:
        message = f"amount_cents={amount_cents} exceeds refundable_cents={payment.refundable_cents}"
        raise UnprocessableError("refund_exceeds_payment", message)

    checkout.owed_refund_total_cents = payment.refunded_cents + amount_cents if is_still_owed else None
    # If the response is lost, the reconciliation job finds the refund.
    checkout.sync_due_at = get_now() + MIN_SYNC_DELAY
    attempt = f"{payment.id}:{amount_cents}:{idempotency_key or payment.refunded_cents}"
    # Releases the business lock for the call. `sync_checkout` takes it again.
    db.session.commit()
    get_gateway().create_refund(
        checkout.account_ref,
        payment.provider_ref,
        amount_cents=amount_cents,
        currency=payment.currency,
        idempotency_key=sha256(attempt.encode()).hexdigest(),
    )
    # The refund exists, so a failure to read it back must not look like a failure to refund.
    with suppress(*GATEWAY_ERRORS):
        sync_checkout(checkout)
    return payment
