from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.clock import get_now
from brushbook.database.base import Record


class MailAttachment(Record):
    __tablename__ = "mail_attachments"

    mail_id: Mapped[UUID] = mapped_column(ForeignKey("outbound_mail.id", ondelete="CASCADE"), index=True)
    filename: Mapped[str]
    content_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(LargeBinary)


class OutboundMail(Record):
    """A mail that has not been sent yet. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outbound_mail"

    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    sender_name: Mapped[str] = mapped_column(default="Brushbook")
    reply_to: Mapped[str | None]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    send_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set on a reminder, which is checked against the current records before each attempt.
    reminder_key: Mapped[str | None]
    # The quote or invoice that the artist opens if the mail is undeliverable. Not a foreign key: the mail outlives it.
    document_id: Mapped[UUID | None]

    attachments: Mapped[list[MailAttachment]] = relationship(cascade="all, delete-orphan", passive_deletes=True)
