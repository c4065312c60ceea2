from typing import TypeVar

from sqlalchemy import select

from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError
from brushbook.sync.edits import Edit, Values, apply_changes

Period = AvailabilityWindow | BlockedDate | ExtraHours
PeriodT = TypeVar("PeriodT", bound=Period)


def list_windows(business: Business, query: Values) -> Page[AvailabilityWindow]:
    statement = select(AvailabilityWindow).where(AvailabilityWindow.business_id == business.id)
    return paginate(statement, (AvailabilityWindow.weekday, AvailabilityWindow.start_min, AvailabilityWindow.id), query)


def list_blocked_dates(business: Business, query: Values) -> Page[BlockedDate]:
    statement = select(BlockedDate).where(BlockedDate.business_id == business.id)
    return paginate(statement, (BlockedDate.date, BlockedDate.id), query)


def list_extra_hours(business: Business, query: Values) -> Page[ExtraHours]:
    statement = select(ExtraHours).where(ExtraHours.business_id == business.id)
    return paginate(statement, (ExtraHours.date, ExtraHours.id), query)


def create_period(business: Business, period: PeriodT) -> PeriodT:
    _validate_period(period)
    return add_record(business, period)


def update_period(period: PeriodT, changes: Values, edit: Edit) -> PeriodT:
    apply_changes(period, changes, edit)
    _validate_period(period)
    return period


def delete_period(period: Period) -> None:
    db.session.delete(period)


def _validate_period(period: Period) -> None:
    if (period.start_min is None) != (period.end_min is None):
        raise InvalidFieldError("end_min", "start_min and end_min must both be set or both be null.")
    if period.start_min is not None and period.end_min is not None and period.end_min <= period.start_min:
        raise InvalidFieldError("end_min", f"Must be after start_min={period.start_min}.")
    if isinstance(period, BlockedDate) and period.end_date is not None and period.end_date < period.date:
        raise InvalidFieldError("end_date", f"Must not be before date={period.date}.")
