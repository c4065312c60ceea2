import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from brushbook.businesses.models import DistanceUnit
from brushbook.database.base import BusinessRecord, Cents
from brushbook.documents.models import LineSourceType, select_source_invoice_id
from brushbook.search.columns import build_search_column, build_search_index


class ExpenseKind(StrEnum):
    MILEAGE = "mileage"
    PARKING = "parking"
    TRAVEL = "travel"
    MATERIALS = "materials"
    PROSTHETIC = "prosthetic"
    OTHER = "other"


class Expense(BusinessRecord):
    """A cost of the artist's. It outlives its booking and project."""

    __tablename__ = "expenses"
    __table_args__ = (Index(None, "business_id", "date", "created_at", "id"), build_search_index("expenses"))

    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="SET NULL"), index=True)
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"), index=True)
    receipt_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    kind: Mapped[ExpenseKind] = mapped_column(default=ExpenseKind.OTHER)
    description: Mapped[str] = mapped_column(default="")
    date: Mapped[datetime.date]
    # For mileage, `qty` is the distance in `distance_unit` and `unit_cost_cents` is the rate.
    qty: Mapped[Decimal] = mapped_column(Numeric(10, 3), default=Decimal(1))
    distance_unit: Mapped[DistanceUnit]
    unit_cost_cents: Mapped[Cents]
    markup_percent: Mapped[int] = mapped_column(default=0)
    is_billable: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = build_search_column("description")

    @declared_attr
    @classmethod
    def invoice_id(cls) -> Mapped[UUID | None]:
        statement = select_source_invoice_id(LineSourceType.EXPENSE, cls.id)
        return column_property(statement.limit(1).scalar_subquery())
