from io import BytesIO

from pypdf import PdfReader

from tests.support.bridal import create_project
from tests.support.documents import create_document, create_sent_document
from tests.support.productions import create_day


def make_day_line(day):
    return {"description": "Day rate", "unit_cents": 80000, "source_type": "booking", "source_id": day["id"]}


def build_invoice(*days):
    return {
        "type": "invoice",
        "client_id": days[0]["client_id"],
        "booking_ids": [day["id"] for day in days],
        "line_items": [make_day_line(day) for day in days],
    }


def test_invoice_with_an_invoiced_day_is_refused(artist):
    first_day, second_day = create_day(artist), create_day(artist, "2027-06-13")
    artist.create("/documents", build_invoice(first_day))

    response = artist.post("/documents", build_invoice(first_day, second_day))

    assert (response.status_code, response.json["code"]) == (409, "source_already_invoiced")


def test_voiding_an_invoice_releases_its_days(artist):
    day = create_day(artist)
    invoice = create_sent_document(artist, **build_invoice(day))

    artist.post(f"/documents/{invoice['id']}/void")

    assert artist.post("/documents", build_invoice(day)).status_code == 201


def test_invoice_issued_17_march_on_net_30_is_due_16_april(artist):
    body = build_invoice(create_day(artist))

    invoice = create_document(artist, **body, issue_date="2027-03-17", net_days=30)

    assert invoice["due_date"] == "2027-04-16"


def test_pdf_prints_the_billing_contact_address_and_po_number(artist):
    company = artist.create_client(
        name="Northlight Pictures", is_company=True, billing_contact="Ruth Adeyemi", billing_address="14 Ferry Lane"
    )
    invoice = create_document(
        artist, **build_invoice(create_day(artist, client_id=company["id"])), po_number="NL-20417"
    )

    text = PdfReader(BytesIO(artist.get(f"/documents/{invoice['id']}/pdf").data)).pages[0].extract_text()

    assert [part for part in ("Ruth Adeyemi", "14 Ferry Lane", "NL-20417") if part not in text] == []


def test_documents_are_listed_by_project(artist):
    project = create_project(artist)
    invoice = artist.create("/documents", build_invoice(create_day(artist, project_id=project["id"])))
    artist.create("/documents", build_invoice(create_day(artist, "2027-06-13")))

    documents = artist.get(f"/documents?project_id={project['id']}").json["items"]

    assert [document["id"] for document in documents] == [invoice["id"]]
