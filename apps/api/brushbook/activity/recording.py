"""Adds rows to the activity list, in the transaction of the event."""

from datetime import datetime, time, timedelta

from sqlalchemy import delete, func, or_, select

from brushbook.activity.models import Activity, ActivityKind
from brushbook.bookings.descriptions import describe_services
from brushbook.bookings.events import BookingEvent
from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.forms.models import SentDocument
from brushbook.inquiries.models import Inquiry
from brushbook.live.changes import record_change
from brushbook.notifications.models import OutboundMail
from brushbook.payments.models import Payment, PaymentProvider

# The events that a client can cause.
KIND_BY_BOOKING_EVENT = {
    BookingEvent.REQUESTED: ActivityKind.REQUESTED,
    BookingEvent.CONFIRMED: ActivityKind.BOOKED,
    BookingEvent.CHANGED: ActivityKind.MOVED,
    BookingEvent.CANCELLED: ActivityKind.CANCELLED,
}


def record_booking_activity(booking: Booking, event: BookingEvent) -> None:
    _add_activity(
        booking.client,
        KIND_BY_BOOKING_EVENT[event],
        booking_id=booking.id,
        subject=describe_services(booking),
        start_at=booking.start_at,
    )


def record_document_activity(document: Document, kind: ActivityKind) -> None:
    _add_activity(
        document.client, kind, document_id=document.id, subject=document.title, amount_cents=document.total_cents
    )


def record_paperwork_activity(document: SentDocument, kind: ActivityKind) -> None:
    _add_activity(document.client, kind, sent_document_id=document.id, subject=document.title)


def record_party_answer_activity(booking: Booking, member_name: str) -> None:
    subject = f"details for {booking.client.name}’s party"
    _add_activity(booking.client, ActivityKind.SUBMITTED, booking_id=booking.id, name=member_name, subject=subject)


def record_payment_activity(payment: Payment) -> None:
    """A payment that the artist entered is listed as read."""
    document = payment.document or payment.quote
    _add_activity(
        payment.client,
        ActivityKind.PAID,
        payment_id=payment.id,
        booking_id=None if document else payment.booking_id,
        document_id=document.id if document else None,
        subject=document.title if document else "Towards their booking",
        amount_cents=payment.gross_cents,
        is_read=payment.provider is not PaymentProvider.STRIPE,
    )


def delete_payment_activity(payment: Payment) -> None:
    db.session.execute(delete(Activity).where(Activity.payment_id == payment.id))
    record_change(payment.business_id, Activity.__tablename__)


def record_inquiry_activity(business: Business, inquiry: Inquiry) -> None:
    activity = Activity(
        business_id=business.id,
        kind=ActivityKind.INQUIRED,
        inquiry_id=inquiry.id,
        name=inquiry.name,
        subject=inquiry.kind.capitalize(),
        start_at=datetime.combine(inquiry.date, time(), business.zone) + timedelta(minutes=inquiry.ready_by_min),
    )
    db.session.add(activity)


def record_undeliverable_mail(mail: OutboundMail) -> None:
    """The row refers to the record on which the address can be corrected or the mail sent again."""
    if mail.business_id is None:
        return
    activity = Activity(
        business_id=mail.business_id, kind=ActivityKind.UNDELIVERABLE, name=mail.recipient, subject=mail.subject
    )
    if mail.document_id and (document := db.session.get(Document, mail.document_id)):
        activity.client_id, activity.document_id = document.client_id, document.id
    elif client := _find_client(mail):
        activity.client_id = client.id
    elif sent_document := db.session.scalar(
        select(SentDocument).filter_by(business_id=mail.business_id, sent_to=mail.recipient).limit(1)
    ):
        activity.client_id, activity.sent_document_id = sent_document.client_id, sent_document.id
    else:
        activity.inquiry_id = db.session.scalar(
            select(Inquiry.id).filter_by(business_id=mail.business_id, email=mail.recipient).limit(1)
        )
    db.session.add(activity)


def _find_client(mail: OutboundMail) -> Client | None:
    address = mail.recipient.lower()
    has_address = or_(func.lower(Client.email) == address, func.lower(Client.billing_email) == address)
    return db.session.scalar(select(Client).where(Client.business_id == mail.business_id, has_address).limit(1))


def _add_activity(client: Client, kind: ActivityKind, name: str | None = None, **values: object) -> None:
    db.session.add(
        Activity(business_id=client.business_id, client_id=client.id, kind=kind, name=name or client.name, **values)
    )
