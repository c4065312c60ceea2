"""A line may name the record that it bills. That record is on at most one invoice that is not void.

The caller holds the business lock.
"""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.database.base import BusinessRecord
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.documents.models import Document, LineItem, LineSourceType, select_source_invoice_id
from brushbook.errors import ConflictError, InvalidFieldError
from brushbook.expenses.models import Expense
from brushbook.live.changes import record_change

MODEL_BY_SOURCE_TYPE: dict[LineSourceType, type[BusinessRecord]] = {
    LineSourceType.BOOKING: Booking,
    LineSourceType.EXPENSE: Expense,
    LineSourceType.CANCELLATION_FEE: Booking,
}
# A source of any other type may have several lines on its invoice.
SINGLE_LINE_SOURCE_TYPES = (LineSourceType.EXPENSE,)


def check_line_sources(business: Business, document: Document) -> None:
    line_counts = Counter((line.source_type, line.source_id) for line in document.line_items)
    for (source_type, source_id), line_count in line_counts.items():
        if source_type is None and source_id is None:
            continue
        if source_type is None or source_id is None:
            raise InvalidFieldError("line_items", "source_type and source_id must be set together.")
        get_record_or_404(MODEL_BY_SOURCE_TYPE[source_type], business, source_id)
        if not document.is_invoice:
            continue
        if line_count > 1 and source_type in SINGLE_LINE_SOURCE_TYPES:
            raise _build_invoiced_error(source_type, source_id, document.id)
        statement = select_source_invoice_id(source_type, source_id).where(Document.id != document.id)
        if other_invoice_id := db.session.scalar(statement):
            raise _build_invoiced_error(source_type, source_id, other_invoice_id)


def list_unbilled_lines(line_items: Sequence[LineItem]) -> list[LineItem]:
    """Leave out the lines whose source is on an invoice."""
    return [
        line
        for line in line_items
        if line.source_type is None
        or db.session.scalar(select_source_invoice_id(line.source_type, line.source_id)) is None
    ]


def unlink_source(source: BusinessRecord, source_type: LineSourceType) -> None:
    """Call before deleting `source`: its lines on quotes and void invoices become ordinary lines."""
    db.session.execute(
        update(LineItem)
        .where(LineItem.source_type == source_type, LineItem.source_id == source.id)
        .values(source_type=None, source_id=None)
    )
    record_change(source.business_id, "documents")


def _build_invoiced_error(source_type: LineSourceType, source_id: UUID, invoice_id: UUID) -> ConflictError:
    return ConflictError(
        "source_already_invoiced",
        f"source_type={source_type} source_id={source_id} is already on invoice id={invoice_id}",
        {"source_id": str(source_id), "invoice_id": str(invoice_id)},
    )
