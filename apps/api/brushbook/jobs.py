"""Periodic jobs. Each reads its due rows from the database, so a repeated or missed run is harmless."""

from collections.abc import Callable
from datetime import timedelta

from brushbook.accounts.cleanup import delete_expired_credentials
from brushbook.activity.operations import delete_old_activities
from brushbook.card_payments.reconciliation import reconcile_checkouts
from brushbook.exports.builder import build_pending_export
from brushbook.exports.operations import delete_expired_exports
from brushbook.forms.mail import mail_signed_copies
from brushbook.media.cleanup import delete_orphaned_files, delete_orphaned_media
from brushbook.notifications.delivery import send_due_mail
from brushbook.plans.renewals import update_plans
from brushbook.reminders.operations import delete_old_reminder_entries, enqueue_due_reminders
from brushbook.sync.idempotency import delete_expired_responses

JOB_INTERVALS: dict[Callable[[], None], timedelta] = {
    build_pending_export: timedelta(seconds=2),
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_exports: timedelta(hours=1),
    delete_expired_responses: timedelta(hours=1),
    delete_old_activities: timedelta(hours=6),
    delete_old_reminder_entries: timedelta(hours=6),
    delete_orphaned_files: timedelta(hours=6),
    delete_orphaned_media: timedelta(hours=1),
    enqueue_due_reminders: timedelta(seconds=10),
    mail_signed_copies: timedelta(seconds=2),
    reconcile_checkouts: timedelta(seconds=30),
    send_due_mail: timedelta(seconds=1),
    update_plans: timedelta(minutes=5),
}
