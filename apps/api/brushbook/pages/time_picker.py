"""The month grid and the times of one day, for a new booking and for a move."""

from calendar import Calendar, monthrange
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from flask import request
from marshmallow import ValidationError

from brushbook.availability.open_slots import find_open_slots
from brushbook.availability.slots import SlotRequest
from brushbook.businesses.models import Business
from brushbook.formatting import format_time, get_locale
from brushbook.public.next_slots import find_next_slots, get_last_bookable_date
from brushbook.web.fields import Date, Instant

AFTERNOON_START_HOUR, EVENING_START_HOUR = 12, 17
NO_TIME_MESSAGE = "Choose a time to continue."
SLOT_TAKEN_MESSAGE = "That time was just taken. Pick another."


@dataclass(frozen=True)
class TimeOption:
    value: str
    label: str


@dataclass(frozen=True)
class TimePicker:
    # Any date of the month shown. It is the selected date when it is in `open_dates`.
    shown_date: date
    today: date
    weekday_names: list[str]
    month_dates: list[date]
    open_dates: set[date]
    options_by_period: dict[str, list[TimeOption]]
    previous_month: date | None
    next_month: date | None
    # Set when the month shown is full and a later one is not.
    next_open_date: date | None


def build_time_picker(
    business: Business, slot_request: SlotRequest, requested_date: date | None, ignored_booking_id: UUID | None = None
) -> TimePicker:
    """Select the first open date from `requested_date` on in its month; without one, the first open date of all."""

    def find_first_open_date(start_date: date) -> date | None:
        slots = find_next_slots(business, slot_request, start_date, ignored_booking_id)
        return slots[0].astimezone(zone).date() if slots else None

    zone, today, last_date = business.zone, business.today, get_last_bookable_date(business)
    target_date = min(max(requested_date or find_first_open_date(today) or today, today), last_date)
    month_start = target_date.replace(day=1)
    month_end = target_date.replace(day=monthrange(target_date.year, target_date.month)[1])

    slots_by_date = defaultdict(list)
    for slot in find_open_slots(business, slot_request, max(month_start, today), month_end, ignored_booking_id):
        local_slot = slot.astimezone(zone)
        slots_by_date[local_slot.date()].append(local_slot)
    shown_date = min(slots_by_date, key=lambda day: (day < target_date, day), default=target_date)

    locale = get_locale(business.country)
    calendar = Calendar(locale.first_week_day)
    next_month = month_end + timedelta(days=1)
    return TimePicker(
        shown_date=shown_date,
        today=today,
        weekday_names=[locale.days["format"]["abbreviated"][weekday] for weekday in calendar.iterweekdays()],
        month_dates=list(calendar.itermonthdates(month_start.year, month_start.month)),
        open_dates=set(slots_by_date),
        options_by_period=_group_options(business, slots_by_date.get(shown_date, [])),
        previous_month=(month_start - timedelta(days=1)).replace(day=1) if month_start > today else None,
        next_month=next_month if next_month <= last_date else None,
        next_open_date=None if slots_by_date else find_first_open_date(next_month),
    )


def read_requested_date() -> date | None:
    try:
        return Date().deserialize(request.values.get("date", ""))
    except ValidationError:
        return None


def read_start_at() -> datetime | None:
    try:
        return Instant().deserialize(request.values.get("start_at", ""))
    except ValidationError:
        return None


def _group_options(business: Business, local_slots: Sequence[datetime]) -> dict[str, list[TimeOption]]:
    labels = [format_time(slot, business) for slot in local_slots]
    label_counts = Counter(labels)
    options_by_period = defaultdict(list)
    for slot, label in zip(local_slots, labels, strict=True):
        # The hour that repeats when DST ends has each time twice.
        unique_label = label if label_counts[label] == 1 else f"{label} {slot.tzname()}"
        options_by_period[_get_period_name(slot)].append(TimeOption(slot.isoformat(), unique_label))
    return dict(options_by_period)


def _get_period_name(local_slot: datetime) -> str:
    if local_slot.hour < AFTERNOON_START_HOUR:
        return "Morning"
    return "Afternoon" if local_slot.hour < EVENING_START_HOUR else "Evening"
