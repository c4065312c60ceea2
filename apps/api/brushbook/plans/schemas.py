from marshmallow import EXCLUDE, Schema, fields, validate

from brushbook.businesses.models import Plan
from brushbook.plans.models import Store
from brushbook.plans.operations import PlanStatus
from brushbook.web.fields import Choice, Instant, Text
from brushbook.web.schemas import ResponseSchema

MAX_SIGNED_PAYLOAD_LENGTH = 100_000


class UsageSchema(ResponseSchema):
    count = fields.Integer()
    free_limit = fields.Integer()


class PlanSummarySchema(ResponseSchema):
    plan = Choice(Plan)
    status = Choice(PlanStatus)
    store = Choice(Store, allow_none=True)
    expires_at = Instant(allow_none=True)
    clients = fields.Nested(UsageSchema)
    portfolio_items = fields.Nested(UsageSchema)


class StoreReceiptSchema(Schema):
    store = fields.String(required=True, validate=validate.OneOf([Store.APP_STORE, Store.GOOGLE_PLAY]))
    receipt = Text(
        min_length=1,
        required=True,
        metadata={"description": "The App Store's signed transaction, or Google Play's purchase token."},
    )


class AppStoreNotificationSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    signed_payload = Text(MAX_SIGNED_PAYLOAD_LENGTH, data_key="signedPayload", required=True)
