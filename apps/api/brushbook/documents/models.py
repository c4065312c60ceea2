from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, Select, SQLColumnExpression, String, UniqueConstraint, select, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.config import get_config
from brushbook.database.base import Base, BusinessRecord, Cents, ChildRecord
from brushbook.documents.statuses import LOCKED_STATUSES, UNPAID_STATUSES, DocumentStatus, DocumentType
from brushbook.documents.totals import calculate_line_amount
from brushbook.search.columns import build_search_column, build_search_index
from brushbook.tokens import generate_token

UNPAID_INVOICE_PREDICATE = text("type = 'invoice' AND stored_status IN ('sent', 'partially_paid')")


class InvoiceSettings(BusinessRecord):
    """One row per business, with the business's id."""

    __tablename__ = "invoice_settings"

    address: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str] = mapped_column(default="")
    payment_instructions: Mapped[str] = mapped_column(default="")
    default_net_days: Mapped[int] = mapped_column(default=14)
    default_notes: Mapped[str] = mapped_column(default="")
    next_invoice_number: Mapped[int] = mapped_column(default=1)
    next_quote_number: Mapped[int] = mapped_column(default=1)
    # The highest numbers ever assigned. They outlive deleted documents, so that no number is reused.
    last_invoice_number: Mapped[int] = mapped_column(default=0)
    last_quote_number: Mapped[int] = mapped_column(default=0)


class LineSourceType(StrEnum):
    BOOKING = "booking"
    EXPENSE = "expense"
    CANCELLATION_FEE = "cancellation_fee"


class LineItem(ChildRecord):
    __tablename__ = "line_items"

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"), index=True)
    description: Mapped[str]
    qty: Mapped[Decimal] = mapped_column(Numeric(10, 3), default=Decimal(1))
    unit_cents: Mapped[Cents]
    # The record that this line bills; see `line_sources`.
    source_type: Mapped[LineSourceType | None]
    source_id: Mapped[UUID | None] = mapped_column(index=True)

    @property
    def amount_cents(self) -> int:
        return calculate_line_amount(self.qty, self.unit_cents)


class DocumentBooking(Base):
    __tablename__ = "document_bookings"

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sort: Mapped[int] = mapped_column(default=0)


class Document(BusinessRecord):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("business_id", "type", "number"),
        Index(None, "business_id", "type", "created_at", "id"),
        Index(None, "business_id", "type", "stored_status", "created_at", "id"),
        Index(None, "client_id", "created_at"),
        build_search_index("documents"),
        Index(
            "ix_documents_unpaid",
            "business_id",
            "due_date",
            "id",
            postgresql_include=["balance_cents"],
            postgresql_where=UNPAID_INVOICE_PREDICATE,
        ),
        Index(
            "ix_documents_unpaid_newest", "business_id", "created_at", "id", postgresql_where=UNPAID_INVOICE_PREDICATE
        ),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    type: Mapped[DocumentType] = mapped_column(default=DocumentType.INVOICE)
    number: Mapped[str]
    # Never `overdue` or `expired`: `status` derives those from today's date.
    stored_status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.DRAFT)
    currency: Mapped[str] = mapped_column(String(3))
    # Null while the link is revoked.
    public_token: Mapped[str | None] = mapped_column(unique=True, default=generate_token)
    # An invoice's source quote, and the invoice that a quote was converted to.
    quote_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)

    po_number: Mapped[str] = mapped_column(default="")
    bill_to_name: Mapped[str] = mapped_column(default="")
    bill_to_address: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = build_search_column("number", "replace(number, '-', '')", "po_number")
    # `parties.Party` values, frozen when the document leaves `draft`.
    issuer_snapshot: Mapped[dict[str, Any]] = mapped_column(default=dict)
    recipient_snapshot: Mapped[dict[str, Any]] = mapped_column(default=dict)

    issue_date: Mapped[date | None]
    # When set, `due_date` is `issue_date` plus this many days.
    net_days: Mapped[int | None]
    due_date: Mapped[date | None]
    deposit_due_date: Mapped[date | None]
    # The last day on which a quote can be accepted.
    expiry_date: Mapped[date | None]
    sent_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]
    answered_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]

    discount_rate_bp: Mapped[Decimal | None] = mapped_column(Numeric(6, 1))
    discount_cents: Mapped[Cents] = mapped_column(default=0)
    tax_rate_bp: Mapped[Decimal] = mapped_column(Numeric(6, 1), default=Decimal(0))
    deposit_percent: Mapped[int | None]
    deposit_cents: Mapped[Cents] = mapped_column(default=0)
    # Derived by `content.update_totals` and `balances.update_balance`.
    subtotal_cents: Mapped[Cents] = mapped_column(default=0)
    tax_cents: Mapped[Cents] = mapped_column(default=0)
    total_cents: Mapped[Cents] = mapped_column(default=0)
    paid_cents: Mapped[Cents] = mapped_column(default=0)
    credit_cents: Mapped[Cents] = mapped_column(default=0)
    balance_cents: Mapped[Cents] = mapped_column(default=0)

    business: Mapped[Business] = relationship()
    client: Mapped[Client] = relationship()
    line_items: Mapped[list[LineItem]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(LineItem.sort, LineItem.created_at)
    )
    booking_links: Mapped[list[DocumentBooking]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=DocumentBooking.sort
    )

    @property
    def status(self) -> DocumentStatus:
        if self.stored_status not in UNPAID_STATUSES:
            return self.stored_status
        if self.is_invoice and self.due_date is not None and self.due_date < self.business.today:
            return DocumentStatus.OVERDUE
        if not self.is_invoice and self.expiry_date is not None and self.expiry_date < self.business.today:
            return DocumentStatus.EXPIRED
        return self.stored_status

    @property
    def is_invoice(self) -> bool:
        return self.type is DocumentType.INVOICE

    @property
    def is_draft(self) -> bool:
        return self.stored_status is DocumentStatus.DRAFT

    @property
    def is_locked(self) -> bool:
        return self.stored_status in LOCKED_STATUSES

    @property
    def title(self) -> str:
        return f"{self.type.capitalize()} {self.number}"

    @property
    def booking_ids(self) -> list[UUID]:
        return [link.booking_id for link in self.booking_links]

    @property
    def booking_id(self) -> UUID | None:
        return next(iter(self.booking_ids), None)

    @property
    def deposit_due_cents(self) -> int:
        """The part of the deposit that is still to pay."""
        return max(0, self.deposit_cents - self.paid_cents - self.credit_cents)

    @property
    def totals_cents(self) -> dict[str, int]:
        return {
            "subtotal": self.subtotal_cents,
            "discount": self.discount_cents,
            "tax": self.tax_cents,
            "total": self.total_cents,
            "paid": self.paid_cents,
            "balance": self.balance_cents,
        }

    @property
    def public_url(self) -> str | None:
        if self.is_draft or self.public_token is None:
            return None
        return f"{get_config().public_url}/pay/{self.public_token}"


def select_source_invoice_id(
    source_type: LineSourceType, source_id: UUID | SQLColumnExpression[UUID] | None
) -> Select[UUID]:
    """Select the invoice that bills a source. A draft does; a void invoice or a quote does not."""
    return (
        select(Document.id)
        .join(Document.line_items)
        .where(LineItem.source_type == source_type, LineItem.source_id == source_id)
        .where(Document.type == DocumentType.INVOICE, Document.stored_status != DocumentStatus.VOID)
    )
