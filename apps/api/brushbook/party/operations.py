"""The party link and its answers. A caller that writes holds the business lock."""

from uuid import UUID

from sqlalchemy import select

from brushbook.activity.recording import record_party_answer_activity
from brushbook.bookings.members import check_is_member
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.upcoming import select_upcoming
from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError, NotFoundError, UnprocessableError
from brushbook.forms.answers import Answer, find_allergy_answer
from brushbook.forms.models import Template, TemplateType
from brushbook.party.models import PartyAnswer, PartyLink
from brushbook.party.questions import list_fields
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.tokens import generate_token


def share_link(booking: Booking, template_id: UUID | None) -> PartyLink:
    """Sharing again keeps the address, and changes the questions for those who have not answered."""
    template = template_id and get_record_or_404(Template, booking.business, template_id)
    if template and template.type is not TemplateType.INTAKE:
        raise InvalidFieldError("template_id", "Must be a template with type=intake.")
    link = _find_link(booking) or add_record(
        booking.business, PartyLink(booking_id=booking.id, public_token=generate_token())
    )
    link.template_id = template_id
    return link


def revoke_link(booking: Booking) -> None:
    if link := _find_link(booking):
        db.session.delete(link)


def get_link_by_token_or_404(token: str) -> PartyLink:
    link = db.session.scalar(select(PartyLink).where(PartyLink.public_token == token))
    if link is None or link.booking.status is BookingStatus.CANCELLED:
        raise NotFoundError("No active party link has this token")
    return link


def submit_answer(link: PartyLink, name: str, phone: str, answers: dict[str, Answer]) -> PartyAnswer:
    """A repeated submission returns the first one."""
    previous_answers = db.session.scalars(select(PartyAnswer).where(PartyAnswer.booking_id == link.booking_id)).all()
    for previous in previous_answers:
        if (previous.name, previous.phone, previous.answers) == (name, phone, answers):
            return previous
    if len(previous_answers) >= MAX_CHILD_COUNT:
        raise UnprocessableError("limit_exceeded", f"A booking holds at most {MAX_CHILD_COUNT} party answers")
    fields = list_fields(link)
    answer = PartyAnswer(
        booking_id=link.booking_id,
        name=name,
        phone=phone,
        fields=fields,
        answers=answers,
        allergies=find_allergy_answer(fields, answers) or "",
    )
    record_party_answer_activity(link.booking, name)
    return add_record(link.booking.business, answer)


def list_answers(business: Business, query: Values) -> Page[PartyAnswer]:
    statement = select(PartyAnswer).where(PartyAnswer.business_id == business.id)
    if "booking_id" in query:
        booking = get_record_or_404(Booking, business, query["booking_id"])
        statement = statement.where(PartyAnswer.booking_id == booking.id)
    if query.get("upcoming"):
        statement = statement.where(PartyAnswer.booking_id.in_(select_upcoming(Booking.id, business)))
    return paginate(statement, (PartyAnswer.created_at, PartyAnswer.id), query)


def update_answer(business: Business, answer: PartyAnswer, changes: Values, edit: Edit) -> PartyAnswer:
    if changes.get("party_member_id"):
        check_is_member(business, answer.booking_id, changes["party_member_id"])
    apply_changes(answer, changes, edit)
    return answer


def delete_answer(answer: PartyAnswer) -> None:
    db.session.delete(answer)


def _find_link(booking: Booking) -> PartyLink | None:
    return db.session.scalar(select(PartyLink).where(PartyLink.booking_id == booking.id))
