"""Derives a business's plan from its purchases. Only a store's own statement or an operator creates one."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, or_, select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business, Plan
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import ConflictError, ServiceUnavailableError
from brushbook.plans.limits import FREE_CLIENT_LIMIT, count_active_clients
from brushbook.plans.models import Purchase, PurchaseState, Store
from brushbook.plans.stores import VerifiedPurchase
from brushbook.portfolio.operations import FREE_PORTFOLIO_LIMIT, count_items


class PlanStatus(StrEnum):
    NEVER_PURCHASED = "never_purchased"
    PENDING = "pending"
    ACTIVE = "active"
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Usage:
    count: int
    free_limit: int


@dataclass(frozen=True, kw_only=True)
class PlanSummary:
    plan: Plan
    status: PlanStatus
    store: Store | None
    expires_at: datetime | None
    clients: Usage
    portfolio_items: Usage


def build_entitlement_filter() -> ColumnElement[bool]:
    is_unexpired = or_(Purchase.expires_at.is_(None), Purchase.expires_at > get_now())
    return (Purchase.state == PurchaseState.ACTIVE) & is_unexpired


def get_plan_summary(business: Business) -> PlanSummary:
    purchase = db.session.scalar(
        select(Purchase)
        .where(Purchase.business_id == business.id)
        .order_by(build_entitlement_filter().desc(), Purchase.expires_at.desc().nulls_first())
        .limit(1)
    )
    return PlanSummary(
        plan=business.plan,
        status=_get_status(business, purchase),
        store=purchase.store if purchase else None,
        expires_at=purchase.expires_at if purchase else None,
        clients=Usage(count_active_clients(business), FREE_CLIENT_LIMIT),
        portfolio_items=Usage(count_items(business), FREE_PORTFOLIO_LIMIT),
    )


def redeem_receipt(business: Business, store: Store, receipt: str) -> PlanSummary:
    purchase = _verify_receipt(store, receipt)
    if purchase.business_id != business.id:
        raise ConflictError("purchase_of_another_business", "The purchase's account token is not this business's id")
    record_purchase(business, purchase)
    return get_plan_summary(business)


def handle_app_store_notification(signed_payload: str) -> None:
    app_store = get_adapters().app_store
    if app_store is None:
        raise _build_unconfigured_error(Store.APP_STORE)
    purchase = app_store.verify_notification(signed_payload)
    if purchase is None or purchase.business_id is None:
        return
    business = db.session.get(Business, purchase.business_id)
    if business is not None:
        lock_business(business)
        record_purchase(business, purchase)


def set_operator_grant(business: Business, state: PurchaseState, expires_at: datetime | None) -> None:
    lock_business(business)
    grant = VerifiedPurchase(
        store=Store.OPERATOR,
        store_token=str(business.id),
        business_id=business.id,
        state=state,
        expires_at=expires_at,
        stated_at=get_now(),
    )
    record_purchase(business, grant)


def record_purchase(business: Business, verified: VerifiedPurchase) -> None:
    """Keep the store's latest statement, so that a repeated notification or an old receipt changes nothing."""
    purchase = db.session.scalar(
        select(Purchase).where(Purchase.store == verified.store, Purchase.store_token == verified.store_token)
    )
    if purchase is None:
        purchase = Purchase(business_id=business.id, store=verified.store, store_token=verified.store_token)
        db.session.add(purchase)
    elif purchase.stated_at >= verified.stated_at:
        return
    purchase.state, purchase.expires_at, purchase.stated_at = verified.state, verified.expires_at, verified.stated_at
    update_plan(business)


def update_plan(business: Business) -> None:
    entitlement = select(Purchase.id).where(Purchase.business_id == business.id, build_entitlement_filter())
    business.plan = Plan.PRO if db.session.scalar(entitlement.limit(1)) else Plan.FREE


def _verify_receipt(store: Store, receipt: str) -> VerifiedPurchase:
    adapters = get_adapters()
    if store is Store.APP_STORE and adapters.app_store is not None:
        return adapters.app_store.verify_transaction(receipt)
    if store is Store.GOOGLE_PLAY and adapters.google_play is not None:
        return adapters.google_play.verify_token(receipt)
    raise _build_unconfigured_error(store)


def _build_unconfigured_error(store: Store) -> ServiceUnavailableError:
    return ServiceUnavailableError("store_unavailable", f"store={store} is not configured on this server")


def _get_status(business: Business, purchase: Purchase | None) -> PlanStatus:
    if business.plan is Plan.PRO:
        return PlanStatus.ACTIVE
    if purchase is None:
        return PlanStatus.NEVER_PURCHASED
    return PlanStatus.EXPIRED if purchase.state is PurchaseState.ACTIVE else PlanStatus(purchase.state)
