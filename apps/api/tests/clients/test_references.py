"""Runs merge and delete against every foreign key to `clients`, including those of tables added later."""

import pytest
from sqlalchemy import select, text

import brushbook.app  # noqa: F401  Importing the application registers every table.
from brushbook.clients.references import list_referencing_columns
from brushbook.database.session import db
from tests.support.clients import insert_row

every_reference = pytest.mark.parametrize("column", list_referencing_columns(), ids=str)


def list_values(app, column):
    with app.app_context():
        return [str(value) for value in db.session.scalars(select(column)) if value is not None]


def test_metadata_lists_every_foreign_key_of_the_database(app):
    statement = text("SELECT count(*) FROM pg_constraint WHERE contype = 'f' AND confrelid = 'clients'::regclass")

    with app.app_context():
        assert db.session.scalar(statement) == len(list_referencing_columns())


@every_reference
def test_merge_moves_reference(app, artist, column):
    kept, duplicate = artist.create_client(), artist.create_client()
    insert_row(app, column.table, artist, duplicate["id"], **{column.name: duplicate["id"]})

    artist.post(f"/clients/{kept['id']}/merge", {"duplicate_id": duplicate["id"]})

    assert list_values(app, column) == [kept["id"]]


@every_reference
def test_delete_leaves_no_reference(app, artist, column):
    client = artist.create_client()
    insert_row(app, column.table, artist, client["id"], **{column.name: client["id"]})

    response = artist.delete(f"/clients/{client['id']}")

    assert (response.status_code, list_values(app, column)) == (204, [])
