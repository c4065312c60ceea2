from marshmallow import Schema, fields

from brushbook.services.models import DepositType, OfferedAt, PriceType
from brushbook.web.fields import Cents, Choice, Integer, Name, Sort, Text
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema

MINUTES_PER_DAY = 1440
MAX_PATCH_TEST_LEAD_H = 30 * 24


class ServiceUpdateSchema(Schema):
    name = Name()
    description = Text()
    duration_min = Integer(1, MINUTES_PER_DAY)
    buffer_min = Integer(0, MINUTES_PER_DAY)
    price_type = Choice(PriceType)
    price_cents = Cents(allow_none=True)
    deposit_type = Choice(DepositType)
    deposit_value = Cents()
    intake_form_id = fields.UUID(allow_none=True)
    patch_test_lead_h = Integer(0, MAX_PATCH_TEST_LEAD_H, allow_none=True)
    offered_at = Choice(OfferedAt)
    is_add_on = fields.Boolean()
    visible = fields.Boolean()
    sort = Sort()


class ServiceCreateSchema(CreateSchema, ServiceUpdateSchema):
    required_names = ("name", "duration_min")


class ServiceSchema(RecordSchema, ServiceUpdateSchema):
    pass


class ServicePageSchema(PageSchema):
    items = fields.List(fields.Nested(ServiceSchema))
