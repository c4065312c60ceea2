from brushbook.documents.mail import build_document_link
from brushbook.documents.parties import get_billing_email
from brushbook.documents.view import build_headline
from brushbook.formatting import format_date, format_datetime, format_money
from brushbook.notifications.content import MailContent, build_client_mail
from brushbook.notifications.outbox import enqueue_mail
from brushbook.payments.models import METHOD_LABELS, Payment


def mail_receipt(payment: Payment) -> None:
    """Mail the client a receipt, if they have an email address."""
    recipient = get_billing_email(payment.client)
    if recipient is None:
        return
    business = payment.business
    document = payment.document or payment.quote
    gross_amount = format_money(payment.gross_cents, business, payment.currency)
    content = MailContent(
        subject=f"Your receipt from {business.name}",
        heading="Payment received",
        paragraphs=[f"Thank you. {business.name} received your payment of {gross_amount}."],
        details=_list_receipt_details(payment),
        link=build_document_link(document) if document else None,
    )
    enqueue_mail(build_client_mail(business, recipient, content))


def _list_receipt_details(payment: Payment) -> list[tuple[str, str]]:
    business = payment.business
    details = [("Amount", format_money(payment.amount_cents, business, payment.currency))]
    if payment.tip_cents:
        details.append(("Tip", format_money(payment.tip_cents, business, payment.currency)))
    details += [("Date", format_date(payment.paid_at, business)), ("Method", METHOD_LABELS[payment.method])]
    if document := payment.document or payment.quote:
        headline = build_headline(document)
        details += [("For", document.title), (headline.label, headline.value)]
    elif payment.booking:
        details.append(("For", f"Your booking on {format_datetime(payment.booking.start_at, business)}"))
    return details
