from marshmallow import Schema, fields

from brushbook.documents.schemas import MAX_NET_DAYS
from brushbook.productions.schemas import (
    CrewContactChangeSchema,
    CrewContactSchema,
    ProjectAttachmentChangeSchema,
    ProjectAttachmentSchema,
)
from brushbook.projects.models import ProjectKind
from brushbook.rate_cards.schemas import RatesSchema
from brushbook.web.fields import Choice, Integer, Line, Name, Text
from brushbook.web.schemas import ChildChanges, CreateSchema, PageQuerySchema, PageSchema, RecordSchema


class ProjectFieldsSchema(Schema):
    client_id = fields.UUID()
    payer_id = fields.UUID(allow_none=True)
    kind = Choice(ProjectKind)
    title = Name()
    notes = Text()
    rates = fields.Nested(RatesSchema, allow_none=True)
    po_number = Line()
    net_days = Integer(0, MAX_NET_DAYS, allow_none=True)


class ProjectUpdateSchema(ProjectFieldsSchema):
    crew_contacts = ChildChanges(CrewContactChangeSchema)
    attachments = ChildChanges(ProjectAttachmentChangeSchema)


class ProjectCreateSchema(CreateSchema, ProjectUpdateSchema):
    required_names = ("client_id", "title")


class ProjectSchema(RecordSchema, ProjectFieldsSchema):
    crew_contacts = fields.List(fields.Nested(CrewContactSchema))
    attachments = fields.List(fields.Nested(ProjectAttachmentSchema))


class ProjectPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProjectSchema))


class ProjectQuerySchema(PageQuerySchema):
    client_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only projects with a booking in the past week or later."})
