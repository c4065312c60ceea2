from tests.support.artist import BOOKING_DATE, make_instant
from tests.support.bridal import create_project
from tests.support.documents import create_sent_document, record_payment
from tests.support.productions import create_hold

DEADLINE = make_instant("15:00", "2027-06-10")


def pay_deposit(artist, hold):
    invoice = create_sent_document(artist, client_id=hold["client_id"], booking_id=hold["id"], deposit_cents=5000)
    record_payment(artist, invoice, 5000)
    return artist.get(f"/bookings/{hold['id']}").json


def test_hold_blocks_the_public_page(artist):
    service = artist.create_service()
    artist.create_window()
    artist.patch("/business", {"published": True})
    query = f"service_id={service['id']}&start_date={BOOKING_DATE}&end_date={BOOKING_DATE}"
    path = f"/public/{artist.business['slug']}/slots?{query}"
    assert artist.get(path).json["slots"]

    create_hold(artist, 2)

    assert artist.get(path).json["slots"] == []


def test_paid_deposit_confirms_an_uncontested_hold(artist):
    assert pay_deposit(artist, create_hold(artist, 1))["status"] == "confirmed"


def test_paid_deposit_leaves_a_contested_hold_to_the_artist(artist):
    create_hold(artist, 1)

    assert pay_deposit(artist, create_hold(artist, 2))["status"] == "requested"


def test_setting_a_challenge_deadline_sends_no_mail(artist, mailbox):
    hold = create_hold(artist, 1)

    artist.patch(f"/bookings/{hold['id']}", {"challenge_deadline_at": DEADLINE})

    assert mailbox.list_mail("dana@example.com") == []


def test_challenge_mail_states_the_job_and_the_deadline(artist, mailbox):
    project = create_project(artist, title="The Salt Orchard")
    hold = create_hold(artist, 1, project_id=project["id"], challenge_deadline_at=DEADLINE)

    mailed_hold = artist.post(f"/bookings/{hold['id']}/challenge-mail").json

    (mail,) = mailbox.list_mail("dana@example.com")
    assert "The Salt Orchard" in mail.text
    assert "June 10" in mail.text
    assert mailed_hold["mailed_deadline_at"] == hold["challenge_deadline_at"]


def test_challenge_mail_omits_the_challenger_and_private_notes(artist, mailbox):
    hold = create_hold(artist, 1, challenge_deadline_at=DEADLINE, notes="Slow payer")
    create_hold(artist, 2, client_id=artist.create_client(name="Fieldnote", email=None)["id"])

    artist.post(f"/bookings/{hold['id']}/challenge-mail")

    (mail,) = mailbox.list_mail("dana@example.com")
    assert "Fieldnote" not in mail.html
    assert "Slow payer" not in mail.html


def test_challenge_mail_needs_a_deadline(artist):
    response = artist.post(f"/bookings/{create_hold(artist, 1)['id']}/challenge-mail")

    assert response.json["code"] == "hold_not_challenged"


def test_challenge_mail_needs_an_address(artist):
    client = artist.create_client(email=None)
    hold = create_hold(artist, 1, client_id=client["id"], challenge_deadline_at=DEADLINE)

    assert artist.post(f"/bookings/{hold['id']}/challenge-mail").json["code"] == "client_email_missing"
