"""Lists and sums. They read the stored totals, and compare dates for `overdue` and `expired`."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import joinedload, selectinload

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.documents.balances import build_booking_filter
from brushbook.documents.models import Document, DocumentBooking
from brushbook.documents.statuses import UNPAID_STATUSES, DocumentStatus, DocumentType
from brushbook.payments.models import RECEIVED_STATUSES, Payment
from brushbook.projects.models import Project
from brushbook.sync.edits import Values

IS_UNPAID_INVOICE = and_(Document.type == DocumentType.INVOICE, Document.stored_status.in_(UNPAID_STATUSES))


@dataclass(frozen=True)
class UnpaidSummary:
    unpaid_count: int
    unpaid_cents: int
    overdue_count: int
    overdue_cents: int


@dataclass(frozen=True)
class ClientFigures:
    spend_cents: int
    balance_cents: int


def list_documents(business: Business, query: Values) -> Page[Document]:
    statement = (
        select(Document)
        .where(Document.business_id == business.id)
        .options(joinedload(Document.client), selectinload(Document.line_items), selectinload(Document.booking_links))
    )
    if "type" in query:
        statement = statement.where(Document.type == query["type"])
    if "status" in query:
        statement = statement.where(or_(*(_build_status_filter(status, business.today) for status in query["status"])))
    if "client_id" in query:
        statement = statement.where(Document.client_id == get_record_or_404(Client, business, query["client_id"]).id)
    if "booking_id" in query:
        statement = statement.where(build_booking_filter(get_record_or_404(Booking, business, query["booking_id"]).id))
    if "project_id" in query:
        statement = statement.where(_build_project_filter(get_record_or_404(Project, business, query["project_id"])))
    if "bookings_start_at" in query:
        statement = statement.where(_build_booking_range_filter(business, query))
    if query["unpaid"]:
        # An invoice that has left `draft` always has a due date.
        return paginate(statement.where(IS_UNPAID_INVOICE), (Document.due_date, Document.id), query)
    return paginate(statement, (Document.created_at, Document.id), query, descending=True)


def summarize_unpaid_invoices(business: Business) -> UnpaidSummary:
    is_overdue = Document.due_date < business.today
    row = db.session.execute(
        select(
            func.count(),
            func.sum(Document.balance_cents),
            func.count().filter(is_overdue),
            func.sum(Document.balance_cents).filter(is_overdue),
        ).where(Document.business_id == business.id, IS_UNPAID_INVOICE)
    ).one()
    return UnpaidSummary(*(int(value or 0) for value in row))


def calculate_client_figures(client: Client) -> ClientFigures:
    spend = select(func.sum(Payment.amount_cents + Payment.tip_cents - Payment.refunded_cents)).where(
        Payment.client_id == client.id, Payment.status.in_(RECEIVED_STATUSES)
    )
    balance = select(func.sum(Document.balance_cents)).where(Document.client_id == client.id, IS_UNPAID_INVOICE)
    row = db.session.execute(select(spend.scalar_subquery(), balance.scalar_subquery())).one()
    return ClientFigures(*(int(value or 0) for value in row))


def _build_project_filter(project: Project) -> ColumnElement[bool]:
    return Document.id.in_(select(DocumentBooking.document_id).join(Booking).where(Booking.project_id == project.id))


def _build_booking_range_filter(business: Business, query: Values) -> ColumnElement[bool]:
    document_ids = (
        select(DocumentBooking.document_id)
        .join(Booking)
        .where(Booking.business_id == business.id, Booking.start_at >= query["bookings_start_at"])
    )
    if "bookings_end_at" in query:
        document_ids = document_ids.where(Booking.start_at < query["bookings_end_at"])
    return Document.id.in_(document_ids)


def _build_status_filter(status: DocumentStatus, today: date) -> ColumnElement[bool]:
    """The SQL form of `Document.status`."""
    is_overdue = and_(IS_UNPAID_INVOICE, Document.due_date < today)
    is_expired = and_(
        Document.type == DocumentType.QUOTE, Document.stored_status == DocumentStatus.SENT, Document.expiry_date < today
    )
    if status is DocumentStatus.OVERDUE:
        return is_overdue
    if status is DocumentStatus.EXPIRED:
        return is_expired
    if status in UNPAID_STATUSES:
        return and_(Document.stored_status == status, or_(is_overdue, is_expired).is_not(True))
    return Document.stored_status == status
