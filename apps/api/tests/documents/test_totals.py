import json
from pathlib import Path

import pytest

from tests.support.documents import create_document, create_sent_document, make_line

VECTORS = json.loads((Path(__file__).parents[4] / "vectors/totals.json").read_text())
INPUT_NAMES = ("discount_cents", "discount_rate_bp", "tax_rate_bp", "deposit_cents", "deposit_percent")


def post_invoice(artist, **values):
    body = {"client_id": artist.create_client()["id"], "line_items": [make_line(10000)], **values}
    return artist.post("/documents", body)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_vectors(artist, vector):
    line_items = [make_line(**line) for line in vector["line_items"]]
    inputs = {name: vector[name] for name in INPUT_NAMES if name in vector}

    invoice = create_document(artist, line_items=line_items, **inputs)

    expected_totals = vector["expected_totals"]
    assert invoice["totals_cents"] == {**expected_totals, "paid": 0, "balance": expected_totals["total"]}
    assert invoice["deposit_cents"] == vector.get("expected_deposit_cents", 0)


@pytest.mark.parametrize("qty", ["1.0005", "0", "-1", "1e3", "NaN", "", None, True])
def test_invalid_qty_returns_422(artist, qty):
    response = post_invoice(artist, line_items=[make_line(100, qty)])

    assert list(response.json["details"]["fields"]) == ["line_items.0.qty"]


def test_qty_is_returned_as_a_decimal_string(artist):
    invoice = create_document(artist, line_items=[make_line(100, "10"), make_line(100, "1.250")])

    assert [line["qty"] for line in invoice["line_items"]] == ["10", "1.25"]


def test_fractional_unit_cents_returns_422(artist):
    assert post_invoice(artist, line_items=[make_line(10.5)]).status_code == 422


def test_tax_rate_with_two_decimals_is_refused_not_rounded(artist):
    assert post_invoice(artist, tax_rate_bp=887.55).status_code == 422


def test_tax_rate_defaults_to_the_business_rate(artist):
    artist.patch("/business", {"tax_rate_bp": 887.5})

    assert create_document(artist)["tax_rate_bp"] == 887.5


def test_discount_above_the_subtotal_returns_422(artist):
    assert post_invoice(artist, discount_cents=10001).json["code"] == "discount_exceeds_subtotal"


def test_deposit_above_the_total_returns_422(artist):
    assert post_invoice(artist, deposit_cents=10001).json["code"] == "deposit_exceeds_total"


def test_total_beyond_the_limit_returns_422(artist):
    assert post_invoice(artist, line_items=[make_line(10**13, "9999999")]).json["code"] == "total_too_large"


def test_201_lines_return_422(artist):
    assert post_invoice(artist, line_items=[make_line(100)] * 201).status_code == 422


def test_discount_amount_replaces_a_discount_rate(artist):
    invoice = create_document(artist, discount_rate_bp=1000)

    updated = artist.patch(f"/documents/{invoice['id']}", {"discount_cents": 500}).json

    assert (updated["discount_rate_bp"], updated["totals_cents"]["discount"]) == (None, 500)


def test_percent_deposit_follows_the_total_of_a_draft(artist):
    invoice = create_document(artist, deposit_percent=30)

    updated = artist.patch(f"/documents/{invoice['id']}", {"line_items": [make_line(10000)]}).json

    assert updated["deposit_cents"] == 6000


def test_percent_deposit_is_frozen_when_sent(artist):
    invoice = create_sent_document(artist, line_items=[make_line(111000)], deposit_percent=30)

    updated = artist.patch(f"/documents/{invoice['id']}", {"line_items": [make_line(12500)]}).json

    assert (updated["totals_cents"]["total"], updated["deposit_cents"]) == (123500, 33300)
