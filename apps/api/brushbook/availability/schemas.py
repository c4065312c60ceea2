from marshmallow import Schema, fields

from brushbook.web.fields import Date, Integer, Line
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema


class AvailabilityWindowUpdateSchema(Schema):
    weekday = Integer(0, 6)
    start_min = Integer(0, 1439)
    end_min = Integer(1, 1440)


class AvailabilityWindowCreateSchema(CreateSchema, AvailabilityWindowUpdateSchema):
    required_names = ("weekday", "start_min", "end_min")


class AvailabilityWindowSchema(RecordSchema, AvailabilityWindowUpdateSchema):
    pass


class AvailabilityWindowPageSchema(PageSchema):
    items = fields.List(fields.Nested(AvailabilityWindowSchema))


class BlockedDateUpdateSchema(Schema):
    date = Date()
    end_date = Date(allow_none=True)
    start_min = Integer(0, 1439, allow_none=True)
    end_min = Integer(1, 1440, allow_none=True)
    reason = Line()


class BlockedDateCreateSchema(CreateSchema, BlockedDateUpdateSchema):
    required_names = ("date",)


class BlockedDateSchema(RecordSchema, BlockedDateUpdateSchema):
    pass


class BlockedDatePageSchema(PageSchema):
    items = fields.List(fields.Nested(BlockedDateSchema))


class ExtraHoursUpdateSchema(Schema):
    date = Date()
    start_min = Integer(0, 1439)
    end_min = Integer(1, 1440)


class ExtraHoursCreateSchema(CreateSchema, ExtraHoursUpdateSchema):
    required_names = ("date", "start_min", "end_min")


class ExtraHoursSchema(RecordSchema, ExtraHoursUpdateSchema):
    pass


class ExtraHoursPageSchema(PageSchema):
    items = fields.List(fields.Nested(ExtraHoursSchema))
