"""The events of a feed. Only the columns listed here are read, so no private field can reach it."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from brushbook.bookings.descriptions import describe_item_names
from brushbook.bookings.models import Booking, BookingItem, LocationType
from brushbook.bookings.statuses import BLOCKING_STATUSES, BookingStatus
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.session import db

PAST_PERIOD = timedelta(days=30)
FUTURE_PERIOD = timedelta(days=730)
MAX_BOOKING_COUNT = 2000
HOLD_LABEL_BY_RANK = {1: "First hold", 2: "Second hold", 3: "Third hold"}


class FeedBooking(NamedTuple):
    id: UUID
    status: BookingStatus
    hold_rank: int | None
    title: str
    location_type: LocationType
    address: str
    start_at: datetime
    end_at: datetime
    busy_start_at: datetime
    busy_end_at: datetime
    travel_after_min: int
    sequence: int
    updated_at: datetime
    client_name: str
    item_names: list[str]


class FeedEvent(NamedTuple):
    uid: str
    sequence: int
    updated_at: datetime
    start_at: datetime
    end_at: datetime
    is_tentative: bool
    summary: str
    location: str
    url: str


def list_events(business: Business) -> list[FeedEvent]:
    return [event for booking in _list_bookings(business) for event in _build_events(business, booking)]


def _list_bookings(business: Business) -> list[FeedBooking]:
    item_names = (
        select(BookingItem.name)
        .where(BookingItem.booking_id == Booking.id)
        .order_by(BookingItem.sort, BookingItem.created_at)
        .scalar_subquery()
    )
    client_name = select(Client.name).where(Client.id == Booking.client_id).scalar_subquery()
    statement = (
        select(
            Booking.id,
            Booking.status,
            Booking.hold_rank,
            Booking.title,
            Booking.location_type,
            Booking.address,
            Booking.start_at,
            Booking.end_at,
            Booking.busy_start_at,
            Booking.busy_end_at,
            Booking.travel_after_min,
            Booking.sequence,
            Booking.updated_at,
            client_name,
            func.array(item_names),
        )
        .where(
            Booking.business_id == business.id,
            Booking.start_at.between(get_now() - PAST_PERIOD, get_now() + FUTURE_PERIOD),
            Booking.status.in_((*BLOCKING_STATUSES, BookingStatus.COMPLETED)),
            # An unpaid checkout expires long before a calendar app fetches the feed again.
            Booking.checkout_expires_at.is_(None),
        )
        .order_by(Booking.start_at, Booking.id)
        .limit(MAX_BOOKING_COUNT)
    )
    return [FeedBooking._make(row) for row in db.session.execute(statement).all()]


def _build_events(business: Business, booking: FeedBooking) -> Iterator[FeedEvent]:
    address = business.address if booking.location_type is LocationType.STUDIO else booking.address
    event = FeedEvent(
        uid=f"{booking.id}@brushbook",
        sequence=booking.sequence,
        updated_at=booking.updated_at,
        start_at=booking.start_at,
        end_at=booking.end_at,
        is_tentative=booking.status is BookingStatus.REQUESTED,
        summary=_build_summary(booking),
        location=", ".join(address.splitlines()),
        url=f"{get_config().public_url}/open/bookings/{booking.id}",
    )
    if booking.busy_start_at < booking.start_at:
        yield event._replace(
            uid=f"travel-before-{event.uid}",
            start_at=booking.busy_start_at,
            end_at=booking.start_at,
            summary=f"Travel to {booking.client_name}",
        )
    yield event
    if booking.travel_after_min:
        yield event._replace(
            uid=f"travel-after-{event.uid}",
            start_at=booking.busy_end_at - timedelta(minutes=booking.travel_after_min),
            end_at=booking.busy_end_at,
            summary=f"Travel from {booking.client_name}",
            location="",
        )


def _build_summary(booking: FeedBooking) -> str:
    summary = f"{booking.client_name}: {booking.title or describe_item_names(booking.item_names)}"
    if booking.status is not BookingStatus.REQUESTED:
        return summary
    label = "Request" if booking.hold_rank is None else HOLD_LABEL_BY_RANK.get(booking.hold_rank, "Hold")
    return f"{label} · {summary}"
