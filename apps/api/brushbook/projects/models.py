from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.database.base import BusinessRecord
from brushbook.productions.models import CrewContact, ProjectAttachment
from brushbook.search.columns import build_search_column, build_search_index


class ProjectKind(StrEnum):
    WEDDING = "wedding"
    PRODUCTION = "production"


class Project(BusinessRecord):
    """The bookings of one job, which refer to it through `Booking.project_id`."""

    __tablename__ = "projects"
    __table_args__ = (Index(None, "business_id", "created_at", "id"), build_search_index("projects"))

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    # The client that new quotes and invoices go to; null for `client_id`.
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="SET NULL"), index=True)
    kind: Mapped[ProjectKind] = mapped_column(default=ProjectKind.WEDDING)
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    # A copy of a rate card's `rates`.
    rates: Mapped[dict[str, Any] | None]
    # What new quotes and invoices start with. `net_days` is null for the business's default.
    po_number: Mapped[str] = mapped_column(default="")
    net_days: Mapped[int | None]
    search_text: Mapped[str] = build_search_column("title", "po_number")

    crew_contacts: Mapped[list[CrewContact]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(CrewContact.sort, CrewContact.created_at)
    )
    attachments: Mapped[list[ProjectAttachment]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(ProjectAttachment.sort, ProjectAttachment.created_at),
    )
