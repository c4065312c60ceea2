"""No reminder is scheduled ahead. What is due is derived from the current records, and again before each delivery."""

from collections.abc import Callable, Iterator
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.notifications.content import build_artist_mail, build_client_mail
from brushbook.notifications.models import OutboundMail
from brushbook.notifications.outbox import enqueue_mail
from brushbook.reminders.booking_reminders import find_appointment_reminders, find_summary_reminders
from brushbook.reminders.due_reminder import DueReminder
from brushbook.reminders.hours import get_next_check_time, is_sending_time
from brushbook.reminders.models import ReminderKind, ReminderSettings, SentReminder
from brushbook.reminders.paperwork_reminders import find_paperwork_reminders
from brushbook.reminders.payment_reminders import find_overdue_reminders, find_payment_reminders
from brushbook.reminders.settings import get_reminder_settings

MAX_BATCH_SIZE = 200
# Longer than any reminder stays due.
LOG_RETENTION = timedelta(days=90)

FINDER_BY_KIND: dict[ReminderKind, Callable[[Business, ReminderSettings], Iterator[DueReminder]]] = {
    ReminderKind.APPOINTMENT: find_appointment_reminders,
    ReminderKind.PAPERWORK: find_paperwork_reminders,
    ReminderKind.PAYMENT: find_payment_reminders,
    ReminderKind.OVERDUE: find_overdue_reminders,
    ReminderKind.SUMMARY: find_summary_reminders,
}


def enqueue_due_reminders() -> None:
    """A job. It checks each business once per sending hour; with none to check it costs one index lookup."""
    for _ in range(MAX_BATCH_SIZE):
        business = _claim_next_business()
        if business is None:
            return
        settings = get_reminder_settings(business)
        for kind in ReminderKind:
            for reminder in _list_due_reminders(business, settings, kind):
                if _insert_log_entry(business, kind, reminder):
                    enqueue_mail(_build_mail(business, kind, reminder))
        db.session.commit()


def refresh_reminder_mail(mail: OutboundMail) -> bool:
    """Rewrite `mail` from the current records, and return whether its reminder is still due.

    One that is not loses its log entry, so that it can be sent if it becomes due again.
    """
    entry = db.session.scalar(select(SentReminder).filter_by(business_id=mail.business_id, key=mail.reminder_key))
    if entry is None:
        return False
    business = db.session.get_one(Business, entry.business_id)
    due_reminders = _list_due_reminders(business, get_reminder_settings(business), entry.kind)
    reminder = next((each for each in due_reminders if each.key == entry.key), None)
    if reminder is None:
        db.session.delete(entry)
        return False
    current = _build_mail(business, entry.kind, reminder)
    mail.recipient, mail.reply_to = current.recipient, current.reply_to
    mail.subject, mail.text, mail.html = current.subject, current.text, current.html
    return True


def delete_old_reminder_entries() -> None:
    db.session.execute(delete(SentReminder).where(SentReminder.created_at < get_now() - LOG_RETENTION))


def _claim_next_business() -> Business | None:
    """Commit the next check time first, so that a business whose check fails does not block the others."""
    business = db.session.scalar(
        select(Business)
        .where(Business.reminder_check_at <= get_now())
        .order_by(Business.reminder_check_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if business is not None:
        # A bulk statement emits no socket event.
        db.session.execute(
            update(Business)
            .where(Business.id == business.id)
            .values(reminder_check_at=get_next_check_time(get_now(), business.zone), updated_at=business.updated_at)
        )
        db.session.commit()
    return business


def _list_due_reminders(business: Business, settings: ReminderSettings, kind: ReminderKind) -> list[DueReminder]:
    first_hour = settings.summary_hour if kind is ReminderKind.SUMMARY else settings.send_hour
    if not getattr(settings, f"{kind}_enabled") or not is_sending_time(get_now(), business.zone, first_hour):
        return []
    return list(FINDER_BY_KIND[kind](business, settings))


def _insert_log_entry(business: Business, kind: ReminderKind, reminder: DueReminder) -> bool:
    """Return False if an earlier or a concurrent run has the entry."""
    statement = insert(SentReminder).values(business_id=business.id, kind=kind, key=reminder.key)
    return db.session.scalar(statement.on_conflict_do_nothing().returning(SentReminder.id)) is not None


def _build_mail(business: Business, kind: ReminderKind, reminder: DueReminder) -> OutboundMail:
    content = reminder.build_content()
    is_for_artist = kind is ReminderKind.SUMMARY
    mail = (
        build_artist_mail(business, content)
        if is_for_artist
        else build_client_mail(business, reminder.recipient, content)
    )
    mail.reminder_key = reminder.key
    return mail
