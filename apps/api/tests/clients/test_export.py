import io

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from brushbook.clients.export import HEADER_BY_FIELD, write_clients_csv
from brushbook.clients.models import Client
from brushbook.clients.schemas import ClientUpdateSchema
from brushbook.database.session import db
from brushbook.spreadsheets import escape_formula, unescape_formula
from tests.support.clients import FULL_PROFILE, list_clients, upload_import


def export_clients(app):
    stream = io.StringIO(newline="")
    with app.app_context():
        write_clients_csv(db.session.scalars(select(Client)), stream)
    return stream.getvalue()


@pytest.mark.parametrize(
    "profile",
    [FULL_PROFILE, {"name": "=SUM(A1)", "private_notes": "'+1", "skin_notes": "---", "products_used": ["@home"]}],
    ids=["every-field", "formula-characters"],
)
def test_export_imports_back_unchanged(app, artist, other_artist, profile):
    artist.create_client(**profile)

    upload_import(other_artist, export_clients(app))

    assert list_clients(other_artist)[0].items() >= profile.items()


def test_every_editable_field_has_a_column():
    assert set(ClientUpdateSchema().fields) - set(HEADER_BY_FIELD) == set()


def test_archived_client_imports_back_archived(app, artist, other_artist):
    artist.post(f"/clients/{artist.create_client()['id']}/archive")

    upload_import(other_artist, export_clients(app))

    assert len(list_clients(other_artist, archived=True)) == 1


def test_exported_formula_is_escaped(app, artist):
    artist.create_client(name="=1+1")

    assert export_clients(app).splitlines()[1].startswith("'=1+1,")


@given(st.text(alphabet="'=+-@\t\r a"))
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text
