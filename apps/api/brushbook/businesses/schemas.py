from marshmallow import Schema, ValidationError, fields, validate

from brushbook.businesses.models import DistanceUnit, Plan, WorkType
from brushbook.businesses.regions import COUNTRY_CODES, TIMEZONE_NAMES, list_regions
from brushbook.web.fields import BasisPoints, Cents, Choice, Email, Integer, Line, Name, Text
from brushbook.web.schemas import CreateSchema, RecordSchema, ResponseSchema

HOURS_PER_YEAR = 8760
SLUG_VALIDATORS = [
    validate.Length(3, 60),
    validate.Regexp(r"^[a-z0-9]+(-[a-z0-9]+)*$", error="Use lowercase letters, digits and single hyphens."),
]


def _validate_country(code: str) -> None:
    if code not in COUNTRY_CODES:
        raise ValidationError("Not an ISO 3166 country code.")


def _validate_currency(code: str) -> None:
    if not any(currency.code == code for currency in list_regions().currencies):
        raise ValidationError("Not a current ISO 4217 currency code.")


def _validate_timezone(name: str) -> None:
    if name not in TIMEZONE_NAMES:
        raise ValidationError("Not an IANA time zone name.")


class BusinessFieldsSchema(Schema):
    name = Name()
    slug = Line(60, validate=SLUG_VALIDATORS)
    artist_name = Line()
    tagline = Line()
    work_types = fields.List(fields.String(validate=validate.OneOf(list(WorkType))), validate=validate.Length(max=5))
    contact_email = Email(allow_none=True)
    phone = Line(allow_none=True)
    address = Text(1000)
    brand_color = Line(7, validate=validate.Regexp(r"^#[0-9A-Fa-f]{6}$", error="Not a colour of the form #RRGGBB."))
    logo_media_id = fields.UUID(allow_none=True)
    country = Line(validate=_validate_country)
    currency = Line(validate=_validate_currency)
    timezone = Line(validate=_validate_timezone)
    tax_rate_bp = BasisPoints()
    cancellation_policy = Text()
    deposit_policy = Text()
    travel_policy = Text()
    policies = Text()
    min_notice_h = Integer(0, HOURS_PER_YEAR)
    max_ahead_days = Integer(1, 1095)
    slot_interval_min = Integer(5, 480)
    change_cutoff_h = Integer(0, HOURS_PER_YEAR)
    auto_confirm = fields.Boolean()
    distance_unit = Choice(DistanceUnit)
    mileage_rate_cents = Cents()
    rebook_interval_weeks = Integer(1, 52)
    min_turnaround_min = Integer(0, 24 * 60)
    patch_test_validity_months = Integer(1, 60)
    late_cancellation_fee_percent = Integer(0, 100)
    no_show_fee_percent = Integer(0, 100)


class BusinessCreateSchema(CreateSchema, BusinessFieldsSchema):
    required_names = ("name", "slug", "country", "currency", "timezone")


class BusinessUpdateSchema(BusinessFieldsSchema):
    published = fields.Boolean()


class BusinessSchema(RecordSchema, BusinessUpdateSchema):
    owner_id = fields.UUID()
    plan = Choice(Plan)
    currency_exponent = fields.Integer()
    logo_url = fields.String(allow_none=True)
    page_url = fields.String()


class SlugQuerySchema(Schema):
    slug = Line(60, validate=SLUG_VALIDATORS, required=True)


class SlugAvailabilitySchema(ResponseSchema):
    slug = fields.String()
    available = fields.Boolean()


class CountrySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    currency = fields.String()


class CurrencySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    exponent = fields.Integer()


class RegionsSchema(ResponseSchema):
    countries = fields.List(fields.Nested(CountrySchema))
    currencies = fields.List(fields.Nested(CurrencySchema))
    timezones = fields.List(fields.String())
