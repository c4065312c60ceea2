from datetime import timedelta

import pytest

from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    get_page_path,
    link_to_booking,
    record_payment,
    run_action,
    run_concurrently,
)


@pytest.fixture
def quote(artist):
    return create_sent_document(artist, type="quote", expiry_date="2027-06-01")


def test_page_shows_payments_balance_and_instructions(artist, visitor):
    artist.patch("/invoice-settings", {"payment_instructions": "Zelle to 555-0100"})
    invoice = create_sent_document(artist)
    record_payment(artist, invoice, 2500)

    page = visitor.get(get_page_path(invoice)).text

    assert [text for text in ("−$25.00", "$75.00", "Zelle to 555-0100") if text not in page] == []


def test_accepted_quote_says_how_to_pay_its_deposit_without_instructions(artist, visitor):
    path = get_page_path(create_sent_document(artist, type="quote", deposit_cents=3000))

    visitor.post(f"{path}/accept")

    assert f"Write to {artist.email} to arrange payment." in visitor.get(path).text


def test_invoice_of_a_completed_job_does_not_say_to_pay_at_the_appointment(artist, visitor):
    booking = artist.create_booking()
    artist.post(f"/bookings/{booking['id']}/check-in")
    artist.post(f"/bookings/{booking['id']}/check-out")

    page = visitor.get(get_page_path(create_sent_document(artist, **link_to_booking(booking)))).text

    assert f"Write to {artist.email} to arrange payment." in page


def test_draft_has_no_page(artist, visitor):
    assert visitor.get(get_page_path(create_document(artist))).status_code == 404


def test_revoked_link_gets_the_designed_page(artist, visitor, quote):
    run_action(artist, quote, "revoke-link")

    assert "no longer active" in visitor.get(get_page_path(quote)).text


def test_renewed_link_replaces_the_old_one(artist, visitor, quote):
    renewed = run_action(artist, quote, "renew-link")

    assert [visitor.get(get_page_path(document)).status_code for document in (quote, renewed)] == [404, 200]


def test_opening_the_page_records_a_view(artist, visitor, quote):
    visitor.get(get_page_path(quote))

    assert get_document(artist, quote)["viewed_at"] is not None


def test_get_does_not_accept(artist, visitor, quote):
    visitor.get(f"{get_page_path(quote)}/accept")

    assert get_document(artist, quote)["status"] == "sent"


def test_quote_is_accepted_on_its_last_day(visitor, quote):
    assert "Quote accepted" in visitor.post(f"{get_page_path(quote)}/accept", follow_redirects=True).text


def test_concurrent_accepts_mail_the_artist_once(app, artist, mailbox, quote):
    run_concurrently(lambda: app.test_client().post(f"{get_page_path(quote)}/accept"), 5)

    assert len(mailbox.list_mail(artist.email)) == 1


def test_expired_quote_cannot_be_accepted(visitor, clock, quote):
    clock.shift(timedelta(days=1))

    assert "This quote expired" in visitor.post(f"{get_page_path(quote)}/accept", follow_redirects=True).text


def test_accepted_quote_is_read_only(artist, visitor, quote):
    visitor.post(f"{get_page_path(quote)}/accept")

    assert artist.patch(f"/documents/{quote['id']}", {"notes": "x"}).json["code"] == "document_locked"


def test_decline_mails_the_reason_to_the_artist(artist, visitor, mailbox, quote):
    visitor.post(f"{get_page_path(quote)}/decline", data={"reason": "We changed the date"})

    assert "We changed the date" in mailbox.list_mail(artist.email)[0].text


def test_sending_a_declined_quote_reopens_it(artist, visitor, quote):
    visitor.post(f"{get_page_path(quote)}/decline")

    assert run_action(artist, quote, "send")["status"] == "sent"


def test_sent_document_keeps_its_business_and_client_details(artist, visitor):
    artist.patch("/invoice-settings", {"address": "48 Alder Row"})
    invoice = create_sent_document(artist)
    artist.patch("/invoice-settings", {"address": "9 New Street"})
    artist.patch(f"/clients/{invoice['client_id']}", {"name": "Dana Cole"})

    page = visitor.get(get_page_path(invoice)).text

    assert ("48 Alder Row" in page, "Dana Reyes" in page, "Dana Cole" in page) == (True, True, False)


def test_preview_shows_a_draft_without_forms(artist, visitor):
    draft = create_document(artist, type="quote")

    page = visitor.get(artist.get(f"/documents/{draft['id']}/preview").json["url"]).text

    assert ("Quote QUO-0001" in page, "<form" in page) == (True, False)


def test_preview_link_expires(artist, visitor, clock, quote):
    url = artist.get(f"/documents/{quote['id']}/preview").json["url"]

    clock.shift(timedelta(minutes=16))

    assert visitor.get(url).status_code == 404
