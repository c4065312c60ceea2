"""Mail about paperwork. It never contains a client's answers."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from brushbook.bookings.descriptions import list_booking_details
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.forms.models import PaperworkLink, SentDocument
from brushbook.forms.pdf import get_contract_filename, render_contract_pdf
from brushbook.media.models import PDF_TYPE
from brushbook.notifications.content import MailContent, MailLink, build_artist_mail, build_client_mail
from brushbook.notifications.models import MailAttachment
from brushbook.notifications.outbox import enqueue_mail

PERSONAL_LINK_NOTE = "This link is just for you, so please don’t forward it."
COPY_RETRY_DELAY = timedelta(minutes=5)
MAX_COPY_BATCH_SIZE = 10


def mail_sent_document(document: SentDocument, recipient: str, message: str) -> None:
    action = "read and sign" if document.is_contract else "fill in"
    link_label = "Read and sign" if document.is_contract else "Fill in the form"
    content = MailContent(
        subject=f"{document.title} from {document.business_name}",
        heading=document.title,
        paragraphs=[message or f"{document.business_name} has sent you this to {action}. It only takes a few minutes."],
        link=MailLink(link_label, document.public_url) if document.public_url else None,
        footnote=PERSONAL_LINK_NOTE,
    )
    enqueue_mail(build_client_mail(document.business, recipient, content))


def mail_paperwork_link(link: PaperworkLink, recipient: str, message: str, step_labels: Sequence[str]) -> None:
    content = MailContent(
        subject=f"Your paperwork from {link.business.name}",
        heading="Everything for your booking",
        paragraphs=[message or "One link takes you through it all. You can stop and pick up where you left off."],
        details=[*list_booking_details(link.booking), ("Steps", ", ".join(step_labels))],
        link=MailLink("Get started", link.public_url) if link.public_url else None,
        footnote=PERSONAL_LINK_NOTE,
    )
    enqueue_mail(build_client_mail(link.business, recipient, content))


def mail_submission_notice(form: SentDocument) -> None:
    summary = f"{form.client_name} filled in {form.title}"
    content = MailContent(subject=summary, heading=summary, paragraphs=["Open the app to review the answers."])
    enqueue_mail(build_artist_mail(form.business, content))


def mail_signed_copies() -> None:
    """A job: mail each newly signed contract to both sides, as a PDF."""
    for _ in range(MAX_COPY_BATCH_SIZE):
        contract = db.session.scalar(
            select(SentDocument).where(SentDocument.copy_due_at <= get_now()).limit(1).with_for_update(skip_locked=True)
        )
        if contract is None:
            return
        # Commit the retry time first, so that a failing render does not block the other contracts.
        contract.copy_due_at = get_now() + COPY_RETRY_DELAY
        db.session.commit()
        _enqueue_signed_copies(contract)
        contract.copy_due_at = None
        db.session.commit()


def _enqueue_signed_copies(contract: SentDocument) -> None:
    pdf_content, filename = render_contract_pdf(contract), get_contract_filename(contract)
    paragraphs = ["The signed copy is attached. Keep it for your records."]
    summary = f"{contract.client_name} signed {contract.title}"
    mails = [build_artist_mail(contract.business, MailContent(subject=summary, heading=summary, paragraphs=paragraphs))]
    if recipient := contract.sent_to or contract.client.email:
        content = MailContent(
            subject=f"Your signed copy of {contract.title}", heading="Thank you for signing", paragraphs=paragraphs
        )
        mails.append(build_client_mail(contract.business, recipient, content))
    for mail in mails:
        mail.attachments.append(MailAttachment(filename=filename, content_type=PDF_TYPE, content=pdf_content))
        enqueue_mail(mail)
