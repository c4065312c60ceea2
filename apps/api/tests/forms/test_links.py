import pytest

from tests.support.artist import make_instant
from tests.support.documents import create_document, link_to_booking, record_booking_payment
from tests.support.forms import (
    SIGNATURE,
    create_contract_template,
    create_form_template,
    get_public_path,
    get_step_action,
    send_paperwork,
    submit_step,
)


@pytest.fixture
def booking(artist):
    return artist.create_booking(status="requested")


@pytest.fixture
def full_link(artist, booking):
    return send_paperwork(
        artist,
        booking,
        quote_id=create_document(artist, type="quote", deposit_percent=30, **link_to_booking(booking))["id"],
        contract_template_id=create_contract_template(artist, body="{deposit} of {total}")["id"],
        form_template_id=create_form_template(artist)["id"],
        includes_deposit=True,
    )


def complete_until_deposit(visitor, link):
    for data in (None, SIGNATURE, {"allergies": "Latex"}):
        submit_step(visitor, link, data)


def get_heading(visitor, link):
    return visitor.get(get_public_path(link)).text.split("<h1>")[1].split("</h1>")[0]


def get_status(artist, booking):
    return artist.get(f"/bookings/{booking['id']}").json["status"]


def get_checklist(artist, booking):
    return {item["kind"]: item["is_done"] for item in artist.get(f"/bookings/{booking['id']}/readiness").json["items"]}


def test_link_resumes_at_the_first_open_step(visitor, full_link):
    headings = [get_heading(visitor, full_link)]
    for data in (None, SIGNATURE, {"allergies": "Latex"}):
        submit_step(visitor, full_link, data)
        headings.append(get_heading(visitor, full_link))

    assert headings == ["Your quote", "Bridal agreement", "Skin form", "Your deposit"]


def test_link_is_one_mail_with_one_address(booking, mailbox, full_link):
    mails = [mail for mail in mailbox.list_mail("dana@example.com") if not mail.attachments]

    assert [(full_link["public_url"] in mail.text, mail.text.count("http://")) for mail in mails] == [(True, 1)]


def test_contract_takes_its_amounts_from_the_quote(artist, full_link):
    assert artist.get(f"/sent-documents/{full_link['contract_id']}").json["rendered_body"] == "$30.00 of $100.00"


def test_contract_cannot_be_signed_before_the_quote_is_accepted(artist, visitor, booking, full_link):
    visitor.post(f"{get_public_path(full_link)}/documents/{full_link['contract_id']}", data=SIGNATURE)

    assert get_checklist(artist, booking)["contract"] is False


def test_declined_quote_stops_the_link(visitor, full_link):
    response = visitor.post(get_step_action(visitor, full_link).replace("accepted", "declined"), follow_redirects=True)

    assert ("You declined this quote" in response.text, "<form" in response.text) == (True, False)


def test_deposit_step_shows_the_payment_instructions(artist, visitor, full_link):
    artist.patch("/invoice-settings", {"payment_instructions": "Transfer to account 4471"})
    complete_until_deposit(visitor, full_link)

    assert "Transfer to account 4471" in visitor.get(get_public_path(full_link)).text


def test_signature_does_not_confirm_a_booking_with_a_deposit_due(artist, visitor, booking, full_link):
    complete_until_deposit(visitor, full_link)

    assert get_status(artist, booking) == "requested"


def test_paid_deposit_confirms_the_booking(artist, visitor, booking, full_link):
    complete_until_deposit(visitor, full_link)

    record_booking_payment(artist, booking, 3000)

    assert (get_status(artist, booking), get_heading(visitor, full_link)) == ("confirmed", "You’re all set")


def test_signature_confirms_a_booking_without_a_deposit(artist, visitor, booking):
    submit_step(visitor, send_paperwork(artist, booking), SIGNATURE)

    assert get_status(artist, booking) == "confirmed"


def test_signature_of_a_replaced_contract_is_ignored(artist, visitor, booking):
    previous_action = get_step_action(visitor, send_paperwork(artist, booking))
    send_paperwork(artist, booking, contract_template_id=create_contract_template(artist, body="New terms")["id"])

    visitor.post(previous_action, data=SIGNATURE)

    assert [document["status"] for document in artist.get("/sent-documents").json["items"]] == ["sent"]


def test_changed_contract_is_a_new_one_beside_the_signed_one(artist, visitor, booking):
    submit_step(visitor, send_paperwork(artist, booking), SIGNATURE)

    send_paperwork(artist, booking, contract_template_id=create_contract_template(artist, body="New terms")["id"])

    assert [document["status"] for document in artist.get("/sent-documents").json["items"]] == ["sent", "signed"]


def test_sending_the_same_contract_again_keeps_the_signature(artist, visitor, booking):
    link = send_paperwork(artist, booking)
    submit_step(visitor, link, SIGNATURE)

    assert send_paperwork(artist, booking)["contract_id"] == link["contract_id"]


def test_revoked_link_returns_404(artist, visitor, full_link):
    artist.post(f"/paperwork-links/{full_link['id']}/revoke-link")

    assert visitor.get(get_public_path(full_link)).status_code == 404


def test_link_returns_404_after_the_booking_moves_to_another_client(artist, visitor, booking, full_link):
    artist.patch(f"/bookings/{booking['id']}", {"client_id": artist.create_client(name="Lena Fischer")["id"]})

    assert visitor.get(get_public_path(full_link)).status_code == 404


def test_link_of_a_cancelled_booking_has_no_step(artist, visitor, booking, full_link):
    artist.post(f"/bookings/{booking['id']}/cancel")

    assert get_heading(visitor, full_link) == "This booking is closed"


def test_booking_token_opens_no_paperwork(artist, visitor, booking):
    link = send_paperwork(artist, booking)
    manage_url = artist.get(f"/bookings/{booking['id']}/manage-link").json["url"]

    assert visitor.post(f"{manage_url}/documents/{link['contract_id']}", data=SIGNATURE).status_code == 404


def test_deposit_step_without_an_amount_returns_422(artist, booking):
    assert artist.post("/paperwork-links", {"booking_id": booking["id"], "includes_deposit": True}).status_code == 422


def test_checklist_follows_the_link(artist, visitor, booking, full_link):
    complete_until_deposit(visitor, full_link)

    assert get_checklist(artist, booking) == {"quote": True, "contract": True, "form": True, "deposit": False}


@pytest.mark.parametrize(("kind", "expected_checklist"), [("single", {}), ("party", {"contract": False})])
def test_checklist_expects_a_contract_only_for_a_large_job(artist, kind, expected_checklist):
    assert get_checklist(artist, artist.create_booking(kind=kind)) == expected_checklist


def test_readiness_list_takes_at_most_eight_queries(artist, full_link, record_queries):
    for time in ("12:00", "14:00"):
        send_paperwork(artist, artist.create_booking(start_at=make_instant(time)))

    with record_queries() as statements:
        response = artist.get("/readiness")

    assert len(response.json["items"]) == 3
    assert len(statements) <= 8
