"""What a store verifier returns or raises."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from brushbook.errors import UnprocessableError
from brushbook.plans.models import PurchaseState, Store


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    store: Store
    store_token: str
    business_id: UUID | None
    state: PurchaseState
    expires_at: datetime | None
    stated_at: datetime


class InvalidPurchaseError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__("purchase_invalid", message)


def parse_business_id(account_token: str | None) -> UUID | None:
    """The app passes the business id to the store as the purchase's account token."""
    try:
        return UUID(account_token)
    except (TypeError, ValueError):
        return None
