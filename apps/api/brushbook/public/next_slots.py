from datetime import date, datetime, timedelta
from uuid import UUID

from brushbook.availability.open_slots import find_open_slots
from brushbook.availability.slots import SlotRequest
from brushbook.businesses.models import Business
from brushbook.clock import get_now

# Most searches end in the first week. Each further range is twice as long.
FIRST_RANGE_DAY_COUNT = 7


def get_last_bookable_date(business: Business) -> date:
    return (get_now() + timedelta(days=business.max_ahead_days)).astimezone(business.zone).date()


def find_next_slots(
    business: Business, request: SlotRequest, start_date: date, ignored_booking_id: UUID | None = None
) -> list[datetime]:
    """Return the earliest open slots from `start_date` on, or none if nothing is open up to the horizon."""
    last_date, day_count = get_last_bookable_date(business), FIRST_RANGE_DAY_COUNT
    while start_date <= last_date:
        end_date = min(start_date + timedelta(days=day_count - 1), last_date)
        if slots := find_open_slots(business, request, start_date, end_date, ignored_booking_id):
            return slots
        start_date, day_count = end_date + timedelta(days=1), day_count * 2
    return []
