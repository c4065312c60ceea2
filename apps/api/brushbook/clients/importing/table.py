"""A file's rows as text, and where its header is."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from brushbook.clients.importing.fields import ImportField, match_header
from brushbook.errors import UnprocessableError

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30
SAMPLE_ROW_COUNT = 50

EMAIL_CELL = re.compile(r"[^\s@]+@[^\s@]+")
PHONE_CELL = re.compile(r"'?\+?[\s().-]*(\d[\s().-]*){9,15}")


@dataclass(frozen=True)
class Row:
    # The row number that a spreadsheet shows, or the position of a vCard in its file.
    number: int
    cells: Sequence[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    # An empty string for each column of a file that has no header row.
    headers: list[str]
    rows: list[Row]


def collect_rows(records: Iterable[Sequence[str]]) -> list[Row]:
    """Return the rows that are not blank. Reading stops once the row limit is certain to be exceeded."""
    rows = (
        Row(number, [cell.replace("\N{NO-BREAK SPACE}", " ").strip() for cell in cells[:MAX_COLUMN_COUNT]])
        for number, cells in enumerate(records, start=1)
        if any(cell.strip() for cell in cells)
    )
    return list(islice(rows, MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1))


def score_header(rows: Sequence[Row]) -> int:
    """Return how many fields the most header-like of the first rows names."""
    return max((_count_named_fields(row) for row in rows[:HEADER_SEARCH_ROW_COUNT]), default=0)


def build_table(rows: list[Row]) -> Table:
    """Split `rows` at the header, dropping title rows above it and repetitions of it below."""
    header_row = _find_header_row(rows)
    if header_row is not None:
        rows = [row for row in rows if row.number > header_row.number and row.cells != header_row.cells]
    if not rows:
        raise UnprocessableError("import_empty", "The file has no client rows")
    if len(rows) > MAX_ROW_COUNT:
        message = f"The file has more than {MAX_ROW_COUNT} rows"
        raise UnprocessableError("import_too_many_rows", message, {"max_row_count": MAX_ROW_COUNT})
    header_row = header_row or Row(0, [])
    column_count = max(len(row.cells) for row in [header_row, *rows])
    return Table([header_row.get_cell(index) for index in range(column_count)], rows)


def guess_mapping(table: Table) -> list[ImportField]:
    """Return a field for each column: by its header or, when no header is recognised, by its content."""
    mapping = [match_header(header) for header in table.headers]
    if any(field is not ImportField.IGNORE for field in mapping):
        return mapping
    for column_index in range(len(mapping)):
        cells = [cell for row in table.rows[:SAMPLE_ROW_COUNT] if (cell := row.get_cell(column_index))]
        if any(EMAIL_CELL.fullmatch(cell) for cell in cells):
            mapping[column_index] = ImportField.EMAIL
        elif any(PHONE_CELL.fullmatch(cell) for cell in cells):
            mapping[column_index] = ImportField.PHONE
        elif ImportField.NAME not in mapping and cells and not any(map(str.isdigit, "".join(cells))):
            mapping[column_index] = ImportField.NAME
    return mapping


def _find_header_row(rows: list[Row]) -> Row | None:
    candidates = rows[:HEADER_SEARCH_ROW_COUNT]
    if score_header(candidates) > 0:
        # A title such as "Clients" also names one field, so the wider row wins a tie.
        return max(candidates, key=lambda row: (_count_named_fields(row), _count_filled_cells(row)))
    # Headers in another language: the first full row above the first row with an email or a phone number.
    first_contact_index = next((index for index, row in enumerate(candidates) if _has_contact(row)), 0)
    widest_count = max(map(_count_filled_cells, candidates), default=0)
    full_rows = (row for row in candidates[:first_contact_index] if _count_filled_cells(row) == widest_count)
    return next(full_rows, None)


def _count_named_fields(row: Row) -> int:
    if _has_contact(row):
        return 0
    return len({match_header(cell) for cell in row.cells if cell} - {ImportField.IGNORE})


def _count_filled_cells(row: Row) -> int:
    return sum(1 for cell in row.cells if cell)


def _has_contact(row: Row) -> bool:
    return any(EMAIL_CELL.fullmatch(cell) or PHONE_CELL.fullmatch(cell) for cell in row.cells)
