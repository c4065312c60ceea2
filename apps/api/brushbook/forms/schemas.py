from typing import Any
from uuid import uuid4

from marshmallow import Schema, ValidationError, fields, post_load, validate, validates_schema

from brushbook.businesses.models import WorkType
from brushbook.forms.answers import FieldType, FormField, ProfileField, list_answer_rows
from brushbook.forms.merging import MergeField
from brushbook.forms.models import SentDocumentStatus, TemplateType
from brushbook.forms.readiness import ItemKind
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.web.fields import Cents, Choice, Date, Email, Instant, Line, Name, Text
from brushbook.web.schemas import CreateSchema, PageQuerySchema, PageSchema, RecordSchema, ResponseSchema

MAX_BODY_LENGTH = 100_000
MAX_LABEL_LENGTH = 500
MAX_OPTION_COUNT = 50
MAX_MESSAGE_LENGTH = 2000


class StoredList(fields.List[Any]):
    """A JSON column that already has the shape of its schema, so a response includes it without a copy."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value


class FormFieldInputSchema(Schema):
    id = Line(64, validate=validate.Regexp(r"^[A-Za-z0-9_-]+$"))
    label = Line(MAX_LABEL_LENGTH, min_length=1, required=True)
    type = Choice(FieldType, required=True)
    required = fields.Boolean()
    options = fields.List(Name(), validate=validate.Length(max=MAX_OPTION_COUNT))
    multiple = fields.Boolean(metadata={"description": "Whether a choice takes several options."})
    profile_field = Choice(ProfileField, allow_none=True)

    @validates_schema
    def validate_type(self, field: FormField, **_kwargs: Any) -> None:
        if field["type"] is FieldType.CHOICE and not field.get("options"):
            raise ValidationError("Required when type=choice.", "options")
        profile_field = field.get("profile_field")
        is_consent = profile_field is ProfileField.PHOTO_CONSENT
        allowed_types = (FieldType.CHECKBOX,) if is_consent else (FieldType.TEXT, FieldType.CHOICE)
        if profile_field and field["type"] not in allowed_types:
            raise ValidationError(f"Needs type={' or '.join(allowed_types)}.", "profile_field")

    @post_load
    def fill_defaults(self, field: FormField, **_kwargs: Any) -> FormField:
        defaults = {"id": str(uuid4()), "required": False, "multiple": False, "profile_field": None}
        return {**defaults, **field, "options": list(dict.fromkeys(field.get("options", [])))}


class FormFieldSchema(ResponseSchema, FormFieldInputSchema):
    pass


def _validate_unique_ids(form_fields: list[FormField]) -> None:
    if len({field["id"] for field in form_fields}) < len(form_fields):
        raise ValidationError("Each field needs a different id.")


class TemplateUpdateSchema(Schema):
    title = Name()
    body = Text(MAX_BODY_LENGTH)
    # `Schema.fields` is marshmallow's own attribute.
    form_fields = fields.List(
        fields.Nested(FormFieldInputSchema),
        validate=[validate.Length(max=MAX_CHILD_COUNT), _validate_unique_ids],
        data_key="fields",
        attribute="fields",
    )


class TemplateCreateSchema(CreateSchema, TemplateUpdateSchema):
    required_names = ("type", "title")

    type = Choice(TemplateType)


class TemplateContentSchema(ResponseSchema):
    type = Choice(TemplateType)
    title = fields.String()
    body = fields.String()
    form_fields = StoredList(fields.Nested(FormFieldSchema), data_key="fields", attribute="fields")


class TemplateSchema(RecordSchema, TemplateContentSchema):
    pass


class TemplateQuerySchema(PageQuerySchema):
    type = Choice(TemplateType)


class TemplatePageSchema(PageSchema):
    items = fields.List(fields.Nested(TemplateSchema))


class StarterTemplateSchema(TemplateContentSchema):
    id = fields.String()
    work_type = Choice(WorkType)


class StarterTemplatePageSchema(PageSchema):
    items = fields.List(fields.Nested(StarterTemplateSchema))


class SpanSchema(ResponseSchema):
    text = fields.String()
    kind = fields.String(validate=validate.OneOf(["text", "value", "unresolved"]))


class SectionSchema(ResponseSchema):
    number = fields.String()
    heading = fields.String()
    spans = fields.List(fields.Nested(SpanSchema))


class TemplatePreviewRequestSchema(Schema):
    body = Text(MAX_BODY_LENGTH, required=True)
    client_id = fields.UUID()
    booking_id = fields.UUID(allow_none=True)
    quote_id = fields.UUID(allow_none=True)
    deposit_cents = Cents(allow_none=True)


class TemplatePreviewSchema(ResponseSchema):
    sections = StoredList(fields.Nested(SectionSchema))
    unknown_fields = fields.List(fields.String())
    missing_fields = fields.List(fields.String(validate=validate.OneOf([field.value for field in MergeField])))


class DeliverySchema(Schema):
    """Without `channel`, the link is mailed if there is an address."""

    channel = fields.String(validate=validate.OneOf(["email", "link"]))
    email = Email()
    message = Text(MAX_MESSAGE_LENGTH)


class SentDocumentCreateSchema(CreateSchema, DeliverySchema):
    required_names = ("template_id", "client_id")

    template_id = fields.UUID()
    client_id = fields.UUID()
    booking_id = fields.UUID(allow_none=True)


class AnswerRowSchema(ResponseSchema):
    field_id = fields.String()
    label = fields.String()
    type = fields.String(validate=validate.OneOf([field_type.value for field_type in FieldType]))
    profile_field = fields.String(allow_none=True, validate=validate.OneOf([field.value for field in ProfileField]))
    text = fields.String()


class AnswerRows(fields.List[Any]):
    def get_value(self, obj: Any, attr: str, accessor: Any = None, default: Any = None) -> Any:
        return list_answer_rows(obj.fields, obj.answers)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return [vars(row) for row in value]


class SentDocumentSchema(RecordSchema):
    template_id = fields.UUID(allow_none=True)
    client_id = fields.UUID()
    booking_id = fields.UUID(allow_none=True)
    type = Choice(TemplateType)
    status = Choice(SentDocumentStatus)
    public_token = fields.String(allow_none=True)
    public_url = fields.String(allow_none=True)
    title = fields.String()
    client_name = fields.String()
    rendered_body = fields.String()
    body_sha256 = fields.String()
    sections = StoredList(fields.Nested(SectionSchema))
    form_fields = StoredList(fields.Nested(FormFieldSchema), data_key="fields", attribute="fields")
    sent_to = fields.String(allow_none=True)
    sent_at = Instant()
    viewed_at = Instant(allow_none=True)
    signed_at = Instant(allow_none=True)
    signature_name = fields.String(allow_none=True)
    consent_text = fields.String(allow_none=True)
    signer_ip = fields.String(allow_none=True)
    signer_user_agent = fields.String(allow_none=True)
    submitted_at = Instant(allow_none=True)
    answers = fields.Dict(metadata={"description": "By field id."})
    answer_rows = AnswerRows(fields.Nested(AnswerRowSchema))
    allergy_answer = fields.String(allow_none=True)
    reviewed_at = Instant(allow_none=True)


class SentDocumentQuerySchema(PageQuerySchema):
    client_id = fields.UUID()
    booking_id = fields.UUID()
    upcoming = fields.Boolean(metadata={"description": "Only those of bookings in the next 60 days."})


class SentDocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(SentDocumentSchema))


class FormReviewSchema(Schema):
    applied_fields = fields.List(
        Line(64),
        required=True,
        validate=validate.Length(max=MAX_CHILD_COUNT),
        metadata={"description": "The ids of the fields whose answers go to the client's profile."},
    )


class PaperworkLinkCreateSchema(DeliverySchema):
    booking_id = fields.UUID(required=True)
    quote_id = fields.UUID(allow_none=True)
    contract_template_id = fields.UUID(allow_none=True)
    form_template_id = fields.UUID(allow_none=True)
    includes_deposit = fields.Boolean(load_default=False)
    deposit_cents = Cents(allow_none=True, metadata={"description": "Used unless a sent document has a deposit."})


class PaperworkLinkSchema(ResponseSchema):
    id = fields.UUID()
    booking_id = fields.UUID()
    public_url = fields.String(allow_none=True)
    quote_id = fields.UUID(allow_none=True)
    contract_id = fields.UUID(allow_none=True)
    form_id = fields.UUID(allow_none=True)
    includes_deposit = fields.Boolean()
    sent_to = fields.String(allow_none=True)
    sent_at = Instant()
    viewed_at = Instant(allow_none=True)


class ReadinessItemSchema(ResponseSchema):
    kind = Choice(ItemKind)
    is_done = fields.Boolean()
    status = fields.String()
    record_id = fields.UUID(allow_none=True)
    dated_at = Instant(allow_none=True)
    amount_cents = fields.Integer(allow_none=True)
    due_date = Date(allow_none=True)
    allergy_answer = fields.String(allow_none=True)


class ReadinessSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The booking's id."})
    items = fields.List(fields.Nested(ReadinessItemSchema))
    link = fields.Nested(PaperworkLinkSchema, allow_none=True)


class ReadinessPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReadinessSchema))
