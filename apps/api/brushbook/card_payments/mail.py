"""Tells the artist about card payments. The client's receipt is in `payments.receipts`."""

from brushbook.card_payments.gateway import DisputeStatus
from brushbook.config import get_config
from brushbook.formatting import format_money
from brushbook.notifications.content import MailContent, MailLink, build_artist_mail
from brushbook.notifications.outbox import enqueue_mail
from brushbook.payments.models import Payment, PaymentFlag

MESSAGE_BY_FLAG = {
    None: "It is recorded in Brushbook, and Stripe will pay it out to your bank.",
    PaymentFlag.OVERPAID: "That is more than was still due. You can refund the difference in Brushbook.",
    PaymentFlag.SLOT_TAKEN: (
        "It arrived after their time had gone to another booking, so they are not booked. "
        "Offer them another time, or refund it in Brushbook."
    ),
    PaymentFlag.BOOKING_CANCELLED: "It arrived after the booking was cancelled. You can refund it in Brushbook.",
}
TEXT_BY_DISPUTE_STATUS = {
    DisputeStatus.OPEN: ("is disputed", "Answer the dispute in your Stripe dashboard before its deadline."),
    DisputeStatus.WON: ("is no longer disputed", "The dispute is closed, and you keep the money."),
    DisputeStatus.LOST: ("was returned by their bank", "The dispute is closed in the client’s favour."),
}


def mail_payment_received(payment: Payment) -> None:
    _mail_artist(payment, f"{payment.client.name} paid {_format_gross(payment)} by card", MESSAGE_BY_FLAG[payment.flag])


def mail_dispute(payment: Payment) -> None:
    if payment.dispute_status is not None:
        outcome, message = TEXT_BY_DISPUTE_STATUS[payment.dispute_status]
        _mail_artist(payment, f"{payment.client.name}’s payment of {_format_gross(payment)} {outcome}", message)


def _format_gross(payment: Payment) -> str:
    return format_money(payment.gross_cents, payment.business, payment.currency)


def _mail_artist(payment: Payment, heading: str, message: str) -> None:
    link = MailLink("Open in Brushbook", f"{get_config().public_url}/open/payments/{payment.id}")
    content = MailContent(subject=heading, heading=heading, paragraphs=[message], link=link)
    enqueue_mail(build_artist_mail(payment.business, content))
