import pytest

from tests.support.artist import make_instant
from tests.support.documents import create_document, create_sent_document, link_to_booking, record_payment, run_action


@pytest.fixture
def client_id(artist):
    return artist.create_client()["id"]


@pytest.fixture
def documents(artist, client_id):
    """One document in each of several statuses, by status. Each is for 100.00."""
    by_status = {
        "draft": create_document(artist, client_id=client_id),
        "sent": create_sent_document(artist, client_id=client_id, due_date="2027-06-20"),
        "overdue": create_sent_document(artist, client_id=client_id, due_date="2027-05-31"),
        "partially_paid": create_sent_document(artist, client_id=client_id, due_date="2027-06-01"),
        "paid": create_sent_document(artist, client_id=client_id),
        "void": run_action(artist, create_sent_document(artist, client_id=client_id), "void"),
        "expired": create_sent_document(artist, client_id=client_id, type="quote"),
    }
    record_payment(artist, by_status["partially_paid"], 4000)
    record_payment(artist, by_status["paid"], 10000, tip_cents=1500)
    artist.patch(f"/documents/{by_status['expired']['id']}", {"expiry_date": "2027-05-31"})
    return by_status


def test_status_filter_agrees_with_each_document_status(artist, documents):
    statuses_by_filter = {
        status: [item["status"] for item in artist.get(f"/documents?status={status}").json["items"]]
        for status in documents
    }

    assert statuses_by_filter == {status: [status] for status in documents}


@pytest.mark.usefixtures("documents")
def test_unpaid_invoices_are_listed_by_due_date(artist):
    items = artist.get("/documents?unpaid=true").json["items"]

    assert [item["status"] for item in items] == ["overdue", "partially_paid", "sent"]


@pytest.mark.usefixtures("documents")
def test_unpaid_summary_sums_the_balances(artist):
    summary = artist.get("/documents/unpaid-summary").json

    assert summary == {"unpaid_count": 3, "unpaid_cents": 26000, "overdue_count": 1, "overdue_cents": 10000}


@pytest.mark.usefixtures("documents")
def test_client_figures_count_money_received_and_owed(artist, client_id):
    assert artist.get(f"/clients/{client_id}/figures").json == {"spend_cents": 15500, "balance_cents": 26000}


def test_booking_range_lists_the_documents_of_its_bookings(artist):
    in_range, later = (
        artist.create_booking(start_at=make_instant("10:00", day)) for day in ("2027-06-12", "2027-06-13")
    )
    expected_id = create_document(artist, **link_to_booking(in_range))["id"]
    create_document(artist, **link_to_booking(later))
    query = {"bookings_start_at": make_instant("00:00"), "bookings_end_at": make_instant("00:00", "2027-06-13")}

    assert [item["id"] for item in artist.get("/documents", query_string=query).json["items"]] == [expected_id]


@pytest.mark.usefixtures("documents")
@pytest.mark.parametrize("path", ["/documents", "/documents?unpaid=true", "/payments"])
def test_list_query_count_is_bounded(artist, record_queries, path):
    with record_queries() as statements:
        artist.get(path)

    assert len(statements) <= 4
