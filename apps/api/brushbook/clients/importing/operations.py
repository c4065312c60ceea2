import re
from dataclasses import dataclass, field
from enum import StrEnum

from marshmallow import ValidationError
from sqlalchemy import insert, select

from brushbook.businesses.models import Business, Plan
from brushbook.clients.importing.fields import NAME_FIELDS, ImportField
from brushbook.clients.importing.readers import read_table
from brushbook.clients.importing.rows import EMPTY_CELL, ParsedRow, RowWarning, parse_row
from brushbook.clients.importing.table import Table, guess_mapping
from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_text
from brushbook.clients.schemas import ClientUpdateSchema
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError, UnprocessableError
from brushbook.live.changes import record_change
from brushbook.plans.limits import FREE_CLIENT_LIMIT, count_active_clients
from brushbook.spreadsheets import unescape_formula
from brushbook.sync.edits import Values
from brushbook.web.fields import MAX_NAME_LENGTH

PREVIEW_CLIENT_COUNT = 3
# SQLAlchemy holds several copies of the parameters of one execution.
INSERT_BATCH_SIZE = 250
TOTAL_ROW_NAME = re.compile(r"(grand |sub)?totals?:?( (clients|customers|rows):?)?( \d+)?", re.IGNORECASE)
# Nothing, or only the punctuation that separates the parts of a report.
RULE_LINE = re.compile(r"[\s`=*_~#.+-]*")
CLIENT_SCHEMA = ClientUpdateSchema()

IdentityKey = tuple[str, str | None]


class SkipReason(StrEnum):
    NO_NAME = "no_name"
    TOTAL_ROW = "total_row"
    ALREADY_EXISTS = "already_exists"
    REPEATED_IN_FILE = "repeated_in_file"
    TOO_LONG = "too_long"
    PLAN_LIMIT = "plan_limit"


@dataclass(frozen=True)
class Column:
    header: str
    sample: str
    field: ImportField


@dataclass(frozen=True)
class RowReport:
    row_number: int
    label: str
    reason: SkipReason | RowWarning


@dataclass
class ImportReport:
    columns: list[Column]
    row_count: int
    # How many more clients the plan allowed before the import; None without a limit.
    remaining_capacity: int | None
    clients: list[Values] = field(default_factory=list)
    skipped_rows: list[RowReport] = field(default_factory=list)
    warnings: list[RowReport] = field(default_factory=list)

    @property
    def imported_count(self) -> int:
        return len(self.clients)

    @property
    def sample_clients(self) -> list[Values]:
        return self.clients[:PREVIEW_CLIENT_COUNT]


def preview_import(business: Business, content: bytes, mapping: list[ImportField] | None) -> ImportReport:
    return _plan_import(business, read_table(content), mapping)


def import_clients(business: Business, content: bytes, mapping: list[ImportField] | None) -> ImportReport:
    table = read_table(content)
    lock_business(business)
    report = _plan_import(business, table, mapping)
    if NAME_FIELDS.isdisjoint(column.field for column in report.columns):
        raise UnprocessableError("import_no_name_column", "No column is mapped to a name; pass `mapping`")
    # Without `render_nulls`, rows that differ in their null columns would go in separate statements.
    statement = insert(Client).execution_options(render_nulls=True)
    for start in range(0, len(report.clients), INSERT_BATCH_SIZE):
        db.session.execute(statement, report.clients[start : start + INSERT_BATCH_SIZE])
        record_change(business.id, Client.__tablename__)
    return report


def _plan_import(business: Business, table: Table, mapping: list[ImportField] | None) -> ImportReport:
    mapping = mapping or guess_mapping(table)
    if len(mapping) != len(table.headers):
        raise InvalidFieldError("mapping", f"Must name one field for each of the {len(table.headers)} columns.")
    capacity = max(0, FREE_CLIENT_LIMIT - count_active_clients(business)) if business.plan is Plan.FREE else None
    report = ImportReport(_describe_columns(table, mapping), len(table.rows), capacity)
    known_keys = dict.fromkeys(_load_identity_keys(business), SkipReason.ALREADY_EXISTS)
    active_count = 0

    for row in table.rows:
        parsed = parse_row(row, mapping, business.country)
        label = (parsed.values["name"] or next(filter(None, row.cells)))[:MAX_NAME_LENGTH]
        keys = _build_identity_keys(normalize_text(label), parsed.values["email"], parsed.values["phone"])
        reason = _validate_row(parsed) or next((known_keys[key] for key in keys if key in known_keys), None)
        if reason is None and not parsed.is_archived and active_count == capacity:
            reason = SkipReason.PLAN_LIMIT
        if reason is not None:
            report.skipped_rows.append(RowReport(row.number, label, reason))
            continue
        known_keys.update(dict.fromkeys(keys, SkipReason.REPEATED_IN_FILE))
        active_count += not parsed.is_archived
        report.clients.append(_build_client_row(business, parsed))
        report.warnings.extend(RowReport(row.number, label, warning) for warning in parsed.warnings)
    return report


def _describe_columns(table: Table, mapping: list[ImportField]) -> list[Column]:
    columns = []
    for index, (header, import_field) in enumerate(zip(table.headers, mapping, strict=True)):
        cells = (row.get_cell(index) for row in table.rows)
        sample = next((cell for cell in cells if not EMPTY_CELL.fullmatch(cell)), "")
        columns.append(Column(header[:MAX_NAME_LENGTH], unescape_formula(sample)[:MAX_NAME_LENGTH], import_field))
    return columns


def _validate_row(parsed: ParsedRow) -> SkipReason | None:
    """Replace `parsed.values` with their validated form, or return why the row is not a client."""
    if RULE_LINE.fullmatch(parsed.values["name"]):
        return SkipReason.NO_NAME
    if TOTAL_ROW_NAME.fullmatch(parsed.values["name"]):
        return SkipReason.TOTAL_ROW
    try:
        parsed.values = CLIENT_SCHEMA.load(parsed.values)
    except ValidationError:
        return SkipReason.TOO_LONG
    return None


def _load_identity_keys(business: Business) -> list[IdentityKey]:
    statement = select(Client.normalized_name, Client.email, Client.phone).where(Client.business_id == business.id)
    return [key for row in db.session.execute(statement) for key in _build_identity_keys(*row)]


def _build_identity_keys(normalized_name: str, email: str | None, phone: str | None) -> list[IdentityKey]:
    """Two clients are the same when they share a name and an email or phone, or a name and have neither."""
    return [(normalized_name, contact) for contact in (email, phone) if contact] or [(normalized_name, None)]


def _build_client_row(business: Business, parsed: ParsedRow) -> Values:
    return {
        **parsed.values,
        "business_id": business.id,
        "normalized_name": normalize_text(parsed.values["name"]),
        "archived_at": get_now() if parsed.is_archived else None,
    }
