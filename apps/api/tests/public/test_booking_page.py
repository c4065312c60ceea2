from datetime import timedelta

import pytest

from tests.support.artist import BOOKING_DATE, make_instant
from tests.support.public_page import CONTACT, list_elements, list_offered_times, read_inputs

MARKUP = '"><img src=x>{{ 7*7 }}'


def test_first_free_slot_is_after_the_buffer(page):
    page.artist.create_booking(start_at=make_instant("09:00"))

    assert list_offered_times(page.open_step("time", date=BOOKING_DATE))[0] == make_instant("10:15")


def test_picker_opens_on_the_first_free_day_months_ahead(page):
    page.artist.create("/blocked-dates", {"date": "2027-06-01", "end_date": "2027-10-20"})

    assert list_offered_times(page.open_step("time"))[0] == make_instant("09:00", "2027-10-23")


def test_full_month_points_to_the_next_free_day(page):
    page.artist.create("/blocked-dates", {"date": "2027-07-01", "end_date": "2027-08-10"})

    assert "Next free day: Sat, Aug 14" in page.open_step("time", date="2027-07-01").text


def test_picker_says_when_nothing_is_free(page):
    page.artist.patch("/business", {"max_ahead_days": 2})

    assert "No times are free" in page.open_step("time").text


@pytest.mark.parametrize("date", ["tomorrow", "0001-01-01", "1999-01-01", "2100-12-31"])
def test_picker_accepts_any_date_parameter(page, date):
    assert page.open_step("time", date=date).status_code == 200


def test_repeated_hour_has_distinct_labels(page):
    page.artist.create_window(weekday=0, start_min=0, end_min=240)

    html = page.open_step("time", date="2027-11-07").text

    assert "1:00 AM EDT" in html
    assert "1:00 AM EST" in html


def test_continuing_without_a_service_asks_for_one(page):
    assert "Choose at least one service" in page.visitor.get(f"{page.path}/time").text


def test_submitted_form_leads_to_the_confirmation(page):
    response = page.visitor.post(page.path, data=page.fill_details(), follow_redirects=True)

    assert "Request sent" in response.text
    assert "Pay at appointment" in response.text


def test_quote_only_service_asks_no_payment(page):
    service = page.artist.create_service(price_type="quote", price_cents=None)

    html = page.open_step("details", service_id=service["id"], start_at=make_instant("09:00")).text

    assert "Priced by quote" in html
    assert "$" not in html


def test_flow_sets_no_cookie(page):
    responses = [
        page.visitor.get(page.path),
        page.open_step("time"),
        page.visitor.post(page.path, data=page.fill_details()),
    ]

    assert [response.headers.get("Set-Cookie") for response in responses] == [None] * 3


def test_form_submitted_twice_makes_one_booking(page):
    form = page.fill_details()

    first, second = (page.visitor.post(page.path, data=form) for _ in range(2))

    assert first.location == second.location
    assert len(page.list_bookings()) == 1


def test_form_resubmitted_with_another_time_makes_no_duplicate(page):
    form = page.fill_details()
    page.visitor.post(page.path, data=form)

    response = page.visitor.post(page.path, data={**form, "start_at": make_instant("10:30")})

    assert "already booked" in response.text
    assert len(page.list_bookings()) == 1


def test_invalid_email_keeps_the_other_details(page):
    response = page.visitor.post(page.path, data={**page.fill_details(), "email": "dana"})

    assert "Enter an email address" in response.text
    assert read_inputs(response)["name"] == CONTACT["name"]


def test_taken_slot_carries_the_details_in_post_forms(page):
    form = page.fill_details()
    page.book("09:00")

    response = page.visitor.post(page.path, data=form)

    assert response.status_code == 409
    assert read_inputs(response).items() >= CONTACT.items()
    assert {element["method"] for element in list_elements(response, "form")} == {"post"}


def test_policy_edited_after_the_form_was_shown_must_be_accepted_again(page):
    form = page.fill_details()
    page.artist.patch("/business", {"cancellation_policy": "No refunds."})

    assert "accept the current policies" in page.visitor.post(page.path, data=form).text


def test_oversized_form_gets_a_page(page):
    response = page.visitor.post(page.path, data={"message": "x" * 1_100_000})

    assert (response.status_code, response.mimetype) == (413, "text/html")


def test_unpublished_page_is_the_same_404_as_an_unknown_one(page):
    page.artist.patch("/business", {"published": False})

    response = page.visitor.get(page.path)

    assert (response.status_code, response.text) == (404, page.visitor.get("/book/unknown").text)


def test_slug_with_a_nul_character_returns_404(visitor):
    assert visitor.get("/book/a%00b").status_code == 404


def test_page_has_link_preview_tags(page):
    tags = {
        element.get("property"): element.get("content")
        for element in list_elements(page.visitor.get(page.path), "meta")
    }

    assert tags["og:title"] == "Book with Maren Okafor Beauty"


def test_markup_in_any_text_stays_text(page, mailbox):
    text_names = ("name", "tagline", "address", "phone", "cancellation_policy", "policies")
    page.artist.patch("/business", {**dict.fromkeys(text_names, MARKUP), "auto_confirm": True})
    page.artist.patch(f"/services/{page.service['id']}", {"name": MARKUP, "description": MARKUP})
    form = {**page.fill_details(), "name": MARKUP, "phone": MARKUP, "message": f"</textarea>{MARKUP}"}

    documents = [
        page.visitor.get(page.path).text,
        page.visitor.post(f"{page.path}/time", data=form).text,
        page.visitor.post(f"{page.path}/details", data=form).text,
        page.visitor.post(page.path, data=form, follow_redirects=True).text,
        *(mail.html for mail in mailbox.list_mail()),
    ]

    assert [("<img src=x" in html, "&gt;{{ 7*7 }}" in html) for html in documents] == [(False, True)] * 6


@pytest.fixture
def preview_token(page):
    return page.artist.get("/business/page-preview").json["url"].partition("?preview=")[2]


def test_preview_shows_every_step_of_an_unpublished_page(page, preview_token):
    page.artist.patch("/business", {"published": False})

    responses = [
        page.open_step(step, preview=preview_token, start_at=make_instant("09:00")) for step in ("", "time", "details")
    ]

    assert [read_inputs(response)["preview"] for response in responses] == [preview_token] * 3


def test_preview_books_nothing(page, preview_token):
    response = page.visitor.post(page.path, data=page.fill_details(preview=preview_token))

    assert (response.status_code, page.list_bookings()) == (403, [])


def test_only_a_preview_may_be_framed(page, preview_token):
    responses = [page.visitor.get(page.path), page.visitor.get(f"{page.path}?preview={preview_token}")]

    assert ["frame-ancestors" in response.headers["Content-Security-Policy"] for response in responses] == [True, False]


def test_preview_token_expires(page, preview_token, clock):
    clock.shift(timedelta(hours=2))

    assert page.visitor.get(f"{page.path}?preview={preview_token}").status_code == 404


def test_preview_token_opens_no_other_business(page, preview_token, other_artist):
    assert page.visitor.get(f"/book/{other_artist.business['slug']}?preview={preview_token}").status_code == 404
