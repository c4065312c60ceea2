"""How a page booking's checkout meets add-ons, travel, the calendar feed and reminders."""

from tests.support.calendar_feed import create_feed_url, parse_events
from tests.support.reminders import ReminderWorker
from tests.support.stripe import get_last_segment


def test_full_price_includes_the_add_on_and_the_travel_fee(stripe, page, artist):
    add_on = artist.create_service(name="Lashes", price_cents=2500, duration_min=15, is_add_on=True)
    zone = artist.create("/travel-zones", {"name": "Hudson", "fee_cents": 4000, "travel_min": 30})

    response = page.book(
        service_ids=[page.service["id"], add_on["id"]],
        travel_zone_id=zone["id"],
        address="48 Alder Row",
        portion="balance",
    )

    assert stripe.get_session(get_last_segment(response.json["checkout_url"]))["amount_total"] == 16_500


def test_feed_lists_a_booking_only_once_its_checkout_is_paid(stripe, page, artist, visitor):
    feed_url = create_feed_url(artist)
    session_id = get_last_segment(page.book().json["checkout_url"])
    assert parse_events(visitor.get(feed_url)) == []

    stripe.pay_session(session_id)

    assert len(parse_events(visitor.get(feed_url))) == 1


def test_summary_omits_a_booking_that_awaits_its_checkout(page, app, clock, artist, mailbox):
    worker = ReminderWorker(app, clock, artist, mailbox)
    page.book()

    assert worker.run_at("2027-06-11 18:00") == []
