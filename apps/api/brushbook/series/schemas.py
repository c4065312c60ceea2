from marshmallow import Schema, fields

from brushbook.series.mail import SeriesEvent
from brushbook.series.models import Frequency
from brushbook.web.fields import Choice, Instant, Integer
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema

MAX_INTERVAL = 12


class SeriesFieldsSchema(Schema):
    client_id = fields.UUID()
    frequency = Choice(Frequency)
    interval = Integer(1, MAX_INTERVAL)


class SeriesCreateSchema(CreateSchema, SeriesFieldsSchema):
    required_names = ("client_id",)


class SeriesSchema(RecordSchema, SeriesFieldsSchema):
    pass


class SeriesPageSchema(PageSchema):
    items = fields.List(fields.Nested(SeriesSchema))


class SeriesNoticeSchema(Schema):
    event = Choice(SeriesEvent, required=True)
    start_at = Instant(required=True, metadata={"description": "The mail lists the bookings from this time on."})
