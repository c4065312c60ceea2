import pytest

from tests.support.page_checkouts import advance_clock, book_session, get_statuses
from tests.support.public_page import CONTACT
from tests.support.stripe import get_last_segment, list_payments

OTHER_CONTACT = {"name": "Imani Cole", "email": "imani@example.com"}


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
