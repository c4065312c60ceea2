"""Recording, reversing and refunding payments. The caller holds the business lock."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from brushbook.activity.recording import delete_payment_activity, record_payment_activity
from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.card_payments.gateway import DisputeStatus
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import check_id_is_unused, get_record_or_404, insert_record
from brushbook.database.session import db
from brushbook.documents.balances import allocate_payment, build_payment_filter, update_affected_balances
from brushbook.documents.lifecycle import accept_quote, check_is_editable, check_is_not_void, issue_document
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentStatus
from brushbook.errors import ConflictError, UnprocessableError
from brushbook.payments.deposits import confirm_booking_if_deposit_paid
from brushbook.payments.models import RECEIVED_STATUSES, Payment, PaymentMethod, PaymentProvider, PaymentStatus
from brushbook.payments.receipts import mail_receipt
from brushbook.sync.edits import Values


def list_payments(business: Business, query: Values) -> Page[Payment]:
    statement = (
        select(Payment)
        .where(Payment.business_id == business.id)
        .options(joinedload(Payment.client), joinedload(Payment.document).load_only(Document.number))
    )
    if "document_id" in query:
        statement = statement.where(build_payment_filter(get_record_or_404(Document, business, query["document_id"])))
    if "booking_id" in query:
        statement = statement.where(Payment.booking_id == get_record_or_404(Booking, business, query["booking_id"]).id)
    if "client_id" in query:
        statement = statement.where(Payment.client_id == get_record_or_404(Client, business, query["client_id"]).id)
    if "method" in query:
        statement = statement.where(Payment.method == query["method"])
    if query.get("refunded"):
        statement = statement.where(Payment.refunded_cents > 0)
    if query.get("flagged"):
        statement = statement.where(Payment.flag.is_not(None) | (Payment.dispute_status == DisputeStatus.OPEN))
    statement = statement.where(*build_date_filters(business, query.get("start_date"), query.get("end_date")))
    return paginate(statement, (Payment.paid_at, Payment.id), query, descending=True)


def build_date_filters(business: Business, start_date: date | None, end_date: date | None) -> list[ColumnElement[bool]]:
    """Both dates are inclusive, in the business's time zone."""
    filters = []
    if start_date is not None:
        filters.append(Payment.paid_at >= datetime.combine(start_date, time.min, business.zone))
    if end_date is not None:
        filters.append(Payment.paid_at < datetime.combine(end_date + timedelta(days=1), time.min, business.zone))
    return filters


def dismiss_flag(payment: Payment) -> Payment:
    payment.flag = None
    return payment


def create_pending_payment(business: Business, target: Document | Booking, values: Values) -> Payment:
    """Insert a payment towards an invoice, a quote or a booking. It counts once `record_succeeded_payment` runs."""
    payment = Payment(client_id=target.client_id, currency=business.currency, **values)
    if isinstance(target, Booking):
        payment.booking_id = target.id
    else:
        payment.booking_id = payment.booking_id or target.booking_id
        payment.document_id = target.id if target.is_invoice else None
        payment.quote_id = target.quote_id if target.is_invoice else target.id
    return insert_record(business, payment)


def record_succeeded_payment(payment: Payment, *, send_receipt: bool = True) -> Payment:
    """Count `payment`, allocate it, confirm the bookings whose deposit it completes and mail the receipt.

    A second call changes nothing.
    """
    if payment.status not in (PaymentStatus.PENDING, PaymentStatus.FAILED):
        return payment
    if payment.document is not None and payment.document.stored_status is DocumentStatus.VOID:
        payment.document = None
    if payment.document is not None:
        issue_document(payment.document)
    elif payment.quote is not None and payment.quote.stored_status is not DocumentStatus.VOID:
        accept_quote(payment.quote)
    payment.status = PaymentStatus.SUCCEEDED
    allocate_payment(payment)
    record_payment_activity(payment)
    for booking in _list_covered_bookings(payment):
        confirm_booking_if_deposit_paid(booking)
    if send_receipt:
        mail_receipt(payment)
    return payment


def record_manual_payment(business: Business, values: Values) -> Payment:
    column_values = {name: value for name, value in values.items() if name not in ("document_id", "send_receipt")}
    if "id" in values:
        check_id_is_unused(Payment, business, values["id"])
    if values.get("provider") is PaymentProvider.PAYPAL:
        column_values["method"] = PaymentMethod.PAYPAL
    payment = create_pending_payment(business, _get_target(business, values), {"fee_cents": 0, **column_values})
    return record_succeeded_payment(payment, send_receipt=values.get("send_receipt", True))


def reverse_payment(payment: Payment) -> Payment:
    """Withdraw a manual payment that was entered by mistake."""
    _check_is_manual(payment)
    _check_is_received(payment)
    payment.status = PaymentStatus.REVERSED
    delete_payment_activity(payment)
    update_affected_balances(payment)
    return payment


def apply_refund_total(payment: Payment, refunded_cents: int, *, is_still_owed: bool = False) -> Payment:
    """Set the payment's running refund total. The same total again changes nothing; a lower one undoes a refund."""
    _check_is_received(payment)
    if refunded_cents > payment.gross_cents:
        raise UnprocessableError(
            "refund_exceeds_payment", f"refunded_cents={refunded_cents} exceeds gross_cents={payment.gross_cents}"
        )
    previous_applied_cents = payment.applied_cents
    payment.refunded_cents = refunded_cents
    payment.status = PaymentStatus.REFUNDED if refunded_cents == payment.gross_cents else PaymentStatus.SUCCEEDED
    balance_increase = previous_applied_cents - payment.applied_cents
    if balance_increase < 0:
        payment.credit_cents = max(0, payment.credit_cents + balance_increase)
    elif payment.document is not None and not is_still_owed:
        # Returning an overpayment adds no debt, so that part needs no credit.
        overpaid_cents = max(0, -payment.document.balance_cents)
        payment.credit_cents += max(0, balance_increase - overpaid_cents)
    update_affected_balances(payment)
    return payment


def refund_manual_payment(payment: Payment, amount_cents: int, *, is_still_owed: bool) -> Payment:
    _check_is_manual(payment)
    return apply_refund_total(payment, payment.refunded_cents + amount_cents, is_still_owed=is_still_owed)


def _get_target(business: Business, values: Values) -> Document | Booking:
    booking = get_record_or_404(Booking, business, values["booking_id"]) if "booking_id" in values else None
    if booking is not None and "document_id" not in values:
        return booking
    document = get_record_or_404(Document, business, values["document_id"])
    if document.is_invoice:
        check_is_editable(document)
    check_is_not_void(document)
    return document


def _list_covered_bookings(payment: Payment) -> list[Booking]:
    document = payment.document or payment.quote
    if document is None:
        return [payment.booking] if payment.booking else []
    booking_ids = [payment.booking_id, *document.booking_ids]
    return list(db.session.scalars(select(Booking).where(Booking.id.in_(booking_ids))))


def _check_is_manual(payment: Payment) -> None:
    if payment.provider is PaymentProvider.STRIPE:
        raise ConflictError("payment_not_manual", f"Payment id={payment.id} has provider=stripe")


def _check_is_received(payment: Payment) -> None:
    if payment.status not in RECEIVED_STATUSES:
        raise ConflictError("payment_not_received", f"Payment id={payment.id} has status={payment.status}")
