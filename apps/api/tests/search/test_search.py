from uuid import uuid4

import pytest

from tests.support.bridal import create_inquiry
from tests.support.clients import fill_client_limit
from tests.support.documents import create_document, create_sent_document, record_payment
from tests.support.expenses import create_expense
from tests.support.forms import create_contract_template, create_form_template, send_template
from tests.support.looks import create_look
from tests.support.media import create_portfolio_item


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


def test_sent_form_is_found_by_its_client(artist):
    send_template(artist, create_form_template(artist, title="Skin questions"))

    assert ("sent_document", "Skin questions") in search_records(artist, "reyes")


def test_template_is_found_by_its_title(artist):
    create_contract_template(artist, title="Model release")

    assert search_records(artist, "release") == [("template", "Model release")]


def test_inquiry_is_found_by_its_venue(artist):
    create_inquiry(artist, name="Tess Moreau", venue="Larkspur Hotel")

    assert search_records(artist, "larkspur") == [("inquiry", "Tess Moreau")]


def test_payment_is_found_by_its_reference(artist):
    record_payment(artist, create_sent_document(artist), 100, provider_ref="Check 4471")

    assert search_records(artist, "4471") == [("payment", "Dana Reyes")]


def test_expense_is_dated_in_the_business_time_zone(artist):
    artist.patch("/business", {"timezone": "Asia/Tokyo"})
    create_expense(artist, description="Silicone", date="2027-03-02")

    [result] = artist.get("/search?q=silicone").json["items"]

    assert (result["type"], result["dated_at"]) == ("expense", "2027-03-01T15:00:00+00:00")


def test_look_without_a_title_is_listed_by_its_character(artist):
    create_look(artist, title="", character="Ophelia")

    [result] = artist.get("/search?q=ophelia").json["items"]

    assert (result["type"], result["title"], result["detail"]) == ("look", "Ophelia", "Dana Reyes")


def test_portfolio_item_is_found_by_its_caption(artist):
    create_portfolio_item(artist, caption="Gold leaf")

    assert search_records(artist, "leaf") == [("portfolio_item", "Gold leaf")]


def test_service_is_found_by_its_name(artist):
    artist.create_service(name="Décolleté glow")

    assert search_records(artist, "decollete") == [("service", "Décolleté glow")]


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


def test_private_notes_are_not_searched(artist):
    client = artist.create_client(private_notes="marker", allergies="marker", access_notes="marker")
    artist.create_booking(client_id=client["id"], notes="marker")

    assert search_records(artist, "marker") == []


def test_search_runs_a_fixed_number_of_queries(artist, record_queries):
    fill_client_limit(artist)

    with record_queries() as statements:
        search_records(artist, "guest")

    assert len(statements) <= 4
