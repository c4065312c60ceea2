from marshmallow import Schema, fields, post_load, validate

from brushbook.services.schemas import MINUTES_PER_DAY
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.sync.edits import Values
from brushbook.timelines.models import EntryType
from brushbook.web.fields import Integer, Name
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema, ResponseSchema

MAX_ARTIST_COUNT = 6
MAX_STEP_MIN = 240
MAX_SPAN_MIN = 14 * MINUTES_PER_DAY


class TimelineEntrySchema(ResponseSchema):
    type = fields.String(validate=validate.OneOf([entry_type.value for entry_type in EntryType]))
    party_member_id = fields.UUID(allow_none=True)
    artist_index = Integer(0, MAX_ARTIST_COUNT - 1, allow_none=True, metadata={"description": "Null for all artists."})
    offset_min = Integer(-MAX_SPAN_MIN, 0, metadata={"description": "The start, relative to the booking's `end_at`."})
    duration_min = Integer(1, MAX_SPAN_MIN)

    @post_load
    def convert_to_json(self, entry: Values, **_kwargs: object) -> Values:
        return {**entry, "party_member_id": entry["party_member_id"] and str(entry["party_member_id"])}


class TimelineUpdateSchema(Schema):
    artist_names = fields.List(Name(), validate=validate.Length(1, MAX_ARTIST_COUNT))
    setup_min = Integer(0, MAX_STEP_MIN)
    touch_up_min = Integer(0, MAX_STEP_MIN)
    earliest_arrival_min = Integer(0, MINUTES_PER_DAY - 1)
    ceremony_min = Integer(0, MINUTES_PER_DAY - 1, allow_none=True)
    entries = fields.List(fields.Nested(TimelineEntrySchema), validate=validate.Length(max=2 * MAX_CHILD_COUNT))
    delay_min = Integer(0, MAX_STEP_MIN)


class TimelineCreateSchema(CreateSchema, TimelineUpdateSchema):
    required_names = ("booking_id", "artist_names")

    booking_id = fields.UUID()


class TimelineSchema(RecordSchema, TimelineUpdateSchema):
    booking_id = fields.UUID()
    public_url = fields.String(allow_none=True)


class TimelinePageSchema(PageSchema):
    items = fields.List(fields.Nested(TimelineSchema))


class TimelineQuerySchema(PageQuerySchema):
    booking_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only those of bookings in the past week or later."})
