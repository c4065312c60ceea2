from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema

from brushbook.web.fields import Date
from brushbook.web.schemas import ResponseSchema

CSV_RESPONSE_SCHEMA = {"type": "string", "format": "binary"}


class MonthEarningsSchema(ResponseSchema):
    start_date = Date()
    gross_cents = fields.Integer()
    fee_cents = fields.Integer()
    returned_cents = fields.Integer()
    net_cents = fields.Integer()
    pending_fee_count = fields.Integer()


class EarningsSchema(ResponseSchema):
    all_time_net_cents = fields.Integer()
    months = fields.List(fields.Nested(MonthEarningsSchema))


class ReportQuerySchema(Schema):
    start_date = Date(required=True)
    end_date = Date(required=True)

    @validates_schema
    def validate_order(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if values["end_date"] < values["start_date"]:
            raise ValidationError("Must not be before start_date.", "end_date")
