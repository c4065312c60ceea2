from dataclasses import replace

import pytest

from brushbook.app import create_app
from brushbook.web.rate_limits import limiter
from tests.support.artist import make_instant
from tests.support.public_page import CONTACT

KEY_HEADERS = {"Idempotency-Key": "key-1"}


def test_page_booking_is_a_request(page):
    booking = page.create_booking()

    assert (booking["status"], booking["source"]) == ("requested", "page")


def test_quote_only_request_reaches_the_artist_and_asks_no_payment(page):
    page.artist.patch("/business", {"auto_confirm": True})
    service = page.artist.create_service(price_type="quote", price_cents=None)

    result = page.book(service_ids=[service["id"]]).json

    assert result["checkout_url"] is None
    assert [booking["id"] for booking in page.artist.get("/bookings?status=requested").json["items"]] == [result["id"]]


def test_automatic_confirmation_confirms_a_fixed_price_booking(page):
    page.artist.patch("/business", {"auto_confirm": True})

    assert page.book().json["status"] == "confirmed"


def test_several_services_add_their_durations(page):
    lashes = page.artist.create_service(name="Lashes", duration_min=30, buffer_min=5)

    booking = page.create_booking(service_ids=[page.service["id"], lashes["id"]])

    assert (booking["end_at"], booking["buffer_min"]) == ("2027-06-12T14:30:00+00:00", 5)


def test_book_returns_409_when_slot_overlaps_buffer(page):
    page.book("09:00")

    response = page.book("10:00")

    assert (response.status_code, response.json["message"]) == (409, "slot no longer available")


@pytest.mark.parametrize(
    "start_at", [make_instant("09:05"), make_instant("13:00"), make_instant("09:00", "2027-05-29")]
)
def test_book_returns_409_for_a_time_that_is_not_offered(page, start_at):
    assert page.book(start_at=start_at).status_code == 409


@pytest.mark.parametrize(
    "values",
    [
        {"policies_accepted": False},
        {"service_ids": []},
        {"client": {**CONTACT, "email": "dana"}},
        {"client": {**CONTACT, "name": " "}},
        {"client": {**CONTACT, "name": "x" * 201}},
        {"message": "\x00"},
        {"start_at": "2027-06-12T09:00:00"},
    ],
)
def test_invalid_body_returns_422(page, values):
    assert page.book(**values).status_code == 422


def test_booking_keeps_the_policy_text_that_was_accepted(page):
    page.artist.patch("/business", {"cancellation_policy": "Free until the day before."})
    page.book()

    page.artist.patch("/business", {"cancellation_policy": "No refunds."})

    assert "Free until the day before." in page.list_bookings()[0]["accepted_policies"]


def test_artist_sees_the_client_message(page):
    assert page.create_booking(message="A winter gala")["client_message"] == "A winter gala"


def test_repeated_key_replays_the_first_answer(page):
    first, second = page.book(headers=KEY_HEADERS), page.book(headers=KEY_HEADERS)

    assert (second.status_code, second.json) == (201, first.json)
    assert len(page.list_bookings()) == 1


def test_repeated_key_with_another_body_returns_422(page):
    page.book("09:00", KEY_HEADERS)

    assert page.book("10:30", KEY_HEADERS).status_code == 422


def test_key_of_a_failed_booking_can_be_used_again(page):
    page.book("13:00", KEY_HEADERS)

    assert page.book("09:00", KEY_HEADERS).status_code == 201


def test_client_is_reused_when_email_and_name_match_loosely(page):
    client = page.artist.create_client(name="Dána Reyes")

    booking = page.create_booking(client={"name": " dana  REYES", "email": "Dana@Example.com"})

    assert booking["client_id"] == client["id"]


def test_reused_client_is_not_changed(page):
    client = page.artist.create_client()

    page.book()

    assert page.artist.get(f"/clients/{client['id']}").json == client


@pytest.mark.parametrize("difference", [{"name": "Sam Reyes"}, {"email": "other@example.com"}])
def test_partial_match_creates_a_possible_duplicate(page, difference):
    existing_client = page.artist.create_client()

    booking = page.create_booking(client={**CONTACT, **difference})

    new_client = page.artist.get(f"/clients/{booking['client_id']}").json
    assert new_client["possible_duplicate_of_id"] == existing_client["id"]


def test_client_of_another_business_is_not_reused(page, other_artist):
    other_client = other_artist.create_client()

    assert page.create_booking()["client_id"] != other_client["id"]


def test_booking_is_accepted_past_the_client_limit(page):
    for index in range(25):
        page.artist.create_client(name=f"Client {index}", email=None)

    assert page.book().status_code == 201


@pytest.fixture
def rate_limited_visitor(app, config, adapters):
    yield create_app(replace(config, rate_limit_enabled=True), adapters).test_client()
    limiter.enabled = False


def test_bookings_are_rate_limited_per_address(page, rate_limited_visitor):
    status_codes = [rate_limited_visitor.post(f"{page.api_path}/book", json={}).status_code for _ in range(31)]

    assert status_codes == [422] * 30 + [429]


def test_rate_limited_form_gets_a_page(page, rate_limited_visitor):
    responses = [rate_limited_visitor.post(page.path) for _ in range(31)]

    assert (responses[-1].status_code, "Too many tries" in responses[-1].text) == (429, True)
