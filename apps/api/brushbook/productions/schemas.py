from marshmallow import Schema, fields

from brushbook.productions.models import FileType
from brushbook.web.fields import Choice, Email, Line, Name
from brushbook.web.schemas import ChildChangeSchema, ChildSchema


class CrewContactFieldsSchema(Schema):
    name = Name()
    role = Line()
    phone = Line(40, allow_none=True)
    email = Email(allow_none=True)


class CrewContactChangeSchema(ChildChangeSchema, CrewContactFieldsSchema):
    pass


class CrewContactSchema(ChildSchema, CrewContactFieldsSchema):
    pass


class ProjectAttachmentFieldsSchema(Schema):
    media_id = fields.UUID()
    name = Name()
    file_type = Choice(FileType)


class ProjectAttachmentChangeSchema(ChildChangeSchema, ProjectAttachmentFieldsSchema):
    pass


class ProjectAttachmentSchema(ChildSchema, ProjectAttachmentFieldsSchema):
    pass
