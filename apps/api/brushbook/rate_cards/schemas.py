from itertools import pairwise

from marshmallow import Schema, ValidationError, fields, validate

from brushbook.services.schemas import MINUTES_PER_DAY
from brushbook.web.fields import Cents, Integer, Name
from brushbook.web.schemas import CreateSchema, PageSchema, RecordSchema, ResponseSchema

MAX_TIER_COUNT = 5
MAX_NOTICE_H = 90 * 24


def _validate_tier_order(tiers: list[dict[str, int]]) -> None:
    starts = [tier["after_min"] for tier in tiers]
    if any(later <= earlier for earlier, later in pairwise(starts)):
        raise ValidationError("after_min must increase from each tier to the next.")


class OvertimeTierSchema(ResponseSchema):
    after_min = Integer(0, MINUTES_PER_DAY, metadata={"description": "The minutes of overtime before it applies."})
    rate_percent = Integer(1, 1000, metadata={"description": "Of the hourly rate, day_rate_cents over day_min."})


class RatesSchema(ResponseSchema):
    """Written whole: every field is required."""

    day_rate_cents = Cents()
    half_day_rate_cents = Cents()
    prep_day_rate_cents = Cents()
    travel_day_rate_cents = Cents()
    day_min = Integer(60, MINUTES_PER_DAY)
    half_day_min = Integer(60, MINUTES_PER_DAY)
    overtime_tiers = fields.List(
        fields.Nested(OvertimeTierSchema), validate=[validate.Length(max=MAX_TIER_COUNT), _validate_tier_order]
    )
    overtime_step_min = Integer(1, 60, metadata={"description": "Overtime is rounded up to a multiple of this."})
    meal_break_min = Integer(0, MINUTES_PER_DAY, metadata={"description": "Unpaid."})
    kit_fee_cents = Cents()
    agency_rate_bp = Integer(0, 10_000, metadata={"description": "Added to day rates and overtime."})
    cancellation_fee_percent = Integer(0, 100, metadata={"description": "Of the day's rate."})
    cancellation_notice_h = Integer(0, MAX_NOTICE_H, metadata={"description": "Less notice incurs the fee."})


class RateCardUpdateSchema(Schema):
    name = Name()
    rates = fields.Nested(RatesSchema)


class RateCardCreateSchema(CreateSchema, RateCardUpdateSchema):
    required_names = ("name", "rates")


class RateCardSchema(RecordSchema, RateCardUpdateSchema):
    pass


class RateCardPageSchema(PageSchema):
    items = fields.List(fields.Nested(RateCardSchema))
