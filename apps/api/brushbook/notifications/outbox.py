"""Mail is a row written in the request's transaction; `delivery` sends the due rows."""

from datetime import timedelta

from brushbook.database.session import db
from brushbook.notifications.models import OutboundMail

MAX_MAIL_AGE = timedelta(days=3)


def enqueue_mail(mail: OutboundMail) -> None:
    # Header values are single lines.
    mail.subject = " ".join(mail.subject.split())
    mail.sender_name = " ".join(mail.sender_name.split())
    mail.expires_at = mail.expires_at or mail.send_at + MAX_MAIL_AGE
    db.session.add(mail)
