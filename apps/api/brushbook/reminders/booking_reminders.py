"""The appointment reminders and the summary of tomorrow that a business's bookings call for today."""

from collections.abc import Iterator
from datetime import timedelta
from functools import partial

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from brushbook.bookings.models import Booking, BookingKind
from brushbook.bookings.statuses import BLOCKING_STATUSES, BookingStatus
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.reminders.contents import build_appointment_content, build_summary_content
from brushbook.reminders.due_reminder import DueReminder
from brushbook.reminders.hours import get_instant
from brushbook.reminders.models import ReminderSettings


def find_appointment_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    """A booking made today has just had its confirmation, and a production sets its own call times."""
    zone, today = business.zone, business.today
    statement = _select_bookings(business).where(
        Booking.status == BookingStatus.CONFIRMED,
        Booking.kind != BookingKind.PRODUCTION,
        Booking.start_at > get_now(),
        Booking.start_at < get_instant(today + timedelta(days=settings.appointment_days + 1), zone),
        Booking.created_at < get_instant(today, zone),
    )
    for booking in db.session.scalars(statement):
        if booking.client.email:
            key = f"appointment:{booking.id}:{booking.client_id}:{booking.start_at.astimezone(zone).date()}"
            yield DueReminder(key, booking.client.email, partial(build_appointment_content, booking))


def find_summary_reminders(business: Business, _settings: ReminderSettings) -> Iterator[DueReminder]:
    tomorrow = business.today + timedelta(days=1)
    statement = _select_bookings(business).where(
        Booking.status.in_(BLOCKING_STATUSES),
        Booking.checkout_expires_at.is_(None),
        Booking.start_at >= get_instant(tomorrow, business.zone),
        Booking.start_at < get_instant(tomorrow + timedelta(days=1), business.zone),
    )
    if bookings := db.session.scalars(statement).all():
        build_content = partial(build_summary_content, business, tomorrow, bookings)
        yield DueReminder(f"summary:{tomorrow}", business.owner.email, build_content)


def _select_bookings(business: Business) -> Select[Booking]:
    statement = select(Booking).where(Booking.business_id == business.id)
    return statement.options(joinedload(Booking.client)).order_by(Booking.start_at, Booking.created_at)
