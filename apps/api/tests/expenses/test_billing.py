import pytest

from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    make_line,
    run_action,
    run_concurrently,
)
from tests.support.expenses import create_expense, get_expense, make_expense_line


@pytest.fixture
def expense(artist):
    return create_expense(artist)


@pytest.fixture
def lines(expense):
    return [make_line(10000), make_expense_line(expense)]


def post_invoice(artist, line_items):
    return artist.post("/documents", {"client_id": artist.create_client()["id"], "line_items": line_items})


def test_expense_names_the_invoice_that_bills_it(artist, expense, lines):
    invoice = create_document(artist, line_items=lines)

    assert get_expense(artist, expense)["invoice_id"] == invoice["id"]


def test_second_invoice_returns_409(artist, lines):
    invoice = create_document(artist, line_items=lines)

    error = post_invoice(artist, lines).json

    assert (error["code"], error["details"]["invoice_id"]) == ("source_already_invoiced", invoice["id"])


def test_adding_the_line_to_another_invoice_returns_409(artist, expense, lines):
    create_document(artist, line_items=lines)

    response = artist.patch(f"/documents/{create_document(artist)['id']}", {"line_items": [make_expense_line(expense)]})

    assert response.json["code"] == "source_already_invoiced"


def test_second_line_on_the_same_invoice_returns_409(artist, expense, lines):
    invoice = create_document(artist, line_items=lines)

    assert artist.patch(f"/documents/{invoice['id']}", {"line_items": [make_expense_line(expense)]}).status_code == 409


def test_concurrent_invoices_bill_the_expense_once(artist, lines):
    body = {"client_id": artist.create_client()["id"], "line_items": lines}

    responses = run_concurrently(lambda: artist.post("/documents", body), 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_voiding_the_invoice_releases_the_expense(artist, lines):
    run_action(artist, create_sent_document(artist, line_items=lines), "void")

    assert post_invoice(artist, lines).status_code == 201


def test_removing_the_line_releases_the_expense(artist, expense, lines):
    invoice = create_document(artist, line_items=lines)

    artist.patch(
        f"/documents/{invoice['id']}", {"line_items": [{"id": invoice["line_items"][1]["id"], "deleted": True}]}
    )

    assert get_expense(artist, expense)["invoice_id"] is None


def test_deleting_the_draft_releases_the_expense(artist, lines):
    artist.delete(f"/documents/{create_document(artist, line_items=lines)['id']}")

    assert post_invoice(artist, lines).status_code == 201


def test_quote_does_not_bill_the_expense(artist, expense, lines):
    create_sent_document(artist, type="quote", line_items=lines)

    assert get_expense(artist, expense)["invoice_id"] is None


def test_converted_quote_bills_the_expense(artist, expense, lines):
    invoice = run_action(artist, create_document(artist, type="quote", line_items=lines), "convert")

    assert get_expense(artist, expense)["invoice_id"] == invoice["id"]


def test_converted_quote_leaves_out_an_expense_that_was_billed_since(artist, lines):
    quote = create_document(artist, type="quote", line_items=lines, deposit_cents=11200)
    create_document(artist, line_items=lines)

    invoice = run_action(artist, quote, "convert")

    assert (invoice["totals_cents"]["total"], invoice["deposit_cents"]) == (10000, 10000)


def test_duplicate_invoice_leaves_out_the_expense(artist, lines):
    copy = run_action(artist, create_document(artist, line_items=lines), "duplicate")

    assert [line["description"] for line in copy["line_items"]] == ["Event makeup"]


def test_invoiced_expense_cannot_be_deleted(artist, expense, lines):
    create_document(artist, line_items=lines)

    assert artist.delete(f"/expenses/{expense['id']}").json["code"] == "expense_invoiced"


def test_deleting_a_quoted_expense_leaves_an_ordinary_line(artist, expense, lines):
    quote = create_document(artist, type="quote", line_items=lines)

    artist.delete(f"/expenses/{expense['id']}")

    assert [line["source_id"] for line in get_document(artist, quote)["line_items"]] == [None, None]


def test_expense_of_another_business_returns_404(other_artist, lines):
    assert post_invoice(other_artist, lines).status_code == 404


def test_source_id_without_its_type_returns_422(artist, expense):
    assert post_invoice(artist, [{**make_line(100), "source_id": expense["id"]}]).status_code == 422
