from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from brushbook.card_payments.gateway import DisputeStatus
from brushbook.payments.models import PaymentFlag, PaymentMethod, PaymentProvider, PaymentStatus
from brushbook.web.fields import Cents, Choice, Date, Instant, Line
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema

MANUAL_PROVIDERS = (PaymentProvider.MANUAL, PaymentProvider.PAYPAL)


class PaymentCreateSchema(CreateSchema):
    """A payment that the artist received, towards a quote or invoice (`document_id`) or a booking."""

    required_names = ("amount_cents",)

    document_id = fields.UUID()
    booking_id = fields.UUID()
    provider = Choice(PaymentProvider, validate=validate.OneOf(MANUAL_PROVIDERS))
    provider_ref = Line()
    method = Choice(PaymentMethod)
    amount_cents = Cents(1)
    tip_cents = Cents()
    fee_cents = Cents()
    paid_at = Instant()
    send_receipt = fields.Boolean()

    @validates_schema
    def validate_payment(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if "document_id" not in values and "booking_id" not in values:
            raise ValidationError("Required without booking_id.", "document_id")
        if values.get("fee_cents", 0) > values["amount_cents"] + values.get("tip_cents", 0):
            raise ValidationError("Must not exceed amount_cents + tip_cents.", "fee_cents")


class PaymentSchema(RecordSchema):
    client_id = fields.UUID()
    client_name = fields.String(attribute="client.name")
    booking_id = fields.UUID(allow_none=True)
    document_id = fields.UUID(allow_none=True)
    document_number = fields.String(allow_none=True)
    quote_id = fields.UUID(allow_none=True)
    provider = Choice(PaymentProvider)
    provider_ref = fields.String()
    method = Choice(PaymentMethod)
    status = Choice(PaymentStatus)
    paid_at = Instant()
    currency = fields.String()
    amount_cents = fields.Integer()
    tip_cents = fields.Integer()
    fee_cents = fields.Integer(allow_none=True)
    refunded_cents = fields.Integer()
    applied_cents = fields.Integer()
    chargeback_cents = fields.Integer()
    net_cents = fields.Integer()
    dispute_status = Choice(DisputeStatus, allow_none=True)
    flag = Choice(PaymentFlag, allow_none=True)


class PaymentPageSchema(PageSchema):
    items = fields.List(fields.Nested(PaymentSchema))


class PaymentQuerySchema(PageQuerySchema):
    """Newest first. For a draft or a quote, `document_id` matches the payments that it previews."""

    document_id = fields.UUID()
    booking_id = fields.UUID()
    client_id = fields.UUID()
    method = Choice(PaymentMethod)
    refunded = fields.Boolean(metadata={"description": "True for payments that were refunded in full or in part."})
    flagged = fields.Boolean(metadata={"description": "True for payments with a flag or an open dispute."})
    start_date = Date()
    end_date = Date()


class PaymentRefundSchema(Schema):
    amount_cents = Cents(1, required=True)
    still_owed = fields.Boolean()
