from marshmallow import fields

from brushbook.exports.models import ExportStatus
from brushbook.web.fields import Choice, Instant
from brushbook.web.schemas import RecordSchema


class ExportSchema(RecordSchema):
    status = Choice(ExportStatus)
    progress_percent = fields.Integer()
    byte_count = fields.Integer(allow_none=True)
    expires_at = Instant()
