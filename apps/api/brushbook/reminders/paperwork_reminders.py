"""The reminders that a business's unfinished contracts, forms and paperwork links call for today."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.documents.statuses import DocumentStatus
from brushbook.forms.links import StepKind, find_current_step, list_steps
from brushbook.forms.models import PaperworkLink, SentDocument, SentDocumentStatus
from brushbook.payments.deposits import get_booking_deposit
from brushbook.reminders.contents import build_booking_deposit_content, build_paperwork_content
from brushbook.reminders.due_reminder import CATCH_UP_PERIOD, DueReminder
from brushbook.reminders.hours import get_instant
from brushbook.reminders.models import ReminderSettings


def find_paperwork_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    yield from _find_link_reminders(business, settings)
    yield from _find_document_reminders(business, settings)


def find_link_deposit_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    """A deposit without a due date follows its link's timing and key, so that one link has one reminder."""
    for link, recipient, url in _list_due_links(business, settings):
        step = find_current_step(list_steps(link))
        if step is None or step.kind is not StepKind.DEPOSIT:
            continue
        deposit = get_booking_deposit(link.booking)
        if deposit.due_date is None:
            build_content = partial(build_booking_deposit_content, link.booking, deposit.due_cents, url)
            yield DueReminder(f"link:{link.id}", recipient, build_content)


def _find_link_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    for link, recipient, url in _list_due_links(business, settings):
        if documents := [step.sent_document for step in list_steps(link) if step.sent_document and not step.is_done]:
            yield DueReminder(f"link:{link.id}", recipient, partial(build_paperwork_content, business, documents, url))


def _find_document_reminders(business: Business, settings: ReminderSettings) -> Iterator[DueReminder]:
    is_link_step = exists().where(
        or_(PaperworkLink.contract_id == SentDocument.id, PaperworkLink.form_id == SentDocument.id)
    )
    statement = (
        select(SentDocument)
        .outerjoin(Booking, Booking.id == SentDocument.booking_id)
        .where(
            SentDocument.business_id == business.id,
            SentDocument.status.in_((SentDocumentStatus.SENT, SentDocumentStatus.VIEWED)),
            _build_due_filter(business, settings, SentDocument.sent_at),
            or_(Booking.id.is_(None), _build_upcoming_filter()),
            ~is_link_step,
        )
    )
    for document in db.session.scalars(statement):
        if document.public_url and (recipient := document.sent_to or document.client.email):
            build_content = partial(build_paperwork_content, business, [document], document.public_url)
            yield DueReminder(f"paperwork:{document.id}", recipient, build_content)


def _list_due_links(business: Business, settings: ReminderSettings) -> Iterator[tuple[PaperworkLink, str, str]]:
    """Yield each link with its recipient and its address."""
    statement = (
        select(PaperworkLink)
        .join(PaperworkLink.booking)
        .where(
            Booking.business_id == business.id,
            Booking.client_id == PaperworkLink.client_id,
            _build_upcoming_filter(),
            _build_due_filter(business, settings, PaperworkLink.sent_at),
        )
    )
    for link in db.session.scalars(statement):
        is_declined = link.quote is not None and link.quote.status not in (DocumentStatus.SENT, DocumentStatus.ACCEPTED)
        if link.public_url and not is_declined and (recipient := link.sent_to or link.booking.client.email):
            yield link, recipient, link.public_url


def _build_upcoming_filter() -> ColumnElement[bool]:
    return and_(Booking.status.in_((BookingStatus.REQUESTED, BookingStatus.CONFIRMED)), Booking.start_at > get_now())


def _build_due_filter(
    business: Business, settings: ReminderSettings, sent_at: InstrumentedAttribute[datetime]
) -> ColumnElement[bool]:
    """Due `paperwork_days` after `sent_at`, or on the day before the booking if that is sooner, but not on day 0."""
    zone, today = business.zone, business.today
    due_sent_date = today - timedelta(days=settings.paperwork_days)
    return and_(
        sent_at >= get_instant(due_sent_date - CATCH_UP_PERIOD, zone),
        sent_at < get_instant(today, zone),
        or_(
            sent_at < get_instant(due_sent_date + timedelta(days=1), zone),
            Booking.start_at < get_instant(today + timedelta(days=2), zone),
        ),
    )
