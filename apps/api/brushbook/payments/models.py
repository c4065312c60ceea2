from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.card_payments.gateway import DisputeStatus
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.database.base import BusinessRecord, Cents
from brushbook.documents.models import Document
from brushbook.search.columns import build_search_column, build_search_index


class PaymentProvider(StrEnum):
    STRIPE = "stripe"
    PAYPAL = "paypal"
    MANUAL = "manual"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    CARD = "card"
    CHECK = "check"
    PAYPAL = "paypal"
    OTHER = "other"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"
    REVERSED = "reversed"


class PaymentFlag(StrEnum):
    """Why a card payment needs the artist's attention."""

    OVERPAID = "overpaid"
    SLOT_TAKEN = "slot_taken"
    BOOKING_CANCELLED = "booking_cancelled"


RECEIVED_STATUSES = (PaymentStatus.SUCCEEDED, PaymentStatus.REFUNDED)
METHOD_LABELS = {
    PaymentMethod.CASH: "Cash",
    PaymentMethod.TRANSFER: "Bank transfer",
    PaymentMethod.CARD: "Card",
    PaymentMethod.CHECK: "Check",
    PaymentMethod.PAYPAL: "PayPal",
    PaymentMethod.OTHER: "Other",
}


class Payment(BusinessRecord):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "business_id", "paid_at", "id"),
        Index(None, "business_id", "method", "paid_at", "id"),
        Index(None, "client_id", "paid_at"),
        Index(
            "ix_payments_received",
            "business_id",
            "paid_at",
            postgresql_include=["amount_cents", "tip_cents", "fee_cents", "refunded_cents", "chargeback_cents"],
            postgresql_where=text("status IN ('succeeded', 'refunded')"),
        ),
        Index("ix_payments_refunded", "business_id", "paid_at", "id", postgresql_where=text("refunded_cents > 0")),
        Index(
            "ix_payments_flagged",
            "business_id",
            "paid_at",
            "id",
            postgresql_where=text("flag IS NOT NULL OR dispute_status = 'open'"),
        ),
        build_search_index("payments"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="SET NULL"), index=True)
    # The invoice that the payment belongs to; null while it is unassigned.
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)
    quote_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)

    provider: Mapped[PaymentProvider] = mapped_column(default=PaymentProvider.MANUAL)
    provider_ref: Mapped[str] = mapped_column(default="")
    method: Mapped[PaymentMethod] = mapped_column(default=PaymentMethod.OTHER)
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    paid_at: Mapped[datetime] = mapped_column(default=get_now)

    currency: Mapped[str] = mapped_column(String(3))
    # Excludes `tip_cents`.
    amount_cents: Mapped[Cents]
    tip_cents: Mapped[Cents] = mapped_column(default=0)
    # Null until the provider reports it.
    fee_cents: Mapped[Cents | None]
    # A running total, taken from the amount first and then from the tip.
    refunded_cents: Mapped[Cents] = mapped_column(default=0)
    # The part of `refunded_cents` that is credited to the invoice.
    credit_cents: Mapped[Cents] = mapped_column(default=0)
    dispute_status: Mapped[DisputeStatus | None]
    # What a lost dispute took back. It reduces earnings and leaves the invoice as it is.
    chargeback_cents: Mapped[Cents] = mapped_column(default=0)
    flag: Mapped[PaymentFlag | None]
    # Stripe's references are random letters, which would match by accident.
    search_text: Mapped[str] = build_search_column("CASE WHEN provider <> 'stripe' THEN provider_ref END")

    business: Mapped[Business] = relationship()
    client: Mapped[Client] = relationship()
    booking: Mapped[Booking | None] = relationship()
    document: Mapped[Document | None] = relationship(foreign_keys=[document_id])
    quote: Mapped[Document | None] = relationship(foreign_keys=[quote_id])

    @property
    def gross_cents(self) -> int:
        return self.amount_cents + self.tip_cents

    @property
    def refundable_cents(self) -> int:
        return self.gross_cents - self.refunded_cents

    @property
    def net_cents(self) -> int:
        if self.status not in RECEIVED_STATUSES:
            return 0
        return self.refundable_cents - self.chargeback_cents - (self.fee_cents or 0)

    @property
    def applied_cents(self) -> int:
        """What counts towards a balance: the amount net of refunds, without the tip."""
        return max(0, self.amount_cents - self.refunded_cents) if self.status in RECEIVED_STATUSES else 0

    @property
    def document_number(self) -> str | None:
        return self.document.number if self.document else None


IS_RECEIVED = Payment.status.in_(RECEIVED_STATUSES)
