"""Factories for quotes, invoices and payments."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier

from pypdf import PdfReader


def make_line(unit_cents, qty="1", description="Event makeup"):
    return {"description": description, "qty": qty, "unit_cents": unit_cents}


def create_document(artist, **values):
    """Create a draft invoice of 100.00, unless `values` says otherwise."""
    body = {"type": "invoice", "line_items": [make_line(10000)], **values}
    if "client_id" not in body:
        body["client_id"] = artist.create_client()["id"]
    return artist.create("/documents", body)


def create_sent_document(artist, **values):
    return run_action(artist, create_document(artist, **values), "send", {"channel": "link"})


def run_action(artist, document, action, body=None):
    response = artist.post(f"/documents/{document['id']}/{action}", body)
    assert response.status_code in (200, 201), response.json
    return response.json


def get_document(artist, document):
    return artist.get(f"/documents/{document['id']}").json


def record_payment(artist, document, amount_cents, **values):
    return artist.create("/payments", {"document_id": document["id"], "amount_cents": amount_cents, **values})


def record_booking_payment(artist, booking, amount_cents, **values):
    return artist.create("/payments", {"booking_id": booking["id"], "amount_cents": amount_cents, **values})


def link_to_booking(booking):
    """Return the document fields that tie it to `booking`."""
    return {"client_id": booking["client_id"], "booking_id": booking["id"]}


def get_page_path(document):
    return f"/pay/{document['public_token']}"


def read_pdf_pages(content):
    return [page.extract_text() for page in PdfReader(BytesIO(content)).pages]


def get_pdf_text(artist, document):
    return "\n".join(read_pdf_pages(artist.get(f"/documents/{document['id']}/pdf").data))


def run_concurrently(action, call_count):
    barrier = Barrier(call_count)

    def run_at_barrier(_index):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(run_at_barrier, range(call_count)))
