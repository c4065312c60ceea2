from enum import StrEnum


class DocumentType(StrEnum):
    QUOTE = "quote"
    INVOICE = "invoice"


class DocumentStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


UNPAID_STATUSES = (DocumentStatus.SENT, DocumentStatus.PARTIALLY_PAID)
LOCKED_STATUSES = (DocumentStatus.ACCEPTED, DocumentStatus.PAID, DocumentStatus.VOID)
# Stored statuses of the documents that a client holds and that still stand.
ACTIVE_STATUSES = (*UNPAID_STATUSES, DocumentStatus.ACCEPTED, DocumentStatus.PAID)


def choose_invoice_status(paid_cents: int, balance_cents: int) -> DocumentStatus:
    """Return the stored status of an invoice that is neither a draft nor void."""
    if balance_cents <= 0:
        return DocumentStatus.PAID
    return DocumentStatus.PARTIALLY_PAID if paid_cents > 0 else DocumentStatus.SENT
