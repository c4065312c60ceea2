from tests.support.artist import make_instant
from tests.support.bridal import create_party, create_project
from tests.support.documents import create_document, record_payment


def list_ids(artist, path):
    return [record["id"] for record in artist.get(path).json["items"]]


def test_bookings_are_listed_by_project(artist):
    project = create_project(artist)
    trial = artist.create_booking(project_id=project["id"], start_at=make_instant("10:00", "2027-06-05"))
    wedding = create_party(artist, project_id=project["id"])
    artist.create_booking(start_at=make_instant("16:00"))

    assert list_ids(artist, f"/bookings?project_id={project['id']}") == [trial["id"], wedding["id"]]


def test_deleting_a_project_keeps_its_bookings(artist):
    project = create_project(artist)
    booking = artist.create_booking(project_id=project["id"])

    artist.delete(f"/projects/{project['id']}")

    assert artist.get(f"/bookings/{booking['id']}").json["project_id"] is None


def test_upcoming_list_omits_a_project_whose_bookings_are_past(artist):
    past_project, upcoming_project = create_project(artist), create_project(artist)
    artist.create_booking(project_id=past_project["id"], start_at=make_instant("10:00", "2026-06-13"))
    artist.create_booking(project_id=upcoming_project["id"])

    assert list_ids(artist, "/projects?upcoming=true") == [upcoming_project["id"]]


def test_postponing_keeps_the_invoice_and_its_payment(artist):
    booking = create_party(artist, project_id=create_project(artist)["id"])
    invoice = create_document(artist, client_id=booking["client_id"], booking_id=booking["id"])
    record_payment(artist, invoice, 100)

    artist.patch(f"/bookings/{booking['id']}", {"start_at": make_instant("10:30", "2027-09-18")})

    (kept_invoice,) = artist.get(f"/documents?booking_id={booking['id']}").json["items"]
    assert kept_invoice["totals_cents"]["paid"] == 100


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_project(artist)

    with record_queries() as queries:
        artist.get("/projects")

    assert len(queries) <= 5
