"""The address behind the pay-now QR code."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from brushbook.bookings.models import Booking
from brushbook.card_payments.accounts import find_active_account_ref
from brushbook.card_payments.payables import get_payable, list_card_amounts
from brushbook.database.session import db
from brushbook.documents.balances import build_booking_filter
from brushbook.documents.models import Document
from brushbook.documents.statuses import DocumentStatus, DocumentType


class PayLinkStatus(StrEnum):
    READY = "ready"
    NO_ACCOUNT = "no_account"
    DRAFT = "draft"
    NOTHING_DUE = "nothing_due"
    AMOUNT_UNSUPPORTED = "amount_unsupported"
    LINK_REVOKED = "link_revoked"


@dataclass(frozen=True)
class PayLink:
    status: PayLinkStatus
    amount_cents: int = 0
    document_id: UUID | None = None
    url: str | None = None


def build_pay_link(source: Document | Booking) -> PayLink:
    if find_active_account_ref(source.business) is None:
        return PayLink(PayLinkStatus.NO_ACCOUNT)
    payable = get_payable(source)
    target = payable.target
    has_unpaid_invoice = isinstance(target, Document) and payable.balance_cents > 0
    if not has_unpaid_invoice and (draft := _find_draft(source)):
        return PayLink(PayLinkStatus.DRAFT, max(0, draft.balance_cents), draft.id)
    if payable.due_cents == 0:
        return PayLink(PayLinkStatus.NOTHING_DUE)

    document_id, page_url = (
        (target.id, target.public_url) if isinstance(target, Document) else (None, target.manage_url)
    )
    if not list_card_amounts(payable):
        return PayLink(PayLinkStatus.AMOUNT_UNSUPPORTED, payable.due_cents, document_id)
    if page_url is None:
        return PayLink(PayLinkStatus.LINK_REVOKED, payable.due_cents, document_id)
    return PayLink(PayLinkStatus.READY, payable.due_cents, document_id, f"{page_url}/checkout?portion=balance")


def _find_draft(source: Document | Booking) -> Document | None:
    if isinstance(source, Document):
        return source if source.is_draft else None
    statement = select(Document).where(
        build_booking_filter(source.id),
        Document.type == DocumentType.INVOICE,
        Document.stored_status == DocumentStatus.DRAFT,
    )
    return db.session.scalar(statement.order_by(Document.created_at.desc()).limit(1))
