from datetime import datetime, timedelta

from sqlalchemy import select

from brushbook.activity import recording
from brushbook.activity.models import Activity, ActivityKind
from brushbook.bookings.events import BookingEvent
from brushbook.bookings.models import Booking
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.forms.models import SentDocument
from brushbook.payments.models import Payment
from brushbook_dev.demo.context import Demo

UNREAD_ROW_COUNT = 3
ROW_INTERVAL = timedelta(hours=5, minutes=47)


def seed_activity(demo: Demo) -> None:
    """Add the clients' actions that earlier steps set directly, then spread all rows over the past days."""
    recording.record_booking_activity(demo.get_record(Booking, "cancelled"), BookingEvent.CANCELLED)
    recording.record_booking_activity(demo.get_record(Booking, "sofia-upcoming"), BookingEvent.CHANGED)
    recording.record_booking_activity(demo.get_record(Booking, "quote-request"), BookingEvent.REQUESTED)
    recording.record_document_activity(demo.get_record(Document, "editorial"), ActivityKind.VIEWED)
    recording.record_paperwork_activity(demo.get_record(SentDocument, "unreviewed"), ActivityKind.SUBMITTED)
    recording.record_booking_activity(demo.get_record(Booking, "request"), BookingEvent.REQUESTED)

    statement = select(Activity).filter_by(business_id=demo.business.id).order_by(Activity.created_at.desc())
    for index, activity in enumerate(db.session.scalars(statement).all()):
        activity.created_at = _find_recorded_time(activity) or get_now() - timedelta(minutes=25) - index * ROW_INTERVAL
        activity.is_read = index >= UNREAD_ROW_COUNT


def _find_recorded_time(activity: Activity) -> datetime | None:
    if activity.payment_id:
        return db.session.get_one(Payment, activity.payment_id).paid_at
    if activity.sent_document_id:
        return db.session.get_one(SentDocument, activity.sent_document_id).completed_at
    if activity.kind is ActivityKind.CANCELLED and activity.start_at:
        return activity.start_at - timedelta(days=3)
    return None
