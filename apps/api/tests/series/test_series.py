import pytest
from icalendar import Calendar

from tests.support.artist import make_instant

CLIENT_EMAIL = "dana@example.com"
# Daylight saving time ends between the two.
STARTS = ("2027-11-06T10:00:00-04:00", "2027-11-13T10:00:00-05:00")


@pytest.fixture
def series(artist):
    return artist.create("/series", {"client_id": artist.create_client()["id"]})


@pytest.fixture
def bookings(artist, series):
    values = {"client_id": series["client_id"], "series_id": series["id"], "notify_client": False}
    return [artist.create_booking(start_at=start_at, **values) for start_at in STARTS]


def notify_client(artist, series, event, start_at=STARTS[0]):
    response = artist.post(f"/series/{series['id']}/notify", {"event": event, "start_at": start_at})
    assert response.status_code == 200, response.json


def test_client_gets_one_mail_with_every_date(artist, mailbox, series, bookings):
    notify_client(artist, series, "booked")

    [mail] = mailbox.list_mail(CLIENT_EMAIL)
    assert (mail.text.count("10:00"), "Nov" in mail.text) == (2, True)


def test_calendar_file_has_an_event_per_booking(artist, mailbox, series, bookings):
    notify_client(artist, series, "booked")

    [attachment] = mailbox.list_mail(CLIENT_EMAIL)[0].attachments
    assert len(Calendar.from_ical(attachment.content).walk("VEVENT")) == 2


def test_changing_all_sends_one_mail(artist, mailbox, series, bookings):
    for booking, start_at in zip(bookings, STARTS, strict=True):
        changes = {"start_at": start_at.replace("T10", "T14"), "notify_client": False}
        artist.patch(f"/bookings/{booking['id']}", changes)

    notify_client(artist, series, "changed")

    [mail] = mailbox.list_mail(CLIENT_EMAIL)
    assert mail.text.count("2:00") == 2


def test_cancellation_mail_lists_only_the_cancelled_bookings(artist, mailbox, series, bookings):
    artist.post(f"/bookings/{bookings[1]['id']}/cancel", {"notify_client": False})

    notify_client(artist, series, "cancelled")

    [mail] = mailbox.list_mail(CLIENT_EMAIL)
    assert ("cancelled" in mail.subject, mail.text.count("10:00")) == (True, 1)


def test_mail_leaves_out_a_booking_that_moved_to_another_client(artist, mailbox, series, bookings):
    other_client = artist.create_client(name="Tess Moreau", email=None)
    artist.patch(f"/bookings/{bookings[0]['id']}", {"client_id": other_client["id"]})

    notify_client(artist, series, "booked")

    assert mailbox.list_mail(CLIENT_EMAIL)[0].text.count("10:00") == 1


def test_series_without_upcoming_bookings_sends_no_mail(artist, mailbox, series):
    notify_client(artist, series, "booked")

    assert mailbox.list_mail(CLIENT_EMAIL) == []


def test_booking_list_filters_by_series_membership(artist, bookings):
    artist.create_booking(start_at=make_instant("10:00"))

    listed_bookings = artist.get("/bookings?in_series=true").json["items"]

    assert [booking["id"] for booking in listed_bookings] == [booking["id"] for booking in bookings]


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        artist.create("/series", {"client_id": artist.create_client()["id"]})

    with record_queries() as statements:
        artist.get("/series")

    assert len(statements) <= 3
