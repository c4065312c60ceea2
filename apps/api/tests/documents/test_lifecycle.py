from datetime import UTC, datetime

import pytest

from tests.support.documents import (
    create_document,
    create_sent_document,
    get_document,
    link_to_booking,
    make_line,
    record_payment,
    run_action,
    run_concurrently,
)


def test_sending_issues_a_draft_today_on_the_default_terms(artist):
    invoice = create_sent_document(artist)

    assert (invoice["status"], invoice["issue_date"], invoice["due_date"]) == ("sent", "2027-06-01", "2027-06-15")


def test_net_terms_count_from_the_issue_date(artist):
    assert create_document(artist, issue_date="2027-03-17", net_days=30)["due_date"] == "2027-04-16"


def test_document_without_lines_cannot_be_sent(artist):
    invoice = create_document(artist, line_items=[])

    assert artist.post(f"/documents/{invoice['id']}/send").json["code"] == "document_empty"


def test_send_mails_the_link_to_the_client(artist, mailbox):
    invoice = run_action(artist, create_document(artist), "send")

    assert invoice["public_url"] in mailbox.list_mail("dana@example.com")[0].text


def test_send_can_attach_the_pdf_for_another_address(artist, mailbox):
    run_action(artist, create_document(artist), "send", {"email": "accounts@example.com", "attach_pdf": True})

    assert mailbox.list_mail("accounts@example.com")[0].attachments[0].filename == "INV-0001.pdf"


def test_send_as_a_link_mails_nothing(artist, mailbox):
    create_sent_document(artist)

    assert mailbox.list_mail() == []


def test_mailing_without_an_address_leaves_the_draft(artist):
    invoice = create_document(artist, client_id=artist.create_client(email=None)["id"])

    response = artist.post(f"/documents/{invoice['id']}/send", {"channel": "email"})

    assert (response.json["code"], get_document(artist, invoice)["status"]) == ("client_email_missing", "draft")


@pytest.mark.parametrize(("hour", "expected_status"), [(3, "sent"), (4, "overdue")])
def test_invoice_is_overdue_from_midnight_in_the_business_zone(artist, clock, hour, expected_status):
    invoice = create_sent_document(artist, due_date="2027-06-05")

    clock.move_to(datetime(2027, 6, 6, hour, 1, tzinfo=UTC))
    artist.sign_in()

    assert get_document(artist, invoice)["status"] == expected_status


def test_draft_precedes_overdue(artist):
    assert create_document(artist, due_date="2027-05-01")["status"] == "draft"


def test_void_precedes_overdue(artist):
    assert run_action(artist, create_sent_document(artist, due_date="2027-05-01"), "void")["status"] == "void"


@pytest.mark.parametrize(("amount_cents", "expected_status"), [(5000, "overdue"), (10000, "paid")])
def test_paid_precedes_overdue_which_precedes_partially_paid(artist, amount_cents, expected_status):
    invoice = create_sent_document(artist, due_date="2027-05-01")

    record_payment(artist, invoice, amount_cents)

    assert get_document(artist, invoice)["status"] == expected_status


def test_paid_invoice_is_read_only(artist):
    invoice = create_document(artist)
    record_payment(artist, invoice, 10000)
    path = f"/documents/{invoice['id']}"

    responses = [artist.patch(path, {"notes": "x"}), artist.post(f"{path}/void"), artist.delete(path)]

    assert [response.status_code for response in responses] == [409] * 3


def test_void_invoice_is_read_only(artist):
    invoice = run_action(artist, create_sent_document(artist), "void")
    path = f"/documents/{invoice['id']}"

    responses = [
        artist.patch(path, {"notes": "x"}),
        artist.post(f"{path}/send"),
        artist.post("/payments", {"document_id": invoice["id"], "amount_cents": 1}),
    ]

    assert [response.status_code for response in responses] == [409] * 3


def test_sent_document_keeps_its_client(artist):
    invoice = create_sent_document(artist)

    response = artist.patch(f"/documents/{invoice['id']}", {"client_id": artist.create_client()["id"]})

    assert response.json["code"] == "document_not_draft"


def test_lines_added_by_two_devices_both_survive(artist):
    invoice = create_document(artist)
    path = f"/documents/{invoice['id']}"

    artist.patch(path, {"line_items": [make_line(100)]}, headers={"Device-Id": "phone"})
    updated = artist.patch(path, {"line_items": [make_line(20)]}, headers={"Device-Id": "tablet"}).json

    assert updated["totals_cents"]["total"] == 10120


def test_document_covers_several_bookings(artist):
    booking_ids = [artist.create_booking(allow_conflict=True)["id"] for _ in range(2)]
    invoice = create_document(artist, booking_id=booking_ids[0])

    artist.patch(f"/documents/{invoice['id']}", {"booking_ids": booking_ids})

    assert artist.get(f"/documents?booking_id={booking_ids[1]}").json["items"][0]["booking_ids"] == booking_ids


def test_convert_copies_the_quote_to_a_draft_invoice(artist):
    quote = create_sent_document(artist, type="quote", discount_cents=2000, tax_rate_bp=1000, deposit_percent=50)

    invoice = run_action(artist, quote, "convert")

    assert (invoice["number"], invoice["status"], invoice["deposit_cents"]) == ("INV-0001", "draft", 4400)
    assert invoice["totals_cents"] == quote["totals_cents"]


def test_converted_quote_is_accepted_and_points_to_its_invoice(artist):
    quote = create_sent_document(artist, type="quote")

    invoice = run_action(artist, quote, "convert")

    converted = get_document(artist, quote)
    assert (converted["status"], converted["invoice_id"]) == ("accepted", invoice["id"])


def test_concurrent_converts_make_one_invoice(artist):
    quote = create_sent_document(artist, type="quote")

    responses = run_concurrently(lambda: artist.post(f"/documents/{quote['id']}/convert"), 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_invoice_cannot_be_converted(artist):
    assert artist.post(f"/documents/{create_document(artist)['id']}/convert").json["code"] == "not_a_quote"


def test_duplicate_of_a_paid_invoice_is_an_unpaid_draft_without_its_booking(artist):
    invoice = create_document(artist, **link_to_booking(artist.create_booking()))
    record_payment(artist, invoice, 10000)

    copy = run_action(artist, invoice, "duplicate")

    assert (copy["status"], copy["booking_id"], copy["totals_cents"]["balance"]) == ("draft", None, 10000)
