import pytest

SERVICE = {"name": "Trial", "duration_min": 90, "price_cents": 15000}


def test_new_service_is_listed_last(artist):
    for name in ("Trial", "Bridal", "Event"):
        artist.create_service(name=name)

    assert [service["name"] for service in artist.get("/services").json["items"]] == ["Trial", "Bridal", "Event"]


def test_fixed_price_service_needs_a_price(artist):
    assert "price_cents" in artist.post("/services", {**SERVICE, "price_cents": None}).json["details"]["fields"]


def test_quote_only_service_needs_no_price(artist):
    assert artist.post("/services", {**SERVICE, "price_type": "quote", "price_cents": None}).status_code == 201


@pytest.mark.parametrize("percent", [0, 101])
def test_percent_deposit_outside_1_to_100_returns_422(artist, percent):
    assert artist.post("/services", {**SERVICE, "deposit_type": "percent", "deposit_value": percent}).status_code == 422
