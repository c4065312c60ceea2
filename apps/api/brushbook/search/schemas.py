from marshmallow import Schema, fields

from brushbook.search.results import ResultType
from brushbook.web.fields import Choice, Instant, Line
from brushbook.web.schemas import PageSchema, ResponseSchema


class SearchQuerySchema(Schema):
    q = Line(required=True)


class SearchResultSchema(ResponseSchema):
    type = Choice(ResultType)
    id = fields.UUID()
    title = fields.String()
    detail = fields.String()
    status = fields.String(allow_none=True)
    dated_at = Instant(allow_none=True)


class SearchResultPageSchema(PageSchema):
    items = fields.List(fields.Nested(SearchResultSchema))
