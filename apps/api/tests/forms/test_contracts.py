import hashlib

import pytest

from brushbook.forms.mail import mail_signed_copies
from tests.support.documents import read_pdf_pages, run_concurrently
from tests.support.forms import (
    SIGNATURE,
    create_contract_template,
    get_public_path,
    get_sent_document,
    send_paperwork,
    send_template,
)

MARKUP = "<b>x</b>{{7*7}}{%raw%}"


@pytest.fixture
def contract(artist):
    return send_template(artist, create_contract_template(artist))


@pytest.fixture
def signed_contract(artist, visitor, contract):
    visitor.post(get_public_path(contract), data=SIGNATURE, headers={"User-Agent": "Test browser"})
    return get_sent_document(artist, contract)


def list_signed_copies(app, mailbox):
    with app.app_context():
        mail_signed_copies()
    return [mail for mail in mailbox.list_mail() if mail.attachments]


def create_booking_with_deposit(artist):
    booking = artist.create_booking()
    send_paperwork(artist, booking, includes_deposit=True, deposit_cents=3000)
    return booking


def post_template(artist, body):
    template = create_contract_template(artist, body=body)
    return artist.post("/sent-documents", {"template_id": template["id"], "client_id": artist.create_client()["id"]})


def test_send_fills_merge_fields_from_the_booking(artist):
    booking = create_booking_with_deposit(artist)
    template = create_contract_template(artist, body="{client_name}, {event_date}: {total} = {deposit} + {balance}")

    contract = send_template(artist, template, client_id=booking["client_id"], booking_id=booking["id"])

    assert contract["rendered_body"] == "Dana Reyes, June 12, 2027: $100.00 = $30.00 + $70.00"


def test_send_mails_the_link(contract, mailbox):
    assert contract["public_url"] in mailbox.list_mail("dana@example.com")[-1].text


def test_send_returns_422_for_an_unknown_merge_field(artist):
    response = post_template(artist, "Dear {client_nmae}")

    assert (response.status_code, response.json["details"]["unknown_fields"]) == (422, ["client_nmae"])


def test_send_returns_422_for_a_merge_field_without_a_value(artist):
    response = post_template(artist, "On {event_date}")

    assert (response.status_code, response.json["details"]["missing_fields"]) == (422, ["event_date"])


def test_merge_field_inside_a_value_stays_text(artist):
    client = artist.create_client(name="{business_name}")

    contract = send_template(artist, create_contract_template(artist, body="{client_name}"), client_id=client["id"])

    assert contract["rendered_body"] == "{business_name}"


def test_numbered_sentence_is_not_a_heading(artist):
    preview = artist.post("/templates/preview", {"body": "1. Payment\n2. Pay in cash."}).json

    assert preview["sections"] == [
        {"number": "1", "heading": "Payment", "spans": [{"text": "2. Pay in cash.", "kind": "text"}]}
    ]


def test_every_starter_can_be_sent_for_a_booking_with_a_deposit(artist):
    booking = create_booking_with_deposit(artist)
    starters = artist.get("/templates/starters").json["items"]

    for starter in starters:
        template = artist.create("/templates", {name: starter[name] for name in ("type", "title", "body", "fields")})
        send_template(artist, template, client_id=booking["client_id"], booking_id=booking["id"])

    assert len({(starter["work_type"], starter["type"]) for starter in starters}) == 10


def test_opening_the_page_marks_the_contract_viewed(artist, visitor, contract):
    visitor.get(get_public_path(contract), query_string=SIGNATURE)

    viewed = get_sent_document(artist, contract)
    assert (viewed["status"], viewed["viewed_at"] is not None) == ("viewed", True)


def test_signing_records_the_evidence(signed_contract):
    expected = {
        "status": "signed",
        "signature_name": "Dana Reyes",
        "sent_to": "dana@example.com",
        "signer_ip": "127.0.0.1",
        "signer_user_agent": "Test browser",
        "consent_text": "I have read this agreement and accept that my typed name is my signature.",
        "body_sha256": hashlib.sha256(b"1. The day\nMakeup for Dana Reyes.").hexdigest(),
    }

    assert {name: signed_contract[name] for name in expected} == expected
    assert signed_contract["sent_at"] <= signed_contract["viewed_at"] <= signed_contract["signed_at"]


@pytest.mark.parametrize(
    "changes", [{"consent": ""}, {"signature_name": "  "}, {"signature_name": "x" * 201}, {"signature_name": "a\x00"}]
)
def test_invalid_signature_returns_422_and_signs_nothing(artist, visitor, contract, changes):
    response = visitor.post(get_public_path(contract), data={**SIGNATURE, **changes})

    assert (response.status_code, get_sent_document(artist, contract)["signed_at"]) == (422, None)


def test_second_signature_changes_nothing(artist, visitor, signed_contract):
    visitor.post(get_public_path(signed_contract), data={**SIGNATURE, "signature_name": "Someone Else"})

    assert get_sent_document(artist, signed_contract) == signed_contract


def test_concurrent_signatures_mail_one_copy_to_each_side(app, artist, contract, mailbox):
    run_concurrently(lambda: app.test_client().post(get_public_path(contract), data=SIGNATURE), 4)

    recipients = [mail.recipient for mail in list_signed_copies(app, mailbox)]
    assert sorted(recipients) == sorted([artist.email, "dana@example.com"])


def test_signing_leaves_the_pdf_to_the_worker(signed_contract, mailbox):
    assert [mail for mail in mailbox.list_mail() if mail.attachments] == []


def test_signed_copy_holds_the_text_and_the_evidence(app, signed_contract, mailbox):
    (text,) = read_pdf_pages(list_signed_copies(app, mailbox)[0].attachments[0].content)

    assert all(part in text for part in ("Makeup for", "Test browser", signed_contract["body_sha256"]))


def test_edits_of_template_client_and_business_leave_a_signed_contract_unchanged(artist, visitor, signed_contract):
    pdf_path = f"{get_public_path(signed_contract)}/pdf"
    original_pages = read_pdf_pages(visitor.get(pdf_path).data)

    artist.patch(f"/templates/{signed_contract['template_id']}", {"title": "Other", "body": "Other"})
    artist.patch(f"/clients/{signed_contract['client_id']}", {"name": "Other"})
    artist.patch("/business", {"name": "Other"})

    assert get_sent_document(artist, signed_contract) == signed_contract
    assert read_pdf_pages(visitor.get(pdf_path).data) == original_pages


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/send")])
def test_write_to_a_signed_contract_returns_409(artist, signed_contract, method, suffix):
    assert artist.send(method, f"/sent-documents/{signed_contract['id']}{suffix}", {}).status_code == 409


def test_deleting_the_template_keeps_a_signed_contract(artist, signed_contract):
    artist.delete(f"/templates/{signed_contract['template_id']}")

    assert get_sent_document(artist, signed_contract)["rendered_body"] == signed_contract["rendered_body"]


def test_client_with_a_signed_contract_is_archived_instead_of_deleted(artist, signed_contract):
    artist.delete(f"/clients/{signed_contract['client_id']}")

    assert artist.get(f"/clients/{signed_contract['client_id']}").json["archived_at"] is not None


@pytest.mark.parametrize("action", ["revoke-link", "renew-link"])
def test_replaced_link_shows_the_inactive_page(artist, visitor, contract, action):
    artist.post(f"/sent-documents/{contract['id']}/{action}")

    response = visitor.post(get_public_path(contract), data=SIGNATURE)

    assert (response.status_code, "no longer active" in response.text) == (404, True)


@pytest.mark.parametrize("query", ["agreement", "Reyes"])
def test_search_finds_a_contract(artist, contract, query):
    results = artist.get("/search", query_string={"q": query}).json["items"]

    assert [result["id"] for result in results if result["type"] == "sent_document"] == [contract["id"]]


def test_markup_stays_text_on_the_page_in_mail_and_in_the_pdf(artist, visitor, mailbox):
    template = create_contract_template(artist, title=MARKUP, body=f"{MARKUP} {{client_name}}")
    contract = send_template(artist, template, client_id=artist.create_client(name=MARKUP)["id"], message=MARKUP)

    page = visitor.post(get_public_path(contract), data={**SIGNATURE, "signature_name": MARKUP}, follow_redirects=True)

    for html in (page.text, mailbox.list_mail()[-1].html):
        assert "<b>" not in html
        assert "&lt;b&gt;x&lt;/b&gt;{{7*7}}{%raw%}" in html
    (pdf_text,) = read_pdf_pages(visitor.get(f"{get_public_path(contract)}/pdf").data)
    # The title, the client twice, the body and the signature.
    assert pdf_text.replace(" ", "").count(MARKUP) >= 5


@pytest.mark.parametrize("path", ["/sent-documents", "/templates"])
def test_list_takes_at_most_two_queries(artist, record_queries, path):
    for _ in range(3):
        send_template(artist, create_contract_template(artist))

    with record_queries() as statements:
        artist.get(path)

    assert len(statements) <= 2
