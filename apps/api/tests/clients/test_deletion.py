from tests.support.documents import create_document, get_document, record_payment
from tests.support.media import create_photo, create_portfolio_item, list_stored_files


def create_paid_invoice(artist):
    invoice = create_document(artist)
    record_payment(artist, invoice, 10000)
    return invoice


def test_preview_counts_linked_records(artist):
    client_id = artist.create_booking()["client_id"]

    preview = artist.get(f"/clients/{client_id}/deletion-preview").json

    assert (preview["is_archived_instead"], preview["record_counts"]["bookings"]) == (False, 1)


def test_delete_removes_the_bookings_of_that_client_only(artist):
    deleted_booking, other_booking = artist.create_booking(), artist.create_booking(allow_conflict=True)

    artist.delete(f"/clients/{deleted_booking['client_id']}")

    assert [booking["id"] for booking in artist.get("/bookings").json["items"]] == [other_booking["id"]]


def test_preview_counts_the_portfolio_items_of_the_clients_photos(artist):
    client = artist.create_client()
    create_portfolio_item(artist, photo_id=create_photo(artist, client_id=client["id"])["id"])

    preview = artist.get(f"/clients/{client['id']}/deletion-preview").json

    assert preview["record_counts"] == {"photos": 1, "portfolio_items": 1}


def test_delete_removes_the_photo_files(artist, config):
    client = artist.create_client()
    create_photo(artist, client_id=client["id"])

    artist.delete(f"/clients/{client['id']}")

    assert list_stored_files(config, artist) == []


def test_preview_says_that_a_client_with_a_payment_is_archived_instead(artist):
    client_id = create_paid_invoice(artist)["client_id"]

    assert artist.get(f"/clients/{client_id}/deletion-preview").json["is_archived_instead"] is True


def test_delete_archives_a_client_with_a_payment(artist):
    client_id = create_paid_invoice(artist)["client_id"]

    artist.delete(f"/clients/{client_id}")

    assert artist.get(f"/clients/{client_id}").json["archived_at"] is not None


def test_archiving_instead_keeps_the_invoice(artist):
    invoice = create_paid_invoice(artist)

    artist.delete(f"/clients/{invoice['client_id']}")

    assert get_document(artist, invoice)["status"] == "paid"
