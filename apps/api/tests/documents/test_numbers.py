from tests.support.documents import create_document, record_booking_payment, run_concurrently


def test_each_type_has_its_own_counter(artist):
    numbers = [create_document(artist, type=type_)["number"] for type_ in ("invoice", "quote", "invoice")]

    assert numbers == ["INV-0001", "QUO-0001", "INV-0002"]


def test_each_business_has_its_own_counter(artist, other_artist):
    create_document(other_artist)

    assert create_document(artist)["number"] == "INV-0001"


def test_concurrent_creates_get_distinct_consecutive_numbers(artist):
    client_id = artist.create_client()["id"]

    invoices = run_concurrently(lambda: create_document(artist, client_id=client_id), 10)

    assert sorted(invoice["number"] for invoice in invoices) == [f"INV-{number:04d}" for number in range(1, 11)]


def test_number_of_a_deleted_draft_is_not_reused(artist):
    artist.delete(f"/documents/{create_document(artist)['id']}")

    assert create_document(artist)["number"] == "INV-0002"


def test_refused_create_uses_no_number(artist):
    artist.post("/documents", {"client_id": artist.create_client()["id"], "discount_cents": 1})

    assert create_document(artist)["number"] == "INV-0001"


def test_artist_sets_the_next_number(artist):
    artist.patch("/invoice-settings", {"next_invoice_number": 42})

    assert create_document(artist)["number"] == "INV-0042"


def test_next_number_cannot_be_one_that_was_assigned(artist):
    create_document(artist)

    assert artist.patch("/invoice-settings", {"next_invoice_number": 1}).json["code"] == "number_already_used"


def test_currency_can_change_before_any_document_or_payment(artist):
    assert artist.patch("/business", {"currency": "EUR"}).json["currency"] == "EUR"


def test_currency_is_locked_by_a_document(artist):
    create_document(artist)

    assert artist.patch("/business", {"currency": "EUR"}).json["code"] == "currency_locked"


def test_currency_is_locked_by_a_payment(artist):
    record_booking_payment(artist, artist.create_booking(), 1000)

    assert artist.patch("/business", {"currency": "EUR"}).json["code"] == "currency_locked"
