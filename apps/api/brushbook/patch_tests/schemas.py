from marshmallow import Schema, fields

from brushbook.patch_tests.models import PatchTestResult
from brushbook.web.fields import Choice, Date, Integer, Line, Name, Text
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema


class PatchTestUpdateSchema(Schema):
    product = Name()
    site = Line()
    tested_on = Date()
    result = Choice(PatchTestResult)
    validity_months = Integer(1, 60)
    notes = Text()


class PatchTestFieldsSchema(PatchTestUpdateSchema):
    client_id = fields.UUID()
    member_name = Line(metadata={"description": "A performer or guest in the client's bookings; empty for the client."})


class PatchTestCreateSchema(CreateSchema, PatchTestFieldsSchema):
    required_names = ("client_id", "product", "tested_on")


class PatchTestSchema(RecordSchema, PatchTestFieldsSchema):
    pass


class PatchTestPageSchema(PageSchema):
    items = fields.List(fields.Nested(PatchTestSchema))
