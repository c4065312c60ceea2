from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord


class ProjectKind(StrEnum):
    WEDDING = "wedding"
    PRODUCTION = "production"


class Project(BusinessRecord):
    """The bookings of one job, which refer to it through `Booking.project_id`."""

    __tablename__ = "projects"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    # The client that new quotes and invoices go to; null for `client_id`.
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="SET NULL"), index=True)
    kind: Mapped[ProjectKind] = mapped_column(default=ProjectKind.WEDDING)
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
