import pytest

from tests.support.artist import make_instant
from tests.support.public_page import list_offered_times, read_inputs
from tests.support.travel import create_zone

ADDRESS = "7 Mill Road, Hudson"
STUDIO_ADDRESS = "212 Warren Street"


@pytest.fixture
def zone(artist):
    return create_zone(artist)


def set_offered_at(page, offered_at):
    page.artist.patch(f"/services/{page.service['id']}", {"offered_at": offered_at})


def test_slots_leave_room_for_the_trip(page, artist, zone):
    artist.create_booking(start_at=make_instant("09:00"))

    assert page.get_slots(travel_zone_id=zone["id"]).json["slots"] == [make_instant("10:45")]


def test_house_call_stores_its_address_fee_and_travel_time(page, zone):
    booking = page.create_booking(travel_zone_id=zone["id"], address=ADDRESS)

    assert (booking["location_type"], booking["address"]) == ("mobile", ADDRESS)
    assert (booking["travel_fee_cents"], booking["travel_before_min"], booking["travel_after_min"]) == (2500, 30, 30)


def test_house_call_returns_409_when_only_its_trip_overlaps(page, artist, zone):
    artist.create_booking(start_at=make_instant("09:00"))

    assert page.book("10:15", travel_zone_id=zone["id"], address=ADDRESS).json["code"] == "slot_unavailable"


def test_house_call_needs_an_address(page, zone):
    assert "address" in page.book(travel_zone_id=zone["id"], address=" ").json["details"]["fields"]


def test_studio_service_is_refused_in_a_zone(page, zone):
    set_offered_at(page, "studio")

    assert page.book(travel_zone_id=zone["id"], address=ADDRESS).json["code"] == "location_not_offered"


def test_mobile_service_needs_a_zone(page, zone):
    set_offered_at(page, "mobile")

    assert "travel_zone_id" in page.book(address=ADDRESS).json["details"]["fields"]


def test_mobile_service_without_zones_is_booked_at_the_address_with_no_fee(page):
    set_offered_at(page, "mobile")

    booking = page.create_booking(address=ADDRESS)

    assert (booking["location_type"], booking["travel_fee_cents"]) == ("mobile", 0)


def test_zone_of_another_business_returns_404(page, other_artist):
    assert page.book(travel_zone_id=create_zone(other_artist)["id"], address=ADDRESS).status_code == 404


def test_public_business_lists_the_zones_with_their_fees(page, visitor, zone):
    expected_zone = {"id": zone["id"], "name": "Hudson", "description": "", "fee_cents": 2500}

    assert visitor.get(page.api_path).json["travel_zones"] == [expected_zone]


def test_page_asks_for_the_location_before_the_time(page, zone):
    response = page.open_step("time")

    assert list_offered_times(response) == ["studio", zone["id"]]
    assert "+$25" in response.text


def test_page_skips_the_location_for_a_studio_service(page, zone):
    set_offered_at(page, "studio")

    assert "Choose a time" in page.open_step("time").text


def test_page_refuses_services_with_no_common_location(page, artist):
    set_offered_at(page, "studio")
    service_ids = [page.service["id"], artist.create_service(offered_at="mobile")["id"]]

    response = page.open_step("time", service_id=service_ids)

    assert (response.status_code, "same place" in response.text) == (422, True)


def test_page_books_a_house_call_and_shows_its_address_and_fee(page, visitor, zone):
    fields = {**page.fill_details(location=zone["id"]), "address": ADDRESS}

    response = visitor.post(page.path, data=fields, follow_redirects=True)

    assert [text for text in (ADDRESS, "Travel fee", "$125.00") if text not in response.text] == []


def test_page_asks_again_for_a_missing_address(page, visitor, zone):
    response = visitor.post(page.path, data=page.fill_details(location=zone["id"]))

    assert (response.status_code, "Enter your address" in response.text) == (422, True)


def test_page_keeps_the_details_when_the_zone_was_deleted(page, artist, visitor, zone):
    create_zone(artist, name="Albany")
    fields = {**page.fill_details(location=zone["id"]), "address": ADDRESS}
    artist.delete(f"/travel-zones/{zone['id']}")

    response = visitor.post(page.path, data=fields)

    assert (response.status_code, read_inputs(response)["address"]) == (422, ADDRESS)


def test_page_does_not_book_the_studio_when_the_only_zone_was_deleted(page, artist, visitor, zone):
    fields = {**page.fill_details(location=zone["id"]), "address": ADDRESS}
    artist.delete(f"/travel-zones/{zone['id']}")

    assert (visitor.post(page.path, data=fields).status_code, page.list_bookings()) == (422, [])


def test_moving_a_house_call_offers_only_times_with_room_for_the_trip(page, artist, visitor, zone):
    booking = page.create_booking("10:45", travel_zone_id=zone["id"], address=ADDRESS)
    artist.create_booking(start_at=make_instant("08:30"))

    response = visitor.get(f"{booking['manage_path']}/move")

    assert list_offered_times(response)[0] == make_instant("10:15")


def test_manage_page_hides_an_address_that_the_visitor_did_not_submit(page, artist, visitor, zone):
    booking = page.create_booking(travel_zone_id=zone["id"], address=ADDRESS)

    artist.patch(f"/bookings/{booking['id']}", {"address": "48 Alder Row"})

    assert "Alder" not in visitor.get(booking["manage_path"]).text


def test_studio_address_is_shown_only_once_confirmed(page, artist, visitor, zone):
    artist.patch("/business", {"address": STUDIO_ADDRESS})
    booking = page.create_booking()
    paths = (page.path, page.api_path, booking["manage_path"])
    text_before = "".join(visitor.get(path).text for path in paths) + page.open_step("time").text

    artist.post(f"/bookings/{booking['id']}/confirm")

    assert STUDIO_ADDRESS not in text_before
    assert STUDIO_ADDRESS in visitor.get(booking["manage_path"]).text
