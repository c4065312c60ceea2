from marshmallow import Schema, fields, validate

from brushbook.clock import get_now
from brushbook.web.fields import Email, Instant, Line, Name, Text
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema, ResponseSchema

MAX_PRODUCT_COUNT = 500


class ClientUpdateSchema(Schema):
    name = Name()
    email = Email(allow_none=True)
    phone = Line(allow_none=True)
    address = Text(1000)
    access_notes = Text()
    is_deposit_exempt = fields.Boolean()
    is_booking_blocked = fields.Boolean()
    preferences = Text()
    skin_type = Line()
    undertone = Line()
    allergies = Text()
    skin_notes = Text()
    products_used = fields.List(Name(), validate=validate.Length(max=MAX_PRODUCT_COUNT))
    private_notes = Text()
    photo_consent = fields.Boolean(allow_none=True)
    is_company = fields.Boolean()
    billing_contact = Line()
    billing_email = Email(allow_none=True)
    billing_address = Text(1000)


class ClientCreateSchema(CreateSchema, ClientUpdateSchema):
    required_names = ("name",)


class ClientSchema(RecordSchema, ClientUpdateSchema):
    unreviewed_allergies = fields.String()
    archived_at = Instant(allow_none=True)
    possible_duplicate_of_id = fields.UUID(allow_none=True)
    is_duplicate_dismissed = fields.Boolean()


class ClientSummarySchema(ResponseSchema):
    """The client as embedded in another record. For the artist only."""

    id = fields.UUID()
    name = fields.String()
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    allergies = fields.String(attribute="allergy_alert", metadata={"description": "Includes unreviewed answers."})


class ClientQuerySchema(PageQuerySchema):
    archived = fields.Boolean(load_default=False)


class ClientPageSchema(PageSchema):
    items = fields.List(fields.Nested(ClientSchema))
    as_of = Instant(dump_default=get_now)


class ClientChangesQuerySchema(Schema):
    archived = fields.Boolean(load_default=False)
    since = Instant(required=True, metadata={"description": "The `as_of` of an earlier response."})


class ClientChangesSchema(ResponseSchema):
    as_of = Instant()
    items = fields.List(fields.Nested(ClientSchema))
    removed_ids = fields.List(fields.UUID(), metadata={"description": "Clients that were deleted or left this list."})
    total_count = fields.Integer(metadata={"description": "The length of the whole list."})
    has_more = fields.Boolean(metadata={"description": "`items` is truncated: read `GET /clients` instead."})


class ClientMergeSchema(Schema):
    duplicate_id = fields.UUID(required=True)


class ClientDeletionPreviewSchema(ResponseSchema):
    is_archived_instead = fields.Boolean()
    record_counts = fields.Dict(
        keys=fields.String(), values=fields.Integer(), metadata={"description": "Rows to delete, by table name."}
    )
