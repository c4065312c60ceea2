"""A caller that writes holds the business lock."""

from uuid import UUID

from sqlalchemy import select

from brushbook.activity.recording import record_inquiry_activity
from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import ConflictError
from brushbook.inquiries.mail import mail_decline, mail_new_inquiry
from brushbook.inquiries.models import Inquiry, InquiryStatus
from brushbook.sync.edits import Values


def list_inquiries(business: Business, query: Values) -> Page[Inquiry]:
    statement = select(Inquiry).where(Inquiry.business_id == business.id)
    if "status" in query:
        statement = statement.where(Inquiry.status == query["status"])
    return paginate(statement, (Inquiry.date, Inquiry.id), query)


def submit_inquiry(business: Business, values: Values) -> Inquiry:
    """A repeated submission returns the open inquiry that has the same `values`."""
    statement = select(Inquiry).filter_by(business_id=business.id, status=InquiryStatus.OPEN, **values)
    if previous_inquiry := db.session.scalar(statement):
        return previous_inquiry
    inquiry = add_record(business, Inquiry(**values))
    mail_new_inquiry(business, inquiry)
    record_inquiry_activity(business, inquiry)
    return inquiry


def accept_inquiry(business: Business, inquiry: Inquiry, booking_id: UUID) -> Inquiry:
    """Record the booking that the app made from `inquiry`."""
    booking = get_record_or_404(Booking, business, booking_id)
    _check_is_open(inquiry)
    inquiry.status, inquiry.booking_id = InquiryStatus.BOOKED, booking.id
    return inquiry


def decline_inquiry(business: Business, inquiry: Inquiry, message: str) -> Inquiry:
    _check_is_open(inquiry)
    inquiry.status = InquiryStatus.DECLINED
    mail_decline(business, inquiry, message)
    return inquiry


def delete_inquiry(inquiry: Inquiry) -> None:
    db.session.delete(inquiry)


def _check_is_open(inquiry: Inquiry) -> None:
    if inquiry.status is not InquiryStatus.OPEN:
        raise ConflictError("inquiry_not_open", f"Inquiry id={inquiry.id} has status={inquiry.status}")
