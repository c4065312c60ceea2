from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.card_payments.gateway import AccountStatus, CheckoutStatus
from brushbook.database.base import BusinessRecord, Cents, Record
from brushbook.documents.models import Document
from brushbook.payments.models import Payment, PaymentProvider
from brushbook.tokens import generate_token

UNSETTLED_STATUSES = (CheckoutStatus.OPEN, CheckoutStatus.PROCESSING)


class PaymentAccount(BusinessRecord):
    __tablename__ = "payment_accounts"
    __table_args__ = (UniqueConstraint("business_id"),)

    provider: Mapped[PaymentProvider] = mapped_column(default=PaymentProvider.STRIPE)
    # Null when Stripe refused `country`.
    account_ref: Mapped[str | None] = mapped_column(unique=True)
    country: Mapped[str] = mapped_column(String(2))
    status: Mapped[AccountStatus]
    details_submitted: Mapped[bool] = mapped_column(default=False)
    # When the read that `status` comes from began, on the database's clock.
    fetched_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship()


class Checkout(Record):
    """One Checkout Session. The row is committed before the session is created, and a retry sends the same values."""

    __tablename__ = "checkouts"
    __table_args__ = (Index(None, "sync_due_at", postgresql_where=text("sync_due_at IS NOT NULL")),)

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), index=True)
    # One of the two is set.
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="SET NULL"), index=True)
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)
    # Null until the client finishes the checkout.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id", ondelete="SET NULL"), unique=True)

    account_ref: Mapped[str]
    description: Mapped[str]
    currency: Mapped[str] = mapped_column(String(3))
    amount_cents: Mapped[Cents]
    tip_cents: Mapped[Cents]
    customer_email: Mapped[str | None]
    # Opens the success page.
    token: Mapped[str] = mapped_column(default=generate_token, unique=True)
    # The client's page that the checkout began on.
    return_path: Mapped[str]
    expires_at: Mapped[datetime]

    session_id: Mapped[str | None] = mapped_column(unique=True)
    url: Mapped[str | None]
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[CheckoutStatus] = mapped_column(default=CheckoutStatus.OPEN)
    # The session must not be paid any more. `status` stays open until Stripe confirms that it has expired.
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    # The refund total that the artist marked as still owed. The refund's event can arrive before the API's response.
    owed_refund_total_cents: Mapped[Cents | None]
    # When the read that `status` comes from began, on the database's clock.
    fetched_at: Mapped[datetime | None]
    # Null when nothing is left to learn from Stripe.
    sync_due_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship()
    booking: Mapped[Booking | None] = relationship()
    document: Mapped[Document | None] = relationship()
    payment: Mapped[Payment | None] = relationship()

    @property
    def gross_cents(self) -> int:
        return self.amount_cents + self.tip_cents
