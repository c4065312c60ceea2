"""Which payments count towards which document, and the balances stored from them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select

from brushbook.card_payments.withdrawal import withdraw_booking_checkouts, withdraw_document_checkouts
from brushbook.database.session import db
from brushbook.documents.models import Document, DocumentBooking
from brushbook.documents.statuses import UNPAID_STATUSES, DocumentStatus, DocumentType, choose_invoice_status
from brushbook.payments.models import RECEIVED_STATUSES, Payment


def build_payment_filter(document: Document) -> ColumnElement[bool]:
    """Match an invoice's own payments, those that a draft invoice would take, or those made towards a quote."""
    if not document.is_invoice:
        is_unassigned_booking_payment = and_(
            Payment.document_id.is_(None), Payment.booking_id.in_(document.booking_ids)
        )
        return or_(Payment.quote_id == document.id, is_unassigned_booking_payment)
    if document.is_draft:
        return _build_claimable_filter(document)
    return Payment.document_id == document.id


def list_received_payments(document: Document) -> Sequence[Payment]:
    statement = select(Payment).where(build_payment_filter(document), Payment.status.in_(RECEIVED_STATUSES))
    return db.session.scalars(statement.order_by(Payment.paid_at, Payment.created_at)).all()


def update_balance(document: Document) -> None:
    previous_balance_cents = document.balance_cents
    payments = list_received_payments(document)
    document.paid_cents = sum(payment.applied_cents for payment in payments)
    document.credit_cents = sum(payment.credit_cents for payment in payments)
    document.balance_cents = document.total_cents - document.paid_cents - document.credit_cents
    if document.stored_status is DocumentStatus.VOID:
        document.balance_cents = 0
    elif document.is_invoice and not document.is_draft:
        document.stored_status = choose_invoice_status(document.paid_cents, document.balance_cents)
    if not document.is_draft and document.balance_cents != previous_balance_cents:
        withdraw_document_checkouts(document.id)


def update_affected_balances(payment: Payment) -> None:
    """Update the payment's invoice, and the drafts and quotes that preview it."""
    db.session.flush()
    _update_balances(payment, _list_candidate_documents(payment))


def take_unassigned_payments(invoice: Document) -> None:
    payments = db.session.scalars(
        select(Payment).where(_build_claimable_filter(invoice), Payment.status.in_(RECEIVED_STATUSES))
    ).all()
    for payment in payments:
        _assign_payment(payment, invoice)
    for payment in payments:
        update_affected_balances(payment)


def release_payments(invoice: Document) -> None:
    """Pass a void invoice's payments to the next invoice. Its credits end with it."""
    for payment in db.session.scalars(select(Payment).where(Payment.document_id == invoice.id)).all():
        payment.document = None
        payment.credit_cents = 0
        allocate_payment(payment)


def allocate_payment(payment: Payment) -> None:
    """Give an unassigned payment to the oldest unpaid invoice of its booking or quote, and update the balances."""
    db.session.flush()
    documents = _list_candidate_documents(payment)
    invoices = [document for document in documents if document.is_invoice and document.stored_status in UNPAID_STATUSES]
    is_unassigned = payment.document is None and payment.status in RECEIVED_STATUSES
    if invoices and is_unassigned and (payment.booking_id or payment.quote_id):
        _assign_payment(payment, invoices[0])
        update_affected_balances(payment)
    else:
        _update_balances(payment, documents)


def build_booking_filter(booking_id: UUID) -> ColumnElement[bool]:
    return Document.id.in_(select(DocumentBooking.document_id).where(DocumentBooking.booking_id == booking_id))


def _update_balances(payment: Payment, candidate_documents: Sequence[Document]) -> None:
    if payment.booking_id is not None:
        withdraw_booking_checkouts(payment.booking_id)
    for document in filter(None, dict.fromkeys([payment.document, payment.quote, *candidate_documents])):
        update_balance(document)


def _assign_payment(payment: Payment, invoice: Document) -> None:
    payment.document = invoice
    payment.booking_id = payment.booking_id or invoice.booking_id
    payment.quote_id = payment.quote_id or invoice.quote_id


def _build_claimable_filter(invoice: Document) -> ColumnElement[bool]:
    # A payment has neither booking nor quote after an invoice without them was voided.
    is_client_only = and_(
        Payment.client_id == invoice.client_id, Payment.booking_id.is_(None), Payment.quote_id.is_(None)
    )
    is_for_quote = Payment.quote_id == invoice.quote_id if invoice.quote_id else false()
    return and_(
        Payment.document_id.is_(None), or_(Payment.booking_id.in_(invoice.booking_ids), is_for_quote, is_client_only)
    )


def _list_candidate_documents(payment: Payment) -> list[Document]:
    """Return the documents that `payment` can count towards while it is unassigned, oldest first."""
    filters = []
    if payment.booking_id:
        filters.append(build_booking_filter(payment.booking_id))
    if payment.quote_id:
        filters.append(Document.quote_id == payment.quote_id)
    if payment.booking_id is None or payment.document is not None:
        filters.append(
            and_(
                Document.client_id == payment.client_id,
                Document.type == DocumentType.INVOICE,
                Document.stored_status == DocumentStatus.DRAFT,
            )
        )
    # One query per filter: PostgreSQL uses no index for a subquery under OR.
    documents = {document for match in filters for document in db.session.scalars(select(Document).where(match))}
    return sorted(documents, key=lambda document: document.created_at)
