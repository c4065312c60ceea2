from marshmallow import Schema, fields

from brushbook.services.schemas import MINUTES_PER_DAY
from brushbook.web.fields import Cents, Integer, Line, Name
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema


class TravelZoneUpdateSchema(Schema):
    name = Name()
    description = Line()
    fee_cents = Cents()
    travel_min = Integer(0, MINUTES_PER_DAY, metadata={"description": "One way."})


class TravelZoneCreateSchema(CreateSchema, TravelZoneUpdateSchema):
    required_names = ("name",)


class TravelZoneSchema(RecordSchema, TravelZoneUpdateSchema):
    pass


class TravelZonePageSchema(PageSchema):
    items = fields.List(fields.Nested(TravelZoneSchema))
