from marshmallow import Schema, fields

from brushbook.services.schemas import MAX_PATCH_TEST_LEAD_H, MINUTES_PER_DAY
from brushbook.web.fields import Integer
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema

MAX_STEP_MIN = 12 * 60


class ApplicationPlanUpdateSchema(Schema):
    on_set_min = Integer(0, MINUTES_PER_DAY - 1)
    wrap_min = Integer(0, MINUTES_PER_DAY - 1)
    setup_min = Integer(0, MAX_STEP_MIN)
    application_min = Integer(1, MAX_STEP_MIN)
    wardrobe_min = Integer(0, MAX_STEP_MIN)
    removal_min = Integer(0, MAX_STEP_MIN)
    patch_test_lead_h = Integer(0, MAX_PATCH_TEST_LEAD_H, allow_none=True)


class ApplicationPlanCreateSchema(CreateSchema, ApplicationPlanUpdateSchema):
    required_names = (
        "booking_id",
        "on_set_min",
        "wrap_min",
        "setup_min",
        "application_min",
        "wardrobe_min",
        "removal_min",
    )

    booking_id = fields.UUID()


class ApplicationPlanSchema(RecordSchema, ApplicationPlanUpdateSchema):
    booking_id = fields.UUID()
    client_id = fields.UUID(attribute="booking.client_id")


class ApplicationPlanPageSchema(PageSchema):
    items = fields.List(fields.Nested(ApplicationPlanSchema))


class ApplicationPlanQuerySchema(PageQuerySchema):
    client_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only bookings in the past week or later."})
