from marshmallow import fields

from brushbook.activity.models import ActivityKind
from brushbook.web.fields import Choice, Instant
from brushbook.web.schemas import PageQuerySchema, PageSchema, RecordSchema


class ActivitySchema(RecordSchema):
    kind = Choice(ActivityKind)
    is_read = fields.Boolean()
    name = fields.String()
    subject = fields.String()
    start_at = Instant(allow_none=True)
    amount_cents = fields.Integer(allow_none=True)
    client_id = fields.UUID(allow_none=True)
    booking_id = fields.UUID(allow_none=True)
    document_id = fields.UUID(allow_none=True)
    sent_document_id = fields.UUID(allow_none=True)
    inquiry_id = fields.UUID(allow_none=True)


class ActivityQuerySchema(PageQuerySchema):
    unread = fields.Boolean()


class ActivityPageSchema(PageSchema):
    items = fields.List(fields.Nested(ActivitySchema))
