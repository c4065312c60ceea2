"""The wording of reminders. None has notes, allergies or form answers."""

from collections.abc import Sequence
from datetime import date

from brushbook.bookings.descriptions import describe_services, list_booking_details
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.documents.mail import build_document_link
from brushbook.documents.models import Document
from brushbook.formatting import format_date, format_datetime, format_money, format_time_range, format_zone_name
from brushbook.forms.mail import PERSONAL_LINK_NOTE
from brushbook.forms.models import SentDocument
from brushbook.notifications.content import MailContent, MailLink

ALREADY_PAID_NOTE = "Already paid? Thank you. Please ignore this email, or reply to let us know."


def build_appointment_content(booking: Booking) -> MailContent:
    business = booking.business
    return MailContent(
        subject=f"Reminder: {format_datetime(booking.start_at, business, 'weekday')} with {business.name}",
        heading="See you soon",
        paragraphs=[f"Here’s a reminder of your booking with {business.name}."],
        details=list_booking_details(booking),
        link=MailLink("View your booking", booking.manage_url) if booking.manage_url else None,
        footnote="Need to change something? Reply to this email.",
    )


def build_paperwork_content(business: Business, documents: Sequence[SentDocument], url: str) -> MailContent:
    return MailContent(
        subject=f"Reminder: your paperwork for {business.name}",
        heading="A little paperwork is waiting",
        paragraphs=[f"{business.name} still needs this from you. It only takes a few minutes."],
        details=[("To sign" if document.is_contract else "To fill in", document.title) for document in documents],
        link=MailLink("Finish now", url),
        footnote=PERSONAL_LINK_NOTE,
    )


def build_booking_deposit_content(booking: Booking, due_cents: int, url: str) -> MailContent:
    business = booking.business
    return MailContent(
        subject=f"Reminder: your deposit for {business.name}",
        heading="Your deposit is due",
        paragraphs=[f"The deposit is the last step for your booking with {business.name}."],
        details=[("Deposit", format_money(due_cents, business)), *list_booking_details(booking)],
        link=MailLink("See how to pay", url),
        footnote=ALREADY_PAID_NOTE,
    )


def build_deposit_content(document: Document, due_date: date) -> MailContent:
    return _build_payment_content(document, "Your deposit is due soon", "Deposit", document.deposit_due_cents, due_date)


def build_balance_content(invoice: Document, due_date: date) -> MailContent:
    return _build_payment_content(invoice, "Your balance is due soon", "Balance", invoice.balance_cents, due_date)


def build_overdue_content(invoice: Document, due_date: date) -> MailContent:
    return _build_payment_content(invoice, "Your invoice is overdue", "Balance", invoice.balance_cents, due_date)


def build_summary_content(business: Business, day: date, bookings: Sequence[Booking]) -> MailContent:
    booking_count = f"{len(bookings)} {'booking' if len(bookings) == 1 else 'bookings'}"
    return MailContent(
        subject=f"Tomorrow: {booking_count} on {format_date(day, business, 'weekday')}",
        heading="Your day tomorrow",
        paragraphs=[f"You have {booking_count} on {format_date(day, business, 'weekday_long')}."],
        details=[
            (format_time_range(booking.start_at, booking.end_at, business), _describe_booking(booking))
            for booking in bookings
        ],
        footnote=f"Times are in {format_zone_name(business)}. Open the app for allergies and notes.",
    )


def _build_payment_content(
    document: Document, heading: str, amount_label: str, amount_cents: int, due_date: date
) -> MailContent:
    business = document.business
    return MailContent(
        subject=f"{heading}: {document.number} from {business.name}",
        heading=heading,
        paragraphs=[f"Here’s a friendly reminder about {document.type} {document.number} from {business.name}."],
        details=[
            (amount_label, format_money(amount_cents, business, document.currency)),
            ("Due date", format_date(due_date, business)),
        ],
        link=build_document_link(document),
        footnote=ALREADY_PAID_NOTE,
    )


def _describe_booking(booking: Booking) -> str:
    parts = (
        booking.client.name,
        booking.title or describe_services(booking),
        ", ".join(booking.address.splitlines()),
        f"{booking.travel_before_min} min travel" if booking.travel_before_min else "",
        "Not confirmed" if booking.status is BookingStatus.REQUESTED else "",
    )
    return " · ".join(filter(None, parts))
