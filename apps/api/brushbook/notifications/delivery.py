"""The worker's side of the outbox."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from brushbook.activity.recording import record_undeliverable_mail
from brushbook.adapters import get_adapters
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.notifications.mailer import MailRejectedError
from brushbook.notifications.models import OutboundMail
from brushbook.reminders.operations import refresh_reminder_mail

MAX_BATCH_SIZE = 100
MAX_RETRY_DELAY_S = 300


def send_due_mail() -> None:
    for _ in range(MAX_BATCH_SIZE):
        mail = db.session.scalar(
            select(OutboundMail)
            .where(OutboundMail.send_at <= get_now())
            .order_by(OutboundMail.send_at, OutboundMail.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return
        _attempt_delivery(mail)
        db.session.commit()


def _attempt_delivery(mail: OutboundMail) -> None:
    if mail.reminder_key is not None and not refresh_reminder_mail(mail):
        db.session.delete(mail)
        return
    if mail.expires_at is not None and mail.expires_at < get_now():
        _discard_undeliverable_mail(mail, "expired")
        return
    try:
        get_adapters().mailer.send_mail(mail)
    except (MailRejectedError, ValueError) as error:
        _discard_undeliverable_mail(mail, type(error).__name__)
    except OSError as error:
        mail.attempt_count += 1
        mail.send_at = get_now() + timedelta(seconds=min(2**mail.attempt_count, MAX_RETRY_DELAY_S))
        current_app.logger.warning("Mail id=%s failed (%s) and will be retried", mail.id, type(error).__name__)
    else:
        db.session.delete(mail)


def _discard_undeliverable_mail(mail: OutboundMail, reason: str) -> None:
    current_app.logger.warning("Mail id=%s is undeliverable: %s", mail.id, reason)
    record_undeliverable_mail(mail)
    db.session.delete(mail)
