from uuid import uuid4

from tests.support.artist import Artist
from tests.support.bridal import create_project
from tests.support.documents import create_document
from tests.support.expenses import create_expense, get_expense, make_expense_line
from tests.support.media import upload_image


def list_ids(artist, **query):
    return [expense["id"] for expense in artist.get("/expenses", query_string=query).json["items"]]


def test_create_takes_the_date_and_distance_unit_from_the_business(app):
    artist = Artist(app)
    artist.create_business(country="DE", currency="EUR", timezone="Europe/Berlin")

    expense = create_expense(artist, kind="mileage", qty="24.5")

    assert (expense["date"], expense["distance_unit"], expense["qty"]) == ("2027-06-01", "km", "24.5")


def test_list_filters_by_inclusive_dates_newest_first(artist):
    dates = ("2027-04-30", "2027-05-01", "2027-05-31", "2027-06-01")
    ids = [create_expense(artist, date=date)["id"] for date in dates]

    assert list_ids(artist, start_date="2027-05-01", end_date="2027-05-31") == [ids[2], ids[1]]


def test_project_list_includes_the_expenses_of_its_bookings(artist):
    project = create_project(artist)
    booking = artist.create_booking(project_id=project["id"])
    expenses = [create_expense(artist, project_id=project["id"]), create_expense(artist, booking_id=booking["id"])]
    create_expense(artist)

    assert set(list_ids(artist, project_id=project["id"])) == {expense["id"] for expense in expenses}


def test_expense_outlives_its_client(artist):
    booking = artist.create_booking()
    expense = create_expense(artist, booking_id=booking["id"])

    artist.delete(f"/clients/{booking['client_id']}")

    assert get_expense(artist, expense)["booking_id"] is None


def test_receipt_can_be_named_before_its_upload(artist):
    media_id = str(uuid4())

    assert create_expense(artist, receipt_media_id=media_id)["receipt_media_id"] == media_id


def test_removing_the_receipt_deletes_its_file(artist):
    media_id = upload_image(artist)["media_id"]
    expense = create_expense(artist, receipt_media_id=media_id)

    artist.patch(f"/expenses/{expense['id']}", {"receipt_media_id": None})

    assert artist.get(f"/media/{media_id}").status_code == 404


def test_deleting_the_expense_deletes_its_receipt(artist):
    media_id = upload_image(artist)["media_id"]

    artist.delete(f"/expenses/{create_expense(artist, receipt_media_id=media_id)['id']}")

    assert artist.get(f"/media/{media_id}").status_code == 404


def test_list_query_count_is_bounded(artist, record_queries):
    for _ in range(5):
        create_document(artist, line_items=[make_expense_line(create_expense(artist))])

    with record_queries() as statements:
        artist.get("/expenses")

    assert len(statements) <= 3
