"""The records that search finds besides clients."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    cast,
    func,
    literal,
    null,
    select,
    true,
)

from brushbook.bookings.models import Booking, PartyMember
from brushbook.clients.models import Client
from brushbook.database.base import BusinessRecord
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentType
from brushbook.expenses.models import Expense
from brushbook.forms.models import SentDocument, Template
from brushbook.inquiries.models import Inquiry
from brushbook.looks.models import Look
from brushbook.payments.models import Payment
from brushbook.portfolio.models import PortfolioItem
from brushbook.projects.models import Project
from brushbook.search.results import ResultType
from brushbook.services.models import Service


@dataclass(frozen=True)
class Source:
    """Rows of `model`, found by `search_text` and, if `client_id` is given, by their client."""

    result_type: ResultType
    model: type[BusinessRecord]
    search_text: SQLColumnExpression[str]
    title: SQLColumnExpression[Any]
    detail: SQLColumnExpression[Any] = field(default_factory=lambda: literal(""))
    dated_at: SQLColumnExpression[date] | SQLColumnExpression[datetime] = field(
        default_factory=lambda: cast(null(), DateTime(timezone=True))
    )
    status: SQLColumnExpression[Any] = field(default_factory=null)
    condition: ColumnElement[bool] = field(default_factory=true)
    client_id: SQLColumnExpression[UUID] | None = None


def _select_client_name(client_id: SQLColumnExpression[UUID]) -> SQLColumnExpression[str]:
    # Unlike a join, a subquery runs only for the rows within the limit.
    return select(Client.name).where(Client.id == client_id).scalar_subquery()


def _select_look_person_name() -> SQLColumnExpression[str]:
    member_name = select(PartyMember.name).where(PartyMember.id == Look.party_member_id).scalar_subquery()
    client_name = select(_select_client_name(Booking.client_id)).where(Booking.id == Look.booking_id).scalar_subquery()
    return func.coalesce(member_name, client_name)


def _fold_column(column: SQLColumnExpression[str]) -> SQLColumnExpression[str]:
    """The search text of a table whose size does not grow with the bookings, and which needs no index."""
    return func.fold_text(literal(" ") + column)


SOURCES = (
    Source(
        ResultType.PROJECT,
        Project,
        search_text=Project.search_text,
        title=Project.title,
        detail=_select_client_name(Project.client_id),
        dated_at=Project.created_at,
    ),
    Source(
        ResultType.BOOKING,
        Booking,
        search_text=PartyMember.search_text,
        title=_select_client_name(Booking.client_id),
        detail=PartyMember.name,
        dated_at=Booking.start_at,
        status=Booking.status,
        condition=PartyMember.booking_id == Booking.id,
    ),
    Source(
        ResultType.BOOKING,
        Booking,
        search_text=Booking.search_text,
        title=_select_client_name(Booking.client_id),
        detail=Booking.address,
        dated_at=Booking.start_at,
        status=Booking.status,
        client_id=Booking.client_id,
    ),
    Source(
        ResultType.INVOICE,
        Document,
        search_text=Document.search_text,
        title=Document.number,
        detail=_select_client_name(Document.client_id),
        dated_at=Document.created_at,
        condition=Document.type == DocumentType.INVOICE,
        client_id=Document.client_id,
    ),
    Source(
        ResultType.QUOTE,
        Document,
        search_text=Document.search_text,
        title=Document.number,
        detail=_select_client_name(Document.client_id),
        dated_at=Document.created_at,
        condition=Document.type == DocumentType.QUOTE,
        client_id=Document.client_id,
    ),
    Source(
        ResultType.SENT_DOCUMENT,
        SentDocument,
        search_text=SentDocument.search_text,
        title=SentDocument.title,
        detail=_select_client_name(SentDocument.client_id),
        dated_at=SentDocument.created_at,
        status=SentDocument.status,
        client_id=SentDocument.client_id,
    ),
    Source(
        ResultType.INQUIRY,
        Inquiry,
        search_text=Inquiry.search_text,
        title=Inquiry.name,
        detail=Inquiry.venue,
        dated_at=Inquiry.date,
    ),
    Source(
        ResultType.PAYMENT,
        Payment,
        search_text=Payment.search_text,
        title=_select_client_name(Payment.client_id),
        detail=Payment.provider_ref,
        dated_at=Payment.paid_at,
    ),
    Source(
        ResultType.EXPENSE,
        Expense,
        search_text=Expense.search_text,
        title=Expense.description,
        dated_at=Expense.date,
    ),
    Source(
        ResultType.LOOK,
        Look,
        search_text=Look.search_text,
        title=func.coalesce(func.nullif(Look.title, ""), Look.character),
        detail=_select_look_person_name(),
        dated_at=Look.created_at,
    ),
    Source(
        ResultType.PORTFOLIO_ITEM,
        PortfolioItem,
        search_text=_fold_column(PortfolioItem.caption),
        title=PortfolioItem.caption,
    ),
    Source(ResultType.SERVICE, Service, search_text=_fold_column(Service.name), title=Service.name),
    Source(ResultType.TEMPLATE, Template, search_text=_fold_column(Template.title), title=Template.title),
)
