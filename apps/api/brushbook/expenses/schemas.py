from marshmallow import Schema, fields

from brushbook.businesses.models import DistanceUnit
from brushbook.documents.schemas import Quantity
from brushbook.expenses.models import ExpenseKind
from brushbook.web.fields import Cents, Choice, Date, Integer, Line
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema

MAX_MARKUP_PERCENT = 1000


class ExpenseUpdateSchema(Schema):
    booking_id = fields.UUID(allow_none=True)
    project_id = fields.UUID(allow_none=True)
    receipt_media_id = fields.UUID(allow_none=True)
    kind = Choice(ExpenseKind)
    description = Line()
    date = Date()
    qty = Quantity()
    distance_unit = Choice(DistanceUnit, metadata={"description": "The unit of qty when kind=mileage."})
    unit_cost_cents = Cents()
    markup_percent = Integer(0, MAX_MARKUP_PERCENT)
    is_billable = fields.Boolean()


class ExpenseCreateSchema(CreateSchema, ExpenseUpdateSchema):
    required_names = ("unit_cost_cents",)


class ExpenseSchema(RecordSchema, ExpenseUpdateSchema):
    invoice_id = fields.UUID(allow_none=True, metadata={"description": "The invoice that has a line for it."})


class ExpensePageSchema(PageSchema):
    items = fields.List(fields.Nested(ExpenseSchema))


class ExpenseQuerySchema(PageQuerySchema):
    """Newest first. Dates are inclusive. `project_id` also matches the expenses of the project's bookings."""

    booking_id = fields.UUID()
    project_id = fields.UUID()
    start_date = Date()
    end_date = Date()
