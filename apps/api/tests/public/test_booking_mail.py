import pytest

from tests.support.artist import make_instant

CLIENT_EMAIL = "dana@example.com"
PRIVATE_MARKER = "PRIVATE-MARKER"


def list_headings(mailbox, recipient=CLIENT_EMAIL):
    return [mail.subject.partition(": ")[0] for mail in mailbox.list_mail(recipient)]


def run_actions(artist, booking, actions):
    path = f"/bookings/{booking['id']}"
    for action in actions:
        body = {"expected_status": artist.get(path).json["status"]} if action == "undo" else None
        assert artist.post(f"{path}/{action}", body).status_code == 200


def test_request_mails_the_client_their_link_and_calendar_file(page, mailbox):
    booking = page.create_booking()

    (mail,) = mailbox.list_mail(CLIENT_EMAIL)

    assert mail.subject == "Your request is in: Sat, Jun 12 at 9:00 AM"
    assert booking["manage_path"] in mail.text
    assert b"STATUS:TENTATIVE" in mail.attachments[0].content


def test_artist_is_mailed_each_event_of_a_page_booking(page, mailbox):
    booking = page.create_booking()
    run_actions(page.artist, booking, ["confirm"])
    page.visitor.post(f"{booking['manage_path']}/move", data={"start_at": make_instant("10:30")})
    page.visitor.post(f"{booking['manage_path']}/cancel")

    assert list_headings(mailbox, page.artist.email) == [
        "New request from Dana Reyes",
        "Booking confirmed for Dana Reyes",
        "Booking changed for Dana Reyes",
        "Booking cancelled for Dana Reyes",
    ]


@pytest.mark.parametrize(
    ("actions", "expected_heading"),
    [
        (["confirm"], "Your booking is confirmed"),
        (["cancel"], "Your request was declined"),
        (["confirm", "cancel"], "Your booking is cancelled"),
        (["confirm", "undo"], "Your booking isn’t confirmed yet"),
        (["cancel", "undo"], "Your request is open again"),
        (["confirm", "cancel", "undo"], "Your booking is back on"),
    ],
)
def test_last_mail_states_the_current_status(page, mailbox, actions, expected_heading):
    run_actions(page.artist, page.create_booking(), actions)

    assert list_headings(mailbox)[-1] == expected_heading


def test_booking_made_by_the_artist_mails_only_the_client(artist, mailbox):
    artist.create_booking()

    assert [mail.recipient for mail in mailbox.list_mail()] == [CLIENT_EMAIL]


def test_check_in_and_its_undo_send_no_mail(artist, mailbox):
    run_actions(artist, artist.create_booking(), ["check-in", "undo"])

    assert list_headings(mailbox) == ["Your booking is confirmed"]


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [({"start_at": make_instant("14:00")}, 1), ({"location_type": "mobile"}, 1), ({"notes": "Bring lashes"}, 0)],
)
def test_only_a_change_of_time_or_place_is_mailed(artist, mailbox, changes, expected_count):
    artist.patch(f"/bookings/{artist.create_booking()['id']}", changes)

    assert list_headings(mailbox).count("Your booking has changed") == expected_count


def test_past_booking_sends_no_mail(artist, mailbox):
    run_actions(artist, artist.create_booking(start_at=make_instant("10:00", "2027-05-01")), ["cancel"])

    assert mailbox.list_mail() == []


def test_hold_sends_no_mail(artist, mailbox):
    hold = artist.create_booking(status="requested", hold_rank=1)
    artist.patch(f"/bookings/{hold['id']}", {"start_at": make_instant("14:00")})
    run_actions(artist, hold, ["cancel", "undo"])

    assert mailbox.list_mail() == []


def test_confirmed_hold_is_mailed(artist, mailbox):
    run_actions(artist, artist.create_booking(status="requested", hold_rank=1), ["confirm"])

    assert list_headings(mailbox) == ["Your booking is confirmed"]


def test_refused_booking_sends_no_mail(page, mailbox):
    page.book("13:00")

    assert mailbox.list_mail() == []


def test_mail_holds_no_private_data(page, mailbox):
    page.artist.create_client(**dict.fromkeys(("allergies", "skin_notes", "private_notes"), PRIVATE_MARKER))
    booking = page.create_booking(message=PRIVATE_MARKER)
    page.artist.patch(f"/bookings/{booking['id']}", {"notes": PRIVATE_MARKER})
    run_actions(page.artist, booking, ["confirm"])

    contents = [mail.text + mail.html + mail.attachments[0].content.decode() for mail in mailbox.list_mail()]

    assert [PRIVATE_MARKER in content for content in contents] == [False] * 4
