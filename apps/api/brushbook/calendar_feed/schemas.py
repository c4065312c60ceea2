from marshmallow import fields

from brushbook.web.schemas import ResponseSchema


class CalendarFeedSchema(ResponseSchema):
    url = fields.String(allow_none=True)
