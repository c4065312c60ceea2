"""Mails a booking's events to its client and artist, with the calendar file."""

from brushbook.activity.recording import record_booking_activity
from brushbook.bookings import calendar_file
from brushbook.bookings.descriptions import list_booking_details
from brushbook.bookings.events import Actor, BookingEvent, find_event
from brushbook.bookings.mail_texts import ARTIST_TEXTS, CLIENT_TEXTS
from brushbook.bookings.models import Booking, BookingSource
from brushbook.bookings.statuses import BookingStatus
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.formatting import format_datetime
from brushbook.notifications.content import MailContent, MailLink, build_artist_mail, build_client_mail
from brushbook.notifications.models import MailAttachment, OutboundMail
from brushbook.notifications.outbox import enqueue_mail


def notify_status_change(booking: Booking, previous_status: BookingStatus | None, actor: Actor) -> None:
    """`previous_status` is None for a new booking. A hold is the artist's own until it is confirmed."""
    event = find_event(previous_status, booking.status, actor)
    is_hold = booking.hold_rank is not None and BookingStatus.CONFIRMED not in (previous_status, booking.status)
    if event is not None and not is_hold:
        _report_event(booking, event, actor)


def notify_details_change(booking: Booking, actor: Actor) -> None:
    is_request = booking.status is BookingStatus.REQUESTED and booking.hold_rank is None
    if is_request or booking.status is BookingStatus.CONFIRMED:
        _report_event(booking, BookingEvent.CHANGED, actor)


def _report_event(booking: Booking, event: BookingEvent, actor: Actor) -> None:
    if booking.is_awaiting_checkout:
        return
    if actor is Actor.CLIENT:
        record_booking_activity(booking, event)
    if booking.start_at <= get_now():
        return
    if booking.client.email:
        mail = build_client_mail(booking.business, booking.client.email, _build_client_content(booking, event))
        enqueue_with_calendar_file(mail, calendar_file.build_client_calendar_file(booking))
    # The artist gets no mail about a booking that they both entered and changed themselves.
    if actor is Actor.CLIENT or booking.source is BookingSource.PAGE:
        mail = build_artist_mail(booking.business, _build_artist_content(booking, event, actor))
        mail.reply_to = booking.client.email
        enqueue_with_calendar_file(mail, calendar_file.build_artist_calendar_file(booking))


def _build_client_content(booking: Booking, event: BookingEvent) -> MailContent:
    text = CLIENT_TEXTS[event]
    is_cancelled = booking.status is BookingStatus.CANCELLED
    return MailContent(
        subject=_build_subject(booking, text.heading),
        heading=text.heading,
        paragraphs=[text.message.format(business=booking.business.name)],
        details=list_booking_details(booking),
        link=build_client_link(booking),
        footnote=f"Open the attached file to {'update' if is_cancelled else 'add this to'} your calendar.",
    )


def build_client_link(booking: Booking) -> MailLink | None:
    if booking.status is BookingStatus.CANCELLED:
        return MailLink("Book another time", booking.business.page_url) if booking.business.published else None
    return MailLink("View your booking", booking.manage_url) if booking.manage_url else None


def _build_artist_content(booking: Booking, event: BookingEvent, actor: Actor) -> MailContent:
    text = ARTIST_TEXTS[event]
    heading = text.heading.format(client=booking.client.name)
    return MailContent(
        subject=_build_subject(booking, heading),
        heading=heading,
        paragraphs=[text.message],
        details=list_booking_details(booking),
        link=MailLink("Open in Brushbook", f"{get_config().public_url}/open/bookings/{booking.id}"),
        footnote=f"{booking.client.name} did this online." if actor is Actor.CLIENT else "",
    )


def _build_subject(booking: Booking, heading: str) -> str:
    return f"{heading}: {format_datetime(booking.start_at, booking.business, 'weekday')}"


def enqueue_with_calendar_file(mail: OutboundMail, content: bytes) -> None:
    mail.attachments.append(
        MailAttachment(
            filename=calendar_file.CALENDAR_FILENAME, content_type=calendar_file.CALENDAR_MIMETYPE, content=content
        )
    )
    enqueue_mail(mail)
