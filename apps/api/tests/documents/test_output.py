"""What the page, the mail and the PDF print, and what they must not."""

from http.server import BaseHTTPRequestHandler, HTTPServer
from io import BytesIO
from threading import Thread

import pytest
from pypdf import PdfReader

from brushbook.pdf.process import pdf_process
from tests.support.documents import (
    create_document,
    create_sent_document,
    get_page_path,
    get_pdf_text,
    link_to_booking,
    make_line,
    read_pdf_pages,
    record_payment,
    run_action,
)
from tests.support.media import upload_image

MARKUP = "<b>x</b>{{7*7}}"
PRIVATE_MARKER = "PRIVATEMARKER"


@pytest.fixture
def file_server():
    """A loopback HTTP server that records the paths that it is asked for."""

    class RecordingHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            self.server.requested_paths.append(self.path)
            self.send_error(404)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.requested_paths = []
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def invoice_with_markup(artist):
    artist.patch("/business", {"name": MARKUP})
    artist.patch("/invoice-settings", dict.fromkeys(("address", "tax_number", "payment_instructions"), MARKUP))
    client_id = artist.create_client(name=MARKUP, address=MARKUP)["id"]
    line_items = [make_line(10000, description=MARKUP)]
    invoice = create_document(artist, client_id=client_id, line_items=line_items, notes=MARKUP, po_number=MARKUP)
    return run_action(artist, invoice, "send", {"message": MARKUP})


def test_page_and_pdf_print_the_amounts_of_the_api(artist, visitor):
    invoice = create_sent_document(artist, line_items=[make_line(10000, "2")], discount_cents=2000, tax_rate_bp=1000)
    record_payment(artist, invoice, 5000)

    outputs = [visitor.get(get_page_path(invoice)).text, get_pdf_text(artist, invoice)]

    expected_amounts = ("$200.00", "$20.00", "$180.00", "$18.00", "$198.00", "$50.00", "$148.00")
    assert [amount for output in outputs for amount in expected_amounts if amount not in output] == []


@pytest.mark.parametrize(("currency", "expected_amount"), [("JPY", "¥15,000"), ("KWD", "KWD\xa015.000")])
def test_page_uses_the_decimals_of_the_currency(artist, visitor, currency, expected_amount):
    artist.patch("/business", {"currency": currency})

    invoice = create_sent_document(artist, line_items=[make_line(15000)])

    assert f">{expected_amount}<" in visitor.get(get_page_path(invoice)).text


def test_pdf_has_what_an_accounts_office_needs(artist):
    artist.patch("/invoice-settings", {"address": "48 Alder Row", "tax_number": "12-3456789"})
    bill_to = {"bill_to_name": "Halden Media Ltd", "bill_to_address": "1 Dock Road", "po_number": "PO-7731"}

    text = get_pdf_text(artist, create_sent_document(artist, net_days=30, **bill_to))

    expected_texts = ("INV-0001", "48 Alder Row", "12-3456789", "June 1, 2027", "July 1, 2027", *bill_to.values())
    assert [expected for expected in expected_texts if expected not in text] == []


def test_long_pdf_repeats_the_table_header_and_numbers_its_pages(artist):
    invoice = create_document(artist, line_items=[make_line(100)] * 40)

    pages = read_pdf_pages(artist.get(f"/documents/{invoice['id']}/pdf").data)

    assert "DESCRIPTION" in pages[1]
    assert f"Page 2 of {len(pages)}" in pages[1]


def test_every_pdf_page_names_the_invoice(artist):
    invoice = create_document(artist, line_items=[make_line(100)] * 40)

    pages = read_pdf_pages(artist.get(f"/documents/{invoice['id']}/pdf").data)

    assert [page for page in pages if "INV-0001" not in page] == []


def test_company_is_billed_at_its_billing_address(artist, visitor):
    client = artist.create_client(is_company=True, address="Stage 2", billing_address="1 Dock Road")

    page = visitor.get(get_page_path(create_sent_document(artist, client_id=client["id"]))).text

    assert ("1 Dock Road" in page, "Stage 2" in page) == (True, False)


def test_invoice_and_receipt_go_to_the_billing_email(artist, mailbox):
    client = artist.create_client(is_company=True, billing_email="accounts@example.com")

    record_payment(artist, run_action(artist, create_document(artist, client_id=client["id"]), "send"), 100)

    assert [mail.recipient for mail in mailbox.list_mail()] == ["accounts@example.com"] * 2


@pytest.mark.parametrize("description", ["Łucja Żółć", "Свадебный макияж", "Νυφικό", "花嫁メイク"])
def test_pdf_prints_other_scripts(artist, description):
    invoice = create_document(artist, line_items=[make_line(100, description=description)])

    assert "".join(description.split()) in "".join(get_pdf_text(artist, invoice).split())


def test_pdf_embeds_the_logo(artist):
    artist.patch("/business", {"logo_media_id": upload_image(artist)["media_id"]})

    content = artist.get(f"/documents/{create_document(artist)['id']}/pdf").data

    assert len(PdfReader(BytesIO(content)).pages[0].images) == 1


def test_pdf_fetches_no_url(file_server):
    url = f"http://127.0.0.1:{file_server.server_port}"

    pdf_process.convert_html(f'<link rel="stylesheet" href="{url}/style.css"><img src="{url}/image.png">')

    assert file_server.requested_paths == []


def test_pdf_reads_no_file(tmp_path):
    stylesheet_path = tmp_path / "style.css"
    stylesheet_path.write_text("body::after { content: 'loaded' }")

    content = pdf_process.convert_html(f'<link rel="stylesheet" href="{stylesheet_path.as_uri()}"><p>text</p>')

    assert read_pdf_pages(content) == ["text\nPage 1 of 1"]


def test_markup_stays_text_on_the_page(visitor, invoice_with_markup):
    page = visitor.get(get_page_path(invoice_with_markup)).text

    assert ("<b>" in page, "&lt;b&gt;x&lt;/b&gt;{{7*7}}" in page) == (False, True)


def test_markup_stays_text_in_the_mail_and_the_receipt(artist, mailbox, invoice_with_markup):
    record_payment(artist, invoice_with_markup, 100)

    assert [("<b>" in mail.html, MARKUP in mail.text) for mail in mailbox.list_mail()] == [(False, True)] * 2


def test_markup_stays_text_in_the_pdf(artist, invoice_with_markup):
    # The business name appears three times, and eight other fields once each.
    assert "".join(get_pdf_text(artist, invoice_with_markup).split()).count(MARKUP) == 11


def test_private_data_reaches_no_page_mail_or_pdf(artist, visitor, mailbox):
    private_values = dict.fromkeys(("private_notes", "allergies", "skin_notes", "skin_type"), PRIVATE_MARKER)
    booking = artist.create_booking(client_id=artist.create_client(**private_values)["id"], notes=PRIVATE_MARKER)
    invoice = run_action(artist, create_document(artist, **link_to_booking(booking)), "send")
    record_payment(artist, invoice, 100)

    outputs = [
        visitor.get(get_page_path(invoice)).text,
        *read_pdf_pages(visitor.get(f"{get_page_path(invoice)}/pdf").data),
        *(mail.html + mail.text for mail in mailbox.list_mail()),
    ]

    assert [output for output in outputs if PRIVATE_MARKER in output] == []


def test_pdf_process_restarts_after_it_is_killed():
    child = pdf_process.start()
    child.kill()
    child.wait()

    assert read_pdf_pages(pdf_process.convert_html("<p>text</p>")) == ["text\nPage 1 of 1"]


def test_pdf_process_exits_when_its_input_closes():
    child = pdf_process.start()

    child.stdin.close()

    assert child.wait() == 0
