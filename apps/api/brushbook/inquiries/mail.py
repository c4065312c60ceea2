from datetime import datetime, time

from brushbook.businesses.models import Business
from brushbook.formatting import format_date, format_time
from brushbook.inquiries.models import Inquiry
from brushbook.notifications.content import MailContent, build_artist_mail, build_client_mail
from brushbook.notifications.outbox import enqueue_mail


def mail_new_inquiry(business: Business, inquiry: Inquiry) -> None:
    summary = f"{inquiry.name} asked about {format_date(inquiry.date, business)}"
    hour, minute = divmod(inquiry.ready_by_min, 60)
    details = [
        ("Ready by", format_time(datetime.combine(inquiry.date, time(hour, minute), business.zone), business)),
        ("People", str(inquiry.headcount)),
        ("Venue", inquiry.venue),
        ("Email", inquiry.email),
        ("Phone", inquiry.phone),
        ("Their message", inquiry.message),
    ]
    content = MailContent(
        subject=summary,
        heading=summary,
        paragraphs=["Open Brushbook to see what else is on that day, then book it with a quote or decline."],
        details=[(label, value) for label, value in details if value],
    )
    mail = build_artist_mail(business, content)
    mail.reply_to = inquiry.email
    enqueue_mail(mail)


def mail_decline(business: Business, inquiry: Inquiry, message: str) -> None:
    summary = f"About {format_date(inquiry.date, business)}"
    paragraphs = [line for line in message.splitlines() if line.strip()]
    content = MailContent(subject=summary, heading=summary, paragraphs=paragraphs)
    enqueue_mail(build_client_mail(business, inquiry.email, content))
