"""The records that search finds besides clients."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, null, true

from brushbook.bookings.models import Booking, PartyMember
from brushbook.clients.models import Client
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentType
from brushbook.forms.models import SentDocument, TemplateType
from brushbook.projects.models import Project
from brushbook.search.results import ResultType


@dataclass(frozen=True)
class Source:
    """Rows of `model`, found by `search_text` or by their client. `title` or `detail` may be `Client.name`."""

    result_type: ResultType
    model: type[Booking | Document | Project | SentDocument]
    search_text: SQLColumnExpression[str]
    title: SQLColumnExpression[Any]
    detail: SQLColumnExpression[Any]
    dated_at: SQLColumnExpression[datetime]
    status: SQLColumnExpression[Any] = field(default_factory=null)
    condition: ColumnElement[bool] = field(default_factory=true)
    matches_by_client: bool = True


SOURCES = (
    Source(
        ResultType.PROJECT,
        Project,
        search_text=Project.search_text,
        title=Project.title,
        detail=Client.name,
        dated_at=Project.created_at,
        matches_by_client=False,
    ),
    Source(
        ResultType.BOOKING,
        Booking,
        search_text=PartyMember.search_text,
        title=Client.name,
        detail=PartyMember.name,
        dated_at=Booking.start_at,
        status=Booking.status,
        condition=PartyMember.booking_id == Booking.id,
        matches_by_client=False,
    ),
    Source(
        ResultType.BOOKING,
        Booking,
        search_text=Booking.search_text,
        title=Client.name,
        detail=Booking.address,
        dated_at=Booking.start_at,
        status=Booking.status,
    ),
    Source(
        ResultType.INVOICE,
        Document,
        search_text=Document.search_text,
        title=Document.number,
        detail=Client.name,
        dated_at=Document.created_at,
        condition=Document.type == DocumentType.INVOICE,
    ),
    Source(
        ResultType.QUOTE,
        Document,
        search_text=Document.search_text,
        title=Document.number,
        detail=Client.name,
        dated_at=Document.created_at,
        condition=Document.type == DocumentType.QUOTE,
    ),
    Source(
        ResultType.CONTRACT,
        SentDocument,
        search_text=SentDocument.search_text,
        title=SentDocument.title,
        detail=Client.name,
        dated_at=SentDocument.created_at,
        status=SentDocument.status,
        condition=SentDocument.type == TemplateType.CONTRACT,
    ),
)
