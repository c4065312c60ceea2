from datetime import datetime, timedelta
from urllib.parse import urlsplit

import pytest
import vobject

from tests.support.artist import make_instant
from tests.support.public_page import list_offered_times

PRIVATE_MARKER = "PRIVATE-MARKER"


@pytest.fixture
def booking(page):
    return page.create_booking("09:00")


def get_manage_path(artist, booking):
    return urlsplit(artist.get(f"/bookings/{booking['id']}/manage-link").json["url"]).path


def move_booking(page, booking, time):
    return page.visitor.post(f"{booking['manage_path']}/move", data={"start_at": make_instant(time)})


def fetch_event(page, booking):
    return vobject.readOne(page.visitor.get(f"{booking['manage_path']}/calendar.ics").text).vevent


def test_client_moves_to_a_time_that_overlaps_their_own(page, booking):
    move_booking(page, booking, "09:30")

    assert page.list_bookings()[0]["start_at"] == "2027-06-12T13:30:00+00:00"


def test_move_form_offers_the_times_around_the_booking(page, booking):
    assert make_instant("09:30") in list_offered_times(page.visitor.get(f"{booking['manage_path']}/move"))


def test_client_cannot_move_to_a_taken_time(page, booking):
    page.artist.create_booking(start_at=make_instant("10:30"))

    response = move_booking(page, booking, "10:30")

    assert (response.status_code, "just taken" in response.text) == (409, True)


def test_client_cancels(page, booking):
    response = page.visitor.post(f"{booking['manage_path']}/cancel", follow_redirects=True)

    assert "Booking cancelled" in response.text
    assert page.list_bookings()[0]["status"] == "cancelled"


def test_repeated_cancellation_sends_no_second_mail(page, booking, mailbox):
    for _ in range(2):
        page.visitor.post(f"{booking['manage_path']}/cancel")

    assert len(mailbox.list_mail("dana@example.com")) == 2


def test_cancelled_booking_cannot_be_moved(page, booking):
    page.visitor.post(f"{booking['manage_path']}/cancel")

    assert move_booking(page, booking, "10:30").status_code == 409


@pytest.mark.parametrize("action", ["move", "cancel"])
def test_get_changes_nothing(page, booking, action):
    bookings_before = page.list_bookings()

    page.visitor.get(f"{booking['manage_path']}/{action}", query_string={"start_at": make_instant("10:30")})

    assert page.list_bookings() == bookings_before


@pytest.mark.parametrize("action", ["move", "cancel"])
@pytest.mark.parametrize(("minutes_past_cutoff", "expected_status"), [(-1, 303), (1, 409)])
def test_changes_end_at_the_cutoff(page, booking, clock, action, minutes_past_cutoff, expected_status):
    clock.move_to(datetime.fromisoformat(booking["start_at"]) + timedelta(hours=-48, minutes=minutes_past_cutoff))

    response = page.visitor.post(f"{booking['manage_path']}/{action}", data={"start_at": make_instant("10:30")})

    assert response.status_code == expected_status


def test_client_cannot_cancel_a_party(page):
    party = page.artist.create_booking(kind="party")

    assert page.visitor.post(f"{get_manage_path(page.artist, party)}/cancel").status_code == 409


def test_booking_made_by_the_artist_has_a_manage_page(page):
    path = get_manage_path(page.artist, page.artist.create_booking())

    assert "You’re booked" in page.visitor.get(path).text


def test_page_reveals_nothing_of_a_reused_client(page):
    private_values = dict.fromkeys(("phone", "address", "allergies", "skin_notes", "private_notes"), PRIVATE_MARKER)
    page.artist.create_client(name="Dána Reyes", **private_values)
    booking = page.create_booking()
    changes = {"notes": PRIVATE_MARKER, "location_type": "mobile", "address": PRIVATE_MARKER}
    page.artist.patch(f"/bookings/{booking['id']}", changes)

    text = "".join(page.visitor.get(booking["manage_path"] + path).text for path in ("", "/cancel", "/calendar.ics"))

    assert PRIVATE_MARKER not in text
    assert "Dána" not in text


def test_studio_address_appears_once_confirmed(page, booking):
    page.artist.patch("/business", {"address": "14 Warren Street"})
    html_before = page.visitor.get(booking["manage_path"]).text

    page.artist.post(f"/bookings/{booking['id']}/confirm")

    assert "14 Warren Street" not in html_before
    assert "14 Warren Street" in page.visitor.get(booking["manage_path"]).text


def test_moved_booking_keeps_its_calendar_uid_and_raises_its_sequence(page, booking):
    event_before = fetch_event(page, booking)

    move_booking(page, booking, "10:30")

    event = fetch_event(page, booking)
    assert (event.uid.value, event.sequence.value) == (event_before.uid.value, "1")
    assert event.dtstart.value == datetime.fromisoformat(make_instant("10:30"))


def test_calendar_file_holds_no_token(page, booking):
    token = booking["manage_path"].rpartition("/")[2]

    assert token not in page.visitor.get(f"{booking['manage_path']}/calendar.ics").text.replace("\r\n ", "")


def test_revoked_link_gets_a_designed_page(page, booking):
    page.artist.post(f"/bookings/{booking['id']}/manage-link/revoke")

    response = page.visitor.get(booking["manage_path"])

    assert (response.status_code, "no longer active" in response.text) == (404, True)


def test_renewed_link_replaces_the_old_one(page, booking):
    new_url = page.artist.post(f"/bookings/{booking['id']}/manage-link/renew").json["url"]

    assert [page.visitor.get(url).status_code for url in (booking["manage_path"], new_url)] == [404, 200]


def test_link_ends_when_the_booking_goes_to_another_client(page, booking):
    client = page.artist.create_client(name="Sam Ito", email="sam@example.com")

    page.artist.patch(f"/bookings/{booking['id']}", {"client_id": client["id"]})

    assert page.visitor.get(booking["manage_path"]).status_code == 404
