"""Turns one row into the values of a client."""

import csv
import re
from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum

from marshmallow import ValidationError

from brushbook.clients.importing.fields import ImportField
from brushbook.clients.importing.table import Row
from brushbook.clients.normalization import normalize_phone
from brushbook.spreadsheets import unescape_formula
from brushbook.sync.edits import Values
from brushbook.web.fields import Email

EMPTY_CELL = re.compile(r"[-\u2013\u2014]*|#N/A|NULL")
EMPTY_CONTACT = re.compile(r"n/?a|none|no|null|unknown|0", re.IGNORECASE)
EMAIL_IN_TEXT = re.compile(r"(?<![^\s<,;:])[^\s<>,;:@]+@[^\s<>,;:@]+")
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*E\+\d+", re.IGNORECASE)
# Google Contacts puts several values in one cell.
MULTIPLE_VALUE_SEPARATOR = ":::"
MAX_NATIONAL_DIGIT_COUNT = 10
TRUE_CELLS = {"yes", "y", "true", "1", "x"}
LINE_JOINED_FIELDS = (
    ImportField.ACCESS_NOTES,
    ImportField.ALLERGIES,
    ImportField.SKIN_NOTES,
    ImportField.PREFERENCES,
    ImportField.PRIVATE_NOTES,
)
COMMA_JOINED_FIELDS = (
    ImportField.ADDRESS,
    ImportField.BILLING_ADDRESS,
    ImportField.BILLING_CONTACT,
    ImportField.SKIN_TYPE,
    ImportField.UNDERTONE,
)
FLAG_FIELDS = (ImportField.IS_DEPOSIT_EXEMPT, ImportField.IS_BOOKING_BLOCKED)
EMAIL_FIELD = Email()

Cells = defaultdict[ImportField, list[str]]


class RowWarning(StrEnum):
    """A value that could not be used. It is kept in the client's private notes."""

    INVALID_EMAIL = "invalid_email"
    ROUNDED_PHONE = "rounded_phone"


@dataclass
class ParsedRow:
    values: Values
    is_archived: bool
    warnings: list[RowWarning] = field(default_factory=list)

    def add_note(self, line: str) -> None:
        self.values["private_notes"] = f"{self.values['private_notes']}\n{line}".strip()


def parse_row(row: Row, mapping: list[ImportField], country: str) -> ParsedRow:
    cells = _group_cells(row, mapping)
    personal_name = _build_personal_name(cells)
    company = " ".join(cells[ImportField.COMPANY])
    consent_cells = cells[ImportField.PHOTO_CONSENT]
    values = {
        "name": personal_name or company,
        "is_company": _is_true(cells[ImportField.IS_COMPANY]) or not personal_name,
        "photo_consent": _is_true(consent_cells) if consent_cells else None,
        "products_used": _split_products(cells[ImportField.PRODUCTS_USED]),
        **{name.value: _is_true(cells[name]) for name in FLAG_FIELDS},
        **{name.value: "\n".join(cells[name]) for name in LINE_JOINED_FIELDS},
        **{name.value: ", ".join(cells[name]) for name in COMMA_JOINED_FIELDS},
    }
    parsed = ParsedRow(values, is_archived=_is_true(cells[ImportField.IS_ARCHIVED]))
    if personal_name and company and company != personal_name:
        parsed.add_note(f"Company: {company}")
    _set_email(parsed, "email", _get_first_contact(cells[ImportField.EMAIL]))
    _set_email(parsed, "billing_email", _get_first_contact(cells[ImportField.BILLING_EMAIL]))
    _set_phone(parsed, _get_first_contact(cells[ImportField.PHONE]), country)
    return parsed


def _group_cells(row: Row, mapping: list[ImportField]) -> Cells:
    cells: Cells = defaultdict(list)
    for import_field, cell in zip(mapping, row.cells, strict=False):
        if import_field is not ImportField.IGNORE and not EMPTY_CELL.fullmatch(cell):
            cells[import_field].append(unescape_formula(cell))
    return cells


def _build_personal_name(cells: Cells) -> str:
    full_names = cells[ImportField.NAME]
    first_names, last_names = cells[ImportField.FIRST_NAME], cells[ImportField.LAST_NAME]
    if not (first_names and last_names) and full_names:
        # Beside a "Surname" or a "Vorname" column, "Name" holds the other part of the name.
        name = " ".join(full_names)
        return " ".join(part for part in (*first_names, name, *last_names) if part == name or part not in name.split())
    return " ".join([*first_names, *cells[ImportField.MIDDLE_NAME], *last_names])


def _split_products(cells: list[str]) -> list[str]:
    lines = "\n".join(cells).splitlines()
    return [name.strip() for names in csv.reader(lines, skipinitialspace=True) for name in names if name.strip()]


def _is_true(cells: list[str]) -> bool:
    return any(cell.lower() in TRUE_CELLS for cell in cells)


def _get_first_contact(cells: list[str]) -> str:
    cell = next((cell for cell in cells if not EMPTY_CONTACT.fullmatch(cell)), "")
    return cell.split(MULTIPLE_VALUE_SEPARATOR)[0].strip()


def _set_email(parsed: ParsedRow, field_name: str, cell: str) -> None:
    parsed.values[field_name] = None
    if not cell:
        return
    match = EMAIL_IN_TEXT.search(cell)
    try:
        parsed.values[field_name] = EMAIL_FIELD.deserialize(match[0] if match else cell)
    except ValidationError:
        parsed.add_note(f"Email in the imported file: {cell}")
        parsed.warnings.append(RowWarning.INVALID_EMAIL)


def _set_phone(parsed: ParsedRow, cell: str, country: str) -> None:
    parsed.values["phone"] = None
    if SCIENTIFIC_NOTATION.fullmatch(cell):
        parsed.add_note(f"Phone in the imported file: {cell}")
        parsed.warnings.append(RowWarning.ROUNDED_PHONE)
        return
    # A spreadsheet that stores a phone as a number adds ".0" and drops the "+".
    cell = re.sub(r"^(\d+)\.0$", r"\1", cell)
    phone = normalize_phone(cell, country)
    if phone and phone.isdecimal() and len(phone) > MAX_NATIONAL_DIGIT_COUNT:
        phone = normalize_phone(f"+{phone.removeprefix('00')}", country)
    parsed.values["phone"] = phone
