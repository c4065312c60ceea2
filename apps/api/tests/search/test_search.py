from uuid import uuid4

import pytest

from tests.support.clients import fill_client_limit
from tests.support.documents import create_document


def search_records(artist, query):
    response = artist.get("/search", query_string={"q": query})
    assert response.status_code == 200, response.json
    return [(item["type"], item["title"]) for item in response.json["items"]]


@pytest.mark.parametrize(
    "query", ["zoe", "MÜLLER", "ulle", "muller zoe", "Müller, Zoë", "z", "ll", "studio@ex", "mill rd"]
)
def test_client_is_found_by_part_of_a_detail(artist, query):
    artist.create_client(name="Zoë Müller", email="studio@example.com", address="1 Mill Rd")

    assert search_records(artist, query) == [("client", "Zoë Müller")]


@pytest.mark.parametrize(("name", "query"), [("Søren Łoś", "soren los"), ("Анна", "АНН"), ("王小明", "小明")])  # noqa: RUF001
def test_name_outside_ascii_is_found(artist, name, query):
    artist.create_client(name=name)

    assert search_records(artist, query) == [("client", name)]


@pytest.mark.parametrize("query", ["07700 900123", "+44 (0)7700-900.123", "0044 7700", "900-123", "0123"])
def test_phone_is_found_however_it_is_punctuated(artist, query):
    artist.create_client(phone="+44 7700 900123")

    assert search_records(artist, query) == [("client", "Dana Reyes")]


def test_word_start_ranks_above_a_match_inside_a_word(artist):
    artist.create_client(name="Aubrey Cole", email=None)
    artist.create_client(name="Dana Reyes", email=None)

    assert search_records(artist, "rey") == [("client", "Dana Reyes"), ("client", "Aubrey Cole")]


@pytest.mark.parametrize("query", ["campaign", "NL-204"])
def test_project_is_found_by_its_title_or_po_number(artist, query):
    values = {"kind": "production", "title": "Spring campaign", "po_number": "NL-20417"}
    artist.post("/projects", {"client_id": artist.create_client()["id"], **values})

    assert search_records(artist, query) == [("project", "Spring campaign")]


def test_booking_is_found_by_its_client(artist):
    artist.create_booking()

    assert search_records(artist, "Reyes") == [("client", "Dana Reyes"), ("booking", "Dana Reyes")]


def test_booking_is_found_by_its_address(artist):
    artist.create_booking(location_type="mobile", address="Château Harbor, Kingston")

    assert search_records(artist, "chateau") == [("booking", "Dana Reyes")]


def test_booking_is_found_by_a_party_member(artist):
    artist.create_booking(kind="party", party_members=[{"id": str(uuid4()), "name": "Priya Nair"}])

    assert [item["detail"] for item in artist.get("/search?q=nair").json["items"]] == ["Priya Nair"]


def test_booking_that_matches_twice_is_listed_once(artist):
    artist.create_booking(location_type="mobile", address="Reyes Farm")

    assert search_records(artist, "reyes").count(("booking", "Dana Reyes")) == 1


def test_client_name_finds_the_client_and_the_invoice(artist):
    create_document(artist)

    assert search_records(artist, "Reyes") == [("client", "Dana Reyes"), ("invoice", "INV-0001")]


@pytest.mark.parametrize("query", ["INV-0001", "inv0001", "#0001", "nl-20417"])
def test_invoice_is_found_by_its_number_or_po_number(artist, query):
    create_document(artist, po_number="NL-20417")

    assert search_records(artist, query) == [("invoice", "INV-0001")]


def test_quote_is_listed_as_a_quote(artist):
    create_document(artist, type="quote")

    assert search_records(artist, "quo") == [("quote", "QUO-0001")]


def test_renamed_client_is_found_by_the_new_name(artist):
    artist.patch(f"/clients/{artist.create_client()['id']}", {"name": "Dana Cole"})

    assert search_records(artist, "cole") == [("client", "Dana Cole")]


def test_archived_client_is_marked(artist):
    artist.post(f"/clients/{artist.create_client()['id']}/archive")

    assert artist.get("/search?q=dana").json["items"][0]["status"] == "archived"


@pytest.mark.parametrize("query", ["", "%", "d_na", "d%a", "d\\a"])
def test_wildcards_are_plain_text(artist, query):
    artist.create_client()

    assert search_records(artist, query) == []


def test_records_of_another_business_are_not_found(artist, other_artist):
    other_artist.create_booking(kind="party", address="Reyes Farm", party_members=[{"name": "Elena Reyes"}])

    assert search_records(artist, "reyes") == []


def test_search_runs_a_fixed_number_of_queries(artist, record_queries):
    fill_client_limit(artist)

    with record_queries() as statements:
        search_records(artist, "guest")

    assert len(statements) <= 4
