"""Reads a CSV, XLSX or vCard file, recognised by its content, into a `Table`."""

import csv
import io
import re
import zipfile
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from brushbook.clients.importing.table import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Row,
    Table,
    build_table,
    collect_rows,
    score_header,
)
from brushbook.clients.importing.vcards import read_vcard_rows
from brushbook.errors import UnprocessableError

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_WORKBOOK_BYTES = 200 * 1024 * 1024
MAX_WORKSHEET_ROW_COUNT = 1_048_576
DELIMITER_SAMPLE_LENGTH = 32_000
VCARD_START = re.compile(r"\s*BEGIN:VCARD", re.IGNORECASE)


def read_table(content: bytes) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        return build_table(_read_workbook_rows(content))
    text = _decode_text(content)
    return build_table(read_vcard_rows(text) if VCARD_START.match(text) else _read_csv_rows(text))


def _build_unreadable_error(reason: str) -> UnprocessableError:
    return UnprocessableError("import_unreadable", f"The file is not CSV, XLSX or vCard: {reason}")


def _decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    # Nearly any bytes decode as Windows-1252, so it comes last whatever its score.
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise _build_unreadable_error("it is not UTF-8, UTF-16 or Windows-1252 text")
    return str(match)


def _read_csv_rows(text: str) -> list[Row]:
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    return collect_rows(_parse_csv(text, delimiter))


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    sample = io.StringIO(text[:DELIMITER_SAMPLE_LENGTH], newline=None)
    rows = collect_rows(islice(csv.reader(sample, delimiter=delimiter), 10 * HEADER_SEARCH_ROW_COUNT))
    return score_header(rows), sum(len(row.cells) > 1 for row in rows)


def _parse_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently turn the rest of the file into one cell.
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        message = f"Row {row_number} has unbalanced quotation marks or an oversized cell: {error}"
        raise UnprocessableError("import_malformed_row", message, {"row_number": row_number}) from error


def _read_workbook_rows(content: bytes) -> list[Row]:
    """Return the rows of the worksheet that looks most like a client list."""
    # Imported on first use: openpyxl adds 5 MB to a process, and few processes read a workbook.
    import openpyxl

    try:
        unpacked_bytes = sum(entry.file_size for entry in zipfile.ZipFile(io.BytesIO(content)).infolist())
        if unpacked_bytes > MAX_WORKBOOK_BYTES:
            raise ValueError(f"it unpacks to more than {MAX_WORKBOOK_BYTES} bytes")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = (
            sheet.iter_rows(max_row=MAX_WORKSHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
            for sheet in workbook.worksheets
        )
        rows_by_sheet = (collect_rows(map(_format_workbook_row, sheet)) for sheet in sheets)
        return max(rows_by_sheet, key=lambda rows: (score_header(rows), len(rows)))
    except Exception as error:  # openpyxl raises many unrelated exception types for a damaged file.
        raise _build_unreadable_error(str(error)) from error


def _format_workbook_row(values: tuple[object, ...]) -> list[str]:
    filled_count = max((index + 1 for index, value in enumerate(values) if value is not None), default=0)
    return [_format_workbook_cell(value) for value in values[:filled_count]]


def _format_workbook_cell(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    # Excel stores a carriage return as the escape _x000D_.
    return "" if value is None else str(value).replace("_x000D_", "").replace("\r\n", "\n")
