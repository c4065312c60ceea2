"""Keeps the business lock and the transaction out of a call to the gateway."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import func, select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business
from brushbook.card_payments.gateway import PaymentGateway
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import ConflictError


def get_gateway() -> PaymentGateway:
    gateway = get_adapters().payment_gateway
    if gateway is None:
        raise ConflictError("card_payments_unavailable", "STRIPE_SECRET_KEY is not set")
    return gateway


@contextmanager
def release_lock(business: Business) -> Iterator[None]:
    """Commit, run the block without the business lock, then take the lock and reload every record."""
    db.session.commit()
    try:
        yield
    finally:
        lock_and_reload(business)


def lock_and_reload(business: Business) -> None:
    db.session.flush()
    db.session.expire_all()
    lock_business(business)


def get_database_time() -> datetime:
    """Orders reads from Stripe across machines: a response is dropped if a read that began later was applied."""
    instant: datetime = db.session.scalars(select(func.clock_timestamp())).one()
    return instant
