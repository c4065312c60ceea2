from flask_smorest.fields import Upload
from marshmallow import Schema, fields

from brushbook.media.models import PhotoAngle, PhotoStage, Rendition
from brushbook.web.fields import Choice, Instant
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema, ResponseSchema


class MediaFileSchema(Schema):
    file = Upload(required=True)


class MediaFormSchema(Schema):
    id = fields.UUID()


class MediaSchema(ResponseSchema):
    media_id = fields.UUID(attribute="id")
    url = fields.String()
    content_type = fields.String()
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)


class RenditionQuerySchema(Schema):
    rendition = Choice(Rendition, load_default=Rendition.ORIGINAL)


class PhotoUpdateSchema(Schema):
    stage = Choice(PhotoStage)
    angle = Choice(PhotoAngle, allow_none=True)


class PhotoFieldsSchema(PhotoUpdateSchema):
    media_id = fields.UUID()
    client_id = fields.UUID(allow_none=True)
    booking_id = fields.UUID(allow_none=True)
    party_member_id = fields.UUID(allow_none=True)
    taken_at = Instant()


class PhotoCreateSchema(CreateSchema, PhotoFieldsSchema):
    required_names = ("media_id",)

    upload_pending = fields.Boolean(metadata={"description": "The upload of `media_id` may follow this request."})


class PhotoSchema(RecordSchema, PhotoFieldsSchema):
    """`width` and `height` are null until the upload has arrived."""

    member_client_id = fields.UUID(allow_none=True, metadata={"description": "The client record of the party member."})
    url = fields.String(attribute="media.url")
    width = fields.Integer(attribute="media.width", allow_none=True)
    height = fields.Integer(attribute="media.height", allow_none=True)


class PhotoQuerySchema(PageQuerySchema):
    client_id = fields.UUID(metadata={"description": "Matches `client_id` or `member_client_id`."})
    booking_id = fields.UUID()
    upcoming = fields.Boolean(load_default=False, metadata={"description": "Of clients booked in the next 60 days."})


class PhotoPageSchema(PageSchema):
    items = fields.List(fields.Nested(PhotoSchema))
