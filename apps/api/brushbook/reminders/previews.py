"""Each kind of reminder as it would read, for sample records that are never saved."""

from dataclasses import dataclass
from datetime import timedelta

from brushbook.bookings.models import Booking, BookingItem
from brushbook.businesses.branding import choose_text_color
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentStatus
from brushbook.forms.models import SentDocument, TemplateType
from brushbook.notifications.content import MailContent
from brushbook.reminders import contents
from brushbook.reminders.hours import get_instant
from brushbook.reminders.models import ReminderKind
from brushbook.reminders.settings import get_reminder_settings


@dataclass(frozen=True)
class ReminderPreview:
    kind: ReminderKind
    content: MailContent
    brand_color: str

    @property
    def on_brand_color(self) -> str:
        return choose_text_color(self.brand_color)

    @property
    def details(self) -> list[dict[str, str]]:
        return [{"label": label, "value": value} for label, value in self.content.details]

    @property
    def link_label(self) -> str | None:
        return self.content.link.label if self.content.link else None


def build_previews(business: Business) -> list[ReminderPreview]:
    settings, today = get_reminder_settings(business), business.today
    contract = SentDocument(type=TemplateType.CONTRACT, title="Booking agreement")
    invoice = Document(
        business=business,
        number="INV-0001",
        stored_status=DocumentStatus.SENT,
        currency=business.currency,
        balance_cents=150 * 10**business.currency_exponent,
    )
    content_by_kind = {
        ReminderKind.APPOINTMENT: contents.build_appointment_content(
            _build_sample_booking(business, settings.appointment_days)
        ),
        ReminderKind.PAPERWORK: contents.build_paperwork_content(business, [contract], business.page_url),
        ReminderKind.PAYMENT: contents.build_balance_content(invoice, today + timedelta(days=settings.payment_days)),
        ReminderKind.OVERDUE: contents.build_overdue_content(invoice, today - timedelta(days=settings.overdue_days)),
        ReminderKind.SUMMARY: contents.build_summary_content(
            business, today + timedelta(days=1), [_build_sample_booking(business, 1)]
        ),
    }
    return [ReminderPreview(kind, content, business.brand_color) for kind, content in content_by_kind.items()]


def _build_sample_booking(business: Business, day_offset: int) -> Booking:
    start_at = get_instant(business.today + timedelta(days=day_offset), business.zone, 10)
    return Booking(
        business=business,
        client=Client(name="Alex Morgan"),
        items=[BookingItem(name="Event makeup")],
        start_at=start_at,
        end_at=start_at + timedelta(hours=1),
    )
