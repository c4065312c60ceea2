"""The wording of booking mail. `{business}` and `{client}` are replaced by names."""

from typing import NamedTuple

from brushbook.bookings.events import BookingEvent


class MailText(NamedTuple):
    heading: str
    message: str


CLIENT_TEXTS = {
    BookingEvent.REQUESTED: MailText(
        "Your request is in", "{business} has your request. We’ll email you as soon as it’s confirmed."
    ),
    BookingEvent.CONFIRMED: MailText("Your booking is confirmed", "{business} looks forward to seeing you."),
    BookingEvent.CHANGED: MailText(
        "Your booking has changed", "Here are the new details of your time with {business}."
    ),
    BookingEvent.DECLINED: MailText(
        "Your request was declined", "Sorry, {business} can’t take this booking. Reply to ask about another time."
    ),
    BookingEvent.CANCELLED: MailText(
        "Your booking is cancelled", "This booking with {business} is cancelled. Reply if you have any questions."
    ),
    BookingEvent.UNCONFIRMED: MailText(
        "Your booking isn’t confirmed yet",
        "Please ignore the earlier confirmation. {business} still has your request, "
        "and we’ll email you when it’s confirmed.",
    ),
    BookingEvent.REOPENED: MailText(
        "Your request is open again",
        "Please ignore the last email. {business} has reopened your request, and we’ll email you when it’s confirmed.",
    ),
    BookingEvent.RESTORED: MailText(
        "Your booking is back on", "Please ignore the cancellation. Your booking with {business} is confirmed."
    ),
}

ARTIST_TEXTS = {
    BookingEvent.REQUESTED: MailText(
        "New request from {client}", "The time is held until you confirm or decline the request in the app."
    ),
    BookingEvent.CONFIRMED: MailText("Booking confirmed for {client}", "It’s in your Brushbook calendar."),
    BookingEvent.CHANGED: MailText("Booking changed for {client}", "Here are the new details."),
    BookingEvent.DECLINED: MailText("Request declined for {client}", "The time is free again."),
    BookingEvent.CANCELLED: MailText(
        "Booking cancelled for {client}", "The time is free again. Cancelling doesn’t refund any payment."
    ),
    BookingEvent.UNCONFIRMED: MailText("Confirmation undone for {client}", "The booking is a request again."),
    BookingEvent.REOPENED: MailText("Request reopened for {client}", "It’s waiting for your answer again."),
    BookingEvent.RESTORED: MailText("Booking restored for {client}", "It’s back in your Brushbook calendar."),
}
