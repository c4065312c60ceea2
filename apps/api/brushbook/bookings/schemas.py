from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from brushbook.bookings.models import BookingKind, BookingSource, LocationType
from brushbook.bookings.statuses import BookingStatus
from brushbook.clients.schemas import ClientSummarySchema
from brushbook.productions.models import DayType
from brushbook.services.schemas import MINUTES_PER_DAY
from brushbook.web.fields import Cents, Choice, Email, Instant, Integer, Line, Name, Text
from brushbook.web.schemas import (
    ChildChanges,
    ChildChangeSchema,
    ChildSchema,
    CreateSchema,
    PageQuerySchema,
    PageSchema,
    RecordSchema,
)

INITIAL_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class PartyMemberFieldsSchema(Schema):
    name = Name()
    role = Line()
    email = Email(allow_none=True)
    phone = Line(40, allow_none=True)
    allergies = Text()
    client_id = fields.UUID(allow_none=True)
    ready_by_min = Integer(0, MINUTES_PER_DAY - 1, allow_none=True)
    finished_at = Instant(allow_none=True)


class PartyMemberChangeSchema(ChildChangeSchema, PartyMemberFieldsSchema):
    pass


class PartyMemberSchema(ChildSchema, PartyMemberFieldsSchema):
    pass


class BookingItemFieldsSchema(Schema):
    service_id = fields.UUID(allow_none=True)
    party_member_id = fields.UUID(allow_none=True)
    party_member_name = Line(allow_none=True)
    name = Name()
    duration_min = Integer(1, MINUTES_PER_DAY)
    buffer_min = Integer(0, MINUTES_PER_DAY)
    price_cents = Cents(allow_none=True)


class BookingItemChangeSchema(ChildChangeSchema, BookingItemFieldsSchema):
    """With `service_id`, omitted fields are copied from the service."""


class BookingItemSchema(ChildSchema, BookingItemFieldsSchema):
    pass


class BookingFieldsSchema(Schema):
    client_id = fields.UUID()
    project_id = fields.UUID(allow_none=True)
    title = Line()
    kind = Choice(BookingKind)
    start_at = Instant()
    location_type = Choice(LocationType)
    address = Text(1000)
    notes = Text()
    travel_before_min = Integer(0, MINUTES_PER_DAY)
    travel_after_min = Integer(0, MINUTES_PER_DAY)
    travel_zone_id = fields.UUID(
        allow_none=True, metadata={"description": "An omitted fee or travel time is copied from the zone."}
    )
    travel_fee_cents = Cents()
    access_notes = Text()
    series_id = fields.UUID(allow_none=True)
    is_fee_waived = fields.Boolean()
    hold_rank = Integer(1, 3, allow_none=True)
    hold_expires_at = Instant(allow_none=True)
    challenge_deadline_at = Instant(allow_none=True)
    day_type = Choice(DayType)
    actual_call_at = Instant(allow_none=True, metadata={"description": "Replaces checked_in_at for billing."})
    actual_wrap_at = Instant(allow_none=True, metadata={"description": "Replaces checked_out_at for billing."})
    meal_break_min = Integer(0, MINUTES_PER_DAY, allow_none=True, metadata={"description": "Null for the project's."})


class BookingNoticeSchema(Schema):
    notify_client = fields.Boolean(metadata={"description": "False sends no mail. The default is true."})


class BookingUpdateSchema(BookingFieldsSchema, BookingNoticeSchema):
    end_at = Instant(
        allow_none=True,
        metadata={"description": "For a party or production. Null restores the sum of the items' durations."},
    )
    items = ChildChanges(BookingItemChangeSchema)
    party_members = ChildChanges(PartyMemberChangeSchema)
    allow_conflict = fields.Boolean()


class BookingCreateSchema(CreateSchema, BookingUpdateSchema):
    required_names = ("client_id", "start_at")

    status = Choice(BookingStatus, validate=validate.OneOf(INITIAL_STATUSES))


class BookingSchema(RecordSchema, BookingFieldsSchema):
    client = fields.Nested(ClientSummarySchema)
    source = Choice(BookingSource)
    deposit_cents = fields.Integer()
    submitted_phone = fields.String()
    client_message = fields.String()
    accepted_policies = fields.String()
    status = Choice(BookingStatus)
    previous_status = Choice(BookingStatus, allow_none=True)
    checked_in_at = Instant(allow_none=True)
    checked_out_at = Instant(allow_none=True)
    checkout_expires_at = Instant(allow_none=True)
    cancelled_at = Instant(allow_none=True)
    mailed_deadline_at = Instant(allow_none=True)
    end_at = Instant()
    custom_duration_min = fields.Integer(allow_none=True)
    buffer_min = fields.Integer()
    items = fields.List(fields.Nested(BookingItemSchema))
    party_members = fields.List(fields.Nested(PartyMemberSchema))


class BookingPageSchema(PageSchema):
    items = fields.List(fields.Nested(BookingSchema))


class BookingQuerySchema(PageQuerySchema):
    """With both `start_at` and `end_at`, matches busy intervals that overlap them; with one, compares the start."""

    status = fields.List(Choice(BookingStatus))
    client_id = fields.UUID()
    project_id = fields.UUID()
    in_series = fields.Boolean(load_default=False)
    on_inquiry_dates = fields.Boolean(metadata={"description": "Only on the dates that open inquiries ask about."})
    start_at = Instant()
    end_at = Instant()
    order = fields.String(validate=validate.OneOf(["asc", "desc"]), load_default="asc")

    @validates_schema
    def validate_range(self, query: dict[str, Any], **_kwargs: Any) -> None:
        if "start_at" in query and "end_at" in query and query["end_at"] < query["start_at"]:
            raise ValidationError("Must not be before start_at.", "end_at")


class BookingUndoSchema(Schema):
    expected_status = Choice(BookingStatus, required=True)
    allow_conflict = fields.Boolean()
