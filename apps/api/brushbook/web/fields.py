"""Marshmallow fields that carry the input limits."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 20_000
MAX_EMAIL_LENGTH = 254
MAX_CENTS = 10**13
MIN_YEAR, MAX_YEAR = 1900, 2100

# PostgreSQL text holds neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Text(fields.String):
    def __init__(self, max_length: int = MAX_NOTES_LENGTH, min_length: int | None = None, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Contains a NUL character or an unpaired surrogate.")
        return text


class Line(Text):
    """One line of text, possibly empty. Runs of whitespace become one space."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return " ".join(super()._deserialize(value, attr, data, **kwargs).split())


class Name(Line):
    """One line of text that is not blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, **kwargs)


class Email(Line):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, validate=validate.Email(), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class Integer(fields.Integer):
    """A JSON integer in a closed range. In a query string, pass `strict=False`."""

    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, validate=validate.Range(minimum, maximum), **kwargs)


class Cents(Integer):
    """An amount in the currency's minor unit."""

    def __init__(self, minimum: int = 0, **kwargs: Any) -> None:
        super().__init__(minimum, MAX_CENTS, **kwargs)


class Sort(Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(-1_000_000, 1_000_000, **kwargs)


class BasisPoints(fields.Decimal):
    """A rate from 0 to 100% as a JSON number with at most one decimal: 887.5 is 8.875%."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=[validate.Range(0, 10_000), _validate_one_decimal], **kwargs)

    def _serialize(self, value: Decimal | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        if value is None:
            return None
        return int(value) if value == int(value) else float(value)


class Choice(fields.Enum[Any]):
    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class Instant(fields.AwareDateTime):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        _validate_year(instant)
        return instant.astimezone(UTC)


class Date(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_validate_year, **kwargs)


def _validate_one_decimal(value: Decimal) -> None:
    if 0 <= value <= 10_000 and value != round(value, 1):
        raise ValidationError("Must have at most one decimal.")


def _validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"Year must be from {MIN_YEAR} to {MAX_YEAR}.")
