import re
from decimal import Decimal
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from brushbook.clients.schemas import ClientSummarySchema
from brushbook.documents.models import LineSourceType
from brushbook.documents.statuses import DocumentStatus, DocumentType
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.web.fields import BasisPoints, Cents, Choice, Date, Email, Instant, Integer, Line, Text
from brushbook.web.schemas import (
    ChildChanges,
    ChildChangeSchema,
    ChildSchema,
    CreateSchema,
    PageQuerySchema,
    PageSchema,
    RecordSchema,
    ResponseSchema,
)

MAX_NET_DAYS = 365
MAX_DOCUMENT_NUMBER = 999_999_999
MAX_ADDRESS_LENGTH = 1000
MAX_DESCRIPTION_LENGTH = 1000
QUANTITY_PATTERN = re.compile(r"[0-9]{1,7}(\.[0-9]{1,3})?")


class Quantity(fields.Field[Decimal]):
    """A positive decimal string with up to 3 decimals. A JSON number is read by its digits."""

    def __init__(self) -> None:
        super().__init__(metadata={"type": "string", "example": "1.5"})

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Decimal:
        if not QUANTITY_PATTERN.fullmatch(str(value)) or Decimal(str(value)) == 0:
            raise ValidationError("Must be above 0, with at most 7 digits and 3 decimals.")
        return Decimal(str(value))

    def _serialize(self, value: Decimal | None, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value.normalize():f}"


class LineItemFieldsSchema(Schema):
    description = Line(MAX_DESCRIPTION_LENGTH, min_length=1)
    qty = Quantity()
    unit_cents = Cents()
    source_type = Choice(LineSourceType, allow_none=True)
    source_id = fields.UUID(allow_none=True, metadata={"description": "The record that the line bills, only once."})


class LineItemChangeSchema(ChildChangeSchema, LineItemFieldsSchema):
    pass


class LineItemSchema(ChildSchema, LineItemFieldsSchema):
    pass


class DocumentFieldsSchema(Schema):
    client_id = fields.UUID()
    booking_id = fields.UUID(allow_none=True, metadata={"description": "The first of booking_ids."})
    booking_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_CHILD_COUNT))
    po_number = Line()
    bill_to_name = Line()
    bill_to_address = Text(MAX_ADDRESS_LENGTH)
    notes = Text()
    discount_cents = Cents()
    discount_rate_bp = BasisPoints(allow_none=True, metadata={"description": "When set, determines discount_cents."})
    tax_rate_bp = BasisPoints()
    deposit_cents = Cents()
    deposit_percent = Integer(1, 100, allow_none=True, metadata={"description": "Sets deposit_cents until sent."})
    deposit_due_date = Date(allow_none=True)
    issue_date = Date(allow_none=True)
    due_date = Date(allow_none=True)
    net_days = Integer(0, MAX_NET_DAYS, allow_none=True, metadata={"description": "When set, determines due_date."})
    expiry_date = Date(allow_none=True)


class DocumentUpdateSchema(DocumentFieldsSchema):
    line_items = ChildChanges(LineItemChangeSchema)


class DocumentCreateSchema(CreateSchema, DocumentUpdateSchema):
    required_names = ("client_id",)

    type = Choice(DocumentType)


class DocumentTotalsSchema(ResponseSchema):
    subtotal = fields.Integer()
    discount = fields.Integer()
    tax = fields.Integer()
    total = fields.Integer()
    paid = fields.Integer()
    balance = fields.Integer(metadata={"description": "total - paid - credit_cents. Negative when overpaid."})


class DocumentSchema(RecordSchema, DocumentFieldsSchema):
    type = Choice(DocumentType)
    number = fields.String()
    status = Choice(DocumentStatus)
    currency = fields.String()
    client = fields.Nested(ClientSummarySchema)
    line_items = fields.List(fields.Nested(LineItemSchema))
    totals_cents = fields.Nested(DocumentTotalsSchema)
    credit_cents = fields.Integer()
    public_token = fields.String(allow_none=True)
    public_url = fields.String(allow_none=True)
    quote_id = fields.UUID(allow_none=True)
    invoice_id = fields.UUID(allow_none=True)
    sent_at = Instant(allow_none=True)
    viewed_at = Instant(allow_none=True)
    answered_at = Instant(allow_none=True)
    voided_at = Instant(allow_none=True)


class DocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DocumentSchema))


class DocumentQuerySchema(PageQuerySchema):
    """Newest first. With `unpaid`, only invoices that have a balance, earliest due date first."""

    type = Choice(DocumentType)
    status = fields.List(Choice(DocumentStatus))
    client_id = fields.UUID()
    booking_id = fields.UUID()
    project_id = fields.UUID(metadata={"description": "Has a booking of this project."})
    bookings_start_at = Instant(metadata={"description": "Has a booking that starts at or after this."})
    bookings_end_at = Instant(metadata={"description": "With bookings_start_at: that booking starts before this."})
    unpaid = fields.Boolean(load_default=False)


class DocumentSendSchema(Schema):
    """`link` sends no mail. Without `channel`, the document is mailed if there is an address."""

    channel = fields.String(validate=validate.OneOf(["email", "link"]))
    email = Email()
    message = Text()
    attach_pdf = fields.Boolean()


class DocumentPreviewSchema(ResponseSchema):
    url = fields.String()


class UnpaidSummarySchema(ResponseSchema):
    unpaid_count = fields.Integer()
    unpaid_cents = fields.Integer()
    overdue_count = fields.Integer()
    overdue_cents = fields.Integer()


class ClientFiguresSchema(ResponseSchema):
    spend_cents = fields.Integer()
    balance_cents = fields.Integer()


class InvoiceSettingsUpdateSchema(Schema):
    address = Text(MAX_ADDRESS_LENGTH)
    tax_number = Line()
    payment_instructions = Text()
    default_net_days = Integer(0, MAX_NET_DAYS)
    default_notes = Text()
    next_invoice_number = Integer(1, MAX_DOCUMENT_NUMBER)
    next_quote_number = Integer(1, MAX_DOCUMENT_NUMBER)


class InvoiceSettingsSchema(RecordSchema, InvoiceSettingsUpdateSchema):
    last_invoice_number = fields.Integer()
    last_quote_number = fields.Integer()
