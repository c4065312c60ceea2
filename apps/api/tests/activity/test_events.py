import pytest

from brushbook.notifications.mailer import MailRejectedError
from tests.support.activity import list_activities
from tests.support.artist import make_instant
from tests.support.bridal import create_inquiry, create_party_answer
from tests.support.documents import create_document, create_sent_document, get_page_path, record_payment, run_action
from tests.support.forms import (
    SIGNATURE,
    create_contract_template,
    create_form_template,
    get_public_path,
    send_template,
)
from tests.support.public_page import PublicPage


def list_events(artist, id_name):
    return [(activity["kind"], activity[id_name]) for activity in list_activities(artist)]


@pytest.fixture
def page(artist, visitor):
    return PublicPage(artist, visitor)


@pytest.fixture
def reject_mail(adapters, mailbox):
    def reject_outbox():
        adapters.mailer.error = MailRejectedError("550")
        mailbox.list_mail()

    return reject_outbox


def test_a_page_booking_is_an_unread_request(artist, page):
    booking = page.book().json

    [activity] = list_activities(artist)

    assert (activity["kind"], activity["booking_id"], activity["is_read"]) == ("requested", booking["id"], False)


def test_an_automatically_confirmed_booking_is_listed_as_booked(artist, page):
    artist.patch("/business", {"auto_confirm": True})

    booking = page.book().json

    assert list_events(artist, "booking_id") == [("booked", booking["id"])]


def test_a_clients_move_and_cancellation_are_listed(artist, visitor, page):
    manage_url = page.book().json["manage_url"]

    visitor.post(f"{manage_url}/move", data={"start_at": make_instant("10:30")})
    visitor.post(f"{manage_url}/cancel")

    assert [activity["kind"] for activity in list_activities(artist)] == ["cancelled", "moved", "requested"]


def test_the_artists_own_booking_changes_are_not_listed(artist):
    artist.post(f"/bookings/{artist.create_booking()['id']}/cancel")

    assert list_activities(artist) == []


def test_only_the_first_view_of_an_invoice_is_listed(artist, visitor):
    invoice = create_sent_document(artist)

    visitor.get(get_page_path(invoice))
    visitor.get(get_page_path(invoice))

    assert list_events(artist, "document_id") == [("viewed", invoice["id"])]


@pytest.mark.parametrize(("action", "kind"), [("accept", "accepted"), ("decline", "declined")])
def test_the_answer_to_a_quote_is_listed(artist, visitor, action, kind):
    quote = create_sent_document(artist, type="quote")

    visitor.post(f"{get_page_path(quote)}/{action}")

    assert list_events(artist, "document_id") == [(kind, quote["id"])]


def test_viewing_and_signing_a_contract_are_listed(artist, visitor):
    contract = send_template(artist, create_contract_template(artist))

    visitor.get(get_public_path(contract))
    visitor.post(get_public_path(contract), data=SIGNATURE)

    assert list_events(artist, "sent_document_id") == [("signed", contract["id"]), ("viewed", contract["id"])]


def test_a_submitted_form_is_listed(artist, visitor):
    form = send_template(artist, create_form_template(artist))

    visitor.post(get_public_path(form), data={"allergies": "Latex"})

    assert list_events(artist, "sent_document_id") == [("submitted", form["id"])]


def test_a_party_members_answer_is_listed(artist):
    answer = create_party_answer(artist)

    assert list_events(artist, "booking_id") == [("submitted", answer["booking_id"])]


def test_an_inquiry_is_listed(artist):
    inquiry = create_inquiry(artist)

    assert list_events(artist, "inquiry_id") == [("inquired", inquiry["id"])]


def test_a_payment_that_the_artist_entered_is_listed_as_read(artist):
    record_payment(artist, create_document(artist), 2500)

    [activity] = list_activities(artist)

    assert (activity["kind"], activity["amount_cents"], activity["is_read"]) == ("paid", 2500, True)


def test_a_reversed_payment_leaves_the_list(artist):
    payment = record_payment(artist, create_document(artist), 2500)

    artist.post(f"/payments/{payment['id']}/reverse")

    assert list_activities(artist) == []


def test_undeliverable_booking_mail_refers_to_the_client(artist, reject_mail):
    booking = artist.create_booking()

    reject_mail()

    assert list_events(artist, "client_id") == [("undeliverable", booking["client_id"])]


def test_an_undeliverable_invoice_refers_to_the_invoice(artist, reject_mail):
    invoice = run_action(artist, create_document(artist), "send", {"email": "accounts@example.com"})

    reject_mail()

    assert list_events(artist, "document_id") == [("undeliverable", invoice["id"])]
