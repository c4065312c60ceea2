from marshmallow import Schema, fields

from brushbook.reminders.hours import FIRST_SENDING_HOUR, LAST_SENDING_HOUR
from brushbook.reminders.models import ReminderKind
from brushbook.web.fields import Choice, Integer
from brushbook.web.schemas import RecordSchema, ResponseSchema

MAX_DAY_COUNT = 14


class ReminderSettingsUpdateSchema(Schema):
    send_hour = Integer(FIRST_SENDING_HOUR, LAST_SENDING_HOUR)
    appointment_enabled = fields.Boolean()
    appointment_days = Integer(1, MAX_DAY_COUNT)
    paperwork_enabled = fields.Boolean()
    paperwork_days = Integer(1, MAX_DAY_COUNT)
    payment_enabled = fields.Boolean()
    payment_days = Integer(0, MAX_DAY_COUNT)
    overdue_enabled = fields.Boolean()
    overdue_days = Integer(1, MAX_DAY_COUNT)
    summary_enabled = fields.Boolean()
    summary_hour = Integer(FIRST_SENDING_HOUR, LAST_SENDING_HOUR)


class ReminderSettingsSchema(RecordSchema, ReminderSettingsUpdateSchema):
    pass


class ReminderDetailSchema(ResponseSchema):
    label = fields.String()
    value = fields.String()


class ReminderPreviewSchema(ResponseSchema):
    kind = Choice(ReminderKind)
    brand_color = fields.String()
    on_brand_color = fields.String()
    subject = fields.String(attribute="content.subject")
    heading = fields.String(attribute="content.heading")
    paragraphs = fields.List(fields.String(), attribute="content.paragraphs")
    details = fields.List(fields.Nested(ReminderDetailSchema))
    link_label = fields.String(allow_none=True)
    footnote = fields.String(attribute="content.footnote")


class ReminderPreviewListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ReminderPreviewSchema))
