from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord, Cents


class TravelZone(BusinessRecord):
    __tablename__ = "travel_zones"
    __table_args__ = (Index(None, "business_id", "travel_min"),)

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    fee_cents: Mapped[Cents] = mapped_column(default=0)
    # One way.
    travel_min: Mapped[int] = mapped_column(default=30)
