from marshmallow import Schema, fields, validate

from brushbook.media.models import Rendition
from brushbook.media.schemas import PhotoSchema
from brushbook.portfolio.gallery import PUBLIC_RENDITIONS, Side
from brushbook.portfolio.models import PortfolioKind
from brushbook.web.fields import Choice, Date, Line, Sort, Text
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema, ResponseSchema


class PortfolioItemFieldsSchema(Schema):
    photo_id = fields.UUID()
    pair_photo_id = fields.UUID(allow_none=True)
    caption = Line()
    category = Line(60)
    credits = Text(1000)
    public = fields.Boolean()
    embargo_date = Date(allow_none=True)
    sort = Sort()


class PortfolioItemUpdateSchema(PortfolioItemFieldsSchema):
    consent_confirmed = fields.Boolean(metadata={"description": "The artist has the client's consent to publish."})


class PortfolioItemCreateSchema(CreateSchema, PortfolioItemUpdateSchema):
    required_names = ("photo_id",)

    kind = Choice(PortfolioKind)


class PortfolioItemSchema(RecordSchema, PortfolioItemFieldsSchema):
    kind = Choice(PortfolioKind)
    photo = fields.Nested(PhotoSchema)
    pair_photo = fields.Nested(PhotoSchema, allow_none=True)


class PortfolioItemPageSchema(PageSchema):
    items = fields.List(fields.Nested(PortfolioItemSchema))


class PublicImageQuerySchema(Schema):
    side = Choice(Side, load_default=Side.AFTER)
    rendition = Choice(Rendition, load_default=Rendition.LARGE, validate=validate.OneOf(PUBLIC_RENDITIONS))


class PublicImageSchema(ResponseSchema):
    url = fields.String()
    thumbnail_url = fields.String()
    width = fields.Integer()
    height = fields.Integer()


class PublicPortfolioItemSchema(ResponseSchema):
    kind = Choice(PortfolioKind)
    caption = fields.String()
    category = fields.String()
    credits = fields.String()
    image = fields.Nested(PublicImageSchema)
    before_image = fields.Nested(PublicImageSchema, allow_none=True)
