"""Public responses list their fields one by one, so a new field of an artist's schema never appears here."""

from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from brushbook.bookings.statuses import BookingStatus
from brushbook.card_payments.payables import Portion
from brushbook.forms.answers import FieldType
from brushbook.portfolio.schemas import PublicPortfolioItemSchema
from brushbook.services.models import DepositType, OfferedAt, PriceType
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.web.fields import Choice, Date, Email, Instant, Line, Name, Text
from brushbook.web.schemas import ResponseSchema

MAX_SLOT_QUERY_DAY_COUNT = 62
MAX_MESSAGE_LENGTH = 2000
MAX_ADDRESS_LENGTH = 1000


class ServiceIds(fields.List[Any]):
    def __init__(self) -> None:
        super().__init__(fields.UUID(), required=True, validate=validate.Length(1, MAX_CHILD_COUNT))


class PublicServiceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    description = fields.String()
    duration_min = fields.Integer()
    price_type = Choice(PriceType)
    price_cents = fields.Function(
        lambda service: service.price_cents if service.price_type is PriceType.FIXED else None,
        allow_none=True,
        metadata={"type": "integer"},
    )
    deposit_type = Choice(DepositType)
    deposit_value = fields.Integer()
    intake_form_id = fields.UUID(allow_none=True)
    offered_at = Choice(OfferedAt)
    is_add_on = fields.Boolean()


class PublicTravelZoneSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    description = fields.String()
    fee_cents = fields.Integer()


class PublicFormFieldSchema(ResponseSchema):
    id = fields.String()
    label = fields.String()
    type = fields.String(validate=validate.OneOf([field_type.value for field_type in FieldType]))
    required = fields.Boolean()
    options = fields.List(fields.String())
    multiple = fields.Boolean()


class PublicFormSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    form_fields = fields.List(fields.Nested(PublicFormFieldSchema), data_key="fields", attribute="fields")


class PublicPolicySchema(ResponseSchema):
    title = fields.String()
    text = fields.String()


class PublicBusinessSchema(ResponseSchema):
    name = fields.String(attribute="business.name")
    slug = fields.String(attribute="business.slug")
    tagline = fields.String(attribute="business.tagline")
    brand_color = fields.String(attribute="business.brand_color")
    logo_url = fields.String(attribute="business.logo_url", allow_none=True)
    currency = fields.String(attribute="business.currency")
    timezone = fields.String(attribute="business.timezone")
    services = fields.List(fields.Nested(PublicServiceSchema))
    travel_zones = fields.List(fields.Nested(PublicTravelZoneSchema))
    intake_forms = fields.List(fields.Nested(PublicFormSchema))
    policies = fields.List(fields.Nested(PublicPolicySchema))
    portfolio = fields.List(fields.Nested(PublicPortfolioItemSchema))
    next_slots = fields.List(Instant(), metadata={"description": "The first open slots of the first service."})


class SlotQuerySchema(Schema):
    service_id = ServiceIds()
    travel_zone_id = fields.UUID(metadata={"description": "Leaves room for the trip there and back."})
    start_date = Date(required=True)
    end_date = Date(required=True)

    @validates_schema
    def validate_range(self, query: dict[str, Any], **_kwargs: Any) -> None:
        day_count = (query["end_date"] - query["start_date"]).days + 1
        if not 0 < day_count <= MAX_SLOT_QUERY_DAY_COUNT:
            raise ValidationError(f"The range must have 1 to {MAX_SLOT_QUERY_DAY_COUNT} days.", "end_date")


class SlotListSchema(ResponseSchema):
    slots = fields.List(Instant())


class PublicContactSchema(Schema):
    name = Name(required=True)
    email = Email(required=True)
    phone = Line(allow_none=True, load_default=None)


class PublicBookingCreateSchema(Schema):
    service_ids = ServiceIds()
    start_at = Instant(required=True)
    travel_zone_id = fields.UUID(allow_none=True, load_default=None, metadata={"description": "Null for the studio."})
    address = Text(MAX_ADDRESS_LENGTH, load_default="", metadata={"description": "Required outside the studio."})
    client = fields.Nested(PublicContactSchema, required=True)
    message = Text(MAX_MESSAGE_LENGTH, load_default="")
    intake_answers = fields.Dict(
        keys=fields.String(),
        values=fields.Dict(),
        metadata={"description": "By the intake_form_id of each service, then by field id."},
    )
    policies_accepted = fields.Boolean(required=True, validate=validate.Equal(True))
    portion = Choice(Portion, metadata={"description": "What to charge when a deposit is due. The default is deposit."})


class PublicBookingSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.String(validate=validate.OneOf([BookingStatus.REQUESTED.value, BookingStatus.CONFIRMED.value]))
    manage_url = fields.String()
    checkout_url = fields.String(allow_none=True)


class PagePreviewSchema(ResponseSchema):
    url = fields.String()


class ManageLinkSchema(ResponseSchema):
    url = fields.String(attribute="manage_url", allow_none=True, metadata={"description": "Null while revoked."})
