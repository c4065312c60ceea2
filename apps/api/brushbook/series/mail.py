"""One mail for many bookings of a series, which were saved with `notify_client=false`."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from brushbook.bookings.calendar_file import build_client_calendar_file
from brushbook.bookings.descriptions import describe_location, describe_services
from brushbook.bookings.mail import build_client_link, enqueue_with_calendar_file
from brushbook.bookings.mail_texts import MailText
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BLOCKING_STATUSES, BookingStatus
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.formatting import format_date, format_time_range, format_zone_name
from brushbook.notifications.content import MailContent, build_client_mail
from brushbook.series.models import Series


class SeriesEvent(StrEnum):
    BOOKED = "booked"
    CHANGED = "changed"
    CANCELLED = "cancelled"


TEXT_BY_EVENT = {
    SeriesEvent.BOOKED: MailText("Your regular appointments", "{business} has booked these times for you."),
    SeriesEvent.CHANGED: MailText(
        "Your regular appointments have changed", "Here are the new details of your times with {business}."
    ),
    SeriesEvent.CANCELLED: MailText(
        "Your regular appointments are cancelled",
        "These times with {business} are cancelled. Reply if you have any questions.",
    ),
}


def mail_series_event(series: Series, event: SeriesEvent, start_at: datetime) -> None:
    bookings = _list_mailed_bookings(series, event, start_at)
    email = bookings[0].client.email if bookings else None
    if email:
        mail = build_client_mail(bookings[0].business, email, _build_content(bookings, event))
        enqueue_with_calendar_file(mail, build_client_calendar_file(*bookings))


def _list_mailed_bookings(series: Series, event: SeriesEvent, start_at: datetime) -> Sequence[Booking]:
    statuses = (BookingStatus.CANCELLED,) if event is SeriesEvent.CANCELLED else BLOCKING_STATUSES
    return db.session.scalars(
        select(Booking)
        .where(
            Booking.series_id == series.id,
            Booking.client_id == series.client_id,
            Booking.status.in_(statuses),
            Booking.start_at >= max(start_at, get_now()),
        )
        .options(selectinload(Booking.items))
        .order_by(Booking.start_at)
    ).all()


def _build_content(bookings: Sequence[Booking], event: SeriesEvent) -> MailContent:
    first, text = bookings[0], TEXT_BY_EVENT[event]
    business = first.business
    time_rows = [
        (format_date(each.start_at, business, "weekday"), format_time_range(each.start_at, each.end_at, business))
        for each in bookings
    ]
    return MailContent(
        subject=f"{text.heading}, from {format_date(first.start_at, business, 'weekday')}",
        heading=text.heading,
        paragraphs=[text.message.format(business=business.name)],
        details=[("What", describe_services(first)), ("Where", describe_location(first)), *time_rows],
        link=build_client_link(first),
        footnote=f"Times are in {format_zone_name(business)}. Open the attached file to update your calendar.",
    )
