from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"
    OPERATOR = "operator"


class PurchaseState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Purchase(BusinessRecord):
    """One App Store billing period, one Google Play subscription, or an operator's grant."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "store_token"), Index(None, "business_id"))

    store: Mapped[Store]
    # The App Store's transactionId or Google Play's purchase token.
    store_token: Mapped[str]
    state: Mapped[PurchaseState]
    # Null while pending, and for a grant without an end.
    expires_at: Mapped[datetime | None]
    # When the store asserted this state. An older statement does not replace a newer one.
    stated_at: Mapped[datetime] = mapped_column(index=True)
