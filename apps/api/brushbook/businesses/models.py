from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision
from sqlalchemy import ForeignKey, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.accounts.models import User
from brushbook.businesses.branding import DEFAULT_BRAND_COLOR
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.base import Cents, EditableRecord
from brushbook.media.models import Media


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class WorkType(StrEnum):
    BRIDAL = "bridal"
    FREELANCE = "freelance"
    MOBILE = "mobile"
    EDITORIAL = "editorial"
    SPECIAL_EFFECTS = "special_effects"


class DistanceUnit(StrEnum):
    MILES = "mi"
    KILOMETERS = "km"


class Business(EditableRecord):
    __tablename__ = "businesses"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    artist_name: Mapped[str] = mapped_column(default="")
    tagline: Mapped[str] = mapped_column(default="")
    work_types: Mapped[list[str]] = mapped_column(default=list)
    contact_email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    brand_color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)
    # Not a foreign key, because `media` already refers to this table.
    logo_media_id: Mapped[UUID | None]
    published: Mapped[bool] = mapped_column(default=False)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)

    country: Mapped[str] = mapped_column(String(2))
    currency: Mapped[str] = mapped_column(String(3))
    timezone: Mapped[str]
    tax_rate_bp: Mapped[Decimal] = mapped_column(Numeric(6, 1), default=Decimal(0))

    cancellation_policy: Mapped[str] = mapped_column(default="")
    deposit_policy: Mapped[str] = mapped_column(default="")
    travel_policy: Mapped[str] = mapped_column(default="")
    # Terms other than the three named policies.
    policies: Mapped[str] = mapped_column(default="")

    min_notice_h: Mapped[int] = mapped_column(default=24)
    max_ahead_days: Mapped[int] = mapped_column(default=365)
    slot_interval_min: Mapped[int] = mapped_column(default=15)
    change_cutoff_h: Mapped[int] = mapped_column(default=48)
    auto_confirm: Mapped[bool] = mapped_column(default=False)

    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.MILES)
    mileage_rate_cents: Mapped[Cents] = mapped_column(default=70)
    rebook_interval_weeks: Mapped[int] = mapped_column(default=4)
    min_turnaround_min: Mapped[int] = mapped_column(default=10 * 60)
    patch_test_validity_months: Mapped[int] = mapped_column(default=6)
    late_cancellation_fee_percent: Mapped[int] = mapped_column(default=50)
    no_show_fee_percent: Mapped[int] = mapped_column(default=100)

    # When the worker next looks for due reminders.
    reminder_check_at: Mapped[datetime] = mapped_column(default=get_now, index=True)

    owner: Mapped[User] = relationship()
    logo: Mapped[Media | None] = relationship(primaryjoin="foreign(Business.logo_media_id) == Media.id")

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def today(self) -> date:
        return get_now().astimezone(self.zone).date()

    @property
    def currency_exponent(self) -> int:
        return get_currency_precision(self.currency)

    @property
    def reply_email(self) -> str:
        return self.contact_email or self.owner.email

    @property
    def logo_path(self) -> str | None:
        if self.logo is None or not self.logo.is_image:
            return None
        # The path stays valid in old mail; the version makes caches load a new logo.
        return f"/logos/{self.id}?version={self.logo.id.hex[:8]}"

    @property
    def logo_url(self) -> str | None:
        return self.logo_path and get_config().public_url + self.logo_path

    @property
    def page_url(self) -> str:
        return f"{get_config().public_url}/book/{self.slug}"
