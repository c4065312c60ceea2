"""The one link: quote, contract, form and deposit, in that order. A caller that writes holds the business lock."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BookingStatus
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.documents.lifecycle import mark_sent
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentStatus
from brushbook.errors import ConflictError, InvalidFieldError, UnprocessableError
from brushbook.forms.mail import mail_paperwork_link
from brushbook.forms.merge_values import build_merge_values
from brushbook.forms.merging import MergeValues
from brushbook.forms.models import PaperworkLink, SentDocument, Template, TemplateType
from brushbook.forms.operations import build_sent_document, choose_recipient
from brushbook.forms.templates import get_template_of_type
from brushbook.payments.deposits import get_booking_deposit
from brushbook.sync.edits import Values
from brushbook.tokens import generate_token

CLOSED_STATUSES = (BookingStatus.CANCELLED, BookingStatus.NO_SHOW)


class StepKind(StrEnum):
    QUOTE = "quote"
    CONTRACT = "contract"
    FORM = "form"
    DEPOSIT = "deposit"


@dataclass(frozen=True)
class Step:
    kind: StepKind
    label: str
    is_done: bool
    sent_document: SentDocument | None = None


def list_steps(link: PaperworkLink) -> list[Step]:
    """An unfinished contract or form whose own link is revoked is left out."""
    steps = []
    if link.quote is not None:
        steps.append(Step(StepKind.QUOTE, "Quote", link.quote.stored_status is DocumentStatus.ACCEPTED))
    for kind, label, document in ((StepKind.CONTRACT, "Agreement", link.contract), (StepKind.FORM, "Form", link.form)):
        if document is not None and (document.is_complete or document.public_token):
            steps.append(Step(kind, label, document.is_complete, document))
    if link.includes_deposit and (deposit := get_booking_deposit(link.booking)).required_cents:
        steps.append(Step(StepKind.DEPOSIT, "Deposit", deposit.is_paid))
    return steps


def find_current_step(steps: list[Step]) -> Step | None:
    return next((step for step in steps if not step.is_done), None)


def find_link_by_token(token: str) -> PaperworkLink | None:
    link = db.session.scalar(select(PaperworkLink).where(PaperworkLink.public_token == token))
    return link if link is not None and link.client_id == link.booking.client_id else None


def send_paperwork(business: Business, values: Values) -> PaperworkLink:
    """Create the booking's link, or replace its steps. Its address stays the same unless it was revoked."""
    booking = get_record_or_404(Booking, business, values["booking_id"])
    contract_template = _find_template(business, values, "contract_template_id", TemplateType.CONTRACT)
    form_template = _find_template(business, values, "form_template_id", TemplateType.INTAKE)
    quote = _send_quote(booking, values)
    if not (quote or contract_template or form_template or values["includes_deposit"]):
        raise UnprocessableError("paperwork_empty", "The link needs a quote, a template or includes_deposit=true")
    if booking.status in CLOSED_STATUSES:
        raise ConflictError("booking_closed", f"Booking id={booking.id} has status={booking.status}")
    deposit_cents = _request_deposit(booking, values.get("deposit_cents")) if values["includes_deposit"] else None
    merge_values = build_merge_values(business, booking.client, booking, quote, deposit_cents)

    link = _get_or_create_link(booking)
    # Write each row once, with its final values.
    with db.session.no_autoflush:
        link.quote = quote
        link.contract = _replace_document(booking, link.contract, contract_template, merge_values)
        link.form = _replace_document(booking, link.form, form_template, merge_values)
        link.includes_deposit = values["includes_deposit"]
        link.sent_at = get_now()
        deliver_link(link, values)
    db.session.flush()
    return link


def deliver_link(link: PaperworkLink, options: Values) -> PaperworkLink:
    link.public_token = link.public_token or generate_token()
    if recipient := choose_recipient(link.booking.client, options):
        link.sent_to = recipient
        for document in (link.contract, link.form):
            if document is not None and not document.is_complete:
                document.sent_to = recipient
        mail_paperwork_link(link, recipient, options.get("message", ""), [step.label for step in list_steps(link)])
    return link


def revoke_link(link: PaperworkLink) -> PaperworkLink:
    link.public_token = None
    return link


def _find_template(business: Business, values: Values, name: str, template_type: TemplateType) -> Template | None:
    return get_template_of_type(business, values[name], template_type, name) if values.get(name) else None


def _send_quote(booking: Booking, values: Values) -> Document | None:
    if not values.get("quote_id"):
        return None
    quote = get_record_or_404(Document, booking.business, values["quote_id"])
    if quote.is_invoice or booking.id not in quote.booking_ids or quote.client_id != booking.client_id:
        raise InvalidFieldError("quote_id", "Must be a quote for booking_id and its client.")
    mark_sent(quote)
    return quote


def _request_deposit(booking: Booking, deposit_cents: int | None) -> int:
    """Return the required deposit. That of a sent quote or invoice takes precedence over `deposit_cents`."""
    booking.deposit_cents = deposit_cents or booking.deposit_cents
    required_cents = get_booking_deposit(booking).required_cents
    if required_cents == 0:
        raise InvalidFieldError("deposit_cents", "Required when neither the booking nor a document has a deposit.")
    return required_cents


def _get_or_create_link(booking: Booking) -> PaperworkLink:
    link = db.session.scalar(select(PaperworkLink).where(PaperworkLink.booking_id == booking.id))
    if link is not None and link.client_id == booking.client_id:
        return link
    if link is not None:
        db.session.delete(link)
        db.session.flush()
    link = PaperworkLink(business=booking.business, booking=booking, client_id=booking.client_id)
    db.session.add(link)
    return link


def _replace_document(
    booking: Booking, previous: SentDocument | None, template: Template | None, merge_values: MergeValues
) -> SentDocument | None:
    """Return the step's document. The link's `previous` one is withdrawn if it is replaced before it is complete."""
    document = _find_or_create_document(booking, template, merge_values) if template else None
    if previous is not None and previous is not document and not previous.is_complete:
        db.session.delete(previous)
    return document


def _find_or_create_document(booking: Booking, template: Template, merge_values: MergeValues) -> SentDocument:
    """Reuse the booking's newest document of this type if it is identical, so that nobody signs the same text twice."""
    document = build_sent_document(booking.business, template, booking.client, booking, merge_values)
    newest = db.session.scalar(
        select(SentDocument)
        .filter_by(booking_id=booking.id, client_id=booking.client_id, type=template.type)
        .order_by(SentDocument.created_at.desc())
        .limit(1)
    )
    if newest is not None and _get_content(newest) == _get_content(document):
        document = newest
    else:
        document.business = booking.business
        db.session.add(document)
    if not document.is_complete:
        document.public_token = document.public_token or generate_token()
    return document


def _get_content(document: SentDocument) -> tuple[object, ...]:
    return (document.title, document.rendered_body, document.fields)
