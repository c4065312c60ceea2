"""The artist's side of sent contracts and forms. A caller that writes holds the business lock."""

import hashlib
from datetime import timedelta

from sqlalchemy import Select, select

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.documents.models import Document
from brushbook.errors import ConflictError, InvalidFieldError, UnprocessableError
from brushbook.forms import merging
from brushbook.forms.mail import mail_sent_document
from brushbook.forms.merge_values import build_example_values, build_merge_values
from brushbook.forms.merging import MergeValues
from brushbook.forms.models import SentDocument, SentDocumentStatus, Template, TemplateType
from brushbook.sync.edits import Values
from brushbook.tokens import generate_token

UPCOMING_DAY_COUNT = 60
MAX_RENDERED_LENGTH = 200_000


def select_upcoming_bookings(business: Business) -> Select[Booking]:
    now = get_now()
    is_upcoming = Booking.start_at.between(now - timedelta(days=1), now + timedelta(days=UPCOMING_DAY_COUNT + 1))
    return select(Booking).where(Booking.business_id == business.id, is_upcoming)


def list_sent_documents(business: Business, query: Values) -> Page[SentDocument]:
    statement = select(SentDocument).where(SentDocument.business_id == business.id)
    if "client_id" in query:
        client = get_record_or_404(Client, business, query["client_id"])
        statement = statement.where(SentDocument.client_id == client.id)
    if "booking_id" in query:
        booking = get_record_or_404(Booking, business, query["booking_id"])
        statement = statement.where(SentDocument.booking_id == booking.id)
    if query.get("upcoming"):
        booking_ids = select_upcoming_bookings(business).with_only_columns(Booking.id)
        statement = statement.where(SentDocument.booking_id.in_(booking_ids))
    return paginate(statement, (SentDocument.created_at, SentDocument.id), query, descending=True)


def preview_body(business: Business, values: Values) -> Values:
    """Return the values of `TemplatePreviewSchema`. Without a client or a booking, examples fill the merge fields."""
    booking = get_record_or_404(Booking, business, values["booking_id"]) if values.get("booking_id") else None
    client = get_record_or_404(Client, business, values["client_id"]) if "client_id" in values else None
    quote = get_record_or_404(Document, business, values["quote_id"]) if values.get("quote_id") else None
    client = booking.client if booking else client
    if client is None:
        merge_values = build_example_values(business)
    else:
        merge_values = build_merge_values(business, client, booking, quote, values.get("deposit_cents"))
    return {
        "sections": merging.render_sections(values["body"], merge_values),
        "unknown_fields": merging.list_unknown_fields(values["body"]),
        "missing_fields": merging.list_missing_fields(values["body"], merge_values),
    }


def send_template(business: Business, values: Values) -> SentDocument:
    template = get_record_or_404(Template, business, values["template_id"])
    client = get_record_or_404(Client, business, values["client_id"])
    booking = get_record_or_404(Booking, business, values["booking_id"]) if values.get("booking_id") else None
    if booking is not None and booking.client_id != client.id:
        raise InvalidFieldError("booking_id", "Must be a booking of client_id.")
    document = build_sent_document(business, template, client, booking, build_merge_values(business, client, booking))
    document.id = values.get("id", document.id)
    return deliver_document(add_record(business, document), values)


def build_sent_document(
    business: Business, template: Template, client: Client, booking: Booking | None, merge_values: MergeValues
) -> SentDocument:
    """Return an unsaved copy of `template` with its merge fields filled in."""
    is_contract = template.type is TemplateType.CONTRACT
    if not (template.body.strip() if is_contract else template.fields):
        raise UnprocessableError("template_empty", f"Template id={template.id} has no body or no fields")
    body = template.body if is_contract else ""
    _check_merge_fields(body, merge_values)
    rendered_body = merging.render_body(body, merge_values)
    if len(rendered_body) > MAX_RENDERED_LENGTH:
        raise UnprocessableError("limit_exceeded", f"The merged body exceeds {MAX_RENDERED_LENGTH} characters")
    return SentDocument(
        template_id=template.id,
        client_id=client.id,
        booking_id=booking and booking.id,
        type=template.type,
        title=template.title,
        client_name=client.name,
        business_name=business.name,
        rendered_body=rendered_body,
        body_sha256=hashlib.sha256(rendered_body.encode()).hexdigest(),
        sections=merging.render_sections(body, merge_values),
        fields=[] if is_contract else template.fields,
    )


def deliver_document(document: SentDocument, options: Values) -> SentDocument:
    """Mail the link, or with `channel=link` only make sure that there is one."""
    if document.is_complete:
        raise _build_locked_error(document)
    if document.public_token is None:
        renew_link(document)
    if recipient := choose_recipient(document.client, options):
        document.sent_to = recipient
        mail_sent_document(document, recipient, options.get("message", ""))
    return document


def choose_recipient(client: Client, options: Values) -> str | None:
    """Return the address to mail to, or None if the artist shares the link."""
    recipient: str | None = options.get("email") or client.email
    if options.get("channel") == "email" and recipient is None:
        raise UnprocessableError("client_email_missing", "channel=email needs email or a client with an email")
    return None if options.get("channel") == "link" else recipient


def revoke_link(document: SentDocument) -> SentDocument:
    document.public_token = None
    return document


def renew_link(document: SentDocument) -> SentDocument:
    document.public_token = generate_token()
    if not document.is_complete:
        # The evidence names the address that received the link in use.
        document.sent_to = None
    return document


def delete_sent_document(document: SentDocument) -> None:
    if document.status is SentDocumentStatus.SIGNED:
        raise _build_locked_error(document)
    document.client.mark_updated()
    db.session.delete(document)


def _check_merge_fields(body: str, merge_values: MergeValues) -> None:
    unknown_fields, missing_fields = merging.list_unknown_fields(body), merging.list_missing_fields(body, merge_values)
    if unknown_fields or missing_fields:
        raise UnprocessableError(
            "merge_fields_unresolved",
            f"Merge fields are unknown or have no value: {', '.join([*unknown_fields, *missing_fields])}",
            {"unknown_fields": unknown_fields, "missing_fields": missing_fields},
        )


def _build_locked_error(document: SentDocument) -> ConflictError:
    message = f"SentDocument id={document.id} with status={document.status} is read-only"
    return ConflictError("sent_document_locked", message, {"status": document.status})
