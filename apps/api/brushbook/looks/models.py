from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking, PartyMember
from brushbook.database.base import BusinessRecord, ChildRecord
from brushbook.looks.people import Person, identify_person
from brushbook.search.columns import build_search_column, build_search_index


class FaceArea(StrEnum):
    SKIN = "skin"
    BROWS = "brows"
    EYES = "eyes"
    LINER = "liner"
    CHEEKS = "cheeks"
    CONTOUR = "contour"
    HIGHLIGHT = "highlight"
    LIPS = "lips"
    HAIR = "hair"
    EFFECTS = "effects"
    OTHER = "other"


class LookProduct(ChildRecord):
    __tablename__ = "look_products"

    look_id: Mapped[UUID] = mapped_column(ForeignKey("looks.id", ondelete="CASCADE"), index=True)
    area: Mapped[FaceArea] = mapped_column(default=FaceArea.OTHER)
    name: Mapped[str]
    brand: Mapped[str] = mapped_column(default="")
    shade: Mapped[str] = mapped_column(default="")
    color: Mapped[str | None]
    # Ingredients, which the app compares with the person's allergies. Private.
    tags: Mapped[list[str]] = mapped_column(default=list)

    @property
    def label(self) -> str:
        return ", ".join(filter(None, (f"{self.brand} {self.name}".strip(), self.shade)))


class Look(BusinessRecord):
    """What one person wore at one booking. Its photos are that person's photos of the booking."""

    __tablename__ = "looks"
    __table_args__ = (Index(None, "business_id", "created_at", "id"), build_search_index("looks"))

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), index=True)
    # Null for the booking's client.
    party_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("party_members.id", ondelete="CASCADE"), index=True)
    title: Mapped[str] = mapped_column(default="")
    # Private.
    notes: Mapped[str] = mapped_column(default="")
    # `#RRGGBB` by region of the face chart.
    face_colors: Mapped[dict[str, Any]] = mapped_column(default=dict)

    character: Mapped[str] = mapped_column(default="")
    look_number: Mapped[str] = mapped_column(default="")
    scenes: Mapped[list[str]] = mapped_column(default=list)
    story_day: Mapped[str] = mapped_column(default="")
    # Printed in the continuity book.
    continuity_notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = build_search_column("title", '"character"')

    booking: Mapped[Booking] = relationship()
    party_member: Mapped[PartyMember | None] = relationship()
    products: Mapped[list[LookProduct]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(LookProduct.sort, LookProduct.created_at)
    )

    @property
    def person(self) -> Person:
        return identify_person(self.booking, self.party_member)

    @property
    def person_name(self) -> str:
        return (self.party_member or self.booking.client).name

    @property
    def visit_at(self) -> datetime:
        return self.booking.start_at
