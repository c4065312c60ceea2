from marshmallow import Schema, fields

from brushbook.inquiries.models import InquiryStatus
from brushbook.projects.models import ProjectKind
from brushbook.web.fields import Choice, Date, Email, Integer, Line, Name, Text
from brushbook.web.schemas import PageQuerySchema, PageSchema, RecordSchema

MAX_HEADCOUNT = 50
MAX_MESSAGE_LENGTH = 2000


class InquiryFormSchema(Schema):
    """The fields of the "Ask about a date" page."""

    kind = Choice(ProjectKind, load_default=ProjectKind.WEDDING)
    name = Name(required=True)
    email = Email(required=True)
    phone = Line(40, load_default="")
    date = Date(required=True)
    ready_by = fields.Time(format="%H:%M", required=True)
    headcount = Integer(1, MAX_HEADCOUNT, strict=False, required=True)
    venue = Line(load_default="")
    message = Text(MAX_MESSAGE_LENGTH, load_default="")


class InquirySchema(RecordSchema):
    status = Choice(InquiryStatus)
    booking_id = fields.UUID(allow_none=True)
    kind = Choice(ProjectKind)
    name = fields.String()
    email = fields.String()
    phone = fields.String()
    date = fields.Date()
    ready_by_min = fields.Integer()
    headcount = fields.Integer()
    venue = fields.String()
    message = fields.String()


class InquiryPageSchema(PageSchema):
    items = fields.List(fields.Nested(InquirySchema))


class InquiryQuerySchema(PageQuerySchema):
    status = Choice(InquiryStatus)


class InquiryAcceptSchema(Schema):
    booking_id = fields.UUID(required=True)


class InquiryDeclineSchema(Schema):
    message = Text(MAX_MESSAGE_LENGTH, min_length=1, required=True)
