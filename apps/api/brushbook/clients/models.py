from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from brushbook.clients.normalization import normalize_text
from brushbook.database.base import BusinessRecord
from brushbook.search.columns import build_search_column, build_search_index


class Client(BusinessRecord):
    __tablename__ = "clients"
    __table_args__ = (
        Index(None, "business_id", "normalized_name", "id"),
        Index(None, "business_id", "email"),
        build_search_index("clients"),
    )

    name: Mapped[str]
    normalized_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    preferences: Mapped[str] = mapped_column(default="")
    skin_type: Mapped[str] = mapped_column(default="")
    undertone: Mapped[str] = mapped_column(default="")
    allergies: Mapped[str] = mapped_column(default="")
    skin_notes: Mapped[str] = mapped_column(default="")
    products_used: Mapped[list[str]] = mapped_column(default=list)
    private_notes: Mapped[str] = mapped_column(default="")
    # See `portfolio.consent`.
    photo_consent: Mapped[bool | None]
    is_company: Mapped[bool] = mapped_column(default=False)
    billing_contact: Mapped[str] = mapped_column(default="")
    billing_email: Mapped[str | None]
    billing_address: Mapped[str] = mapped_column(default="")
    archived_at: Mapped[datetime | None]
    possible_duplicate_of_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="SET NULL"), index=True
    )
    # Set when the artist rules out a suggested duplicate.
    is_duplicate_dismissed: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = build_search_column(
        "name", "email", "regexp_replace(phone, '[^0-9]', '', 'g')", "address", "billing_contact", "billing_email"
    )

    @validates("name")
    def _set_normalized_name(self, _key: str, name: str) -> str:
        self.normalized_name = normalize_text(name)
        return name
