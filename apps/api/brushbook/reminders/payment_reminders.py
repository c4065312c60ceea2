"""The reminders that a business's unpaid deposits and invoices call for today."""

from collections.abc import Iterator
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, and_, exists, or_, select

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.documents.models import Document, DocumentBooking, LineItem, LineSourceType
from brushbook.documents.parties import get_billing_email
from brushbook.documents.queries import IS_UNPAID_INVOICE
from brushbook.documents.statuses import DocumentStatus
from brushbook.reminders.contents import build_balance_content, build_deposit_content, build_overdue_content
from brushbook.reminders.due_reminder import CATCH_UP_PERIOD, DueReminder
from brushbook.reminders.hours import get_instant
from brushbook.reminders.models import ReminderSettings
from brushbook.reminders.paperwork_reminders import find_link_deposit_reminders

IS_UNINVOICED_QUOTE = and_(Document.stored_status == DocumentStatus.ACCEPTED, Document.invoice_id.is_(None))
HAS_ACTIVE_BOOKING = exists().where(
    DocumentBooking.document_id == Document.id,
    DocumentBooking.booking_id == Booking.id,
    Booking.status != BookingStatus.CANCELLED,
)
# A cancelled booking's document is followed up only if it bills the cancellation.
IS_STILL_OWED = or_(
    ~Document.booking_links.any(),
    HAS_ACTIVE_BOOKING,
    Document.line_items.any(LineItem.source_type == LineSourceType.CANCELLATION_FEE),
)


def find_payment_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    yield from _find_deposit_reminders(business, settings)
    yield from _find_balance_reminders(business, settings)
    yield from find_link_deposit_reminders(business, settings)


def find_overdue_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    last_due_date = business.today - timedelta(days=settings.overdue_days)
    is_due = Document.due_date.between(last_due_date - CATCH_UP_PERIOD, last_due_date)
    for invoice, recipient in _list_sent_documents(business, IS_UNPAID_INVOICE, is_due):
        if due_date := invoice.due_date:
            build_content = partial(build_overdue_content, invoice, due_date)
            yield DueReminder(f"overdue:{invoice.id}:{due_date}", recipient, build_content)


def _find_deposit_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    is_due = Document.deposit_due_date.between(business.today, business.today + timedelta(days=settings.payment_days))
    for document, recipient in _list_sent_documents(business, or_(IS_UNPAID_INVOICE, IS_UNINVOICED_QUOTE), is_due):
        due_date = document.deposit_due_date
        # The balance reminder covers a deposit that is due on the same day.
        if due_date and document.deposit_due_cents > 0 and not (document.is_invoice and document.due_date == due_date):
            build_content = partial(build_deposit_content, document, due_date)
            yield DueReminder(f"deposit:{document.id}:{due_date}", recipient, build_content)


def _find_balance_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    is_due = Document.due_date.between(business.today, business.today + timedelta(days=settings.payment_days))
    for invoice, recipient in _list_sent_documents(business, IS_UNPAID_INVOICE, is_due):
        if due_date := invoice.due_date:
            build_content = partial(build_balance_content, invoice, due_date)
            yield DueReminder(f"balance:{invoice.id}:{due_date}", recipient, build_content)


def _list_sent_documents(business: Business, *conditions: ColumnElement[bool]) -> Iterator[tuple[Document, str]]:
    """Yield each document that was sent before today and has a working link, with its recipient."""
    statement = select(Document).where(
        Document.business_id == business.id,
        Document.sent_at < get_instant(business.today, business.zone),
        Document.public_token.is_not(None),
        IS_STILL_OWED,
        *conditions,
    )
    for document in db.session.scalars(statement):
        if recipient := get_billing_email(document.client):
            yield document, recipient
