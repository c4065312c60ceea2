from urllib.parse import urlsplit

import pytest

from tests.support.artist import Artist, make_instant
from tests.support.page_checkouts import book_session, get_statuses
from tests.support.public_page import CONTACT, PublicPage
from tests.support.stripe import PAGES_URL, get_last_segment, list_payments, open_session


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


def test_paid_booking_mails_a_confirmation_and_a_receipt(stripe, page, mailbox):
    stripe.pay_session(book_session(page))

    assert len(mailbox.list_mail(CONTACT["email"])) == 2


def test_manage_page_takes_the_balance_after_the_deposit(stripe, page):
    result = page.book().json
    stripe.pay_session(get_last_segment(result["checkout_url"]))

    session_id = open_session(page.visitor, urlsplit(result["manage_url"]).path)

    assert stripe.get_session(session_id)["amount_total"] == 7000
