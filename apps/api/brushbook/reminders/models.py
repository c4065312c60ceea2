from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord, Record


class ReminderKind(StrEnum):
    APPOINTMENT = "appointment"
    PAPERWORK = "paperwork"
    PAYMENT = "payment"
    OVERDUE = "overdue"
    SUMMARY = "summary"


class ReminderSettings(BusinessRecord):
    """One row per business, with the business's id. Hours are in the business's time zone."""

    __tablename__ = "reminder_settings"

    # The hour from which the day's reminders go to clients.
    send_hour: Mapped[int] = mapped_column(default=9)
    appointment_enabled: Mapped[bool] = mapped_column(default=True)
    # Days before the booking.
    appointment_days: Mapped[int] = mapped_column(default=1)
    paperwork_enabled: Mapped[bool] = mapped_column(default=True)
    # Days after the paperwork was sent.
    paperwork_days: Mapped[int] = mapped_column(default=3)
    payment_enabled: Mapped[bool] = mapped_column(default=True)
    # Days before the due date.
    payment_days: Mapped[int] = mapped_column(default=2)
    overdue_enabled: Mapped[bool] = mapped_column(default=True)
    # Days after the due date.
    overdue_days: Mapped[int] = mapped_column(default=3)
    summary_enabled: Mapped[bool] = mapped_column(default=True)
    summary_hour: Mapped[int] = mapped_column(default=18)


class SentReminder(Record):
    """The log entry of a reminder, committed together with its mail."""

    __tablename__ = "sent_reminders"
    __table_args__ = (UniqueConstraint("business_id", "key"), Index(None, "created_at"))

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))
    kind: Mapped[ReminderKind]
    # `DueReminder.key`.
    key: Mapped[str]
