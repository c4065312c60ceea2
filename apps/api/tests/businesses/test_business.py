import pytest

from tests.support.artist import Artist


def test_publishing_without_a_service_and_a_window_is_blocked(artist):
    response = artist.patch("/business", {"published": True})

    assert (response.status_code, response.json["message"]) == (422, "Add a visible service and a booking window")


def test_hidden_service_does_not_allow_publishing(artist):
    artist.create_service(visible=False)
    artist.create_window()

    assert artist.patch("/business", {"published": True}).status_code == 422


def test_visible_service_and_window_allow_publishing(artist):
    artist.create_service()
    artist.create_window()

    assert artist.patch("/business", {"published": True}).json["published"] is True


def test_business_is_404_before_setup(app):
    assert Artist(app).get("/business").json["code"] == "business_not_found"


def test_slug_of_another_business_returns_409(artist, other_artist):
    assert artist.patch("/business", {"slug": other_artist.business["slug"]}).json["code"] == "slug_taken"


def test_slug_check_reports_a_taken_slug(artist, other_artist):
    response = artist.get("/business/slug-availability", query_string={"slug": other_artist.business["slug"]})

    assert response.json["available"] is False


def test_own_slug_is_available(artist):
    response = artist.get("/business/slug-availability", query_string={"slug": artist.business["slug"]})

    assert response.json["available"] is True


def test_tax_rate_keeps_one_decimal(artist):
    artist.patch("/business", {"tax_rate_bp": 887.5})

    assert artist.get("/business").json["tax_rate_bp"] == 887.5


@pytest.mark.parametrize(
    "changes",
    [
        {"tax_rate_bp": 887.55},
        {"timezone": "Mars/Olympus"},
        {"currency": "XYZ"},
        {"brand_color": "red"},
        {"plan": "pro"},
    ],
    ids=str,
)
def test_invalid_setting_names_its_field(artist, changes):
    assert artist.patch("/business", changes).json["details"]["fields"].keys() == changes.keys()


def test_regions_give_each_currency_its_exponent(artist):
    exponents = {currency["code"]: currency["exponent"] for currency in artist.get("/regions").json["currencies"]}

    assert (exponents["JPY"], exponents["USD"], exponents["KWD"]) == (0, 2, 3)
