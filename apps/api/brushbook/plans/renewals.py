"""The periodic job that follows Google Play renewals and refunds, and ends lapsed plans."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import exists, func, or_, select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business, Plan
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import ApiError
from brushbook.plans.google_play import GooglePlay
from brushbook.plans.models import Purchase, PurchaseState, Store
from brushbook.plans.operations import build_entitlement_filter, record_purchase, update_plan

RECHECK_INTERVAL = timedelta(hours=6)
# A subscription on hold can recover, and Google answers for a token until 60 days after its expiry.
RECOVERY_PERIOD = timedelta(days=60)


def update_plans() -> None:
    google_play = get_adapters().google_play
    if google_play is not None:
        _recheck_subscriptions(google_play)
    _end_lapsed_plans()


def _recheck_subscriptions(google_play: GooglePlay) -> None:
    now = get_now()
    due_purchases = db.session.execute(
        select(Purchase.id, Purchase.store_token, Business)
        .join(Business, Business.id == Purchase.business_id)
        .where(
            Purchase.store == Store.GOOGLE_PLAY,
            func.coalesce(Purchase.expires_at, Purchase.created_at) > now - RECOVERY_PERIOD,
            or_(
                Purchase.stated_at < now - RECHECK_INTERVAL,
                Purchase.state == PurchaseState.PENDING,
                Purchase.expires_at.between(Purchase.stated_at, now),
            ),
        )
    ).all()
    for purchase_id, store_token, business in due_purchases:
        try:
            verified = google_play.verify_token(store_token)
        except ApiError as error:
            current_app.logger.warning("Purchase id=%s was not rechecked: %s", purchase_id, error.message)
            continue
        lock_business(business)
        record_purchase(business, verified)
        db.session.commit()


def _end_lapsed_plans() -> None:
    has_purchase = exists().where(Purchase.business_id == Business.id)
    is_entitled = has_purchase.where(build_entitlement_filter())
    for business in db.session.scalars(
        select(Business).where(Business.plan == Plan.PRO, has_purchase, ~is_entitled)
    ).all():
        lock_business(business)
        update_plan(business)
        db.session.commit()
