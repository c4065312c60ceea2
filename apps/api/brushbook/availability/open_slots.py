"""Loads a business's schedule and applies the slot rules. Listing slots and booking one both come here."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from brushbook.availability.models import AvailabilityWindow, BlockedDate, ExtraHours
from brushbook.availability.slots import (
    MINUTES_PER_DAY,
    Interval,
    SlotRequest,
    build_local_interval,
    get_weekday,
    iterate_dates,
    list_open_slots,
    merge_intervals,
)
from brushbook.bookings.conflicts import list_busy_intervals
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db


def find_open_slots(
    business: Business, request: SlotRequest, start_date: date, end_date: date, ignored_booking_id: UUID | None = None
) -> list[datetime]:
    """Return the UTC starts from `start_date` to `end_date`, inclusive, in the business's time zone."""
    windows = _load_windows(business, start_date, end_date)
    if not windows:
        return []
    searched_interval = Interval(
        windows[0].start - timedelta(minutes=request.travel_before_min),
        windows[-1].end + timedelta(minutes=request.travel_after_min),
    )
    busy_intervals = [
        *list_busy_intervals(business, searched_interval, ignored_booking_id),
        *_load_blocked_intervals(business, start_date, end_date),
    ]
    now = get_now()
    earliest, latest = now + timedelta(hours=business.min_notice_h), now + timedelta(days=business.max_ahead_days)
    slots = list_open_slots(windows, busy_intervals, request, business.slot_interval_min)
    return [slot for slot in slots if earliest <= slot <= latest]


def is_slot_open(
    business: Business, request: SlotRequest, start_at: datetime, ignored_booking_id: UUID | None = None
) -> bool:
    day = start_at.astimezone(business.zone).date()
    return start_at in find_open_slots(business, request, day, day, ignored_booking_id)


def _load_windows(business: Business, start_date: date, end_date: date) -> list[Interval]:
    weekly_windows = db.session.execute(
        select(AvailabilityWindow.weekday, AvailabilityWindow.start_min, AvailabilityWindow.end_min).where(
            AvailabilityWindow.business_id == business.id
        )
    ).all()
    extra_hours = db.session.execute(
        select(ExtraHours.date, ExtraHours.start_min, ExtraHours.end_min).where(
            ExtraHours.business_id == business.id, ExtraHours.date.between(start_date, end_date)
        )
    ).all()

    zone, windows = business.zone, []
    for day in iterate_dates(start_date, end_date):
        day_weekday = get_weekday(day)
        hours = [(start, end) for weekday, start, end in weekly_windows if weekday == day_weekday]
        hours += [(start, end) for extra_date, start, end in extra_hours if extra_date == day]
        windows += merge_intervals(build_local_interval(day, start, end, zone) for start, end in hours)
    return windows


def _load_blocked_intervals(business: Business, start_date: date, end_date: date) -> Sequence[Interval]:
    last_date = func.coalesce(BlockedDate.end_date, BlockedDate.date)
    blocks = db.session.execute(
        select(BlockedDate.date, last_date, BlockedDate.start_min, BlockedDate.end_min).where(
            BlockedDate.business_id == business.id, BlockedDate.date <= end_date, last_date >= start_date
        )
    )
    return [
        build_local_interval(day, start_min or 0, end_min or MINUTES_PER_DAY, business.zone)
        for first_day, last_day, start_min, end_min in blocks
        for day in iterate_dates(max(first_day, start_date), min(last_day, end_date))
    ]
