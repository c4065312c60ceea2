from marshmallow import Schema, fields

from brushbook.projects.models import ProjectKind
from brushbook.web.fields import Choice, Name, Text
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema


class ProjectUpdateSchema(Schema):
    client_id = fields.UUID()
    payer_id = fields.UUID(allow_none=True)
    kind = Choice(ProjectKind)
    title = Name()
    notes = Text()


class ProjectCreateSchema(CreateSchema, ProjectUpdateSchema):
    required_names = ("client_id", "title")


class ProjectSchema(RecordSchema, ProjectUpdateSchema):
    pass


class ProjectPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProjectSchema))


class ProjectQuerySchema(PageQuerySchema):
    client_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only projects with a booking in the past week or later."})
