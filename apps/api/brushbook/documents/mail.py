from brushbook.documents.models import Document
from brushbook.documents.parties import get_issuer
from brushbook.documents.pdf import get_pdf_filename, render_document_pdf
from brushbook.documents.statuses import DocumentStatus
from brushbook.documents.view import build_fact_rows, build_headline, describe_due_deposit
from brushbook.formatting import format_money
from brushbook.media.models import PDF_TYPE
from brushbook.notifications.content import MailContent, MailLink, build_artist_mail, build_client_mail
from brushbook.notifications.models import MailAttachment
from brushbook.notifications.outbox import enqueue_mail


def mail_document(document: Document, recipient: str, message: str, *, attach_pdf: bool) -> None:
    issuer_name = get_issuer(document).name
    content = MailContent(
        subject=f"{document.title} from {issuer_name}",
        heading=document.title,
        paragraphs=[message or f"Here is your {document.type} from {issuer_name}."],
        details=[(row.label, row.value) for row in (build_headline(document), *build_fact_rows(document))],
        link=build_document_link(document),
        footnote=describe_due_deposit(document),
    )
    mail = build_client_mail(document.business, recipient, content)
    mail.document_id = document.id
    if attach_pdf:
        attachment = MailAttachment(
            filename=get_pdf_filename(document), content_type=PDF_TYPE, content=render_document_pdf(document)
        )
        mail.attachments.append(attachment)
    enqueue_mail(mail)


def mail_quote_answer(quote: Document, reason: str) -> None:
    is_accepted = quote.stored_status is DocumentStatus.ACCEPTED
    summary = f"{quote.client.name} {quote.stored_status} quote {quote.number}"
    details = [("Total", format_money(quote.total_cents, quote.business, quote.currency))]
    content = MailContent(
        subject=summary,
        heading=summary,
        paragraphs=["Open the quote to turn it into an invoice." if is_accepted else "You can edit it and resend it."],
        details=[*details, ("Their message", reason)] if reason else details,
    )
    enqueue_mail(build_artist_mail(quote.business, content))


def build_document_link(document: Document) -> MailLink | None:
    return MailLink(f"View {document.type}", document.public_url) if document.public_url else None
