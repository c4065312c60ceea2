"""The periodic jobs that do what a lost event would have done."""

import logging
from datetime import timedelta

from sqlalchemy import exists, select

from brushbook.bookings.models import Booking
from brushbook.card_payments.calls import lock_and_reload
from brushbook.card_payments.gateway import CheckoutStatus
from brushbook.card_payments.holds import release_hold
from brushbook.card_payments.models import Checkout
from brushbook.card_payments.settlement import calculate_next_sync, sync_checkout
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.errors import ApiError

# A run occupies a worker process, so it stops after this time and leaves the rest to the next.
MAX_RUN_TIME = timedelta(seconds=20)
# How long a slot stays held after its session's end while Stripe cannot say whether the session was paid.
OUTAGE_GRACE_PERIOD = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def reconcile_checkouts() -> None:
    """Settle ended sessions and pending payments, fill in missing fees, then release the holds that are over."""
    deadline = get_now() + MAX_RUN_TIME
    while get_now() < deadline and (checkout := _claim_due_checkout()):
        try:
            sync_checkout(checkout)
            db.session.commit()
        except ApiError as error:
            db.session.rollback()
            logger.warning("Checkout id=%s was not reconciled: code=%s", checkout.id, error.code)
    _release_expired_holds()


def _claim_due_checkout() -> Checkout | None:
    """Postponing the row first keeps a failing one from blocking the others."""
    statement = select(Checkout).where(Checkout.sync_due_at <= get_now()).order_by(Checkout.sync_due_at).limit(1)
    checkout = db.session.scalar(statement.with_for_update(skip_locked=True).execution_options(populate_existing=True))
    if checkout is not None:
        checkout.sync_due_at = calculate_next_sync(checkout)
        db.session.commit()
    return checkout


def _release_expired_holds() -> None:
    for booking in db.session.scalars(select(Booking).where(Booking.checkout_expires_at <= get_now())).all():
        lock_and_reload(booking.business)
        grace_period = OUTAGE_GRACE_PERIOD if _has_open_checkout(booking) else timedelta()
        if booking.checkout_expires_at is not None and booking.checkout_expires_at + grace_period <= get_now():
            release_hold(booking)
        db.session.commit()


def _has_open_checkout(booking: Booking) -> bool:
    has_checkout = exists().where(Checkout.booking_id == booking.id, Checkout.status == CheckoutStatus.OPEN)
    return db.session.scalars(select(has_checkout)).one()
