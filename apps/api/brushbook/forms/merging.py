"""Fills the merge fields of a template's body. The body and the values are plain text, never template source."""

import re
from collections.abc import Mapping
from enum import StrEnum
from typing import Any

# "{client_name}". Double braces are ordinary text.
MERGE_FIELD_PATTERN = re.compile(r"(?<!\{)\{([A-Za-z][A-Za-z0-9_ ]*)\}(?!\})")
# "2. Payment": a short numbered line that is not a sentence.
HEADING_PATTERN = re.compile(r"^(\d{1,3})\. ([^\n{}]{0,59}[^\s{}.,;:]) *$", re.MULTILINE)

# The values of `schemas.SectionSchema`.
Section = dict[str, Any]


class MergeField(StrEnum):
    CLIENT_NAME = "client_name"
    EVENT_DATE = "event_date"
    START_TIME = "start_time"
    END_TIME = "end_time"
    LOCATION = "location"
    SERVICES = "services"
    TOTAL = "total"
    DEPOSIT = "deposit"
    BALANCE = "balance"
    BUSINESS_NAME = "business_name"
    ARTIST_NAME = "artist_name"
    CANCELLATION_POLICY = "cancellation_policy"
    DEPOSIT_POLICY = "deposit_policy"
    TRAVEL_POLICY = "travel_policy"
    TODAY = "today"


MergeValues = Mapping[str, str]


def list_unknown_fields(body: str) -> list[str]:
    return [name for name in _list_field_names(body) if name not in tuple(MergeField)]


def list_missing_fields(body: str, values: MergeValues) -> list[str]:
    return [name for name in _list_field_names(body) if name in tuple(MergeField) and not values.get(name)]


def render_body(body: str, values: MergeValues) -> str:
    return "".join(span["text"] for span in _render_spans(body, values))


def render_sections(body: str, values: MergeValues) -> list[Section]:
    """Divide `body` at its headings. Text before the first heading is a section with an empty `heading`."""
    parts = ["", "", *HEADING_PATTERN.split(body)]
    return [
        {"number": number, "heading": heading, "spans": _render_spans(text, values)}
        for number, heading, text in zip(parts[::3], parts[1::3], parts[2::3], strict=True)
        if heading or text.strip()
    ]


def _list_field_names(body: str) -> list[str]:
    return list(dict.fromkeys(MERGE_FIELD_PATTERN.findall(body)))


def _render_spans(text: str, values: MergeValues) -> list[dict[str, str]]:
    # `split` puts the field names at the odd indexes.
    parts = enumerate(MERGE_FIELD_PATTERN.split(text.strip()))
    return [
        _render_field(part, values) if index % 2 else {"text": part, "kind": "text"} for index, part in parts if part
    ]


def _render_field(name: str, values: MergeValues) -> dict[str, str]:
    if not values.get(name):
        return {"text": f"{{{name}}}", "kind": "unresolved"}
    # A policy is running text; other values are emphasised.
    return {"text": values[name], "kind": "text" if name.endswith("_policy") else "value"}
