"""The hours at which reminders go out, on the wall clock of the business's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

FIRST_SENDING_HOUR = 8
LAST_SENDING_HOUR = 20


def is_sending_time(now: datetime, zone: ZoneInfo, first_hour: int) -> bool:
    return first_hour <= now.astimezone(zone).hour <= LAST_SENDING_HOUR


def get_next_check_time(now: datetime, zone: ZoneInfo) -> datetime:
    """Return the start of the next sending hour."""
    local_now = now.astimezone(zone)
    if local_now.hour >= LAST_SENDING_HOUR:
        return get_instant(local_now.date() + timedelta(days=1), zone, FIRST_SENDING_HOUR)
    return get_instant(local_now.date(), zone, max(local_now.hour + 1, FIRST_SENDING_HOUR))


def get_instant(day: date, zone: ZoneInfo, hour: int = 0) -> datetime:
    return datetime.combine(day, time(hour), zone).astimezone(UTC)
