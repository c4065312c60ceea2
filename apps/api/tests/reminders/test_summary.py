import pytest

from tests.support.artist import make_instant


@pytest.fixture(autouse=True)
def disable_appointment_reminders(artist):
    artist.patch("/reminder-settings", {"appointment_enabled": False})


def test_the_artist_gets_tomorrows_bookings_at_six(artist, worker):
    artist.create_booking(location_type="mobile", address="48 Alder Row", travel_before_min=30)
    artist.create_booking(start_at=make_instant("10:00", "2027-06-13"))

    assert worker.run_at("2027-06-11 17:00") == []
    [mail] = worker.run_at("2027-06-11 18:00")
    assert (mail.recipient, mail.subject) == (artist.email, "Tomorrow: 1 booking on Sat, Jun 12")
    assert "10:00 AM – 11:00 AM: Dana Reyes · Event makeup · 48 Alder Row · 30 min travel" in mail.text


def test_a_free_day_has_no_summary(worker):
    assert worker.run_at("2027-06-11 18:00") == []


def test_the_summary_of_a_25_hour_day_includes_its_last_hour(artist, worker):
    artist.create_booking(start_at="2027-11-07T23:30-05:00")

    assert len(worker.run_at("2027-11-06 18:00")) == 1


def test_a_summary_is_not_delivered_on_the_day_that_it_describes(artist, worker, smtp_outage):
    artist.create_booking()
    smtp_outage(True)
    worker.run_at("2027-06-11 18:00")
    smtp_outage(False)

    assert worker.run_at("2027-06-12 08:00") == []
