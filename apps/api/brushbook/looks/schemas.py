from typing import Any

from marshmallow import Schema, fields, validate

from brushbook.looks.models import FaceArea
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.web.fields import Choice, Instant, Line, Name, Text
from brushbook.web.schemas import (
    ChildChanges,
    ChildChangeSchema,
    ChildSchema,
    CreateSchema,
    PageQuerySchema,
    PageSchema,
    RecordSchema,
    ResponseSchema,
)

MAX_TAG_COUNT = 50
MAX_SCENE_COUNT = 200


class Color(Line):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Regexp(r"^#[0-9A-Fa-f]{6}$", error="Must be #RRGGBB."), **kwargs)


class FaceColorsSchema(Schema):
    """Left and right are as the viewer sees the chart. An omitted region has no colour."""

    skin = Color()
    hair = Color()
    highlight = Color()
    brow_left = Color()
    brow_right = Color()
    lid_left = Color()
    lid_right = Color()
    crease_left = Color()
    crease_right = Color()
    liner_left = Color()
    liner_right = Color()
    cheek_left = Color()
    cheek_right = Color()
    contour_left = Color()
    contour_right = Color()
    lip_upper = Color()
    lip_lower = Color()

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Return the stored object. It was validated when it was loaded, and looking up absent regions is slow."""
        return obj


class ProductFieldsSchema(Schema):
    area = Choice(FaceArea)
    name = Name()
    brand = Line()
    shade = Line()
    color = Color(allow_none=True)
    tags = fields.List(Name(), validate=validate.Length(max=MAX_TAG_COUNT))


class LookProductChangeSchema(ChildChangeSchema, ProductFieldsSchema):
    pass


class LookProductSchema(ChildSchema, ProductFieldsSchema):
    pass


class UsedProductSchema(ResponseSchema, ProductFieldsSchema):
    pass


class UsedProductListSchema(ResponseSchema):
    items = fields.List(fields.Nested(UsedProductSchema))


class LookFieldsSchema(Schema):
    title = Line()
    notes = Text()
    face_colors = fields.Nested(FaceColorsSchema)
    character = Line()
    look_number = Line()
    scenes = fields.List(Name(), validate=validate.Length(max=MAX_SCENE_COUNT))
    story_day = Line()
    continuity_notes = Text()


class LookOwnerSchema(Schema):
    booking_id = fields.UUID()
    party_member_id = fields.UUID(allow_none=True)


class LookUpdateSchema(LookFieldsSchema):
    products = ChildChanges(LookProductChangeSchema)


class LookCreateSchema(CreateSchema, LookOwnerSchema, LookUpdateSchema):
    required_names = ("booking_id",)


class LookSchema(RecordSchema, LookOwnerSchema, LookFieldsSchema):
    """`client_id` and `member_name` identify the person across bookings; `member_name` is empty for that client."""

    client_id = fields.UUID(attribute="person.client_id")
    member_name = fields.String(attribute="person.member_name")
    person_name = fields.String()
    booking_client_id = fields.UUID(attribute="booking.client_id")
    project_id = fields.UUID(attribute="booking.project_id", allow_none=True)
    visit_at = Instant()
    products = fields.List(fields.Nested(LookProductSchema))


class LookPageSchema(PageSchema):
    items = fields.List(fields.Nested(LookSchema))


class PeopleQuerySchema(PageQuerySchema):
    client_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_CHILD_COUNT + 1))
    upcoming = fields.Boolean(metadata={"description": "Only people with a booking in the past week or later."})


class LookQuerySchema(PeopleQuerySchema):
    project_id = fields.UUID()
