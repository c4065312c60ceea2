from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from tests.support.artist import Artist, make_instant
from tests.support.documents import run_concurrently
from tests.support.public_page import CONTACT, PublicPage
from tests.support.stripe import PAGES_URL, get_last_segment, list_payments, open_session

OTHER_CONTACT = {"name": "Imani Cole", "email": "imani@example.com"}


def book_session(page, **values):
    return get_last_segment(page.book(**values).json["checkout_url"])


def get_statuses(page):
    return sorted(booking["status"] for booking in page.list_bookings())


def advance_clock(clock, page, minutes):
    clock.shift(timedelta(minutes=minutes))
    page.artist.sign_in()


def test_paid_deposit_is_recorded_and_confirms_the_booking(stripe, page):
    stripe.pay_session(book_session(page))

    (payment,) = list_payments(page.artist)
    assert (payment["amount_cents"], payment["status"], payment["fee_cents"]) == (3000, "succeeded", 117)
    assert get_statuses(page) == ["confirmed"]


def test_yen_deposit_is_sent_without_decimals(stripe, app, visitor):
    artist = Artist(app)
    artist.create_business(country="JP", currency="JPY")
    stripe.connect_account(artist)
    page = PublicPage(artist, visitor)
    service = artist.create_service(price_cents=15_000, deposit_type="percent", deposit_value=30)

    stripe.pay_session(book_session(page, service_ids=[service["id"]]))

    assert stripe.list_posts("/v1/checkout/sessions")[0].values["line_items[0][price_data][unit_amount]"] == "4500"
    assert list_payments(artist)[0]["amount_cents"] == 4500


def test_visitor_can_pay_the_full_price_with_tax(stripe, page):
    page.artist.patch("/business", {"tax_rate_bp": 800})

    assert stripe.get_session(book_session(page, portion="balance"))["amount_total"] == 10_800


def test_form_redirects_to_the_checkout(page):
    response = page.visitor.post(page.path, data={**page.fill_details(), "portion": "deposit"})

    assert response.location.startswith(PAGES_URL)


def test_page_policy_allows_the_redirect_to_stripe(page):
    assert "https://checkout.stripe.com" in page.visitor.get(page.path).headers["Content-Security-Policy"]


def test_success_page_confirms_the_booking_without_an_event(stripe, page):
    session_id = book_session(page)
    stripe.complete_session(session_id)

    assert "You’re booked" in page.visitor.get(stripe.get_success_path(session_id)).text


def test_success_page_of_an_unpaid_session_records_nothing(stripe, page):
    page.visitor.get(stripe.get_success_path(book_session(page)))

    assert list_payments(page.artist) == []


def test_automatic_confirmation_waits_for_the_deposit(page):
    page.artist.patch("/business", {"auto_confirm": True})

    assert page.book().json["status"] == "requested"


@pytest.mark.parametrize(
    "service_values",
    [{"deposit_type": "none"}, {"deposit_type": "fixed", "deposit_value": 49}],
    ids=["no deposit", "under the minimum"],
)
def test_page_says_pay_at_appointment_without_a_chargeable_deposit(page, service_values):
    page.artist.patch(f"/services/{page.service['id']}", service_values)

    assert "Pay at appointment" in page.open_step("details", start_at=make_instant("09:00")).text
    assert page.book().json["checkout_url"] is None


def test_page_says_pay_at_appointment_with_a_restricted_account(stripe, page, account_id):
    stripe.set_account_stage(account_id, "restricted")
    stripe.deliver_events()

    assert "Pay at appointment" in page.open_step("details", start_at=make_instant("09:00")).text


def test_booking_with_a_quote_only_service_asks_no_payment(page):
    quoted = page.artist.create_service(price_type="quote", price_cents=None)

    assert page.book(service_ids=[page.service["id"], quoted["id"]]).json["checkout_url"] is None


def test_exempt_client_is_not_charged(page):
    page.artist.create_client(is_deposit_exempt=True)

    assert page.book().json["checkout_url"] is None


def test_unpaid_booking_holds_its_slot(page):
    page.book()

    assert page.book(client=OTHER_CONTACT).status_code == 409


def test_expiry_event_releases_the_slot(stripe, page):
    stripe.expire_session(book_session(page))
    stripe.deliver_events()

    assert page.book(client=OTHER_CONTACT).status_code == 201


def test_job_releases_the_slot_without_an_event(stripe, page, clock):
    page.book()
    advance_clock(clock, page, 33)

    stripe.run_reconciliation()

    assert get_statuses(page) == ["cancelled"]


def test_job_keeps_the_slot_until_the_session_expires(stripe, page, clock):
    page.book()
    advance_clock(clock, page, 30)

    stripe.run_reconciliation()

    assert get_statuses(page) == ["requested"]


def test_job_confirms_a_paid_booking_whose_events_were_lost(stripe, page, clock):
    stripe.complete_session(book_session(page))
    advance_clock(clock, page, 33)

    stripe.run_reconciliation()

    assert get_statuses(page) == ["confirmed"]


def test_job_keeps_a_booking_that_the_artist_confirmed(stripe, page, clock):
    page.artist.post(f"/bookings/{page.book().json['id']}/confirm")
    advance_clock(clock, page, 33)

    stripe.run_reconciliation()

    assert get_statuses(page) == ["confirmed"]


def test_job_keeps_a_booking_whose_payment_is_pending(stripe, page, clock):
    stripe.complete_session(book_session(page), is_delayed=True)
    advance_clock(clock, page, 120)

    stripe.run_reconciliation()

    assert get_statuses(page) == ["requested"]


def test_failed_delayed_payment_releases_the_slot(stripe, page):
    session_id = book_session(page)
    stripe.complete_session(session_id, is_delayed=True)
    stripe.deliver_events()

    stripe.settle_delayed_payment(session_id, is_paid=False)
    stripe.deliver_events()

    assert get_statuses(page) == ["cancelled"]


def test_abandoned_booking_sends_no_mail(stripe, page, mailbox):
    stripe.expire_session(book_session(page))
    stripe.deliver_events()

    assert mailbox.list_mail(CONTACT["email"]) + mailbox.list_mail(page.artist.email) == []


def test_paid_booking_mails_a_confirmation_and_a_receipt(stripe, page, mailbox):
    stripe.pay_session(book_session(page))

    assert len(mailbox.list_mail(CONTACT["email"])) == 2


def test_same_idempotency_key_resumes_the_session(page):
    headers = {"Idempotency-Key": "visit-1"}

    assert page.book(headers=headers).json == page.book(headers=headers).json


def test_concurrent_retries_open_one_session(page, app):
    def book():
        headers = {"Idempotency-Key": "visit-1"}
        return app.test_client().post(f"{page.api_path}/book", json=page.build_body(), headers=headers).json

    assert len({result["checkout_url"] for result in run_concurrently(book, 4)}) == 1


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


def test_cancelling_expires_the_open_session(stripe, page):
    result = page.book().json

    page.artist.post(f"/bookings/{result['id']}/cancel")

    assert stripe.get_session(get_last_segment(result["checkout_url"]))["status"] == "expired"


def test_client_with_an_open_session_is_archived_instead_of_deleted(page):
    booking = page.create_booking()

    page.artist.delete(f"/clients/{booking['client_id']}")

    assert page.artist.get(f"/clients/{booking['client_id']}").json["archived_at"]


@pytest.fixture
def released_paid_booking(stripe, page, clock):
    """The session was paid, and its slot was released during an outage. Its event has not been delivered."""
    stripe.complete_session(book_session(page))
    stripe.is_down = True
    advance_clock(clock, page, 45)
    stripe.run_reconciliation()
    stripe.is_down = False
    assert get_statuses(page) == ["cancelled"]


def test_late_payment_restores_a_booking_whose_slot_is_free(stripe, page, released_paid_booking):
    stripe.deliver_events()

    assert get_statuses(page) == ["confirmed"]


def test_late_payment_for_a_retaken_slot_is_flagged_and_confirms_nothing(stripe, page, released_paid_booking):
    page.book(client=OTHER_CONTACT)

    stripe.deliver_events()

    assert get_statuses(page) == ["cancelled", "requested"]
    assert [payment["flag"] for payment in list_payments(page.artist, flagged="true")] == ["slot_taken"]


def test_manage_page_takes_the_balance_after_the_deposit(stripe, page):
    result = page.book().json
    stripe.pay_session(get_last_segment(result["checkout_url"]))

    session_id = open_session(page.visitor, urlsplit(result["manage_url"]).path)

    assert stripe.get_session(session_id)["amount_total"] == 7000
