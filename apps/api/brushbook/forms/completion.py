"""The client's side of sent contracts and forms. A caller that signs or submits holds the business lock."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select, update

from brushbook.activity.models import ActivityKind
from brushbook.activity.recording import record_paperwork_activity
from brushbook.bookings.conflicts import can_confirm_automatically
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.bookings.transitions import change_status
from brushbook.clock import get_now
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.forms.answers import Answer, find_allergy_answer, load_answers
from brushbook.forms.mail import mail_submission_notice
from brushbook.forms.models import PaperworkLink, SentDocument, SentDocumentStatus, Template
from brushbook.live.changes import record_change
from brushbook.payments.deposits import get_booking_deposit
from brushbook.sync.edits import Edit

BOOKING_ANSWERS_KEY = "intake_answers"
CONSENT_TEXT = "I have read this agreement and accept that my typed name is my signature."


@dataclass(frozen=True)
class Signature:
    name: str
    ip: str
    user_agent: str


def get_sent_document_by_token_or_404(token: str) -> SentDocument:
    document = db.session.scalar(select(SentDocument).where(SentDocument.public_token == token))
    if document is None:
        raise NotFoundError("No sent document has this token")
    return document


def mark_viewed(document: SentDocument) -> None:
    if document.status is not SentDocumentStatus.SENT:
        return
    # A view holds no lock, so the condition keeps it from overwriting a concurrent signature.
    viewed_id = db.session.scalar(
        update(SentDocument)
        .where(SentDocument.id == document.id, SentDocument.status == SentDocumentStatus.SENT)
        .values(status=SentDocumentStatus.VIEWED, viewed_at=get_now())
        .returning(SentDocument.id)
    )
    if viewed_id is not None:
        record_change(document.business_id, SentDocument.__tablename__, document.id)
        record_paperwork_activity(document, ActivityKind.VIEWED)


def sign_contract(contract: SentDocument, signature: Signature) -> None:
    """Record the evidence. A contract that is already signed is left as it is."""
    if contract.is_complete:
        return
    contract.status = SentDocumentStatus.SIGNED
    contract.signed_at = contract.copy_due_at = get_now()
    contract.viewed_at = contract.viewed_at or contract.signed_at
    contract.signature_name = signature.name
    contract.signer_ip = signature.ip
    contract.signer_user_agent = signature.user_agent
    contract.consent_text = CONSENT_TEXT
    record_paperwork_activity(contract, ActivityKind.SIGNED)
    link = db.session.scalar(select(PaperworkLink).where(PaperworkLink.contract_id == contract.id))
    if link is not None and link.booking.client_id == contract.client_id:
        _confirm_unless_deposit_due(link.booking)


def submit_form(form: SentDocument, raw_answers: Mapping[str, Any]) -> None:
    """Store the answers and tell the artist. A form that is already submitted is left as it is."""
    if form.is_complete:
        return
    store_answers(form, load_answers(form.fields, raw_answers))
    mail_submission_notice(form)
    record_paperwork_activity(form, ActivityKind.SUBMITTED)


def store_answers(form: SentDocument, answers: dict[str, Answer]) -> None:
    form.status = SentDocumentStatus.SUBMITTED
    form.submitted_at = get_now()
    form.viewed_at = form.viewed_at or form.submitted_at
    form.answers = answers
    form.allergy_answer = find_allergy_answer(form.fields, answers)
    form.client.mark_updated()


def get_answer_prefix(template: Template) -> str:
    """Return the start of the input names of `template` on the booking page, and of its error paths in JSON."""
    return f"{BOOKING_ANSWERS_KEY}.{template.id}."


def store_booking_forms(booking: Booking, templates: Sequence[Template], intake_answers: Mapping[str, Any]) -> None:
    """Store the forms filled in with a page booking. `intake_answers` holds raw answers by template id."""
    for template in templates:
        answers = load_answers(template.fields, intake_answers.get(str(template.id), {}), get_answer_prefix(template))
        form = SentDocument(
            template_id=template.id,
            client_id=booking.client_id,
            booking_id=booking.id,
            type=template.type,
            title=template.title,
            client_name=booking.submitted_name,
            business_name=booking.business.name,
            fields=template.fields,
        )
        store_answers(add_record(booking.business, form), answers)


def _confirm_unless_deposit_due(booking: Booking) -> None:
    if can_confirm_automatically(booking) and get_booking_deposit(booking).due_cents == 0:
        change_status(booking, BookingStatus.CONFIRMED, Edit())
