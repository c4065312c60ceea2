from datetime import datetime

import pytest

from tests.support.artist import make_instant
from tests.support.calendar_feed import create_feed_url, parse_events


@pytest.fixture
def fetch_feed(artist, visitor):
    url = create_feed_url(artist)
    return lambda **options: visitor.get(url, **options)


def parse_time(time):
    return datetime.fromisoformat(make_instant(time))


def test_the_feed_is_off_at_first(artist):
    assert artist.get("/calendar-feed").json == {"url": None}


def test_a_booking_is_an_event(artist, fetch_feed):
    artist.create_booking(location_type="mobile", address="48 Alder Row\nHudson")

    response = fetch_feed()

    [event] = parse_events(response)
    assert response.mimetype == "text/calendar"
    assert (event.summary.value, event.location.value) == ("Dana Reyes: Event makeup", "48 Alder Row, Hudson")
    assert (event.dtstart.value, event.dtend.value) == (parse_time("10:00"), parse_time("11:00"))


def test_travel_has_events_before_the_booking_and_after_its_buffer(artist, fetch_feed):
    artist.create_booking(location_type="mobile", travel_before_min=30, travel_after_min=45)

    before, _booking, after = parse_events(fetch_feed())

    assert (before.summary.value, before.dtstart.value) == ("Travel to Dana Reyes", parse_time("09:30"))
    assert (after.dtstart.value, after.dtend.value) == (parse_time("11:15"), parse_time("12:00"))


@pytest.mark.parametrize(("hold_rank", "label"), [(None, "Request"), (1, "First hold"), (2, "Second hold")])
def test_a_request_or_hold_is_tentative_and_labelled(artist, fetch_feed, hold_rank, label):
    artist.create_booking(status="requested", hold_rank=hold_rank)

    [event] = parse_events(fetch_feed())

    assert (event.status.value, event.summary.value) == ("TENTATIVE", f"{label} · Dana Reyes: Event makeup")


def test_a_moved_booking_keeps_its_uid_and_raises_its_sequence(artist, fetch_feed):
    booking = artist.create_booking()
    [previous_event] = parse_events(fetch_feed())

    artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("14:00")})

    [event] = parse_events(fetch_feed())
    assert (event.uid.value, event.sequence.value) == (previous_event.uid.value, "1")


def test_a_cancelled_booking_leaves_the_feed(artist, fetch_feed):
    artist.post(f"/bookings/{artist.create_booking()['id']}/cancel")

    assert parse_events(fetch_feed()) == []


def test_the_feed_spans_30_days_back_and_two_years_ahead(artist, fetch_feed):
    for date in ("2027-05-01", "2027-05-03", "2029-05-30", "2029-06-02"):
        artist.create_booking(start_at=make_instant("10:00", date))

    assert [str(event.dtstart.value.date()) for event in parse_events(fetch_feed())] == ["2027-05-03", "2029-05-30"]


def test_the_feed_has_no_booking_of_another_business(other_artist, fetch_feed):
    other_artist.create_booking()

    assert parse_events(fetch_feed()) == []


def test_special_characters_and_long_text_survive_parsing(artist, fetch_feed):
    name = "Zoë; O’Neil, \\ END:VEVENT " + "美💄" * 60
    artist.create_booking(client_id=artist.create_client(name=name)["id"])

    response = fetch_feed()

    assert [event.summary.value for event in parse_events(response)] == [f"{name}: Event makeup"]
    assert max(len(line) for line in response.data.split(b"\r\n")) <= 75


def test_an_unchanged_feed_is_304(artist, fetch_feed):
    artist.create_booking()

    assert fetch_feed(headers={"If-None-Match": fetch_feed().headers["ETag"]}).status_code == 304


@pytest.mark.parametrize("action", ["renew", "revoke"])
def test_the_previous_address_stops_working(artist, fetch_feed, action):
    artist.post(f"/calendar-feed/{action}")

    assert fetch_feed().status_code == 404


def test_the_query_count_does_not_grow_with_the_bookings(artist, fetch_feed, record_queries):
    for time in ("09:00", "12:00", "15:00"):
        artist.create_booking(start_at=make_instant(time))

    with record_queries() as statements:
        fetch_feed()

    assert len(statements) == 2
