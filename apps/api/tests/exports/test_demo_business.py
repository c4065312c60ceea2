"""Exports and then deletes the demo business, which has rows of every feature."""

import csv
import io
import json
from pathlib import PurePosixPath
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from brushbook.database.base import Base
from brushbook.database.session import db
from brushbook.exports.tables import INTERNAL_TABLES
from brushbook_dev.accounts import DEV_PASSWORD
from brushbook_dev.demo import create_demo
from tests.support.accounts import download_export
from tests.support.artist import Artist


def read_database(app):
    with app.app_context():
        return {table.name: db.session.execute(select(table)).mappings().all() for table in Base.metadata.sorted_tables}


def read_content_by_stem(archive):
    return {PurePosixPath(path).stem: archive.read(path) for path in archive.namelist()}


@pytest.fixture
def demo(app, config):
    """The demo's owner, their export, and the database, which holds no other business."""
    with app.app_context():
        business = create_demo().business
        db.session.commit()
        artist = Artist(app, business.owner)
        directory = config.media_directory / str(business.id)
    archive = download_export(app, artist)
    return SimpleNamespace(artist=artist, archive=archive, directory=directory, rows_by_table=read_database(app))


def test_export_holds_every_row_as_json_and_csv(demo):
    expected_counts = {name: len(rows) for name, rows in demo.rows_by_table.items() if name not in INTERNAL_TABLES}

    def count_csv_rows(name):
        text = demo.archive.read(f"csv/{name}.csv").decode("utf-8-sig")
        return len(list(csv.DictReader(io.StringIO(text, newline=""))))

    json_counts = {name: len(json.loads(demo.archive.read(f"json/{name}.json"))) for name in expected_counts}
    assert json_counts == expected_counts
    assert {name: count_csv_rows(name) for name in expected_counts} == expected_counts


def test_export_holds_every_original_upload(demo):
    original_by_media_id = {path.parent.name: path.read_bytes() for path in demo.directory.rglob("original")}

    assert original_by_media_id
    assert original_by_media_id.items() <= read_content_by_stem(demo.archive).items()


def test_export_holds_a_pdf_of_every_document_contract_timeline_and_look(demo):
    expected_stems = [
        *(document.number for document in demo.rows_by_table["documents"]),
        *(str(row.id) for row in demo.rows_by_table["sent_documents"] if row.type == "contract"),
        *(str(timeline.id) for timeline in demo.rows_by_table["timelines"]),
        *(str(look.id) for look in demo.rows_by_table["looks"]),
    ]

    content_by_stem = read_content_by_stem(demo.archive)
    assert {content_by_stem[stem][:4] for stem in expected_stems} == {b"%PDF"}


def test_export_holds_no_password_hash_or_token(demo):
    secrets = {
        value
        for rows in demo.rows_by_table.values()
        for row in rows
        for name, value in row.items()
        if isinstance(value, str) and ("token" in name or "password" in name)
    }

    text = "".join(
        demo.archive.read(path).decode() for path in demo.archive.namelist() if path.endswith(("csv", "json"))
    )
    assert secrets
    assert [secret for secret in secrets if secret in text] == []


def test_deletion_after_export_leaves_no_row_and_no_file(app, demo, mailbox):
    demo.artist.post("/account/delete", {"password": DEV_PASSWORD})
    # Sends, and so removes, the mail that confirms the deletion.
    mailbox.list_mail()

    assert [name for name, rows in read_database(app).items() if rows] == []
    assert not demo.directory.exists()
