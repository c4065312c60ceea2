from marshmallow import Schema, fields

from brushbook.forms.schemas import AnswerRows, AnswerRowSchema
from brushbook.services.schemas import MINUTES_PER_DAY
from brushbook.timelines.schemas import MAX_STEP_MIN
from brushbook.web.fields import Cents, Integer
from brushbook.web.schemas import PageQuerySchema, PageSchema, RecordSchema, ResponseSchema


class BridalSettingsUpdateSchema(Schema):
    bride_service_id = fields.UUID(allow_none=True)
    party_service_id = fields.UUID(allow_none=True)
    minimum_cents = Cents()
    early_start_fee_cents = Cents()
    extra_artist_fee_cents = Cents()
    deposit_percent = Integer(0, 100)
    balance_due_days = Integer(0, 365)
    setup_min = Integer(0, MAX_STEP_MIN)
    touch_up_min = Integer(0, MAX_STEP_MIN)
    early_start_before_min = Integer(0, MINUTES_PER_DAY - 1)
    earliest_arrival_min = Integer(0, MINUTES_PER_DAY - 1)


class BridalSettingsSchema(ResponseSchema, BridalSettingsUpdateSchema):
    id = fields.UUID()


class PartyLinkCreateSchema(Schema):
    template_id = fields.UUID(allow_none=True, metadata={"description": "Omit it for the standard questions."})


class PartyLinkSchema(ResponseSchema):
    url = fields.String()


class PartyAnswerUpdateSchema(Schema):
    party_member_id = fields.UUID(allow_none=True)


class PartyAnswerSchema(RecordSchema, PartyAnswerUpdateSchema):
    booking_id = fields.UUID()
    name = fields.String()
    phone = fields.String()
    allergies = fields.String()
    answer_rows = AnswerRows(fields.Nested(AnswerRowSchema))


class PartyAnswerPageSchema(PageSchema):
    items = fields.List(fields.Nested(PartyAnswerSchema))


class PartyAnswerQuerySchema(PageQuerySchema):
    booking_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only those of bookings in the past week or later."})
