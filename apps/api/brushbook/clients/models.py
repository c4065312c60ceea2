from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column, func, select, table
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, validates

from brushbook.clients.normalization import normalize_text
from brushbook.clock import get_now
from brushbook.database.base import BusinessRecord, Record
from brushbook.search.columns import build_search_column, build_search_index

# The columns of `forms.models.SentDocument` that are read here. That module imports this one.
_sent_documents = table("sent_documents", column("client_id"), column("allergy_answer"), column("reviewed_at"))


class Client(BusinessRecord):
    __tablename__ = "clients"
    __table_args__ = (
        Index(None, "business_id", "normalized_name", "id"),
        Index(None, "business_id", "email"),
        Index(None, "business_id", "updated_at"),
        Index("ix_clients_active", "business_id", postgresql_where="archived_at IS NULL"),
        Index("ix_clients_booking_blocked", "business_id", postgresql_where="is_booking_blocked"),
        build_search_index("clients"),
        build_search_index("clients", "name_search_text"),
    )

    name: Mapped[str]
    normalized_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    # Parking and entry at `address`. Private.
    access_notes: Mapped[str] = mapped_column(default="")
    is_deposit_exempt: Mapped[bool] = mapped_column(default=False)
    is_booking_blocked: Mapped[bool] = mapped_column(default=False)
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
    name_search_text: Mapped[str] = build_search_column("name")
    search_text: Mapped[str] = build_search_column(
        "name", "email", "regexp_replace(phone, '[^0-9]', '', 'g')", "address", "billing_contact", "billing_email"
    )

    @declared_attr
    @classmethod
    def unreviewed_allergies(cls) -> Mapped[str]:
        """The allergy answers of the intake forms that the artist has not reviewed yet."""
        forms = _sent_documents.c
        statement = select(func.coalesce(func.string_agg(forms.allergy_answer.distinct(), "\n"), "")).where(
            forms.client_id == cls.id, forms.reviewed_at.is_(None), forms.allergy_answer.is_not(None)
        )
        return column_property(statement.correlate_except(_sent_documents).scalar_subquery(), expire_on_flush=False)

    @property
    def allergy_alert(self) -> str:
        return "\n".join(dict.fromkeys(filter(None, (self.allergies, self.unreviewed_allergies))))

    def mark_updated(self) -> None:
        """Make devices read the client again. Call it after a change that affects `unreviewed_allergies`."""
        self.updated_at = get_now()

    @validates("name")
    def _set_normalized_name(self, _key: str, name: str) -> str:
        self.normalized_name = normalize_text(name)
        return name


class ClientTombstone(Record):
    """The id of a deleted client, so that devices can remove it from their stored list."""

    __tablename__ = "client_tombstones"
    __table_args__ = (Index(None, "business_id", "created_at"),)

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
