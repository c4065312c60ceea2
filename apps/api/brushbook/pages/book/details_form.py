"""The form of the last step. Its values travel only in POST bodies, never in a URL."""

import hashlib
from datetime import datetime

from flask import request
from marshmallow import ValidationError

from brushbook.businesses.models import Business
from brushbook.card_payments.payables import Portion
from brushbook.pages.book.intake_forms import read_intake_forms
from brushbook.pages.book.selection import Selection
from brushbook.public.catalog import build_policy_text
from brushbook.public.schemas import MAX_ADDRESS_LENGTH, MAX_MESSAGE_LENGTH, PublicBookingCreateSchema
from brushbook.sync.edits import Values
from brushbook.tokens import generate_token
from brushbook.web.error_handlers import flatten_messages
from brushbook.web.fields import MAX_NAME_LENGTH

FIELD_NAMES = ("name", "email", "phone", "address", "message", "portion", "accepted_policy_hash", "idempotency_key")
ERROR_BY_FIELD_NAME = {
    "name": f"Enter your name, in up to {MAX_NAME_LENGTH} characters.",
    "email": "Enter an email address like name@example.com.",
    "phone": "Enter a phone number, or leave this empty.",
    "address": f"Enter your address, in up to {MAX_ADDRESS_LENGTH:,} characters.",
    "message": f"Keep your message under {MAX_MESSAGE_LENGTH:,} characters.",
    "policies_accepted": "Please read and accept the current policies to book.",
}
BOOKING_SCHEMA = PublicBookingCreateSchema()


class InvalidDetailsError(Exception):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(field_errors)}")
        self.field_errors = field_errors


def read_details() -> dict[str, str]:
    details = {name: request.form.get(name, "") for name in FIELD_NAMES}
    return {**details, "idempotency_key": details["idempotency_key"] or generate_token()}


def calculate_policy_hash(business: Business) -> str:
    """The acceptance checkbox submits this, so a policy edited after the form was shown is not counted as accepted."""
    return hashlib.sha256(build_policy_text(business).encode()).hexdigest()[:16]


def load_booking_values(selection: Selection, start_at: datetime, details: dict[str, str]) -> Values:
    body = {
        "service_ids": [service.id for service in selection.services],
        "start_at": start_at.isoformat(),
        "travel_zone_id": selection.location.zone_id,
        "client": {"name": details["name"], "email": details["email"], "phone": details["phone"]},
        # A browser submits each line break as two characters and counts it as one.
        "message": details["message"].replace("\r\n", "\n"),
        "address": details["address"].replace("\r\n", "\n"),
        "intake_answers": {str(form.template.id): form.answers for form in read_intake_forms(selection)},
        "portion": Portion.BALANCE if details["portion"] == Portion.BALANCE else Portion.DEPOSIT,
        "policies_accepted": details["accepted_policy_hash"] == calculate_policy_hash(selection.business),
    }
    try:
        values: Values = BOOKING_SCHEMA.load(body)
    except ValidationError as error:
        field_names = [path.removeprefix("client.") for path, _messages in flatten_messages(error.messages)]
        raise InvalidDetailsError({name: ERROR_BY_FIELD_NAME[name] for name in field_names}) from error
    if selection.location.is_mobile and not values["address"].strip():
        raise InvalidDetailsError({"address": ERROR_BY_FIELD_NAME["address"]})
    return values
