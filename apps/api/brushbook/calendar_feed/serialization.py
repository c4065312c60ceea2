"""Writes a feed as RFC 5545 text. Building icalendar components for hundreds of events exceeds a route's time."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime

from brushbook.calendar_feed.events import FeedEvent

REFRESH_INTERVAL = "PT1H"
MAX_LINE_BYTES = 75
TEXT_ESCAPES = str.maketrans({"\\": r"\\", ";": r"\;", ",": r"\,", "\n": r"\n"})
# RFC 5545 allows none of these in a value. Line breaks are escaped instead.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def serialize_feed(name: str, events: Iterable[FeedEvent]) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Brushbook//Calendar feed//EN",
        "METHOD:PUBLISH",
        _format_text_line("X-WR-CALNAME", name),
        f"REFRESH-INTERVAL;VALUE=DURATION:{REFRESH_INTERVAL}",
        f"X-PUBLISHED-TTL:{REFRESH_INTERVAL}",
        *(line for event in events for line in _list_event_lines(event)),
        "END:VCALENDAR",
    ]
    return "\r\n".join(lines) + "\r\n"


def _list_event_lines(event: FeedEvent) -> list[str]:
    return [
        "BEGIN:VEVENT",
        f"UID:{event.uid}",
        f"SEQUENCE:{event.sequence}",
        f"DTSTAMP:{_format_instant(event.updated_at)}",
        f"DTSTART:{_format_instant(event.start_at)}",
        f"DTEND:{_format_instant(event.end_at)}",
        f"STATUS:{'TENTATIVE' if event.is_tentative else 'CONFIRMED'}",
        _format_text_line("SUMMARY", event.summary),
        *([_format_text_line("LOCATION", event.location)] if event.location else []),
        _fold_line(f"URL:{event.url}"),
        "END:VEVENT",
    ]


def _format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def _format_text_line(name: str, text: str) -> str:
    escaped_text = CONTROL_CHARACTERS.sub("", text).translate(TEXT_ESCAPES)
    return _fold_line(f"{name}:{escaped_text}")


def _fold_line(line: str) -> str:
    """Break `line` so that no part exceeds MAX_LINE_BYTES, counting the space that starts a continuation."""
    encoded_line = line.encode()
    if len(encoded_line) <= MAX_LINE_BYTES:
        return line
    parts = []
    while encoded_line:
        # A character that the limit cuts is dropped here and starts the next part.
        part = encoded_line[: MAX_LINE_BYTES - 1].decode(errors="ignore")
        parts.append(part)
        encoded_line = encoded_line[len(part.encode()) :]
    return "\r\n ".join(parts)
