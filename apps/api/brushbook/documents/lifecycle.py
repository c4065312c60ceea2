"""A document's status changes and its public link. The caller holds the business lock."""

from sqlalchemy import select

from brushbook.activity.models import ActivityKind
from brushbook.activity.recording import record_document_activity
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.documents import content
from brushbook.documents.balances import release_payments, take_unassigned_payments, update_balance
from brushbook.documents.mail import mail_document, mail_quote_answer
from brushbook.documents.models import Document
from brushbook.documents.parties import freeze_parties, get_billing_email
from brushbook.documents.statuses import DocumentStatus
from brushbook.errors import ConflictError, NotFoundError, UnprocessableError
from brushbook.sync.edits import Values
from brushbook.tokens import generate_token


def check_is_editable(document: Document) -> None:
    if document.is_locked:
        raise _build_locked_error(document)


def check_is_not_void(document: Document) -> None:
    if document.stored_status is DocumentStatus.VOID:
        raise _build_locked_error(document)


def issue_document(document: Document) -> None:
    """Take a draft out of `draft`: freeze its parties, deposit and dates. Any other document is left as it is."""
    if not document.is_draft:
        return
    content.check_has_line_items(document)
    freeze_parties(document)
    document.stored_status = DocumentStatus.SENT
    content.update_totals(document)
    content.update_dates(document)
    if document.is_invoice:
        take_unassigned_payments(document)
    update_balance(document)


def mark_sent(document: Document) -> None:
    """Make the document ready for its client, without any mail. A declined quote opens again."""
    check_is_not_void(document)
    issue_document(document)
    if document.stored_status is DocumentStatus.DECLINED:
        document.stored_status = DocumentStatus.SENT
        document.answered_at = None
    if document.status is DocumentStatus.EXPIRED:
        raise ConflictError("quote_expired", f"expiry_date={document.expiry_date} has passed")
    document.public_token = document.public_token or generate_token()
    document.sent_at = get_now()


def send_document(document: Document, options: Values) -> Document:
    mark_sent(document)
    recipient = options.get("email") or get_billing_email(document.client)
    channel = options.get("channel", "email" if recipient else "link")
    if channel == "email":
        if recipient is None:
            raise UnprocessableError("client_email_missing", "channel=email needs email or a client with an email")
        mail_document(document, recipient, options.get("message", ""), attach_pdf=options.get("attach_pdf", False))
    return document


def void_document(document: Document) -> Document:
    if document.stored_status in (DocumentStatus.PAID, DocumentStatus.VOID):
        raise _build_locked_error(document)
    if document.is_draft:
        # The client never had this link.
        document.public_token = None
    document.stored_status = DocumentStatus.VOID
    document.voided_at = get_now()
    release_payments(document)
    update_balance(document)
    return document


def accept_quote(quote: Document) -> Document:
    """Record an acceptance on the artist's word, whatever the expiry date."""
    _check_is_quote(quote)
    check_is_not_void(quote)
    issue_document(quote)
    if quote.stored_status is not DocumentStatus.ACCEPTED:
        quote.stored_status = DocumentStatus.ACCEPTED
        quote.answered_at = get_now()
    return quote


def answer_quote(quote: Document, answer: DocumentStatus, reason: str = "") -> None:
    """Record the client's `accepted` or `declined` and tell the artist. Repeating an answer changes nothing."""
    _check_is_quote(quote)
    if quote.stored_status is answer:
        return
    if quote.status is not DocumentStatus.SENT:
        raise ConflictError("quote_not_open", f"status={quote.status} cannot become {answer}")
    quote.stored_status = answer
    quote.answered_at = get_now()
    mail_quote_answer(quote, reason)
    record_document_activity(quote, ActivityKind(answer))


def revoke_link(document: Document) -> Document:
    document.public_token = None
    return document


def renew_link(document: Document) -> Document:
    check_is_not_void(document)
    document.public_token = generate_token()
    return document


def get_document_by_token_or_404(token: str) -> Document:
    document = db.session.scalar(select(Document).where(Document.public_token == token))
    if document is None or document.is_draft:
        raise NotFoundError("No document has this token")
    return document


def mark_viewed(document: Document) -> None:
    if document.viewed_at is None:
        document.viewed_at = get_now()
        record_document_activity(document, ActivityKind.VIEWED)


def _check_is_quote(document: Document) -> None:
    if document.is_invoice:
        raise ConflictError("not_a_quote", f"Document number={document.number} has type=invoice")


def _build_locked_error(document: Document) -> ConflictError:
    message = f"Document number={document.number} with status={document.status} is read-only"
    return ConflictError("document_locked", message, {"status": document.status})
