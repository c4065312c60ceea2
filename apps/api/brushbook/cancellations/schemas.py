from marshmallow import Schema

from brushbook.web.fields import Cents


class CancellationFeeSchema(Schema):
    amount_cents = Cents(1, required=True, metadata={"description": "The amount already paid, to keep a deposit."})
