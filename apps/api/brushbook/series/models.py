from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord


class Frequency(StrEnum):
    WEEKLY = "weekly"
    # The 12th of each month.
    MONTHLY_BY_DATE = "monthly_by_date"
    # The second Saturday of each month.
    MONTHLY_BY_WEEKDAY = "monthly_by_weekday"


class Series(BusinessRecord):
    """The rule of repeating bookings. The app creates each of them, with this row as `series_id`."""

    __tablename__ = "series"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    frequency: Mapped[Frequency] = mapped_column(default=Frequency.WEEKLY)
    # The number of weeks or months between two bookings.
    interval: Mapped[int] = mapped_column(default=1)
