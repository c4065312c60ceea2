from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID


class ResultType(StrEnum):
    """In the order in which the groups are listed."""

    CLIENT = "client"
    PROJECT = "project"
    BOOKING = "booking"
    INVOICE = "invoice"
    QUOTE = "quote"
    SENT_DOCUMENT = "sent_document"
    INQUIRY = "inquiry"
    PAYMENT = "payment"
    EXPENSE = "expense"
    LOOK = "look"
    PORTFOLIO_ITEM = "portfolio_item"
    SERVICE = "service"
    TEMPLATE = "template"


@dataclass(frozen=True)
class Result:
    type: ResultType
    id: UUID
    title: str
    detail: str
    status: str | None = None
    dated_at: datetime | None = None
