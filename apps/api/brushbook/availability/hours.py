"""Loads a business's open and blocked hours as intervals."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import Date, Executable, bindparam, false, func, null, select, true, union_all

from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook.availability.slots import (
    MINUTES_PER_DAY,
    Interval,
    build_local_interval,
    get_weekday,
    iterate_dates,
    merge_intervals,
)
from brushbook.businesses.models import Business
from brushbook.database.session import db

LAST_BLOCKED_DATE = func.coalesce(BlockedDate.end_date, BlockedDate.date)
START_DATE, END_DATE = bindparam("start_date", type_=Date), bindparam("end_date", type_=Date)

# One statement, built once: building and running three took a third of a slot request's time.
# Its columns are (is_blocked, weekday, first_date, last_date, start_min, end_min); a null weekday is every weekday.
HOURS_STATEMENT: Executable = union_all(
    select(
        false(),
        AvailabilityWindow.weekday,
        START_DATE,
        END_DATE,
        AvailabilityWindow.start_min,
        AvailabilityWindow.end_min,
    ).where(AvailabilityWindow.business_id == bindparam("business_id")),
    select(false(), null(), ExtraHours.date, ExtraHours.date, ExtraHours.start_min, ExtraHours.end_min).where(
        ExtraHours.business_id == bindparam("business_id"), ExtraHours.date.between(START_DATE, END_DATE)
    ),
    select(true(), null(), BlockedDate.date, LAST_BLOCKED_DATE, BlockedDate.start_min, BlockedDate.end_min).where(
        BlockedDate.business_id == bindparam("business_id"),
        BlockedDate.date <= END_DATE,
        LAST_BLOCKED_DATE >= START_DATE,
    ),
)


class Hours(NamedTuple):
    # Sorted. Windows are merged within a date, never across midnight.
    windows: list[Interval]
    blocked_intervals: list[Interval]


def load_hours(business: Business, start_date: date, end_date: date) -> Hours:
    """Return the hours from `start_date` to `end_date`, inclusive, in the business's time zone."""
    parameters = {"business_id": business.id, "start_date": start_date, "end_date": end_date}
    rows = db.session.execute(HOURS_STATEMENT, parameters).all()

    zone, hours = business.zone, Hours([], [])
    for day in iterate_dates(start_date, end_date):
        day_weekday, day_windows = get_weekday(day), []
        for is_blocked, weekday, first_date, last_date, start_min, end_min in rows:
            if first_date <= day <= last_date and weekday in (None, day_weekday):
                interval = build_local_interval(day, start_min or 0, end_min or MINUTES_PER_DAY, zone)
                if is_blocked:
                    hours.blocked_intervals.append(interval)
                else:
                    day_windows.append(interval)
        hours.windows.extend(merge_intervals(day_windows))
    return hours
