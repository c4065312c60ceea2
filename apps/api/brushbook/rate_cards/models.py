from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from brushbook.database.base import BusinessRecord


class RateCard(BusinessRecord):
    """Named terms for production days. A project holds a copy of `rates`, so editing the card changes no job."""

    __tablename__ = "rate_cards"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    name: Mapped[str]
    # A `schemas.RatesSchema`.
    rates: Mapped[dict[str, Any]]
