import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord


class AvailabilityWindow(BusinessRecord):
    """Weekly hours. `weekday` 0 is Sunday; minutes count from local midnight."""

    __tablename__ = "availability_windows"
    __table_args__ = (Index(None, "business_id"),)

    weekday: Mapped[int]
    start_min: Mapped[int]
    end_min: Mapped[int]


class BlockedDate(BusinessRecord):
    """Blocks each date from `date` to `end_date`: all day, or from `start_min` to `end_min`."""

    __tablename__ = "blocked_dates"
    __table_args__ = (Index(None, "business_id", "date"),)

    date: Mapped[datetime.date]
    end_date: Mapped[datetime.date | None]
    start_min: Mapped[int | None]
    end_min: Mapped[int | None]
    reason: Mapped[str] = mapped_column(default="")


class ExtraHours(BusinessRecord):
    """An additional window on one date."""

    __tablename__ = "extra_hours"
    __table_args__ = (Index(None, "business_id", "date"),)

    date: Mapped[datetime.date]
    start_min: Mapped[int]
    end_min: Mapped[int]
