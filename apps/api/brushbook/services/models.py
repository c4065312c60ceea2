from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord, Cents


class PriceType(StrEnum):
    FIXED = "fixed"
    QUOTE = "quote"


class DepositType(StrEnum):
    NONE = "none"
    PERCENT = "percent"
    FIXED = "fixed"
    FULL = "full"


class OfferedAt(StrEnum):
    STUDIO = "studio"
    MOBILE = "mobile"
    BOTH = "both"


class Service(BusinessRecord):
    __tablename__ = "services"
    __table_args__ = (Index(None, "business_id", "sort"),)

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    duration_min: Mapped[int]
    buffer_min: Mapped[int] = mapped_column(default=0)
    price_type: Mapped[PriceType] = mapped_column(default=PriceType.FIXED)
    price_cents: Mapped[Cents | None]
    deposit_type: Mapped[DepositType] = mapped_column(default=DepositType.NONE)
    # A percentage for `percent`, minor units for `fixed`, otherwise unused.
    deposit_value: Mapped[Cents] = mapped_column(default=0)
    # The form that a visitor fills in when booking this service on the page.
    intake_form_id: Mapped[UUID | None] = mapped_column(ForeignKey("templates.id", ondelete="SET NULL"), index=True)
    # Hours between a patch test and the booking; null when the service requires no test.
    patch_test_lead_h: Mapped[int | None]
    offered_at: Mapped[OfferedAt] = mapped_column(default=OfferedAt.BOTH)
    # A visitor can book an add-on only together with another service.
    is_add_on: Mapped[bool] = mapped_column(default=False)
    visible: Mapped[bool] = mapped_column(default=True)
    sort: Mapped[int] = mapped_column(default=0)
