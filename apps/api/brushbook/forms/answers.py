"""The fields of an intake form, and the validation of answers to them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError

from brushbook.errors import UnprocessableError
from brushbook.web.fields import Date, Text

MAX_ANSWER_LENGTH = 2000
NEGATIVE_ANSWERS = frozenset(
    {"", "-", "no", "none", "nope", "nil", "n/a", "na", "nothing", "none known", "no allergies", "no known allergies"}
)

# The values of `schemas.FormFieldSchema`.
FormField = dict[str, Any]
# Text, an ISO date or one option; several options; a checkbox.
Answer = str | list[str] | bool


class FieldType(StrEnum):
    TEXT = "text"
    DATE = "date"
    CHOICE = "choice"
    CHECKBOX = "checkbox"


class ProfileField(StrEnum):
    """The `Client` attributes that a field can map to."""

    ALLERGIES = "allergies"
    SKIN_TYPE = "skin_type"
    UNDERTONE = "undertone"
    SKIN_NOTES = "skin_notes"
    PREFERENCES = "preferences"
    PHONE = "phone"
    ADDRESS = "address"
    PHOTO_CONSENT = "photo_consent"


class InvalidAnswersError(UnprocessableError):
    """`field_errors` holds a message for the client by input name."""

    def __init__(self, field_errors: dict[str, str]) -> None:
        details = {"fields": {name: [message] for name, message in field_errors.items()}}
        super().__init__("validation_failed", f"Invalid answers: {', '.join(field_errors)}", details)
        self.field_errors = field_errors


@dataclass(frozen=True)
class AnswerRow:
    field_id: str
    label: str
    type: str
    profile_field: str | None
    text: str


def load_answers(fields: Sequence[FormField], raw_answers: Mapping[str, Any], prefix: str = "") -> dict[str, Answer]:
    """Return an answer by field id, or raise `InvalidAnswersError` with each invalid id after `prefix`."""
    answers, field_errors = {}, {}
    for field in fields:
        try:
            answers[field["id"]] = _load_answer(field, raw_answers.get(field["id"]))
        except ValidationError as error:
            field_errors[f"{prefix}{field['id']}"] = str(error)
    if field_errors:
        raise InvalidAnswersError(field_errors)
    return answers


def list_answer_rows(fields: Sequence[FormField], answers: Mapping[str, Answer]) -> list[AnswerRow]:
    return [
        AnswerRow(field["id"], field["label"], field["type"], field["profile_field"], _format(answers[field["id"]]))
        for field in fields
        if field["id"] in answers
    ]


def find_allergy_answer(fields: Sequence[FormField], answers: Mapping[str, Answer]) -> str | None:
    rows = list_answer_rows(fields, answers)
    texts = [row.text for row in rows if row.profile_field == ProfileField.ALLERGIES and not is_negative(row.text)]
    return "\n".join(texts) or None


def is_negative(answer_text: str) -> bool:
    return answer_text.casefold().strip(" .!") in NEGATIVE_ANSWERS


def _load_answer(field: FormField, value: Any) -> Answer:
    answer: Answer
    match field["type"]:
        case FieldType.CHECKBOX:
            answer, missing_message = _load_checkbox(value), "Tick this box to continue."
        case FieldType.CHOICE if field["multiple"]:
            answer, missing_message = _load_options(field, value or []), "Choose at least one."
        case FieldType.CHOICE:
            answer, missing_message = _load_options(field, [value])[0] if value else "", "Choose one."
        case FieldType.DATE:
            answer, missing_message = _load_date(value) if value else "", "Enter a date."
        case _:
            answer, missing_message = "" if value is None else _load_text(value), "Please answer this question."
    if field["required"] and not answer:
        raise ValidationError(missing_message)
    return answer


def _load_checkbox(value: Any) -> bool:
    if value is not None and not isinstance(value, bool):
        raise ValidationError("Must be true or false.")
    return bool(value)


def _load_options(field: FormField, values: Any) -> list[str]:
    if not isinstance(values, list) or any(value not in field["options"] for value in values):
        raise ValidationError("Choose from the options listed.")
    return [option for option in field["options"] if option in values]


def _load_date(value: Any) -> str:
    try:
        return str(Date().deserialize(value))
    except ValidationError as error:
        raise ValidationError("Enter a date like 2027-06-12.") from error


def _load_text(value: Any) -> str:
    try:
        return str(Text(MAX_ANSWER_LENGTH).deserialize(value)).strip()
    except ValidationError as error:
        raise ValidationError(f"Use plain text of up to {MAX_ANSWER_LENGTH:,} characters.") from error


def _format(answer: Answer) -> str:
    if isinstance(answer, bool):
        return "Yes" if answer else "No"
    return ", ".join(answer) if isinstance(answer, list) else answer
