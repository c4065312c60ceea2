"""Invoice settings, document numbers and the currency lock. A caller that writes holds the business lock."""

from sqlalchemy import exists, select

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.documents.models import Document, InvoiceSettings
from brushbook.documents.statuses import DocumentType
from brushbook.errors import ConflictError, UnprocessableError
from brushbook.payments.models import Payment
from brushbook.sync.edits import Edit, Values, apply_changes


def get_invoice_settings(business: Business) -> InvoiceSettings:
    """Return the stored row, or an unsaved one with the defaults."""
    return db.session.get(InvoiceSettings, business.id) or InvoiceSettings(id=business.id, business_id=business.id)


def update_invoice_settings(business: Business, changes: Values, edit: Edit) -> InvoiceSettings:
    settings = get_invoice_settings(business)
    apply_changes(settings, changes, edit)
    _check_number_is_unused("next_invoice_number", settings.next_invoice_number, settings.last_invoice_number)
    _check_number_is_unused("next_quote_number", settings.next_quote_number, settings.last_quote_number)
    db.session.add(settings)
    return settings


def assign_number(business: Business, document_type: DocumentType) -> str:
    settings = get_invoice_settings(business)
    db.session.add(settings)
    if document_type is DocumentType.INVOICE:
        settings.last_invoice_number = settings.next_invoice_number
        settings.next_invoice_number += 1
        return f"INV-{settings.last_invoice_number:04d}"
    settings.last_quote_number = settings.next_quote_number
    settings.next_quote_number += 1
    return f"QUO-{settings.last_quote_number:04d}"


def check_currency_change(business: Business, currency: str) -> None:
    has_document = exists().where(Document.business_id == business.id)
    has_payment = exists().where(Payment.business_id == business.id)
    if currency != business.currency and db.session.scalar(select(has_document | has_payment)):
        raise ConflictError("currency_locked", f"currency={business.currency} is used by a document or a payment")


def _check_number_is_unused(field_name: str, next_number: int, last_number: int) -> None:
    if next_number <= last_number:
        raise UnprocessableError(
            "number_already_used",
            f"{field_name}={next_number} must exceed the last assigned number, {last_number}",
            {"last_number": last_number},
        )
