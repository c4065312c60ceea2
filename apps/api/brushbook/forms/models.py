from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.base import BusinessRecord
from brushbook.documents.models import Document
from brushbook.search.columns import build_search_column, build_search_index


class TemplateType(StrEnum):
    CONTRACT = "contract"
    INTAKE = "intake"


class SentDocumentStatus(StrEnum):
    SENT = "sent"
    VIEWED = "viewed"
    SIGNED = "signed"
    SUBMITTED = "submitted"


class Template(BusinessRecord):
    __tablename__ = "templates"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    type: Mapped[TemplateType]
    title: Mapped[str]
    # The text of a contract.
    body: Mapped[str] = mapped_column(default="")
    # Values of `schemas.FormFieldSchema`.
    fields: Mapped[list[dict[str, Any]]] = mapped_column(default=list)


class SentDocument(BusinessRecord):
    """A contract or a form as one client received it. No edit of its template, client or business changes it."""

    __tablename__ = "sent_documents"
    __table_args__ = (
        Index(None, "business_id", "created_at", "id"),
        Index(None, "client_id", "created_at"),
        Index(
            "ix_sent_documents_allergy_alert",
            "client_id",
            postgresql_where=text("reviewed_at IS NULL AND allergy_answer IS NOT NULL"),
        ),
        Index(None, "copy_due_at", postgresql_where=text("copy_due_at IS NOT NULL")),
        build_search_index("sent_documents"),
    )

    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("templates.id", ondelete="SET NULL"), index=True)
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="SET NULL"), index=True)
    type: Mapped[TemplateType]
    status: Mapped[SentDocumentStatus] = mapped_column(default=SentDocumentStatus.SENT)
    # Null while the link is revoked, and for a form that was filled in on the booking page.
    public_token: Mapped[str | None] = mapped_column(unique=True)

    title: Mapped[str]
    client_name: Mapped[str]
    business_name: Mapped[str]
    rendered_body: Mapped[str] = mapped_column(default="")
    body_sha256: Mapped[str] = mapped_column(default="")
    # `rendered_body` as `merging.render_sections` divides it for display.
    sections: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    fields: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    search_text: Mapped[str] = build_search_column("title")

    # The address that the link was last mailed to; null if it was only shared.
    sent_to: Mapped[str | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    viewed_at: Mapped[datetime | None]

    signed_at: Mapped[datetime | None]
    signature_name: Mapped[str | None]
    consent_text: Mapped[str | None]
    signer_ip: Mapped[str | None]
    signer_user_agent: Mapped[str | None]
    # When the worker next tries to mail the signed PDF; null once it has.
    copy_due_at: Mapped[datetime | None]

    submitted_at: Mapped[datetime | None]
    # Private. By field id; see `answers.load_answers`.
    answers: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # Private. Read by `Client.unreviewed_allergies` until `reviewed_at` is set.
    allergy_answer: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship()
    client: Mapped[Client] = relationship()

    @property
    def is_contract(self) -> bool:
        return self.type is TemplateType.CONTRACT

    @property
    def completed_at(self) -> datetime | None:
        return self.signed_at or self.submitted_at

    @property
    def is_complete(self) -> bool:
        return self.completed_at is not None

    @property
    def public_url(self) -> str | None:
        return self.public_token and f"{get_config().public_url}/sign/{self.public_token}"


class PaperworkLink(BusinessRecord):
    """The one link of a booking. Its progress is that of the records that it refers to."""

    __tablename__ = "paperwork_links"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"), unique=True)
    # The link stops working if the booking moves to another client.
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    # Null while the link is revoked.
    public_token: Mapped[str | None] = mapped_column(unique=True)
    quote_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("sent_documents.id", ondelete="SET NULL"), index=True)
    form_id: Mapped[UUID | None] = mapped_column(ForeignKey("sent_documents.id", ondelete="SET NULL"), index=True)
    includes_deposit: Mapped[bool] = mapped_column(default=False)
    sent_to: Mapped[str | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    viewed_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship()
    booking: Mapped[Booking] = relationship()
    quote: Mapped[Document | None] = relationship()
    contract: Mapped[SentDocument | None] = relationship(foreign_keys=[contract_id])
    form: Mapped[SentDocument | None] = relationship(foreign_keys=[form_id])

    @property
    def public_url(self) -> str | None:
        return self.public_token and f"{get_config().public_url}/manage/{self.public_token}"
