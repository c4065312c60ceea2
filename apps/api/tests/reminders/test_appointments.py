"""The default booking is on 12 June 2027 at 10:00, so its reminder is due on 11 June at 9:00."""

from unittest.mock import patch

import pytest

from brushbook.notifications.mailer import MailRejectedError
from brushbook.reminders import operations
from tests.support.activity import list_activities
from tests.support.artist import make_instant
from tests.support.documents import run_concurrently


def test_reminder_goes_to_the_client_with_the_artist_as_reply_to(artist, worker):
    artist.create_booking()

    [mail] = worker.run_at("2027-06-11 09:00")

    assert (mail.recipient, mail.reply_to) == ("dana@example.com", artist.email)
    assert mail.subject == "Reminder: Sat, Jun 12 at 10:00 AM with Maren Okafor Beauty"


@pytest.mark.parametrize("time", ["2027-06-10 20:00", "2027-06-11 08:59", "2027-06-11 21:00", "2027-06-12 03:00"])
def test_no_reminder_goes_outside_its_day_and_hours(artist, worker, time):
    artist.create_booking()

    assert worker.run_at(time) == []


def test_later_runs_do_not_repeat_a_reminder(artist, worker):
    artist.create_booking()
    worker.run_at("2027-06-11 09:00")

    assert worker.run_at("2027-06-11 10:00") + worker.run_at("2027-06-12 09:00") == []


def test_overlapping_runs_send_one_reminder(artist, worker):
    artist.create_booking()
    worker.move_clock("2027-06-11 09:00")

    run_concurrently(worker.enqueue_reminders, 4)

    assert len(worker.list_delivered_reminders()) == 1


def test_a_run_that_fails_before_its_commit_leaves_the_reminder_to_the_next(artist, worker):
    artist.create_booking()
    with patch.object(operations, "enqueue_mail", side_effect=RuntimeError), pytest.raises(RuntimeError):
        worker.run_at("2027-06-11 09:00")

    assert len(worker.run_at("2027-06-11 10:00")) == 1


@pytest.mark.parametrize(
    ("start_at", "last_silent_time", "sending_time"),
    [
        pytest.param("2027-11-08T10:00-05:00", "2027-11-07T13:59Z", "2027-11-07T14:00Z", id="autumn-change-day"),
        pytest.param("2027-11-07T10:00-05:00", "2027-11-06T12:59Z", "2027-11-06T13:00Z", id="autumn-eve"),
        pytest.param("2028-03-13T10:00-04:00", "2028-03-12T12:59Z", "2028-03-12T13:00Z", id="spring-change-day"),
        pytest.param("2028-03-12T10:00-04:00", "2028-03-11T13:59Z", "2028-03-11T14:00Z", id="spring-eve"),
    ],
)
def test_reminder_goes_at_nine_local_time_across_a_dst_change(artist, worker, start_at, last_silent_time, sending_time):
    artist.create_booking(start_at=start_at)

    assert worker.run_at(last_silent_time) == []
    [mail] = worker.run_at(sending_time)
    assert "at 10:00 AM" in mail.subject


def test_the_overnight_pause_ends_on_time_across_a_dst_change(artist, worker):
    artist.patch("/reminder-settings", {"send_hour": 8, "summary_enabled": False})
    artist.create_booking(start_at="2028-03-13T10:00-04:00")
    worker.run_at("2028-03-11 20:00")

    assert len(worker.run_at("2028-03-12T12:00Z")) == 1


def test_sending_hour_follows_a_half_hour_time_zone(artist, worker):
    artist.patch("/business", {"timezone": "Asia/Kolkata"})
    artist.create_booking(start_at="2027-06-12T10:00+05:30")

    assert worker.run_at("2027-06-11T03:29Z") == []
    assert len(worker.run_at("2027-06-11T03:30Z")) == 1


def test_a_moved_booking_is_reminded_before_its_new_date(artist, worker):
    booking = artist.create_booking()
    worker.run_at("2027-06-11 09:00")

    artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("14:00", "2027-06-19")})

    [mail] = worker.run_at("2027-06-18 09:00")
    assert "Jun 19 at 2:00 PM" in mail.subject


def test_a_cancelled_booking_gets_no_reminder(artist, worker):
    artist.post(f"/bookings/{artist.create_booking()['id']}/cancel")

    assert worker.run_at("2027-06-11 09:00") == []


def test_an_unconfirmed_booking_gets_no_reminder(artist, worker):
    artist.create_booking(status="requested")

    assert worker.run_at("2027-06-11 09:00") == []


def test_a_booking_made_today_gets_no_reminder_today(artist, worker):
    worker.move_clock("2027-06-11 08:00")
    artist.create_booking()

    assert worker.run_at("2027-06-11 09:00") == []


def test_a_client_without_an_email_gets_no_reminder(artist, worker):
    artist.create_booking(client_id=artist.create_client(email=None)["id"])

    assert worker.run_at("2027-06-11 09:00") == []


def test_after_a_worker_outage_a_reminder_still_goes_before_the_booking(artist, worker):
    artist.create_booking()

    assert len(worker.run_at("2027-06-12 09:30")) == 1


def test_after_a_worker_outage_no_reminder_goes_once_the_booking_has_started(artist, worker):
    artist.create_booking()

    assert worker.run_at("2027-06-12 10:01") == []


def test_a_refused_reminder_is_listed_once_as_undeliverable(artist, worker, adapters):
    artist.create_booking()
    worker.list_delivered_reminders()
    adapters.mailer.error = MailRejectedError("550")

    worker.run_at("2027-06-11 09:00")
    worker.run_at("2027-06-11 10:00")

    assert [activity["kind"] for activity in list_activities(artist)] == ["undeliverable"]


class TestSmtpOutage:
    @pytest.fixture(autouse=True)
    def booking(self, artist, worker, smtp_outage):
        """A booking whose reminder has failed once and waits in the outbox."""
        booking = artist.create_booking()
        worker.list_delivered_reminders()
        smtp_outage(True)
        worker.run_at("2027-06-11 09:00")
        smtp_outage(False)
        return booking

    def test_the_reminder_goes_once_after_the_outage(self, worker):
        assert len(worker.run_at("2027-06-11 11:00")) == 1

    def test_cancelling_withdraws_the_reminder(self, artist, worker, booking):
        artist.post(f"/bookings/{booking['id']}/cancel")

        assert worker.run_at("2027-06-11 09:10") == []

    def test_moving_within_the_day_rewrites_the_reminder(self, artist, worker, booking):
        artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("15:00")})

        [mail] = worker.run_at("2027-06-11 09:10")
        assert "at 3:00 PM" in mail.subject

    def test_moving_to_another_week_withdraws_the_reminder(self, artist, worker, booking):
        artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("10:00", "2027-06-19")})

        assert worker.run_at("2027-06-11 09:10") == []

    def test_deleting_the_client_withdraws_the_reminder(self, artist, worker, booking):
        artist.delete(f"/clients/{booking['client_id']}")

        assert worker.run_at("2027-06-11 09:10") == []

    def test_an_outage_that_ends_at_night_delays_the_reminder_to_the_morning(self, worker):
        assert worker.run_at("2027-06-12 02:00") == []
        assert len(worker.run_at("2027-06-12 09:00")) == 1

    def test_an_outage_that_outlasts_the_booking_sends_nothing(self, worker):
        assert worker.run_at("2027-06-12 11:00") == []


def test_a_run_with_no_business_to_check_makes_one_query(artist, other_artist, worker, record_queries):
    worker.run_at("2027-06-11 09:00")

    with record_queries() as statements:
        worker.enqueue_reminders()

    assert len(statements) == 1


def test_a_business_whose_check_fails_does_not_block_another(artist, other_artist, worker):
    other_artist.create_booking()
    with patch.object(operations, "get_reminder_settings", side_effect=RuntimeError), pytest.raises(RuntimeError):
        worker.run_at("2027-06-11 09:00")

    assert len(worker.run_at("2027-06-11 09:01")) == 1
