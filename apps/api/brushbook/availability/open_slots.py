"""Loads a business's schedule and applies the slot rules. Listing slots and booking one both come here."""

from datetime import date, datetime, timedelta
from uuid import UUID

from brushbook.availability.hours import load_hours
from brushbook.availability.slots import Interval, SlotRequest, list_open_slots
from brushbook.bookings.conflicts import list_busy_intervals
from brushbook.businesses.models import Business
from brushbook.clock import get_now


def find_open_slots(
    business: Business, request: SlotRequest, start_date: date, end_date: date, ignored_booking_id: UUID | None = None
) -> list[datetime]:
    """Return the UTC starts from `start_date` to `end_date`, inclusive, in the business's time zone."""
    windows, blocked_intervals = load_hours(business, start_date, end_date)
    if not windows:
        return []
    searched_interval = Interval(
        windows[0].start - timedelta(minutes=request.travel_before_min),
        windows[-1].end + timedelta(minutes=request.travel_after_min),
    )
    busy_intervals = [*list_busy_intervals(business, searched_interval, ignored_booking_id), *blocked_intervals]
    now = get_now()
    earliest, latest = now + timedelta(hours=business.min_notice_h), now + timedelta(days=business.max_ahead_days)
    slots = list_open_slots(windows, busy_intervals, request, business.slot_interval_min)
    return [slot for slot in slots if earliest <= slot <= latest]


def is_slot_open(
    business: Business, request: SlotRequest, start_at: datetime, ignored_booking_id: UUID | None = None
) -> bool:
    day = start_at.astimezone(business.zone).date()
    return start_at in find_open_slots(business, request, day, day, ignored_booking_id)
