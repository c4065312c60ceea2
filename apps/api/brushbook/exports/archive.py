"""Writes the ZIP. Rows are streamed and files are read one at a time, so memory stays flat."""

import csv
import io
import json
from collections.abc import Callable, Iterator
from contextlib import suppress
from datetime import date
from functools import partial
from typing import IO, Any, TextIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from flask import render_template
from sqlalchemy import RowMapping, Select, select

from brushbook.businesses.models import Business
from brushbook.clients.export import write_clients_csv
from brushbook.clients.models import Client
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.errors import NotFoundError
from brushbook.exports.attachments import Attachment, list_attachments
from brushbook.exports.tables import build_table_statements
from brushbook.spreadsheets import escape_formula

ROW_BATCH_SIZE = 500
# The byte order mark makes Excel read the file as UTF-8.
CSV_ENCODING = "utf-8-sig"


def write_archive(business: Business, output: IO[bytes], report_progress: Callable[[int], None]) -> None:
    """`report_progress` receives a percentage after each step."""
    with ZipFile(output, "w") as archive:
        archive.writestr("README.txt", render_template("exports/readme.txt", business=business))
        steps: list[Callable[[], None]] = [partial(_write_importable_clients, archive, business)]
        for table_name, statement in build_table_statements(business).items():
            steps.append(partial(_write_csv, archive, f"csv/{table_name}.csv", statement))
            steps.append(partial(_write_json, archive, f"json/{table_name}.json", statement))
        steps.extend(partial(_write_attachment, archive, attachment) for attachment in list_attachments(business))

        for index, run_step in enumerate(steps):
            run_step()
            report_progress(100 * index // len(steps))


def _write_importable_clients(archive: ZipFile, business: Business) -> None:
    statement = select(Client).where(Client.business_id == business.id).order_by(Client.name, Client.id)
    with _open_text_member(archive, "clients.csv", CSV_ENCODING) as stream:
        write_clients_csv(db.session.scalars(statement), stream)


def _write_csv(archive: ZipFile, path: str, statement: Select[Any]) -> None:
    with _open_text_member(archive, path, CSV_ENCODING) as stream:
        writer = csv.writer(stream)
        writer.writerow(statement.selected_columns.keys())
        writer.writerows(map(_format_cell, row.values()) for row in _stream_rows(statement))


def _write_json(archive: ZipFile, path: str, statement: Select[Any]) -> None:
    with _open_text_member(archive, path, "utf-8") as stream:
        stream.write("[")
        for index, row in enumerate(_stream_rows(statement)):
            stream.write(",\n" if index else "\n")
            stream.write(_dump_json(dict(row)))
        stream.write("\n]\n")


def _write_attachment(archive: ZipFile, attachment: Attachment) -> None:
    # The artist may delete a photo while the export runs.
    with suppress(NotFoundError):
        archive.writestr(attachment.path, attachment.read_content())


def _open_text_member(archive: ZipFile, path: str, encoding: str) -> TextIO:
    member = ZipInfo(path, get_now().timetuple()[:6])
    member.compress_type = ZIP_DEFLATED
    return io.TextIOWrapper(archive.open(member, "w"), encoding=encoding, newline="")


def _stream_rows(statement: Select[Any]) -> Iterator[RowMapping]:
    yield from db.session.execute(statement.execution_options(yield_per=ROW_BATCH_SIZE)).mappings()


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return escape_formula(value)
    return _dump_json(value) if isinstance(value, list | dict | bool) else _format_scalar(value)


def _dump_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, default=_format_scalar)


def _format_scalar(value: object) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)
