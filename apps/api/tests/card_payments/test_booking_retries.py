from urllib.parse import urlsplit

from tests.support.artist import make_instant
from tests.support.documents import run_concurrently
from tests.support.page_checkouts import advance_clock, get_statuses
from tests.support.public_page import CONTACT
from tests.support.stripe import open_session


def test_same_idempotency_key_resumes_the_session(page):
    headers = {"Idempotency-Key": "visit-1"}

    assert page.book(headers=headers).json == page.book(headers=headers).json


def test_concurrent_retries_open_one_session(page, app):
    def book_slot():
        headers = {"Idempotency-Key": "visit-1"}
        return app.test_client().post(f"{page.api_path}/book", json=page.build_body(), headers=headers).json

    assert len({result["checkout_url"] for result in run_concurrently(book_slot, 4)}) == 1


def test_same_visitor_resumes_the_booking_with_a_new_form(page):
    assert page.book().json["id"] == page.book().json["id"]


def test_resumed_link_shows_nothing_of_the_first_submission(page):
    page.book(message="Ring the side door")

    manage_url = page.book(client={**CONTACT, "phone": ""}).json["manage_url"]

    text = page.visitor.get(urlsplit(manage_url).path).text
    assert "side door" not in text
    assert "0134" not in text


def test_details_step_reopens_for_a_held_slot(page):
    page.book()

    assert page.open_step("details", start_at=make_instant("09:00")).status_code == 200


def test_replaced_session_does_not_release_the_slot(stripe, page):
    open_session(page.visitor, page.create_booking()["manage_path"])

    stripe.deliver_events()

    assert get_statuses(page) == ["requested"]


def test_retry_after_an_outage_creates_no_second_booking(stripe, page):
    stripe.is_down = True
    assert page.book(headers={"Idempotency-Key": "visit-1"}).status_code == 503

    stripe.is_down = False

    assert page.book(headers={"Idempotency-Key": "visit-1"}).json["checkout_url"]
    assert get_statuses(page) == ["requested"]


def test_form_shows_a_retry_message_while_stripe_is_down(stripe, page):
    stripe.is_down = True

    response = page.visitor.post(page.path, data=page.fill_details(), follow_redirects=True)

    assert "Nothing was charged" in response.text


def test_late_retry_sends_an_expiry_that_stripe_accepts(stripe, page, clock):
    stripe.is_down = True
    page.book(headers={"Idempotency-Key": "visit-1"})
    stripe.is_down = False
    advance_clock(clock, page, 10)

    assert page.book(headers={"Idempotency-Key": "visit-1"}).json["checkout_url"]
