"""What the live link and the PDF show of a timeline: names, roles and times, and no private field."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import Any

from brushbook.bookings.descriptions import describe_location
from brushbook.bookings.models import PartyMember
from brushbook.bookings.statuses import BookingStatus
from brushbook.timelines.models import EntryType, Timeline

LABEL_BY_ENTRY_TYPE = {EntryType.SETUP: "Arrive and set up", EntryType.BREAK: "Break", EntryType.TOUCH_UPS: "Touch-ups"}


@dataclass(frozen=True)
class Row:
    start_at: datetime
    end_at: datetime
    label: str
    # The member's role, and their artist if there are several.
    detail: str
    is_person: bool
    is_finished: bool


@dataclass(frozen=True)
class TimelineView:
    title: str
    location: str
    ready_by: datetime
    ceremony_at: datetime | None
    delay_min: int
    finish_at: datetime
    is_cancelled: bool
    rows: list[Row]


def build_timeline_view(timeline: Timeline) -> TimelineView:
    booking = timeline.booking
    member_by_id = {str(member.id): member for member in booking.party_members}
    # A member who was removed after the plan was saved is left out.
    rows = [
        _build_row(timeline, entry, member_by_id.get(entry["party_member_id"]))
        for entry in timeline.entries
        if entry["type"] != EntryType.PERSON or entry["party_member_id"] in member_by_id
    ]
    return TimelineView(
        title=f"{booking.title or 'Timeline'} for {booking.client.name}",
        location=describe_location(booking),
        ready_by=booking.end_at,
        ceremony_at=_get_ceremony_at(timeline),
        delay_min=timeline.delay_min,
        finish_at=booking.end_at + timedelta(minutes=timeline.delay_min),
        is_cancelled=booking.status is BookingStatus.CANCELLED,
        rows=sorted(rows, key=lambda row: row.start_at),
    )


def _build_row(timeline: Timeline, entry: dict[str, Any], member: PartyMember | None) -> Row:
    is_finished = member is not None and member.finished_at is not None
    delay_min = 0 if is_finished or entry["type"] == EntryType.SETUP else timeline.delay_min
    start_at = timeline.booking.end_at + timedelta(minutes=entry["offset_min"] + delay_min)
    details = [member.role] if member else []
    if entry["artist_index"] is not None and len(timeline.artist_names) > 1:
        artist_name = timeline.artist_names[entry["artist_index"]]
        details.append(f"with {artist_name}" if member else artist_name)
    return Row(
        start_at=start_at,
        end_at=start_at + timedelta(minutes=entry["duration_min"]),
        label=member.name if member else LABEL_BY_ENTRY_TYPE.get(entry["type"], ""),
        detail=" · ".join(filter(None, details)),
        is_person=member is not None,
        is_finished=is_finished,
    )


def _get_ceremony_at(timeline: Timeline) -> datetime | None:
    if timeline.ceremony_min is None:
        return None
    zone = timeline.booking.business.zone
    hour, minute = divmod(timeline.ceremony_min, 60)
    return datetime.combine(timeline.booking.end_at.astimezone(zone).date(), time(hour, minute), zone)
