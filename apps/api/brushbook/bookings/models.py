from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.config import get_config
from brushbook.database.base import BusinessRecord, Cents, ChildRecord
from brushbook.productions.models import DayType
from brushbook.search.columns import build_search_column, build_search_index
from brushbook.tokens import generate_token


class BookingKind(StrEnum):
    SINGLE = "single"
    PARTY = "party"
    PRODUCTION = "production"


class LocationType(StrEnum):
    STUDIO = "studio"
    MOBILE = "mobile"
    ON_SET = "on_set"


class BookingSource(StrEnum):
    APP = "app"
    PAGE = "page"


class PartyMember(ChildRecord):
    __tablename__ = "party_members"
    __table_args__ = (build_search_index("party_members", scope_columns=()),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    role: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # Private.
    allergies: Mapped[str] = mapped_column(default="")
    # The member's own client record, if they have one.
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="SET NULL"), index=True)
    # Minutes after midnight, for a member who must be ready before the others.
    ready_by_min: Mapped[int | None]
    finished_at: Mapped[datetime | None]
    search_text: Mapped[str] = build_search_column("name")


class BookingItem(ChildRecord):
    """A copy of a service as it was when it was booked. `price_cents` is null for a quote-only service."""

    __tablename__ = "booking_items"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    service_id: Mapped[UUID | None] = mapped_column(ForeignKey("services.id", ondelete="SET NULL"), index=True)
    party_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("party_members.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"), index=True
    )
    party_member_name: Mapped[str | None]
    name: Mapped[str]
    duration_min: Mapped[int]
    buffer_min: Mapped[int] = mapped_column(default=0)
    price_cents: Mapped[Cents | None]


class Booking(BusinessRecord):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "business_id", "start_at", "id"),
        Index(None, "business_id", "status", "start_at"),
        Index(None, "client_id", "start_at"),
        Index(
            "ix_bookings_busy_range",
            "business_id",
            text("tstzrange(busy_start_at, busy_end_at)"),
            postgresql_using="gist",
        ),
        Index(None, "checkout_expires_at", postgresql_where=text("checkout_expires_at IS NOT NULL")),
        build_search_index("bookings"),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"), index=True)
    # The event's name within its project, such as "Bridal trial".
    title: Mapped[str] = mapped_column(default="")
    kind: Mapped[BookingKind] = mapped_column(default=BookingKind.SINGLE)
    source: Mapped[BookingSource] = mapped_column(default=BookingSource.APP)
    location_type: Mapped[LocationType] = mapped_column(default=LocationType.STUDIO)
    address: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    # The deposit that the booked services asked for.
    deposit_cents: Mapped[Cents] = mapped_column(default=0)
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("series.id", ondelete="SET NULL"), index=True)

    travel_zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("travel_zones.id", ondelete="SET NULL"), index=True)
    travel_fee_cents: Mapped[Cents] = mapped_column(default=0)
    # Parking and entry. Private, like `notes`.
    access_notes: Mapped[str] = mapped_column(default="")

    # Null while the artist has revoked the client's link.
    manage_token: Mapped[str | None] = mapped_column(default=generate_token, unique=True)
    # What the visitor of a page booking entered and accepted. The manage page shows these, never the client's record.
    submitted_name: Mapped[str] = mapped_column(default="")
    submitted_email: Mapped[str] = mapped_column(default="")
    submitted_phone: Mapped[str] = mapped_column(default="")
    submitted_address: Mapped[str] = mapped_column(default="")
    client_message: Mapped[str] = mapped_column(default="")
    accepted_policies: Mapped[str] = mapped_column(default="")

    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.CONFIRMED)
    # The status that undo restores.
    previous_status: Mapped[BookingStatus | None]
    checked_in_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    # Set when the artist charges nothing for a no-show or a late cancellation.
    is_fee_waived: Mapped[bool] = mapped_column(default=False)

    # Kept after a confirmation, so that undo restores the hold.
    hold_rank: Mapped[int | None]
    # Set while a page booking waits for its deposit. It is cancelled, and marked as abandoned, after this time.
    checkout_expires_at: Mapped[datetime | None]
    is_abandoned: Mapped[bool] = mapped_column(default=False)
    # Both are deadlines that the artist acts on; passing one releases nothing.
    hold_expires_at: Mapped[datetime | None]
    challenge_deadline_at: Mapped[datetime | None]
    # The challenge deadline that the client was last mailed.
    mailed_deadline_at: Mapped[datetime | None]

    day_type: Mapped[DayType] = mapped_column(default=DayType.SHOOT)
    # A production day's corrections of `checked_in_at`, `checked_out_at` and its project's meal break.
    actual_call_at: Mapped[datetime | None]
    actual_wrap_at: Mapped[datetime | None]
    meal_break_min: Mapped[int | None]

    start_at: Mapped[datetime]
    # Set when a party or production has its own end, which replaces the sum of the items' durations.
    custom_duration_min: Mapped[int | None]
    travel_before_min: Mapped[int] = mapped_column(default=0)
    travel_after_min: Mapped[int] = mapped_column(default=0)
    # Derived by `schedule.update_schedule`.
    end_at: Mapped[datetime]
    buffer_min: Mapped[int] = mapped_column(default=0)
    busy_start_at: Mapped[datetime]
    busy_end_at: Mapped[datetime]
    # The iCalendar SEQUENCE: raised by every change of time, place or status.
    sequence: Mapped[int] = mapped_column(default=0)
    search_text: Mapped[str] = build_search_column("address")

    business: Mapped[Business] = relationship()
    client: Mapped[Client] = relationship(foreign_keys=[client_id])
    items: Mapped[list[BookingItem]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(BookingItem.sort, BookingItem.created_at)
    )
    party_members: Mapped[list[PartyMember]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(PartyMember.sort, PartyMember.created_at)
    )

    @property
    def is_hold(self) -> bool:
        return self.status is BookingStatus.REQUESTED and self.hold_rank is not None

    @property
    def is_awaiting_checkout(self) -> bool:
        return self.checkout_expires_at is not None

    @property
    def manage_url(self) -> str | None:
        return self.manage_token and f"{get_config().public_url}/manage/{self.manage_token}"
