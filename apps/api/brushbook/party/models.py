from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.config import get_config
from brushbook.database.base import BusinessRecord, Cents
from brushbook.forms.models import Template


class BridalSettings(BusinessRecord):
    """The defaults of a bridal party's price and timeline. One row per business, with the business's id."""

    __tablename__ = "bridal_settings"

    # The services that an accepted inquiry books for the bride and for each other person.
    bride_service_id: Mapped[UUID | None] = mapped_column(ForeignKey("services.id", ondelete="SET NULL"), index=True)
    party_service_id: Mapped[UUID | None] = mapped_column(ForeignKey("services.id", ondelete="SET NULL"), index=True)
    minimum_cents: Mapped[Cents] = mapped_column(default=0)
    early_start_fee_cents: Mapped[Cents] = mapped_column(default=0)
    extra_artist_fee_cents: Mapped[Cents] = mapped_column(default=0)
    deposit_percent: Mapped[int] = mapped_column(default=30)
    balance_due_days: Mapped[int] = mapped_column(default=14)
    setup_min: Mapped[int] = mapped_column(default=15)
    touch_up_min: Mapped[int] = mapped_column(default=15)
    # Both in minutes after midnight.
    early_start_before_min: Mapped[int] = mapped_column(default=7 * 60)
    earliest_arrival_min: Mapped[int] = mapped_column(default=5 * 60)


class PartyLink(BusinessRecord):
    """The one link on which each member of a party fills in the intake form. Revoking it deletes the row."""

    __tablename__ = "party_links"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), unique=True)
    # Null for the standard questions.
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("templates.id", ondelete="SET NULL"), index=True)
    public_token: Mapped[str] = mapped_column(unique=True)

    booking: Mapped[Booking] = relationship()
    template: Mapped[Template | None] = relationship()

    @property
    def url(self) -> str:
        return f"{get_config().public_url}/party/{self.public_token}"


class PartyAnswer(BusinessRecord):
    """What one person sent through the party link. All of it is private."""

    __tablename__ = "party_answers"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    # Null until the artist matches it to a member.
    party_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("party_members.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    # The questions as they were asked, and the answers by field id.
    fields: Mapped[list[dict[str, Any]]]
    answers: Mapped[dict[str, Any]]
    allergies: Mapped[str] = mapped_column(default="")
