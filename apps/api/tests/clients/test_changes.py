from datetime import timedelta

import pytest

from tests.support.forms import ALLERGY_FIELD, create_form_template, get_public_path, send_template


@pytest.fixture
def read_list(artist, clock):
    """Read the client list 2 minutes from now, and return its `as_of`."""

    def read_as_of():
        clock.shift(timedelta(minutes=2))
        return artist.get("/clients").json["as_of"]

    return read_as_of


@pytest.fixture
def form(artist):
    return send_template(artist, create_form_template(artist, fields=[ALLERGY_FIELD]))


def get_changes(artist, since):
    return artist.get("/clients/changes", query_string={"since": since}).json


def test_only_the_edited_client_is_sent(artist, read_list):
    artist.create_client(name="Ada")
    edited_id = artist.create_client(name="Bea")["id"]
    since = read_list()

    artist.patch(f"/clients/{edited_id}", json={"allergies": "Latex"})

    assert [client["id"] for client in get_changes(artist, since)["items"]] == [edited_id]


def test_edit_shortly_before_since_is_sent(artist, clock):
    client_id = artist.create_client()["id"]
    clock.shift(timedelta(seconds=30))
    since = artist.get("/clients").json["as_of"]

    assert [client["id"] for client in get_changes(artist, since)["items"]] == [client_id]


def test_deleted_client_is_removed(artist, read_list):
    client_id = artist.create_client()["id"]
    since = read_list()

    artist.delete(f"/clients/{client_id}")

    assert get_changes(artist, since)["removed_ids"] == [client_id]


def test_archived_client_is_removed(artist, read_list):
    client_id = artist.create_client()["id"]
    since = read_list()

    artist.post(f"/clients/{client_id}/archive")

    assert get_changes(artist, since)["removed_ids"] == [client_id]


def test_merged_duplicate_is_removed(artist, read_list):
    kept_id, duplicate_id = (artist.create_client(name=name)["id"] for name in ("Ada", "Bea"))
    since = read_list()

    artist.post(f"/clients/{kept_id}/merge", {"duplicate_id": duplicate_id})

    assert get_changes(artist, since)["removed_ids"] == [duplicate_id]


def test_deletion_before_since_is_not_sent(artist, read_list):
    artist.delete(f"/clients/{artist.create_client()['id']}")

    assert get_changes(artist, read_list())["removed_ids"] == []


def test_total_count_includes_unchanged_clients(artist, read_list):
    artist.create_client(name="Ada")
    since = read_list()

    artist.create_client(name="Bea")

    assert get_changes(artist, since)["total_count"] == 2


def test_has_more_is_set_beyond_one_page(artist, read_list, monkeypatch):
    monkeypatch.setattr("brushbook.clients.changes.MAX_PAGE_SIZE", 1)
    since = read_list()

    artist.create_client(name="Ada")
    artist.create_client(name="Bea")

    assert get_changes(artist, since)["has_more"] is True


def test_submitted_allergy_answer_is_a_change(artist, visitor, form, read_list):
    since = read_list()

    visitor.post(get_public_path(form), data={"allergies": "Latex"})

    assert [client["unreviewed_allergies"] for client in get_changes(artist, since)["items"]] == ["Latex"]


def test_deleted_allergy_answer_is_a_change(artist, visitor, form, read_list):
    visitor.post(get_public_path(form), data={"allergies": "Latex"})
    since = read_list()

    artist.delete(f"/sent-documents/{form['id']}")

    assert [client["unreviewed_allergies"] for client in get_changes(artist, since)["items"]] == [""]


def test_changes_run_a_fixed_number_of_queries(artist, read_list, record_queries):
    since = read_list()
    for name in ("Ada", "Bea", "Cy"):
        artist.create_client(name=name)

    with record_queries() as statements:
        get_changes(artist, since)

    assert len(statements) <= 3
