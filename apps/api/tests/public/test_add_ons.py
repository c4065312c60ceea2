import pytest


@pytest.fixture
def add_on(artist):
    return artist.create_service(name="Lashes", duration_min=15, buffer_min=0, price_cents=2000, is_add_on=True)


def test_add_on_is_booked_with_a_main_service(page, add_on):
    booking = page.create_booking(service_ids=[page.service["id"], add_on["id"]])

    assert [item["name"] for item in booking["items"]] == ["Event makeup", "Lashes"]


def test_add_on_keeps_the_buffer_of_the_main_service(page, add_on):
    assert page.create_booking(service_ids=[page.service["id"], add_on["id"]])["buffer_min"] == 15


def test_add_on_alone_returns_422(page, add_on):
    assert page.book(service_ids=[add_on["id"]]).json["code"] == "main_service_missing"


def test_page_asks_for_a_main_service_with_an_add_on(page, add_on):
    response = page.open_step("time", service_id=add_on["id"])

    assert (response.status_code, "Add-ons go with a service" in response.text) == (422, True)


def test_add_on_alone_cannot_be_published(artist, add_on):
    artist.create_window()

    assert artist.patch("/business", {"published": True}).json["code"] == "publish_blocked"
