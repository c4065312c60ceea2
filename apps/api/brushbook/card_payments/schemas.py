from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema

from brushbook.card_payments.gateway import AccountStatus
from brushbook.card_payments.pay_links import PayLinkStatus
from brushbook.web.fields import Choice
from brushbook.web.schemas import ResponseSchema


class PaymentAccountSchema(ResponseSchema):
    status = Choice(AccountStatus)
    details_submitted = fields.Boolean()


class OnboardingLinkSchema(ResponseSchema):
    url = fields.String()


class PayLinkQuerySchema(Schema):
    booking_id = fields.UUID()
    document_id = fields.UUID()

    @validates_schema
    def validate_one_id(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if len(values) != 1:
            raise ValidationError("Send either booking_id or document_id.", "document_id")


class PayLinkSchema(ResponseSchema):
    status = Choice(PayLinkStatus)
    amount_cents = fields.Integer()
    document_id = fields.UUID(allow_none=True)
    url = fields.String(allow_none=True)
